import { getSkyPoint, type Camera, type ScenePoint } from '@/dev/pc-view/scene/camera';
import { drawShapes, tracePolygons, type Context } from '@/dev/pc-view/scene/drawing';
import { PALETTE } from '@/dev/pc-view/scene/palette';
import {
  createArc,
  createLine,
  createPolygon,
  mirrorShapes,
  type Shape,
} from '@/dev/pc-view/scene/shapes';

const GLASS_OUTLINE: readonly ScenePoint[] = [
  [-7, -12, 72],
  [-7, 3, 66],
  [-4.5, 5.5, 65],
  [4.5, 5.5, 65],
  [7, 3, 66],
  [7, -12, 72],
];

const HOUSING: readonly Shape[] = [
  { points: GLASS_OUTLINE, fill: PALETTE.sightGlass, stroke: PALETTE.displayLine },
  ...mirrorShapes([
    createPolygon(PALETTE.screen, [6.8, -13, 70], [6.8, -3, 68], [7.4, -3, 68], [8.6, -13, 70]),
    createPolygon(PALETTE.card, [0, -13, 66], [9, -13, 66], [7.5, -11, 67], [0, -11, 67]),
  ]),
];

const RING_RADIUS_DEG = 2.4;
const RETICLE_WIDTH_PX = 1.5;

function createReticleLine(from: [number, number], to: [number, number]): Shape {
  return createLine(PALETTE.reticle, getSkyPoint(...from), getSkyPoint(...to), RETICLE_WIDTH_PX);
}

const RETICLE: readonly Shape[] = [
  {
    points: createArc(getSkyPoint(0, 0), getSkyPoint(RING_RADIUS_DEG, 0)[0]),
    stroke: PALETTE.reticle,
    strokeWidthPx: RETICLE_WIDTH_PX,
  },
  createReticleLine([0, RING_RADIUS_DEG], [0, 3.6]),
  ...mirrorShapes([
    createReticleLine([RING_RADIUS_DEG, 0], [5, 0]),
    createReticleLine([1.2, -5], [3.4, -5]),
    createReticleLine([3.4, -5], [3.4, -4.3]),
  ]),
];

/** The reticle is collimated: it stays on the same distant point, and slides off the glass. */
export function drawGunsight(context: Context, camera: Camera): void {
  drawShapes(context, camera, HOUSING);
  context.save();
  tracePolygons(context, camera.projectPolygon(GLASS_OUTLINE));
  context.clip();
  drawShapes(context, camera, RETICLE);
  context.restore();
}
