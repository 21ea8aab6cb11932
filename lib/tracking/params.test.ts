import { expect, test } from 'vitest';

import { DEFAULT_PARAMS, tuningParamsSchema } from './params';

function listInvalidFields(overrides: object) {
  const { error } = tuningParamsSchema.safeParse({ ...DEFAULT_PARAMS, ...overrides });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('the defaults are valid, and so are equal gains', () => {
  expect(listInvalidFields({})).toEqual([]);
  expect(listInvalidFields({ gainMin: 1.2, gainMax: 1.2 })).toEqual([]);
});

test.each([
  ['gainMax', { gainMin: 1.5, gainMax: 1.4 }],
  ['speedHigh', { speedLow: 60, speedHigh: 60 }],
  ['gainMin', { gainMin: 0.19 }],
  ['responseMs', { responseMs: 16.5 }],
  ['smoothing', { smoothing: NaN }],
  ['gainCurve', { gainCurve: 'cubic' }],
])('%s is invalid in %o', (field, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([field]);
});
