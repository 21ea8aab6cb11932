import { mapValues } from 'es-toolkit';

const WINDOW_S = 1;
/** Rates change no faster than a player can read them. */
const UPDATE_INTERVAL_S = 0.25;

/** Turns cumulative counts into rates per second, over a sliding window of about WINDOW_S. */
export class RateMeter<Name extends string> {
  private readings: { timeS: number; totals: Record<Name, number> }[] = [];
  private rates: Record<Name, number> | null = null;

  /** Returns null until the first window is complete. */
  measureRates(timeS: number, totals: Record<Name, number>): Record<Name, number> | null {
    const latest = this.readings.at(-1);
    if (latest && timeS - latest.timeS < UPDATE_INTERVAL_S) return this.rates;

    const start = this.readings.findLast((reading) => timeS - reading.timeS >= WINDOW_S);
    if (start) {
      this.rates = mapValues(
        totals,
        (total, name) => (total - start.totals[name]) / (timeS - start.timeS),
      );
      this.readings = this.readings.slice(this.readings.indexOf(start));
    }
    this.readings.push({ timeS, totals });
    return this.rates;
  }
}
