import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import type { LiveStatsState } from '@/lib/session/live-stats-store';

import { useAppContext } from './use-app-store';

const skipSubscription = () => noop;

/** Subscribes to the running session only while the screen is focused, so hidden screens are idle. */
export function useLiveStats<Slice>(selector: (state: LiveStatsState) => Slice): Slice {
  const { subscribe, getState } = useAppContext().stores.liveStats;
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, () =>
    selector(getState()),
  );
}
