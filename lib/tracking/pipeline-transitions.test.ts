import { describe, expect, test } from 'vitest';

import { createFaceSample } from '@/dev/motion/create-face-sample';
import type { TraceRow } from '@/dev/motion/parse-trace';
import { planMotion } from '@/dev/motion/plan-motion';
import { collectTicks, replayTrace, UNIT_GAIN, type ReplayTick } from '@/dev/motion/replay-trace';
import { sampleMotion, sampleNoisyMotion } from '@/dev/motion/sample-motion';
import {
  computeDifferences,
  computePeak,
  findValueAt,
  selectRange,
  selectViewSeries,
  type Series,
} from '@/dev/motion/series';

import { DEFAULT_PARAMS, type TuningParams } from './params';
import { TrackingPipeline } from './pipeline';
import { NEUTRAL_POSE, type Center, type Pose } from './types';

const GLANCE = planMotion([{ target: { yawDeg: 20, xCm: 10 }, turnS: 0.3, holdS: 2.7 }]);
const ACTION_TIME_S = 2;

/** Replays `rows` with the defaults, and calls `onTick` after each tick. */
function replayWithActions(
  rows: TraceRow[],
  onTick: (pipeline: TrackingPipeline, timeS: number) => void,
): ReplayTick[] {
  const pipeline = new TrackingPipeline(DEFAULT_PARAMS);
  return Array.from(replayTrace(rows, pipeline), (tick) => {
    onTick(pipeline, tick.timeS);
    return tick;
  });
}

/** Expects a change that begins after `startS` to take about 200 ms, at under 4% of it per tick. */
function expectBlend(series: Series, startS: number, expectedValue: number): void {
  const distance = Math.abs(expectedValue - findValueAt(series, startS));
  expect(distance).toBeGreaterThan(1);
  expect(computePeak(computeDifferences(selectRange(series, startS)))).toBeLessThan(
    0.04 * distance,
  );
  expect(Math.abs(findValueAt(series, startS + 0.22) - expectedValue)).toBeLessThan(
    0.05 * distance,
  );
  expect(series.at(-1)!.value).toBeCloseTo(expectedValue, 0);
}

describe('the first tracked sample', () => {
  const rows = sampleMotion(planMotion([{ target: { yawDeg: 15, zCm: 40 }, holdS: 1 }]));

  function replayFromCenter(pose: Partial<Pose>): ReplayTick[] {
    const center: Center = { ...createFaceSample(0, pose), eyeLookBaseline: [0.5, 0.5, 0.5, 0.5] };
    return [
      ...replayTrace(rows, new TrackingPipeline({ ...DEFAULT_PARAMS, ...UNIT_GAIN }, center)),
    ];
  }

  test('blends in from exactly zero when the stored center is near', () => {
    const ticks = replayFromCenter({ zCm: 60 });
    expect(ticks[0]!.pose).toEqual(NEUTRAL_POSE);
    expectBlend(selectViewSeries(ticks), 0, 15);
    expectBlend(selectViewSeries(ticks, 'zCm'), 0, -20);
    expect(ticks.at(-1)!.isEyeFocused).toBe(false);
  });

  test('becomes the center when the stored one is over 20° away', () => {
    const ticks = replayFromCenter({ yawDeg: -10 });
    expect(computePeak(selectViewSeries(ticks))).toBeCloseTo(0, 9);
    expect(ticks.at(-1)!.isEyeFocused).toBe(true);
  });
});

