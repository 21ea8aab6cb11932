import { NEUTRAL_POSE } from '@/lib/tracking/types';
import { createStoredItems } from '@/test/support/stored-items';

import {
  getBanner,
  getButton,
  openApp,
  openAppWithItems,
  openRunningApp,
  openTab,
  readStoredValue,
} from './app-actions';
import { expect, test } from './fixtures';

test('refusing the camera in onboarding still leads to Connection', async ({ page, standIns }) => {
  await page.goto('/');
  for (let stepCount = 0; stepCount < 3; stepCount++) await getButton(page, 'Next').click();
  await standIns.set({ isCameraDenied: true });
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('PC IP address')).toBeVisible();
});

for (const inputMethod of ['fill', 'pressSequentially'] as const) {
  test(`an address with a port fills both fields, entered with ${inputMethod}`, async ({
    page,
  }) => {
    await openApp(page, { target: null });
    await getButton(page, 'Set up the connection').click();
    await page.getByLabel('Port', { exact: true }).fill('0');
    await page.getByLabel('PC IP address')[inputMethod](' 192,168,1,20:5555');
    await expect(page.getByLabel('Port', { exact: true })).toHaveValue('5555');
    await getButton(page, 'Save').click();

    await expect(page.getByText('PC at 192.168.1.20:5555')).toBeVisible();
    await openTab(page, 'Connection');
    await expect(page.getByLabel('PC IP address')).toHaveValue('192.168.1.20');
  });
}

test('network warnings never block Save', async ({ page, standIns }) => {
  await openApp(page);
  await openTab(page, 'Connection');
  for (const [host, warning] of [
    ['192.168.1.23', 'this phone’s address'],
    ['10.0.0.5', 'on another network'],
  ] as const) {
    await page.getByLabel('PC IP address').fill(host);
    await expect(page.getByRole('status')).toContainText(warning);
    await expect(getButton(page, 'Save')).toBeEnabled();
  }
  await standIns.set({ isWifiOff: true });
  await expect(page.getByRole('status')).toContainText('Not on Wi-Fi');
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('Copy puts the phone’s address on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await openTab(page, 'Connection');
  await getButton(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('192.168.1.23');
});

test('Test sends zero poses, then a sweep, and saves once the player has seen it', async ({
  page,
  listener,
}) => {
  await openApp(page, { target: null });
  await openTab(page, 'Connection');
  await page.getByLabel('PC IP address').fill(`192.168.1.20:${listener.port}`);
  await getButton(page, 'Test').click();
  await expect(page.getByRole('dialog')).toContainText('doesn’t prove they arrived');
  expect(listener.packets.length).toBeGreaterThan(0);
  for (const { pose } of listener.packets) expect(pose).toEqual(NEUTRAL_POSE);

  await getButton(page, 'Send a sweep').click();
  await getButton(page, 'Yes, save').click();
  expect(Math.max(...listener.packets.map(({ pose }) => pose.yawDeg))).toBeGreaterThan(20);
  await expect.poll(() => listener.packets.at(-1)?.pose).toEqual(NEUTRAL_POSE);
  await expect(getBanner(page)).toContainText('Ready to track');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await readStoredValue(page, 'owlturn.target')).toMatchObject({ port: listener.port });
});

test('Test asks before it stops a running session', async ({ page, listener, standIns }) => {
  await openRunningApp(page, listener.port);
  await openTab(page, 'Connection');
  await getButton(page, 'Test').click();
  await expect(page.getByRole('dialog')).toContainText('A test stops tracking');
  expect((await standIns.getState()).isCameraOn).toBe(true);

  await getButton(page, 'Run the test').click();
  await expect(page.getByRole('dialog')).toContainText('The phone sent');
  expect((await standIns.getState()).isCameraOn).toBe(false);
});

test('Help opens the support page, and offers only the checklist offline', async ({
  page,
  context,
  standIns,
}) => {
  await openApp(page);
  await openTab(page, 'Help');
  const [supportPage] = await Promise.all([
    context.waitForEvent('page'),
    getButton(page, 'Open the guide').click(),
  ]);
  await expect(supportPage).toHaveURL('/support/');

  await standIns.set({ isWifiOff: true });
  await expect(getButton(page, 'Open the guide')).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Setup checklist' })).toContainText(
    'UDP over network',
  );
});

test('corrupt presets give one "Default" and a notice', async ({ page }) => {
  await openAppWithItems(page, { ...createStoredItems(), 'owlturn.presets': '\u0000garbage' });
  await openTab(page, 'Presets');
  await expect(page.getByRole('radio')).toHaveText([/Default/]);
  await expect(page.getByRole('status')).toContainText('Check your presets');
  await getButton(page, 'Got it').click();
  await expect(page.getByRole('status')).toHaveCount(0);
});
