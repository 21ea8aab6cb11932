import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';

export function PresetSwitcher() {
  const navigation = useNavigation();
  const name = useAppStore('presets', ({ activePreset }) => activePreset.name);
  return (
    <Pressable
      role="button"
      aria-label={`Switch preset, now ${name}`}
      onPress={() => navigation.navigate('SwitchPreset')}
      className="min-h-11 shrink flex-row items-center gap-1.5 rounded-input border border-control-border bg-card pl-3 pr-2 active:opacity-70"
    >
      <Icon name="bookmark" color="accent" sizePt={16} />
      <Text numberOfLines={1} className="shrink font-bold text-secondary">
        {name}
      </Text>
      <Icon name="chevron-down" sizePt={18} />
    </Pressable>
  );
}
