import { getFreeEyeLook } from '@/dev/head/eye-motion';
import { createFollower, createSweep, createTurn, type HeadMotion } from '@/dev/motion/head-motion';
import { createHeadScript, type HeadScript, type ScriptStep } from '@/dev/head/head-script';
import { createTracePlayer } from '@/dev/head/trace-player';
import { createCameraNoise } from '@/dev/motion/camera-noise';
import { createFaceSample } from '@/dev/motion/create-face-sample';
import type { Trace } from '@/dev/motion/parse-trace';
import { CAMERA_RATE_HZ } from '@/dev/motion/sample-motion';
import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import { createTimerTickSource } from '@/dev/stand-ins/timer-tick-source';
import type { FaceListener, Unsubscribe } from '@/lib/services';
import { COUNTDOWN_S } from '@/lib/session/center-countdown';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

/** Covers the app's countdown and the still moment after it, which becomes the center. */
export const STILL_AFTER_START_S = COUNTDOWN_S + 1.5;
/** A trace has its own sample rate and arrival times, so it is polled faster than a camera runs. */
const TRACE_POLL_RATE_HZ = 240;
const NOISE_SEED = 1;

export interface NamedTrace extends Trace {
  name: string;
}

/** In each `Partial<Pose>`, omitted axes are 0. */
export interface StandInHead {
  /** Selects `manual` and makes one movement to `pose`. A `durationS` of 0 jumps. */
  turnTo: (pose: Partial<Pose>, durationS: number) => void;
  /** Selects `manual` and moves at a constant angular speed until the next command. */
  sweepAt: (speedDegPerS: number) => void;
  /** Sets the pose that the `pointer` mode follows. */
  setPointerTarget: (pose: Partial<Pose>) => void;
  /** Sets what the `trace` mode loops. Without a trace, that mode returns the head to neutral. */
  setTrace: (trace: NamedTrace) => void;
  getTrace: () => NamedTrace | null;
  /** Null unless the script is playing. */
  getScriptStep: () => ScriptStep | null;
  /** Delivers camera samples until the returned function is called. One listener at a time. */
  startSamples: (onSample: FaceListener['onSample']) => Unsubscribe;
}

/** The head that the stand-in camera sees. The `headMode` switch selects what moves it. */
export function createStandInHead(
  store: SwitchesStore,
  frameClock = createTimerTickSource(),
): StandInHead {
  const addNoise = createCameraNoise(NOISE_SEED);
  let motion: HeadMotion = () => NEUTRAL_POSE;
  let motionStartS = 0;
  let script: HeadScript | null = null;
  let pointerTarget: Pose = NEUTRAL_POSE;
  let trace: NamedTrace | null = null;
  let restartMode: (() => void) | null = null;

  const getPose = (timeS = frameClock.getTimeS()) => motion(Math.max(0, timeS - motionStartS));

  function setMotion(nextMotion: HeadMotion) {
    motion = nextMotion;
    motionStartS = frameClock.getTimeS();
  }

  function setManualMotion(nextMotion: HeadMotion) {
    setMotion(nextMotion);
    store.setState({ headMode: 'manual' });
  }

  function startTrace(
    { rows }: Trace,
    onSample: FaceListener['onSample'],
    stillS: number,
  ): Unsubscribe {
    const startS = frameClock.getTimeS();
    const takeSamples = createTracePlayer(rows, stillS);
    return frameClock.start(TRACE_POLL_RATE_HZ, (timeS) => {
      for (const sample of takeSamples(timeS - startS)) {
        onSample({ ...sample, timeS: startS + sample.timeS });
      }
    });
  }

  function startMode(onSample: FaceListener['onSample'], stillS: number): Unsubscribe {
    const { headMode } = store.getState();
    script = headMode === 'script' ? createHeadScript(getPose(), stillS) : null;
    if (script) setMotion(script.motion);
    if (headMode === 'pointer') setMotion(createFollower(getPose(), () => pointerTarget));
    if (headMode === 'trace') {
      setMotion(createFollower(getPose(), () => NEUTRAL_POSE));
      if (trace) return startTrace(trace, onSample, stillS);
    }

    return frameClock.start(CAMERA_RATE_HZ, (timeS) => {
      const { hasCameraNoise, areEyesFocused } = store.getState();
      const pose = hasCameraNoise ? addNoise(getPose(timeS)) : getPose(timeS);
      onSample(createFaceSample(timeS, pose, areEyesFocused ? {} : getFreeEyeLook(timeS)));
    });
  }

  return {
    turnTo: (pose, durationS) =>
      setManualMotion(createTurn(getPose(), { ...NEUTRAL_POSE, ...pose }, durationS)),
    sweepAt: (speedDegPerS) => setManualMotion(createSweep(getPose(), speedDegPerS)),
    setPointerTarget: (pose) => {
      pointerTarget = { ...NEUTRAL_POSE, ...pose };
    },
    setTrace: (nextTrace) => {
      trace = nextTrace;
      restartMode?.();
    },
    getTrace: () => trace,
    getScriptStep: () => script?.getStep(frameClock.getTimeS() - motionStartS) ?? null,

    startSamples: (onSample) => {
      const stillUntilS = frameClock.getTimeS() + STILL_AFTER_START_S;
      if (store.getState().headMode === 'script') setMotion(() => NEUTRAL_POSE);

      let stopMode = startMode(onSample, STILL_AFTER_START_S);
      restartMode = () => {
        stopMode();
        stopMode = startMode(onSample, stillUntilS - frameClock.getTimeS());
      };
      const unsubscribe = subscribeToSwitch(store, 'headMode', restartMode);

      return () => {
        unsubscribe();
        stopMode();
        restartMode = null;
        script = null;
      };
    },
  };
}
