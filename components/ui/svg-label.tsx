import { Text, type TextProps } from 'react-native-svg';

import { COLORS, FONT_FAMILIES, FONT_SIZES_PT } from '@/constants/theme';

export function SvgLabel(props: TextProps) {
  return (
    <Text
      fontFamily={FONT_FAMILIES.semibold}
      fontSize={FONT_SIZES_PT.label[0]}
      fill={COLORS.muted}
      textAnchor="middle"
      {...props}
    />
  );
}
