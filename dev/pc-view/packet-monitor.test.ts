import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { PacketMonitor, SILENCE_TIMEOUT_MS } from '@/dev/pc-view/packet-monitor';
import { NEUTRAL_POSE } from '@/lib/tracking/types';

const POSE = { ...NEUTRAL_POSE, yawDeg: 30 };

/** Delivers 1.5 s of packets all at once, at `startMs`, as a stalled connection would. */
function addStream(monitor: PacketMonitor, rateHz: number, startMs: number) {
  for (const index of range(1.5 * rateHz)) {
    const receivedAtMs = startMs + (1000 * index) / rateHz;
    monitor.addEvent({ type: 'packet', receivedAtMs, pose: POSE }, startMs);
  }
}

test("measures the rate on the listener's clock", () => {
  const monitor = new PacketMonitor();
  addStream(monitor, 240, 0);

  expect(monitor.getReception(0)).toMatchObject({ packetsPerS: 240, pose: POSE });
});

test('keeps the pose through a silence, which does not lower the next rate', () => {
  const monitor = new PacketMonitor();
  addStream(monitor, 240, 0);
  expect(monitor.getReception(SILENCE_TIMEOUT_MS)).toMatchObject({ packetsPerS: 0, pose: POSE });

  addStream(monitor, 60, 10_000);
  expect(monitor.getReception(10_000).packetsPerS).toBe(60);
});

test('counts an invalid packet without ending the silence', () => {
  const monitor = new PacketMonitor();
  monitor.addEvent({ type: 'invalidPacket' }, 0);

  expect(monitor.getReception(0)).toMatchObject({ packetsPerS: 0, invalidPacketCount: 1 });
});
