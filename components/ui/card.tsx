import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './merge-classes';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses('rounded-card border border-card-border bg-card p-4', className)}
      {...props}
    />
  );
}
