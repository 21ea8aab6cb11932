import { computeDecay } from './math';

// All empirical.
const WINDOW_S = 0.2;
const ENTER_DEG = 1;
const EXIT_DEG = 0.4;
/** Limits how long the indication outlasts a fast return. */
const MAX_SUM_DEG = 1.5;

/** Decides, without flicker, whether to tell the player that recenter assist overrides the gain. */
export class ReturnIndicator {
  isActive = false;
  private leakySumDeg = 0;

  /** `overrideDeg` is the view movement in `intervalS` that the gain curve does not explain. */
  recordOverride(overrideDeg: number, intervalS: number): void {
    const retainedDeg = this.leakySumDeg * computeDecay(intervalS, WINDOW_S);
    this.leakySumDeg = Math.min(MAX_SUM_DEG, retainedDeg + overrideDeg);
    this.isActive = this.leakySumDeg > (this.isActive ? EXIT_DEG : ENTER_DEG);
  }
}
