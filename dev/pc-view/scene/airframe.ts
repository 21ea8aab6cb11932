import { range } from 'es-toolkit';

import type { ScenePoint } from '@/dev/pc-view/scene/camera';
import { PALETTE } from '@/dev/pc-view/scene/palette';
import {
  createArc,
  createLine,
  createPolygon,
  createRectangle,
  createStrip,
  getPolarPoint,
  mirrorShapes,
  type Shape,
} from '@/dev/pc-view/scene/shapes';

const { accent, card, hull, hullLit, hullShaded, inset, rimLight, screen, shadow } = PALETTE;

const WINGS = mirrorShapes([
  createPolygon(hullShaded, [60, -52, -470], [250, -48, -600], [250, -48, -670], [60, -52, -640]),
  createPolygon(hull, [50, -70, 30], [520, -42, -190], [520, -42, -290], [50, -70, -340]),
  createPolygon(hullLit, [50, -70, 30], [520, -42, -190], [520, -42, -208], [50, -70, -6]),
  createPolygon(hullShaded, [130, -65, -280], [400, -49, -265], [400, -49, -303], [130, -65, -331]),
  createPolygon(accent, [430, -47, -148], [475, -45, -169], [475, -45, -295], [430, -47, -300]),
  createPolygon(hullLit, [520, -42, -190], [535, 6, -270], [535, 6, -305], [520, -42, -290]),
  createLine(rimLight, [50, -70, 30], [520, -42, -190], 1.5),
]);

const TAIL_FINS = mirrorShapes([
  createPolygon(hull, [62, -48, -380], [120, 105, -560], [120, 105, -630], [62, -48, -600]),
  createPolygon(accent, [106, 68, -516], [113, 86, -538], [113, 86, -626], [106, 68, -623]),
  createLine(rimLight, [62, -48, -380], [120, 105, -560], 1.5),
]);

const FUSELAGE = mirrorShapes([
  createPolygon(hullShaded, [44, -28, -70], [72, -66, -70], [66, -52, -620], [24, -38, -620]),
  createPolygon(hull, [0, -24, -70], [44, -28, -70], [24, -38, -620], [0, -36, -620]),
  createPolygon(hullShaded, [24, -22, 92], [46, -30, 80], [22, -62, 260], [0, -66, 330]),
  createPolygon(hull, [0, -20, 92], [24, -22, 92], [0, -66, 330]),
]);

const CONSOLE_KEY_COLORS = [PALETTE.track, PALETTE.displayLine, PALETTE.track, PALETTE.warning];
const CONSOLE_KEYS = range(21).map((index): Shape => {
  const [x, z] = [27 + 4 * (index % 3), -12 + 9 * Math.floor(index / 3)];
  return {
    points: createRectangle([x, -44, z], [x + 2.2, -44, z + 3.5]),
    fill: CONSOLE_KEY_COLORS[index % 7] ?? PALETTE['control-border'],
  };
});

const COCKPIT_TUB = mirrorShapes([
  createPolygon(shadow, ...createRectangle([0, -85, -70], [40, -85, 80])),
  createPolygon(shadow, ...createRectangle([0, -85, 80], [40, -28, 80])),
  createPolygon(screen, [0, -85, -70], [40, -85, -70], [40, -28, -70], [0, -24, -70]),
  createPolygon(screen, [40, -28, -70], [40, -28, 80], [40, -85, 80], [40, -85, -70]),
  ...range(-50, 70, 22).map((z) => createLine(inset, [40, -28, z], [40, -44, z], 2)),
  createPolygon(card, ...createRectangle([24, -44, -70], [40, -44, 70])),
  ...CONSOLE_KEYS,
  createPolygon(inset, ...createRectangle([40, -28, -70], [46, -28, 80])),
  createLine(rimLight, [46, -28, -70], [46, -28, 80]),
  createLine(PALETTE.displayLine, [40, -30, -60], [40, -30, 66], 2),
]);

const SEAT = mirrorShapes([
  createPolygon(card, ...createRectangle([0, -72, -30], [21, -72, 22])),
  createPolygon(card, [0, -72, -30], [21, -72, -30], [21, -30, -42], [12, -22, -44], [0, -22, -44]),
  createPolygon(inset, [0, -24, -42], [9, -24, -42], [9, -11, -44], [6, -8, -44], [0, -8, -44]),
  createPolygon(PALETTE.track, ...createRectangle([8, -72, -29], [12, -27, -41])),
]);

const CONTROL_STICK: Shape[] = [
  createPolygon(hullShaded, [-1, -85, 38], [-1, -48, 42], [1, -48, 42], [1, -85, 38]),
  ...mirrorShapes([
    createPolygon(hull, [0, -49, 42], [1.6, -49, 42], [2.6, -40, 44], [1.6, -37, 45], [0, -37, 45]),
  ]),
  { points: createArc([0, -39.5, 44], 0.8), fill: PALETTE.error },
];

/** An arch from sill to sill, whose face at `nearZCm` is toward the pilot. */
function createCanopyBow(nearZCm: number, farZCm: number): Shape[] {
  const getCenter = (zCm: number): ScenePoint => [0, -13, zCm];
  const createEdge = (radiusCm: number, zCm: number) =>
    createArc(getCenter(zCm), radiusCm, -20, 200);
  return [
    createStrip(hull, createEdge(44, nearZCm), createEdge(44, farZCm)),
    createStrip(card, createEdge(44, nearZCm), createEdge(46.6, nearZCm)),
    ...range(-15, 200, 10).map((angleDeg) => ({
      points: createArc(getPolarPoint(getCenter(nearZCm), 45.3, angleDeg), 0.25),
      fill: hullLit,
    })),
  ];
}

/** Everything of the aircraft that the instrument panel can cover, from far to near. */
export const AIRFRAME = [...WINGS, ...FUSELAGE, ...TAIL_FINS, ...COCKPIT_TUB];
/** Everything that can cover the instrument panel. */
export const COCKPIT_FOREGROUND = [
  ...createCanopyBow(-34, -36),
  ...createCanopyBow(50, 51.2),
  ...CONTROL_STICK,
  ...SEAT,
];
