import { z } from 'zod';

import {
  STORE_RECORDS,
  subscribeToSwitch,
  type SwitchesStore,
} from '@/dev/stand-ins/switches-store';

const STORAGE_KEY = 'stand-in-store-record';

/**
 * Keeps `storeRecord` in sessionStorage. Like the App Store's record, it then outlives both a
 * restart of the app (a reload) and a reinstall (clearing localStorage).
 */
export function persistStoreRecord(store: SwitchesStore): void {
  const { data: storeRecord } = z
    .enum(STORE_RECORDS)
    .safeParse(sessionStorage.getItem(STORAGE_KEY));
  if (storeRecord) store.setState({ storeRecord });
  subscribeToSwitch(store, 'storeRecord', (value) => sessionStorage.setItem(STORAGE_KEY, value));
}
