import { mapValues, omit } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFaceSample } from '@/dev/motion/create-face-sample';
import { planMotion, type Move } from '@/dev/motion/plan-motion';
import { replayTrace } from '@/dev/motion/replay-trace';
import { sampleMotion } from '@/dev/motion/sample-motion';
import { SEND_RATES_HZ } from '@/lib/connection/target';

import { DEFAULT_PARAMS, PARAM_DEFINITIONS, tuningParamsSchema, type TuningParams } from './params';
import { TrackingPipeline } from './pipeline';
import { NEUTRAL_POSE, type Pose, type RawFaceSample } from './types';

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 300 };

/** Uniform, unlike `fc.double`, most of whose values are close to zero. */
const generateNumber = (min: number, max: number) =>
  fc.nat(1000).map((index) => min + ((max - min) * index) / 1000);

const paramsArbitrary: fc.Arbitrary<TuningParams> = fc
  .record({
    ...mapValues(
      omit(PARAM_DEFINITIONS, ['gainCurve', 'axisInvert', 'eyeFocusEnabled']),
      ({ min, max, isInteger }) =>
        fc.oneof(
          isInteger ? fc.integer({ min, max }) : generateNumber(min, max),
          fc.constantFrom(min, max),
        ),
    ),
    gainCurve: fc.constantFrom(...PARAM_DEFINITIONS.gainCurve.schema.options),
    axisInvert: fc.record(mapValues(DEFAULT_PARAMS.axisInvert, () => fc.boolean())),
    eyeFocusEnabled: fc.boolean(),
  })
  .filter((params) => tuningParamsSchema.safeParse(params).success);

const poseArbitrary = fc.record(mapValues(NEUTRAL_POSE, () => generateNumber(-60, 60)));
const damagedNumber = fc.oneof(
  fc.constantFrom(NaN, Infinity, -Infinity, Number.MAX_VALUE, 1e10, 0),
  fc.double(),
  generateNumber(-100, 100),
);
const damagedVector = fc.tuple(damagedNumber, damagedNumber, damagedNumber);

/** A run of frames that share one fault. */
interface Segment {
  frameCount: number;
  /** On the camera clock and on the tick clock: together they make gaps, bursts and reordering. */
  cameraStepS: number;
  tickStepS: number;
  pose: Pose;
  damage: Partial<RawFaceSample>;
}

const segmentArbitrary: fc.Arbitrary<Segment> = fc.record({
  frameCount: fc.constantFrom(1, 1, 2, 3, 12),
  cameraStepS: fc.oneof(
    fc.constant(1 / 60),
    fc.constantFrom(0, 1e-9, 0.004, 0.1, -0.02, 0.5, 3600, -3600),
  ),
  tickStepS: fc.oneof(fc.constant(1 / 60), fc.constantFrom(0, 1e-9, 0.004, 0.1, 0.5, 300)),
  pose: poseArbitrary,
  damage: fc.oneof(
    { weight: 5, arbitrary: fc.constant({}) },
    fc.constant({ tracked: false }),
    fc.record({ timeS: damagedNumber }),
    fc.record({ positionM: damagedVector }),
    fc.record({ rotationRad: damagedVector }),
    fc.record({ eyeLookInLeft: damagedNumber }),
  ),
});
const segmentsArbitrary = fc.array(segmentArbitrary, { maxLength: 25, size: 'max' });
const rateArbitrary = fc.constantFrom(...SEND_RATES_HZ);

/** A pipeline centered on the neutral pose, with its two clocks and every pose that it returned. */
class PipelineRun {
  readonly pipeline: TrackingPipeline;
  readonly poses: Pose[] = [];
  private cameraS = 0;
  private tickS = 0;

  constructor(params: TuningParams) {
    this.pipeline = new TrackingPipeline(params);
    this.pipeline.pushSample(createFaceSample(0), 0);
  }

