import { CENTIMETERS_PER_METER, RADIANS_PER_DEGREE, scaleVector } from '@/lib/tracking/math';
import { NEUTRAL_EYES, NEUTRAL_POSE, type Pose, type RawFaceSample } from '@/lib/tracking/types';

/** Returns a tracked sample of `pose` (cm and degrees; omitted axes are 0) with neutral eyes. */
export function createFaceSample(
  timeS: number,
  pose: Partial<Pose> = {},
  overrides: Partial<RawFaceSample> = {},
): RawFaceSample {
  const { xCm, yCm, zCm, yawDeg, pitchDeg, rollDeg } = { ...NEUTRAL_POSE, ...pose };
  return {
    timeS,
    positionM: scaleVector([xCm, yCm, zCm], 1 / CENTIMETERS_PER_METER),
    rotationRad: scaleVector([yawDeg, pitchDeg, rollDeg], RADIANS_PER_DEGREE),
    tracked: true,
    ...NEUTRAL_EYES,
    ...overrides,
  };
}
