import { SEND_FAILURE_ADVICE } from '@/components/connection/network-advice';
import type { NoticeContent } from '@/components/ui/notice';
import { assessConfidence, type ConfidenceCause } from '@/lib/session/confidence';
import type { LiveStats } from '@/lib/session/live-stats-store';
import { RETRY_INTERVAL_S } from '@/lib/session/pose-transmitter';
import type { SessionStatus } from '@/lib/session/session-machine';

export interface SessionNotice extends NoticeContent {
  action?: 'openSettings' | 'openConnection' | 'stop';
}

const STATUS_NOTICES: Record<SessionStatus, SessionNotice> = {
  idle: {
    tone: 'subdued',
    symbol: 'play-circle',
    title: 'Ready to track',
    detail: 'Start opentrack on your PC, prop the phone facing you, then press Start.',
  },
  needsPermission: {
    tone: 'warning',
    symbol: 'camera-lock',
    title: 'Camera access needed',
    detail: 'Owlturn follows your head with the front camera. Turn on Camera in Settings.',
    action: 'openSettings',
  },
  searching: {
    tone: 'info',
    symbol: 'account-search',
    title: 'Searching for your face',
    detail: 'Sit about an arm’s length from the phone, with nothing covering its camera.',
  },
  tracking: {
    tone: 'success',
    symbol: 'access-point',
    title: 'Tracking your head',
    detail: 'Move slowly to aim, quickly to look around. Double tap anywhere to recenter.',
  },
  holding: {
    tone: 'warning',
    symbol: 'account-off',
    title: 'Holding your view',
    detail: 'The camera lost your face. Turn back toward the phone to carry on.',
  },
  netError: {
    tone: 'error',
    symbol: 'lan-disconnect',
    title: 'Can’t send to your PC',
    detail: `Retrying every ${RETRY_INTERVAL_S} s. ${SEND_FAILURE_ADVICE}`,
    action: 'openSettings',
  },
  paused: {
    tone: 'warning',
    symbol: 'pause-circle',
    title: 'Paused',
    detail: 'The camera can’t run while Owlturn is in the background. Press Start to resume.',
    action: 'stop',
  },
};

const NO_FACE_CAMERA: SessionNotice = {
  tone: 'error',
  symbol: 'camera-off',
  title: 'This device cannot track faces',
  detail: 'Owlturn needs an iPhone with Face ID, or one with an A12 chip or later.',
};

const NO_TARGET: SessionNotice = {
  tone: 'info',
  symbol: 'monitor',
  title: 'Link your PC first',
  detail: 'Owlturn needs your PC’s IP address before it can send your head movement.',
  action: 'openConnection',
};

const CAMERA_UNAVAILABLE: SessionNotice = {
  tone: 'warning',
  symbol: 'camera-off',
  title: 'Waiting for the camera',
  detail: 'End any call or app that is using it. Tracking resumes by itself.',
};

const HOT_PHONE_WARNING = {
  tone: 'warning',
  symbol: 'thermometer-alert',
  detail: 'The phone is hot and may slow the camera. Use dim mode, and take off its case.',
} as const;

const OFF_WIFI_WARNING = {
  tone: 'warning',
  symbol: 'wifi-off',
  detail: 'Not on Wi-Fi. Join your PC’s network, unless you use a hotspot or a cable.',
} as const;

const CONFIDENCE_ADVICE: Record<ConfidenceCause, string> = {
  untrackedSamples:
    'Your face is dropping out of view. Aim the phone at your face, and add some light.',
  lowSampleRate: 'The camera is running slowly. Turn off Low Power Mode, and let the phone cool.',
  gatedSamples: 'The picture is jumpy. Steady the phone, and keep hands and mics off your face.',
};

function describeCountdown(countdownS: number): SessionNotice {
  return {
    tone: 'accent',
    symbol: countdownS > 0 ? countdownS : 'crosshairs-gps',
    title: 'Sit back and look at your screen',
    detail:
      countdownS > 0
        ? 'Tracking has started. Where you look when the count ends becomes your center.'
        : 'Tracking has started. Hold still for a moment to set your center.',
  };
}

interface SessionConditions {
  status: SessionStatus;
  isFaceCameraSupported: boolean;
  hasTarget: boolean;
  isWifi: boolean;
  stats: LiveStats | null;
}

function describeTracking({ stats, isWifi }: SessionConditions): SessionNotice {
  const notice = STATUS_NOTICES.tracking;
  if (!stats) return notice;
  if (stats.countdownS !== null) return describeCountdown(stats.countdownS);
  if (stats.isPhoneHot) return { ...notice, ...HOT_PHONE_WARNING };
  const cause = stats.rates && assessConfidence(stats.rates).cause;
  if (cause) return { ...notice, tone: 'warning', detail: CONFIDENCE_ADVICE[cause] };
  return isWifi ? notice : { ...notice, ...OFF_WIFI_WARNING };
}

/** Chooses the one thing that the player most needs to know, with its next step. */
export function describeSession(conditions: SessionConditions): SessionNotice {
  const { status, isFaceCameraSupported, hasTarget, isWifi, stats } = conditions;
  if (!isFaceCameraSupported) return NO_FACE_CAMERA;
  if (!hasTarget) return NO_TARGET;
  if (status === 'tracking') return describeTracking(conditions);
  if (status === 'idle' && !isWifi) return { ...STATUS_NOTICES.idle, ...OFF_WIFI_WARNING };
  if (status !== 'netError' && stats?.isCameraUnavailable) return CAMERA_UNAVAILABLE;
  return STATUS_NOTICES[status];
}
