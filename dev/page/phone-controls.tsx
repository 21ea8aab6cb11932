import AsyncStorage from '@react-native-async-storage/async-storage';

import { Button } from '@/components/ui/button';
import { ControlCard } from '@/dev/page/control-card';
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
    <ControlCard
      icon="cellphone-cog"
      title="Stand-in phone"
      className="basis-[360px]"
      accessory={
        <Button
          label="Clear storage"
          icon="delete-outline"
          variant="plain"
          size="small"
          className="-my-2.5 px-0"
          onPress={() => void clearStorage()}
        />
      }
    >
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
    </ControlCard>
  );
}
