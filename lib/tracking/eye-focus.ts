import { computeDecay, interpolate } from './math';
import type { TuningParams } from './params';
import type { EyeCoefficients, EyeLook } from './types';

const ENTER_DEVIATION = 0.15;
const ENTER_DURATION_S = 0.15;

// The rest are empirical.
const EXIT_DEVIATION = 0.2;
const BLINK_THRESHOLD = 0.5;
/** A blink pulls the reported look downward, which recovers later than the eyelid does. */
const BLINK_RECOVERY_S = 0.15;
/** Time constant of the filter on the look that becomes the baseline. */
const LOOK_LAG_S = 0.05;
/** Time constant with which the gain scale follows the state. */
const SCALE_RAMP_S = 0.06;

export function readEyeLook(eyes: EyeCoefficients): EyeLook {
  return [
    eyes.eyeLookInLeft - eyes.eyeLookOutLeft,
    eyes.eyeLookUpLeft - eyes.eyeLookDownLeft,
    eyes.eyeLookInRight - eyes.eyeLookOutRight,
    eyes.eyeLookUpRight - eyes.eyeLookDownRight,
  ];
}

function computeDeviation(look: EyeLook, baseline: EyeLook): number {
  const left = Math.abs(look[0] - baseline[0]) + Math.abs(look[1] - baseline[1]);
  const right = Math.abs(look[2] - baseline[2]) + Math.abs(look[3] - baseline[3]);
  return (left + right) / 4;
}

function interpolateLooks(from: EyeLook, to: EyeLook, fraction: number): EyeLook {
  return [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
    interpolate(from[2], to[2], fraction),
    interpolate(from[3], to[3], fraction),
  ];
}

/**
 * The eyes are focused once their mean absolute deviation from the baseline has stayed below 0.15
 * for 150 ms, and until it exceeds 0.2. The baseline is the look at the last recenter, because real
 * eyes rest far from zero. A blink holds the state.
 */
export class EyeFocus {
  isFocused = false;
  private openDurationS = Infinity;
  private steadyDurationS = 0;
  /** Follows `isFocused`, from 0 to 1. */
  private focusWeight = 0;
  private filteredLook: EyeLook | null = null;

  constructor(private baseline: EyeLook) {}

  updateState(eyes: EyeCoefficients, intervalS: number): void {
    const isBlinking = Math.max(eyes.eyeBlinkLeft, eyes.eyeBlinkRight) >= BLINK_THRESHOLD;
    this.openDurationS = isBlinking ? 0 : this.openDurationS + intervalS;
    if (this.openDurationS > BLINK_RECOVERY_S) {
      const look = readEyeLook(eyes);
      const deviation = computeDeviation(look, this.baseline);
      const isSteady = deviation < (this.isFocused ? EXIT_DEVIATION : ENTER_DEVIATION);
      this.steadyDurationS = isSteady ? this.steadyDurationS + intervalS : 0;
      this.isFocused = this.steadyDurationS >= ENTER_DURATION_S;
      const lookDecay = computeDecay(intervalS, LOOK_LAG_S);
      this.filteredLook = interpolateLooks(look, this.filteredLook ?? look, lookDecay);
    }
    const weightDecay = computeDecay(intervalS, SCALE_RAMP_S);
    this.focusWeight = interpolate(this.isFocused ? 1 : 0, this.focusWeight, weightDecay);
  }

  /** Returns the factor on the gain, from `eyeFocusGainScale` to 1. */
  getGainScale(params: TuningParams): number {
    return params.eyeFocusEnabled ? interpolate(1, params.eyeFocusGainScale, this.focusWeight) : 1;
  }

  /** Makes the latest open-eyed look the baseline, and returns it. */
  captureBaseline(): EyeLook {
    this.baseline = this.filteredLook ?? this.baseline;
    return this.baseline;
  }
}
