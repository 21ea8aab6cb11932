import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { readModuleSources } from './module-sources';
import { findModuleErrors } from './native-modules';

describe('findModuleErrors', () => {
  it.each([
    ['arSession.pause()', 'arSession.pause(', 'syntax error'],
    ['"OwlturnStore"', '"Store"', 'No Swift module is named OwlturnStore'],
    ['Function("getTimeS")', 'Function("now")', 'OwlturnTickTimer: Swift lacks Function getTimeS'],
    ['Function("stop")', 'AsyncFunction("stop")', 'TypeScript lacks AsyncFunction stop'],
    ['"onTimerTick"', '"onTick"', 'Swift lacks Events onTimerTick'],
    ['sendEvent("onFaceFrame"', 'sendEvent("onFrame"', 'sends the undeclared event onFrame'],
    ['sendEvent("onFaceFailure"', 'print("onFaceFailure"', 'never sends onFaceFailure'],
    ['"isTracked"', '"tracked"', 'never serializes isTracked'],
    ['"eyeBlinkLeft"', '"eyeBlink_L"', 'never serializes eyeBlinkLeft'],
    ['"userCancelled"', '"userCanceled"', 'never serializes userCancelled'],
  ])('detects %s changed to %s in the Swift', (original, replacement, expectedMessage) => {
    const swiftSources = mapValues(readModuleSources('.swift'), (source) =>
      source.replaceAll(original, replacement),
    );
    expect(findModuleErrors(swiftSources, readModuleSources('-module.ts'))).toContainEqual(
      expect.stringContaining(expectedMessage),
    );
  });
});
