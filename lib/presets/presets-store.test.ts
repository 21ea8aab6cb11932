import { expect, test } from 'vitest';

import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { resolveEffectiveParams } from '@/lib/billing/pro-gating';
import { DEFAULT_PARAMS } from '@/lib/tracking/params';
import { advanceTime, launchSimulatedApp, type SimulatedApp } from '@/test/support/simulated-app';

import { RECOMMENDED_PRESETS } from './recommended-presets';

function summarizePresets({ stores }: SimulatedApp) {
  const { presets, activePreset } = stores.presets.getState();
  return { names: presets.map(({ name }) => name), activeName: activePreset.name };
}

test('a fresh install holds exactly one preset, "Default"', async () => {
  const app = await launchSimulatedApp({ services: { storage: createMemoryStorage() } });
  expect(app.stores.presets.getState().presets).toMatchObject([
    { name: 'Default', params: DEFAULT_PARAMS },
  ]);
});

test('create, duplicate and rename survive a restart', async () => {
  const app = await launchSimulatedApp();
  const { create, duplicate, rename } = app.stores.presets.getState();
  create(' Racing ', { ...DEFAULT_PARAMS, gainMax: 2 });
  duplicate('Default');
  rename('Default', '✈️ Jets');
  await advanceTime(0);

  const restartedApp = await launchSimulatedApp({ services: { storage: app.services.storage } });
  expect(summarizePresets(restartedApp)).toEqual({
    names: ['✈️ Jets', 'Default 2', 'Racing'],
    activeName: 'Racing',
  });
  expect(restartedApp.stores.tuning.getState().effectiveParams.gainMax).toBe(2);
});

test('deleting the active preset activates another, and the last one stays', async () => {
  const app = await launchSimulatedApp({ presets: { Jets: {}, Racing: {}, Space: {} } });
  const { remove } = app.stores.presets.getState();
  remove('Racing');
  expect(summarizePresets(app)).toEqual({ names: ['Jets', 'Space'], activeName: 'Jets' });
  remove('Jets');
  remove('Space');
  expect(summarizePresets(app)).toEqual({ names: ['Space'], activeName: 'Space' });
});

test.each(RECOMMENDED_PRESETS)(
  '$name differs from the defaults in free parameters only',
  ({ params }) => {
    expect(params).not.toEqual(DEFAULT_PARAMS);
    expect(resolveEffectiveParams(params, false)).toEqual(params);
  },
);
