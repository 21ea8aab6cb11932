import { computeDistance, interpolateVectors } from './math';
import type { TuningParams } from './params';
import { FRAME_INTERVAL_S, MAX_PREDICTION_S } from './timing';
import type { VectorPose } from './types';

export interface GateResult {
  /** `jumped` is a deviation that outlasted `stabilityHoldMs`: the head really is elsewhere. */
  verdict: 'passed' | 'gated' | 'jumped';
  /** The prediction when `gated`, otherwise the measured pose. */
  pose: VectorPose;
}

interface TimedPose {
  timeS: number;
  pose: VectorPose;
}

/**
 * Replaces a sample by the constant-velocity prediction while its rotation is more than
 * `stabilityGateDeg` from both that prediction and the last good sample. A fast turn is near the
 * first, and a sudden stop near the second. The threshold applies per 60 Hz frame; 0 disables it.
 */
export class StabilityGate {
  private previous: TimedPose | null = null;
  private newest: TimedPose;
  private deviationStartS: number | null = null;

  constructor(pose: VectorPose, timeS: number) {
    this.newest = { timeS, pose };
  }

  /** After `jumped`, this gate's history is obsolete: continue with a new one. */
  filterPose(pose: VectorPose, timeS: number, intervalS: number, params: TuningParams): GateResult {
    const thresholdDeg = params.stabilityGateDeg * Math.max(1, intervalS / FRAME_INTERVAL_S);
    const stepDeg = computeDistance(pose.anglesDeg, this.newest.pose.anglesDeg);
    const prediction = thresholdDeg > 0 && stepDeg > thresholdDeg ? this.predictPose(timeS) : null;
    if (prediction && computeDistance(pose.anglesDeg, prediction.anglesDeg) > thresholdDeg) {
      this.deviationStartS ??= timeS;
      const isHeld = timeS - this.deviationStartS < params.stabilityHoldMs / 1000;
      return isHeld ? { verdict: 'gated', pose: prediction } : { verdict: 'jumped', pose };
    }

    this.deviationStartS = null;
    // The camera sometimes repeats a frame in mid-turn, which must not erase the velocity.
    if (stepDeg > 0 || !this.previous) this.previous = this.newest;
    this.newest = { timeS, pose };
    return { verdict: 'passed', pose };
  }

  /** Returns null until two samples have passed, since one gives no velocity. */
  private predictPose(timeS: number): VectorPose | null {
    const { previous, newest } = this;
    if (!previous) return null;
    const horizonS = Math.min(timeS - newest.timeS, MAX_PREDICTION_S);
    const fraction = 1 + horizonS / (newest.timeS - previous.timeS);
    return {
      positionCm: interpolateVectors(previous.pose.positionCm, newest.pose.positionCm, fraction),
      anglesDeg: interpolateVectors(previous.pose.anglesDeg, newest.pose.anglesDeg, fraction),
    };
  }
}
