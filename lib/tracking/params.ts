import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { AXES } from './types';

export const PARAM_GROUPS = [
  'adaptiveGain',
  'response',
  'smoothing',
  'stability',
  'recenterAssist',
  'eyeFocus',
] as const;
export type ParamGroup = (typeof PARAM_GROUPS)[number];
export type ParamTier = 'free' | 'pro';

export interface NumericRange {
  min: number;
  max: number;
  /** Slider increment. Values between steps are valid unless `isInteger`. */
  step: number;
  isInteger?: boolean;
}

function defineParam<Schema extends z.ZodType>(
  group: ParamGroup,
  tier: ParamTier,
  defaultValue: z.output<Schema>,
  schema: Schema,
) {
  return { group, tier, defaultValue, schema };
}

function defineNumber(
  group: ParamGroup,
  tier: ParamTier,
  defaultValue: number,
  range: NumericRange,
) {
  const schema = (range.isInteger ? z.int() : z.number()).min(range.min).max(range.max);
  return { ...defineParam(group, tier, defaultValue, schema), ...range };
}

/** The single declaration of each parameter. Validation, sliders and pro gating derive from it. */
export const PARAM_DEFINITIONS = {
  gainMin: defineNumber('adaptiveGain', 'free', 1, { min: 0.2, max: 1.5, step: 0.05 }),
  gainMax: defineNumber('adaptiveGain', 'free', 3, { min: 1, max: 4, step: 0.05 }),
  /** In deg/s. */
  speedLow: defineNumber('adaptiveGain', 'pro', 15, { min: 5, max: 60, step: 1 }),
  /** In deg/s. */
  speedHigh: defineNumber('adaptiveGain', 'pro', 80, { min: 60, max: 400, step: 5 }),
  gainCurve: defineParam('adaptiveGain', 'pro', 'smoothstep', z.enum(['linear', 'smoothstep'])),
  responseMs: defineNumber('response', 'free', 16, { min: 0, max: 100, step: 1, isInteger: true }),
  translationGain: defineNumber('response', 'free', 1.5, { min: 0.2, max: 3, step: 0.1 }),
  axisInvert: defineParam(
    'response',
    'free',
    { yaw: false, pitch: false, roll: false, x: false, y: false, z: false },
    z.record(z.enum(AXES), z.boolean()),
  ),
  smoothing: defineNumber('smoothing', 'free', 0.95, { min: 0, max: 1, step: 0.01 }),
  deadZoneDeg: defineNumber('smoothing', 'free', 0, { min: 0, max: 3, step: 0.1 }),
  stabilityGateDeg: defineNumber('stability', 'pro', 4, { min: 0, max: 15, step: 0.5 }),
  stabilityHoldMs: defineNumber('stability', 'pro', 80, {
    min: 0,
    max: 200,
    step: 10,
    isInteger: true,
  }),
  recenterAssistStrength: defineNumber('recenterAssist', 'free', 0.5, {
    min: 0,
    max: 1,
    step: 0.05,
  }),
  recenterAssistWindowDeg: defineNumber('recenterAssist', 'free', 5, {
    min: 0,
    max: 10,
    step: 0.5,
  }),
  eyeFocusEnabled: defineParam('eyeFocus', 'pro', false, z.boolean()),
  eyeFocusGainScale: defineNumber('eyeFocus', 'pro', 0.6, { min: 0.3, max: 1, step: 0.05 }),
};

type Definitions = typeof PARAM_DEFINITIONS;
export type ParamName = keyof Definitions;
export type TuningParams = { [Name in ParamName]: Definitions[Name]['defaultValue'] };
export type NumericParamName = {
  [Name in ParamName]: TuningParams[Name] extends number ? Name : never;
}[ParamName];

export const PARAM_NAMES = Object.keys(PARAM_DEFINITIONS) as ParamName[];

export const DEFAULT_PARAMS = mapValues(
  PARAM_DEFINITIONS,
  ({ defaultValue }) => defaultValue,
) as TuningParams;

/** A broken rule between two parameters, named by the one that must be the larger. */
export type ParamConflict = 'gainMax' | 'speedHigh';

export function findParamConflicts(params: TuningParams): ParamConflict[] {
  const conflicts: ParamConflict[] = [];
  if (params.gainMax < params.gainMin) conflicts.push('gainMax');
  if (params.speedHigh <= params.speedLow) conflicts.push('speedHigh');
  return conflicts;
}

const CONFLICT_MESSAGES: Record<ParamConflict, string> = {
  gainMax: 'must be at least gainMin',
  speedHigh: 'must be greater than speedLow',
};

const fieldSchemas = mapValues(PARAM_DEFINITIONS, ({ schema }) => schema) as {
  [Name in ParamName]: Definitions[Name]['schema'];
};

export const tuningParamsSchema = z.strictObject(fieldSchemas).superRefine((params, context) => {
  for (const name of findParamConflicts(params)) {
    context.addIssue({ code: 'custom', path: [name], message: CONFLICT_MESSAGES[name] });
  }
});
