import { noop, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import type { TickSource } from '@/lib/services';

import { startTickLoop } from './tick-loop';

test('after a 1 s stall, only the ticks within two periods are delivered', () => {
  const stalledSource: TickSource = {
    getTimeS: () => 1.001,
    start: (rateHz, onTick) => {
      for (const tickIndex of range(1, rateHz + 1)) onTick(tickIndex / rateHz);
      return noop;
    },
  };
  const tickTimesS: number[] = [];
  startTickLoop(stalledSource, 240, (tickS) => tickTimesS.push(tickS));
  expect(tickTimesS).toEqual([239 / 240, 1]);
});
