import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

const SWEEP_DURATION_S = 3;
const SWEEP_AMPLITUDE_DEG = 30;

export interface TestPattern {
  durationS: number;
  computePose: (elapsedS: number) => Pose;
}

export const TEST_PATTERNS = {
  zeroPoses: { durationS: 1, computePose: () => NEUTRAL_POSE },
  /**
   * Left, then right. The cubed sine leaves zero gradually, because opentrack may take the first
   * non-zero pose as its center.
   */
  sweep: {
    durationS: SWEEP_DURATION_S,
    computePose: (elapsedS) => ({
      ...NEUTRAL_POSE,
      yawDeg: 0 - SWEEP_AMPLITUDE_DEG * Math.sin((2 * Math.PI * elapsedS) / SWEEP_DURATION_S) ** 3,
    }),
  },
} satisfies Record<string, TestPattern>;

export type TestPatternName = keyof typeof TEST_PATTERNS;
