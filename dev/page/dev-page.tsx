import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import type { StandInHandle } from '@/dev/browser/window-handle';
import { DevPanel } from '@/dev/page/dev-panel';
import { PanelHandle } from '@/dev/page/panel-handle';
import { PhoneFrame } from '@/dev/page/phone-frame';
import { StandInContext } from '@/dev/page/stand-in-context';

/** Larger than any phone, in either orientation. */
const MIN_WIDE_WINDOW_PX = { width: 760, height: 520 };

interface DevPageProps {
  standIns: StandInHandle;
  /** The app. */
  children: ReactNode;
}

export function DevPage({ standIns, children }: DevPageProps) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_PX.width && height >= MIN_WIDE_WINDOW_PX.height;

  return (
    <StandInContext value={standIns}>
      <View className="flex-1 items-center justify-center bg-screen">
        <View
          className={mergeClasses(
            'h-full w-full flex-row',
            isWide && 'max-h-[900px] max-w-[1680px] gap-4 p-4 xl:gap-6 xl:px-6',
          )}
        >
          <PhoneFrame isVisible={isWide}>{children}</PhoneFrame>
          {isWide ? <DevPanel /> : <PanelHandle />}
        </View>
      </View>
    </StandInContext>
  );
}
