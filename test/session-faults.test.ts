import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import type { Switches } from '@/dev/stand-ins/switches-store';
import { BILLING_TIMEOUT_MS } from '@/lib/billing/purchase-store';
import { SEND_RATES_HZ } from '@/lib/connection/target';
import { CLOSE_TIMEOUT_MS } from '@/lib/session/packet-sender';
import { isSessionRunning } from '@/lib/session/session-machine';
import { DEFAULT_PARAMS, type TuningParams } from '@/lib/tracking/params';
import { NEUTRAL_POSE } from '@/lib/tracking/types';

import { advanceTime, launchSimulatedApp, type SimulatedApp } from './support/simulated-app';
import { TEST_TARGET } from './support/stored-items';

/** Connection tests use their own port, which tells their packets from the session's. */
const CONNECTION_TEST_PORT = 9;

/** What the player's actions should have led to, worked out without the app's state machine. */
interface Model {
  phase: 'stopped' | 'running' | 'paused';
}

interface Command {
  toString: () => string;
  run: (app: SimulatedApp, model: Model) => unknown;
}

function defineCommand<Argument>(
  name: string,
  argumentArbitrary: fc.Arbitrary<Argument>,
  run: (app: SimulatedApp, argument: Argument, model: Model) => unknown,
): fc.Arbitrary<Command> {
  return argumentArbitrary.map((argument) => ({
    toString: () => `${name}(${JSON.stringify(argument)})`,
    run: (app, model) => run(app, argument, model),
  }));
}

const NO_ARGUMENT = fc.constant(null);
const NO_FAULTS = {
  isCameraCovered: false,
  isCameraDenied: false,
  isWifiOff: false,
  isInBackground: false,
  sendOutcome: 'complete',
} as const;
const SWITCH_CHANGES: Partial<Switches>[] = [
  ...Object.entries(NO_FAULTS).map(([name, value]) => ({ [name]: value })),
  NO_FAULTS,
  { isCameraCovered: true },
  { isCameraDenied: true },
  { isWifiOff: true },
  { isInBackground: true },
  { sendOutcome: 'fail' },
  { sendOutcome: 'hang' },
  { storeRecord: 'revoked' },
];
const PARAM_CHANGES: Partial<TuningParams>[] = [
  { gainMin: 1.5 },
  { gainMax: 1 },
  { gainMax: 4, responseMs: 100 },
  { speedLow: 60, speedHigh: 60 },
  { smoothing: 1, eyeFocusEnabled: true },
];

const startCommand = defineCommand('start', NO_ARGUMENT, (app, _argument, model) => {
  const { isInBackground, isCameraDenied } = app.switches.getState();
  if (!isInBackground && !isCameraDenied) model.phase = 'running';
  return app.session.start();
});

const switchCommand = defineCommand(
  'set',
  fc.constantFrom(...SWITCH_CHANGES),
  (app, changes, model) => {
    if (changes.isInBackground && model.phase === 'running') model.phase = 'paused';
    app.switches.setState(changes);
  },
);

