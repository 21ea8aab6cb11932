import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { ControlCard } from '@/dev/page/control-card';
import { ScriptProgress } from '@/dev/page/script-progress';
import { useStandIns, useSwitch } from '@/dev/page/stand-in-context';
import { SwitchChip } from '@/dev/page/switch-controls';
import { TracePicker } from '@/dev/page/trace-picker';

const MODE_OPTIONS = [
  { value: 'script', label: 'Script' },
  { value: 'pointer', label: 'Pointer' },
  { value: 'trace', label: 'Trace' },
] as const;

const MODE_HINTS = {
  pointer: 'Move over the PC view, slowly and then fast. Hold Shift to lean.',
  manual: 'A test or the console is moving the head.',
};

export function HeadControls() {
  const { switchesStore } = useStandIns();
  const headMode = useSwitch('headMode');

  return (
    <ControlCard
      icon="head-outline"
      title="Stand-in head"
      className="basis-[230px]"
      accessory={<Text className="text-caption text-muted">Simulated</Text>}
    >
      <SegmentedControl
        label="What moves the head"
        options={MODE_OPTIONS}
        value={headMode}
        onChange={(value) => switchesStore.setState({ headMode: value })}
      />
      {headMode === 'trace' ? (
        <TracePicker />
      ) : (
        <>
          <View className="min-h-9 grow justify-center">
            {headMode === 'script' ? (
              <ScriptProgress />
            ) : (
              <Text className="text-caption text-subdued">{MODE_HINTS[headMode]}</Text>
            )}
          </View>
          <div className="grid grid-cols-2 gap-2">
            <SwitchChip name="areEyesFocused" label="Eyes focused" />
            <SwitchChip name="hasCameraNoise" label="Camera noise" />
          </div>
        </>
      )}
    </ControlCard>
  );
}
