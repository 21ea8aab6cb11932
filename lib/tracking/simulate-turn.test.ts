import { expect, test } from 'vitest';

import { planMotion } from '@/dev/motion/plan-motion';
import { collectTicks } from '@/dev/motion/replay-trace';
import { sampleMotion } from '@/dev/motion/sample-motion';

import { DEFAULT_PARAMS, type TuningParams } from './params';
import { simulateTurn } from './simulate-turn';

test('a slow turn settles at gainMin and a quick one near gainMax, inverted or not', () => {
  const axisInvert = { ...DEFAULT_PARAMS.axisInvert, yaw: true };
  const params = { ...DEFAULT_PARAMS, gainMin: 0.5, gainMax: 2, eyeFocusEnabled: true, axisInvert };
  expect(simulateTurn(params, { angleDeg: 30, durationS: 4 })).toBeCloseTo(15, 0);
  expect(simulateTurn(params, { angleDeg: 30, durationS: 0.3 })).toBeCloseTo(60, 0);
});

test.each<Partial<TuningParams>>([
  {},
  { gainMin: 0.2, gainMax: 4, speedLow: 5, speedHigh: 60, gainCurve: 'linear' },
  { speedHigh: 400 },
  { smoothing: 1, responseMs: 100 },
  { recenterAssistStrength: 0, responseMs: 0 },
])('it is within 2 percent of a 240 Hz replay with %o', (overrides) => {
  for (const durationS of [0.3, 4]) {
    const motion = planMotion([{ target: { yawDeg: 30 }, turnS: durationS, holdS: 1 }]);
    const replayedDeg = collectTicks(sampleMotion(motion), overrides).at(-1)!.pose.yawDeg;
    const simulatedDeg = simulateTurn(
      { ...DEFAULT_PARAMS, ...overrides },
      { angleDeg: 30, durationS },
    );
    expect(Math.abs(simulatedDeg / replayedDeg - 1)).toBeLessThan(0.02);
  }
});
