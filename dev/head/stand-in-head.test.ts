import { range, uniq, windowed } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';

import { SCRIPT_STEPS } from '@/dev/head/head-script';
import { createStandInHead, STILL_AFTER_START_S } from '@/dev/head/stand-in-head';
import { createFaceSample } from '@/dev/motion/create-face-sample';
import { createSwitchesStore, type Switches } from '@/dev/stand-ins/switches-store';
import { COUNTDOWN_S } from '@/lib/session/center-countdown';
import { RADIANS_PER_DEGREE, scaleVector } from '@/lib/tracking/math';
import { computeAngleBetweenDeg, convertAnglesToQuaternion } from '@/lib/tracking/quaternion';
import type { RawFaceSample } from '@/lib/tracking/types';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function startHead(headMode: Switches['headMode']) {
  const head = createStandInHead(createSwitchesStore({ headMode, hasCameraNoise: false }));
  const samples: RawFaceSample[] = [];
  const startCamera = () => head.startSamples((sample) => samples.push(sample));
  function recordSamples(durationS: number) {
    vi.advanceTimersByTime(durationS * 1000);
    return samples.splice(0);
  }
  return { head, recordSamples, startCamera, stopCamera: startCamera() };
}

const getAnglesDeg = (sample: RawFaceSample) =>
  scaleVector(sample.rotationRad, 1 / RADIANS_PER_DEGREE);

function computeSpeedsDegPerS(samples: RawFaceSample[]): number[] {
  const rotations = samples.map((sample) => convertAnglesToQuaternion(getAnglesDeg(sample)));
  return windowed(rotations, 2).map(([from, to]) => 60 * computeAngleBetweenDeg(from!, to!));
}

test('the script is neutral through the countdown after each camera start', () => {
  const { recordSamples, startCamera, stopCamera } = startHead('script');
  expect(getAnglesDeg(recordSamples(6).at(-1)!)[0]).toBeGreaterThan(5);

  stopCamera();
  expect(vi.getTimerCount()).toBe(0);
  startCamera();

  const samples = recordSamples(COUNTDOWN_S + 1);
  expect(samples).toHaveLength(240);
  expect(uniq(samples.flatMap(getAnglesDeg))).toEqual([0]);
});

test('the script loops through its steps without a jump', () => {
  const { head, recordSamples } = startHead('script');

  const records = range(60).map(() => ({ samples: recordSamples(1), step: head.getScriptStep() }));

  expect(uniq(records.map(({ step }) => step))).toEqual(SCRIPT_STEPS);
  const speedsDegPerS = computeSpeedsDegPerS(records.flatMap(({ samples }) => samples));
  expect(Math.max(...speedsDegPerS)).toBeLessThan(190);
});

test.each([8, 150])('a sweep at %i°/s stays within 2.5 percent of it', (speedDegPerS) => {
  const { head, recordSamples } = startHead('script');

  head.sweepAt(speedDegPerS);
  recordSamples(2);

  const ratios = computeSpeedsDegPerS(recordSamples(10)).map((speed) => speed / speedDegPerS);
  expect(Math.min(...ratios)).toBeGreaterThan(0.975);
  expect(Math.max(...ratios)).toBeLessThan(1.001);
});

test('the head reaches a pointer that jumps, at no more than 2000°/s²', () => {
  const { head, recordSamples } = startHead('pointer');

  head.setPointerTarget({ yawDeg: 60 });
  const samples = recordSamples(1.5);

  const accelerations = windowed(computeSpeedsDegPerS(samples), 2).map(
    ([from, to]) => 60 * Math.abs(to! - from!),
  );
  expect(Math.max(...accelerations)).toBeLessThan(2001);
  expect(getAnglesDeg(samples.at(-1)!)[0]).toBeCloseTo(60, 1);
});

test('a trace holds its first pose through the countdown, then loops at its own rate', () => {
  const { head, recordSamples } = startHead('trace');
  const rows = range(90).map((index) => ({
    sample: createFaceSample(500 + index / 90, { yawDeg: 10 + index }),
    arrivalS: 7 + index / 90,
  }));
  const recordYawsDeg = (durationS: number) =>
    recordSamples(durationS).map((sample) => Math.round(getAnglesDeg(sample)[0]));

  head.setTrace({ name: 'turn.csv', rows, droppedRowCount: 0 });

  expect(uniq(recordYawsDeg(STILL_AFTER_START_S))).toEqual([10]);
  const movedYawsDeg = recordYawsDeg(2.1).filter((yawDeg) => yawDeg > 10);
  expect(movedYawsDeg.slice(0, 178)).toEqual([...range(11, 100), ...range(11, 100)]);
});
