import { describe, expect, test } from 'vitest';

import { createFaceSample } from '@/dev/motion/create-face-sample';
import { planMotion } from '@/dev/motion/plan-motion';
import { collectTicks, UNIT_GAIN } from '@/dev/motion/replay-trace';
import { MEAN_LATENCY_S, sampleMotion, sampleNoisyMotion } from '@/dev/motion/sample-motion';
import {
  computePeak,
  computeRms,
  findValueAt,
  selectRange,
  selectViewSeries,
} from '@/dev/motion/series';

import { DEFAULT_PARAMS } from './params';
import { TrackingPipeline } from './pipeline';
import { NEUTRAL_POSE } from './types';

test('without a tracked sample, the pose is neutral and there is no center', () => {
  const pipeline = new TrackingPipeline(DEFAULT_PARAMS);
  pipeline.pushSample(createFaceSample(0, { yawDeg: 20 }, { tracked: false }), 0);
  expect(pipeline.computePose(0.1)).toEqual(NEUTRAL_POSE);
  expect(pipeline.recenter('immediate')).toBeNull();
});

test('each sample gets a status', () => {
  const pipeline = new TrackingPipeline(DEFAULT_PARAMS);
  const cases = [
    ['accepted', createFaceSample(1)],
    ['accepted', createFaceSample(1.02)],
    ['dropped', createFaceSample(1.01)],
    ['gated', createFaceSample(1.04, { yawDeg: 15 })],
    ['dropped', createFaceSample(1.06, { xCm: NaN })],
    ['dropped', createFaceSample(1.08, {}, { eyeBlinkLeft: Infinity })],
    ['untracked', createFaceSample(1.1, {}, { tracked: false })],
  ] as const;
  const statuses = cases.map(([, sample], index) => pipeline.pushSample(sample, index / 60));
  expect(statuses).toEqual(cases.map(([expectedStatus]) => expectedStatus));
});

test('all six axes reach the view and the telemetry', () => {
  const target = { xCm: 1, yCm: -2, zCm: 3, yawDeg: -4, pitchDeg: 5, rollDeg: -6 };
  const { pose, headPose } = collectTicks(
    sampleMotion(planMotion([{ target, turnS: 1, holdS: 2 }])),
    UNIT_GAIN,
  ).at(-1)!;
  for (const [field, expected] of Object.entries(target)) {
    expect(pose).toHaveProperty(field, expect.closeTo(expected));
    expect(headPose).toHaveProperty(field, expect.closeTo(expected));
  }
});

test('eye focus is always reported, and scales the reported gain only when enabled', () => {
  const rows = sampleMotion(planMotion([{ holdS: 1 }]));
  expect(collectTicks(rows).at(-1)).toMatchObject({ isEyeFocused: true, gain: 1 });
  expect(
    collectTicks(rows, { eyeFocusEnabled: true, eyeFocusGainScale: 0.4 }).at(-1)!.gain,
  ).toBeCloseTo(0.4);
});

describe.each([1, 2, 3])('with camera noise of seed %d', (seed) => {
  test.each([60, 120, 240])(
    'at %d Hz, a slow turn reports gainMin and a fast one gainMax',
    (rateHz) => {
      // The first peaks at 14 deg/s; the second exceeds 100 deg/s from 4.1 s to 4.4 s.
      const motion = planMotion([
        { target: { yawDeg: 30 }, turnS: 4 },
        { target: { yawDeg: -40 }, turnS: 0.5 },
      ]);
      const ticks = collectTicks(sampleNoisyMotion(motion, seed), {}, rateHz);
      const measureGainError = (expectedGain: number, startS: number, endS: number) =>
        computePeak(
          selectRange(ticks, startS, endS).map(({ timeS, gain }) => ({
            timeS,
            value: gain - expectedGain,
          })),
        );
      expect(measureGainError(DEFAULT_PARAMS.gainMin, 0, 4)).toBeLessThan(0.05);
      expect(measureGainError(DEFAULT_PARAMS.gainMax, 4.15, 4.4)).toBeLessThan(0.05);
    },
  );

  test.each([
    { cameraHz: 60, maxErrorDeg: 0.2 },
    { cameraHz: 30, maxErrorDeg: 0.6 },
  ])(
    'a $cameraHz Hz camera gives a fast turn within $maxErrorDeg° RMS',
    ({ cameraHz, maxErrorDeg }) => {
      const motion = planMotion([{ holdS: 1 }, { target: { yawDeg: 30 }, turnS: 0.5, holdS: 0.1 }]);
      const ticks = collectTicks(sampleNoisyMotion(motion, seed, cameraHz), UNIT_GAIN);
      const errors = selectRange(ticks, 1).map(({ timeS, pose }) => ({
        timeS,
        value: pose.yawDeg - motion.getPose(timeS - MEAN_LATENCY_S).yawDeg,
      }));
      expect(computeRms(errors)).toBeLessThan(maxErrorDeg);
    },
  );

  test('a return to center is reported once, during a slow return from a glance', () => {
    const motion = planMotion([
      { target: { yawDeg: 25 }, turnS: 0.35, holdS: 0.65 },
      { turnS: 3, holdS: 1 },
    ]);
    const changes = collectTicks(sampleNoisyMotion(motion, seed)).filter(
      (tick, index, ticks) =>
        tick.isReturningToCenter !== (ticks[index - 1]?.isReturningToCenter ?? false),
    );
    expect(changes.map(({ timeS }) => Math.round(timeS))).toEqual([2, 4]);
  });

  test('recenter assist reduces the drift from 20 s of nodding, to under 2°', () => {
    const nods = Array.from({ length: 80 }, (_, index) => ({
      target: index % 2 === 0 ? { yawDeg: 22, pitchDeg: 3 } : { yawDeg: 18, pitchDeg: -3 },
      turnS: 0.25,
    }));
    const hold = { target: { yawDeg: 20 }, turnS: 0.35, holdS: 3 };
    const rows = sampleNoisyMotion(planMotion([hold, ...nods, hold]), seed);
    const measureDriftDeg = (recenterAssistStrength: number) => {
      const view = selectViewSeries(collectTicks(rows, { recenterAssistStrength }));
      return Math.abs(findValueAt(view, 26) - findValueAt(view, 3));
    };
    expect(measureDriftDeg(0.5)).toBeLessThan(Math.min(2, measureDriftDeg(0)));
  });
});
