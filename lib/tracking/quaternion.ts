import { clamp, RADIANS_PER_DEGREE } from './math';
import type { Vector3 } from './types';

/** A rotation as a unit quaternion, with x left, y up and z away from the screen. */
export interface Quaternion {
  readonly w: number;
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** Converts `[yaw, pitch, roll]` to the rotation Ry(yaw) Rx(pitch) Rz(-roll). */
export function convertAnglesToQuaternion(anglesDeg: Vector3): Quaternion {
  const halfYaw = (anglesDeg[0] * RADIANS_PER_DEGREE) / 2;
  const halfPitch = (anglesDeg[1] * RADIANS_PER_DEGREE) / 2;
  const halfRoll = (anglesDeg[2] * RADIANS_PER_DEGREE) / 2;
  const cosYaw = Math.cos(halfYaw);
  const sinYaw = Math.sin(halfYaw);
  const cosPitch = Math.cos(halfPitch);
  const sinPitch = Math.sin(halfPitch);
  const cosRoll = Math.cos(halfRoll);
  const sinRoll = Math.sin(halfRoll);
  return {
    w: cosYaw * cosPitch * cosRoll - sinYaw * sinPitch * sinRoll,
    x: cosYaw * sinPitch * cosRoll - sinYaw * cosPitch * sinRoll,
    y: sinYaw * cosPitch * cosRoll + cosYaw * sinPitch * sinRoll,
    z: -cosYaw * cosPitch * sinRoll - sinYaw * sinPitch * cosRoll,
  };
}

/** Returns `[yaw, pitch, roll]` in degrees: yaw and roll within ±180, pitch within ±90. */
export function convertQuaternionToAngles({ w, x, y, z }: Quaternion): Vector3 {
  return [
    Math.atan2(2 * (x * z + w * y), 1 - 2 * (x * x + y * y)) / RADIANS_PER_DEGREE,
    Math.asin(clamp(2 * (w * x - y * z), -1, 1)) / RADIANS_PER_DEGREE,
    -Math.atan2(2 * (x * y + w * z), 1 - 2 * (x * x + z * z)) / RADIANS_PER_DEGREE,
  ];
}

export function multiplyQuaternions(left: Quaternion, right: Quaternion): Quaternion {
  const { w, x, y, z } = left;
  return {
    w: w * right.w - x * right.x - y * right.y - z * right.z,
    x: w * right.x + x * right.w + y * right.z - z * right.y,
    y: w * right.y - x * right.z + y * right.w + z * right.x,
    z: w * right.z + x * right.y - y * right.x + z * right.w,
  };
}

export function invertQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  return { w, x: -x, y: -y, z: -z };
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  const product = multiplyQuaternions(rotation, { w: 0, x: vector[0], y: vector[1], z: vector[2] });
  const { x, y, z } = multiplyQuaternions(product, invertQuaternion(rotation));
  return [x, y, z];
}

function computeCosine(from: Quaternion, to: Quaternion): number {
  return from.w * to.w + from.x * to.x + from.y * to.y + from.z * to.z;
}

/** Returns the angle of the shortest rotation between `from` and `to`, from 0 to 180. */
export function computeAngleBetweenDeg(from: Quaternion, to: Quaternion): number {
  return (2 * Math.acos(Math.min(1, Math.abs(computeCosine(from, to))))) / RADIANS_PER_DEGREE;
}

/** Spherical linear interpolation (slerp) along the shorter arc. */
export function interpolateQuaternions(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  const cosine = computeCosine(from, to);
  if (Math.abs(cosine) >= 1) return from;
  const arc = Math.acos(Math.abs(cosine));
  const fromWeight = Math.sin((1 - fraction) * arc) / Math.sin(arc);
  const toWeight = Math.sin(fraction * (cosine < 0 ? -arc : arc)) / Math.sin(arc);
  return {
    w: from.w * fromWeight + to.w * toWeight,
    x: from.x * fromWeight + to.x * toWeight,
    y: from.y * fromWeight + to.y * toWeight,
    z: from.z * fromWeight + to.z * toWeight,
  };
}
