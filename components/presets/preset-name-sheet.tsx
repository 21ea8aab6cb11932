import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { CloseButton } from '@/components/layout/close-button';
import { Sheet, SheetColumn } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { presetNameSchema } from '@/lib/presets/preset-name';

const resolver = zodResolver(z.object({ name: presetNameSchema }));

interface PresetNameSheetProps {
  title: string;
  submitLabel: string;
  /** Fills the field until the player types a name. */
  suggestedName: string;
  /** Receives the trimmed, valid name once. The sheet then closes. */
  onSubmit: (name: string) => void;
  /** Further controls. Without any, the field takes the focus. */
  children?: ReactNode;
}

export function PresetNameSheet({
  title,
  submitLabel,
  suggestedName,
  onSubmit,
  children,
}: PresetNameSheetProps) {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    values: { name: suggestedName },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const {
    field: { value, onChange },
    fieldState: { error, isDirty },
  } = useController({ control, name: 'name' });

  const submitForm = handleSubmit(({ name }) => {
    // A second press can arrive while the sheet is closing.
    if (!navigation.isFocused()) return;
    onSubmit(name);
    navigation.goBack();
  });

  return (
    <Sheet
      title={title}
      closesOnBackdrop={!isDirty}
      footer={
        <>
          <CloseButton />
          <Button
            label={submitLabel}
            disabled={error !== undefined}
            className="flex-1"
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <SheetColumn>
        <TextField
          label="Name"
          value={value}
          error={error?.message}
          autoFocus={children === undefined}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={onChange}
          onSubmitEditing={children === undefined ? () => void submitForm() : undefined}
        />
        {children}
      </SheetColumn>
    </Sheet>
  );
}
