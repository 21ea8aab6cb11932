import type { SpeedSample } from '@/lib/session/live-stats-store';

const BIN_COUNT = 49;
const BLUR_KERNEL = [1, 6, 15, 20, 15, 6, 1];
const BLUR_RADIUS = (BLUR_KERNEL.length - 1) / 2;

/**
 * Returns heights from 0 to 1, evenly spaced from speed 0 to `maxDegPerS`; the last bin takes all
 * higher speeds. The scale is compressed, or the time at rest would hide every turn.
 */
export function computeSpeedHistogram(
  history: readonly SpeedSample[],
  maxDegPerS: number,
): number[] {
  const counts = new Array<number>(BIN_COUNT).fill(0);
  for (const { speedDegPerS } of history) {
    const binIndex = Math.round(Math.min(1, speedDegPerS / maxDegPerS) * (BIN_COUNT - 1));
    counts[binIndex] = (counts[binIndex] ?? 0) + 1;
  }

  const logCounts = counts.map(Math.log1p);
  const heights = logCounts.map((logCount, binIndex) =>
    BLUR_KERNEL.reduce(
      (sum, weight, offset) =>
        sum + weight * (logCounts[binIndex + offset - BLUR_RADIUS] ?? logCount),
      0,
    ),
  );
  const maxHeight = Math.max(...heights, Number.MIN_VALUE);
  return heights.map((height) => Math.sqrt(height / maxHeight));
}
