import {
  createNextKeyframe,
  createRestKeyframe,
  extrapolateKeyframe,
  interpolatePosition,
  interpolateRotation,
  type Keyframe,
  type KeyframeInterpolator,
} from './keyframe';
import {
  addScaled,
  computeDecay,
  computeRamp,
  interpolate,
  subtractVectors,
  ZERO_VECTOR,
} from './math';
import { FRAME_INTERVAL_S, PARAM_RAMP_S } from './timing';
import type { Vector3, VectorPose } from './types';

/** Sample intervals over which a prediction error is removed. Empirical: more is smoother. */
const CORRECTION_INTERVALS = 1.14;

/** A continuous curve through the samples of one vector. */
class VectorTimeline {
  private oldest: Keyframe;
  private previous: Keyframe;
  private newest: Keyframe;
  /** The prediction error that the newest keyframe revealed; null until the next tick. */
  private error: Vector3 | null = ZERO_VECTOR;
  private errorAgeS = 0;

  constructor(
    private rendered: Vector3,
    timeS: number,
    private readonly interpolateKeyframes: KeyframeInterpolator,
  ) {
    this.oldest = this.previous = this.newest = createRestKeyframe(rendered, timeS);
  }

  addValue(value: Vector3, timeS: number): void {
    this.oldest = this.previous;
    this.previous = this.newest;
    this.newest = createNextKeyframe(this.previous, value, timeS);
    this.error = null;
    this.errorAgeS = 0;
  }

  renderValue(timeS: number, intervalS: number): Vector3 {
    this.error ??= subtractVectors(this.rendered, this.evaluateCurve(timeS - intervalS));
    this.errorAgeS += intervalS;
    const correctionS = CORRECTION_INTERVALS * (this.newest.timeS - this.previous.timeS);
    const errorWeight = this.errorAgeS < correctionS ? 1 - this.errorAgeS / correctionS : 0;
    this.rendered = addScaled(this.evaluateCurve(timeS), this.error, errorWeight);
    return this.rendered;
  }

  private evaluateCurve(timeS: number): Vector3 {
    const { oldest, previous, newest } = this;
    if (timeS >= newest.timeS) return extrapolateKeyframe(newest, timeS);
    if (timeS <= oldest.timeS) return oldest.value;
    const from = timeS < previous.timeS ? oldest : previous;
    const to = timeS < previous.timeS ? previous : newest;
    return this.interpolateKeyframes(from, to, computeRamp(timeS, from.timeS, to.timeS));
  }
}

/**
 * Rebuilds the pose at the send rate. It renders one 60 Hz frame behind the samples, plus
 * `responseMs`: 0 interpolates between samples, and the default predicts the present. A new sample
 * changes the curve; the difference is spread evenly over about one sample interval.
 */
export class PoseTimeline {
  private readonly position: VectorTimeline;
  private readonly rotation: VectorTimeline;

  constructor(
    pose: VectorPose,
    timeS: number,
    private responseMs: number,
  ) {
    this.position = new VectorTimeline(pose.positionCm, timeS, interpolatePosition);
    this.rotation = new VectorTimeline(pose.anglesDeg, timeS, interpolateRotation);
  }

  /** `timeS` is on the camera clock, and later than that of the previous pose. */
  addPose(pose: VectorPose, timeS: number): void {
    this.position.addValue(pose.positionCm, timeS);
    this.rotation.addValue(pose.anglesDeg, timeS);
  }

  /** `timeS` is the tick's time on the camera clock; `intervalS` runs from the previous tick. */
  renderPose(timeS: number, intervalS: number, responseMs: number): VectorPose {
    this.responseMs = interpolate(
      responseMs,
      this.responseMs,
      computeDecay(intervalS, PARAM_RAMP_S),
    );
    const renderTimeS = timeS - FRAME_INTERVAL_S + this.responseMs / 1000;
    return {
      positionCm: this.position.renderValue(renderTimeS, intervalS),
      anglesDeg: this.rotation.renderValue(renderTimeS, intervalS),
    };
  }
}
