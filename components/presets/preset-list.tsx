import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { COLUMN_CLASSES } from '@/components/layout/scroll-column';
import { IconButton } from '@/components/ui/icon-button';
import { mergeClasses } from '@/components/ui/merge-classes';
import { useAppStore, useServices } from '@/hooks/use-app-store';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { formatGain } from '@/lib/format';
import type { Preset } from '@/lib/presets/preset-library';

import { PresetOption } from './preset-option';

const RENDERED_SCREEN_COUNT = 5;

interface RowCallbacks {
  onActivated?: () => void;
  /** Adds a button for it to each row. */
  onOpenActions?: (preset: Preset) => void;
}

const PresetRow = memo(function PresetRow({
  preset,
  onActivated,
  onOpenActions,
}: RowCallbacks & { preset: Preset }) {
  const { haptics } = useServices();
  const isActive = useAppStore('presets', ({ activePreset }) => activePreset.id === preset.id);
  const activate = useAppStore('presets', (presets) => presets.activate);
  const { name, params } = preset;

  function activatePreset(): void {
    haptics.play('light');
    activate(preset.id);
    onActivated?.();
  }

  return (
    <PresetOption
      name={name}
      description={`Gain ${formatGain(params.gainMin)} to ${formatGain(params.gainMax)}`}
      params={params}
      isSelected={isActive}
      onSelect={activatePreset}
    >
      {onOpenActions && (
        <IconButton
          label={`Edit ${name}`}
          icon="dots-horizontal"
          className="mr-1.5"
          onPress={() => onOpenActions(preset)}
        />
      )}
    </PresetOption>
  );
});

interface PresetListProps extends RowCallbacks {
  header?: ReactElement;
  footer?: ReactElement;
  className?: string;
}

export function PresetList({ header, footer, className, ...callbacks }: PresetListProps) {
  const presets = useFocusedStore('presets', (state) => state.presets);
  return (
    <FlatList
      data={presets}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PresetRow preset={item} {...callbacks} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      windowSize={RENDERED_SCREEN_COUNT}
      className={className}
      contentContainerClassName={mergeClasses(COLUMN_CLASSES, 'gap-2.5 pb-4')}
    />
  );
}
