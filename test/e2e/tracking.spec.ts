import { NEUTRAL_POSE } from '@/lib/tracking/types';

import {
  causeRenderError,
  getBanner,
  getButton,
  getGroup,
  openRunningApp,
  startTracking,
} from './app-actions';
import { expect, test } from './fixtures';
import {
  expectCenteredPose,
  expectPacketFlow,
  expectSilence,
  getLatestYawDeg,
} from './packet-assertions';

test.use({ initialSwitches: { headMode: 'manual' } });

test.beforeEach(async ({ page, listener, standIns }) => {
  await openRunningApp(page, listener.port);
  await standIns.turnHead({ yawDeg: 12 }, 1);
  await expect.poll(() => getLatestYawDeg(listener)).toBeGreaterThan(11);
});

test('the state, gain, packet rate and both buttons show without scrolling', async ({
  page,
  standIns,
}) => {
  for (const locator of [
    getBanner(page),
    page.getByTestId('gain'),
    page.getByTestId('packetsPerS'),
    getButton(page, 'Stop'),
    getButton(page, 'Recenter'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
  await expect(getGroup(page, 'Face: Detected')).toBeVisible();
  await expect(getGroup(page, 'Confidence: Good')).toBeVisible();
  expect((await standIns.getState()).wakeLockCount).toBe(1);
});

test('a double tap recenters, and a single tap does not', async ({ page, listener }) => {
  await page.getByTestId('gain').click();
  await page.waitForTimeout(600);
  expect(getLatestYawDeg(listener)).toBeGreaterThan(11);
  await page.getByTestId('gain').dblclick();
  await expectCenteredPose(listener);
});

test('a long press on Recenter counts down first', async ({ page, listener }) => {
  await getButton(page, 'Recenter').hover();
  await page.mouse.down();
  await expect(getBanner(page)).toContainText('Sit back and look at your screen');
  expect(getLatestYawDeg(listener)).toBeGreaterThan(11);
  await page.mouse.up();
  await expectCenteredPose(listener);
});

test('dim mode keeps sending, recenters on a double tap, and closes on request or on pause', async ({
  page,
  listener,
  standIns,
}) => {
  await getButton(page, 'Dim the screen').click();
  await expect(page.getByTestId('gain')).toBeHidden();
  await expectPacketFlow(listener);
  await page.mouse.dblclick(100, 100);
  await expectCenteredPose(listener);
  await getButton(page, 'Wake screen').click();

  await getButton(page, 'Dim the screen').click();
  await standIns.set({ isInBackground: true });
  await expect(page.getByText('Paused')).toBeVisible();
});

test('a render error stops sending and offers a restart', async ({
  page,
  listener,
  standIns,
  browserErrors,
}) => {
  await causeRenderError(page);
  await expect.poll(() => listener.packets.at(-1)?.pose).toEqual(NEUTRAL_POSE);
  await expectSilence(listener);
  expect(await standIns.getState()).toMatchObject({ isCameraOn: false, wakeLockCount: 0 });
  for (const error of browserErrors.splice(0)) expect(error).toContain('Simulated render error');

  await getButton(page, 'Restart Owlturn').click();
  await startTracking(page);
  await expectPacketFlow(listener);
});
