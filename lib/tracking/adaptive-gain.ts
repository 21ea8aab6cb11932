import { DriftCorrection } from './drift-correction';
import type { GainTick } from './gain-tick';
import { clamp } from './math';
import { MAX_PITCH_DEG, MAX_YAW_ROLL_DEG } from './output-mapping';
import { applyRatioBounds } from './ratio-bounds';
import { ReturnGain } from './return-gain';
import { ReturnIndicator } from './return-indicator';
import type { Vector3 } from './types';

/** The share by which a step may differ from the gain curve's unnoticed. Empirical. */
const OVERRIDE_TOLERANCE = 0.6;

/** The view angle of one axis: the sum of the head's steps, each times the gain of its tick. */
class ViewAxis {
  /** How far the ratio bounds and the return gain noticeably changed the last step, if inward. */
  overrideDeg = 0;
  private headDeg = 0;
  private viewDeg = 0;
  private readonly returnGain = new ReturnGain();
  private readonly driftCorrection = new DriftCorrection();

  constructor(private readonly outputLimitDeg: number) {}

  followHead(headDeg: number, tick: GainTick): number {
    this.overrideDeg = 0;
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
    const correctionDeg = this.driftCorrection.computeCorrection(summedDeg, headDeg, stepDeg, tick);
    const boundedDeg = applyRatioBounds(summedDeg + correctionDeg, headDeg, tick.params);

    if (stepDeg * headDeg < 0) {
      const curveStepDeg = tick.gain * stepDeg;
      const differenceDeg = Math.abs(boundedDeg - correctionDeg - this.viewDeg - curveStepDeg);
      this.overrideDeg = Math.max(0, differenceDeg - OVERRIDE_TOLERANCE * Math.abs(curveStepDeg));
    }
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
  private readonly returnIndicator = new ReturnIndicator();

  /** Returns the view angles once the head has moved to `headDeg`. */
  followHead(headDeg: Vector3, tick: GainTick): Vector3 {
    const { yaw, pitch, roll } = this;
    const viewDeg: Vector3 = [
      yaw.followHead(headDeg[0], tick),
      pitch.followHead(headDeg[1], tick),
      roll.followHead(headDeg[2], tick),
    ];
    const overrideDeg = yaw.overrideDeg + pitch.overrideDeg + roll.overrideDeg;
    this.returnIndicator.recordOverride(overrideDeg, tick.intervalS);
    return viewDeg;
  }

  isReturningToCenter(): boolean {
    return this.returnIndicator.isActive;
  }
}
