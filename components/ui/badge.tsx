import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { TONE_CLASSES, type Tone } from './tone';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'subdued', icon }: BadgeProps) {
  const { tint, text } = TONE_CLASSES[tone];
  return (
    <View
      className={mergeClasses(
        'max-w-full shrink flex-row items-center gap-1 rounded-badge px-2 py-[3px]',
        tint,
      )}
    >
      {icon && <Icon name={icon} color={tone} sizePt={14} />}
      <Text className={mergeClasses('shrink font-semibold text-caption', text)}>{label}</Text>
    </View>
  );
}
