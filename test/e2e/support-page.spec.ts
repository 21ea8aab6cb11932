import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';

import { COLORS } from '@/constants/theme';
import { SUPPORT_PATH } from '@/dev/protocol';
import { RECOMMENDED_PRESETS } from '@/lib/presets/recommended-presets';
import { expect, test } from '@/test/e2e/fixtures';

test.describe('support page', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(`${SUPPORT_PATH}#privacy`);
    await expect(page.getByRole('article')).toHaveCount(RECOMMENDED_PRESETS.length);
  });

  test('opens at the privacy statement, which covers face data', async ({ page }) => {
    await expect(page.locator('#privacy').getByText('Face data', { exact: true })).toBeInViewport();
  });

  test("shows the values of the app's recommended presets", async ({ page }) => {
    for (const { name, params } of RECOMMENDED_PRESETS) {
      const card = page.getByRole('article').filter({ has: page.getByRole('heading', { name }) });
      await expect(card.locator('dl > div')).toHaveText([
        `Aim gain ${params.gainMin}×`,
        `Glance gain ${params.gainMax}×`,
        `Lean gain ${params.translationGain}×`,
        `Response ${params.responseMs} ms`,
        `Smoothing ${params.smoothing}`,
        `Dead zone ${params.deadZoneDeg}°`,
      ]);
    }
  });

  test('downloads an opentrack profile with UDP input and no filter', async ({ page }) => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: 'Download owlturn.ini' }).click(),
    ]);

    expect(download.suggestedFilename()).toBe('owlturn.ini');
    const profile = await readFile(await download.path(), 'utf8');
    expect(profile.split(/\r?\n/)).toEqual(
      expect.arrayContaining(['tracker-dll=udp', 'filter-dll=', 'center-at-startup=false']),
    );
  });

  test("uses the app's colors", async ({ request }) => {
    const css = await (await request.get(`${SUPPORT_PATH}style.css`)).text();
    const colors = [...css.matchAll(/--([\w-]+): (#\w+)/g)].map(([, name, value]) => [
      name,
      value!.toUpperCase(),
    ]);

    expect(colors).not.toHaveLength(0);
    expect(COLORS).toMatchObject(Object.fromEntries(colors));
  });

  for (const width of [320, 1280]) {
    test(`fits a width of ${width} and has no axe violation`, async ({ page }) => {
      await page.setViewportSize({ width, height: 800 });
      for (const summary of await page.locator('summary').all()) await summary.click();

      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });
  }
});
