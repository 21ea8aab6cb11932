import { createTimerTickSource } from '@/dev/stand-ins/timer-tick-source';
import type { Unsubscribe } from '@/lib/services';
import type { TickTimerEvents, TickTimerModule } from '@/modules/tracking/tick-timer-module';

import { createFakeEmitter } from './emitter';

/** Models TickTimerModule.swift. Each event reaches JavaScript 1 ms after its tick. */
export function createFakeTickTimerModule(): TickTimerModule {
  const { addListener, sendEvent } = createFakeEmitter<TickTimerEvents>();
  const timer = createTimerTickSource();
  let stopTimer: Unsubscribe | undefined;

  return {
    addListener,
    getTimeS: timer.getTimeS,
    start: (periodS) => {
      stopTimer = timer.start(1 / periodS, (timeS) => {
        setTimeout(() => sendEvent('onTimerTick', { timeS }), 1);
      });
    },
    stop: () => stopTimer?.(),
  };
}
