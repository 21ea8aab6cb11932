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

/** Continues the motion between two samples at constant velocity, or holds a single sample. */
function predictPose(from: TimedPose | null, to: TimedPose, timeS: number): VectorPose {
  if (!from) return to.pose;
  const fraction = 1 + Math.min(timeS - to.timeS, MAX_PREDICTION_S) / (to.timeS - from.timeS);
  return {
    positionCm: interpolateVectors(from.pose.positionCm, to.pose.positionCm, fraction),
    anglesDeg: interpolateVectors(from.pose.anglesDeg, to.pose.anglesDeg, fraction),
  };
}

/**
 * Replaces a sample by the prediction while its rotation is more than `stabilityGateDeg` from every
 * plausible continuation of the motion. The threshold applies per 60 Hz frame; 0 disables the gate.
 */
export class StabilityGate {
  // The last three samples that passed.
  private oldest: TimedPose | null = null;
  private previous: TimedPose | null = null;
  private newest: TimedPose;
  private deviationStartS: number | null = null;

  constructor(pose: VectorPose, timeS: number) {
    this.newest = { timeS, pose };
  }

  /** After `jumped`, this gate's history is obsolete: continue with a new one. */
  filterPose(pose: VectorPose, timeS: number, intervalS: number, params: TuningParams): GateResult {
    const sample = { timeS, pose };
    const thresholdDeg = params.stabilityGateDeg * Math.max(1, intervalS / FRAME_INTERVAL_S);
    if (thresholdDeg === 0 || this.isPlausible(sample, thresholdDeg)) {
      this.deviationStartS = null;
      this.oldest = this.previous;
      this.previous = this.newest;
      this.newest = sample;
      return { verdict: 'passed', pose };
    }

    this.deviationStartS ??= timeS;
    // The velocity over two intervals has less noise than that over the last one.
    return timeS - this.deviationStartS < params.stabilityHoldMs / 1000
      ? { verdict: 'gated', pose: predictPose(this.oldest ?? this.previous, this.newest, timeS) }
      : { verdict: 'jumped', pose };
  }

  private isPlausible({ timeS, pose }: TimedPose, thresholdDeg: number): boolean {
    const { oldest, previous, newest } = this;
    // One sample gives no velocity to judge by.
    if (!previous) return true;
    const isNear = (expected: VectorPose) =>
      computeDistance(pose.anglesDeg, expected.anglesDeg) <= thresholdDeg;
    return (
      // A slow movement or a sudden stop.
      isNear(newest.pose) ||
      // A fast turn.
      isNear(predictPose(previous, newest, timeS)) ||
      // One of the last two samples was a repeated frame, or a disturbance too small to gate.
      isNear(predictPose(oldest, previous, timeS)) ||
      isNear(predictPose(oldest, newest, timeS))
    );
  }
}
