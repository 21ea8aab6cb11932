import { Pressable } from 'react-native';

import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `switch` for an independent toggle. */
  role?: 'radio' | 'switch';
  accessibleLabel?: string;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibleLabel = label,
  className,
}: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-h-11 min-w-11 items-center justify-center rounded-chip border px-3 active:opacity-70',
        isSelected ? 'border-accent bg-accent/tint' : 'border-control-border bg-inset',
        className,
      )}
    >
      <Text
        className={mergeClasses(
          'font-bold text-secondary',
          isSelected ? 'text-accent' : 'text-subdued',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
