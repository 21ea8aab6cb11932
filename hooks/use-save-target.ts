import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { TargetSettings } from '@/lib/connection/target';
import { createTimestamp } from '@/lib/storage/timestamp';

import { useAppStore, useServices } from './use-app-store';

/** Returns a function that stores a target and opens Tracking, which reports a failed write. */
export function useSaveTarget() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const save = useAppStore('target', (target) => target.save);

  return (settings: TargetSettings) => {
    void save({ ...settings, updatedAt: createTimestamp() }).then((isSaved) =>
      haptics.play(isSaved ? 'success' : 'error'),
    );
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Tracking' }, { pop: true });
  };
}
