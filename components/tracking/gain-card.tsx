import { View } from 'react-native';

import { GainZoneBadge } from '@/components/chart/gain-zone-badge';
import { Card } from '@/components/ui/card';
import { LabelText } from '@/components/ui/text';
import { formatAngle, formatGain } from '@/lib/format';

import { DirectionDial } from './direction-dial';
import { LiveValue } from './live-value';
import { SignalBadges } from './signal-badges';

export function GainCard() {
  return (
    <Card className="p-0">
      <View className="flex-row items-center gap-4 p-3">
        <DirectionDial />
        <View className="flex-1 items-start gap-1">
          <LabelText>Gain</LabelText>
          <LiveValue
            testID="gain"
            className="text-display"
            formatValue={({ gain }) => formatGain(gain)}
          />
          <GainZoneBadge />
          <View className="mt-2 flex-row self-stretch">
            <View className="flex-1 gap-0.5">
              <LabelText>Head</LabelText>
              <LiveValue
                className="text-heading"
                formatValue={({ headPose }) => formatAngle(headPose.yawDeg)}
              />
            </View>
            <View className="flex-1 gap-0.5">
              <LabelText>View</LabelText>
              <LiveValue
                className="text-heading text-accent"
                formatValue={({ viewPose }) => formatAngle(viewPose.yawDeg)}
              />
            </View>
          </View>
        </View>
      </View>
      <SignalBadges />
    </Card>
  );
}
