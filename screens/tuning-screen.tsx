import { View } from 'react-native';

import { ChartLegend } from '@/components/chart/chart-legend';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ScrollColumn } from '@/components/layout/scroll-column';
import { PresetSwitcher } from '@/components/presets/preset-switcher';
import { ChartCard } from '@/components/tuning/chart-card';
import { ParamGroupSection } from '@/components/tuning/param-group-section';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { PARAM_GROUPS } from '@/lib/tracking/params';

/** Below this height the chart shrinks, to leave room for the sliders. */
const COMPACT_HEIGHT_PT = 540;
const CHART_CHILD_INDEX = 1;

/** The chart stays in view: pinned above the controls in portrait, beside them in landscape. */
export function TuningScreen() {
  const { heightPt, isLandscape, onLayout } = useLayoutSize();
  return (
    <ScreenFrame>
      <View onLayout={onLayout} className="flex-1 flex-row">
        {isLandscape && <ChartCard className="my-3 ml-4 flex-1" />}
        <ScrollColumn
          className="flex-1"
          contentContainerClassName="gap-1"
          stickyHeaderIndices={[CHART_CHILD_INDEX]}
        >
          <ScreenHeader title="Tuning" subtitle="Changes apply and save as you go.">
            <PresetSwitcher />
          </ScreenHeader>
          <View>
            {!isLandscape && (
              <View className="bg-screen py-2">
                <ChartCard className={heightPt < COMPACT_HEIGHT_PT ? 'h-[240px]' : 'h-[300px]'} />
              </View>
            )}
          </View>
          <ChartLegend />
          <View className="gap-2">
            {PARAM_GROUPS.map((group) => (
              <ParamGroupSection key={group} group={group} />
            ))}
          </View>
        </ScrollColumn>
      </View>
    </ScreenFrame>
  );
}
