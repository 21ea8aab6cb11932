import {
  addScaled,
  CENTIMETERS_PER_METER,
  RADIANS_PER_DEGREE,
  scaleVector,
  subtractVectors,
} from './math';
import {
  computeAngleBetweenDeg,
  convertAnglesToQuaternion,
  convertQuaternionToAngles,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
  type Quaternion,
} from './quaternion';
import type { Center, Vector3, VectorPose } from './types';

/** Further than this from the first sample, a stored center belongs to another phone position. */
const MAX_STORED_CENTER_ANGLE_DEG = 20;

/** A pose in the camera's coordinate space. */
export type CameraPose = Pick<Center, 'positionM' | 'rotationRad'>;

function readRotation({ rotationRad }: CameraPose): Quaternion {
  return convertAnglesToQuaternion(scaleVector(rotationRad, 1 / RADIANS_PER_DEGREE));
}

export function isNearCenter(pose: CameraPose, center: CameraPose): boolean {
  const angleDeg = computeAngleBetweenDeg(readRotation(pose), readRotation(center));
  return angleDeg <= MAX_STORED_CENTER_ANGLE_DEG;
}

/**
 * The coordinate frame of a head that looks straight ahead. Rotations compose as quaternions,
 * because subtracting angles mixes the axes whenever the phone is off to one side or in landscape.
 */
export class CenterFrame {
  private positionM: Vector3;
  private rotation: Quaternion;

  constructor(center: CameraPose) {
    this.positionM = center.positionM;
    this.rotation = readRotation(center);
  }

  /** Returns `inverse(center) * pose`. */
  computeRelativePose(pose: CameraPose): VectorPose {
    const inverse = invertQuaternion(this.rotation);
    const offsetM = rotateVector(inverse, subtractVectors(pose.positionM, this.positionM));
    return {
      positionCm: scaleVector(offsetM, CENTIMETERS_PER_METER),
      anglesDeg: convertQuaternionToAngles(multiplyQuaternions(inverse, readRotation(pose))),
    };
  }

  /** Moves the frame so that the relative pose `pose` becomes neutral. */
  moveTo(pose: VectorPose): void {
    const offsetCm = rotateVector(this.rotation, pose.positionCm);
    this.positionM = addScaled(this.positionM, offsetCm, 1 / CENTIMETERS_PER_METER);
    this.rotateBy(pose.anglesDeg);
  }

  rotateBy(anglesDeg: Vector3): void {
    this.rotation = multiplyQuaternions(this.rotation, convertAnglesToQuaternion(anglesDeg));
  }

  getCameraPose(): CameraPose {
    return {
      positionM: this.positionM,
      rotationRad: scaleVector(convertQuaternionToAngles(this.rotation), RADIANS_PER_DEGREE),
    };
  }
}
