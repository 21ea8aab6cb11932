import { expect, test } from 'vitest';

import { computeCenterMigration } from './center-migration';
import { DEFAULT_PARAMS } from './params';

const PARAMS = {
  ...DEFAULT_PARAMS,
  recenterAssistStrength: 0.5,
  recenterAssistWindowDeg: 5,
  speedLow: 15,
};

test('the center moves toward the head at the strength-scaled rate, and never past it', () => {
  expect(computeCenterMigration([2, -3, 0.001], 14, 4, PARAMS)).toEqual([0.014, -0.05, 0.001]);
});

test('the center stays once the head reaches the window or speedLow', () => {
  expect(computeCenterMigration([4, -3, 0], 0, 1, PARAMS)).toBeNull();
  expect(computeCenterMigration([1, 1, 0], 15, 1, PARAMS)).toBeNull();
});
