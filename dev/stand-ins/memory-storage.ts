import type { KeyValueStorage } from '@/lib/services';

export interface MemoryStorage extends KeyValueStorage {
  /** The live contents, for a test to inspect or damage. */
  items: Map<string, string>;
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => {
      items.set(key, value);
      return Promise.resolve();
    },
  };
}
