import type { Pose } from '@/lib/tracking/types';

export const COUNTDOWN_S = 3;
/** Empirical: a head is still once it has stayed within both tolerances for this long. */
const STILL_DURATION_S = 0.3;
const STILL_TOLERANCE_DEG = 1.5;
const STILL_TOLERANCE_CM = 0.7;

function isWithinTolerance(a: Pose, b: Pose): boolean {
  const angleDeg = Math.hypot(a.yawDeg - b.yawDeg, a.pitchDeg - b.pitchDeg, a.rollDeg - b.rollDeg);
  const distanceCm = Math.hypot(a.xCm - b.xCm, a.yCm - b.yCm, a.zCm - b.zCm);
  return angleDeg <= STILL_TOLERANCE_DEG && distanceCm <= STILL_TOLERANCE_CM;
}

/** Gives the player COUNTDOWN_S to sit back, then finds the first moment with a still head. */
export class CenterCountdown {
  private readonly endS: number;
  private stillSince: { timeS: number; pose: Pose } | null = null;

  constructor(startS: number) {
    this.endS = startS + COUNTDOWN_S;
  }

  getRemainingS(timeS: number): number {
    return Math.min(COUNTDOWN_S, Math.max(0, Math.ceil(this.endS - timeS)));
  }

  /** `headPose` is null without a face. */
  recordPose(timeS: number, headPose: Pose | null): void {
    if (headPose && this.stillSince && isWithinTolerance(headPose, this.stillSince.pose)) return;
    this.stillSince = headPose && { timeS, pose: headPose };
  }

  isReadyToCenter(timeS: number): boolean {
    return (
      timeS >= this.endS &&
      this.stillSince !== null &&
      timeS - this.stillSince.timeS >= STILL_DURATION_S
    );
  }
}
