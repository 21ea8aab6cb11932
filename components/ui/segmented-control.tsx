import { Pressable, View } from 'react-native';

import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row gap-1 rounded-button border border-control-border bg-inset p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-11 flex-1 items-center justify-center rounded-chip active:opacity-70',
              isSelected && 'bg-accent',
            )}
          >
            <Text
              className={mergeClasses(
                'text-center font-bold',
                isSelected ? 'text-on-accent' : 'text-subdued',
              )}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
