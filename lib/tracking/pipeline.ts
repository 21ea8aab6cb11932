import { AdaptiveGain } from './adaptive-gain';
import { CenterFrame, isNearCenter } from './center-frame';
import { computeCenterMigration } from './center-migration';
import { EyeFocus, readEyeLook } from './eye-focus';
import { createGainTick, type GainTick } from './gain-tick';
import { computeDistance, NEUTRAL_VECTOR_POSE, subtractVectors } from './math';
import { createClampedPose, mapOutput } from './output-mapping';
import type { TuningParams } from './params';
import { SampleClock } from './sample-clock';
import { isValidSample } from './sample-validation';
import { PoseSmoother } from './smoothing';
import { SpeedEstimator } from './speed-estimator';
import { StabilityGate } from './stability-gate';
import { BLEND_DURATION_S, StepBlender } from './step-blender';
import { PoseTimeline } from './timeline';
import type {
  Center,
  PipelineTelemetry,
  Pose,
  RawFaceSample,
  SampleStatus,
  VectorPose,
} from './types';

/** Creates the stages that depend on the center, for the first tracked sample. */
function createCenterStages(sample: RawFaceSample, storedCenter: Center | null) {
  const center = storedCenter && isNearCenter(sample, storedCenter) ? storedCenter : null;
  return {
    frame: new CenterFrame(center ?? sample),
    eyeFocus: new EyeFocus(center?.eyeLookBaseline ?? readEyeLook(sample)),
  };
}

/** Creates the stages that follow one continuous motion, at rest at `pose`. */
function createMotionStages(pose: VectorPose, timeS: number, params: TuningParams) {
  return {
    gate: new StabilityGate(pose, timeS),
    smoother: new PoseSmoother(pose, params.smoothing),
    timeline: new PoseTimeline(pose, timeS, params.responseMs),
    speedEstimator: new SpeedEstimator(),
  };
}

/**
 * Turns camera samples into view poses. `pushSample` and `computePose` call the stages in order;
 * docs/adaptive-gain.md explains each. Time is always an argument, so a run is deterministic.
 */
export class TrackingPipeline {
  private readonly clock = new SampleClock();
  private readonly blender = new StepBlender();
  private center: ReturnType<typeof createCenterStages> | null = null;
  private motion: ReturnType<typeof createMotionStages>;
  private adaptiveGain = new AdaptiveGain();

  /** The newest sample, after smoothing. */
  private smoothed = NEUTRAL_VECTOR_POSE;
  private previousTickS: number | null = null;
  // The values of the latest tick.
  private head = NEUTRAL_VECTOR_POSE;
  private speedDegPerS = 0;
  private output = NEUTRAL_VECTOR_POSE;

  /** The first tracked sample becomes the center, unless `storedCenter` is within 20° of it. */
  constructor(
    private params: TuningParams,
    private readonly storedCenter: Center | null = null,
  ) {
    this.motion = createMotionStages(NEUTRAL_VECTOR_POSE, 0, params);
  }

  /** Takes any sample, however damaged. `arrivalS` is on the tick clock. */
  pushSample(sample: RawFaceSample, arrivalS: number): SampleStatus {
    if (!sample.tracked) return 'untracked';
    if (!isValidSample(sample, arrivalS)) return 'dropped';
    const intervalS = sample.timeS - this.clock.newestTimeS;
    const order = this.clock.registerSample(sample.timeS, arrivalS);
    if (order === 'outOfOrder') return 'dropped';

    this.center ??= createCenterStages(sample, this.storedCenter);
    const measured = this.center.frame.computeRelativePose(sample);
    if (order === 'discontinuous') {
      this.jumpToPose(measured);
      return 'accepted';
    }
    const status = this.filterPose(measured, sample.timeS, intervalS);
    this.center.eyeFocus.updateState(sample, intervalS);
    this.migrateCenter(this.center.frame, intervalS);
    return status;
  }

