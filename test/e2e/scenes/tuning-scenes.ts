import type { TuningParams } from '@/lib/tracking/params';
import {
  dragBy,
  getButton,
  getGroup,
  getSlider,
  openApp,
  openTab,
  startTracking,
} from '@/test/e2e/app-actions';

import type { Scene } from './scene';

const CHART_EXTREMES: Record<string, Partial<TuningParams>> = {
  widest: { gainMin: 0.2, gainMax: 4, speedLow: 5, speedHigh: 400 },
  steepest: { gainMin: 0.2, gainMax: 4, speedLow: 59, speedHigh: 60 },
  flat: { gainMin: 1.5, gainMax: 1.5, speedLow: 60, speedHigh: 65 },
  earliest: { gainMin: 1, gainMax: 1, speedLow: 5, speedHigh: 60 },
  'linear-focused': {
    gainCurve: 'linear',
    speedLow: 60,
    speedHigh: 240,
    eyeFocusEnabled: true,
    eyeFocusGainScale: 0.3,
  },
};

export const TUNING_SCENES: Record<string, Scene> = {
  tuning: async ({ page, standIns, port, capture }) => {
    await openApp(page, { target: { port } });
    await openTab(page, 'Tuning');
    await capture('free', 'A slow 30° turn');
    await dragBy(page.getByTestId('glance-handle'), { x: -50, y: 0 });
    await capture('locked-drag', 'Unlock Pro to drag sideways');
    await getSlider(page, 'Aim gain').press('End');
    await getSlider(page, 'Glance gain').press('Home');
    await page.getByRole('alert').evaluate((element) => element.scrollIntoView(false));
    await capture('conflict', 'Not saved');
    await getGroup(page, 'Eye Focus').evaluate((element) => element.scrollIntoView(false));
    await capture('locked-group');

    await openApp(page, {
      target: { port },
      isPro: true,
      presets: { Default: { eyeFocusEnabled: true } },
    });
    await standIns.holdHead();
    await startTracking(page);
    await openTab(page, 'Tuning');
    for (const yawDeg of [30, -20, 25, 0]) await standIns.turnHead({ yawDeg }, 0.9);
    await standIns.sweepHead(48);
    await capture('live', /at 4\d°\/s/);
    for (const title of ['Adaptive Gain', 'Response', 'Stability', 'Eye Focus']) {
      await getGroup(page, title).evaluate((element) => element.scrollIntoView(false));
      await capture(`pro-${title}`);
    }
  },

  chart: async ({ page, capture }) => {
    await openApp(page, { isPro: true, presets: CHART_EXTREMES });
    await openTab(page, 'Tuning');
    for (const name of Object.keys(CHART_EXTREMES)) {
      await getButton(page, /^Switch preset/).click();
      await page.getByRole('radio', { name }).click();
      await capture(name);
    }
  },

  presets: async ({ page, capture }) => {
    await openApp(page);
    await openTab(page, 'Presets');
    await capture('fresh');
    await getButton(page, 'Edit Default').click();
    await capture('actions');
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox').fill('x'.repeat(33));
    await capture('rename-invalid', '32 characters or fewer');
    await page.getByRole('textbox').fill('Night carrier landings in a F-14');
    await getButton(page, 'Rename').click();
    for (const name of ['Racing', 'Combat flight', 'Trucks']) {
      await getButton(page, 'New preset').click();
      await page.getByRole('dialog').getByRole('radio', { name }).click();
      if (name === 'Combat flight') await capture('create');
      await getButton(page, 'Create').click();
    }
    await page.getByRole('radio', { name: /^Night/ }).click();
    await capture('list');
    await getButton(page, /^Edit Night/).click();
    await getButton(page, 'Delete').click();
    await capture('confirm-delete');
    await getButton(page, 'Cancel').click();
    await openTab(page, 'Tracking');
    await getButton(page, /^Switch preset/).click();
    await capture('switcher');
  },
};
