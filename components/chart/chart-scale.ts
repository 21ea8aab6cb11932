import { range } from 'es-toolkit';

import { computeGain, type GainCurveParams } from '@/lib/tracking/gain-curve';
import { PARAM_DEFINITIONS } from '@/lib/tracking/params';

/** The gain axis is fixed, with room above the highest gain for a handle. */
const MAX_AXIS_GAIN = PARAM_DEFINITIONS.gainMax.max + 0.5;
export const GAIN_TICKS = range(0, PARAM_DEFINITIONS.gainMax.max + 1);

export interface SpeedAxis {
  maxDegPerS: number;
  tickStepDegPerS: number;
}

const WIDEST_SPEED_AXIS: SpeedAxis = { maxDegPerS: 500, tickStepDegPerS: 100 };
const SPEED_AXES: SpeedAxis[] = [
  { maxDegPerS: 120, tickStepDegPerS: 30 },
  { maxDegPerS: 200, tickStepDegPerS: 50 },
  { maxDegPerS: 300, tickStepDegPerS: 100 },
  WIDEST_SPEED_AXIS,
];
const MIN_GLANCE_ZONE_FRACTION = 0.2;
const CURVE_SEGMENT_COUNT = 24;

/** Returns the narrowest axis that leaves the Glance zone room. */
export function selectSpeedAxis(speedHigh: number): SpeedAxis {
  const hasRoom = ({ maxDegPerS }: SpeedAxis) =>
    speedHigh <= maxDegPerS * (1 - MIN_GLANCE_ZONE_FRACTION);
  return SPEED_AXES.find(hasRoom) ?? WIDEST_SPEED_AXIS;
}

/** The plot's edges, in points from the top left of the drawing. */
export interface PlotBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ChartScale extends PlotBounds, SpeedAxis {
  /** A speed beyond the axis maps to its right edge. */
  toX: (speedDegPerS: number) => number;
  toY: (gain: number) => number;
  toSpeed: (xPt: number) => number;
  toGain: (yPt: number) => number;
}

export function createChartScale(bounds: PlotBounds, axis: SpeedAxis): ChartScale {
  const { left, top, right, bottom } = bounds;
  const ptPerDegPerS = (right - left) / axis.maxDegPerS;
  const ptPerGain = (bottom - top) / MAX_AXIS_GAIN;
  return {
    ...bounds,
    ...axis,
    toX: (speedDegPerS) => Math.min(right, left + speedDegPerS * ptPerDegPerS),
    toY: (gain) => bottom - gain * ptPerGain,
    toSpeed: (xPt) => (xPt - left) / ptPerDegPerS,
    toGain: (yPt) => (bottom - yPt) / ptPerGain,
  };
}

/** Returns SVG path data that joins `[x, y]` points with straight lines. */
export function createLinePath(points: readonly (readonly [number, number])[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Traces the pipeline's own gain curve, multiplied by `gainScale`. */
export function createCurvePath(params: GainCurveParams, scale: ChartScale, gainScale = 1): string {
  const { speedLow, speedHigh } = params;
  const blendSpeeds = range(CURVE_SEGMENT_COUNT + 1).map(
    (index) => speedLow + ((speedHigh - speedLow) * index) / CURVE_SEGMENT_COUNT,
  );
  return createLinePath(
    [0, ...blendSpeeds, scale.maxDegPerS].map((speed) => [
      scale.toX(speed),
      scale.toY(gainScale * computeGain(speed, params)),
    ]),
  );
}
