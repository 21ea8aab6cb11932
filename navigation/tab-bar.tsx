import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-app-store';

const TAB_ICONS = {
  Tracking: 'face-recognition',
  Tuning: 'tune-variant',
  Presets: 'bookmark-multiple',
  Connection: 'monitor-cellphone',
  Help: 'help-circle',
} satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

/** Tabs take their labels' widths, so that "Connection" fits on a 320-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { haptics } = useServices();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-control-border bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => {
              haptics.play('light');
              navigation.navigate(name);
            }}
            className="h-14 min-w-14 grow items-center justify-center gap-1 active:opacity-70"
          >
            <Icon
              name={TAB_ICONS[name as TabName]}
              color={isSelected ? 'accent' : 'muted'}
              sizePt={22}
            />
            <Text
              maxFontSizeMultiplier={1.15}
              className={mergeClasses(
                'min-w-14 text-center font-semibold text-label',
                isSelected ? 'text-accent' : 'text-muted',
              )}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
