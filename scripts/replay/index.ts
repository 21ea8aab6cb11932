/** Plays a trace through the tracking pipeline and prints each tick. See docs/replay.md. */
import { pipeline as pipeStreams } from 'node:stream/promises';

import { replayTrace } from '@/dev/motion/replay-trace';
import { DEFAULT_PARAMS } from '@/lib/tracking/params';
import { TrackingPipeline } from '@/lib/tracking/pipeline';

import { readParams, readTrace } from './input';
import { parseOptions } from './options';
import { formatTicks, sendTicks } from './output';

async function runReplay(): Promise<void> {
  const { tracePath, paramsPath, rateHz, endpoint } = parseOptions(process.argv.slice(2));
  const params = paramsPath === undefined ? DEFAULT_PARAMS : readParams(paramsPath);
  const { rows, droppedRowCount } = readTrace(tracePath);
  if (droppedRowCount > 0) {
    const rowCount = rows.length + droppedRowCount;
    console.error(`replay: dropped ${droppedRowCount} of ${rowCount} rows with a non-finite value`);
  }

  const ticks = replayTrace(rows, new TrackingPipeline(params), rateHz);
  await pipeStreams(endpoint ? sendTicks(ticks, endpoint) : formatTicks(ticks), process.stdout);
}

runReplay().catch((error: unknown) => {
  const { code, message } = error as NodeJS.ErrnoException;
  // The reader, such as `head`, closed the pipe.
  if (code === 'EPIPE') return;
  console.error(`replay: ${message.replaceAll(/\s+/g, ' ')}`);
  process.exitCode = 1;
});
