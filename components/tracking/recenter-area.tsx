import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { useAppStore } from '@/hooks/use-app-store';
import { useDoubleTap } from '@/hooks/use-double-tap';

/** Recenters on a double tap. A control inside it keeps its own presses. */
export function RecenterArea({ children, className }: { children: ReactNode; className: string }) {
  const handlePress = useDoubleTap(useAppStore('session', (session) => session.recenter));
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      className={mergeClasses('cursor-auto select-none', className)}
    >
      {children}
    </Pressable>
  );
}
