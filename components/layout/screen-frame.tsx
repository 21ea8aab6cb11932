import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/components/ui/merge-classes';

interface ScreenFrameProps {
  children: ReactNode;
  /** True where no tab bar covers the bottom inset. */
  isFullScreen?: boolean;
  className?: string;
}

/** Keeps a screen's content clear of the notch, the home indicator and the keyboard. */
export function ScreenFrame({ children, isFullScreen = false, className }: ScreenFrameProps) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className={mergeClasses('flex-1 bg-screen', className)}
    >
      <View
        className="flex-1"
        style={{
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: isFullScreen ? bottom : 0,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
