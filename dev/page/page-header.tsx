import { View } from 'react-native';

import { OwlMark } from '@/components/brand/owl-mark';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useSwitch } from '@/dev/page/stand-in-context';

function Indicators() {
  const isCameraOn = useSwitch('isCameraOn');
  const hasWakeLock = useSwitch('wakeLockCount') > 0;
  const openSettingsCount = useSwitch('openSettingsCount');

  return (
    <View
      role="group"
      aria-label="What the app is using"
      className="shrink flex-row flex-wrap gap-2"
    >
      {openSettingsCount > 0 && (
        <Badge icon="cog-outline" tone="info" label={`Settings opened ${openSettingsCount}×`} />
      )}
      <Badge
        icon={isCameraOn ? 'camera' : 'camera-off-outline'}
        tone={isCameraOn ? 'success' : 'subdued'}
        label={isCameraOn ? 'Camera on' : 'Camera off'}
      />
      <Badge
        icon={hasWakeLock ? 'lightbulb-on' : 'lightbulb-off-outline'}
        tone={hasWakeLock ? 'success' : 'subdued'}
        label={hasWakeLock ? 'Wake lock on' : 'Wake lock off'}
      />
    </View>
  );
}

export function PageHeader() {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
      <View className="flex-row items-center gap-2.5">
        <OwlMark sizePt={40} />
        <View>
          <Text role="heading" className="font-bold text-heading">
            Owlturn
          </Text>
          <Text className="text-secondary text-muted">Development host</Text>
        </View>
      </View>
      <Indicators />
    </View>
  );
}
