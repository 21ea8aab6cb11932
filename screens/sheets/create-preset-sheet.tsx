import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { PresetNameSheet } from '@/components/presets/preset-name-sheet';
import { PresetOption } from '@/components/presets/preset-option';
import { LabelText } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { RECOMMENDED_PRESETS } from '@/lib/presets/recommended-presets';
import { DEFAULT_PARAMS } from '@/lib/tracking/params';

export function CreatePresetSheet({ route }: StaticScreenProps<{ startingPointId?: string }>) {
  const { activePreset, suggestName, create } = useAppStore('presets', (presets) => presets);
  const [selectedId, setSelectedId] = useState(route.params.startingPointId);

  const current = {
    id: 'current',
    name: 'Current preset',
    description: `A copy of ${activePreset.name}.`,
    params: activePreset.params,
  };
  const defaults = {
    id: 'defaults',
    name: 'Defaults',
    description: 'Owlturn’s all-round settings.',
    params: DEFAULT_PARAMS,
  };
  const startingPoints = [current, defaults, ...RECOMMENDED_PRESETS];
  const selected = startingPoints.find(({ id }) => id === selectedId) ?? current;

  return (
    <PresetNameSheet
      title="New preset"
      submitLabel="Create"
      suggestedName={suggestName(
        RECOMMENDED_PRESETS.includes(selected) ? selected.name : 'My preset',
      )}
      onSubmit={(name) => create(name, selected.params)}
    >
      <View role="radiogroup" aria-label="Start from" className="gap-2 pt-2">
        <LabelText>Start from</LabelText>
        {startingPoints.map(({ id, ...option }) => (
          <PresetOption
            key={id}
            {...option}
            isSelected={id === selected.id}
            onSelect={() => setSelectedId(id)}
          />
        ))}
      </View>
    </PresetNameSheet>
  );
}
