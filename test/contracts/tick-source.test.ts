import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createTimerTickSource } from '@/dev/stand-ins/timer-tick-source';
import { createTickSource } from '@/lib/platform/tick-source';

import { describeContract } from './describe-contract';
import { createFakeTickTimerModule } from './fakes/tick-timer-module';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describeContract(
  'TickSource',
  {
    production: () => createTickSource(createFakeTickTimerModule()),
    standIn: () => createTimerTickSource(),
  },
  (setUp) => {
    it('reads its clock in seconds', () => {
      const [tickSource] = setUp();
      const startTimeS = tickSource.getTimeS();
      vi.advanceTimersByTime(1500);
      expect(tickSource.getTimeS() - startTimeS).toBeCloseTo(1.5);
    });

    it.each([60, 120, 240])('stamps each tick at %i Hz with its firing time', (rateHz) => {
      const [tickSource] = setUp();
      const startTimeS = tickSource.getTimeS();
      const tickTimesS: number[] = [];
      tickSource.start(rateHz, (tickTimeS) => tickTimesS.push(tickTimeS));
      vi.advanceTimersByTime(1003);

      expect(tickTimesS).toHaveLength(rateHz);
      for (const [index, tickTimeS] of tickTimesS.entries()) {
        expect(tickTimeS - startTimeS).toBeCloseTo((index + 1) / rateHz, 6);
      }
    });

    it('releases its timer when stopped from inside a tick', () => {
      const [tickSource] = setUp();
      const onTick = vi.fn((): void => stopTicks());
      const stopTicks = tickSource.start(240, onTick);
      vi.advanceTimersByTime(100);

      expect(onTick).toHaveBeenCalledOnce();
      expect(vi.getTimerCount()).toBe(0);
    });

    it('restarts at another rate', () => {
      const [tickSource] = setUp();
      const onTick = vi.fn();
      const stopTicks = tickSource.start(240, onTick);
      stopTicks();
      tickSource.start(60, onTick);
      vi.advanceTimersByTime(110);

      expect(onTick).toHaveBeenCalledTimes(6);
    });
  },
);
