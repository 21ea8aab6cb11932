/**
 * Samples and poses use opentrack's directions. Positive is x left, y up, z away from the screen,
 * yaw right, pitch up, and roll toward the left shoulder. Angles are intrinsic yaw, pitch, roll.
 */

export const AXES = ['yaw', 'pitch', 'roll', 'x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

export type Vector3 = readonly [number, number, number];

/** ARKit blend shape coefficients, each from 0 to 1. */
export interface EyeCoefficients {
  eyeLookInLeft: number;
  eyeLookOutLeft: number;
  eyeLookUpLeft: number;
  eyeLookDownLeft: number;
  eyeLookInRight: number;
  eyeLookOutRight: number;
  eyeLookUpRight: number;
  eyeLookDownRight: number;
  eyeBlinkLeft: number;
  eyeBlinkRight: number;
}

/** Open eyes that look straight ahead. */
export const NEUTRAL_EYES: Readonly<EyeCoefficients> = {
  eyeLookInLeft: 0,
  eyeLookOutLeft: 0,
  eyeLookUpLeft: 0,
  eyeLookDownLeft: 0,
  eyeLookInRight: 0,
  eyeLookOutRight: 0,
  eyeLookUpRight: 0,
  eyeLookDownRight: 0,
  eyeBlinkLeft: 0,
  eyeBlinkRight: 0,
};

/** One camera frame, in the camera's coordinate space. The pose is meaningless unless `tracked`. */
export interface RawFaceSample extends EyeCoefficients {
  /** Capture time on the camera's clock, whose origin is unrelated to the tick clock's. */
  timeS: number;
  /** `[x, y, z]` */
  positionM: Vector3;
  /** `[yaw, pitch, roll]` */
  rotationRad: Vector3;
  tracked: boolean;
}

/** A pose relative to the center. */
export interface Pose {
  xCm: number;
  yCm: number;
  zCm: number;
  yawDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export const NEUTRAL_POSE: Readonly<Pose> = {
  xCm: 0,
  yCm: 0,
  zCm: 0,
  yawDeg: 0,
  pitchDeg: 0,
  rollDeg: 0,
};

/** A `Pose` in the form that the pipeline's stages pass to each other. */
export interface VectorPose {
  /** `[x, y, z]` */
  readonly positionCm: Vector3;
  /** `[yaw, pitch, roll]` */
  readonly anglesDeg: Vector3;
}

/** `[left horizontal, left vertical, right horizontal, right vertical]`, each from -1 to 1. */
export type EyeLook = readonly [number, number, number, number];

/** The raw pose and eye look that count as straight ahead. */
export interface Center {
  positionM: Vector3;
  rotationRad: Vector3;
  eyeLookBaseline: EyeLook;
}

/** The pipeline's internal values at the latest tick, for display. */
export interface PipelineTelemetry {
  /** The filtered head pose, before any gain. */
  headPose: Pose;
  speedDegPerS: number;
  /** The gain curve's value at `speedDegPerS`, times the eye-focus scale. */
  gain: number;
  isEyeFocused: boolean;
  /** True while recenter assist overrides the gain curve to bring the view back to center. */
  isReturningToCenter: boolean;
}

/** What the pipeline did with a sample. `dropped` is a non-finite or out-of-order sample. */
export type SampleStatus = 'accepted' | 'gated' | 'untracked' | 'dropped';
