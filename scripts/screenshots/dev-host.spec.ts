import { openRunningApp } from '@/test/e2e/app-actions';
import { test } from '@/test/e2e/fixtures';

import { saveScreenshot } from './save-screenshot';

test('development host', async ({ page, listener, standIns }) => {
  await openRunningApp(page, listener.port);
  await standIns.turnHead({ yawDeg: 10, pitchDeg: 2, xCm: -2, zCm: 2 }, 0.2);
  await page.waitForTimeout(1500);
  await saveScreenshot(page, 'development-host');
});
