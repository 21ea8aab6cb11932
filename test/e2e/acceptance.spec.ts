import { AXES, NEUTRAL_POSE } from '@/lib/tracking/types';

import {
  getBanner,
  getButton,
  getGroup,
  getSlider,
  openApp,
  openRunningApp,
  openTab,
  readNumber,
  readStoredValue,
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

test('acceptance 1: a fresh install shows onboarding, then holds one "Default" preset', async ({
  page,
}) => {
  await page.goto('/');
  for (const title of [/Install opentrack/, /UDP over network/, /Prop your phone/]) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await getButton(page, 'Next').click();
  }
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Connection' })).toBeVisible();

  await page.reload();
  await openTab(page, 'Presets');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect(page.getByRole('radio', { name: 'Default' })).toBeChecked();
});

test('acceptance 2: the host 192.168.1.300 disables Save with an invalid IP message', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Connection');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await page.getByLabel('PC IP address').fill('192.168.1.300');
  await expect(page.getByRole('alert')).toHaveText('Invalid IP address: 300 is over 255.');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

// lib/session/session-store.test.ts asserts the rate, on a simulated clock.
test('acceptance 3: Start sends 48-byte packets to the saved target', async ({
  page,
  listener,
}) => {
  await openApp(page, { target: null });
  await getButton(page, 'Start').click();
  await page.getByLabel('PC IP address').fill('192.168.1.20');
  await page.getByLabel('Port', { exact: true }).fill(String(listener.port));
  await page.getByRole('radio', { name: '120 Hz' }).click();
  await getButton(page, 'Save').click();
  await startTracking(page);

  await expectPacketFlow(listener);
  expect(new Set(listener.packets.map(({ byteLength }) => byteLength))).toEqual(new Set([48]));
  expect(await readStoredValue(page, 'owlturn.target')).toMatchObject({ sendRateHz: 120 });
  expect(await readNumber(page.getByTestId('packetsPerS'))).toBeGreaterThan(0);

  await getButton(page, 'Stop').click();
  await expect.poll(() => listener.packets.at(-1)?.pose).toEqual(NEUTRAL_POSE);
  await expectSilence(listener);
});

test('acceptance 4: Recenter brings all six outputs within 0.5 of zero', async ({
  page,
  listener,
  standIns,
}) => {
  await openRunningApp(page, listener.port);
  await standIns.turnHead({ yawDeg: 15, pitchDeg: -8, rollDeg: 6, xCm: 5, yCm: -4, zCm: 7 }, 0.6);
  await expect.poll(() => getLatestYawDeg(listener)).toBeGreaterThan(14);
  await expect(page.getByText('Aim', { exact: true })).toBeVisible();

  await getButton(page, 'Recenter').click();
  await expectCenteredPose(listener);
  for (const axis of AXES) {
    await expect
      .poll(async () => Math.abs(await readNumber(page.getByTestId(`axis-${axis}`))))
      .toBeLessThanOrEqual(0.5);
  }
});

test('acceptance 5: the gain shown is gainMin in a slow turn and gainMax in a fast one', async ({
  page,
  listener,
  standIns,
}) => {
  await openRunningApp(page, listener.port);
  const readGain = () => readNumber(page.getByTestId('gain'));

  await standIns.sweepHead(8);
  await expect.poll(() => Math.abs(getLatestYawDeg(listener))).toBeGreaterThan(5);
  await expect.poll(readGain).toBeCloseTo(1, 1);
  await standIns.sweepHead(120);
  await expect.poll(readGain).toBeCloseTo(3, 1);
});

test('acceptance 6: a covered camera gives holding, then searching, and packets continue', async ({
  page,
  listener,
  standIns,
}) => {
  await openRunningApp(page, listener.port);

  await standIns.set({ isCameraCovered: true });
  await expect(getBanner(page)).toContainText('Holding');
  await expectPacketFlow(listener);
  await expect(getBanner(page)).toContainText('Searching');
  await expectPacketFlow(listener);

  await standIns.set({ isCameraCovered: false });
  await expect(getBanner(page)).toContainText('Tracking your head');
});

test('acceptance 7: losing the network shows netError, and tracking resumes with it', async ({
  page,
  listener,
  standIns,
}) => {
  await openRunningApp(page, listener.port);

  await listener.stop();
  await standIns.set({ isWifiOff: true });
  await expect(getBanner(page)).toContainText(
    /Can’t send to your PC.*Retrying every 2 s.*Local Network/,
  );

  await listener.start();
  await standIns.set({ isWifiOff: false });
  await expect(getBanner(page)).toContainText('Tracking your head');
  await expectPacketFlow(listener);
});

test('acceptance 8: for a free player, Eye Focus is locked and leads to Unlock', async ({
  page,
}) => {
  await openApp(page, { presets: { Default: { eyeFocusEnabled: true } } });
  await openTab(page, 'Tuning');
  const group = getGroup(page, 'Eye Focus');
  await expect(getButton(group, 'Unlock with Pro')).toBeVisible();
  await expect(group.getByRole('slider')).toHaveCount(0);

  await getButton(group, 'Eye focus, Off, locked').click();
  await expect(page.getByRole('heading', { name: 'Owlturn Pro' })).toBeVisible();
});

test('acceptance 9: a purchase clears the locks at once and after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tuning');
  await getButton(getGroup(page, 'Stability'), 'Unlock with Pro').click();
  await getButton(page, 'Unlock Pro for $4.99').click();
  await getButton(page, 'Done').click();
  await expect(getSlider(page, 'Glitch size')).toBeVisible();
  expect(await readStoredValue(page, 'owlturn.entitlement')).toMatchObject({ pro: true });

  await page.addInitScript(() => {
    window.initialSwitches = { purchaseOutcome: 'unavailable' };
  });
  await page.reload();
  await openTab(page, 'Tuning');
  await expect(page.getByRole('switch', { name: 'Eye focus' })).toBeVisible();
  await expect(getButton(page, /locked|Unlock/)).toHaveCount(0);
});

