import { RADIANS_PER_DEGREE, ZERO_VECTOR } from './math';
import { computeMinimumJerkProgress } from './minimum-jerk';
import type { TuningParams } from './params';
import { TrackingPipeline } from './pipeline';
import { NEUTRAL_EYES } from './types';

const FRAME_INTERVAL_S = 1 / 60;
const SETTLE_S = 0.4;

export interface Turn {
  angleDeg: number;
  durationS: number;
}

/** Returns the settled view yaw magnitude after a noise-free minimum-jerk turn from center. */
export function simulateTurn(params: TuningParams, { angleDeg, durationS }: Turn): number {
  const pipeline = new TrackingPipeline(params);
  let viewYawDeg = 0;
  for (let timeS = 0; timeS < durationS + SETTLE_S; timeS += FRAME_INTERVAL_S) {
    const yawRad = angleDeg * RADIANS_PER_DEGREE * computeMinimumJerkProgress(timeS / durationS);
    pipeline.pushSample(
      {
        ...NEUTRAL_EYES,
        timeS,
        positionM: ZERO_VECTOR,
        rotationRad: [yawRad, 0, 0],
        tracked: true,
      },
      timeS,
    );
    viewYawDeg = pipeline.computePose(timeS).yawDeg;
  }
  return Math.abs(viewYawDeg);
}
