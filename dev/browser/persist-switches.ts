import { z } from 'zod';

import { STORE_RECORDS, type SwitchesStore } from '@/dev/stand-ins/switches-store';

const STORAGE_KEY = 'stand-in-switches';

/** Parsing strips every other switch. */
const persistentSwitchesSchema = z.object({
  isFaceCameraMissing: z.boolean(),
  storeRecord: z.enum(STORE_RECORDS),
});

/**
 * Keeps the phone's hardware and the App Store's record in sessionStorage, so that they outlive
 * both a restart of the app (a reload) and a reinstall (clearing localStorage).
 */
export function persistSwitches(store: SwitchesStore): void {
  const storedValue: unknown = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
  store.setState(persistentSwitchesSchema.safeParse(storedValue).data ?? {});
  store.subscribe((state) => {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(persistentSwitchesSchema.parse(state)));
  });
}
