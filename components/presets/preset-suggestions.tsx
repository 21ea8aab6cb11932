import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Section } from '@/components/layout/section';
import { Icon, type IconName } from '@/components/ui/icon';
import { InfoRow } from '@/components/ui/info-row';
import { useAppStore } from '@/hooks/use-app-store';
import { RECOMMENDED_PRESETS } from '@/lib/presets/recommended-presets';

const GAME_ICONS: Partial<Record<string, IconName>> = {
  combatFlight: 'target',
  civilFlight: 'airplane',
  space: 'rocket-launch',
  racing: 'flag-checkered',
  trucks: 'truck',
};

/** Offers the recommended starting points until the player has a second preset. */
export function PresetSuggestions() {
  const navigation = useNavigation();
  const hasOnePreset = useAppStore('presets', ({ presets }) => presets.length === 1);
  if (!hasOnePreset) return null;

  return (
    <Section title="Add one for your game">
      {RECOMMENDED_PRESETS.map(({ id, name, description }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Add ${name}`}
          accessibilityHint={description}
          onPress={() => navigation.navigate('CreatePreset', { startingPointId: id })}
          className="min-h-11 flex-row items-center gap-2 active:opacity-70"
        >
          <View className="flex-1">
            <InfoRow
              symbol={GAME_ICONS[id] ?? 'gamepad-variant'}
              title={name}
              detail={description}
            />
          </View>
          <Icon name="plus" color="accent" />
        </Pressable>
      ))}
    </Section>
  );
}
