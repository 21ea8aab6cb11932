import { noop } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { createFaceSample } from '@/dev/motion/create-face-sample';
import type { FaceListener } from '@/lib/services';
import { NEUTRAL_POSE } from '@/lib/tracking/types';
import {
  advanceTime,
  launchSimulatedApp,
  startSimulatedSession,
} from '@/test/support/simulated-app';

/** Starts a session on a camera that emits only what the test passes to its listeners. */
async function startWithManualCamera() {
  const listeners: FaceListener[] = [];
  const start = (listener: FaceListener) => {
    listeners.push(listener);
    return noop;
  };
  const app = await startSimulatedSession({
    services: { faceSource: { isSupported: () => true, start } },
  });
  return { app, listeners };
}

describe('Start and Stop', () => {
  test.each([60, 120, 240] as const)(
    'acceptance 3: sends evenly spaced 48-byte packets at %i Hz',
    async (sendRateHz) => {
      const app = await startSimulatedSession({ target: { sendRateHz } });
      app.packets.length = 0;
      await advanceTime(5);

      expect(app.packets.length / 5).toBeCloseTo(sendRateHz, 0);
      expect(app.packets.every(({ byteLength }) => byteLength === 48)).toBe(true);
      const intervalsMs = app.packets
        .slice(1)
        .map(({ timeMs }, index) => timeMs - app.packets[index]!.timeMs);
      // Fake timers round each tick to a millisecond.
      expect(Math.max(...intervalsMs) - Math.min(...intervalsMs)).toBeLessThanOrEqual(2);
      expect(app.getStats().rates!.packetsPerS).toBeCloseTo(sendRateHz, 0);
      expect(app.getStats().rates!.inputHz).toBeCloseTo(60, -0.5);
    },
  );

  test('Stop sends a neutral pose last, and releases the camera, timer, socket and wake lock', async () => {
    const app = await startSimulatedSession();
    app.head.turnTo({ yawDeg: 20 }, 0.3);
    await advanceTime(1);
    expect(app.switches.getState()).toMatchObject({ isCameraOn: true, wakeLockCount: 1 });

    app.session.stop();
    expect(app.getStatus()).toBe('idle');
    expect(app.getLatestPose()).toEqual(NEUTRAL_POSE);
    expect(app.switches.getState()).toMatchObject({ isCameraOn: false, wakeLockCount: 0 });
    expect([app.openSockets.size, vi.getTimerCount()]).toEqual([0, 0]);
  });

  test('a double press of Start runs one session', async () => {
    const app = await launchSimulatedApp();
    await Promise.all([app.session.start(), app.session.start()]);
    expect(app.switches.getState().wakeLockCount).toBe(1);
  });

  test('Stop cancels a Start that is waiting for the permission prompt', async () => {
    const app = await launchSimulatedApp();
    const started = app.session.start();
    app.session.stop();
    await started;
    expect(app.getStatus()).toBe('idle');
  });

  test.each([
    ['a target', { target: null }],
    ['a face camera', { switches: { isFaceCameraMissing: true } }],
  ])('Start does nothing without %s', async (_missing, options) => {
    const app = await startSimulatedSession(options);
    expect([app.getStatus(), app.packets]).toEqual(['idle', []]);
  });

  test('a denied camera gives needsPermission, until the player returns with access granted', async () => {
    const app = await startSimulatedSession({ switches: { isCameraDenied: true } });
    expect([app.getStatus(), app.packets]).toEqual(['needsPermission', []]);

    app.switches.setState({ isInBackground: true, isCameraDenied: false });
    app.switches.setState({ isInBackground: false });
    await advanceTime(0);
    expect(app.getStatus()).toBe('idle');
  });

  test('the background pauses without a packet, and a later Stop centers the view', async () => {
    const app = await startSimulatedSession();
    app.packets.length = 0;
    app.switches.setState({ isInBackground: true });
    await advanceTime(60);
    app.switches.setState({ isInBackground: false });
    await advanceTime(1);
    expect([app.getStatus(), app.packets, app.openSockets.size]).toEqual(['paused', [], 0]);

    app.session.stop();
    expect(app.packets.map(({ pose }) => pose)).toEqual([NEUTRAL_POSE]);
  });
});

describe('face loss', () => {
  test('holds after 300 ms, searches after 3 s, and keeps sending the last pose', async () => {
    const app = await startSimulatedSession();
    app.head.turnTo({ yawDeg: 20 }, 0.3);
    await advanceTime(1);
    const { yawDeg } = app.getLatestPose();

    app.switches.setState({ isCameraCovered: true });
    app.packets.length = 0;
    const statuses = [];
    for (const durationS of [0.27, 0.05, 2.65, 0.05]) {
      await advanceTime(durationS);
      statuses.push(app.getStatus());
    }
    expect(statuses).toEqual(['tracking', 'holding', 'holding', 'searching']);
    expect(app.packets.length).toBeGreaterThan(3 * 240);
    expect(app.getLatestPose().yawDeg).toBeCloseTo(yawDeg, 0);

    app.switches.setState({ isCameraCovered: false });
    await advanceTime(0.05);
    expect(app.getStatus()).toBe('tracking');
  });

  test('is detected when samples stop altogether', async () => {
    const { app, listeners } = await startWithManualCamera();
    listeners[0]!.onSample(createFaceSample(0));
    await advanceTime(0.1);
    expect(app.getStatus()).toBe('tracking');
    await advanceTime(0.3);
    expect(app.getStatus()).toBe('holding');
  });

  test('a failed camera restarts after 2 s', async () => {
    const { app, listeners } = await startWithManualCamera();
    listeners[0]!.onFailure('The sensor failed');
    await advanceTime(1.9);
    expect([listeners.length, app.getStats().isCameraUnavailable]).toEqual([1, true]);

    await advanceTime(0.2);
    listeners[1]!.onSample(createFaceSample(0));
    await advanceTime(0.1);
    expect([app.getStatus(), app.getStats().isCameraUnavailable]).toEqual(['tracking', false]);
  });
});

describe('live statistics', () => {
  test('are published at most 20 times a second', async () => {
    const app = await startSimulatedSession();
    const onPublish = vi.fn();
    app.stores.liveStats.subscribe(onPublish);
    await advanceTime(10);
    expect(onPublish.mock.calls.length).toBeGreaterThan(150);
    expect(onPublish.mock.calls.length).toBeLessThanOrEqual(200);
  });

  test('keep 30 s of head speed, also after Stop', async () => {
    const app = await startSimulatedSession({ target: { sendRateHz: 60 } });
    await advanceTime(40);
    app.session.stop();
    const { stats, speedHistory } = app.stores.liveStats.getState();
    expect(stats).toBeNull();
    expect(speedHistory.at(-1)!.timeS - speedHistory[0]!.timeS).toBeCloseTo(30, 0);
  });
});

test('a tuning change reaches the packets without a step', async () => {
  const app = await startSimulatedSession({ switches: { hasCameraNoise: false } });
  app.head.turnTo({ xCm: 10 }, 1);
  await advanceTime(3);
  expect(app.getLatestPose().xCm).toBeCloseTo(15, 1);

  app.packets.splice(0, app.packets.length - 1);
  app.stores.tuning.getState().editParams({ translationGain: 3 });
  await advanceTime(1);
  const stepsCm = app.packets
    .slice(1)
    .map(({ pose }, index) => pose.xCm - app.packets[index]!.pose.xCm);
  expect(app.getLatestPose().xCm).toBeCloseTo(30, 1);
  expect(Math.max(...stepsCm)).toBeLessThan(1.5);
});
