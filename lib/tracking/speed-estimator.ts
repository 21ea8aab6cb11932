import { addScaled, computeDecay, computeLength, scaleVector, ZERO_VECTOR } from './math';
import type { Vector3 } from './types';

/** Time constant of the velocity filter. Empirical: shorter lets camera noise modulate the gain. */
const VELOCITY_LAG_S = 0.025;
/** Slower than this reads as exactly 0, which an exponential decay would never reach. */
const MIN_SPEED_DEG_PER_S = 0.01;

/** Angular speed from the rotation between ticks. The vector is filtered, so noise cancels. */
export class SpeedEstimator {
  private velocityDegPerS = ZERO_VECTOR;

  /** Returns the speed in deg/s, given that the head rotated by `stepDeg` in `intervalS`. */
  estimateSpeed(stepDeg: Vector3, intervalS: number): number {
    if (intervalS > 0) {
      const decay = computeDecay(intervalS, VELOCITY_LAG_S);
      const retained = scaleVector(this.velocityDegPerS, decay);
      this.velocityDegPerS = addScaled(retained, stepDeg, (1 - decay) / intervalS);
    }
    const speedDegPerS = computeLength(this.velocityDegPerS);
    return speedDegPerS < MIN_SPEED_DEG_PER_S ? 0 : speedDegPerS;
  }
}
