import type { TickSource, Unsubscribe } from '@/lib/services';

const MAX_TICK_AGE_PERIODS = 2;

/** Calls `onTick` at `rateHz`, dropping stale ticks so that a stall never ends in a burst. */
export function startTickLoop(
  tickSource: TickSource,
  rateHz: number,
  onTick: (tickS: number) => void,
): Unsubscribe {
  const maxAgeS = MAX_TICK_AGE_PERIODS / rateHz;
  return tickSource.start(rateHz, (tickS) => {
    if (tickSource.getTimeS() - tickS <= maxAgeS) onTick(tickS);
  });
}
