import { expect, test } from 'vitest';

import { encodePacket } from './packet';

test('encodes x, y, z, yaw, pitch and roll as little-endian IEEE 754 doubles', () => {
  const packet = encodePacket({
    xCm: 1,
    yCm: -2,
    zCm: 0.5,
    yawDeg: 179,
    pitchDeg: -89,
    rollDeg: 0.1,
  });

  expect(Buffer.from(packet).toString('hex').match(/.{16}/g)).toEqual([
    '000000000000f03f',
    '00000000000000c0',
    '000000000000e03f',
    '0000000000606640',
    '00000000004056c0',
    '9a9999999999b93f',
  ]);
});
