import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function CardTitle({ icon, title }: { icon: IconName; title: string }) {
  return (
    <View className="h-6 flex-row items-center gap-1.5">
      <Icon name={icon} color="accent" sizePt={18} />
      <Text role="heading" aria-level={2} className="font-bold text-control">
        {title}
      </Text>
    </View>
  );
}
