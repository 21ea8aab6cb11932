import type { TickSource } from '@/lib/services';

/**
 * A drift-free `TickSource` on `setTimeout` and `performance.now`, for Node and for fake timers.
 * Browsers clamp nested timeouts to 4 ms, so the page uses `createWorkerTickSource`.
 */
export function createTimerTickSource(): TickSource {
  return {
    getTimeS: () => performance.now() / 1000,
    start: (rateHz, onTick) => {
      const startMs = performance.now();
      let timeout: ReturnType<typeof setTimeout>;

      function scheduleTick(tickIndex: number) {
        const deadlineMs = startMs + (1000 * tickIndex) / rateHz;
        const delayMs = Math.max(0, Math.ceil(deadlineMs - performance.now()));
        timeout = setTimeout(() => {
          // Scheduled first, so that `onTick` can cancel it.
          scheduleTick(tickIndex + 1);
          onTick(deadlineMs / 1000);
        }, delayMs);
      }

      scheduleTick(1);
      return () => clearTimeout(timeout);
    },
  };
}
