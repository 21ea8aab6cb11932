import { expect, test } from 'vitest';

import { createCamera, getSkyPoint, type ScenePoint } from '@/dev/pc-view/scene/camera';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

const PANEL_POINT: ScenePoint = [10, 0, 100];

function createTestCamera(pose: Partial<Pose>) {
  return createCamera({ ...NEUTRAL_POSE, ...pose }, { widthPx: 800, heightPx: 400 });
}

/** Each expected offset is `[right, down]` from the center, in focal lengths. */
test.each<[string, Partial<Pose>, ScenePoint, number[]]>([
  ['yaw turns right', { yawDeg: 45 }, getSkyPoint(0, 0), [-1, 0]],
  ['pitch looks up', { pitchDeg: 45 }, getSkyPoint(0, 0), [0, 1]],
  ['roll tilts toward the left shoulder', { rollDeg: 90 }, getSkyPoint(45, 0), [0, 1]],
  ['yaw applies before pitch', { yawDeg: 120, pitchDeg: 40 }, getSkyPoint(120, 40), [0, 0]],
  ['x moves left', { xCm: 10 }, PANEL_POINT, [0.2, 0]],
  ['y moves up', { yCm: 10 }, PANEL_POINT, [0.1, 0.1]],
  ['z moves back', { zCm: 20 }, PANEL_POINT, [10 / 120, 0]],
  ['the eye stops at the canopy', { xCm: 500 }, PANEL_POINT, [0.4, 0]],
  ['the sky has no parallax', { xCm: 30, yCm: 20 }, getSkyPoint(0, 0), [0, 0]],
])('%s', (_title, pose, point, expectedOffset) => {
  const { projectPoint, center, focalLengthPx } = createTestCamera(pose);

  const offset = projectPoint(point)!.map((value, axis) => (value - center[axis]!) / focalLengthPx);

  expect(offset).toEqual(expectedOffset.map((value) => expect.closeTo(value, 3)));
});

test('clips what is behind the eye', () => {
  const camera = createTestCamera({});
  const [ahead, behindLeft, behindRight] = [0, -150, 150].map((deg) => getSkyPoint(deg, -10));

  expect(camera.projectPoint(behindLeft!)).toBeNull();
  expect(camera.projectPolygon([behindLeft!, behindRight!])).toEqual([]);
  const groundPolygon = camera.projectPolygon([ahead!, behindLeft!, behindRight!]);
  expect(groundPolygon.map(([, y]) => y > camera.center[1])).toEqual([true, true, true]);
});
