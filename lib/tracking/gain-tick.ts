import { computeGain, computeGainBlend } from './gain-curve';
import type { TuningParams } from './params';

/** The values of one tick that adaptive gain and recenter assist share between the three axes. */
export interface GainTick {
  readonly params: TuningParams;
  readonly intervalS: number;
  readonly speedDegPerS: number;
  /** The gain curve's blend factor at `speedDegPerS`, from 0 to 1. */
  readonly curveBlend: number;
  readonly eyeFocusScale: number;
  /** The gain curve's value at `speedDegPerS`, times `eyeFocusScale`. */
  readonly gain: number;
}

export function createGainTick(
  speedDegPerS: number,
  eyeFocusScale: number,
  intervalS: number,
  params: TuningParams,
): GainTick {
  const curveBlend = computeGainBlend(speedDegPerS, params);
  const gain = computeGain(speedDegPerS, params) * eyeFocusScale;
  return { params, intervalS, speedDegPerS, curveBlend, eyeFocusScale, gain };
}
