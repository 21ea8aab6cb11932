import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { CloseButton } from '@/components/layout/close-button';
import { Sheet, SheetColumn } from '@/components/layout/sheet';
import { PresetNameSheet } from '@/components/presets/preset-name-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';

export function PresetActionsSheet({ route }: StaticScreenProps<{ id: string; name: string }>) {
  const { id, name } = route.params;
  const navigation = useNavigation();
  const { presets, activePreset, rename, duplicate, remove } = useAppStore(
    'presets',
    (state) => state,
  );
  const [step, setStep] = useState<'menu' | 'rename' | 'confirmDelete'>('menu');
  const isOnlyPreset = presets.length === 1;

  function applyAndClose(action: (id: string) => void): void {
    action(id);
    navigation.goBack();
  }

  if (step === 'rename') {
    return (
      <PresetNameSheet
        title="Rename preset"
        submitLabel="Rename"
        suggestedName={name}
        onSubmit={(newName) => rename(id, newName)}
      />
    );
  }

  if (step === 'confirmDelete') {
    return (
      <Sheet
        title={`Delete “${name}”?`}
        footer={
          <>
            <CloseButton />
            <Button
              label="Delete"
              variant="destructive"
              className="flex-1"
              onPress={() => applyAndClose(remove)}
            />
          </>
        }
      >
        <Text className="px-6 pb-5 text-center text-subdued">
          This can’t be undone.{id === activePreset.id && '\nAnother preset becomes active.'}
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet title={name} footer={<CloseButton />}>
      <SheetColumn contentContainerClassName="gap-2">
        <Button label="Rename" icon="pencil" variant="tinted" onPress={() => setStep('rename')} />
        <Button
          label="Duplicate"
          icon="content-copy"
          variant="tinted"
          onPress={() => applyAndClose(duplicate)}
        />
        <Button
          label="Delete"
          icon="delete"
          variant="destructive"
          disabled={isOnlyPreset}
          onPress={() => setStep('confirmDelete')}
        />
        {isOnlyPreset && (
          <Text className="text-center text-caption text-muted">
            Your last preset can’t be deleted.
          </Text>
        )}
      </SheetColumn>
    </Sheet>
  );
}
