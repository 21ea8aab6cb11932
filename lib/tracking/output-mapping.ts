import { applyDeadZone } from './dead-zone';
import { clamp } from './math';
import type { TuningParams } from './params';
import type { Pose, Vector3, VectorPose } from './types';

// opentrack flips the view beyond these angles.
export const MAX_YAW_ROLL_DEG = 179;
export const MAX_PITCH_DEG = 89;

/** Applies the stateless parameters: dead zone, translation gain and axis inversion. */
export function mapOutput(headCm: Vector3, viewDeg: Vector3, params: TuningParams): VectorPose {
  const { axisInvert, translationGain } = params;
  const anglesDeg = applyDeadZone(viewDeg, params.deadZoneDeg);
  return {
    positionCm: [
      translationGain * (axisInvert.x ? -headCm[0] : headCm[0]),
      translationGain * (axisInvert.y ? -headCm[1] : headCm[1]),
      translationGain * (axisInvert.z ? -headCm[2] : headCm[2]),
    ],
    anglesDeg: [
      axisInvert.yaw ? -anglesDeg[0] : anglesDeg[0],
      axisInvert.pitch ? -anglesDeg[1] : anglesDeg[1],
      axisInvert.roll ? -anglesDeg[2] : anglesDeg[2],
    ],
  };
}

/** Returns a new `Pose` whose angles are within opentrack's range. */
export function createClampedPose({ positionCm, anglesDeg }: VectorPose): Pose {
  return {
    xCm: positionCm[0],
    yCm: positionCm[1],
    zCm: positionCm[2],
    yawDeg: clamp(anglesDeg[0], -MAX_YAW_ROLL_DEG, MAX_YAW_ROLL_DEG),
    pitchDeg: clamp(anglesDeg[1], -MAX_PITCH_DEG, MAX_PITCH_DEG),
    rollDeg: clamp(anglesDeg[2], -MAX_YAW_ROLL_DEG, MAX_YAW_ROLL_DEG),
  };
}
