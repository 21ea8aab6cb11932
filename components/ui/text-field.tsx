import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/theme';

import { ErrorText } from './error-text';
import { mergeClasses } from './merge-classes';
import { LabelText, MAX_FONT_SCALE, Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. The invalid text stays in the field. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      <LabelText className="pb-0.5">{label}</LabelText>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.accent}
        // A line height would push the text off center on iOS, so only the size is set.
        className={mergeClasses(
          'min-h-12 rounded-input border bg-inset px-3.5 font-normal text-[16px] text-foreground outline-none',
          error ? 'border-error focus:border-error' : 'border-control-border focus:border-accent',
        )}
        {...props}
      />
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text className="text-caption text-muted">{hint}</Text>
      )}
    </View>
  );
}
