import { formatAngle, formatGain, formatNumber, formatSpeed } from '@/lib/format';
import type {
  NumericParamName,
  ParamConflict,
  ParamGroup,
  ParamName,
  TuningParams,
} from '@/lib/tracking/params';

export const GROUP_TITLES: Record<ParamGroup, string> = {
  adaptiveGain: 'Adaptive Gain',
  response: 'Response',
  smoothing: 'Smoothing',
  stability: 'Stability',
  recenterAssist: 'Recenter Assist',
  eyeFocus: 'Eye Focus',
};

/** Each description says what the player will feel. */
export const PARAM_TEXT: Record<ParamName, { label: string; description: string }> = {
  gainMin: { label: 'Aim gain', description: 'Lower makes slow movements finer.' },
  gainMax: { label: 'Glance gain', description: 'Higher makes a quick turn look further.' },
  speedLow: { label: 'Aim below', description: 'Higher keeps faster movements precise.' },
  speedHigh: { label: 'Glance above', description: 'Lower reaches full gain with a gentler turn.' },
  gainCurve: {
    label: 'Curve shape',
    description: 'Smooth eases out of aiming. Linear rises at once.',
  },
  responseMs: { label: 'Response', description: 'Higher reacts sooner, but can overshoot.' },
  translationGain: { label: 'Lean gain', description: 'Higher moves you further when you lean.' },
  axisInvert: { label: 'Invert axes', description: 'Flip any axis that moves the wrong way.' },
  smoothing: { label: 'Smoothing', description: 'Higher keeps a still view steadier.' },
  deadZoneDeg: { label: 'Dead zone', description: 'Higher ignores more movement at center.' },
  stabilityGateDeg: { label: 'Glitch size', description: 'Lower hides smaller camera glitches.' },
  stabilityHoldMs: {
    label: 'Glitch length',
    description: 'Higher rides out longer camera glitches.',
  },
  recenterAssistStrength: {
    label: 'Assist strength',
    description: 'Higher pulls a drifted view back sooner.',
  },
  recenterAssistWindowDeg: {
    label: 'Assist window',
    description: 'Higher absorbs bigger shifts in posture.',
  },
  eyeFocusEnabled: {
    label: 'Eye focus',
    description: 'Calms the view while your eyes hold the center.',
  },
  eyeFocusGainScale: { label: 'Focused gain', description: 'Lower steadies a focused aim more.' },
};

const formatMilliseconds = (durationMs: number) => `${formatNumber(durationMs)} ms`;
const formatPercent = (fraction: number) => `${formatNumber(100 * fraction)}%`;
const formatAngleOrOff = (angleDeg: number) => (angleDeg === 0 ? 'Off' : formatAngle(angleDeg, 1));

export const VALUE_FORMATTERS: Record<NumericParamName, (value: number) => string> = {
  gainMin: formatGain,
  gainMax: formatGain,
  speedLow: formatSpeed,
  speedHigh: formatSpeed,
  responseMs: formatMilliseconds,
  translationGain: formatGain,
  smoothing: formatPercent,
  deadZoneDeg: (angleDeg) => formatAngle(angleDeg, 1),
  stabilityGateDeg: formatAngleOrOff,
  stabilityHoldMs: formatMilliseconds,
  recenterAssistStrength: formatPercent,
  recenterAssistWindowDeg: formatAngleOrOff,
  eyeFocusGainScale: formatPercent,
};

export const GAIN_CURVE_LABELS: Record<TuningParams['gainCurve'], string> = {
  smoothstep: 'Smooth',
  linear: 'Linear',
};

const CONFLICT_CONSEQUENCE =
  'Until then they aren’t saved, and tracking keeps the last valid values.';

export const CONFLICT_MESSAGES: Record<ParamConflict, string> = {
  gainMax: `Glance gain must be at least Aim gain. ${CONFLICT_CONSEQUENCE}`,
  speedHigh: `Glance above must be higher than Aim below. ${CONFLICT_CONSEQUENCE}`,
};
