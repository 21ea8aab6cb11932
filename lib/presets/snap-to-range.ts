import { clamp, round } from 'es-toolkit';

import type { NumericRange } from '@/lib/tracking/params';

/** Returns the nearest step within `range`, free of floating-point residue. */
export function snapToRange(value: number, { min, max, step }: NumericRange): number {
  return clamp(round(Math.round(value / step) * step, 6), min, max);
}
