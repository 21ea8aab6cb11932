import { expect, test } from 'vitest';

import { planMotion, type Move } from '@/dev/motion/plan-motion';
import { collectTicks } from '@/dev/motion/replay-trace';
import { sampleNoisyMotion } from '@/dev/motion/sample-motion';
import {
  computeDifferences,
  computePeak,
  computeRms,
  findValueAt,
  selectViewSeries,
  type Series,
} from '@/dev/motion/series';

import { DEFAULT_PARAMS, PARAM_NAMES, type ParamName, type TuningParams } from './params';
import type { Pose } from './types';

interface ParamCase<Value> {
  effect: string;
  /** The second value must give a clearly larger measurement than the first. */
  values: [Value, Value];
  moves: Move[];
  overrides?: Partial<TuningParams>;
  /** Yaw by default. */
  field?: keyof Pose;
  /** The last value by default. */
  measure?: (view: Series) => number;
}

const createTurn = (yawDeg: number, turnS: number): Move[] => [
  { target: { yawDeg }, turnS, holdS: 0.5 },
];
const createGlitch = (holdS: number): Move[] => [{ target: { yawDeg: 8 }, holdS }, { holdS: 0.5 }];

const SLOW_TURN = createTurn(10, 2);
/** Peaks at 31 deg/s, in the lower part of the default curve. */
const GENTLE_TURN = createTurn(20, 1.2);
const GLANCE = createTurn(25, 0.4);

const CASES: { [Name in ParamName]: ParamCase<TuningParams[Name]> } = {
  gainMin: { effect: 'lower makes a slow turn finer', values: [0.5, 1], moves: SLOW_TURN },
  gainMax: { effect: 'higher makes a glance look further', values: [2, 4], moves: GLANCE },
  speedLow: {
    effect: 'higher keeps a faster turn at low gain',
    values: [40, 5],
    moves: GENTLE_TURN,
  },
  speedHigh: { effect: 'lower reaches full gain sooner', values: [400, 80], moves: GLANCE },
  gainCurve: {
    effect: 'linear rises at once',
    values: ['smoothstep', 'linear'],
    moves: GENTLE_TURN,
  },
  responseMs: {
    effect: 'higher reacts sooner',
    values: [0, 40],
    moves: GLANCE,
    measure: (view) => findValueAt(view, 0.7),
  },
  translationGain: {
    effect: 'higher makes a lean move further',
    values: [1, 2],
    moves: [{ target: { zCm: 8 }, turnS: 0.5 }],
    field: 'zCm',
  },
  axisInvert: {
    effect: 'it reverses the axis',
    values: [{ ...DEFAULT_PARAMS.axisInvert, yaw: true }, DEFAULT_PARAMS.axisInvert],
    moves: GLANCE,
  },
  smoothing: {
    effect: 'higher keeps a still view steadier',
    values: [1, 0.9],
    moves: [{ holdS: 3 }],
    measure: (view) => computeRms(computeDifferences(view)),
  },
  deadZoneDeg: {
    effect: 'higher ignores more movement at center',
    values: [2, 0.5],
    moves: createTurn(3, 1),
  },
  stabilityGateDeg: {
    effect: 'lower hides a smaller glitch',
    values: [4, 12],
    moves: createGlitch(0.03),
    measure: computePeak,
  },
  stabilityHoldMs: {
    effect: 'higher hides a longer glitch',
    values: [200, 50],
    moves: createGlitch(0.15),
    measure: computePeak,
  },
  recenterAssistStrength: {
    effect: 'higher absorbs a change of posture sooner',
    values: [1, 0.25],
    moves: [{ target: { pitchDeg: 1 }, turnS: 1, holdS: 20 }],
    field: 'pitchDeg',
  },
  recenterAssistWindowDeg: {
    effect: 'higher absorbs a bigger change of posture',
    values: [5, 1],
    moves: [{ target: { pitchDeg: 1.5 }, turnS: 1, holdS: 40 }],
    field: 'pitchDeg',
  },
  eyeFocusEnabled: {
    effect: 'on lowers the gain of focused eyes',
    values: [true, false],
    moves: SLOW_TURN,
  },
  eyeFocusGainScale: {
    effect: 'lower makes a focused turn finer',
    values: [0.3, 0.8],
    moves: SLOW_TURN,
    overrides: { eyeFocusEnabled: true },
  },
};

test.each(PARAM_NAMES.map((name) => ({ name, ...CASES[name] })))(
  '$name: $effect',
  ({ name, values, moves, overrides, field, measure = (view) => view.at(-1)!.value }) => {
    const rows = sampleNoisyMotion(planMotion([{ holdS: 0.5 }, ...moves]), 1);
    const [smaller, larger] = values.map((value) =>
      measure(selectViewSeries(collectTicks(rows, { ...overrides, [name]: value }), field)),
    );
    expect(larger).toBeGreaterThan(0);
    expect(smaller).toBeLessThan(0.9 * larger!);
  },
);
