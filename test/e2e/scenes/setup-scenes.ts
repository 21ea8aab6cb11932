import {
  failStorageWrites,
  getButton,
  openApp,
  openAppWithItems,
  openTab,
} from '@/test/e2e/app-actions';
import { createStoredItems } from '@/test/support/stored-items';

import type { Scene } from './scene';

export const SETUP_SCENES: Record<string, Scene> = {
  onboarding: async ({ page, capture }) => {
    await page.goto('/');
    await capture('opentrack', 'Install opentrack on your PC');
    for (const stateName of ['input', 'placement', 'camera']) {
      await getButton(page, 'Next').click();
      await capture(stateName);
    }
  },

  connection: async ({ page, standIns, port, capture }) => {
    await openApp(page, { target: null });
    await openTab(page, 'Connection');
    await capture('empty');
    await page.getByLabel('PC IP address').fill('192.168.1.300');
    await page.getByLabel('Port', { exact: true }).fill('70000');
    await capture('invalid', 'out of range');
    await page.getByLabel('PC IP address').fill(`10.0.0.5:${port}`);
    await capture('other-subnet', 'on another network');
    await page.getByLabel('PC IP address').fill('192.168.1.20');
    await getButton(page, 'Test').click();
    await capture('test-sent', 'The phone sent');
    await getButton(page, 'Send a sweep').click();
    await capture('test-sweeping', 'Sweeping left');
    await capture('test-question', 'Did the octopus move?');
    await getButton(page, 'Nothing moved').click();
    await capture('test-causes');
    await standIns.set({ isWifiOff: true });
    await getButton(page, 'Send a sweep').click();
    await capture('test-retrying', 'Retrying');
    await capture('test-failed', 'The phone couldn’t send');
    await getButton(page, 'Close').click();
    await capture('off-wifi', 'Join the same network');
  },

  help: async ({ page, standIns, capture }) => {
    await openApp(page);
    await openTab(page, 'Help');
    await capture('online');
    await standIns.set({ isWifiOff: true });
    await capture('offline', 'You’re offline');
    await getButton(page, 'Get or restore Pro').scrollIntoViewIfNeeded();
    await capture('end');
  },

  unlock: async ({ page, standIns, capture }) => {
    await page.clock.install();
    await openApp(page);
    await openTab(page, 'Help');
    await getButton(page, 'Get or restore Pro').click();
    await capture('offer', 'Unlock Pro for');
    await getButton(page, 'Restore purchase').click();
    await capture('nothing-to-restore', 'Nothing to restore');
    const outcomes = [
      ['cancelled', 'Cancelled'],
      ['failed', 'That didn’t go through'],
      ['unavailable', 'The App Store is unavailable'],
      ['pending', 'Awaiting approval'],
      ['hang', 'Waiting for the App Store'],
    ] as const;
    for (const [purchaseOutcome, title] of outcomes) {
      await standIns.set({ purchaseOutcome });
      await getButton(page, /^Unlock Pro/).click();
      await capture(purchaseOutcome, title);
    }
    await page.clock.fastForward(30_000);
    await capture('timed-out', 'taking too long');
    await standIns.set({ storeRecord: 'purchased' });
    await capture('success', 'Pro is unlocked');
  },

  storage: async ({ page, capture }) => {
    await openAppWithItems(page, { ...createStoredItems(), 'owlturn.presets': 'not JSON' });
    await capture('damaged', 'Some saved data was damaged');
    await getButton(page, 'Got it').click();
    await failStorageWrites(page);
    await openTab(page, 'Presets');
    await getButton(page, 'New preset').click();
    await getButton(page, 'Create').click();
    await capture('save-failed', 'Couldn’t save');
  },
};
