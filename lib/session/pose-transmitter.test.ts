import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import type { Services } from '@/lib/services';
import { NEUTRAL_POSE } from '@/lib/tracking/types';
import { advanceTime, startSimulatedSession } from '@/test/support/simulated-app';

/** With Wi-Fi off, iOS may route a packet over cellular and report success. */
const openCellularSink: Services['openPoseSink'] = () => ({
  send: (_packet, onComplete) => onComplete(),
  close: noop,
});

test('a send error gives netError, and each retry opens a new socket 2 s later', async () => {
  const app = await startSimulatedSession();
  const failureTimeMs = performance.now();
  app.switches.setState({ sendOutcome: 'fail' });
  await advanceTime(5);
  expect(app.getStatus()).toBe('netError');
  expect(app.getStats()).toMatchObject({
    lastError: 'No route to host',
    rates: { packetsPerS: 0 },
  });

  app.switches.setState({ sendOutcome: 'complete' });
  await advanceTime(1.1);
  expect([app.getStatus(), app.getStats().lastError]).toEqual(['tracking', null]);
  expect(
    app.socketOpenTimesMs.slice(1).map((timeMs) => Math.round((timeMs - failureTimeMs) / 100) / 10),
  ).toEqual([2, 4, 6]);
  expect(app.openSockets.size).toBe(1);
});

test('sends that never complete give netError, which lasts until one does', async () => {
  const app = await startSimulatedSession();
  const statuses: string[] = [];
  app.stores.session.subscribe(({ status }) => statuses.push(status));
  app.switches.setState({ sendOutcome: 'hang' });
  await advanceTime(10);
  expect(statuses).toEqual(['netError']);

  app.switches.setState({ sendOutcome: 'complete' });
  await advanceTime(3.1);
  expect(app.getStatus()).toBe('tracking');
});

test('a retry runs as soon as the network returns', async () => {
  const app = await startSimulatedSession();
  app.switches.setState({ isWifiOff: true });
  await advanceTime(0.5);
  expect(app.getStatus()).toBe('netError');
  app.switches.setState({ isWifiOff: false });
  await advanceTime(0.01);
  expect(app.getStatus()).toBe('tracking');
});

test('leaving Wi-Fi gives netError even while sends complete', async () => {
  const app = await startSimulatedSession({ services: { openPoseSink: openCellularSink } });
  app.switches.setState({ isWifiOff: true });
  await advanceTime(5);
  expect(app.getStatus()).toBe('netError');
});

test('a session that begins off Wi-Fi tracks', async () => {
  const app = await startSimulatedSession({
    switches: { isWifiOff: true },
    services: { openPoseSink: openCellularSink },
  });
  expect(app.getStatus()).toBe('tracking');
});

test('a saved target applies to the running session, after centering the previous PC', async () => {
  const app = await startSimulatedSession();
  const { value: target, save } = app.stores.target.getState();
  app.packets.length = 0;
  await save({ ...target!, port: 5555, sendRateHz: 60 });
  await advanceTime(1.005);

  const [firstPacket, ...laterPackets] = app.packets;
  expect(firstPacket).toMatchObject({ port: 4242, pose: NEUTRAL_POSE });
  expect(laterPackets.map(({ port }) => port)).toEqual(Array(60).fill(5555));
  expect(app.openSockets.size).toBe(1);
});
