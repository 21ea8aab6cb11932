import { createTurn, type HeadMotion } from '@/dev/motion/head-motion';
import { planMotion, type Move } from '@/dev/motion/plan-motion';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

export const SCRIPT_STEPS = ['Hold still', 'Aim', 'Glance', 'Check behind', 'Lean'] as const;
export type ScriptStep = (typeof SCRIPT_STEPS)[number];

/** Aiming peaks below the default `speedLow`, and the quick turns above the default `speedHigh`. */
const MOVES: readonly (Move & { step: ScriptStep })[] = [
  { step: 'Aim', target: { yawDeg: 10, pitchDeg: 4 }, turnS: 1.5, holdS: 0.7 },
  { step: 'Aim', target: { yawDeg: -9, pitchDeg: 7 }, turnS: 2.6, holdS: 0.7 },
  { step: 'Aim', target: {}, turnS: 1.6, holdS: 0.4 },
  { step: 'Glance', target: { yawDeg: -22, pitchDeg: 2 }, turnS: 0.4, holdS: 1.1 },
  { step: 'Glance', target: {}, turnS: 0.4, holdS: 0.6 },
  { step: 'Glance', target: { yawDeg: 30, pitchDeg: 1 }, turnS: 0.45, holdS: 1.1 },
  { step: 'Glance', target: {}, turnS: 0.45, holdS: 0.7 },
  { step: 'Check behind', target: { yawDeg: -54, pitchDeg: 3, xCm: 9 }, turnS: 0.7, holdS: 1.7 },
  { step: 'Check behind', target: {}, turnS: 0.7, holdS: 0.7 },
  { step: 'Lean', target: { pitchDeg: -9, yCm: -3, zCm: -11 }, turnS: 0.8, holdS: 1 },
  { step: 'Lean', target: { rollDeg: 7, xCm: 10, yCm: 3 }, turnS: 1.1, holdS: 0.5 },
  { step: 'Lean', target: { rollDeg: -7, xCm: -10, yCm: 3 }, turnS: 1.6, holdS: 0.5 },
  { step: 'Lean', target: {}, turnS: 1, holdS: 0.8 },
];

const LOOP = planMotion(MOVES);
const RETURN_TO_NEUTRAL_S = 0.6;

export interface HeadScript {
  motion: HeadMotion;
  getStep: (elapsedS: number) => ScriptStep;
}

/** Returns from `startPose` to neutral, stays there until `stillS`, and then loops the moves. */
export function createHeadScript(startPose: Pose, stillS: number): HeadScript {
  const loopStartS = Math.max(stillS, RETURN_TO_NEUTRAL_S);
  const returnToNeutral = createTurn(startPose, NEUTRAL_POSE, RETURN_TO_NEUTRAL_S);

  /** Negative before the loop starts. */
  const getLoopTimeS = (elapsedS: number) => (elapsedS - loopStartS) % LOOP.durationS;

  return {
    motion: (elapsedS) =>
      elapsedS < loopStartS ? returnToNeutral(elapsedS) : LOOP.getPose(getLoopTimeS(elapsedS)),
    getStep: (elapsedS) => {
      const moveIndex = LOOP.turns.findLastIndex(({ startS }) => startS <= getLoopTimeS(elapsedS));
      return MOVES[moveIndex]?.step ?? 'Hold still';
    },
  };
}
