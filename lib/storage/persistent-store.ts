import { attemptAsync, debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services';

import { parseStoredText, serializeValue, type StoredFormat } from './stored-format';
import { createTimestamp } from './timestamp';

const SAVE_DEBOUNCE_MS = 500;

export interface PersistenceState {
  saveStatus: 'saved' | 'pending' | 'failed';
  /** What went wrong at launch: the read failed, or its text needed repair. */
  loadProblem: 'unreadable' | 'damaged' | null;
  /** Writes a pending or failed save now. Resolves to whether the value is stored. */
  flush: () => Promise<boolean>;
  dismissLoadProblem: () => void;
}

export interface PersistentState<Value> extends PersistenceState {
  value: Value;
  /** Sets `value` and writes it. It stays in use if the write fails. */
  save: (value: Value) => Promise<boolean>;
  /** Sets `value` at once, and writes it after SAVE_DEBOUNCE_MS without another change. */
  saveDebounced: (value: Value) => void;
}

export type PersistentStore<Value> = StoreApi<PersistentState<Value>>;

/**
 * Loads one stored value into a store, and never rejects. The key is overwritten only after its
 * text has been read and, if damaged, copied to a backup key.
 */
export async function loadPersistentStore<Value>(
  storage: KeyValueStorage,
  { key, schema, createDefault, merge }: StoredFormat<Value>,
): Promise<PersistentStore<Value>> {
  const original = { isRead: false, damagedText: null as string | null };
  let latestWrite = Promise.resolve(true);

  async function readValue(): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    original.isRead = true;
    if (text === null) return undefined;
    const { value, isIntact } = parseStoredText(text, schema);
    if (!isIntact) original.damagedText = text;
    return value;
  }

  async function preserveOriginal(): Promise<void> {
    const storedValue = original.isRead ? undefined : await readValue();
    if (storedValue !== undefined && merge) {
      store.setState(({ value }) => ({ value: merge(storedValue, value) }));
    }
    if (original.damagedText !== null) {
      await storage.setItem(`${key}.backup.${createTimestamp()}`, original.damagedText);
      original.damagedText = null;
    }
  }

  async function writeValue(): Promise<boolean> {
    if (store.getState().saveStatus === 'saved') return true;
    try {
      await preserveOriginal();
      const { value } = store.getState();
      await storage.setItem(key, serializeValue(value));
      if (store.getState().value === value) store.setState({ saveStatus: 'saved' });
      return true;
    } catch {
      store.setState({ saveStatus: 'failed' });
      return false;
    }
  }

  function flush(): Promise<boolean> {
    scheduleFlush.cancel();
    latestWrite = latestWrite.then(writeValue);
    return latestWrite;
  }

  const scheduleFlush = debounce(() => void flush(), SAVE_DEBOUNCE_MS);
  const [, loadedValue] = await attemptAsync(readValue);
  const store = createStore<PersistentState<Value>>((set) => ({
    value: loadedValue ?? createDefault(),
    saveStatus: 'saved',
    loadProblem: original.isRead ? null : 'unreadable',
    flush,
    save: (value) => {
      set({ value, saveStatus: 'pending' });
      return flush();
    },
    saveDebounced: (value) => {
      set({ value, saveStatus: 'pending' });
      scheduleFlush();
    },
    dismissLoadProblem: () => set({ loadProblem: null }),
  }));

  if (original.damagedText !== null) {
    // Storing the repaired value keeps the next launch from reporting the same damage.
    store.setState({ loadProblem: 'damaged', saveStatus: 'pending' });
    await flush();
  }
  return store;
}
