import { expect, test } from 'vitest';

import { applyDeadZone } from './dead-zone';

test.each([
  [0, 0],
  [2, 0],
  [2.02, 0.03],
  [-4, -3],
  [6, 6],
  [40, 40],
])('a 2° dead zone maps %d° to %d°', (inputDeg, expectedDeg) => {
  expect(applyDeadZone([inputDeg, 0, 0], 2)[0]).toBeCloseTo(expectedDeg, 9);
});

test('the zone is radial: it keeps the direction, and spares a small pitch away from center', () => {
  expect(applyDeadZone([3, -4, 0], 2)).toEqual([2.7, -3.6, 0]);
  expect(applyDeadZone([30, 0.5, 0], 2)).toEqual([30, 0.5, 0]);
});
