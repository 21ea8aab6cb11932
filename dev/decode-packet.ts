import type { Pose } from '@/lib/tracking/types';

/** Reads a 48-byte packet as opentrack does. Throws a RangeError if `bytes` is shorter. */
export function decodePacket(bytes: Uint8Array): Pose {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readDouble = (index: number) => view.getFloat64(index * 8, true);
  return {
    xCm: readDouble(0),
    yCm: readDouble(1),
    zCm: readDouble(2),
    yawDeg: readDouble(3),
    pitchDeg: readDouble(4),
    rollDeg: readDouble(5),
  };
}
