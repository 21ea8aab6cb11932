import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getFreeEyeLook } from '@/dev/head/eye-motion';
import { EyeFocus } from '@/lib/tracking/eye-focus';
import { NEUTRAL_EYES } from '@/lib/tracking/types';

test.each(range(30, 36))('focus follows the switch after a recenter at frame %i', (frameIndex) => {
  const eyeFocus = new EyeFocus([0, 0, 0, 0]);
  function recordFocus(frameCount: number, areEyesFocused: boolean) {
    return range(frameCount).map((index) => {
      const look = areEyesFocused ? {} : getFreeEyeLook(index / 60);
      eyeFocus.updateState({ ...NEUTRAL_EYES, ...look }, 1 / 60);
      return eyeFocus.isFocused;
    });
  }

  recordFocus(frameIndex, false);
  eyeFocus.captureBaseline();

  expect(recordFocus(60, true).slice(15)).not.toContain(false);
  expect(recordFocus(60, false).slice(15)).not.toContain(true);
});