test('acceptance 10: the last preset cannot be deleted, and an activated preset shows its gain', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Presets');
  await getButton(page, 'Edit Default').click();
  await expect(getButton(page, 'Delete')).toBeDisabled();
  await getButton(page, 'Cancel').click();

  await getButton(page, 'New preset').click();
  await page.getByLabel('Name').fill('Racing');
  await getButton(page, 'Create').click();
  await openTab(page, 'Tuning');
  for (let stepCount = 0; stepCount < 20; stepCount++)
    await getSlider(page, 'Glance gain').press('ArrowLeft');

  for (const [name, gainText] of Object.entries({ Default: '3.00×', Racing: '2.00×' })) {
    await openTab(page, 'Presets');
    await page.getByRole('radio', { name }).click();
    await openTab(page, 'Tuning');
    await expect(getGroup(page, 'Adaptive Gain')).toContainText(`Glance gain${gainText}`);
  }
});

test('acceptance 11: with the camera denied, Start offers Open Settings', async ({
  page,
  listener,
  standIns,
}) => {
  await openApp(page, { target: { port: listener.port } });
  await standIns.set({ isCameraDenied: true });
  await getButton(page, 'Start').click();
  await expect(getBanner(page)).toContainText('Camera access needed');

  await getButton(page, 'Open Settings').click();
  expect(await standIns.getState()).toMatchObject({ openSettingsCount: 1, isCameraOn: false });
  expect(listener.packets).toEqual([]);
});

test('acceptance 12: the background stops the packets, and Start resumes them', async ({
  page,
  listener,
  standIns,
}) => {
  await openRunningApp(page, listener.port);

  await standIns.set({ isInBackground: true });
  await expectSilence(listener);
  await standIns.set({ isInBackground: false });
  await expect(getBanner(page)).toContainText('Paused');

  await startTracking(page);
  await expectPacketFlow(listener);
});
