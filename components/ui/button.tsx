import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';

const VARIANTS = {
  primary: { frame: 'bg-accent', text: 'text-on-accent', color: 'on-accent' },
  secondary: { frame: 'border border-accent/60', text: 'text-accent', color: 'accent' },
  tinted: { frame: 'bg-accent/tint', text: 'text-accent', color: 'accent' },
  destructive: { frame: 'border border-error/60', text: 'text-error', color: 'error' },
  quiet: { frame: 'border border-control-border', text: 'text-muted', color: 'muted' },
  plain: { frame: '', text: 'text-accent', color: 'accent' },
} as const;

const SIZES = {
  small: { frame: 'min-h-11 gap-1.5 rounded-chip px-3', text: 'text-secondary', iconPt: 16 },
  medium: { frame: 'min-h-12 gap-1.5 rounded-button px-3', text: 'text-control', iconPt: 20 },
  large: { frame: 'min-h-14 gap-2 rounded-card px-4', text: 'text-section', iconPt: 22 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { frame, text, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      className={mergeClasses(
        'flex-row items-center justify-center',
        SIZES[size].frame,
        frame,
        'active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} sizePt={SIZES[size].iconPt} />}
      <Text className={mergeClasses('shrink text-center font-bold', SIZES[size].text, text)}>
        {label}
      </Text>
    </Pressable>
  );
}
