import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { AppLifecycle } from '@/lib/services';

export function createStandInAppLifecycle(store: SwitchesStore): AppLifecycle {
  return { subscribe: (onChange) => subscribeToSwitch(store, 'isInBackground', onChange) };
}
