import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { PhoneAddressCard } from '@/components/connection/phone-address-card';
import { TargetFields } from '@/components/connection/target-fields';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ScrollColumn } from '@/components/layout/scroll-column';
import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';
import { useSaveTarget } from '@/hooks/use-save-target';
import { useSessionControls } from '@/hooks/use-session-controls';
import { useTargetForm } from '@/hooks/use-target-form';

export function ConnectionScreen() {
  const navigation = useNavigation();
  const form = useTargetForm();
  const { isRunning } = useSessionControls();
  const runTest = useAppStore('connectionTest', (state) => state.runTest);
  const { isValid } = form.formState;

  const saveTarget = form.handleSubmit(useSaveTarget());
  const testTarget = form.handleSubmit((target) => {
    Keyboard.dismiss();
    // A running session must stop for the test, so the sheet asks first.
    if (!isRunning) runTest('zeroPoses', target);
    navigation.navigate('ConnectionTest', target);
  });

  return (
    <ScreenFrame>
      <ScrollColumn>
        <ScreenHeader title="Connection" subtitle="The PC that runs opentrack." />
        <TargetFields form={form} />
        <PhoneAddressCard />
      </ScrollColumn>
      <ScreenFooter>
        <Button
          label="Test"
          icon="access-point"
          variant="secondary"
          disabled={!isValid}
          className="flex-1"
          onPress={() => void testTarget()}
        />
        <Button
          label="Save"
          icon="check"
          disabled={!isValid}
          className="flex-1"
          onPress={() => void saveTarget()}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
