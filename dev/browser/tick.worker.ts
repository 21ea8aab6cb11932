/**
 * Receives one shared Int32Array, whose only element is the rate in Hz (0 pauses), and then posts
 * each tick's deadline in milliseconds since the epoch. `Atomics.wait` sleeps for fractions of a
 * millisecond, and is subject to neither the 4 ms timer clamp nor background throttling.
 */

/** After a longer suspension, as by a debugger or system sleep, the missed ticks are skipped. */
const MAX_BACKLOG_MS = 100;

function runTimer(sharedRateHz: Int32Array): never {
  let deadlineMs = performance.now();
  for (;;) {
    const rateHz = Atomics.load(sharedRateHz, 0);
    deadlineMs += 1000 / rateHz;
    const wakeReason = Atomics.wait(sharedRateHz, 0, rateHz, deadlineMs - performance.now());

    if (wakeReason === 'timed-out' && performance.now() - deadlineMs < MAX_BACKLOG_MS) {
      postMessage(performance.timeOrigin + deadlineMs);
    } else {
      deadlineMs = performance.now();
    }
  }
}

addEventListener('message', ({ data }: MessageEvent<Int32Array>) => runTimer(data));

export {};
