import type { Camera, ScenePoint, ScreenPoint } from '@/dev/pc-view/scene/camera';
import type { Shape } from '@/dev/pc-view/scene/shapes';
import { RADIANS_PER_DEGREE } from '@/lib/tracking/math';

export type Context = OffscreenCanvasRenderingContext2D;

const LABEL_HEIGHT_PX = 18;

/** Polygons that share one path are filled with no seam between them. */
export function tracePolygons(context: Context, ...polygons: (readonly ScreenPoint[])[]): void {
  context.beginPath();
  for (const points of polygons) {
    points.forEach(([x, y], index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
    context.closePath();
  }
}

export function traceCircle(context: Context, [x, y]: ScreenPoint, radiusPx: number): void {
  context.beginPath();
  context.arc(x, y, radiusPx, 0, 2 * Math.PI);
}

/** There is no depth buffer: later shapes cover earlier ones. */
export function drawShapes(context: Context, camera: Camera, shapes: readonly Shape[]): void {
  for (const { points, fill, stroke, strokeWidthPx = 1 } of shapes) {
    const screenPoints = camera.projectPolygon(points);
    if (screenPoints.length === 0) continue;
    tracePolygons(context, screenPoints);
    if (fill) {
      context.fillStyle = fill;
      context.fill();
    }
    if (stroke) {
      context.strokeStyle = stroke;
      context.lineWidth = strokeWidthPx;
      context.stroke();
    }
  }
}

/** Runs `draw` with the origin at `point` and the x axis level with the horizon, if in front. */
export function drawBillboard(
  context: Context,
  camera: Camera,
  point: ScenePoint,
  draw: (screenPoint: ScreenPoint) => void,
): void {
  const screenPoint = camera.projectPoint(point);
  if (!screenPoint) return;
  context.save();
  context.translate(...screenPoint);
  context.rotate(camera.pose.rollDeg * RADIANS_PER_DEGREE);
  draw(screenPoint);
  context.restore();
}

/** Draws `text` on a pill that is centered on `[x, y]`. */
export function drawLabel(
  context: Context,
  text: string,
  [x, y]: ScreenPoint,
  colors: { background: string; text: string },
): void {
  const widthPx = context.measureText(text).width + 14;
  context.beginPath();
  context.roundRect(x - widthPx / 2, y - LABEL_HEIGHT_PX / 2, widthPx, LABEL_HEIGHT_PX, 6);
  context.fillStyle = colors.background;
  context.fill();
  context.fillStyle = colors.text;
  context.fillText(text, x, y + 0.5);
}
