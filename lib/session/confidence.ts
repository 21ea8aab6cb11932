import type { SessionRates } from './live-stats-store';

export type ConfidenceLevel = 'good' | 'fair' | 'poor';
export type ConfidenceCause = 'untrackedSamples' | 'lowSampleRate' | 'gatedSamples';

export interface Confidence {
  level: ConfidenceLevel;
  /** Null when `level` is good. */
  cause: ConfidenceCause | null;
}

/** Empirical. The first level with a limit that the rates break applies. */
const LEVEL_LIMITS = [
  { level: 'poor', minTrackedRatio: 0.6, minInputHz: 20, maxGatedRatio: 0.25 },
  { level: 'fair', minTrackedRatio: 0.95, minInputHz: 45, maxGatedRatio: 0.06 },
] as const;

/** ARKit reports no confidence, so it is derived from the last second's samples. */
export function assessConfidence({ inputHz, trackedHz, gatedHz }: SessionRates): Confidence {
  for (const { level, minTrackedRatio, minInputHz, maxGatedRatio } of LEVEL_LIMITS) {
    if (trackedHz <= minTrackedRatio * inputHz) return { level, cause: 'untrackedSamples' };
    if (inputHz < minInputHz) return { level, cause: 'lowSampleRate' };
    if (gatedHz > maxGatedRatio * inputHz) return { level, cause: 'gatedSamples' };
  }
  return { level: 'good', cause: null };
}
