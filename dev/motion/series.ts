import { meanBy } from 'es-toolkit';

import type { Pose } from '@/lib/tracking/types';

import type { ReplayTick } from './replay-trace';

/** One value over time, in time order. */
export type Series = { timeS: number; value: number }[];

export function selectViewSeries(
  ticks: readonly ReplayTick[],
  field: keyof Pose = 'yawDeg',
): Series {
  return ticks.map(({ timeS, pose }) => ({ timeS, value: pose[field] }));
}

/** Returns the items from `startS` up to, but not including, `endS`. */
export function selectRange<Item extends { timeS: number }>(
  items: readonly Item[],
  startS: number,
  endS = Infinity,
): Item[] {
  return items.filter(({ timeS }) => timeS >= startS && timeS < endS);
}

/** Returns the first value at or after `timeS`; NaN if there is none. */
export function findValueAt(series: Series, timeS: number): number {
  return series.find((point) => point.timeS >= timeS)?.value ?? NaN;
}

/** Returns each value minus the one `stride` points before it. */
export function computeDifferences(series: Series, stride = 1): Series {
  return series
    .slice(stride)
    .map(({ timeS, value }, index) => ({ timeS, value: value - (series[index]?.value ?? NaN) }));
}

/** NaN for an empty series. */
export function computeRms(series: Series): number {
  return Math.sqrt(meanBy(series, ({ value }) => value ** 2));
}

/** Returns the largest magnitude; NaN for an empty series. */
export function computePeak(series: Series): number {
  return series.reduce((peak, { value }) => Math.max(peak, Math.abs(value)), series[0] ? 0 : NaN);
}
