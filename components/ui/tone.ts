/** Classes for each status color, written out in full so that Tailwind finds them. */
export const TONE_CLASSES = {
  subdued: { text: 'text-subdued', tint: 'bg-subdued/tint', border: 'border-card-border' },
  accent: { text: 'text-accent', tint: 'bg-accent/tint', border: 'border-accent/60' },
  success: { text: 'text-success', tint: 'bg-success/tint', border: 'border-success/60' },
  warning: { text: 'text-warning', tint: 'bg-warning/tint', border: 'border-warning/60' },
  error: { text: 'text-error', tint: 'bg-error/tint', border: 'border-error/60' },
  info: { text: 'text-info', tint: 'bg-info/tint', border: 'border-info/60' },
} as const;

export type Tone = keyof typeof TONE_CLASSES;
