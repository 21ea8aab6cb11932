import type { Tone } from '@/components/ui/tone';
import type { GainCurveParams } from '@/lib/tracking/gain-curve';
import type { PipelineTelemetry } from '@/lib/tracking/types';

export interface GainZone {
  label: string;
  tone: Tone;
}

export const GAIN_ZONES = {
  aim: { label: 'Aim', tone: 'info' },
  blend: { label: 'Blend', tone: 'subdued' },
  glance: { label: 'Glance', tone: 'accent' },
} as const satisfies Record<string, GainZone>;

const RETURNING_TO_CENTER: GainZone = { label: 'Returning to center', tone: 'subdued' };

/** Names what sets the gain now: a zone of the curve, or recenter assist. */
export function getGainZone(telemetry: PipelineTelemetry, params: GainCurveParams): GainZone {
  if (telemetry.isReturningToCenter) return RETURNING_TO_CENTER;
  if (telemetry.speedDegPerS <= params.speedLow) return GAIN_ZONES.aim;
  return telemetry.speedDegPerS < params.speedHigh ? GAIN_ZONES.blend : GAIN_ZONES.glance;
}
