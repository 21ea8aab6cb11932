import { createSocket } from 'node:dgram';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import type { ReplayTick } from '@/dev/motion/replay-trace';
import type { Endpoint } from '@/lib/services';
import { encodePacket } from '@/lib/session/packet';

const HEADER = 't_s,x_cm,y_cm,z_cm,yaw_deg,pitch_deg,roll_deg,speed_deg_s,gain\n';
const DECIMAL_COUNT = 6;
/** One write per row would dominate the run time. */
const CHUNK_LENGTH = 64 * 1024;

function formatRow({ timeS, pose, speedDegPerS, gain }: ReplayTick): string {
  const { xCm, yCm, zCm, yawDeg, pitchDeg, rollDeg } = pose;
  const values = [timeS, xCm, yCm, zCm, yawDeg, pitchDeg, rollDeg, speedDegPerS, gain];
  return `${values.map((value) => value.toFixed(DECIMAL_COUNT)).join(',')}\n`;
}

/** Yields the output CSV in large chunks. */
export function* formatTicks(ticks: Iterable<ReplayTick>): Generator<string> {
  let chunk = HEADER;
  for (const tick of ticks) {
    chunk += formatRow(tick);
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Sends each tick's packet to `endpoint` in real time, and yields the output CSV row by row. */
export async function* sendTicks(
  ticks: Iterable<ReplayTick>,
  { host, port }: Endpoint,
): AsyncGenerator<string> {
  const socket = createSocket('udp4');
  const sendPacket = promisify<Uint8Array, number, string, number>(socket.send.bind(socket));
  let clockOffsetMs: number | undefined;
  try {
    yield HEADER;
    for (const tick of ticks) {
      clockOffsetMs ??= performance.now() - tick.timeS * 1000;
      const delayMs = tick.timeS * 1000 + clockOffsetMs - performance.now();
      if (delayMs > 0) await setTimeout(delayMs);
      await sendPacket(encodePacket(tick.pose), port, host);
      yield formatRow(tick);
    }
  } finally {
    socket.close();
  }
}