describe('a gap in the samples', () => {
  test('holds the pose with speed 0, and a returning face blends in', () => {
    const motion = planMotion([
      { target: { yawDeg: 40 }, turnS: 1.8 },
      { target: { yawDeg: 5 }, holdS: 1.2 },
    ]);
    const rows = sampleMotion(motion).filter(({ arrivalS }) => arrivalS < 1 || arrivalS >= 2);
    const ticks = collectTicks(rows, UNIT_GAIN);
    const heldTicks = selectRange(ticks, 1.3, 2);
    expect(heldTicks[0]!.pose.yawDeg).toBeGreaterThan(20);
    for (const tick of heldTicks)
      expect(tick).toMatchObject({ pose: heldTicks[0]!.pose, speedDegPerS: 0 });
    expectBlend(selectViewSeries(ticks), 1.99, 5);
  });

  test('of minutes, with no ticks and a restarted camera clock, also blends', () => {
    const pipeline = new TrackingPipeline(DEFAULT_PARAMS);
    const lastTick = [...replayTrace(sampleMotion(GLANCE), pipeline)].at(-1)!;
    const rows = sampleMotion(planMotion([{ holdS: 1 }])).map((row) => ({
      ...row,
      arrivalS: row.arrivalS + 600,
    }));
    const view = selectViewSeries([...replayTrace(rows, pipeline)]);
    expect(view[0]!.value).toBeCloseTo(lastTick.pose.yawDeg, 9);
    expectBlend(view, 600, 0);
  });
});

describe('a parameter change', () => {
  test.each<[Partial<TuningParams>, keyof Pose, number]>([
    [{ axisInvert: { ...DEFAULT_PARAMS.axisInvert, yaw: true } }, 'yawDeg', -60],
    [{ translationGain: 3 }, 'xCm', 30],
    // The upper ratio bound falls to 1.25 × 1 × 20°.
    [{ gainMax: 1 }, 'yawDeg', 25],
  ])('to %j reaches the next tick and blends', (overrides, field, expectedValue) => {
    const ticks = replayWithActions(sampleMotion(GLANCE), (pipeline, timeS) => {
      if (timeS === ACTION_TIME_S) pipeline.setParams({ ...DEFAULT_PARAMS, ...overrides });
    });
    const view = selectViewSeries(ticks, field);
    expect(
      Math.abs(computeDifferences(selectRange(view, ACTION_TIME_S))[0]!.value),
    ).toBeGreaterThan(0.01);
    expectBlend(view, ACTION_TIME_S, expectedValue);
  });

  test('on every tick does not hold back a turn', () => {
    const rows = sampleNoisyMotion(GLANCE, 1);
    const expectedView = selectViewSeries(collectTicks(rows));
    const ticks = replayWithActions(rows, (pipeline, timeS) => {
      pipeline.setParams({ ...DEFAULT_PARAMS, translationGain: 1 + timeS / 2 });
    });
    for (const [index, { pose }] of ticks.entries()) {
      expect(pose.yawDeg).toBeCloseTo(expectedView[index]!.value, 1);
    }
  });

  test('of responseMs in mid-turn shifts the view gradually', () => {
    const rows = sampleMotion(planMotion([{ target: { yawDeg: 25 }, turnS: 4 }]));
    const ticks = replayWithActions(rows, (pipeline, timeS) => {
      if (timeS === ACTION_TIME_S) pipeline.setParams({ ...DEFAULT_PARAMS, responseMs: 50 });
    });
    // The head moves 0.05° per tick, and the added lead is 0.4°.
    expect(computePeak(computeDifferences(selectViewSeries(selectRange(ticks, 1))))).toBeLessThan(
      0.08,
    );
  });
});

describe('recenter', () => {
  test('immediate zeroes the next pose, and returns the raw pose', () => {
    const pipeline = new TrackingPipeline(DEFAULT_PARAMS);
    const { timeS } = [...replayTrace(sampleNoisyMotion(GLANCE, 1), pipeline)].at(-1)!;
    const center = pipeline.recenter('immediate')!;
    expect(center.rotationRad[0]).toBeCloseTo(0.349);
    expect(center.positionM[0]).toBeCloseTo(0.1);
    expect(pipeline.computePose(timeS + 1 / 240)).toEqual(NEUTRAL_POSE);
  });

  test('blended moves the view to zero without a step', () => {
    const ticks = replayWithActions(sampleMotion(GLANCE), (pipeline, timeS) => {
      if (timeS === ACTION_TIME_S) pipeline.recenter('blended');
    });
    expectBlend(selectViewSeries(ticks), ACTION_TIME_S, 0);
    expectBlend(selectViewSeries(ticks, 'xCm'), ACTION_TIME_S, 0);
  });
});
