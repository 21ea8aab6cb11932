import { expect, test } from 'vitest';

import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';
import {
  advanceTime,
  launchSimulatedApp,
  startSimulatedSession,
} from '@/test/support/simulated-app';

const SEATED_POSE = { yawDeg: 8, pitchDeg: 10, rollDeg: -3, xCm: 4, yCm: 5, zCm: 25 };

function getLargestMagnitude(pose: Pose): number {
  return Math.max(...Object.values(pose).map(Math.abs));
}

test('Start begins at zero, counts down 3 s, then centers on the seated player', async () => {
  const app = await launchSimulatedApp();
  await app.session.start();
  app.head.turnTo(SEATED_POSE, 1.5);
  const countsS = [];
  for (const durationS of [0.5, 1, 1]) {
    await advanceTime(durationS);
    countsS.push(app.getStats().countdownS);
  }
  expect(countsS).toEqual([3, 2, 1]);
  expect(app.packets[0]!.pose).toEqual(NEUTRAL_POSE);
  expect(app.getLatestPose().zCm).toBeGreaterThan(20);

  await advanceTime(1.2);
  expect(app.getStats().countdownS).toBeNull();
  expect(getLargestMagnitude(app.getLatestPose())).toBeLessThan(0.5);
  expect((await app.readStoredValue('owlturn.center')).positionM[2]).toBeCloseTo(0.25, 2);
});

test.each([{ yawDeg: 40 }, { zCm: 30 }])(
  'the countdown waits while the head moves to %o',
  async (pose) => {
    const app = await launchSimulatedApp();
    await app.session.start();
    await advanceTime(2);
    app.head.turnTo(pose, 3);
    await advanceTime(2);
    expect(app.getStats().countdownS).toBe(0);
    await advanceTime(1.5);
    expect(app.getStats().countdownS).toBeNull();
  },
);

test('Recenter is immediate and cancels the countdown', async () => {
  const app = await startSimulatedSession();
  app.head.turnTo(SEATED_POSE, 0.5);
  app.session.startCountdown();
  await advanceTime(1.5);
  expect(app.getStats().countdownS).toBe(2);

  app.session.recenter();
  await advanceTime(0.005);
  expect(getLargestMagnitude(app.getLatestPose())).toBeLessThan(0.5);
  await advanceTime(0.1);
  expect(app.getStats().countdownS).toBeNull();
});

test('Recenter without a face keeps the center and starts the countdown', async () => {
  const app = await startSimulatedSession();
  const { value: center } = app.stores.center.getState();
  app.switches.setState({ isCameraCovered: true });
  await advanceTime(1);
  app.session.recenter();
  await advanceTime(5);
  expect(app.getStats().countdownS).toBe(0);
  expect(app.stores.center.getState().value).toBe(center);
});

test('the next session begins from the stored center', async () => {
  const app = await startSimulatedSession();
  app.session.stop();
  app.head.turnTo({ zCm: -10 }, 0);
  await app.session.start();
  await advanceTime(1);
  expect(app.getLatestPose().zCm).toBeCloseTo(-15, 0);
});
