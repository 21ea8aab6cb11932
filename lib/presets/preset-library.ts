import type { TuningParams } from '@/lib/tracking/params';
import { createTimestamp } from '@/lib/storage/timestamp';

export interface Preset {
  id: string;
  name: string;
  params: TuningParams;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}

/** Holds at least one preset, and `activeId` names one of them. */
export interface PresetLibrary {
  activeId: string;
  presets: Preset[];
}

export function createPreset(id: string, name: string, params: TuningParams): Preset {
  const createdAt = createTimestamp();
  return { id, name, params, createdAt, updatedAt: createdAt };
}

export function findPreset(library: PresetLibrary, id: string): Preset | undefined {
  return library.presets.find((preset) => preset.id === id);
}

export function getActivePreset(library: PresetLibrary): Preset {
  const preset = findPreset(library, library.activeId);
  if (!preset) throw new Error(`No preset has activeId ${library.activeId}`);
  return preset;
}

export function activatePreset(library: PresetLibrary, id: string): PresetLibrary {
  return findPreset(library, id) ? { ...library, activeId: id } : library;
}

export function insertPreset(library: PresetLibrary, preset: Preset, index: number): PresetLibrary {
  const { presets } = library;
  return { ...library, presets: [...presets.slice(0, index), preset, ...presets.slice(index)] };
}

export function updatePreset(
  library: PresetLibrary,
  id: string,
  changes: Partial<Pick<Preset, 'name' | 'params'>>,
): PresetLibrary {
  const presets = library.presets.map((preset) =>
    preset.id === id ? { ...preset, ...changes, updatedAt: createTimestamp() } : preset,
  );
  return { ...library, presets };
}

/** Keeps the last preset. Removing the active one activates the first that remains. */
export function removePreset(library: PresetLibrary, id: string): PresetLibrary {
  const presets = library.presets.filter((preset) => preset.id !== id);
  if (!presets[0]) return library;
  return activatePreset({ activeId: presets[0].id, presets }, library.activeId);
}
