import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

export const LINE_STYLE = {
  fill: 'none',
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
export const PANEL_STYLE = { fill: COLORS.card, stroke: COLORS['card-border'], strokeWidth: 2 };

/** Every illustration is drawn on this 320 by 220 canvas, which scales to its parent. */
export function IllustrationCanvas({ children }: { children: ReactNode }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 220">
      {children}
    </Svg>
  );
}

/** A 60 by 116 phone that has found a face, centered on the origin. */
export function PhoneWithFace({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect
        x={-30}
        y={-58}
        width={60}
        height={116}
        rx={13}
        {...PANEL_STYLE}
        stroke={COLORS.muted}
      />
      <Rect x={-9} y={-51} width={18} height={5} rx={2.5} fill={COLORS.muted} />
      <Path
        d="M-20 -10v-6a5 5 0 0 1 5 -5h6M9 -21h6a5 5 0 0 1 5 5v6M20 10v6a5 5 0 0 1 -5 5h-6M-9 21h-6a5 5 0 0 1 -5 -5v-6"
        {...LINE_STYLE}
        strokeWidth={2.2}
        stroke={COLORS.accent}
      />
      <Path
        d="M0 -14c8 0 12 5 12 13c0 9 -6 15 -12 15s-12 -6 -12 -15c0 -8 4 -13 12 -13ZM-2 -4v2M6 -4v2M-2 5q4 3.5 8 0"
        {...LINE_STYLE}
        strokeWidth={1.8}
        stroke={COLORS.foreground}
      />
    </G>
  );
}
