import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '@/dev/server/settings';

/** Writes dist/screenshots/<viewport>/<name>.png. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'dist/screenshots',
    test.info().project.name,
  );
  await page.screenshot({
    path: path.join(outputDirectory, `${name}.png`),
    style: '[data-testid=dev-handle] { visibility: hidden }',
  });
}
