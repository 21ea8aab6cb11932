import { clamp, computeLength } from './math';
import type { TuningParams } from './params';
import type { Vector3 } from './types';

// Rates at strength 1. Empirical: posture changes mostly in pitch, and a held aim is mostly yaw.
const PITCH_RATE_DEG_PER_S = 0.025;
const YAW_ROLL_RATE_DEG_PER_S = 0.007;

/**
 * The slow part of recenter assist: it absorbs a change of posture over minutes. Returns the angles
 * by which the center rotates toward the head in `intervalS`, or null unless the head is within
 * `recenterAssistWindowDeg` and slower than `speedLow`.
 */
export function computeCenterMigration(
  headDeg: Vector3,
  speedDegPerS: number,
  intervalS: number,
  params: TuningParams,
): Vector3 | null {
  const isResting =
    speedDegPerS < params.speedLow && computeLength(headDeg) < params.recenterAssistWindowDeg;
  if (!isResting) return null;

  const pitchLimitDeg = params.recenterAssistStrength * PITCH_RATE_DEG_PER_S * intervalS;
  const yawRollLimitDeg = params.recenterAssistStrength * YAW_ROLL_RATE_DEG_PER_S * intervalS;
  return [
    clamp(headDeg[0], -yawRollLimitDeg, yawRollLimitDeg),
    clamp(headDeg[1], -pitchLimitDeg, pitchLimitDeg),
    clamp(headDeg[2], -yawRollLimitDeg, yawRollLimitDeg),
  ];
}
