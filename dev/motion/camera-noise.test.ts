import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { NEUTRAL_POSE } from '@/lib/tracking/types';

import { createCameraNoise } from './camera-noise';
import { computeDifferences, computeRms, type Series } from './series';

function generateYawNoise(seed: number, frameCount: number): Series {
  const addNoise = createCameraNoise(seed);
  return range(frameCount).map((index) => ({
    timeS: index / 60,
    value: addNoise(NEUTRAL_POSE).yawDeg,
  }));
}

test('the noise depends only on the seed', () => {
  expect(generateYawNoise(1, 5)).toEqual(generateYawNoise(1, 5));
  expect(generateYawNoise(1, 5)).not.toEqual(generateYawNoise(2, 5));
});

test('rotation noise is 0.05° RMS, with a correlation of 0.85 between frames', () => {
  const noise = generateYawNoise(1, 20_000);
  expect(computeRms(noise) / 0.05).toBeCloseTo(1, 1);
  expect(computeRms(computeDifferences(noise))).toBeCloseTo(0.05 * Math.sqrt(2 * (1 - 0.85)), 3);
});
