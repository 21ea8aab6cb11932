import { useRef } from 'react';

const MAX_TAP_INTERVAL_MS = 400;

/** Returns a press handler that calls `onDoubleTap` on the second of two quick presses. */
export function useDoubleTap(onDoubleTap: () => void): () => void {
  const firstTapMs = useRef(-Infinity);
  return () => {
    const nowMs = performance.now();
    const isSecondTap = nowMs - firstTapMs.current <= MAX_TAP_INTERVAL_MS;
    firstTapMs.current = isSecondTap ? -Infinity : nowMs;
    if (isSecondTap) onDoubleTap();
  };
}
