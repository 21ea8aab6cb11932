import { expect, test } from 'vitest';

import { createFaceSample } from '@/dev/motion/create-face-sample';

import { CenterFrame, isNearCenter } from './center-frame';
import type { Pose } from './types';

const createPose = (pose: Partial<Pose>) => createFaceSample(0, pose);
const matchVector = (vector: readonly number[]) => vector.map((value) => expect.closeTo(value, 9));

test.each([
  {
    name: 'an upright phone subtracts the center',
    center: { yawDeg: 10, zCm: 60 },
    sample: { yawDeg: 35, pitchDeg: 5, rollDeg: -7, yCm: 3, zCm: 60 },
    anglesDeg: [25, 5, -7],
    positionCm: [0, 3, 0],
  },
  {
    // The top of the head points left, so looking up turns the face to the camera's left.
    name: 'a phone in landscape exchanges yaw with pitch, and x with y',
    center: { rollDeg: 90 },
    sample: { yawDeg: -20, rollDeg: 90, xCm: 4 },
    anglesDeg: [0, 20, 0],
    positionCm: [0, 4, 0],
  },
  {
    name: "a center that faces right has the camera's left behind it",
    center: { yawDeg: 90 },
    sample: { yawDeg: 90, xCm: 5 },
    anglesDeg: [0, 0, 0],
    positionCm: [0, 0, 5],
  },
  {
    name: 'yaw is continuous across 180°',
    center: { yawDeg: 170 },
    sample: { yawDeg: -175 },
    anglesDeg: [15, 0, 0],
    positionCm: [0, 0, 0],
  },
])('$name', ({ center, sample, anglesDeg, positionCm }) => {
  expect(new CenterFrame(createPose(center)).computeRelativePose(createPose(sample))).toEqual({
    anglesDeg: matchVector(anglesDeg),
    positionCm: matchVector(positionCm),
  });
});

test('moving the frame to a relative pose recovers the camera pose', () => {
  const frame = new CenterFrame(createPose({ yawDeg: 20, pitchDeg: 15, rollDeg: 90, zCm: 60 }));
  const sample = createPose({ yawDeg: -5, pitchDeg: 30, rollDeg: 70, xCm: 4, yCm: -2, zCm: 50 });
  frame.moveTo(frame.computeRelativePose(sample));
  expect(frame.getCameraPose()).toEqual({
    positionM: matchVector(sample.positionM),
    rotationRad: matchVector(sample.rotationRad),
  });
});

test('a center is near up to 20°', () => {
  expect(isNearCenter(createPose({ pitchDeg: 24.9 }), createPose({ pitchDeg: 5 }))).toBe(true);
  expect(isNearCenter(createPose({ pitchDeg: 25.1 }), createPose({ pitchDeg: 5 }))).toBe(false);
});
