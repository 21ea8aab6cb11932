import type { Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { expect, test } from '@/test/e2e/fixtures';

import { SETUP_SCENES } from './setup-scenes';
import { TRACKING_SCENES } from './tracking-scenes';
import { TUNING_SCENES } from './tuning-scenes';

/** Outlasts the fade of a new step and the debounce of the chart's summary. */
const SETTLE_MS = 250;

/** Defines one test per scene, which calls `examineState` on every screen and state in it. */
export function defineSceneTests(
  examineState: (page: Page, stateName: string) => Promise<void>,
): void {
  for (const [sceneName, runScene] of Object.entries({
    ...SETUP_SCENES,
    ...TRACKING_SCENES,
    ...TUNING_SCENES,
  })) {
    test(sceneName, async ({ page, standIns, listener, browserErrors }) => {
      let stateCount = 0;

      async function capture(stateName: string, visibleText?: string | RegExp) {
        if (visibleText)
          await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
        await page.waitForTimeout(SETTLE_MS);
        const stateNumber = String(++stateCount).padStart(2, '0');
        await examineState(page, `${sceneName}-${stateNumber}-${kebabCase(stateName)}`);
      }

      await runScene({ page, standIns, port: listener.port, browserErrors, capture });
    });
  }
}
