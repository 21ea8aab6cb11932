import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LabelText, ValueText } from '@/components/ui/text';
import { useAppContext, useAppStore } from '@/hooks/use-app-store';
import { useTimedFlag } from '@/hooks/use-timed-flag';

const COPIED_DURATION_MS = 2000;

export function PhoneAddressCard() {
  const { services, stores } = useAppContext();
  const ipAddress = useAppStore('network', ({ network }) => network.ipAddress);
  const [isCopied, showCopied] = useTimedFlag(COPIED_DURATION_MS);

  async function copyAddress(): Promise<void> {
    await stores.network.getState().refresh();
    const currentAddress = stores.network.getState().network.ipAddress;
    if (currentAddress === null) return;
    await services.clipboard.copyText(currentAddress);
    services.haptics.play('light');
    showCopied();
  }

  return (
    <Card className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-1">
        <LabelText>This phone’s address</LabelText>
        <ValueText className="text-section">{ipAddress ?? 'Not available'}</ValueText>
      </View>
      <Button
        label={isCopied ? 'Copied' : 'Copy'}
        icon={isCopied ? 'check' : 'content-copy'}
        variant="tinted"
        size="small"
        disabled={ipAddress === null}
        onPress={() => void copyAddress()}
      />
    </Card>
  );
}
