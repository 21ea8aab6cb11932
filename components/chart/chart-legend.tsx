import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { useAppStore, useIsPro } from '@/hooks/use-app-store';
import { SPEED_HISTORY_S } from '@/lib/session/live-stats-store';

function LegendItem({ label, swatchClasses }: { label: string; swatchClasses: string[] }) {
  return (
    <View className="flex-row items-center gap-0.5">
      {swatchClasses.map((classes, index) => (
        <View key={index} className={mergeClasses('h-[3px] w-3 rounded-sm', classes)} />
      ))}
      <Text className="pl-1 text-caption text-subdued">{label}</Text>
    </View>
  );
}

export function ChartLegend() {
  const isPro = useIsPro();
  const isEyeFocusEnabled = useAppStore(
    'tuning',
    (tuning) => tuning.effectiveParams.eyeFocusEnabled,
  );
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LegendItem label="Gain by head speed" swatchClasses={['bg-accent']} />
        {isEyeFocusEnabled && (
          <LegendItem
            label="Eyes focused"
            swatchClasses={['w-[5px] bg-subdued', 'w-[5px] bg-subdued']}
          />
        )}
        <LegendItem
          label={`Your last ${SPEED_HISTORY_S} s`}
          swatchClasses={['h-2 bg-history/60']}
        />
      </View>
      <Text className="text-center text-caption text-muted">
        {isPro
          ? 'Drag either handle to shape the curve.'
          : 'Drag a handle up or down. Sideways is Pro.'}
      </Text>
    </View>
  );
}
