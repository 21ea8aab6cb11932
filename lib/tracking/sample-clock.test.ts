import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { SampleClock } from './sample-clock';

/** Registers camera times 500 to 501, which arrive at tick times 0 to 1. */
function createRunningClock(): SampleClock {
  const clock = new SampleClock();
  for (const index of range(61)) clock.registerSample(500 + index / 60, index / 60);
  return clock;
}

test.each([
  ['the next frame', 'continuous', 501.017, 1.017],
  ['a duplicate', 'outOfOrder', 501, 1.017],
  ['an older frame', 'outOfOrder', 500.95, 1.017],
  ['a frame after a gap', 'discontinuous', 501.5, 1.5],
  ['a frame after a clock restart', 'discontinuous', 0, 1.017],
  ['a frame of a stopped clock', 'discontinuous', 501, 1.2],
])('%s is %s', (_name, expectedOrder, timeS, arrivalS) => {
  expect(createRunningClock().registerSample(timeS, arrivalS)).toBe(expectedOrder);
});

test('a short burst of late samples leaves the offset unchanged', () => {
  const clock = createRunningClock();
  for (const index of range(1, 7)) clock.registerSample(501 + index / 60, 1.1);
  expect(clock.convertToCameraTime(2)).toBeCloseTo(502, 9);
});

test('the offset is right again 100 ms after a burst that follows a 2 s stall', () => {
  const clock = createRunningClock();
  for (const index of range(1, 127))
    clock.registerSample(501 + index / 60, Math.max(3, 1 + index / 60));
  expect(clock.convertToCameraTime(4)).toBeCloseTo(504, 9);
});
