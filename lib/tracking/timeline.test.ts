import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { PoseTimeline } from './timeline';
import type { VectorPose } from './types';

const createPose = (value: number): VectorPose => ({
  positionCm: [value, 0, 0],
  anglesDeg: [value, 0, 0],
});

/** Renders four ticks after each 60 Hz frame of `values`. */
function renderFrames(values: number[], responseMs: number): VectorPose[] {
  const timeline = new PoseTimeline(createPose(0), 0, responseMs);
  return values.flatMap((value, index) => {
    const timeS = (index + 1) / 60;
    timeline.addPose(createPose(value), timeS);
    return range(4).map((tickIndex) =>
      timeline.renderPose(timeS + tickIndex / 240, 1 / 240, responseMs),
    );
  });
}

test.each([
  { responseMs: 0, expected: [19, 19.25, 19.5, 19.75] },
  { responseMs: 25, expected: [20.5, 20.75, 21, 21.25] },
])(
  'a steady motion renders evenly, one frame behind plus $responseMs ms',
  ({ responseMs, expected }) => {
    const poses = renderFrames(range(1, 21), responseMs).slice(-4);
    const matchers = expected.map((value) => expect.closeTo(value, 6));
    expect(poses.map(({ anglesDeg }) => anglesDeg[0])).toEqual(matchers);
    expect(poses.map(({ positionCm }) => positionCm[0])).toEqual(matchers);
  },
);

test('an unexpected sample is spread over the following ticks', () => {
  const yawsDeg = renderFrames([0, 1], 16).map(({ anglesDeg }) => anglesDeg[0]);
  expect(yawsDeg[4]).toBeLessThan(0.5);
  expect(yawsDeg[7]).toBeGreaterThan(1);
});
