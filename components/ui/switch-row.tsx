import { Pressable, View } from 'react-native';

import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold text-control">{label}</Text>
        {description !== undefined && (
          <Text className="text-secondary text-muted">{description}</Text>
        )}
      </View>
      <View
        className={mergeClasses(
          'h-7 w-12 justify-center rounded-full px-0.5',
          isOn ? 'items-end bg-accent' : 'items-start bg-track',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-foreground" />
      </View>
    </Pressable>
  );
}
