import type { TickSource } from '@/lib/services';

/**
 * A drift-free `TickSource` on `setTimeout` and `performance.now`, for Node and for fake timers.
 * Browsers clamp nested timeouts to 4 ms, so the page uses `createWorkerTickSource`.
 */
export function createTimerTickSource(): TickSource {
  const getTimeS = () => performance.now() / 1000;

  return {
    getTimeS,
    start: (rateHz, onTick) => {
      const startTimeS = getTimeS();
      let timeout: ReturnType<typeof setTimeout>;

      function scheduleTick(tickIndex: number) {
        const tickTimeS = startTimeS + tickIndex / rateHz;
        const delayMs = Math.max(0, Math.ceil((tickTimeS - getTimeS()) * 1000));
        timeout = setTimeout(() => {
          // Scheduled first, so that `onTick` can cancel it.
          scheduleTick(tickIndex + 1);
          onTick(tickTimeS);
        }, delayMs);
      }

      scheduleTick(1);
      return () => clearTimeout(timeout);
    },
  };
}
