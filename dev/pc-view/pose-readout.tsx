import { View } from 'react-native';

import { LabelText, ValueText } from '@/components/ui/text';
import { formatAngle, formatNumber, NO_VALUE } from '@/lib/format';
import type { Pose } from '@/lib/tracking/types';

const FIELDS = [
  { field: 'yawDeg', label: 'Yaw', formatValue: formatAngle },
  { field: 'pitchDeg', label: 'Pitch', formatValue: formatAngle },
  { field: 'rollDeg', label: 'Roll', formatValue: formatAngle },
  { field: 'xCm', label: 'X cm', formatValue: formatNumber },
  { field: 'yCm', label: 'Y cm', formatValue: formatNumber },
  { field: 'zCm', label: 'Z cm', formatValue: formatNumber },
] as const;

export function PoseReadout({ pose }: { pose: Pose | null }) {
  return (
    <View className="min-w-[260px] max-w-[480px] flex-1 flex-row">
      {FIELDS.map(({ field, label, formatValue }) => (
        <View key={field} className="flex-1 items-center">
          <LabelText>{label}</LabelText>
          <ValueText testID={`pc-${field}`} className="whitespace-nowrap">
            {pose ? formatValue(pose[field], 1) : NO_VALUE}
          </ValueText>
        </View>
      ))}
    </View>
  );
}
