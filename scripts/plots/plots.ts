import { range } from 'es-toolkit';

import { COLORS } from '@/constants/theme';
import type { TraceRow } from '@/dev/motion/parse-trace';
import { planMotion } from '@/dev/motion/plan-motion';
import { collectTicks, UNIT_GAIN } from '@/dev/motion/replay-trace';
import { sampleNoisyMotion } from '@/dev/motion/sample-motion';
import { computeGain } from '@/lib/tracking/gain-curve';
import { RADIANS_PER_DEGREE } from '@/lib/tracking/math';
import { DEFAULT_PARAMS, type TuningParams } from '@/lib/tracking/params';

import type { Plot, Point } from './render-plot';

const NOISE_SEED = 1;
const TIME_LABEL = 'Time (s)';
const YAW_LABEL = 'Yaw (°)';

/** Each sample's yaw, held until the next one arrives. */
function createCameraLine(rows: TraceRow[]) {
  const points = rows.flatMap(({ sample, arrivalS }, index) =>
    [arrivalS, rows[index + 1]?.arrivalS ?? arrivalS].map((timeS): Point => [
      timeS,
      sample.rotationRad[0] / RADIANS_PER_DEGREE,
    ]),
  );
  return { label: 'Camera, 60 Hz', color: COLORS.muted, points };
}

function createViewLine(label: string, rows: TraceRow[], overrides: Partial<TuningParams>) {
  const points = collectTicks(rows, overrides).map(({ timeS, pose }): Point => [
    timeS,
    pose.yawDeg,
  ]);
  return { label, color: COLORS.accent, points };
}

function createFilterLines(rows: TraceRow[]) {
  return [createCameraLine(rows), createViewLine('View at gain 1, 240 Hz', rows, UNIT_GAIN)];
}

function createGainCurvePlot(): Plot {
  const listPoints = (gainCurve: TuningParams['gainCurve'], scale = 1) =>
    range(121).map((speed): Point => [
      speed,
      scale * computeGain(speed, { ...DEFAULT_PARAMS, gainCurve }),
    ]);
  const focusedPoints = listPoints('smoothstep', DEFAULT_PARAMS.eyeFocusGainScale);
  return {
    title: 'The default gain curve',
    xAxis: { label: 'Head speed (°/s)', min: 0, max: 120, tickStep: 20 },
    yAxis: { label: 'Gain', min: 0, max: 3.2, tickStep: 1 },
    lines: [
      { label: 'Linear', color: COLORS.muted, points: listPoints('linear') },
      { label: 'Smoothstep', color: COLORS.accent, points: listPoints('smoothstep') },
      {
        label: 'Smoothstep, eyes focused',
        color: COLORS.info,
        points: focusedPoints,
        isDashed: true,
      },
    ],
  };
}

function createSmoothingPlot(): Plot {
  const motion = planMotion([{ holdS: 1.5 }, { target: { yawDeg: 2 }, turnS: 0.8, holdS: 2 }]);
  return {
    title: 'A still head, then a 2° correction',
    xAxis: { label: TIME_LABEL, min: 0, max: 4, tickStep: 0.5 },
    yAxis: { label: YAW_LABEL, min: -0.25, max: 2.25, tickStep: 0.5 },
    lines: createFilterLines(sampleNoisyMotion(motion, NOISE_SEED)),
  };
}

function createStabilityPlot(): Plot {
  const target = { yawDeg: 10 };
  const motion = planMotion([
    { holdS: 0.3 },
    { target, holdS: 0.05 },
    { holdS: 0.45 },
    { target, holdS: 0.7 },
  ]);
  return {
    title: 'A 50 ms disturbance, then a jump that lasts',
    xAxis: { label: TIME_LABEL, min: 0, max: 1.4, tickStep: 0.2 },
    yAxis: { label: YAW_LABEL, min: -1, max: 11, tickStep: 5 },
    lines: createFilterLines(sampleNoisyMotion(motion, NOISE_SEED)),
  };
}

function createTimelinePlot(): Plot {
  const motion = planMotion([{ holdS: 1 }, { target: { yawDeg: 30 }, turnS: 0.3, holdS: 0.2 }]);
  return {
    title: 'A 30° turn in 0.3 s',
    xAxis: { label: TIME_LABEL, min: 1, max: 1.4, tickStep: 0.1 },
    yAxis: { label: YAW_LABEL, min: -1, max: 32, tickStep: 10 },
    lines: createFilterLines(sampleNoisyMotion(motion, NOISE_SEED)),
  };
}

function createRecenterAssistPlot(): Plot {
  const motion = planMotion([
    { holdS: 0.5 },
    { target: { yawDeg: 25 }, turnS: 0.35, holdS: 0.65 },
    { turnS: 3.5, holdS: 1 },
  ]);
  const rows = sampleNoisyMotion(motion, NOISE_SEED);
  const unassistedLine = createViewLine('View, assist off', rows, { recenterAssistStrength: 0 });
  return {
    title: 'Out fast, back slowly',
    xAxis: { label: TIME_LABEL, min: 0, max: 6, tickStep: 1 },
    yAxis: { label: YAW_LABEL, min: -3, max: 80, tickStep: 25 },
    lines: [
      createCameraLine(rows),
      { ...unassistedLine, color: COLORS.warning, isDashed: true },
      createViewLine('View, defaults', rows, {}),
    ],
  };
}

/** Keyed by the part of the file name after `plot-`. */
export const PLOT_FACTORIES = {
  'gain-curve': createGainCurvePlot,
  stability: createStabilityPlot,
  smoothing: createSmoothingPlot,
  timeline: createTimelinePlot,
  'recenter-assist': createRecenterAssistPlot,
};
