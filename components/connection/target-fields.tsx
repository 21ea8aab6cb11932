import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LabelText, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { TargetForm } from '@/hooks/use-target-form';
import { DEFAULT_PORT, SEND_RATES_HZ } from '@/lib/connection/target';

import { HostField } from './host-field';
import { NetworkWarning } from './network-warning';

const SEND_RATE_OPTIONS = SEND_RATES_HZ.map((rateHz) => ({ value: rateHz, label: `${rateHz} Hz` }));

export function TargetFields({ form }: { form: TargetForm }) {
  return (
    <Card className="gap-5">
      <View className="gap-3">
        <HostField form={form} />
        <NetworkWarning form={form} />
      </View>
      <Controller
        control={form.control}
        name="port"
        render={({ field, fieldState }) => (
          <TextField
            label="Port"
            value={field.value}
            hint={`opentrack listens on ${DEFAULT_PORT} unless you changed it.`}
            error={fieldState.error?.message}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={field.onChange}
          />
        )}
      />
      <View className="gap-1.5">
        <LabelText className="pb-0.5">Send rate</LabelText>
        <Controller
          control={form.control}
          name="sendRateHz"
          render={({ field }) => (
            <SegmentedControl
              label="Send rate"
              options={SEND_RATE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Text className="text-caption text-muted">
          Higher is smoother. Lower is easier on weak Wi-Fi.
        </Text>
      </View>
    </Card>
  );
}
