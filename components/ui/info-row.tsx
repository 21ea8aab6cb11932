import { View } from 'react-native';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tone';

export interface InfoRowProps {
  symbol: IconName | number;
  tone?: Tone;
  title: string;
  detail: string;
}

export function InfoRow({ symbol, tone, title, detail }: InfoRowProps) {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <IconTile symbol={symbol} tone={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold text-control">{title}</Text>
        <Text className="text-secondary text-subdued">{detail}</Text>
      </View>
    </View>
  );
}

export function InfoRows({ rows }: { rows: readonly InfoRowProps[] }) {
  return rows.map((row) => <InfoRow key={row.title} {...row} />);
}
