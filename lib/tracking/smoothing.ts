import {
  clamp,
  computeDecay,
  computeDistance,
  computeRamp,
  computeSmoothstep,
  interpolate,
} from './math';
import { NoiseEstimator } from './noise-estimator';
import { FRAME_INTERVAL_S, PARAM_RAMP_S } from './timing';
import type { Vector3, VectorPose } from './types';

// All empirical.
/** The most motion that is ever taken for camera noise and tremor, below `HEAVY_SMOOTHING`. */
const MAX_ROTATION_NOISE_DEG = 0.32;
const MAX_POSITION_NOISE_CM = 0.13;
/** Motion of this many noise levels passes unfiltered. */
const FULL_MOTION_LEVELS = 2.7;
/** Time constant of the leaky sum that measures an axis's displacement. */
const MOTION_WINDOW_S = 0.29;
/** The distance that the whole vector covers in this time counts as motion on each of its axes. */
const SHARED_MOTION_S = 0.04;
/** The floor of α, so that `smoothing` 1 does not freeze the pose. */
const MIN_ALPHA = 0.01;
/** Above this `smoothing`, α has little range left, so the noise levels rise too. */
const HEAVY_SMOOTHING = 0.95;
const MAX_NOISE_FACTOR = 4;

/** The coefficients that all six axes share for one sample. */
interface Coefficients {
  intervalS: number;
  /** 1 - α for a still head, per 60 Hz frame. */
  restRetention: number;
  displacementDecay: number;
  noiseFactor: number;
}

class AxisSmoother {
  private input: number;
  /** In noise levels. Limited, so that smoothing resumes soon after a long turn. */
  private displacement = 0;

  constructor(private output: number) {
    this.input = output;
  }

  smoothValue(
    input: number,
    noiseLevel: number,
    sharedMotion: number,
    coefficients: Coefficients,
  ): number {
    this.displacement = clamp(
      this.displacement * coefficients.displacementDecay + (input - this.input) / noiseLevel,
      -FULL_MOTION_LEVELS,
      FULL_MOTION_LEVELS,
    );
    const motion = Math.max(Math.abs(this.displacement), sharedMotion / noiseLevel);
    const retention =
      coefficients.restRetention * (1 - computeSmoothstep(motion, 1, FULL_MOTION_LEVELS));
    const lag = (this.output - input) * retention ** (coefficients.intervalS / FRAME_INTERVAL_S);
    this.input = input;
    this.output = input + clamp(lag, -noiseLevel, noiseLevel);
    return this.output;
  }

  isAtRest(): boolean {
    return Math.abs(this.displacement) < 1;
  }
}

class VectorSmoother {
  private readonly noise: NoiseEstimator;
  private readonly axes: readonly [AxisSmoother, AxisSmoother, AxisSmoother];

  constructor(
    private input: Vector3,
    maxNoiseLevel: number,
  ) {
    this.noise = new NoiseEstimator(maxNoiseLevel);
    this.axes = [
      new AxisSmoother(input[0]),
      new AxisSmoother(input[1]),
      new AxisSmoother(input[2]),
    ];
  }

  smoothVector(input: Vector3, coefficients: Coefficients): Vector3 {
    const stepLength = computeDistance(input, this.input);
    if (this.axes[0].isAtRest() && this.axes[1].isAtRest() && this.axes[2].isAtRest()) {
      this.noise.recordRestStep(stepLength, coefficients.intervalS);
    }
    const noiseLevel = this.noise.level * coefficients.noiseFactor;
    const sharedMotion = (stepLength / coefficients.intervalS) * SHARED_MOTION_S;
    this.input = input;
    return [
      this.axes[0].smoothValue(input[0], noiseLevel, sharedMotion, coefficients),
      this.axes[1].smoothValue(input[1], noiseLevel, sharedMotion, coefficients),
      this.axes[2].smoothValue(input[2], noiseLevel, sharedMotion, coefficients),
    ];
  }
}

/**
 * A one-pole filter on each axis. A still head gets α = 1 - `smoothing` per 60 Hz frame. As an
 * axis's motion outgrows the noise, its α rises to 1, so a moving head has no lag. The output stays
 * within one noise level of the input and only moves toward it, so it does not rebound at a stop.
 */
export class PoseSmoother {
  private readonly position: VectorSmoother;
  private readonly rotation: VectorSmoother;

  constructor(
    pose: VectorPose,
    private smoothing: number,
  ) {
    this.position = new VectorSmoother(pose.positionCm, MAX_POSITION_NOISE_CM);
    this.rotation = new VectorSmoother(pose.anglesDeg, MAX_ROTATION_NOISE_DEG);
  }

  /** `intervalS` is the time since the previous pose, and must be positive. */
  smoothPose(pose: VectorPose, intervalS: number, smoothing: number): VectorPose {
    this.smoothing = interpolate(smoothing, this.smoothing, computeDecay(intervalS, PARAM_RAMP_S));
    const coefficients = {
      intervalS,
      restRetention: Math.min(this.smoothing, 1 - MIN_ALPHA),
      displacementDecay: computeDecay(intervalS, MOTION_WINDOW_S),
      noiseFactor: interpolate(
        1,
        MAX_NOISE_FACTOR,
        computeRamp(this.smoothing, HEAVY_SMOOTHING, 1),
      ),
    };
    return {
      positionCm: this.position.smoothVector(pose.positionCm, coefficients),
      anglesDeg: this.rotation.smoothVector(pose.anglesDeg, coefficients),
    };
  }
}
