import { WORKERS_PATH } from '@/dev/protocol';
import type { TickSource } from '@/lib/services';

/** A drift-free `TickSource` with a thread of its own, like the phone's native timer. */
export function createWorkerTickSource(): TickSource {
  const sharedRateHz = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(`${WORKERS_PATH}tick.worker.js`);
  worker.postMessage(sharedRateHz);

  function setRate(rateHz: number) {
    Atomics.store(sharedRateHz, 0, rateHz);
    Atomics.notify(sharedRateHz, 0);
  }

  return {
    getTimeS: () => performance.now() / 1000,
    start: (rateHz, onTick) => {
      worker.onmessage = ({ data: epochMs }: MessageEvent<number>) => {
        onTick((epochMs - performance.timeOrigin) / 1000);
      };
      setRate(rateHz);
      return () => {
        setRate(0);
        worker.onmessage = null;
      };
    },
  };
}
