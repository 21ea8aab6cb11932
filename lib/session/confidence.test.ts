import { expect, test } from 'vitest';

import { assessConfidence } from './confidence';

test.each([
  [60, 60, 3, 'good', null],
  [60, 50, 0, 'fair', 'untrackedSamples'],
  [30, 30, 0, 'fair', 'lowSampleRate'],
  [60, 60, 6, 'fair', 'gatedSamples'],
  [60, 20, 0, 'poor', 'untrackedSamples'],
  [0, 0, 0, 'poor', 'untrackedSamples'],
  [15, 15, 0, 'poor', 'lowSampleRate'],
  [30, 30, 10, 'poor', 'gatedSamples'],
])('%i Hz input, %i tracked and %i gated is %s', (inputHz, trackedHz, gatedHz, level, cause) => {
  expect(
    assessConfidence({ inputHz, trackedHz, gatedHz, outputHz: 240, packetsPerS: 240 }),
  ).toEqual({ level, cause });
});
