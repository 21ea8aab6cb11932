import { mapValues, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { addScaled, RADIANS_PER_DEGREE, ZERO_VECTOR } from '@/lib/tracking/math';
import { DEFAULT_PARAMS } from '@/lib/tracking/params';
import { TrackingPipeline } from '@/lib/tracking/pipeline';
import { multiplyQuaternions, rotateVector, type Quaternion } from '@/lib/tracking/quaternion';
import { NEUTRAL_EYES, NEUTRAL_POSE, type Pose, type Vector3 } from '@/lib/tracking/types';
import type { FaceAnchor } from '@/modules/tracking/face-tracking-module';

import { convertFaceFrame } from './face-frame';

/** A right-handed rotation about one of ARKit's axes. */
function createRotation(axis: 'x' | 'y' | 'z', angleDeg: number): Quaternion {
  const halfAngleRad = (angleDeg * RADIANS_PER_DEGREE) / 2;
  return { w: Math.cos(halfAngleRad), x: 0, y: 0, z: 0, [axis]: Math.sin(halfAngleRad) };
}

const NO_ROTATION = createRotation('x', 0);

/**
 * A movement of the player's mirror image, which is behind the screen with its nose along +z.
 * +x is the player's right and +y is up.
 */
interface Movement {
  rotation?: Quaternion;
  offsetM?: Vector3;
}

/** `sensorRotation` maps those upright axes to the camera sensor's. */
function createAnchor(
  sensorRotation: Quaternion,
  { rotation = NO_ROTATION, offsetM = ZERO_VECTOR }: Movement = {},
): FaceAnchor {
  return {
    isTracked: true,
    positionM: rotateVector(sensorRotation, addScaled([0, 0, -0.6], offsetM, 1)),
    rotation: multiplyQuaternions(sensorRotation, rotation),
    eyes: NEUTRAL_EYES,
  };
}

/** Centers the pipeline on a straight head, holds `movement` for 2 s and reads the head pose. */
function measureHeadPose(sensorRotation: Quaternion, movement: Movement): Pose {
  const pipeline = new TrackingPipeline({ ...DEFAULT_PARAMS, recenterAssistStrength: 0 });
  for (const timeS of range(150).map((frameIndex) => frameIndex / 60)) {
    const face = createAnchor(sensorRotation, timeS < 0.5 ? {} : movement);
    pipeline.pushSample(convertFaceFrame({ timeS, face }), timeS);
    pipeline.computePose(timeS);
  }
  return pipeline.getTelemetry().headPose;
}

const PLACEMENTS: [string, Quaternion][] = [
  ['upright', createRotation('z', 90)],
  ['upside down', createRotation('z', -90)],
  ["in the sensor's landscape", NO_ROTATION],
  ['in the opposite landscape', createRotation('z', 180)],
  ['upright, tilted back', multiplyQuaternions(createRotation('z', 90), createRotation('x', -25))],
  ['in landscape, to one side', createRotation('y', 30)],
];

const MOVEMENTS: [string, Movement, Partial<Pose>][] = [
  ['turning right is +yaw', { rotation: createRotation('y', 20) }, { yawDeg: 20 }],
  ['looking up is +pitch', { rotation: createRotation('x', -20) }, { pitchDeg: 20 }],
  ['tilting left is +roll', { rotation: createRotation('z', 20) }, { rollDeg: 20 }],
  ['leaning left is +x', { offsetM: [-0.05, 0, 0] }, { xCm: 5 }],
  ['sitting up is +y', { offsetM: [0, 0.05, 0] }, { yCm: 5 }],
  ['leaning back is +z', { offsetM: [0, 0, -0.05] }, { zCm: 5 }],
  [
    'looking down to the left adds no roll',
    { rotation: multiplyQuaternions(createRotation('y', -40), createRotation('x', 25)) },
    { yawDeg: -40, pitchDeg: -25 },
  ],
];

describe('convertFaceFrame', () => {
  describe.each(PLACEMENTS)('with the phone %s', (_placement, sensorRotation) => {
    it.each(MOVEMENTS)('%s', (_title, movement, expectedAxes) => {
      expect(measureHeadPose(sensorRotation, movement)).toEqual(
        mapValues({ ...NEUTRAL_POSE, ...expectedAxes }, (value) => expect.closeTo(value, 1)),
      );
    });
  });

  it('keeps the frame time and the eye coefficients', () => {
    const eyes = { ...NEUTRAL_EYES, eyeLookInLeft: 0.25, eyeBlinkRight: 0.75 };
    const face = { ...createAnchor(NO_ROTATION), eyes };
    expect(convertFaceFrame({ timeS: 12.5, face })).toMatchObject({ timeS: 12.5, ...eyes });
  });

  it.each([
    ['no anchor', undefined],
    ['an untracked anchor', { ...createAnchor(NO_ROTATION), isTracked: false }],
  ])('marks a frame with %s as untracked', (_title, face) => {
    expect(convertFaceFrame({ timeS: 1, face })).toMatchObject({ timeS: 1, tracked: false });
  });
});
