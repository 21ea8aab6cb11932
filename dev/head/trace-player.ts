import type { TraceRow } from '@/dev/motion/parse-trace';
import { CAMERA_RATE_HZ } from '@/dev/motion/sample-motion';
import type { RawFaceSample } from '@/lib/tracking/types';

/** Yields the first tracked pose for `stillS`, then `rows` in a loop, on a clock that starts at 0. */
function* generateRows(rows: readonly TraceRow[], stillS: number): Generator<TraceRow, undefined> {
  const firstRow = rows[0];
  if (!firstRow) return;

  const { sample: stillSample } = rows.find(({ sample }) => sample.tracked) ?? firstRow;
  let startS = 0;
  for (; startS < stillS; startS += 1 / CAMERA_RATE_HZ) {
    yield { sample: { ...stillSample, timeS: startS }, arrivalS: startS };
  }

  const lastArrivalS = rows.reduce((maxS, { arrivalS }) => Math.max(maxS, arrivalS), -Infinity);
  for (; ; startS += lastArrivalS - firstRow.arrivalS + 1 / CAMERA_RATE_HZ) {
    for (const { sample, arrivalS } of rows) {
      yield {
        sample: { ...sample, timeS: startS + sample.timeS - firstRow.sample.timeS },
        arrivalS: startS + arrivalS - firstRow.arrivalS,
      };
    }
  }
}

/** Returns a function that takes the samples that have arrived by `elapsedS`, each one once. */
export function createTracePlayer(
  rows: readonly TraceRow[],
  stillS: number,
): (elapsedS: number) => RawFaceSample[] {
  const iterator = generateRows(rows, stillS);
  let nextRow = iterator.next().value;

  return (elapsedS) => {
    const samples: RawFaceSample[] = [];
    while (nextRow && nextRow.arrivalS <= elapsedS) {
      samples.push(nextRow.sample);
      nextRow = iterator.next().value;
    }
    return samples;
  };
}
