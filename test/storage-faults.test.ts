import { cloneDeep, flattenObject, mapValues, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { describe, expect, test, vi } from 'vitest';

import { createMemoryStorage, type MemoryStorage } from '@/dev/stand-ins/memory-storage';
import type { AppStores } from '@/lib/app-stores';
import { DEFAULT_PARAMS } from '@/lib/tracking/params';

import release1 from './fixtures/storage-1.0.0.json';
import { advanceTime, launchSimulatedApp } from './support/simulated-app';

const SUBJECTS = {
  'owlturn.onboarding': 'onboarding',
  'owlturn.target': 'target',
  'owlturn.entitlement': 'entitlement',
  'owlturn.center': 'center',
  'owlturn.presets': 'presetLibrary',
} as const;
type Key = keyof typeof SUBJECTS;

const KEYS = Object.keys(SUBJECTS) as Key[];
const RELEASE_ITEMS = mapValues(release1, (envelope) => JSON.stringify(envelope));
const RELEASE_VALUES = mapValues(release1, ({ data }) => data);
const RELEASE_PRESETS = release1['owlturn.presets'].data.presets;

async function launchWith(storage: MemoryStorage): Promise<AppStores> {
  return (await launchSimulatedApp({ services: { storage } })).stores;
}

const getValues = (stores: AppStores) =>
  mapValues(SUBJECTS, (subject) => stores[subject].getState().value);
const getReport = (stores: AppStores) => stores.storageHealth.getState().report;
const getBackupTexts = ({ items }: MemoryStorage) =>
  [...items].filter(([key]) => key.includes('.backup.')).map(([, text]) => text);

/** Makes `method` reject for every key that starts with `keyPrefix`, until the spy is restored. */
function injectFailure(storage: MemoryStorage, method: 'getItem' | 'setItem', keyPrefix: string) {
  const original = storage[method];
  const failingMethod = (key: string, text: string) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error(`${method} failed`)) : original(key, text);
  return vi.spyOn(storage, method).mockImplementation(failingMethod as typeof original);
}

/** Launches with one damaged value, and checks what must hold for any damage. */
async function launchWithDamage(key: Key, text: string): Promise<AppStores> {
  const storage = createMemoryStorage({ ...RELEASE_ITEMS, [key]: text });
  const stores = await launchWith(storage);
  expect({ ...getValues(stores), [key]: null }).toEqual({ ...RELEASE_VALUES, [key]: null });
  expect(getReport(stores), text).toEqual({ problem: 'damaged', subjects: [SUBJECTS[key]] });
  expect(getBackupTexts(storage)).toEqual([text]);
  expect(getReport(await launchWith(storage)), text).toBeNull();
  return stores;
}

test('the data of release 1.0.0 opens whole, with no write', async () => {
  const storage = createMemoryStorage(RELEASE_ITEMS);
  const stores = await launchWith(storage);
  expect(getValues(stores)).toEqual(RELEASE_VALUES);
  expect(getReport(stores)).toBeNull();
  expect(Object.fromEntries(storage.items)).toEqual(RELEASE_ITEMS);
});

