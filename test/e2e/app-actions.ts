import { expect, type Locator, type Page } from '@playwright/test';

import { getActivePreset } from '@/lib/presets/preset-library';
import type { TuningParams } from '@/lib/tracking/params';
import { createStoredItems, type StoredData } from '@/test/support/stored-items';

/** Loads the app with `items` in storage. A later reload keeps whatever the app has stored. */
export async function openAppWithItems(page: Page, items: Record<string, string>): Promise<void> {
  await page.goto('/support/');
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, Object.entries(items));
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Tracking' })).toBeVisible();
}

/** Opens the Tracking screen as a player who has finished onboarding. */
export function openApp(page: Page, data?: StoredData): Promise<void> {
  return openAppWithItems(page, createStoredItems(data));
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getGroup(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export function getBanner(page: Page): Locator {
  return page.getByTestId('session-banner');
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Presses Start, and waits for the countdown to set the center. */
export async function startTracking(page: Page): Promise<void> {
  await getButton(page, 'Start').click();
  await expect(getBanner(page)).toContainText('Sit back and look at your screen');
  await expect(getBanner(page)).toContainText('Tracking your head', { timeout: 20_000 });
}

/** Opens the app with its defaults, and tracks to the listener's `port`. */
export async function openRunningApp(page: Page, port: number): Promise<void> {
  await openApp(page, { target: { port } });
  await startTracking(page);
}

export async function readNumber(locator: Locator): Promise<number> {
  return parseFloat((await locator.innerText()).replace('−', '-'));
}

export async function readActiveParams(page: Page): Promise<TuningParams> {
  return getActivePreset(await readStoredValue(page, 'owlturn.presets')).params;
}

export async function readStoredValue(page: Page, key: string) {
  return JSON.parse((await page.evaluate((name) => localStorage.getItem(name), key)) ?? '{}').data;
}

export async function getCenterPoint(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the center of `locator` and moves by `offsetPt`, leaving the button down. */
export async function beginDrag(
  locator: Locator,
  offsetPt: { x: number; y: number },
): Promise<void> {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y } = await getCenterPoint(locator);
  await mouse.down();
  await mouse.move(x + offsetPt.x, y + offsetPt.y, { steps: 12 });
}

export async function dragBy(locator: Locator, offsetPt: { x: number; y: number }): Promise<void> {
  await beginDrag(locator, offsetPt);
  await locator.page().mouse.up();
}

/** Makes the next render of an axis value throw, and waits for the error boundary. */
export async function causeRenderError(page: Page): Promise<void> {
  const restore = await page.evaluateHandle(() => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(this: number, digitCount: number) {
        if (digitCount === 1) throw new Error('Simulated render error');
        return toFixed.call(this, digitCount);
      },
    });
    return () => Object.assign(Number.prototype, { toFixed });
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await restore.evaluate((restoreToFixed) => void restoreToFixed());
}

/** Makes every write to storage throw, until the returned function is called. */
export async function failStorageWrites(page: Page): Promise<() => Promise<void>> {
  const restore = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full disk');
    };
    return () => Object.assign(Storage.prototype, { setItem });
  });
  return () => restore.evaluate((restoreSetItem) => void restoreSetItem());
}
