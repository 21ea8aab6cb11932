import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useStore, type ExtractState } from 'zustand';

import type { AppStores } from '@/lib/app-stores';
import type { LiveStatsState } from '@/lib/session/live-stats-store';

import { useAppContext } from './use-app-store';

const skipSubscription = () => noop;

/**
 * Like `useAppStore`, but subscribes only while the screen is focused. Use it for state that
 * changes many times a second, since a hidden screen's renders would delay packets for nothing.
 */
export function useFocusedStore<Name extends keyof AppStores, Slice>(
  name: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Slice,
): Slice {
  const store = useAppContext().stores[name];
  return useStore<AppStores[Name], Slice>(
    useIsFocused() ? store : { ...store, subscribe: skipSubscription },
    selector,
  );
}

export function useLiveStats<Slice>(selector: (state: LiveStatsState) => Slice): Slice {
  return useFocusedStore('liveStats', selector);
}
