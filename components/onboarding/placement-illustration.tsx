import { Circle, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/svg-label';
import { COLORS } from '@/constants/theme';

import { IllustrationCanvas, LINE_STYLE, PANEL_STYLE } from './illustration-parts';

/** A desk from the side: the phone stands under the monitor and looks up at the player. */
export function PlacementIllustration() {
  return (
    <IllustrationCanvas>
      <Circle cx={160} cy={110} r={104} fill={COLORS.accent} fillOpacity={0.06} />
      <Path d="M233 126L92 26Q52 70 74 116Z" fill={COLORS.accent} fillOpacity={0.16} />
      <Path
        d="M92 26L233 126L74 116"
        {...LINE_STYLE}
        strokeWidth={1.5}
        strokeDasharray="4 6"
        stroke={COLORS.accent}
      />

      <Path d="M20 92l8 106" {...LINE_STYLE} strokeWidth={14} stroke={COLORS['card-border']} />
      <Rect x={55} y={86} width={18} height={28} rx={6} fill={COLORS.muted} />
      <Path d="M40 205l-3 -68q0 -30 26 -30t28 32l3 66Z" fill={COLORS.track} />
      <Path d="M62 128l14 38l62 -8" {...LINE_STYLE} strokeWidth={15} stroke={COLORS.faint} />
      <Path
        d="M66 38c16 0 25 11 25 24l6 13l-6 3c0 12 -6 18 -18 18c-20 0 -33 -12 -33 -31c0 -16 11 -27 26 -27Z"
        fill={COLORS.subdued}
      />
      <Path d="M62 66l2 -29" {...LINE_STYLE} strokeWidth={6} stroke={COLORS.track} />
      <Rect x={52} y={57} width={19} height={25} rx={9} fill={COLORS.track} />
      <Circle cx={83} cy={63} r={2.2} fill={COLORS.screen} />

      <Path d="M148 176l-2 -28M136 177h24" {...LINE_STYLE} strokeWidth={6} stroke={COLORS.muted} />
      <Circle cx={143} cy={157} r={8} fill={COLORS.subdued} />
      <Path d="M118 183h192" {...LINE_STYLE} strokeWidth={6} stroke={COLORS['card-border']} />
      <Path d="M272 76l14 10v92M268 178h34" {...LINE_STYLE} strokeWidth={5} stroke={COLORS.faint} />
      <Rect x={260} y={16} width={13} height={108} rx={4} {...PANEL_STYLE} stroke={COLORS.muted} />

      <Path d="M237 152l13 26h-28" {...LINE_STYLE} stroke={COLORS.muted} />
      <Path d="M238 124l-11 50" {...LINE_STYLE} strokeWidth={8} stroke={COLORS.accent} />

      <Path
        d="M104 198v10M104 203h14M214 203h14M228 198v10"
        {...LINE_STYLE}
        strokeWidth={1.5}
        stroke={COLORS.muted}
      />
      <SvgLabel x={166} y={207} fontSize={13} fill={COLORS.subdued}>
        arm’s length
      </SvgLabel>
    </IllustrationCanvas>
  );
}
