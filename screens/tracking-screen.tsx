import { View } from 'react-native';

import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ScrollColumn } from '@/components/layout/scroll-column';
import { PresetSwitcher } from '@/components/presets/preset-switcher';
import { AxisBars } from '@/components/tracking/axis-bars';
import { GainCard } from '@/components/tracking/gain-card';
import { RateTiles } from '@/components/tracking/rate-tiles';
import { RecenterArea } from '@/components/tracking/recenter-area';
import { SessionBanner } from '@/components/tracking/session-banner';
import { SessionButtons } from '@/components/tracking/session-buttons';
import { useAppStore } from '@/hooks/use-app-store';
import { useLayoutSize } from '@/hooks/use-layout-size';

/** In landscape the dial and the axis bars move to a second column. */
export function TrackingScreen() {
  const target = useAppStore('target', ({ value }) => value);
  const { isLandscape, onLayout } = useLayoutSize();

  return (
    <ScreenFrame>
      <View onLayout={onLayout} className="flex-1 flex-row">
        <View className="flex-1">
          <ScrollColumn contentContainerClassName="p-0">
            <RecenterArea className="grow gap-3 px-4 pb-3">
              <ScreenHeader
                title="Tracking"
                subtitle={target ? `PC at ${target.host}:${target.port}` : 'No PC linked yet'}
              >
                <PresetSwitcher />
              </ScreenHeader>
              <SessionBanner />
              {!isLandscape && <GainCard />}
              <RateTiles />
              {!isLandscape && <AxisBars />}
            </RecenterArea>
          </ScrollColumn>
          <SessionButtons />
        </View>
        {isLandscape && (
          <ScrollColumn className="flex-1" contentContainerClassName="p-0">
            <RecenterArea className="grow gap-3 py-3 pr-4">
              <GainCard />
              <AxisBars />
            </RecenterArea>
          </ScrollColumn>
        )}
      </View>
    </ScreenFrame>
  );
}
