import type { EyeCoefficients } from '@/lib/tracking/types';

/**
 * Free eyes alternate between two opposite looks, each far enough from 0 to end focus. They do so
 * quickly enough that the filtered look, which a recenter takes as the baseline, stays within the
 * focus threshold of focused eyes (0).
 */
const LOOK_AMPLITUDE = 0.22;
const LOOK_DURATION_S = 0.05;

const LOOKS: readonly Partial<EyeCoefficients>[] = [
  {
    eyeLookInLeft: LOOK_AMPLITUDE,
    eyeLookOutRight: LOOK_AMPLITUDE,
    eyeLookUpLeft: LOOK_AMPLITUDE,
    eyeLookUpRight: LOOK_AMPLITUDE,
  },
  {
    eyeLookOutLeft: LOOK_AMPLITUDE,
    eyeLookInRight: LOOK_AMPLITUDE,
    eyeLookDownLeft: LOOK_AMPLITUDE,
    eyeLookDownRight: LOOK_AMPLITUDE,
  },
];

/** Returns the non-zero coefficients of eyes that are looking around. */
export function getFreeEyeLook(timeS: number): Partial<EyeCoefficients> | undefined {
  return LOOKS[Math.floor(timeS / LOOK_DURATION_S) % LOOKS.length];
}
