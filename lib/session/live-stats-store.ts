import { dropWhile } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { PipelineTelemetry, Pose } from '@/lib/tracking/types';

export const SPEED_HISTORY_S = 30;

/** Measured over the last second, never taken from the configuration. */
export interface SessionRates {
  /** Camera samples, with or without a face. */
  inputHz: number;
  trackedHz: number;
  /** Samples that the stability gate replaced. */
  gatedHz: number;
  /** Poses computed. */
  outputHz: number;
  /** Packets that the operating system took. */
  packetsPerS: number;
}

/** A snapshot of a running session, for display. */
export interface LiveStats extends PipelineTelemetry {
  timeS: number;
  /** The pose in the latest packet. */
  viewPose: Pose;
  /** Null during the first second. */
  rates: SessionRates | null;
  isFaceDetected: boolean;
  isCameraUnavailable: boolean;
  isPhoneHot: boolean;
  /** Whole seconds until centering; 0 while waiting for a still head; null without a countdown. */
  countdownS: number | null;
  lastError: string | null;
}

export type SpeedSample = Pick<LiveStats, 'timeS' | 'speedDegPerS' | 'gain'>;

export interface LiveStatsState {
  /** Null unless a session is running. */
  stats: LiveStats | null;
  /** The last SPEED_HISTORY_S with a face, oldest first. It outlives Stop, for the gain chart. */
  speedHistory: readonly SpeedSample[];
  publishStats: (stats: LiveStats | null) => void;
}

function appendSpeedSample(
  history: readonly SpeedSample[],
  { timeS, speedDegPerS, gain }: LiveStats,
) {
  const nextHistory = dropWhile(history, (sample) => sample.timeS < timeS - SPEED_HISTORY_S);
  nextHistory.push({ timeS, speedDegPerS, gain });
  return nextHistory;
}

export function createLiveStatsStore() {
  return createStore<LiveStatsState>((set) => ({
    stats: null,
    speedHistory: [],
    publishStats: (stats) =>
      set(({ speedHistory }) => ({
        stats,
        speedHistory: stats?.isFaceDetected ? appendSpeedSample(speedHistory, stats) : speedHistory,
      })),
  }));
}
