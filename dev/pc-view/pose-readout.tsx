import { round } from 'es-toolkit';
import { View } from 'react-native';

import { LabelText, ValueText } from '@/components/ui/text';
import type { Pose } from '@/lib/tracking/types';

const FIELDS = [
  { field: 'yawDeg', label: 'Yaw', unit: '°' },
  { field: 'pitchDeg', label: 'Pitch', unit: '°' },
  { field: 'rollDeg', label: 'Roll', unit: '°' },
  { field: 'xCm', label: 'X cm', unit: '' },
  { field: 'yCm', label: 'Y cm', unit: '' },
  { field: 'zCm', label: 'Z cm', unit: '' },
] as const;

export function PoseReadout({ pose }: { pose: Pose | null }) {
  return (
    <View className="min-w-[260px] max-w-[480px] flex-1 flex-row">
      {FIELDS.map(({ field, label, unit }) => (
        <View key={field} className="flex-1 items-center">
          <LabelText>{label}</LabelText>
          <ValueText testID={`pc-${field}`} className="whitespace-nowrap">
            {/* Rounding first turns -0.04 into "0.0", not "-0.0". */}
            {pose ? round(pose[field], 1).toFixed(1) + unit : '–'}
          </ValueText>
        </View>
      ))}
    </View>
  );
}
