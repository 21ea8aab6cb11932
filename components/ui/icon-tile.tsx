import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { ValueText } from './text';
import { TONE_CLASSES, type Tone } from './tone';

interface IconTileProps {
  /** An icon, or a number such as a step or the seconds left. */
  symbol: IconName | number;
  tone?: Tone;
}

export function IconTile({ symbol, tone = 'accent' }: IconTileProps) {
  const { tint, text } = TONE_CLASSES[tone];
  return (
    <View className={mergeClasses('h-9 w-9 items-center justify-center rounded-chip', tint)}>
      {typeof symbol === 'number' ? (
        <ValueText className={mergeClasses('text-heading', text)}>{symbol}</ValueText>
      ) : (
        <Icon name={symbol} color={tone} />
      )}
    </View>
  );
}
