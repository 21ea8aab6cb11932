import { computeGain } from './gain-curve';
import {
  addScaled,
  CENTIMETERS_PER_METER,
  clamp,
  computeDecay,
  computeDistance,
  interpolateVectors,
  RADIANS_PER_DEGREE,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from './math';
import type { TuningParams } from './params';
import {
  computeAngleBetweenDeg,
  convertAnglesToQuaternion,
  convertQuaternionToAngles,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
} from './quaternion';
import type {
  Axis,
  Center,
  PipelineTelemetry,
  Pose,
  RawFaceSample,
  SampleStatus,
  Vector3,
} from './types';

const readRotation = ({ rotationRad }: { rotationRad: Vector3 }) =>
  convertAnglesToQuaternion(scaleVector(rotationRad, 1 / RADIANS_PER_DEGREE));

const createCenter = (sample: RawFaceSample): Center => ({
  positionM: sample.positionM,
  rotationRad: sample.rotationRad,
  eyeLookBaseline: [
    sample.eyeLookInLeft - sample.eyeLookOutLeft,
    sample.eyeLookUpLeft - sample.eyeLookDownLeft,
    sample.eyeLookInRight - sample.eyeLookOutRight,
    sample.eyeLookUpRight - sample.eyeLookDownRight,
  ],
});

/** Turns camera samples into view poses: center, smoothing, adaptive gain, inversion, clamp. */
export class TrackingPipeline {
  private sample: RawFaceSample | null = null;
  private arrivalS = 0;
  private tickS = Infinity;
  private speedDegPerS = 0;
  private headDeg = ZERO_VECTOR;
  private headCm = ZERO_VECTOR;
  private viewDeg = ZERO_VECTOR;

  constructor(
    private params: TuningParams,
    private center: Center | null = null,
  ) {}

  pushSample(sample: RawFaceSample, arrivalS: number): SampleStatus {
    if (!sample.tracked) return 'untracked';
    const values = [sample.timeS, ...sample.positionM, ...sample.rotationRad];
    if (!values.every(Number.isFinite) || sample.timeS === this.sample?.timeS) return 'dropped';
    if (this.sample) {
      const stepRad = computeDistance(sample.rotationRad, this.sample.rotationRad);
      this.speedDegPerS = stepRad / RADIANS_PER_DEGREE / Math.abs(sample.timeS - this.sample.timeS);
    } else if (
      !this.center ||
      computeAngleBetweenDeg(readRotation(this.center), readRotation(sample)) > 20
    ) {
      this.center = createCenter(sample);
    }
    this.sample = sample;
    this.arrivalS = arrivalS;
    return 'accepted';
  }

  computePose(tickS: number): Pose {
    const fraction = 1 - computeDecay(Math.max(0, tickS - this.tickS), 0.04);
    if (tickS - this.arrivalS > 0.1) this.speedDegPerS = 0;
    if (this.sample && this.center) {
      this.tickS = tickS;
      const inverse = invertQuaternion(readRotation(this.center));
      const rotation = multiplyQuaternions(inverse, readRotation(this.sample));
      const offsetM = subtractVectors(this.sample.positionM, this.center.positionM);
      const positionCm = scaleVector(rotateVector(inverse, offsetM), CENTIMETERS_PER_METER);
      const headDeg = interpolateVectors(
        this.headDeg,
        convertQuaternionToAngles(rotation),
        fraction,
      );
      const gain = computeGain(this.speedDegPerS, this.params);
      this.viewDeg = addScaled(this.viewDeg, subtractVectors(headDeg, this.headDeg), gain);
      this.headDeg = headDeg;
      this.headCm = interpolateVectors(this.headCm, positionCm, fraction);
    }
    const { axisInvert, translationGain } = this.params;
    const getSign = (axis: Axis) => (axisInvert[axis] ? -1 : 1);
    return {
      xCm: getSign('x') * translationGain * this.headCm[0],
      yCm: getSign('y') * translationGain * this.headCm[1],
      zCm: getSign('z') * translationGain * this.headCm[2],
      yawDeg: getSign('yaw') * clamp(this.viewDeg[0], -179, 179),
      pitchDeg: getSign('pitch') * clamp(this.viewDeg[1], -89, 89),
      rollDeg: getSign('roll') * clamp(this.viewDeg[2], -179, 179),
    };
  }

  setParams(params: TuningParams): void {
    this.params = params;
  }

  recenter(transition: 'immediate' | 'blended'): Center | null {
    if (!this.sample) return null;
    this.center = createCenter(this.sample);
    if (transition === 'immediate') this.headDeg = this.headCm = ZERO_VECTOR;
    this.viewDeg = scaleVector(this.headDeg, this.params.gainMin);
    return this.center;
  }

  getTelemetry(): PipelineTelemetry {
    const [xCm, yCm, zCm] = this.headCm;
    const [yawDeg, pitchDeg, rollDeg] = this.headDeg;
    return {
      headPose: { xCm, yCm, zCm, yawDeg, pitchDeg, rollDeg },
      speedDegPerS: this.speedDegPerS,
      gain: computeGain(this.speedDegPerS, this.params),
      isEyeFocused: false,
      isReturningToCenter: false,
    };
  }
}
