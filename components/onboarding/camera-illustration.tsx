import { Circle, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { IllustrationCanvas, LINE_STYLE, PhoneWithFace } from './illustration-parts';

/** The phone's camera, with a shield for privacy. */
export function CameraIllustration() {
  return (
    <IllustrationCanvas>
      <Circle cx={160} cy={110} r={104} fill={COLORS.accent} fillOpacity={0.06} />
      <PhoneWithFace transform="translate(160 110) scale(1.65)" />
      <Path
        d="M214 132l27 10v20c0 17 -11 29 -27 35c-16 -6 -27 -18 -27 -35v-20Z"
        fill={COLORS.accent}
        stroke={COLORS.screen}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path d="M203 163l8 8l14 -16" {...LINE_STYLE} strokeWidth={4} stroke={COLORS['on-accent']} />
    </IllustrationCanvas>
  );
}
