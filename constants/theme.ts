/** Design tokens. tailwind.config.ts turns them into classes; SVG and navigation read them here. */

export const COLORS = {
  screen: '#0A1226',
  card: '#111D38',
  inset: '#162547',
  track: '#1E3A74',
  'control-border': '#20345E',
  'card-border': '#294273',
  foreground: '#F2F6FA',
  subdued: '#BFCBDD',
  muted: '#8A9BB8',
  faint: '#55658A',
  accent: '#2EBFBF',
  'on-accent': '#06101F',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#F87171',
  info: '#60A5FA',
  history: '#A78BFA',
} as const;

export type ColorName = keyof typeof COLORS;

export const AXIS_COLORS = {
  yaw: '#3B82F6',
  pitch: '#8B5CF6',
  roll: '#06B6D4',
  x: '#10B981',
  y: '#F59E0B',
  z: '#EC4899',
} as const;

/** One family per weight, because iOS selects a bundled font by family name. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** `[fontSize, lineHeight]` in points. */
export const FONT_SIZES_PT = {
  display: [32, 36],
  title: [28, 34],
  hero: [22, 27],
  heading: [18, 22],
  section: [16, 20],
  control: [15, 20],
  body: [14, 20],
  secondary: [13, 19],
  caption: [12, 17],
  label: [11, 14],
} as const;

export const RADII_PT = {
  badge: 8,
  chip: 10,
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
} as const;

export const MIN_TOUCH_TARGET_PT = 44;
