import { useNavigation } from '@react-navigation/native';

import { CloseButton } from '@/components/layout/close-button';
import { Sheet } from '@/components/layout/sheet';
import { PresetList } from '@/components/presets/preset-list';

export function SwitchPresetSheet() {
  const navigation = useNavigation();
  return (
    <Sheet title="Switch preset" footer={<CloseButton />}>
      <PresetList className="grow-0" onActivated={() => navigation.goBack()} />
    </Sheet>
  );
}
