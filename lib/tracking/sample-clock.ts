import { MAX_SAMPLE_GAP_S } from './timing';

/** A shorter interval is a duplicate frame, and would turn noise into a very high velocity. */
const MIN_SAMPLE_INTERVAL_S = 0.003;
/** One second of samples. A longer window is steadier, and slower to follow a latency change. */
const OFFSET_WINDOW_LENGTH = 60;
/** A sample this much earlier than expected proves that the window holds delayed samples. */
const MAX_EARLY_ARRIVAL_S = 0.05;

/** `discontinuous` is the first sample, or the first after a gap, a clock jump or a restart. */
export type SampleOrder = 'continuous' | 'discontinuous' | 'outOfOrder';

/**
 * Relates the camera clock to the tick clock. Their offset, delivery latency included, is the
 * median of the recent `arrivalS - timeS`, so a burst of late samples does not shift it.
 */
export class SampleClock {
  /** Capture time of the newest sample that was not `outOfOrder`. */
  newestTimeS = -Infinity;
  private newestArrivalS = -Infinity;
  private readonly offsetWindowS = new Float64Array(OFFSET_WINDOW_LENGTH);
  private offsetCount = 0;
  private offsetS = 0;

  /** Classifies a sample and, unless it is `outOfOrder`, updates the offset from it. */
  registerSample(timeS: number, arrivalS: number): SampleOrder {
    const intervalS = timeS - this.newestTimeS;
    const isContinuous =
      Math.abs(intervalS) <= MAX_SAMPLE_GAP_S &&
      Math.abs(arrivalS - this.newestArrivalS) <= MAX_SAMPLE_GAP_S;
    if (isContinuous && intervalS < MIN_SAMPLE_INTERVAL_S) return 'outOfOrder';

    const offsetS = arrivalS - timeS;
    if (!isContinuous || offsetS < this.offsetS - MAX_EARLY_ARRIVAL_S) this.offsetCount = 0;
    this.offsetWindowS[this.offsetCount++ % OFFSET_WINDOW_LENGTH] = offsetS;
    const sortedOffsetsS = this.offsetWindowS.slice(0, this.offsetCount).sort();
    this.offsetS = sortedOffsetsS[Math.floor((sortedOffsetsS.length - 1) / 2)] ?? offsetS;
    this.newestTimeS = timeS;
    this.newestArrivalS = arrivalS;
    return isContinuous ? 'continuous' : 'discontinuous';
  }

  /** Returns the capture time of a sample that would typically arrive at `tickS`. */
  convertToCameraTime(tickS: number): number {
    return tickS - this.offsetS;
  }
}
