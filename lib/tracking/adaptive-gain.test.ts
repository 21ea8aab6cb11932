import { describe, expect, test } from 'vitest';

import { AdaptiveGain } from './adaptive-gain';
import { createGainTick } from './gain-tick';
import { DEFAULT_PARAMS } from './params';

const SLOW_DEG_PER_S = 10;
const FAST_DEG_PER_S = 200;
const CURVE = {
  gainMin: 1,
  gainMax: 3,
  speedLow: 20,
  speedHigh: 120,
  gainCurve: 'linear',
} as const;

/** The returned function turns the head at a constant speed, and returns the view yaw. */
function createHead(recenterAssistStrength: number, eyeFocusScale = 1) {
  const params = { ...DEFAULT_PARAMS, ...CURVE, recenterAssistStrength };
  const adaptiveGain = new AdaptiveGain();
  let headDeg = 0;
  return (targetDeg: number, speedDegPerS: number) => {
    const tick = createGainTick(speedDegPerS, eyeFocusScale, 1 / 240, params);
    let viewDeg = NaN;
    const tickCount = Math.ceil((240 * Math.abs(targetDeg - headDeg)) / speedDegPerS);
    for (let remainingCount = tickCount; remainingCount > 0; remainingCount--) {
      headDeg += (targetDeg - headDeg) / remainingCount;
      [viewDeg] = adaptiveGain.followHead([headDeg, 0, 0], tick);
    }
    return viewDeg;
  };
}

describe('without recenter assist', () => {
  test('the view is the sum of each head step times its gain', () => {
    const turnHead = createHead(0);
    expect(turnHead(10, SLOW_DEG_PER_S)).toBeCloseTo(10, 9);
    expect(turnHead(20, 70)).toBeCloseTo(10 + 2 * 10, 9);
    expect(turnHead(0, FAST_DEG_PER_S)).toBeCloseTo(30 - 3 * 20, 9);
  });

  test('drift does not accumulate beyond the output clamp', () => {
    const turnHead = createHead(0);
    for (let cycleIndex = 0; cycleIndex < 10; cycleIndex++) {
      turnHead(30, FAST_DEG_PER_S);
      turnHead(0, SLOW_DEG_PER_S);
    }
    expect(turnHead(-1, SLOW_DEG_PER_S)).toBeCloseTo(179 - 31, 6);
  });
});

describe('with recenter assist', () => {
  test.each([
    [FAST_DEG_PER_S, SLOW_DEG_PER_S],
    [SLOW_DEG_PER_S, FAST_DEG_PER_S],
  ])('out at %d deg/s and back at %d deg/s ends at center', (outDegPerS, backDegPerS) => {
    const turnHead = createHead(0.05);
    turnHead(30, outDegPerS);
    expect(turnHead(0, backDegPerS)).toBeCloseTo(0, 9);
  });

  test.each([1, 0.5])('a glance lands at head × gainMax × an eye-focus scale of %d', (scale) => {
    expect(createHead(0.5, scale)(30, 90)).toBeCloseTo(90 * scale, 6);
  });

  test('aiming after a glance runs at gainMin in both directions', () => {
    const turnHead = createHead(0.5);
    const viewDeg = turnHead(30, FAST_DEG_PER_S);
    expect(turnHead(33, SLOW_DEG_PER_S) - viewDeg).toBeCloseTo(3, 6);
    expect(turnHead(28, SLOW_DEG_PER_S) - viewDeg).toBeCloseTo(-2, 6);
  });

  test('tremor halfway through a slow return does not move the view', () => {
    const turnHead = createHead(0.5);
    turnHead(30, FAST_DEG_PER_S);
    const viewDeg = turnHead(15, SLOW_DEG_PER_S);
    for (let cycleIndex = 0; cycleIndex < 100; cycleIndex++) {
      turnHead(15.1, 1);
      turnHead(15, 1);
    }
    expect(turnHead(15.1, 1) - viewDeg).toBeCloseTo(0.1, 6);
  });

  test('the gain of a slow return decays past the center, and ends if the head stops there', () => {
    const measureGainPastCenter = (startDeg: number, crossingDegPerS: number) => {
      const turnHead = createHead(0.5);
      turnHead(30, FAST_DEG_PER_S);
      turnHead(0, SLOW_DEG_PER_S);
      return turnHead(startDeg, crossingDegPerS) - turnHead(startDeg - 1, SLOW_DEG_PER_S);
    };
    expect(measureGainPastCenter(-0.1, SLOW_DEG_PER_S)).toBeGreaterThan(2.5);
    expect(measureGainPastCenter(-20, SLOW_DEG_PER_S)).toBeLessThan(1.1);
    expect(measureGainPastCenter(-0.1, 0.1)).toBeLessThan(1.1);
  });
});
