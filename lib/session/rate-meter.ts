import { mapValues } from 'es-toolkit';

const WINDOW_S = 1;

/** Turns cumulative counts into rates per second, over consecutive windows of WINDOW_S. */
export class RateMeter<Name extends string> {
  private windowStart: { timeS: number; totals: Record<Name, number> } | null = null;
  private rates: Record<Name, number> | null = null;

  /** Returns the rates of the latest complete window, or null before the first one ends. */
  measureRates(timeS: number, totals: Record<Name, number>): Record<Name, number> | null {
    const start = (this.windowStart ??= { timeS, totals });
    const elapsedS = timeS - start.timeS;
    if (elapsedS >= WINDOW_S) {
      this.rates = mapValues(totals, (total, name) => (total - start.totals[name]) / elapsedS);
      this.windowStart = { timeS, totals };
    }
    return this.rates;
  }
}
