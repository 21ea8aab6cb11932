import type { Page } from '@playwright/test';

import { formatGain, formatSpeed } from '@/lib/format';

import {
  beginDrag,
  dragBy,
  getButton,
  getCenterPoint,
  getSlider,
  openApp,
  openRunningApp,
  openTab,
  readActiveParams,
} from './app-actions';
import { expect, test } from './fixtures';
import { expectPacketFlow, getLatestYawDeg } from './packet-assertions';

test.use({ initialSwitches: { headMode: 'manual' } });

const getHandle = (page: Page, cornerName: 'aim' | 'glance') =>
  page.getByTestId(`${cornerName}-handle`);

function expectSliderText(page: Page, label: string, text: string) {
  return expect(getSlider(page, label)).toHaveAttribute('aria-valuetext', text);
}

test('gain chart: dragging a handle changes the slider, the stored preset and the packets', async ({
  page,
  listener,
  standIns,
}) => {
  await openRunningApp(page, listener.port);
  await openTab(page, 'Tuning');

  await dragBy(getHandle(page, 'aim'), { x: 0, y: -60 });
  await expectSliderText(page, 'Aim gain', '1.50×');
  await expect.poll(async () => (await readActiveParams(page)).gainMin).toBe(1.5);
  await expect(page.getByTestId('save-status')).toContainText('Saved');
  await expect(page.getByTestId('curve-summary')).toContainText('A slow 30° turn looks 45° round.');

  await standIns.turnHead({ yawDeg: 10 }, 2);
  await expect.poll(() => getLatestYawDeg(listener)).toBeCloseTo(15, 0);
});

test('gain chart: a slider moves its handle, and the chart stays in view', async ({ page }) => {
  await openApp(page, { isPro: true });
  await openTab(page, 'Tuning');
  await page.getByRole('radio', { name: 'Linear' }).click();
  const before = await getCenterPoint(getHandle(page, 'glance'));

  await getButton(page, 'Increase Glance above').click();
  await expect
    .poll(async () => (await getCenterPoint(getHandle(page, 'glance'))).x)
    .toBeGreaterThan(before.x + 5);
  await expect(page.getByRole('img', { name: /^Gain curve.*3.00× at 85 degrees/ })).toBeInViewport({
    ratio: 1,
  });
});

test('gain chart: the marker follows a slow and a fast turn, and the histogram outlives them', async ({
  page,
  listener,
  standIns,
}) => {
  await openApp(page, { target: { port: listener.port } });
  await openTab(page, 'Tuning');
  await getButton(page, 'Start tracking to try it').click();
  await expectPacketFlow(listener);

  for (const [speedDegPerS, cornerName, side] of [
    [110, 'glance', 1],
    [8, 'aim', -1],
  ] as const) {
    await standIns.sweepHead(speedDegPerS);
    const corner = await getCenterPoint(getHandle(page, cornerName));
    await expect(async () => {
      const marker = await getCenterPoint(page.getByTestId('speed-marker'));
      expect(marker.y).toBeCloseTo(corner.y, 0);
      expect(Math.sign(marker.x - corner.x)).toBe(side);
    }).toPass();
  }

  await standIns.set({ isInBackground: true });
  await expect(page.getByTestId('speed-marker')).toHaveCount(0);
  expect((await page.getByTestId('speed-histogram').boundingBox())!.height).toBeGreaterThan(20);
});

test('gain chart: locks hold against a free player’s sideways drag', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tuning');
  const before = await getCenterPoint(getHandle(page, 'glance'));

  await dragBy(getHandle(page, 'glance'), { x: 90, y: -60 });
  await expect.poll(() => readActiveParams(page)).toMatchObject({ gainMax: 4, speedHigh: 80 });
  expect((await getCenterPoint(getHandle(page, 'glance'))).x).toBe(before.x);
  await getButton(page, 'Unlock Pro to drag sideways').click();
  await expect(page.getByRole('heading', { name: 'Owlturn Pro' })).toBeVisible();
});

test('gain chart: a pro player’s handle stays under the pointer until it is released', async ({
  page,
}) => {
  await openApp(page, { isPro: true });
  await openTab(page, 'Tuning');
  const before = await getCenterPoint(getHandle(page, 'glance'));

  await beginDrag(getHandle(page, 'glance'), { x: 74, y: 0 });
  await expectSliderText(page, 'Glance above', formatSpeed(110));
  expect((await getCenterPoint(getHandle(page, 'glance'))).x - before.x).toBeCloseTo(74, -1);
  await expect(page.getByTestId('chart-card')).toContainText('120°/s');

  await page.mouse.up();
  await expect(page.getByTestId('chart-card')).toContainText('200°/s');
});

test('gain chart: eye focus adds the dashed curve', async ({ page }) => {
  await openApp(page, { isPro: true });
  await openTab(page, 'Tuning');
  await expect(page.getByTestId('focused-curve')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Eye focus' }).click();
  await expect(page.getByTestId('focused-curve')).toBeInViewport();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  async function swipeUp(page: Page, { x, y }: { x: number; y: number }) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
    });
    for (let distancePt = 10; distancePt <= 80; distancePt += 10) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y - distancePt }],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('gain chart: a swipe on a handle never scrolls, and one on a slider only scrolls', async ({
    page,
  }) => {
    await openApp(page);
    await openTab(page, 'Tuning');
    const title = page.getByRole('heading', { name: 'Tuning' });

    await swipeUp(page, await getCenterPoint(getHandle(page, 'glance')));
    await expectSliderText(page, 'Glance gain', formatGain(4));
    await expect(title).toBeInViewport({ ratio: 1 });

    const { x, y } = await getCenterPoint(getSlider(page, 'Aim gain'));
    await swipeUp(page, { x: x - 60, y });
    await expect(title).not.toBeInViewport();
    await expectSliderText(page, 'Aim gain', formatGain(1));
  });
});
