import type { EyeCoefficients } from '@/lib/tracking/types';

/**
 * Free eyes alternate between two looks, either of which a recenter may take as the baseline. The
 * amplitude puts focused eyes (0) within the focus threshold of both, and the two looks beyond it
 * from each other. Each look is shorter than the time that focus requires.
 */
const LOOK_AMPLITUDE = 0.14;
const LOOK_DURATION_S = 0.1;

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
