import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import type { RecordingUdpListener } from '@/dev/server/udp-listener';

const SILENCE_DURATION_MS = 700;

export async function expectPacketFlow(listener: RecordingUdpListener): Promise<void> {
  listener.clear();
  await expect.poll(() => listener.packets.length).toBeGreaterThan(30);
}

/** Packets that are still in the relay may arrive first. */
export async function expectSilence(listener: RecordingUdpListener): Promise<void> {
  await expect
    .poll(async () => {
      listener.clear();
      await sleep(SILENCE_DURATION_MS);
      return listener.packets.length;
    })
    .toBe(0);
}

export function getLatestYawDeg(listener: RecordingUdpListener): number {
  return listener.packets.at(-1)?.pose.yawDeg ?? NaN;
}

export async function expectCenteredPose(listener: RecordingUdpListener): Promise<void> {
  await expect
    .poll(() => Math.max(...Object.values(listener.packets.at(-1)!.pose).map(Math.abs)))
    .toBeLessThanOrEqual(0.5);
}
