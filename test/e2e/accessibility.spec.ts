import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET_PT } from '@/constants/theme';

import { expect, test } from './fixtures';
import { defineSceneTests } from './scenes/define-scene-tests';

const CONTROL_SELECTOR =
  'button, input, [role=radio], [role=switch], [role=slider], [role=tab], [data-testid$=-handle]';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .getByTestId('app')
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSizePt) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return width > 0 && Math.round(Math.min(width, height)) < minSizePt;
          })
          .map((control) => control.outerHTML),
      MIN_TOUCH_TARGET_PT,
    );
}

test.describe('every state passes axe and has 44-point touch targets', () => {
  defineSceneTests(async (page, stateName) => {
    expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
    expect.soft(await findSmallTouchTargets(page), stateName).toEqual([]);
  });
});