const commandArbitrary = fc.oneof(
  { arbitrary: startCommand, weight: 4 },
  { arbitrary: switchCommand, weight: 8 },
  {
    arbitrary: defineCommand('wait', fc.constantFrom(0.01, 0.4, 1.2, 3.3), (_app, durationS) =>
      advanceTime(durationS),
    ),
    weight: 6,
  },
  defineCommand('stop', NO_ARGUMENT, (app, _argument, model) => {
    model.phase = 'stopped';
    app.session.stop();
  }),
  defineCommand('runTest', fc.constantFrom('zeroPoses', 'sweep'), (app, patternName, model) => {
    if (app.switches.getState().isInBackground) return;
    model.phase = 'stopped';
    app.stores.connectionTest
      .getState()
      .runTest(patternName, { ...TEST_TARGET, port: CONNECTION_TEST_PORT });
  }),
  defineCommand('center', fc.constantFrom('recenter', 'startCountdown'), (app, action) =>
    app.session[action](),
  ),
  defineCommand('turnHead', fc.integer({ min: -60, max: 60 }), (app, yawDeg) =>
    app.head.turnTo({ yawDeg }, 0.3),
  ),
  defineCommand(
    'saveTarget',
    fc.record({ port: fc.constantFrom(4242, 5555), sendRateHz: fc.constantFrom(...SEND_RATES_HZ) }),
    ({ stores: { target } }, changes) =>
      target.getState().save({ ...target.getState().value!, ...changes }),
  ),
  defineCommand('editParams', fc.constantFrom(...PARAM_CHANGES), (app, changes) =>
    app.stores.tuning.getState().editParams(changes),
  ),
  defineCommand('changePresets', fc.constantFrom('create', 'activate', 'remove'), (app, action) => {
    const presets = app.stores.presets.getState();
    if (action === 'create') presets.create('Created', DEFAULT_PARAMS);
    else presets[action](presets.presets[0]!.id);
  }),
  defineCommand(
    'purchase',
    fc.constantFrom('success', 'failed', 'hang'),
    (app, purchaseOutcome) => {
      app.switches.setState({ purchaseOutcome });
      void app.stores.purchase.getState().purchase();
    },
  ),
);

async function runAndCheckCommand(
  command: Command,
  app: SimulatedApp,
  model: Model,
): Promise<void> {
  const previousPhase = model.phase;
  app.packets.length = 0;
  await command.run(app, model);

  const isRunning = model.phase === 'running';
  expect(isSessionRunning(app.getStatus())).toBe(isRunning);
  expect(app.switches.getState()).toMatchObject({
    isCameraOn: isRunning,
    wakeLockCount: Number(isRunning),
  });
  expect(
    app.packets.filter(
      ({ byteLength, pose }) => byteLength !== 48 || !Object.values(pose).every(Number.isFinite),
    ),
  ).toEqual([]);

  const sessionPoses = app.packets
    .filter(({ port }) => port !== CONNECTION_TEST_PORT)
    .map(({ pose }) => pose);
  if (isRunning) {
    expect(sessionPoses).toHaveLength(app.packets.length);
  } else {
    const { isWifiOff, sendOutcome } = app.switches.getState();
    const hasJustStopped = model.phase === 'stopped' && previousPhase !== 'stopped';
    expect(sessionPoses).toEqual(
      hasJustStopped && !isWifiOff && sendOutcome === 'complete' ? [NEUTRAL_POSE] : [],
    );
  }
}

async function checkTrackingResumes(app: SimulatedApp, model: Model): Promise<void> {
  app.switches.setState(NO_FAULTS);
  if (model.phase !== 'running') await app.session.start();
  // One send timeout and one retry interval.
  await advanceTime(3.1);
  app.packets.length = 0;
  await advanceTime(0.5);

  const { port, sendRateHz } = app.stores.target.getState().value!;
  expect(app.getStatus()).toBe('tracking');
  expect(
    Math.abs(app.packets.filter((packet) => packet.port === port).length - sendRateHz / 2),
  ).toBeLessThanOrEqual(1);
}

async function checkStopReleasesEverything(
  app: SimulatedApp,
  sendOutcome: Switches['sendOutcome'],
): Promise<void> {
  app.switches.setState({ sendOutcome });
  app.session.stop();
  await advanceTime(CLOSE_TIMEOUT_MS / 1000);
  expect(app.openSockets.size).toBe(0);
  expect(app.switches.getState()).toMatchObject({ isCameraOn: false, wakeLockCount: 0 });
  await advanceTime(BILLING_TIMEOUT_MS / 1000);
  expect(vi.getTimerCount()).toBe(0);
}

test('random sequences of commands and faults keep every session invariant', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 50, size: 'max' }),
      fc.constantFrom('complete', 'fail', 'hang'),
      async (commands, finalSendOutcome) => {
        const app = await launchSimulatedApp();
        const model: Model = { phase: 'stopped' };
        for (const command of commands) await runAndCheckCommand(command, app, model);
        await checkTrackingResumes(app, model);
        await checkStopReleasesEverything(app, finalSendOutcome);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
