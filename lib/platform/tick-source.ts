import { once } from 'es-toolkit';

import type { TickSource } from '@/lib/services';
import type { TickTimerModule } from '@/modules/tracking/tick-timer-module';

export function createTickSource(tickTimer: TickTimerModule): TickSource {
  return {
    getTimeS: () => tickTimer.getTimeS(),

    start: (rateHz, onTick) => {
      const subscription = tickTimer.addListener('onTimerTick', ({ timeS }) => onTick(timeS));
      tickTimer.start(1 / rateHz);

      return once(() => {
        subscription.remove();
        tickTimer.stop();
      });
    },
  };
}
