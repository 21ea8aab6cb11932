import { addScaled, computeDecay, computeLength, NEUTRAL_VECTOR_POSE } from './math';
import type { VectorPose } from './types';

/** The time in which a blend covers 96% of a step. */
export const BLEND_DURATION_S = 0.2;
const TIME_CONSTANT_S = BLEND_DURATION_S / 5;
/** A blend ends once less than this remains, in degrees and centimeters. */
const MIN_OFFSET = 1e-4;

function addScaledPose(base: VectorPose, offset: VectorPose, scale: number): VectorPose {
  return {
    positionCm: addScaled(base.positionCm, offset.positionCm, scale),
    anglesDeg: addScaled(base.anglesDeg, offset.anglesDeg, scale),
  };
}

function isNegligible(pose: VectorPose): boolean {
  return computeLength(pose.positionCm) + computeLength(pose.anglesDeg) < MIN_OFFSET;
}

/**
 * Hides each step of the output behind an opposite offset, which decays with critical damping.
 * Steps add up, so a dragged slider never restarts a blend, and head movement passes undelayed.
 */
export class StepBlender {
  /** Two cascaded one-pole filters: `source` decays to zero, and `offset` follows `source`. */
  private state: { source: VectorPose; offset: VectorPose } | null = null;

  /** Records that the unblended output changed from `before` to `after` in no time. */
  addStep(before: VectorPose, after: VectorPose): void {
    const step = addScaledPose(after, before, -1);
    this.state = {
      source: addScaledPose(this.state?.source ?? NEUTRAL_VECTOR_POSE, step, -1),
      offset: addScaledPose(this.state?.offset ?? NEUTRAL_VECTOR_POSE, step, -1),
    };
  }

  /** Advances the blend by `intervalS`, and returns `pose` plus the remaining offset. */
  blendPose(pose: VectorPose, intervalS: number): VectorPose {
    if (!this.state) return pose;
    const decay = computeDecay(intervalS, TIME_CONSTANT_S);
    const driven = addScaledPose(this.state.offset, this.state.source, intervalS / TIME_CONSTANT_S);
    const source = addScaledPose(NEUTRAL_VECTOR_POSE, this.state.source, decay);
    const offset = addScaledPose(NEUTRAL_VECTOR_POSE, driven, decay);
    this.state = isNegligible(offset) && isNegligible(source) ? null : { source, offset };
    return addScaledPose(pose, offset, 1);
  }

  cancelBlend(): void {
    this.state = null;
  }
}
