import { expect, test } from 'vitest';

import { NEUTRAL_VECTOR_POSE } from './math';
import { DEFAULT_PARAMS } from './params';
import { StabilityGate } from './stability-gate';

/** Filters the samples that follow one at 0°, with a hold of 60 ms. */
function filterYaw(inputsDeg: number[], stabilityGateDeg = 4, intervalS = 1 / 60) {
  const params = { ...DEFAULT_PARAMS, stabilityGateDeg, stabilityHoldMs: 60 };
  const gate = new StabilityGate(NEUTRAL_VECTOR_POSE, 0);
  const results = inputsDeg.map((yawDeg, index) => {
    const pose = { ...NEUTRAL_VECTOR_POSE, anglesDeg: [yawDeg, 0, 0] as const };
    return gate.filterPose(pose, (index + 1) * intervalS, intervalS, params);
  });
  return {
    verdicts: results.map(({ verdict }) => verdict),
    outputsDeg: results.map(({ pose }) => Number(pose.anglesDeg[0].toFixed(6))),
  };
}

test('a jump that reverts within the hold is replaced by the prediction', () => {
  expect(filterYaw([1, 2, 13, 14, 15, 6])).toEqual({
    verdicts: ['passed', 'passed', 'gated', 'gated', 'gated', 'passed'],
    outputsDeg: [1, 2, 3, 4, 5, 6],
  });
});

test('a jump that outlasts the hold is accepted', () => {
  expect(filterYaw([0, 10, 10, 10, 10, 10])).toEqual({
    verdicts: ['passed', 'gated', 'gated', 'gated', 'gated', 'jumped'],
    outputsDeg: [0, 0, 0, 0, 0, 10],
  });
});

test.each([
  ['a turn at twice the threshold per frame', [2, 6, 12, 20, 28]],
  ['a sudden stop', [3, 9, 17, 17, 17]],
  ['a repeated frame in a fast turn', [3, 9, 15, 15, 27, 33, 39]],
  ['the return from a disturbance too small to gate', [2.5, 5, 1.5, 10, 12.5]],
])('%s passes', (_name, inputsDeg) => {
  expect(new Set(filterYaw(inputsDeg).verdicts)).toEqual(new Set(['passed']));
});

test('the threshold doubles at 30 Hz, and 0 disables the gate', () => {
  expect(filterYaw([0, 7], 4, 1 / 30).outputsDeg).toEqual([0, 7]);
  expect(filterYaw([0, 9], 4, 1 / 30).outputsDeg).toEqual([0, 0]);
  expect(filterYaw([0, 40, 0], 0).outputsDeg).toEqual([0, 40, 0]);
});
