import { useState } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import type { TargetForm } from '@/hooks/use-target-form';
import { EXAMPLE_HOST, MISSING_PART_MESSAGE, splitAddress } from '@/lib/connection/address-input';

const HINT = 'On the PC, run ipconfig in Command Prompt and look for “IPv4 Address”.';

export function HostField({ form }: { form: TargetForm }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'host' });
  const [isFocused, setIsFocused] = useState(false);
  const isStillTyping = isFocused && error?.message === MISSING_PART_MESSAGE;

  /** A pasted `:port` leaves this field at once; a typed one stays until its last digit is in. */
  function changeText(text: string): void {
    const { host, portText } = splitAddress(text);
    const isPasted = !value.startsWith(text.slice(0, -1));
    // Both values are set before any validation, which is asynchronous and reads both.
    if (portText) form.setValue('port', portText, { shouldDirty: true });
    onChange(portText && isPasted ? host : text);
    void form.trigger('port');
  }

  function finishEditing(): void {
    setIsFocused(false);
    if (!error && value !== '') onChange(splitAddress(value).host);
  }

  return (
    <TextField
      label="PC IP address"
      value={value}
      placeholder={`e.g. ${EXAMPLE_HOST}`}
      hint={isStillTyping ? MISSING_PART_MESSAGE : HINT}
      error={isStillTyping ? undefined : error?.message}
      // The decimal pad has no dot in regions that use a decimal comma.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={finishEditing}
    />
  );
}
