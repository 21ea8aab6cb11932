import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/dev/server/settings';
import { test } from '@/test/e2e/fixtures';
import { defineSceneTests } from '@/test/e2e/scenes/define-scene-tests';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/screenshots');

defineSceneTests(async (page, stateName) => {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${stateName}.png`),
  });
});
