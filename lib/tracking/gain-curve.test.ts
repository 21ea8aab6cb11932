import { expect, test } from 'vitest';

import { computeGain } from './gain-curve';

const CURVE = { gainMin: 0.5, gainMax: 2.5, speedLow: 20, speedHigh: 120 };

// At 45 deg/s, s = 0.25: linear gives 0.5 + 2 × 0.25, and smoothstep 0.5 + 2 × 0.15625.
test.each([
  { speedDegPerS: 0, linear: 0.5, smoothstep: 0.5 },
  { speedDegPerS: 20, linear: 0.5, smoothstep: 0.5 },
  { speedDegPerS: 45, linear: 1, smoothstep: 0.8125 },
  { speedDegPerS: 70, linear: 1.5, smoothstep: 1.5 },
  { speedDegPerS: 95, linear: 2, smoothstep: 2.1875 },
  { speedDegPerS: 120, linear: 2.5, smoothstep: 2.5 },
  { speedDegPerS: 900, linear: 2.5, smoothstep: 2.5 },
])('the gain at $speedDegPerS deg/s', ({ speedDegPerS, linear, smoothstep }) => {
  expect(computeGain(speedDegPerS, { ...CURVE, gainCurve: 'linear' })).toBe(linear);
  expect(computeGain(speedDegPerS, { ...CURVE, gainCurve: 'smoothstep' })).toBe(smoothstep);
});
