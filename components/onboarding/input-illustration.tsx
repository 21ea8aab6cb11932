import { G, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/svg-label';
import { COLORS } from '@/constants/theme';

import { IllustrationCanvas, LINE_STYLE, PANEL_STYLE } from './illustration-parts';

const DROPDOWNS = [
  { label: 'Input', value: 'UDP over network', color: COLORS.accent, borderColor: COLORS.accent },
  {
    label: 'Output',
    value: 'freetrack 2.0 Enhanced',
    color: COLORS.subdued,
    borderColor: COLORS['control-border'],
  },
  { label: 'Filter', value: '', color: COLORS.subdued, borderColor: COLORS['control-border'] },
];

/** opentrack's main window, with the settings that Owlturn needs. */
export function InputIllustration() {
  return (
    <IllustrationCanvas>
      <Rect x={14} y={4} width={292} height={212} rx={14} {...PANEL_STYLE} />
      <SvgLabel x={30} y={27} fontSize={13} textAnchor="start" fill={COLORS.foreground}>
        opentrack
      </SvgLabel>
      <Path d="M15 39h290" stroke={COLORS['card-border']} strokeWidth={1.5} />
      <Path
        d="M238 22h9M260 18h9v9h-9ZM282 18l9 9m0 -9l-9 9"
        {...LINE_STYLE}
        strokeWidth={1.5}
        stroke={COLORS.muted}
      />

      {DROPDOWNS.map(({ label, value, color, borderColor }, index) => (
        <G key={label} transform={`translate(30 ${51 + 40 * index})`}>
          <SvgLabel y={20} fontSize={13} textAnchor="start">
            {label}
          </SvgLabel>
          <Rect
            x={58}
            width={204}
            height={32}
            rx={8}
            fill={COLORS.inset}
            stroke={borderColor}
            strokeWidth={2}
          />
          <SvgLabel x={70} y={20.5} fontSize={13} textAnchor="start" fill={color}>
            {value}
          </SvgLabel>
          <Path d="M241 14l5 5l5 -5" {...LINE_STYLE} strokeWidth={2} stroke={color} />
        </G>
      ))}

      <Rect x={208} y={174} width={84} height={30} rx={8} fill={COLORS.track} />
      <SvgLabel x={250} y={193.5} fontSize={13} fill={COLORS.foreground}>
        Start
      </SvgLabel>
      <Path
        d="M240 68v22l6 -5l4 9l4 -2l-4 -9h8Z"
        fill={COLORS.foreground}
        stroke={COLORS.screen}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </IllustrationCanvas>
  );
}
