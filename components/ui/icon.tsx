import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { COLORS, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  sizePt?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, color = 'muted', sizePt = 20 }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} color={COLORS[color]} size={sizePt} />;
});
