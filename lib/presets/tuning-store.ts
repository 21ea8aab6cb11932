import { isEqual, omit, pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Entitlement } from '@/lib/billing/entitlement';
import { getLockedParamNames, resolveEffectiveParams } from '@/lib/billing/pro-gating';
import type { PersistentStore } from '@/lib/storage/persistent-store';
import {
  DEFAULT_PARAMS,
  PARAM_DEFINITIONS,
  PARAM_NAMES,
  type ParamGroup,
  type ParamName,
  type TuningParams,
} from '@/lib/tracking/params';

import { findConflictingParamNames } from './param-conflicts';
import { getActivePreset, updatePreset, type PresetLibrary } from './preset-library';

export interface TuningState {
  /** What tracking uses. Always valid. */
  effectiveParams: TuningParams;
  /** What the controls show: `effectiveParams`, apart from any conflicting pair. */
  draftParams: TuningParams;
  /** Edits the active preset. A locked parameter is ignored; a conflicting pair stays a draft. */
  editParams: (changes: Partial<TuningParams>) => void;
  resetGroup: (group: ParamGroup) => void;
}

export function getGroupParamNames(group: ParamGroup): ParamName[] {
  return PARAM_NAMES.filter((name) => PARAM_DEFINITIONS[name].group === group);
}

/**
 * An edit changes the library in memory at once and only its write is debounced, so a later
 * switch or deletion can neither lose the edit nor move it to another preset.
 */
export function createTuningStore(
  libraryStore: PersistentStore<PresetLibrary>,
  entitlementStore: PersistentStore<Entitlement>,
) {
  let conflictingParams: Partial<TuningParams> = {};
  const isPro = () => entitlementStore.getState().value.pro;

  function deriveState() {
    const { params } = getActivePreset(libraryStore.getState().value);
    return {
      effectiveParams: resolveEffectiveParams(params, isPro()),
      draftParams: resolveEffectiveParams({ ...params, ...conflictingParams }, isPro()),
    };
  }

  function refreshState(): void {
    const state = deriveState();
    if (!isEqual(state, pick(store.getState(), ['effectiveParams', 'draftParams'])))
      store.setState(state);
  }

  function editParams(changes: Partial<TuningParams>): void {
    const { value: library, saveDebounced } = libraryStore.getState();
    const preset = getActivePreset(library);
    const draft = {
      ...preset.params,
      ...conflictingParams,
      ...omit(changes, getLockedParamNames(isPro())),
    };
    const conflictingNames = findConflictingParamNames(draft);
    const params = { ...draft, ...pick(preset.params, conflictingNames) };

    conflictingParams = pick(draft, conflictingNames);
    if (isEqual(params, preset.params)) refreshState();
    else saveDebounced(updatePreset(library, preset.id, { params }));
  }

  const store = createStore<TuningState>(() => ({
    ...deriveState(),
    editParams,
    resetGroup: (group) => editParams(pick(DEFAULT_PARAMS, getGroupParamNames(group))),
  }));

  libraryStore.subscribe((state, previous) => {
    if (state.value.activeId !== previous.value.activeId) conflictingParams = {};
    refreshState();
  });
  entitlementStore.subscribe(refreshState);
  return store;
}
