import AsyncStorage from '@react-native-async-storage/async-storage';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/dev/page/card-title';
import { SwitchChip, SwitchSelect } from '@/dev/page/switch-controls';

function restartApp(): void {
  location.reload();
}

/** Models a reinstall: the app starts with no data, and the App Store keeps its record. */
async function clearStorage(): Promise<void> {
  await AsyncStorage.clear();
  restartApp();
}

export function PhoneControls() {
  return (
    <Card
      role="region"
      aria-label="Stand-in phone"
      className="shrink grow-[3] basis-[360px] gap-2.5 p-3"
    >
      <View className="flex-row items-center justify-between">
        <CardTitle icon="cellphone-cog" title="Stand-in phone" />
        <Button
          label="Clear storage"
          icon="delete-outline"
          variant="plain"
          size="small"
          className="-my-2.5 px-0"
          onPress={() => void clearStorage()}
        />
      </View>
      <div className="grid grid-cols-2 gap-2 min-[380px]:grid-cols-3">
        <SwitchChip name="isCameraCovered" label="Cover camera" />
        <SwitchChip name="isCameraDenied" label="Deny camera" />
        {/* The app checks for the face camera only at launch. */}
        <SwitchChip name="isFaceCameraMissing" label="No face camera" onToggle={restartApp} />
        <SwitchChip name="isInBackground" label="In background" />
        <SwitchChip name="isWifiOff" label="Wi-Fi off" />
        <SwitchSelect
          name="sendOutcome"
          label="Sends"
          optionLabels={{ complete: 'Complete', fail: 'Fail', hang: 'Hang' }}
        />
        <SwitchSelect
          name="thermalState"
          label="Thermal"
          optionLabels={{
            nominal: 'Nominal',
            fair: 'Fair',
            serious: 'Serious',
            critical: 'Critical',
          }}
        />
        <SwitchSelect
          name="purchaseOutcome"
          label="Purchase"
          optionLabels={{
            success: 'Success',
            cancelled: 'Cancelled',
            failed: 'Failed',
            unavailable: 'Unavailable',
            pending: 'Pending',
            hang: 'Hang',
          }}
        />
        <SwitchSelect
          name="storeRecord"
          label="App Store"
          optionLabels={{ none: 'No record', purchased: 'Purchased', revoked: 'Refunded' }}
        />
      </div>
    </Card>
  );
}
