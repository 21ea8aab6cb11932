import { expect, test } from 'vitest';

import { createClampedPose, mapOutput } from './output-mapping';
import { DEFAULT_PARAMS } from './params';

const EXPECTED_POSE = { xCm: 2, yCm: 4, zCm: 6, yawDeg: 10, pitchDeg: 20, rollDeg: 30 };

test.each([
  ['x', 'xCm'],
  ['y', 'yCm'],
  ['z', 'zCm'],
  ['yaw', 'yawDeg'],
  ['pitch', 'pitchDeg'],
  ['roll', 'rollDeg'],
] as const)('inverting %s negates only %s', (axis, field) => {
  const axisInvert = { ...DEFAULT_PARAMS.axisInvert, [axis]: true };
  const output = mapOutput([1, 2, 3], [10, 20, 30], {
    ...DEFAULT_PARAMS,
    translationGain: 2,
    axisInvert,
  });
  expect(createClampedPose(output)).toEqual({ ...EXPECTED_POSE, [field]: -EXPECTED_POSE[field] });
});

test.each([1, -1])("angles of sign %d are clamped to opentrack's range", (sign) => {
  expect(
    createClampedPose({ positionCm: [0, 0, 0], anglesDeg: [200 * sign, 95 * sign, 180 * sign] }),
  ).toMatchObject({
    yawDeg: 179 * sign,
    pitchDeg: 89 * sign,
    rollDeg: 179 * sign,
  });
});
