import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

function defineProject(testMatch: string, width: number, height: number) {
  return {
    name: `${width}x${height}`,
    testMatch,
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig(baseConfig, {
  testDir: '.',
  projects: [
    defineProject('app.spec.ts', 320, 568),
    defineProject('app.spec.ts', 393, 852),
    defineProject('app.spec.ts', 430, 932),
    defineProject('app.spec.ts', 852, 393),
    defineProject('dev-host.spec.ts', 1440, 900),
  ],
});
