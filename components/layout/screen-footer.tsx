import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';

import { COLUMN_CLASSES } from './scroll-column';

/** Holds a screen's main buttons below its scrolling column. */
export function ScreenFooter({ className, ...props }: ViewProps) {
  return (
    <View className="border-t border-control-border/60">
      <View
        className={mergeClasses(COLUMN_CLASSES, 'flex-row items-center gap-2 py-2.5', className)}
        {...props}
      />
    </View>
  );
}
