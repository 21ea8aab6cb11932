import { createTurn } from '@/dev/motion/head-motion';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

/** A minimum-jerk movement, then a hold. */
export interface Move {
  /** Omitted axes are 0. */
  target?: Partial<Pose>;
  /** 0, the default, jumps to `target`. */
  turnS?: number;
  holdS?: number;
}

/** The moving part of a `Move`. */
export interface PlannedTurn {
  from: Pose;
  to: Pose;
  startS: number;
  endS: number;
}

/** The true motion of a modelled head, from time 0 to `durationS`. */
export interface Motion {
  durationS: number;
  getPose: (timeS: number) => Pose;
}

/** Chains `moves`, starting from the neutral pose. */
export function planMotion(moves: readonly Move[]): Motion & { turns: PlannedTurn[] } {
  const turns: PlannedTurn[] = [];
  let durationS = 0;
  for (const { target, turnS = 0, holdS = 0 } of moves) {
    const from = turns.at(-1)?.to ?? NEUTRAL_POSE;
    turns.push({
      from,
      to: { ...NEUTRAL_POSE, ...target },
      startS: durationS,
      endS: durationS + turnS,
    });
    durationS += turnS + holdS;
  }

  function getPose(timeS: number): Pose {
    const turn = turns.findLast(({ startS }) => startS <= timeS);
    if (!turn) return NEUTRAL_POSE;
    return createTurn(turn.from, turn.to, turn.endS - turn.startS)(timeS - turn.startS);
  }

  return { durationS, getPose, turns };
}
