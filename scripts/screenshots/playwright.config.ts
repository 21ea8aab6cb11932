import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 393, height: 852 },
  { width: 430, height: 932 },
  { width: 852, height: 393 },
];

export default defineConfig(baseConfig, {
  testDir: '.',
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
