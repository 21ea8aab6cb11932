import { expect, test } from 'vitest';

import { NoiseEstimator } from './noise-estimator';

function estimateLevel(stepLength: number): number {
  const estimator = new NoiseEstimator(1);
  for (let index = 0; index < 1200; index++) estimator.recordRestStep(stepLength, 1 / 60);
  return estimator.level;
}

test('the level is proportional to the step at rest', () => {
  expect(estimateLevel(0.21) / estimateLevel(0.14)).toBeCloseTo(1.5);
});

test('the level has a floor and a ceiling', () => {
  expect(estimateLevel(0)).toBeGreaterThan(0.3);
  expect(estimateLevel(10)).toBe(1);
});
