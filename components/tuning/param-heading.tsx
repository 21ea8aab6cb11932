import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, ValueText } from '@/components/ui/text';
import type { ParamName } from '@/lib/tracking/params';

import { PARAM_TEXT } from './param-text';

interface ParamHeadingProps {
  name: ParamName;
  valueText?: string;
  isLocked?: boolean;
}

export function ParamHeading({ name, valueText, isLocked = false }: ParamHeadingProps) {
  const { label, description } = PARAM_TEXT[name];
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <Text className="flex-1 font-semibold text-control">{label}</Text>
        {isLocked && <Icon name="lock" color="warning" sizePt={15} />}
        <ValueText className={isLocked ? 'text-section text-subdued' : 'text-section text-accent'}>
          {valueText}
        </ValueText>
      </View>
      <Text className="text-secondary text-muted">{description}</Text>
    </View>
  );
}
