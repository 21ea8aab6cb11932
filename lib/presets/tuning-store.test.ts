import { expect, test, vi } from 'vitest';

import { DEFAULT_PARAMS } from '@/lib/tracking/params';
import { advanceTime, launchSimulatedApp, type SimulatedApp } from '@/test/support/simulated-app';

import { findPreset } from './preset-library';

async function readStoredParams(app: SimulatedApp, id = 'Default') {
  return findPreset(await app.readStoredValue('owlturn.presets'), id)!.params;
}

test('edits apply at once and are written once, 500 ms after the last', async () => {
  const app = await launchSimulatedApp();
  const setItem = vi.spyOn(app.services.storage, 'setItem');
  for (const gainMax of [2.5, 2.2, 2]) {
    app.stores.tuning.getState().editParams({ gainMax });
    expect(app.stores.tuning.getState().effectiveParams.gainMax).toBe(gainMax);
    await advanceTime(0.499);
  }
  expect([setItem.mock.calls.length, app.stores.presetLibrary.getState().saveStatus]).toEqual([
    0,
    'pending',
  ]);

  await advanceTime(0.001);
  expect([setItem.mock.calls.length, app.stores.presetLibrary.getState().saveStatus]).toEqual([
    1,
    'saved',
  ]);
  expect((await readStoredParams(app)).gainMax).toBe(2);
});

test.each<[string, (app: SimulatedApp) => void]>([
  ['switches preset', ({ stores }) => stores.presets.getState().activate('Racing')],
  ['deletes another preset', ({ stores }) => stores.presets.getState().remove('Space')],
  ['leaves the app', ({ switches }) => switches.setState({ isInBackground: true })],
])(
  'an edit is written to its own preset at once when the player %s',
  async (_description, interrupt) => {
    const app = await launchSimulatedApp({ presets: { Default: {}, Racing: {}, Space: {} } });
    app.stores.tuning.getState().editParams({ gainMax: 2 });
    interrupt(app);
    await advanceTime(0);
    expect((await readStoredParams(app)).gainMax).toBe(2);
    await advanceTime(1);
    expect(await readStoredParams(app, 'Racing')).toEqual(DEFAULT_PARAMS);
  },
);

test('the pending edit of a deleted preset reaches no other', async () => {
  const app = await launchSimulatedApp({ presets: { Default: {}, Racing: {} } });
  app.stores.tuning.getState().editParams({ gainMax: 2 });
  app.stores.presets.getState().remove('Default');
  await advanceTime(1);
  expect(await readStoredParams(app, 'Racing')).toEqual(DEFAULT_PARAMS);
});

test.each([
  [{ gainMin: 1.5, gainMax: 1.2 }, { gainMin: 1.2 }],
  [{ speedLow: 60, speedHigh: 60 }, { speedHigh: 65 }],
])(
  'the conflict %o is neither used nor saved until %o resolves it',
  async (conflict, resolution) => {
    const app = await launchSimulatedApp({ isPro: true });
    const { editParams } = app.stores.tuning.getState();
    editParams(conflict);
    editParams({ smoothing: 0.5 });
    await advanceTime(1);
    const validParams = { ...DEFAULT_PARAMS, smoothing: 0.5 };
    expect(app.stores.tuning.getState()).toMatchObject({
      draftParams: conflict,
      effectiveParams: validParams,
    });
    expect(await readStoredParams(app)).toEqual(validParams);

    editParams(resolution);
    await advanceTime(1);
    expect(await readStoredParams(app)).toEqual({ ...validParams, ...conflict, ...resolution });
  },
);

test('a conflict does not follow a preset switch', async () => {
  const app = await launchSimulatedApp({ presets: { Default: {}, Racing: {} } });
  app.stores.tuning.getState().editParams({ gainMin: 1.5, gainMax: 1 });
  app.stores.presets.getState().activate('Racing');
  expect(app.stores.tuning.getState().draftParams).toEqual(DEFAULT_PARAMS);
});

test('locked parameters use their defaults, and their stored values return with Pro', async () => {
  const proValues = {
    speedLow: 30,
    gainCurve: 'linear',
    stabilityGateDeg: 9,
    eyeFocusEnabled: true,
  } as const;
  const app = await launchSimulatedApp({ presets: { Default: { ...proValues, gainMax: 2 } } });
  const { editParams, resetGroup } = app.stores.tuning.getState();
  editParams({ speedLow: 5, eyeFocusEnabled: false });
  resetGroup('adaptiveGain');
  expect(app.stores.tuning.getState().effectiveParams).toEqual(DEFAULT_PARAMS);

  await app.stores.purchase.getState().purchase();
  expect(app.stores.tuning.getState().effectiveParams).toEqual({ ...DEFAULT_PARAMS, ...proValues });
});

test('resetGroup leaves the other groups alone', async () => {
  const app = await launchSimulatedApp({
    presets: { Default: { gainMax: 2, smoothing: 0.1, deadZoneDeg: 2 } },
  });
  app.stores.tuning.getState().resetGroup('smoothing');
  expect(app.stores.tuning.getState().effectiveParams).toEqual({ ...DEFAULT_PARAMS, gainMax: 2 });
});