  /**
   * Returns the view pose at the monotonic `tickS`, as a new object. It is neutral up to the first
   * tick after the first tracked sample, and holds its last value while samples are missing.
   */
  computePose(tickS: number): Pose {
    const { motion, params } = this;
    const intervalS = Math.max(0, tickS - (this.previousTickS ?? tickS));
    this.previousTickS = tickS;

    const cameraTimeS = this.clock.convertToCameraTime(tickS);
    const head = motion.timeline.renderPose(cameraTimeS, intervalS, params.responseMs);
    const stepDeg = subtractVectors(head.anglesDeg, this.head.anglesDeg);
    this.speedDegPerS = motion.speedEstimator.estimateSpeed(stepDeg, intervalS);
    this.followHead(head, this.speedDegPerS, intervalS);
    return createClampedPose(this.blender.blendPose(this.output, intervalS));
  }

  /** Applies valid `params` from the next tick. Any resulting change of the view is blended. */
  setParams(params: TuningParams): void {
    this.params = params;
    this.blendToHead(this.head, this.speedDegPerS);
  }

  /**
   * Makes the current smoothed pose and eye look the center, and returns it. Returns null before
   * the first tracked sample.
   */
  recenter(transition: 'immediate' | 'blended'): Center | null {
    if (!this.center) return null;
    const { frame, eyeFocus } = this.center;
    frame.moveTo(this.smoothed);
    this.adaptiveGain = new AdaptiveGain();
    this.jumpToPose(NEUTRAL_VECTOR_POSE);
    if (transition === 'immediate') this.blender.cancelBlend();
    return { ...frame.getCameraPose(), eyeLookBaseline: eyeFocus.captureBaseline() };
  }

  getTelemetry(): PipelineTelemetry {
    return {
      headPose: createClampedPose(this.head),
      speedDegPerS: this.speedDegPerS,
      gain: this.createGainTick(this.speedDegPerS, 0).gain,
      isEyeFocused: this.center?.eyeFocus.isFocused ?? false,
      isReturningToCenter: this.adaptiveGain.isReturningToCenter(),
    };
  }

  private filterPose(measured: VectorPose, timeS: number, intervalS: number): SampleStatus {
    const { gate, smoother, timeline } = this.motion;
    const { verdict, pose } = gate.filterPose(measured, timeS, intervalS, this.params);
    if (verdict === 'jumped') {
      this.jumpToPose(pose);
    } else {
      this.smoothed = smoother.smoothPose(pose, intervalS, this.params.smoothing);
      timeline.addPose(this.smoothed, timeS);
    }
    return verdict === 'gated' ? 'gated' : 'accepted';
  }

  private migrateCenter(frame: CenterFrame, intervalS: number): void {
    const { smoothed, speedDegPerS, params } = this;
    const anglesDeg = computeCenterMigration(smoothed.anglesDeg, speedDegPerS, intervalS, params);
    if (anglesDeg) frame.rotateBy(anglesDeg);
  }

  private createGainTick(speedDegPerS: number, intervalS: number): GainTick {
    const eyeFocusScale = this.center?.eyeFocus.getGainScale(this.params) ?? 1;
    return createGainTick(speedDegPerS, eyeFocusScale, intervalS, this.params);
  }

  /** Runs adaptive gain, recenter assist and the output mapping. */
  private followHead(head: VectorPose, speedDegPerS: number, intervalS: number): void {
    const viewDeg = this.adaptiveGain.followHead(
      head.anglesDeg,
      this.createGainTick(speedDegPerS, intervalS),
    );
    this.head = head;
    this.output = mapOutput(head.positionCm, viewDeg, this.params);
  }

  /** `followHead` between two ticks, with the resulting step of the output blended. */
  private blendToHead(head: VectorPose, speedDegPerS: number): void {
    const before = this.output;
    this.followHead(head, speedDegPerS, 0);
    this.blender.addStep(before, this.output);
  }

  /** Restarts the motion at `pose`. The view blends there at the gain of a turn of that speed. */
  private jumpToPose(pose: VectorPose): void {
    this.motion = createMotionStages(pose, this.clock.newestTimeS, this.params);
    this.smoothed = pose;
    this.previousTickS = null;
    this.blendToHead(pose, computeDistance(pose.anglesDeg, this.head.anglesDeg) / BLEND_DURATION_S);
  }
}
