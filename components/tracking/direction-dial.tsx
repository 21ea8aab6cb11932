import { range, round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, Ellipse, Line, Path, RadialGradient, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useLiveStats } from '@/hooks/use-focused-store';

const VIEW_BOX = '-100 -100 200 200';
/** Slightly longer than the interval between snapshots, so that the rotation is continuous. */
const ROTATION_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 70,
  transitionTimingFunction: 'linear',
} as const;

/** Only this wrapper renders on each snapshot; the drawing inside it is static. */
function YawLayer({
  poseName,
  children,
}: {
  poseName: 'headPose' | 'viewPose';
  children: ReactNode;
}) {
  const yawDeg = useLiveStats(({ stats }) => round(stats?.[poseName].yawDeg ?? 0, 1));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        ROTATION_TRANSITION,
        { transform: [{ rotate: `${yawDeg}deg` }] },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** The player from above, facing up: a white line for the head and a teal cone for the view. */
export function DirectionDial() {
  return (
    <View aria-hidden className="aspect-square w-[46%] max-w-36">
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Circle r={98} fill={COLORS.screen} stroke={COLORS['card-border']} strokeWidth={1.5} />
        <Circle r={56} fill="none" stroke={COLORS['control-border']} strokeDasharray="2 5" />
        {range(0, 360, 15).map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-93}
            y2={angleDeg % 45 === 0 ? -83 : -88}
            stroke={angleDeg % 45 === 0 ? COLORS.muted : COLORS.faint}
            strokeWidth={angleDeg % 90 === 0 ? 2.5 : 1.2}
            strokeLinecap="round"
            transform={`rotate(${angleDeg})`}
          />
        ))}
      </Svg>
      <YawLayer poseName="viewPose">
        <Defs>
          <RadialGradient id="viewCone" cx={0} cy={0} r={97} gradientUnits="userSpaceOnUse">
            <Stop offset={0.15} stopColor={COLORS.accent} stopOpacity={0.05} />
            <Stop offset={1} stopColor={COLORS.accent} stopOpacity={0.45} />
          </RadialGradient>
        </Defs>
        <Path d="M0 0 L-41 -88 A97 97 0 0 1 41 -88 Z" fill="url(#viewCone)" />
        <Path
          d="M-41 -88 A97 97 0 0 1 41 -88 M0 -97 V0"
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </YawLayer>
      <YawLayer poseName="headPose">
        <Line
          y1={-24}
          y2={-56}
          stroke={COLORS.foreground}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Circle cy={-56} r={4.5} fill={COLORS.foreground} />
        <Ellipse cy={1} rx={24} ry={6} fill={COLORS.subdued} />
        <Path d="M-7 -19 L0 -30 L7 -19 Z" fill={COLORS.foreground} />
        <Ellipse rx={18} ry={21} fill={COLORS.inset} stroke={COLORS.foreground} strokeWidth={3} />
      </YawLayer>
    </View>
  );
}
