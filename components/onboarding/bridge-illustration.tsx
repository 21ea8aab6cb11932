import { Circle, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/svg-label';
import { COLORS } from '@/constants/theme';

import { IllustrationCanvas, LINE_STYLE, PANEL_STYLE, PhoneWithFace } from './illustration-parts';

/** The phone sending to a PC whose monitor shows a cockpit. */
export function BridgeIllustration() {
  return (
    <IllustrationCanvas>
      <Circle cx={160} cy={110} r={104} fill={COLORS.accent} fillOpacity={0.06} />
      <PhoneWithFace transform="translate(38 122)" />
      <Path d="M82 112a15 15 0 0 1 0 20" {...LINE_STYLE} stroke={COLORS.accent} />
      <Path
        d="M93 103a28 28 0 0 1 0 38"
        {...LINE_STYLE}
        stroke={COLORS.accent}
        strokeOpacity={0.65}
      />
      <Path
        d="M104 94a41 41 0 0 1 0 56"
        {...LINE_STYLE}
        stroke={COLORS.accent}
        strokeOpacity={0.3}
      />

      <Path d="M208 158h28l5 20h-38Z" fill={COLORS['card-border']} />
      <Path d="M188 179h68" {...LINE_STYLE} strokeWidth={4} stroke={COLORS.muted} />
      <Rect
        x={130}
        y={42}
        width={184}
        height={118}
        rx={10}
        {...PANEL_STYLE}
        stroke={COLORS.muted}
      />
      <Rect x={137} y={49} width={170} height={104} rx={4} fill={COLORS.track} />
      <Circle cx={266} cy={78} r={9} fill={COLORS.warning} />
      <Path d="M137 124l28 -24l20 14l24 -20l34 22l26 -16l38 14v39h-170Z" fill={COLORS.inset} />
      <Path
        d="M152 153q2 -66 26 -104M292 153q-2 -66 -26 -104"
        {...LINE_STYLE}
        strokeLinecap="butt"
        strokeWidth={5}
        stroke={COLORS.card}
      />
      <Path d="M150 154q72 -44 144 0Z" fill={COLORS.screen} />
      <Circle cx={222} cy={92} r={12} {...LINE_STYLE} strokeWidth={2} stroke={COLORS.accent} />
      <Path
        d="M202 92h12M230 92h12M222 73v11"
        {...LINE_STYLE}
        strokeWidth={2}
        stroke={COLORS.accent}
      />
      {[204, 222, 240].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={145}
          r={4.5}
          {...LINE_STYLE}
          strokeWidth={1.5}
          stroke={COLORS.muted}
        />
      ))}

      <Rect x={178} y={28} width={88} height={26} rx={13} fill={COLORS.accent} />
      <SvgLabel x={222} y={45} fontSize={13} fill={COLORS['on-accent']}>
        opentrack
      </SvgLabel>
    </IllustrationCanvas>
  );
}
