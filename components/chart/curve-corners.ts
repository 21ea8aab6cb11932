import { snapToRange } from '@/lib/presets/snap-to-range';
import { PARAM_DEFINITIONS, type TuningParams } from '@/lib/tracking/params';

/** The two corners of the gain curve, and the parameters that position each. */
export const CORNERS = {
  aim: { speedName: 'speedLow', gainName: 'gainMin' },
  glance: { speedName: 'speedHigh', gainName: 'gainMax' },
} as const;

export type CornerName = keyof typeof CORNERS;
export type CornerParams = Pick<TuningParams, 'speedLow' | 'speedHigh' | 'gainMin' | 'gainMax'>;

/** Moves one corner as near to the requested point as its ranges and the other corner allow. */
export function moveCorner(
  { speedLow, speedHigh, gainMin, gainMax }: CornerParams,
  cornerName: CornerName,
  requested: { speedDegPerS: number; gain: number },
): CornerParams {
  const { speedName, gainName } = CORNERS[cornerName];
  const speedStep = PARAM_DEFINITIONS[speedName].step;
  const speed = snapToRange(requested.speedDegPerS, PARAM_DEFINITIONS[speedName]);
  const gain = snapToRange(requested.gain, PARAM_DEFINITIONS[gainName]);

  return cornerName === 'aim'
    ? {
        speedHigh,
        gainMax,
        speedLow: speed < speedHigh ? speed : speed - speedStep,
        gainMin: Math.min(gain, gainMax),
      }
    : {
        speedLow,
        gainMin,
        speedHigh: speed > speedLow ? speed : speed + speedStep,
        gainMax: Math.max(gain, gainMin),
      };
}
