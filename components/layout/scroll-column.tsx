import { ScrollView, type ScrollViewProps } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';

/** The screen margins, and a readable width in landscape. */
export const COLUMN_CLASSES = 'w-full max-w-2xl self-center px-4';

export function ScrollColumn({ contentContainerClassName, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClasses(
        COLUMN_CLASSES,
        'grow gap-3 pb-4',
        contentContainerClassName,
      )}
      {...props}
    />
  );
}
