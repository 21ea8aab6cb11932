import { sortBy } from 'es-toolkit';

import { DEFAULT_SEND_RATE_HZ } from '@/lib/connection/target';
import { DEFAULT_PARAMS, type TuningParams } from '@/lib/tracking/params';
import { TrackingPipeline } from '@/lib/tracking/pipeline';
import type { PipelineTelemetry, Pose } from '@/lib/tracking/types';

import type { TraceRow } from './parse-trace';

/** Times in a trace are rounded, so a tick this far past the last arrival still counts. */
const END_TOLERANCE_S = 1e-6;

/** With these, the view is the filtered head pose. */
export const UNIT_GAIN = { gainMin: 1, gainMax: 1, translationGain: 1, recenterAssistStrength: 0 };

export interface ReplayTick extends PipelineTelemetry {
  /** On the arrival clock. */
  timeS: number;
  pose: Pose;
}

/**
 * Runs `pipeline` on a simulated clock from the first arrival to the last; a tick sees only the
 * samples that have arrived. Lazy, so the caller can act on `pipeline` between two ticks.
 */
export function* replayTrace(
  rows: readonly TraceRow[],
  pipeline: TrackingPipeline,
  rateHz: number = DEFAULT_SEND_RATE_HZ,
): Generator<ReplayTick> {
  const queue = sortBy(rows, ['arrivalS']);
  const startS = queue[0]?.arrivalS ?? Infinity;
  const endS = queue.at(-1)?.arrivalS ?? -Infinity;

  let rowIndex = 0;
  for (let tickIndex = 0; ; tickIndex++) {
    const elapsedS = tickIndex / rateHz;
    if (elapsedS > endS - startS + END_TOLERANCE_S) return;
    const timeS = startS + elapsedS;
    for (let row = queue[rowIndex]; row && row.arrivalS <= timeS; row = queue[++rowIndex]) {
      pipeline.pushSample(row.sample, row.arrivalS);
    }
    yield { timeS, pose: pipeline.computePose(timeS), ...pipeline.getTelemetry() };
  }
}

/** Returns every tick of a new pipeline whose parameters are the defaults with `overrides`. */
export function collectTicks(
  rows: readonly TraceRow[],
  overrides: Partial<TuningParams> = {},
  rateHz?: number,
): ReplayTick[] {
  return [...replayTrace(rows, new TrackingPipeline({ ...DEFAULT_PARAMS, ...overrides }), rateHz)];
}
