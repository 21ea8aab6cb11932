import { computeRamp, computeSmoothstep, interpolate } from './math';
import type { TuningParams } from './params';

export type GainCurveParams = Pick<
  TuningParams,
  'gainMin' | 'gainMax' | 'speedLow' | 'speedHigh' | 'gainCurve'
>;

/** Returns the curve's blend factor: 0 up to `speedLow`, 1 from `speedHigh`. */
export function computeGainBlend(speedDegPerS: number, params: GainCurveParams): number {
  const { speedLow, speedHigh, gainCurve } = params;
  const computeBlend = gainCurve === 'smoothstep' ? computeSmoothstep : computeRamp;
  return computeBlend(speedDegPerS, speedLow, speedHigh);
}

/** The gain curve, shared by the pipeline, the chart and the plots in the docs. */
export function computeGain(speedDegPerS: number, params: GainCurveParams): number {
  return interpolate(params.gainMin, params.gainMax, computeGainBlend(speedDegPerS, params));
}
