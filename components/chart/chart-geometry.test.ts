import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_PARAMS, tuningParamsSchema } from '@/lib/tracking/params';

import { createChartScale, createCurvePath, selectSpeedAxis } from './chart-scale';
import { moveCorner } from './curve-corners';
import { computeSpeedHistogram } from './speed-histogram';

test.each([
  [60, 120],
  [95, 120],
  [100, 200],
  [240, 300],
  [400, 500],
])('speedHigh %i gets an axis up to %i deg/s', (speedHigh, maxDegPerS) => {
  expect(selectSpeedAxis(speedHigh).maxDegPerS).toBe(maxDegPerS);
});

test('the curve passes through both corners and the midpoint between them', () => {
  // One point per deg/s, and 10 points per unit of gain.
  const scale = createChartScale({ left: 0, right: 120, top: 0, bottom: 45 }, selectSpeedAxis(80));
  const path = createCurvePath(
    { gainMin: 1, gainMax: 3, speedLow: 20, speedHigh: 80, gainCurve: 'smoothstep' },
    scale,
  );
  expect(path).toMatch(/^M0.0 35.0L20.0 35.0L.*L50.0 25.0L.*L80.0 15.0L120.0 15.0$/);
});

test('any sequence of drags leaves the parameters valid', () => {
  const drag = fc.record({
    cornerName: fc.constantFrom('aim', 'glance'),
    speedDegPerS: fc.integer({ min: -100, max: 600 }),
    gain: fc.double({ min: -2, max: 6, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      let params = DEFAULT_PARAMS;
      for (const { cornerName, ...point } of drags) {
        params = { ...params, ...moveCorner(params, cornerName, point) };
        expect(tuningParamsSchema.safeParse(params).error).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the histogram shows a brief glance beside a long rest, and clamps speeds to the axis', () => {
  const speeds = [...Array(500).fill(0), ...Array(5).fill(60), 900];
  const heights = computeSpeedHistogram(
    speeds.map((speedDegPerS) => ({ timeS: 0, gain: 1, speedDegPerS })),
    120,
  );
  expect([heights[0], heights[12]]).toEqual([1, 0]);
  expect(heights[24]).toBeGreaterThan(0.1);
  expect(heights[48]).toBeGreaterThan(0.1);
  expect(new Set(computeSpeedHistogram([], 120))).toEqual(new Set([0]));
});
