import { clamp } from './math';
import type { TuningParams } from './params';

/** The highest view/head ratio, as a multiple of `gainMax`. Empirical. */
export const UPPER_BOUND_FACTOR = 1.25;
/** The lowest view/head ratio, as a multiple of the lowest gain in effect. Empirical. */
const LOWER_BOUND_FACTOR = 0.9;
/** A head angle this small may be camera noise, which the upper bound must not magnify. */
const CENTER_TOLERANCE_DEG = 0.03;

/**
 * The part of recenter assist that makes a straight head a straight view, on one axis. Returns
 * `viewDeg` limited to a range that is proportional to `headDeg`, and so closes at the center.
 */
export function applyRatioBounds(viewDeg: number, headDeg: number, params: TuningParams): number {
  const distanceDeg = Math.abs(headDeg);
  const lowestGain = params.gainMin * (params.eyeFocusEnabled ? params.eyeFocusGainScale : 1);
  const minDeg = LOWER_BOUND_FACTOR * lowestGain * distanceDeg;
  const maxDeg = Math.max(
    params.gainMin * distanceDeg,
    UPPER_BOUND_FACTOR * params.gainMax * (distanceDeg - CENTER_TOLERANCE_DEG),
  );
  return headDeg < 0 ? clamp(viewDeg, -maxDeg, -minDeg) : clamp(viewDeg, minDeg, maxDeg);
}
