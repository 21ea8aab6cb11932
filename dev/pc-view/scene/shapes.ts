import { range } from 'es-toolkit';

import type { ScenePoint } from '@/dev/pc-view/scene/camera';
import { RADIANS_PER_DEGREE } from '@/lib/tracking/math';

/** A larger arc needs more points to look round. */
const getArcStepDeg = (radiusCm: number) => (radiusCm < 1 ? 45 : radiusCm < 10 ? 10 : 4);

/** A polygon, or a line if it has two points. */
export interface Shape {
  points: readonly ScenePoint[];
  fill?: string;
  stroke?: string;
  strokeWidthPx?: number;
}

/** Returns each shape followed by its mirror image on the aircraft's other side. */
export function mirrorShapes(shapes: readonly Shape[]): Shape[] {
  return shapes.flatMap((shape) => [
    shape,
    { ...shape, points: shape.points.map(([x, y, z]): ScenePoint => [-x, y, z]) },
  ]);
}

/** A point in the upright plane through `center`. Angles run counterclockwise from the right. */
export function getPolarPoint(center: ScenePoint, radiusCm: number, angleDeg: number): ScenePoint {
  const [x, y, z] = center;
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return [x + radiusCm * Math.cos(angleRad), y + radiusCm * Math.sin(angleRad), z];
}

export function createArc(center: ScenePoint, radiusCm: number, fromDeg = 0, toDeg = 360) {
  return range(fromDeg, toDeg + 1, getArcStepDeg(radiusCm)).map((angleDeg) =>
    getPolarPoint(center, radiusCm, angleDeg),
  );
}

/** A quadrilateral between two opposite corners, with two edges parallel to the wings. */
export function createRectangle(from: ScenePoint, to: ScenePoint): ScenePoint[] {
  return [from, [to[0], from[1], from[2]], to, [from[0], to[1], to[2]]];
}

export function createPolygon(fill: string, ...points: ScenePoint[]): Shape {
  // The outline covers the antialiasing seam between adjacent polygons.
  return { points, fill, stroke: fill };
}

export function createLine(stroke: string, from: ScenePoint, to: ScenePoint, widthPx = 1): Shape {
  return { points: [from, to], stroke, strokeWidthPx: widthPx };
}

/** The surface between two paths that run in the same direction. */
export function createStrip(fill: string, first: ScenePoint[], second: ScenePoint[]): Shape {
  return createPolygon(fill, ...first, ...second.toReversed());
}
