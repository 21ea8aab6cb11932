import { isEqual } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { NEUTRAL_POSE } from '@/lib/tracking/types';
import {
  advanceTime,
  launchSimulatedApp,
  startSimulatedSession,
  type SimulatedApp,
} from '@/test/support/simulated-app';
import { TEST_TARGET } from '@/test/support/stored-items';

import type { TestPatternName } from './test-patterns';

async function runTestFor(app: SimulatedApp, patternName: TestPatternName, durationS: number) {
  app.stores.connectionTest.getState().runTest(patternName, TEST_TARGET);
  await advanceTime(durationS);
}

const getPhase = (app: SimulatedApp) => app.stores.connectionTest.getState().test?.phase;
const areAllPosesNeutral = (app: SimulatedApp) =>
  app.packets.every(({ pose }) => isEqual(pose, NEUTRAL_POSE));

test('sends 1 s of zero poses, then releases its socket and timer', async () => {
  const app = await launchSimulatedApp();
  await runTestFor(app, 'zeroPoses', 2);

  expect(getPhase(app)).toBe('sent');
  expect(app.packets.at(-1)!.timeMs - app.packets[0]!.timeMs).toBeCloseTo(1000, -1.3);
  expect(areAllPosesNeutral(app)).toBe(true);
  expect([app.openSockets.size, vi.getTimerCount()]).toEqual([0, 0]);
});

test('the sweep starts and ends at zero, leaves it gradually, and reaches 30° each way', async () => {
  const app = await launchSimulatedApp();
  await runTestFor(app, 'sweep', 4);

  const yawsDeg = app.packets.map(({ pose }) => pose.yawDeg);
  expect([yawsDeg[0], yawsDeg.at(-1)]).toEqual([0, 0]);
  expect(Math.abs(yawsDeg.find((yawDeg) => yawDeg !== 0)!)).toBeLessThan(0.01);
  expect(Math.min(...yawsDeg)).toBeCloseTo(-30);
  expect(Math.max(...yawsDeg)).toBeCloseTo(30);
});

test.each(['fail', 'hang'] as const)('fails after retrying when sends %s', async (sendOutcome) => {
  const app = await launchSimulatedApp({ switches: { sendOutcome } });
  await runTestFor(app, 'zeroPoses', 3);
  expect(getPhase(app)).toBe('retrying');
  await advanceTime(5);
  expect(getPhase(app)).toBe('failed');
  expect([app.openSockets.size, vi.getTimerCount()]).toEqual([0, 0]);
});

test('succeeds when sends begin to complete, as after the local network prompt', async () => {
  const app = await launchSimulatedApp({ switches: { sendOutcome: 'hang' } });
  await runTestFor(app, 'zeroPoses', 4);
  app.switches.setState({ sendOutcome: 'complete' });
  await advanceTime(4);
  expect(getPhase(app)).toBe('sent');
  expect(app.packets.length).toBeGreaterThanOrEqual(240);
});

test('stops a running session instead of interleaving with it', async () => {
  const app = await startSimulatedSession();
  app.packets.length = 0;
  await runTestFor(app, 'zeroPoses', 2);
  expect([app.getStatus(), getPhase(app), areAllPosesNeutral(app)]).toEqual(['idle', 'sent', true]);
});

test('Start cancels a running sweep', async () => {
  const app = await launchSimulatedApp();
  await runTestFor(app, 'sweep', 0.7);
  await app.session.start();
  app.packets.length = 0;
  await advanceTime(1.001);
  expect(app.packets).toHaveLength(240);
  expect(app.packets.every(({ pose }) => Math.abs(pose.yawDeg) < 1)).toBe(true);
});

test('the background cancels a running sweep', async () => {
  const app = await launchSimulatedApp();
  await runTestFor(app, 'sweep', 0.7);
  app.packets.length = 0;
  app.switches.setState({ isInBackground: true });
  await advanceTime(5);
  expect([app.packets, getPhase(app)]).toEqual([[], undefined]);
});
