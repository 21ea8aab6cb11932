import type { TuningParams } from './params';

export type GainCurveParams = Pick<
  TuningParams,
  'gainMin' | 'gainMax' | 'speedLow' | 'speedHigh' | 'gainCurve'
>;

/** Returns the curve's blend factor: 0 up to `speedLow`, 1 from `speedHigh`. */
export function computeGainBlend(speedDegPerS: number, params: GainCurveParams): number {
  const { speedLow, speedHigh, gainCurve } = params;
  const blend = Math.min(1, Math.max(0, (speedDegPerS - speedLow) / (speedHigh - speedLow)));
  return gainCurve === 'smoothstep' ? blend * blend * (3 - 2 * blend) : blend;
}

/** The gain curve, shared by the pipeline, the chart and the plots in the docs. */
export function computeGain(speedDegPerS: number, params: GainCurveParams): number {
  return (
    params.gainMin + computeGainBlend(speedDegPerS, params) * (params.gainMax - params.gainMin)
  );
}
