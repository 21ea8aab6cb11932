import { useNavigation } from '@react-navigation/native';

import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScreenHeader } from '@/components/layout/screen-header';
import { PresetList } from '@/components/presets/preset-list';
import { PresetSuggestions } from '@/components/presets/preset-suggestions';
import { Button } from '@/components/ui/button';

export function PresetsScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <PresetList
        header={
          <ScreenHeader title="Presets" subtitle="One feel for each game. Tap to activate." />
        }
        footer={<PresetSuggestions />}
        onOpenActions={({ id, name }) => navigation.navigate('PresetActions', { id, name })}
      />
      <ScreenFooter>
        <Button
          label="New preset"
          icon="plus"
          className="flex-1"
          onPress={() => navigation.navigate('CreatePreset', {})}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
