import { once } from 'es-toolkit';

import type { SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { WakeLock } from '@/lib/services';

/** Counts the locks that are held in the `wakeLockCount` indicator. */
export function createStandInWakeLock(store: SwitchesStore): WakeLock {
  function changeLockCount(delta: number) {
    store.setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount + delta }));
  }

  return {
    acquire: () => {
      changeLockCount(1);
      return once(() => changeLockCount(-1));
    },
  };
}
