import { expect, test } from 'vitest';

import { EyeFocus, readEyeLook } from './eye-focus';
import { DEFAULT_PARAMS } from './params';
import { NEUTRAL_EYES } from './types';

const PARAMS = { ...DEFAULT_PARAMS, eyeFocusEnabled: true, eyeFocusGainScale: 0.6 };

/** Both eyes look down by `lookDown`, so the deviation from a zero baseline is half of it. */
function holdLook(focus: EyeFocus, lookDown: number, durationMs: number, eyeBlinkLeft = 0) {
  const eyes = {
    ...NEUTRAL_EYES,
    eyeLookDownLeft: lookDown,
    eyeLookDownRight: lookDown,
    eyeBlinkLeft,
  };
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) focus.updateState(eyes, 0.02);
  return focus;
}

const createFreeEyes = () => new EyeFocus([0, 0, 0, 0]);
const createFocusedEyes = () => holdLook(createFreeEyes(), 0, 1000);

test('the look is in minus out and up minus down, for each eye', () => {
  const eyes = {
    ...NEUTRAL_EYES,
    eyeLookInLeft: 0.1,
    eyeLookDownLeft: 0.2,
    eyeLookOutRight: 0.3,
    eyeLookUpRight: 0.4,
  };
  expect(readEyeLook(eyes)).toEqual([0.1, -0.2, -0.3, 0.4]);
});

test('focus needs a deviation below 0.15 for 150 ms', () => {
  expect(holdLook(createFreeEyes(), 0.29, 140).isFocused).toBe(false);
  expect(holdLook(createFreeEyes(), 0.29, 160).isFocused).toBe(true);
  expect(holdLook(createFreeEyes(), 0.31, 1000).isFocused).toBe(false);
});

test('focus ends only above a deviation of 0.2', () => {
  expect(holdLook(createFocusedEyes(), 0.39, 1000).isFocused).toBe(true);
  expect(holdLook(createFocusedEyes(), 0.41, 20).isFocused).toBe(false);
});

test('a blink and its recovery hold the state', () => {
  const focus = holdLook(createFocusedEyes(), 0.8, 200, 1);
  expect(holdLook(focus, 0.8, 100).isFocused).toBe(true);
  expect(holdLook(focus, 0.8, 100).isFocused).toBe(false);
});

test('the baseline is the last open-eyed look, and deviation is measured from it', () => {
  const focus = holdLook(holdLook(createFreeEyes(), 0.5, 500), 0.9, 100, 1);
  expect(focus.captureBaseline()).toEqual([0, -0.5, 0, -0.5]);
  expect(holdLook(focus, 0.5, 400).isFocused).toBe(true);
});

test('the gain scale ramps to eyeFocusGainScale, and only when enabled', () => {
  const focus = holdLook(createFreeEyes(), 0, 160);
  expect(focus.getGainScale(PARAMS)).toBeGreaterThan(0.8);
  expect(holdLook(focus, 0, 1000).getGainScale(PARAMS)).toBeCloseTo(0.6, 6);
  expect(focus.getGainScale({ ...PARAMS, eyeFocusEnabled: false })).toBe(1);
});
