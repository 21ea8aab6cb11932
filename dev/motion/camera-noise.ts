import { mapValues } from 'es-toolkit';

import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

import { createRandom } from './random';

/** Rotation matches a 60 Hz ARKit recording of a still head; position is an assumption. */
const STANDARD_DEVIATIONS: Pose = {
  xCm: 0.02,
  yCm: 0.02,
  zCm: 0.02,
  yawDeg: 0.05,
  pitchDeg: 0.05,
  rollDeg: 0.05,
};
const FRAME_CORRELATION = 0.85;
const INNOVATION_SCALE = Math.sqrt(1 - FRAME_CORRELATION ** 2);

/** Returns a function that adds first-order autoregressive noise to one frame's pose per call. */
export function createCameraNoise(seed: number): (pose: Pose) => Pose {
  const random = createRandom(seed);
  let noise = NEUTRAL_POSE;
  return (pose) => {
    noise = mapValues(
      noise,
      (value) => FRAME_CORRELATION * value + INNOVATION_SCALE * random.drawGaussian(),
    );
    return mapValues(noise, (value, field) => pose[field] + value * STANDARD_DEVIATIONS[field]);
  };
}
