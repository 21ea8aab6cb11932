import type { WakeLock } from '@/lib/services';

export interface KeepAwakeApi {
  activateKeepAwakeAsync: (tag: string) => Promise<void>;
  deactivateKeepAwake: (tag: string) => Promise<void>;
}

/** Each lock has its own tag, so the screen stays on until the last one is released. */
export function createWakeLock(keepAwake: KeepAwakeApi): WakeLock {
  let nextLockId = 0;

  return {
    acquire: () => {
      const tag = `owlturn-${nextLockId++}`;
      void keepAwake.activateKeepAwakeAsync(tag);
      return () => void keepAwake.deactivateKeepAwake(tag);
    },
  };
}
