import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { ZERO_VECTOR } from './math';
import { PoseSmoother } from './smoothing';

function smoothYaw(inputsDeg: number[], smoothing: number, intervalS = 1 / 60): number[] {
  const smoother = new PoseSmoother({ positionCm: ZERO_VECTOR, anglesDeg: ZERO_VECTOR }, smoothing);
  return inputsDeg.map((yawDeg) => {
    const pose = { positionCm: ZERO_VECTOR, anglesDeg: [yawDeg, 0, 0] as const };
    return smoother.smoothPose(pose, intervalS, smoothing).anglesDeg[0];
  });
}

test('a step within the noise follows one pole with α = 1 - smoothing', () => {
  expect(smoothYaw([0.1, 0.1, 0.1], 0.8)).toEqual(
    [0.02, 0.036, 0.0488].map((value) => expect.closeTo(value, 9)),
  );
});

test('one 30 Hz frame filters like two 60 Hz frames', () => {
  expect(smoothYaw([0.1], 0.8, 1 / 30)[0]).toBeCloseTo(0.036, 9);
});

test('smoothing 0 passes the input, and smoothing 1 still converges', () => {
  expect(smoothYaw([0.1, -0.05], 0)).toEqual([0.1, -0.05]);
  expect(smoothYaw(Array(600).fill(0.1), 1).at(-1)).toBeCloseTo(0.1, 3);
});

test('a turn passes without lag, and does not rebound when it stops', () => {
  const inputsDeg = range(1, 90).map((index) => Math.min(index, 20));
  expect(smoothYaw(inputsDeg, 0.95)).toEqual(inputsDeg);
});
