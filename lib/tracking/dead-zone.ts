import { computeLength, computeRamp, scaleVector, ZERO_VECTOR } from './math';
import type { Vector3 } from './types';

/** The radius, as a multiple of `deadZoneDeg`, at which the output has caught up with the input. */
const OUTER_RADIUS_FACTOR = 3;

/**
 * Returns zero within `deadZoneDeg` of the center, measured over all three view angles. The output
 * then rises without a step, and equals the input from three times that radius.
 */
export function applyDeadZone(anglesDeg: Vector3, deadZoneDeg: number): Vector3 {
  const radiusDeg = computeLength(anglesDeg);
  const outerRadiusDeg = OUTER_RADIUS_FACTOR * deadZoneDeg;
  if (radiusDeg >= outerRadiusDeg) return anglesDeg;
  if (radiusDeg <= deadZoneDeg) return ZERO_VECTOR;
  const outputRadiusDeg = outerRadiusDeg * computeRamp(radiusDeg, deadZoneDeg, outerRadiusDeg);
  return scaleVector(anglesDeg, outputRadiusDeg / radiusDeg);
}
