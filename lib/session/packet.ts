import type { Pose } from '@/lib/tracking/types';

export const PACKET_SIZE_BYTES = 48;

/** Encodes opentrack's UDP packet: x, y, z, yaw, pitch and roll as little-endian doubles. */
export function encodePacket(pose: Pose): Uint8Array<ArrayBuffer> {
  const view = new DataView(new ArrayBuffer(PACKET_SIZE_BYTES));
  view.setFloat64(0, pose.xCm, true);
  view.setFloat64(8, pose.yCm, true);
  view.setFloat64(16, pose.zCm, true);
  view.setFloat64(24, pose.yawDeg, true);
  view.setFloat64(32, pose.pitchDeg, true);
  view.setFloat64(40, pose.rollDeg, true);
  return new Uint8Array(view.buffer);
}
