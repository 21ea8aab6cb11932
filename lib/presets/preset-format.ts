import { compact, mapValues, pick } from 'es-toolkit';
import { z } from 'zod';

import type { StoredFormat } from '@/lib/storage/stored-format';
import { storedTimestampSchema } from '@/lib/storage/timestamp';
import { DEFAULT_PARAMS, PARAM_DEFINITIONS, type TuningParams } from '@/lib/tracking/params';

import { findConflictingParamNames } from './param-conflicts';
import { activatePreset, createPreset, type Preset, type PresetLibrary } from './preset-library';
import { presetNameSchema } from './preset-name';

/** Replaces each invalid parameter, and each conflicting pair, with its default. */
function repairParams(storedParams: Record<string, unknown>): TuningParams {
  const params = mapValues(
    PARAM_DEFINITIONS,
    ({ schema, defaultValue }, name) => schema.safeParse(storedParams[name]).data ?? defaultValue,
  ) as TuningParams;
  return { ...params, ...pick(DEFAULT_PARAMS, findConflictingParamNames(params)) };
}

export function createPresetFormat(createUuid: () => string): StoredFormat<PresetLibrary> {
  const presetSchema = z.object({
    id: z.string().min(1).catch(createUuid),
    name: presetNameSchema.catch('Recovered'),
    params: z.record(z.string(), z.unknown()).transform(repairParams),
    createdAt: storedTimestampSchema,
    updatedAt: storedTimestampSchema,
  });

  const presetsSchema = z.array(presetSchema.nullable().catch(null)).transform((presets) =>
    compact(presets).map((preset, index, all) => {
      const isDuplicateId = all.findIndex(({ id }) => id === preset.id) !== index;
      return isDuplicateId ? { ...preset, id: createUuid() } : preset;
    }),
  );

  function createLibrary(presets: Preset[]): PresetLibrary {
    const [first = createPreset(createUuid(), 'Default', DEFAULT_PARAMS), ...others] = presets;
    return { activeId: first.id, presets: [first, ...others] };
  }

  return {
    key: 'owlturn.presets',
    schema: z
      .object({ activeId: z.string().catch(''), presets: presetsSchema })
      .transform(({ activeId, presets }) => activatePreset(createLibrary(presets), activeId)),
    createDefault: () => createLibrary([]),
    merge: (stored, current) => ({ ...current, presets: [...stored.presets, ...current.presets] }),
  };
}
