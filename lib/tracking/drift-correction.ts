import type { GainTick } from './gain-tick';
import { clamp, computeDecay, computeRamp } from './math';

// All empirical.
/** Time constant of the leaky sum that measures an axis's net displacement. */
const DISPLACEMENT_WINDOW_S = 0.6;
/** Between these net displacements, a movement changes from a nod into a turn. */
const MIN_TURN_DEG = 2;
const FULL_TURN_DEG = 10;
/** The gain curve's blend factor from which the correction has its full strength. */
const FULL_CORRECTION_BLEND = 0.5;
/** The drift from nodding that gets the full correction. */
const FULL_NOD_DRIFT_DEG = 6;

/**
 * The part of recenter assist that removes drift on one axis while the head moves fast. A turn is
 * pulled toward head angle × `gainMax`, so the same glance lands at the same view angle. A nod or
 * a shake is pulled toward no net effect. Each correction is at most `recenterAssistStrength` ×
 * the view's own step, so it never reverses the view, and a slow or still head gets none.
 */
export class DriftCorrection {
  private displacementDeg = 0;
  /** The view movement that gain above `gainMin` has added since the last turn. */
  private nodDriftDeg = 0;

  /** Returns the angle to add to `viewDeg`. Both angles already include the head's `stepDeg`. */
  computeCorrection(viewDeg: number, headDeg: number, stepDeg: number, tick: GainTick): number {
    this.displacementDeg =
      this.displacementDeg * computeDecay(tick.intervalS, DISPLACEMENT_WINDOW_S) + stepDeg;
    if (tick.curveBlend === 0) return 0;

    const { params, gain, eyeFocusScale } = tick;
    const speedWeight = computeRamp(tick.curveBlend, 0, FULL_CORRECTION_BLEND);
    const limitDeg = params.recenterAssistStrength * speedWeight * Math.abs(gain * stepDeg);
    const turnWeight = computeRamp(Math.abs(this.displacementDeg), MIN_TURN_DEG, FULL_TURN_DEG);

    const turnErrorDeg = headDeg * params.gainMax * eyeFocusScale - viewDeg;
    const turnCorrectionDeg = turnWeight * clamp(turnErrorDeg, -limitDeg, limitDeg);

    const nodWeight = (1 - turnWeight) ** 2;
    const maxNodDriftDeg = nodWeight * FULL_NOD_DRIFT_DEG;
    const excessDeg = (gain - params.gainMin * eyeFocusScale) * stepDeg;
    const nodDriftDeg = clamp(this.nodDriftDeg + excessDeg, -maxNodDriftDeg, maxNodDriftDeg);
    const nodCorrectionDeg = -nodDriftDeg * Math.min(1, limitDeg / FULL_NOD_DRIFT_DEG);
    this.nodDriftDeg = nodDriftDeg + nodCorrectionDeg;
    return turnCorrectionDeg + nodCorrectionDeg;
  }
}
