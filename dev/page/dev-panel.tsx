import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { HeadControls } from '@/dev/page/head-controls';
import { PageHeader } from '@/dev/page/page-header';
import { PhoneControls } from '@/dev/page/phone-controls';
import { PointerPad } from '@/dev/page/pointer-pad';
import { PcView } from '@/dev/pc-view/pc-view';

/** Everything on the page but the app. It scrolls only where it does not fit. */
export function DevPanel({ onClose }: { onClose?: () => void }) {
  return (
    <View testID="dev-panel" className="flex-1 gap-3">
      <View className="flex-row items-start gap-2">
        <PageHeader />
        {onClose && <IconButton label="Back to the app" icon="close" onPress={onClose} />}
      </View>
      <ScrollView className="flex-1" contentContainerClassName="grow gap-3">
        <PcView>
          <PointerPad />
        </PcView>
        <View className="flex-row flex-wrap gap-3">
          <HeadControls />
          <PhoneControls />
        </View>
      </ScrollView>
    </View>
  );
}
