import { createStore } from 'zustand/vanilla';

import type { PersistentStore } from '@/lib/storage/persistent-store';
import type { TuningParams } from '@/lib/tracking/params';

import {
  activatePreset,
  createPreset,
  findPreset,
  getActivePreset,
  insertPreset,
  removePreset,
  updatePreset,
  type Preset,
  type PresetLibrary,
} from './preset-library';
import { createUniqueName, presetNameSchema } from './preset-name';

/** Each action writes at once, together with any debounced edit. An invalid `name` throws. */
export interface PresetsState {
  presets: Preset[];
  activePreset: Preset;
  /** Returns a variant of `baseName` that no preset has. */
  suggestName: (baseName: string) => string;
  activate: (id: string) => void;
  /** Appends a preset and activates it. */
  create: (name: string, params: TuningParams) => void;
  rename: (id: string, name: string) => void;
  duplicate: (id: string) => void;
  remove: (id: string) => void;
}

export function createPresetsStore(
  libraryStore: PersistentStore<PresetLibrary>,
  createUuid: () => string,
) {
  const getLibrary = () => libraryStore.getState().value;
  const saveLibrary = (library: PresetLibrary) => void libraryStore.getState().save(library);
  const deriveState = () => ({
    presets: getLibrary().presets,
    activePreset: getActivePreset(getLibrary()),
  });

  const store = createStore<PresetsState>((_set, get) => ({
    ...deriveState(),
    suggestName: (baseName) =>
      createUniqueName(
        baseName,
        get().presets.map(({ name }) => name),
      ),
    activate: (id) => saveLibrary(activatePreset(getLibrary(), id)),
    create: (name, params) => {
      const preset = createPreset(createUuid(), presetNameSchema.parse(name), params);
      saveLibrary(
        activatePreset(insertPreset(getLibrary(), preset, get().presets.length), preset.id),
      );
    },
    rename: (id, name) =>
      saveLibrary(updatePreset(getLibrary(), id, { name: presetNameSchema.parse(name) })),
    duplicate: (id) => {
      const source = findPreset(getLibrary(), id);
      if (!source) return;
      const copy = createPreset(createUuid(), get().suggestName(source.name), source.params);
      saveLibrary(insertPreset(getLibrary(), copy, get().presets.indexOf(source) + 1));
    },
    remove: (id) => saveLibrary(removePreset(getLibrary(), id)),
  }));

  libraryStore.subscribe(() => store.setState(deriveState()));
  return store;
}
