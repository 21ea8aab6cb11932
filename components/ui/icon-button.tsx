import { Pressable, type PressableProps } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  /** Read by screen readers. */
  label: string;
  icon: IconName;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color = 'subdued',
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-input active:opacity-70',
        className,
      )}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? 'faint' : color} sizePt={22} />
    </Pressable>
  );
}
