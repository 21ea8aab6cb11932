import { createStaticNavigation, DarkTheme, type Theme } from '@react-navigation/native';

import { COLORS } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-store';

import { RootStack } from './routes';

const Navigation = createStaticNavigation(RootStack);

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.screen,
    card: COLORS.card,
  },
};

export function RootNavigator() {
  const hasOnboarded = useAppStore('onboarding', ({ value }) => value);
  return (
    <Navigation
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={{ routes: [{ name: hasOnboarded ? 'Tabs' : 'Onboarding' }] }}
    />
  );
}
