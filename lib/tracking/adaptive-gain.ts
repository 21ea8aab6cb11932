import { DriftCorrection } from './drift-correction';
import type { GainTick } from './gain-tick';
import { clamp } from './math';
import { MAX_PITCH_DEG, MAX_YAW_ROLL_DEG } from './output-mapping';
import { applyRatioBounds } from './ratio-bounds';
import { ReturnGain } from './return-gain';
import type { Vector3 } from './types';

// Empirical. A return is reported once it has moved the view this far within about this time.
const MIN_REPORTED_RETURN_DEG = 0.75;
const RETURN_WINDOW_S = 0.2;

/** The view angle of one axis: the sum of the head's steps, each times the gain of its tick. */
class ViewAxis {
  /** Leaky sum of the view movement that the ratio bounds and the return gain caused. */
  recentReturnDeg = 0;
  private headDeg = 0;
  private viewDeg = 0;
  private readonly returnGain = new ReturnGain();
  private readonly driftCorrection = new DriftCorrection();

  constructor(private readonly outputLimitDeg: number) {}

  followHead(headDeg: number, tick: GainTick): number {
    this.recentReturnDeg *= Math.exp(-tick.intervalS / RETURN_WINDOW_S);
    this.viewDeg =
      tick.params.recenterAssistStrength > 0
        ? this.addAssistedStep(headDeg, tick)
        : this.addPlainStep(headDeg, tick);
    this.headDeg = headDeg;
    return this.viewDeg;
  }

  private addPlainStep(headDeg: number, tick: GainTick): number {
    // Anti-windup: drift must not accumulate behind the output clamp, where the view is frozen.
    const limitDeg = Math.max(this.outputLimitDeg, tick.params.gainMax * Math.abs(headDeg));
    return clamp(this.viewDeg + tick.gain * (headDeg - this.headDeg), -limitDeg, limitDeg);
  }

  private addAssistedStep(headDeg: number, tick: GainTick): number {
    const stepDeg = headDeg - this.headDeg;
    const gain = this.returnGain.computeGain(this.viewDeg, this.headDeg, stepDeg, tick);
    const summedDeg = this.viewDeg + gain * stepDeg;
    const correctedDeg =
      summedDeg + this.driftCorrection.computeCorrection(summedDeg, headDeg, stepDeg, tick);
    const boundedDeg = applyRatioBounds(correctedDeg, headDeg, tick.params);
    this.recentReturnDeg += (gain - tick.gain) * stepDeg + boundedDeg - correctedDeg;
    return boundedDeg;
  }
}

/**
 * Maps head angles to view angles. The sum of steps alone loses the center: out fast and back
 * slowly leaves the view turned with the head straight. Recenter assist prevents that, and is off
 * at `recenterAssistStrength` 0. Head and view both start at 0.
 */
export class AdaptiveGain {
  private readonly yaw = new ViewAxis(MAX_YAW_ROLL_DEG);
  private readonly pitch = new ViewAxis(MAX_PITCH_DEG);
  private readonly roll = new ViewAxis(MAX_YAW_ROLL_DEG);

  /** Returns the view angles once the head has moved to `headDeg`. */
  followHead(headDeg: Vector3, tick: GainTick): Vector3 {
    return [
      this.yaw.followHead(headDeg[0], tick),
      this.pitch.followHead(headDeg[1], tick),
      this.roll.followHead(headDeg[2], tick),
    ];
  }

  isReturningToCenter(): boolean {
    return [this.yaw, this.pitch, this.roll].some(
      (axis) => Math.abs(axis.recentReturnDeg) > MIN_REPORTED_RETURN_DEG,
    );
  }
}