describe.each(KEYS)('%s', (key) => {
  test('a failed read is reported, and destroys nothing', async () => {
    const storage = createMemoryStorage(RELEASE_ITEMS);
    injectFailure(storage, 'getItem', key);
    const stores = await launchWith(storage);
    expect(getReport(stores)).toEqual({ problem: 'unreadable', subjects: [SUBJECTS[key]] });
    expect({ ...getValues(stores), [key]: null }).toEqual({ ...RELEASE_VALUES, [key]: null });

    const { save, value } = stores[SUBJECTS[key]].getState();
    expect(await save(value as never)).toBe(false);
    expect(Object.fromEntries(storage.items)).toEqual(RELEASE_ITEMS);
  });

  test('a failed write is reported until a retry succeeds', async () => {
    const storage = createMemoryStorage();
    const stores = await launchWith(storage);
    const failure = injectFailure(storage, 'setItem', key);
    await stores[SUBJECTS[key]].getState().save(RELEASE_VALUES[key] as never);
    expect(getReport(stores)).toEqual({ problem: 'saveFailed', subjects: [SUBJECTS[key]] });

    failure.mockRestore();
    await stores.storageHealth.getState().flushAll();
    expect(getReport(stores)).toBeNull();
    expect(storage.items.get(key)).toBe(RELEASE_ITEMS[key]);
  });

  test('truncation at any length keeps each complete preset and the pro flag', async () => {
    for (const length of range(RELEASE_ITEMS[key].length)) {
      const items = { ...RELEASE_ITEMS, [key]: RELEASE_ITEMS[key].slice(0, length) };
      const stores = await launchWithDamage(key, items[key]);
      const completePresets = RELEASE_PRESETS.filter((preset) =>
        items['owlturn.presets'].includes(JSON.stringify(preset)),
      );
      expect(stores.presets.getState().presets, items[key]).toEqual(
        expect.arrayContaining(completePresets),
      );
      if (items['owlturn.entitlement'].includes('"pro":true'))
        expect(stores.entitlement.getState().value.pro, items[key]).toBe(true);
    }
  });

  test.each([
    'null',
    '7',
    '"text"',
    '[]',
    '{}',
    '\0\0',
    '{"version":1,"data":7}',
    '{"version":1,"data":[]}',
  ])('the text %j gives the default', async (text) => {
    const expectedValues = {
      'owlturn.onboarding': false,
      'owlturn.target': null,
      'owlturn.entitlement': { pro: false },
      'owlturn.center': null,
      'owlturn.presets': { presets: [{ name: 'Default', params: DEFAULT_PARAMS }] },
    };
    expect(getValues(await launchWithDamage(key, text))).toMatchObject({
      [key]: expectedValues[key],
    });
  });

  test('any one mistyped field keeps the other presets and the pro flag', async () => {
    for (const path of Object.keys(flattenObject(release1[key]))) {
      const stores = await launchWithDamage(
        key,
        JSON.stringify(set(cloneDeep(release1[key]), path, {})),
      );
      const { presets } = stores.presets.getState();
      expect(presets).toHaveLength(2);
      expect(presets).toEqual(
        expect.arrayContaining(
          RELEASE_PRESETS.filter((_preset, index) => !path.includes(`presets.${index}`)),
        ),
      );
      expect(stores.entitlement.getState().value.pro).toBe(path !== 'data.pro');
    }
  });
});

describe('presets', () => {
  const launchWithPresets = (presets: unknown[]) =>
    launchWithDamage('owlturn.presets', JSON.stringify({ version: 1, data: { presets } }));
  const preset = RELEASE_PRESETS[1]!;

  test('an invalid parameter or conflicting pair takes its default, and the rest survive', async () => {
    const stores = await launchWithPresets([
      { ...preset, params: { ...preset.params, smoothing: 9, gainMin: 1.5, gainMax: 1 } },
    ]);
    const { smoothing, gainMin, gainMax } = DEFAULT_PARAMS;
    expect(stores.presets.getState().activePreset.params).toEqual({
      ...preset.params,
      smoothing,
      gainMin,
      gainMax,
    });
  });

  test('an unusable element is dropped, and a duplicate id is replaced', async () => {
    const { presets } = (await launchWithPresets([null, preset, 7, preset])).presets.getState();
    expect(presets).toEqual([preset, { ...preset, id: expect.not.stringContaining(preset.id) }]);
  });

  test('those that could not be read at launch merge with later edits', async () => {
    const storage = createMemoryStorage(RELEASE_ITEMS);
    const failure = injectFailure(storage, 'getItem', 'owlturn.presets');
    const stores = await launchWith(storage);
    expect(stores.presets.getState().presets).toMatchObject([{ name: 'Default' }]);

    failure.mockRestore();
    stores.tuning.getState().editParams({ gainMax: 2 });
    await advanceTime(1);
    expect((await launchWith(storage)).presets.getState().presets).toMatchObject([
      ...RELEASE_PRESETS,
      { params: { gainMax: 2 } },
    ]);
  });

  test('damaged text is not overwritten while its backup cannot be written', async () => {
    const storage = createMemoryStorage({ 'owlturn.presets': 'damaged' });
    injectFailure(storage, 'setItem', 'owlturn.presets.backup');
    const stores = await launchWith(storage);
    expect(getReport(stores)?.problem).toBe('saveFailed');
    expect(storage.items.get('owlturn.presets')).toBe('damaged');
  });
});