  playSegment({ frameCount, cameraStepS, tickStepS, pose, damage }: Segment): void {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      this.cameraS += cameraStepS;
      this.tickS += tickStepS;
      this.pipeline.pushSample(createFaceSample(this.cameraS, pose, damage), this.tickS);
      this.poses.push(this.pipeline.computePose(this.tickS));
    }
  }

  /** Ends the run with good samples, and returns the last tick. */
  finishWithMoves(moves: Move[], rateHz: number) {
    const rows = sampleMotion(planMotion(moves)).map(({ sample, arrivalS }) => ({
      sample: { ...sample, timeS: this.cameraS + sample.timeS },
      arrivalS: this.tickS + arrivalS,
    }));
    const ticks = [...replayTrace(rows, this.pipeline, rateHz)];
    this.poses.push(...ticks.map(({ pose }) => pose));
    return ticks.at(-1)!;
  }
}

function isSendable(pose: Pose): boolean {
  return (
    Object.values(pose).every(Number.isFinite) &&
    Math.max(Math.abs(pose.yawDeg), Math.abs(pose.rollDeg)) <= 179 &&
    Math.abs(pose.pitchDeg) <= 89
  );
}

test('output is finite and within the clamp for any samples, parameter changes and recenters', () => {
  const actionArbitrary = fc.oneof(
    fc.constant(null),
    fc.constantFrom('immediate', 'blended'),
    paramsArbitrary,
  );
  const stepsArbitrary = fc.array(fc.tuple(fc.array(segmentArbitrary), actionArbitrary));
  fc.assert(
    fc.property(paramsArbitrary, stepsArbitrary, (params, steps) => {
      const run = new PipelineRun(params);
      for (const [segments, action] of steps) {
        for (const segment of segments) run.playSegment(segment);
        if (typeof action === 'string') run.pipeline.recenter(action);
        else if (action) run.pipeline.setParams(action);
      }
      const { speedDegPerS, gain } = run.finishWithMoves([{ holdS: 0.2 }], 240);
      expect(run.poses.filter((pose) => !isSendable(pose))).toEqual([]);
      expect(speedDegPerS + gain).toBeLessThan(Infinity);
    }),
    RUN_OPTIONS,
  );
});

test('tracking resumes once samples are good again', () => {
  fc.assert(
    fc.property(paramsArbitrary, segmentsArbitrary, rateArbitrary, (params, segments, rateHz) => {
      const [left, right] = [-60, 60].map((yawDeg) => {
        const run = new PipelineRun(params);
        for (const segment of segments) run.playSegment(segment);
        return run.finishWithMoves(
          [{ holdS: 0.7 }, { target: { yawDeg, xCm: 10 }, turnS: 0.5, holdS: 0.7 }],
          rateHz,
        );
      });
      expect(Math.abs(right!.headPose.yawDeg - 60)).toBeLessThan(1);
      expect(Math.abs(right!.pose.xCm) / params.translationGain).toBeCloseTo(10, 0);
      const yawSign = params.axisInvert.yaw ? -1 : 1;
      expect(yawSign * (right!.pose.yawDeg - left!.pose.yawDeg)).toBeGreaterThan(0);
    }),
    RUN_OPTIONS,
  );
});

test('with recenter assist, a head held at center for 1 s gives angles within 0.5°', () => {
  const assistedParams = paramsArbitrary.map((params) => ({
    ...params,
    recenterAssistStrength: Math.max(params.recenterAssistStrength, 0.001),
    smoothing: Math.min(params.smoothing, DEFAULT_PARAMS.smoothing),
  }));
  const turnArbitrary = generateNumber(0, 2);
  const movesArbitrary = fc.array(fc.record({ target: poseArbitrary, turnS: turnArbitrary }), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(
      assistedParams,
      segmentsArbitrary,
      movesArbitrary,
      turnArbitrary,
      rateArbitrary,
      (params, segments, moves, turnS, rateHz) => {
        const run = new PipelineRun(params);
        for (const segment of segments) run.playSegment(segment);
        const { pose } = run.finishWithMoves([...moves, { turnS, holdS: 1 }], rateHz);
        expect(Math.hypot(pose.yawDeg, pose.pitchDeg, pose.rollDeg)).toBeLessThan(0.5);
      },
    ),
    RUN_OPTIONS,
  );
});
