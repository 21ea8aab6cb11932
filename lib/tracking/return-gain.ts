import type { GainTick } from './gain-tick';
import { clamp, computeDecay, computeRamp, interpolate } from './math';
import { UPPER_BOUND_FACTOR } from './ratio-bounds';

// All empirical.
/** The view/head ratio, as a multiple of `gainMax`, from which the gain rises. */
const ONSET_FACTOR = 1.05;
/** How much outward movement can be retraced at the curve's gain. */
const MAX_BACKLASH_DEG = 1;
/** The distance over which the raised gain must act for most of it to carry past the center. */
const CARRY_RISE_DEG = 5;
const CARRY_DECAY_S = 0.5;
/** Below this speed the carried gain shrinks in proportion, so that it ends when the head stops. */
const CARRY_SPEED_DEG_PER_S = 8;

/**
 * Softens the upper ratio bound on one axis, because a hard bound is felt as a gain step. Moving
 * inward, the gain rises to the bound's own ratio as the view nears it. Past the center, that extra
 * gain decays.
 */
export class ReturnGain {
  /** Without backlash, noise would move a held view inward at a higher gain than outward. */
  private backlashDeg = 0;
  /** The recent weight of the raised gain, from -1 to 1, signed like the movement that had it. */
  private carriedWeight = 0;

  /** Returns the gain for the head's step, `stepDeg`. Both angles are those before the step. */
  computeGain(viewDeg: number, headDeg: number, stepDeg: number, tick: GainTick): number {
    const { gainMax } = tick.params;
    const maxWeight = tick.speedDegPerS / CARRY_SPEED_DEG_PER_S;
    this.carriedWeight = clamp(this.carriedWeight, -maxWeight, maxWeight);
    const weight =
      stepDeg * headDeg < 0
        ? this.moveInward(stepDeg, viewDeg / (headDeg * gainMax))
        : this.moveOutward(stepDeg, tick.intervalS);
    return interpolate(tick.gain, UPPER_BOUND_FACTOR * gainMax, weight);
  }

  private moveInward(stepDeg: number, ratioFactor: number): number {
    const distanceDeg = Math.abs(stepDeg);
    const retracedDeg = Math.min(distanceDeg, this.backlashDeg);
    this.backlashDeg -= retracedDeg;
    const weight =
      computeRamp(ratioFactor, ONSET_FACTOR, UPPER_BOUND_FACTOR) * (1 - retracedDeg / distanceDeg);
    const riseFraction = Math.min(1, distanceDeg / CARRY_RISE_DEG);
    this.carriedWeight = interpolate(this.carriedWeight, Math.sign(stepDeg) * weight, riseFraction);
    return weight;
  }

  private moveOutward(stepDeg: number, intervalS: number): number {
    this.backlashDeg = Math.min(MAX_BACKLASH_DEG, this.backlashDeg + Math.abs(stepDeg));
    this.carriedWeight *= computeDecay(intervalS, CARRY_DECAY_S);
    // A head that reversed before the center moves against the carried weight's sign.
    return Math.max(0, Math.sign(stepDeg) * this.carriedWeight);
  }
}
