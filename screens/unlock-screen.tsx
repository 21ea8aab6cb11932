import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { OwlMark } from '@/components/brand/owl-mark';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScrollColumn } from '@/components/layout/scroll-column';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { InfoRows, type InfoRowProps } from '@/components/ui/info-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { PurchaseButtons } from '@/components/unlock/purchase-buttons';
import { PRO_UNLOCKED_NOTICE, PURCHASE_NOTICES } from '@/components/unlock/purchase-notices';
import { useAppStore, useIsPro } from '@/hooks/use-app-store';

const BENEFITS: InfoRowProps[] = [
  {
    symbol: 'chart-bell-curve-cumulative',
    title: 'Your own gain curve',
    detail: 'Choose the speeds where aiming ends and glancing begins, and the shape between.',
  },
  {
    symbol: 'eye',
    title: 'Eye Focus',
    detail: 'The view calms down when your eyes lock on, with no button to hold.',
  },
  {
    symbol: 'shield-check',
    title: 'Stability',
    detail: 'Decide which camera glitches to hide, to suit a headset, a mic or a shaking rig.',
  },
];

export function UnlockScreen() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const status = useAppStore('purchase', (purchase) => purchase.status);
  const loadPrice = useAppStore('purchase', (purchase) => purchase.loadPrice);
  const notice = isPro ? PRO_UNLOCKED_NOTICE : PURCHASE_NOTICES[status];
  const closeScreen = () => navigation.goBack();

  useEffect(() => {
    if (!isPro) void loadPrice();
  }, [isPro, loadPrice]);

  return (
    <ScreenFrame isFullScreen>
      <View className="flex-row items-center px-4 py-2">
        <IconButton label="Back" icon="chevron-left" className="bg-card" onPress={closeScreen} />
        <Text role="heading" className="flex-1 pr-11 text-center font-bold text-heading">
          Owlturn Pro
        </Text>
      </View>
      <ScrollColumn contentContainerClassName="justify-center gap-5">
        <View className="flex-row flex-wrap items-center gap-5">
          <View className="grow basis-52 items-center gap-1.5">
            <OwlMark sizePt={80} />
            <Text className="pt-2 text-center font-bold text-hero">Make it move like you do</Text>
            <Text className="text-center text-subdued">One purchase. No subscription.</Text>
          </View>
          <Card className="shrink grow basis-96 gap-4">
            <InfoRows rows={BENEFITS} />
          </Card>
        </View>
        <Text className="text-center text-caption text-muted">
          Tracking, the gain range, smoothing, recenter assist and presets are always free.
        </Text>
      </ScrollColumn>
      <ScreenFooter className="flex-wrap">
        {notice && (
          <View className="w-full">
            <Notice {...notice} />
          </View>
        )}
        {isPro ? (
          <Button label="Done" size="large" className="flex-1" onPress={closeScreen} />
        ) : (
          <PurchaseButtons />
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}
