import {
  findParamConflicts,
  type ParamConflict,
  type ParamName,
  type TuningParams,
} from '@/lib/tracking/params';

const CONFLICT_PAIRS: Record<ParamConflict, ParamName[]> = {
  gainMax: ['gainMin', 'gainMax'],
  speedHigh: ['speedLow', 'speedHigh'],
};

/** Names both parameters of each conflict, since either may be the one to change. */
export function findConflictingParamNames(params: TuningParams): ParamName[] {
  return findParamConflicts(params).flatMap((conflict) => CONFLICT_PAIRS[conflict]);
}
