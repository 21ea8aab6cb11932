import type { Vector3, VectorPose } from './types';

// Vectors are read by index: destructuring runs the iterator protocol, which is slow without a JIT.

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const CENTIMETERS_PER_METER = 100;
export const ZERO_VECTOR: Vector3 = [0, 0, 0];
export const NEUTRAL_VECTOR_POSE: VectorPose = { positionCm: ZERO_VECTOR, anglesDeg: ZERO_VECTOR };

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns 0 up to `start`, 1 from `end`, and is linear between them. Requires `start < end`. */
export function computeRamp(value: number, start: number, end: number): number {
  return value <= start ? 0 : value >= end ? 1 : (value - start) / (end - start);
}

/** `computeRamp` with zero slope at both ends. */
export function computeSmoothstep(value: number, start: number, end: number): number {
  const ramp = computeRamp(value, start, end);
  return ramp * ramp * (3 - 2 * ramp);
}

/** Returns the share of an exponentially decaying value that remains after `elapsedS`. */
export function computeDecay(elapsedS: number, timeConstantS: number): number {
  return Math.exp(-elapsedS / timeConstantS);
}

/** Returns `base + scale * offset`. */
export function addScaled(base: Vector3, offset: Vector3, scale: number): Vector3 {
  return [base[0] + offset[0] * scale, base[1] + offset[1] * scale, base[2] + offset[2] * scale];
}

export function subtractVectors(left: Vector3, right: Vector3): Vector3 {
  return [left[0] - right[0], left[1] - right[1], left[2] - right[2]];
}

export function scaleVector(vector: Vector3, scale: number): Vector3 {
  return [vector[0] * scale, vector[1] * scale, vector[2] * scale];
}

export function interpolateVectors(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addScaled(from, subtractVectors(to, from), fraction);
}

export function computeDotProduct(left: Vector3, right: Vector3): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function computeLength(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function computeDistance(left: Vector3, right: Vector3): number {
  return computeLength(subtractVectors(left, right));
}
