import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ConnectionScreen } from '@/screens/connection-screen';
import { DimScreen } from '@/screens/dim-screen';
import { HelpScreen } from '@/screens/help-screen';
import { OnboardingScreen } from '@/screens/onboarding-screen';
import { PresetsScreen } from '@/screens/presets-screen';
import { ConnectionTestSheet } from '@/screens/sheets/connection-test-sheet';
import { CreatePresetSheet } from '@/screens/sheets/create-preset-sheet';
import { PresetActionsSheet } from '@/screens/sheets/preset-actions-sheet';
import { SwitchPresetSheet } from '@/screens/sheets/switch-preset-sheet';
import { TrackingScreen } from '@/screens/tracking-screen';
import { TuningScreen } from '@/screens/tuning-screen';
import { UnlockScreen } from '@/screens/unlock-screen';

import { TabBar, type TabName } from './tab-bar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  backBehavior: 'none',
  screenOptions: { headerShown: false },
  screens: {
    Tracking: TrackingScreen,
    Tuning: TuningScreen,
    Presets: PresetsScreen,
    Connection: ConnectionScreen,
    Help: HelpScreen,
  } satisfies Record<TabName, unknown>,
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    Onboarding: OnboardingScreen,
    Unlock: UnlockScreen,
    Dim: {
      screen: DimScreen,
      options: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
    },
  },
  groups: {
    Sheets: {
      screenOptions: { presentation: 'transparentModal', animation: 'fade' },
      screens: {
        SwitchPreset: SwitchPresetSheet,
        CreatePreset: CreatePresetSheet,
        PresetActions: PresetActionsSheet,
        ConnectionTest: ConnectionTestSheet,
      },
    },
  },
});

// Types `useNavigation` everywhere, so that no screen has to import this layer.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges.
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
