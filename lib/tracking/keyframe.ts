import {
  addScaled,
  computeDecay,
  computeDotProduct,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from './math';
import {
  convertAnglesToQuaternion,
  convertQuaternionToAngles,
  interpolateQuaternions,
} from './quaternion';
import { MAX_PREDICTION_S } from './timing';
import type { Vector3 } from './types';

/** Time constant of the sums that measure how well an acceleration predicts the next. Empirical. */
const CORRELATION_WINDOW_S = 1;
/** Above 1, because `velocity` is half an interval old. Empirical. */
const ACCELERATION_WEIGHT = 1.4;

/** One sample of a vector, with its derivatives per second as backward differences. */
export interface Keyframe {
  readonly timeS: number;
  readonly value: Vector3;
  readonly velocity: Vector3;
  readonly acceleration: Vector3;
  /** Leaky sums whose ratio is the correlation of consecutive accelerations, from -1 to 1. */
  readonly covariance: number;
  readonly variance: number;
}

export type KeyframeInterpolator = (from: Keyframe, to: Keyframe, fraction: number) => Vector3;

export function createRestKeyframe(value: Vector3, timeS: number): Keyframe {
  return {
    timeS,
    value,
    velocity: ZERO_VECTOR,
    acceleration: ZERO_VECTOR,
    covariance: 0,
    variance: 0,
  };
}

/** Requires `timeS > previous.timeS`. */
export function createNextKeyframe(previous: Keyframe, value: Vector3, timeS: number): Keyframe {
  const intervalS = timeS - previous.timeS;
  const velocity = scaleVector(subtractVectors(value, previous.value), 1 / intervalS);
  const acceleration = scaleVector(subtractVectors(velocity, previous.velocity), 1 / intervalS);

  const decay = computeDecay(intervalS, CORRELATION_WINDOW_S);
  const squareSum =
    computeDotProduct(acceleration, acceleration) +
    computeDotProduct(previous.acceleration, previous.acceleration);
  const covariance =
    previous.covariance * decay + computeDotProduct(acceleration, previous.acceleration);
  const variance = previous.variance * decay + squareSum / 2;
  return { timeS, value, velocity, acceleration, covariance, variance };
}

/**
 * Continues the motion for at most 50 ms, then holds. Acceleration counts only as far as it has
 * recently persisted from frame to frame: fully in a smooth turn, and not at all when it is noise.
 */
export function extrapolateKeyframe(keyframe: Keyframe, timeS: number): Vector3 {
  const horizonS = Math.min(timeS - keyframe.timeS, MAX_PREDICTION_S);
  const linear = addScaled(keyframe.value, keyframe.velocity, horizonS);
  if (keyframe.covariance <= 0) return linear;
  const weight = ACCELERATION_WEIGHT * Math.min(1, keyframe.covariance / keyframe.variance);
  return addScaled(linear, keyframe.acceleration, (weight * horizonS * horizonS) / 2);
}

/** Cubic Hermite interpolation, with the keyframes' velocities as tangents. */
export const interpolatePosition: KeyframeInterpolator = (from, to, fraction) => {
  const intervalS = to.timeS - from.timeS;
  const remainder = 1 - fraction;
  const eased = interpolateVectors(from.value, to.value, fraction * fraction * (3 - 2 * fraction));
  const tangent = addScaled(scaleVector(from.velocity, remainder), to.velocity, -fraction);
  return addScaled(eased, tangent, fraction * remainder * intervalS);
};

/** Slerp between keyframes that hold `[yaw, pitch, roll]` in degrees. */
export const interpolateRotation: KeyframeInterpolator = (from, to, fraction) =>
  convertQuaternionToAngles(
    interpolateQuaternions(
      convertAnglesToQuaternion(from.value),
      convertAnglesToQuaternion(to.value),
      fraction,
    ),
  );
