import { expect, test } from 'vitest';

import {
  createNextKeyframe,
  createRestKeyframe,
  extrapolateKeyframe,
  interpolatePosition,
  interpolateRotation,
} from './keyframe';

/** Returns the last keyframe of `values`, which follow a rest at 0 in steps of 20 ms. */
function createLastKeyframe(values: number[]) {
  return values.reduce(
    (previous, value) => createNextKeyframe(previous, [value, 0, 0], previous.timeS + 0.02),
    createRestKeyframe([0, 0, 0], 0),
  );
}

function extrapolateValues(values: number[], horizonS: number): number {
  const keyframe = createLastKeyframe(values);
  return extrapolateKeyframe(keyframe, keyframe.timeS + horizonS)[0];
}

test('position follows the cubic Hermite basis', () => {
  // Values 1 and 4, with tangents 1 and 3 per interval.
  const expected = 0.84375 * 1 + 0.140625 * 1 + 0.15625 * 4 - 0.046875 * 3;
  expect(
    interpolatePosition(createLastKeyframe([1]), createLastKeyframe([1, 4]), 0.25)[0],
  ).toBeCloseTo(expected, 9);
});

test('rotation follows the shorter arc at a constant rate', () => {
  const [from, to] = [createRestKeyframe([170, 0, 0], 0), createRestKeyframe([-130, 0, 0], 1)];
  expect(interpolateRotation(from, to, 0.25)[0]).toBeCloseTo(-175, 9);
  expect(interpolateRotation(from, from, 0.25)[0]).toBeCloseTo(170, 9);
});

test('rotation turns about one axis, instead of interpolating each angle', () => {
  // Yaw 90° with roll -90° is 120° about (1, 1, 1). Half of it has the matrix row (2, -1, 2) / 3.
  const anglesDeg = interpolateRotation(
    createRestKeyframe([0, 0, 0], 0),
    createRestKeyframe([90, 0, -90], 1),
    0.5,
  );
  expect(anglesDeg).toEqual([45, 19.4712, -45].map((value) => expect.closeTo(value, 4)));
});

test('extrapolation continues a constant velocity for 50 ms, then holds', () => {
  expect(extrapolateValues([1, 2, 3], 0.01)).toBeCloseTo(3.5, 9);
  expect(extrapolateValues([1, 2, 3], 10)).toBeCloseTo(5.5, 9);
});

test('extrapolation uses a persistent acceleration, and ignores an alternating one', () => {
  // The next square is 64; constant velocity gives 62.
  expect(Math.abs(extrapolateValues([1, 4, 9, 16, 25, 36, 49], 0.02) - 64)).toBeLessThan(1);
  expect(extrapolateValues([1, 0, 1, 0, 1], 0.02)).toBeCloseTo(2, 9);
});
