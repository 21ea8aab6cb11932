import { RADIANS_PER_DEGREE, scaleVector, ZERO_VECTOR } from '@/lib/tracking/math';
import { convertQuaternionToAngles } from '@/lib/tracking/quaternion';
import { NEUTRAL_EYES, type RawFaceSample } from '@/lib/tracking/types';
import type { FaceAnchor, FaceFrame } from '@/modules/tracking/face-tracking-module';

/**
 * -1 if ARKit's anchor is the player's mirror image, otherwise 1. It sets the signs of yaw, roll
 * and x. Apple does not document the mirroring: see the device checklist in docs/iphone.md.
 */
const MIRROR_SIGN = -1;

const ABSENT_FACE: FaceAnchor = {
  isTracked: false,
  positionM: ZERO_VECTOR,
  rotation: { x: 0, y: 0, z: 0, w: 1 },
  eyes: NEUTRAL_EYES,
};

/**
 * Changes basis from the mirrored anchor's axes (x to the player's right, y up, z toward the
 * screen) to the sample's. The result stays fixed to the camera sensor, so the phone's orientation
 * appears as a constant roll, which the pipeline's center removes.
 */
export function convertFaceFrame({ timeS, face = ABSENT_FACE }: FaceFrame): RawFaceSample {
  const { positionM, rotation } = face;
  const anglesDeg = convertQuaternionToAngles({
    w: rotation.w,
    x: -rotation.x,
    y: -rotation.y * MIRROR_SIGN,
    z: rotation.z * MIRROR_SIGN,
  });
  return {
    ...face.eyes,
    timeS,
    positionM: [positionM[0] * MIRROR_SIGN, positionM[1], -positionM[2]],
    rotationRad: scaleVector(anglesDeg, RADIANS_PER_DEGREE),
    tracked: face.isTracked,
  };
}
