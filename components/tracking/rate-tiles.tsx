import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/format';

import { LiveValue } from './live-value';

const TILES = [
  { rateName: 'inputHz', label: 'Input Hz', icon: 'camera', color: 'info' },
  { rateName: 'outputHz', label: 'Output Hz', icon: 'sine-wave', color: 'accent' },
  { rateName: 'packetsPerS', label: 'Packets/s', icon: 'send', color: 'success' },
] as const;

export function RateTiles() {
  return (
    <View className="flex-row gap-2">
      {TILES.map(({ rateName, label, icon, color }) => (
        <Card key={rateName} accessible className="flex-1 items-center px-1 py-2">
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} color={color} sizePt={16} />
            <LiveValue
              testID={rateName}
              className="text-hero"
              formatValue={({ rates }) => rates && formatNumber(rates[rateName])}
            />
          </View>
          <Text className="text-caption text-muted">{label}</Text>
        </Card>
      ))}
    </View>
  );
}
