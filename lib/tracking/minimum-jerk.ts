import { clamp } from './math';

/**
 * The minimum-jerk profile, the standard model of a voluntary movement. Maps the elapsed
 * `fraction` of the duration, clamped to 0..1, to the fraction of the distance covered. Its peak
 * speed is 1.875 × distance / duration.
 */
export function computeMinimumJerkProgress(fraction: number): number {
  const phase = clamp(fraction, 0, 1);
  return phase * phase * phase * (10 - 15 * phase + 6 * phase * phase);
}
