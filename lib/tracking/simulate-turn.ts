import { clamp, RADIANS_PER_DEGREE, ZERO_VECTOR } from './math';
import { computeMinimumJerkProgress } from './minimum-jerk';
import type { TuningParams } from './params';
import { TrackingPipeline } from './pipeline';
import { FRAME_INTERVAL_S } from './timing';
import { NEUTRAL_EYES, type RawFaceSample } from './types';

/** A slow turn is sampled below the camera's rate, because this shares the send loop's thread. */
const TARGET_SAMPLE_COUNT = 40;
const MAX_INTERVAL_S = 0.1;
const SETTLE_S = 0.2;

export interface Turn {
  angleDeg: number;
  durationS: number;
}

/**
 * Returns the settled view yaw magnitude after a noise-free minimum-jerk turn from center.
 * Eye focus is off, because eyes that stay on the screen leave their baseline as the head turns.
 */
export function simulateTurn(params: TuningParams, { angleDeg, durationS }: Turn): number {
  const pipeline = new TrackingPipeline({ ...params, eyeFocusEnabled: false });
  const intervalS = clamp(durationS / TARGET_SAMPLE_COUNT, FRAME_INTERVAL_S, MAX_INTERVAL_S);
  const sample: RawFaceSample = {
    ...NEUTRAL_EYES,
    timeS: 0,
    positionM: ZERO_VECTOR,
    rotationRad: ZERO_VECTOR,
    tracked: true,
  };

  let viewYawDeg = 0;
  for (; sample.timeS < durationS + SETTLE_S; sample.timeS += intervalS) {
    const yawDeg = angleDeg * computeMinimumJerkProgress(sample.timeS / durationS);
    sample.rotationRad = [yawDeg * RADIANS_PER_DEGREE, 0, 0];
    pipeline.pushSample(sample, sample.timeS);
    viewYawDeg = pipeline.computePose(sample.timeS).yawDeg;
  }
  return Math.abs(viewYawDeg);
}
