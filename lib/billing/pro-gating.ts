import { pick } from 'es-toolkit';

import {
  DEFAULT_PARAMS,
  PARAM_DEFINITIONS,
  PARAM_NAMES,
  type ParamName,
  type TuningParams,
} from '@/lib/tracking/params';

const PRO_PARAM_NAMES = PARAM_NAMES.filter((name) => PARAM_DEFINITIONS[name].tier === 'pro');

export function getLockedParamNames(isPro: boolean): ParamName[] {
  return isPro ? [] : PRO_PARAM_NAMES;
}

/** Returns the parameters that tracking uses: the preset's, with each locked one at its default. */
export function resolveEffectiveParams(params: TuningParams, isPro: boolean): TuningParams {
  return { ...params, ...pick(DEFAULT_PARAMS, getLockedParamNames(isPro)) };
}
