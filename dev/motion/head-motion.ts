import { mapValues } from 'es-toolkit';

import { clamp, interpolate } from '@/lib/tracking/math';
import { computeMinimumJerkProgress } from '@/lib/tracking/minimum-jerk';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

/** The head's true pose, `elapsedS` after the motion began. */
export type HeadMotion = (elapsedS: number) => Pose;

/** Small enough that a circle in yaw and pitch has a constant angular speed within 2%. */
const SWEEP_RADIUS_DEG = 11;

const FOLLOW_FREQUENCY_RAD_PER_S = 14;
/** In degrees or centimeters per s². A quick 50° head turn peaks at about this value. */
const MAX_FOLLOW_ACCELERATION = 2000;
const FOLLOW_STEP_S = 1 / 600;
const MAX_FOLLOW_BACKLOG_S = 1;

function interpolatePoses(from: Pose, to: Pose, fraction: number): Pose {
  return mapValues(from, (value, field) => interpolate(value, to[field], fraction));
}

/** One voluntary movement, then a hold. A `durationS` of 0 jumps. */
export function createTurn(from: Pose, to: Pose, durationS: number): HeadMotion {
  return (elapsedS) =>
    elapsedS >= durationS
      ? to
      : interpolatePoses(from, to, computeMinimumJerkProgress(elapsedS / durationS));
}

/** Moves straight to a circle around neutral and then along it, so the speed never dips to 0. */
export function createSweep(from: Pose, speedDegPerS: number): HeadMotion {
  const entryPose = { ...from, yawDeg: SWEEP_RADIUS_DEG, pitchDeg: 0 };
  const entryDistanceDeg = Math.hypot(entryPose.yawDeg - from.yawDeg, from.pitchDeg);

  return (elapsedS) => {
    const distanceDeg = speedDegPerS * elapsedS;
    if (distanceDeg < entryDistanceDeg) {
      return interpolatePoses(from, entryPose, distanceDeg / entryDistanceDeg);
    }
    const phaseRad = (distanceDeg - entryDistanceDeg) / SWEEP_RADIUS_DEG;
    return {
      ...from,
      yawDeg: SWEEP_RADIUS_DEG * Math.cos(phaseRad),
      pitchDeg: SWEEP_RADIUS_DEG * Math.sin(phaseRad),
    };
  };
}

/** A critically damped spring toward `getTarget()`, limited to a real head's acceleration. */
export function createFollower(from: Pose, getTarget: () => Pose): HeadMotion {
  let pose = from;
  let velocity: Pose = NEUTRAL_POSE;
  let simulatedS = 0;

  function advance(target: Pose, stepS: number) {
    velocity = mapValues(velocity, (speed, field) => {
      const acceleration =
        FOLLOW_FREQUENCY_RAD_PER_S ** 2 * (target[field] - pose[field]) -
        2 * FOLLOW_FREQUENCY_RAD_PER_S * speed;
      return speed + clamp(acceleration, -MAX_FOLLOW_ACCELERATION, MAX_FOLLOW_ACCELERATION) * stepS;
    });
    pose = mapValues(pose, (value, field) => value + velocity[field] * stepS);
  }

  return (elapsedS) => {
    simulatedS = Math.max(simulatedS, elapsedS - MAX_FOLLOW_BACKLOG_S);
    while (simulatedS < elapsedS) {
      const nextS = Math.min(simulatedS + FOLLOW_STEP_S, elapsedS);
      advance(getTarget(), nextS - simulatedS);
      simulatedS = nextS;
    }
    return pose;
  };
}
