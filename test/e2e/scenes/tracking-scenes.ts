import {
  causeRenderError,
  getButton,
  openApp,
  openRunningApp,
  openTab,
} from '@/test/e2e/app-actions';

import type { Scene } from './scene';

export const TRACKING_SCENES: Record<string, Scene> = {
  tracking: async ({ page, standIns, port, capture }) => {
    await openApp(page, { target: { port } });
    await standIns.holdHead();
    await capture('idle');
    await getButton(page, 'Start').click();
    await capture('countdown', 'Sit back');
    await page.getByText('Tracking your head').waitFor();
    await standIns.turnHead(
      { yawDeg: 24, pitchDeg: 7, rollDeg: -4, xCm: -4, yCm: 1.5, zCm: -6 },
      0.35,
    );
    await capture('active', 'Move slowly to aim');
    await standIns.set({ thermalState: 'serious', areEyesFocused: true });
    await capture('hot', 'The phone is hot');
    await getButton(page, 'Dim the screen').click();
    await capture('dim');
    await getButton(page, 'Wake screen').click();
    await standIns.set({ isCameraCovered: true });
    await capture('holding', 'Holding your view');
    await capture('searching', 'Searching for your face');
    await standIns.set({ isCameraCovered: false, sendOutcome: 'fail' });
    await capture('net-error', 'Can’t send to your PC');
    await openTab(page, 'Connection');
    await getButton(page, 'Test').click();
    await capture('test-while-running', 'A test stops tracking');
    await getButton(page, 'Close').click();
    await openTab(page, 'Tracking');
    await standIns.set({ isInBackground: true });
    await standIns.set({ isInBackground: false, isCameraDenied: true });
    await capture('paused', 'Press Start to resume');
    await getButton(page, 'Start').click();
    await capture('needs-permission', 'Camera access needed');
  },

  blocked: async ({ page, standIns, port, browserErrors, capture }) => {
    await openRunningApp(page, port);
    await causeRenderError(page);
    await capture('crash');
    browserErrors.length = 0;

    await openApp(page, { target: null });
    await capture('no-target', 'Link your PC first');
    await standIns.set({ isFaceCameraMissing: true });
    await page.reload();
    await capture('no-face-camera', 'This device cannot track faces');
  },
};
