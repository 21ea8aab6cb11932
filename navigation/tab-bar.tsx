import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-app-store';

const TAB_ICONS = {
  Tracking: 'radar',
  Tuning: 'tune-variant',
  Presets: 'bookmark-multiple',
  Connection: 'monitor-cellphone',
  Help: 'help-circle',
} satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

/** As in the system's tab bar, labels keep their size and a long press enlarges them. */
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
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => {
              haptics.play('light');
              navigation.navigate(name);
            }}
            className="h-14 flex-1 items-center justify-center gap-1 active:opacity-70"
          >
            <Icon
              name={TAB_ICONS[name as TabName]}
              color={isSelected ? 'accent' : 'muted'}
              sizePt={22}
            />
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              className={mergeClasses(
                'font-semibold text-label',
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
