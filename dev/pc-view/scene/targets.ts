import { getSkyPoint, type Camera, type ScreenPoint } from '@/dev/pc-view/scene/camera';
import { PALETTE } from '@/dev/pc-view/scene/palette';
import {
  drawBillboard,
  drawLabel,
  traceCircle,
  tracePolygons,
  type Context,
} from '@/dev/pc-view/scene/drawing';

interface Target {
  name: string;
  bearingDeg: number;
  elevationDeg: number;
  color: string;
}

/** The head's script looks at the first five, given the default tuning. */
export const TARGETS: readonly Target[] = [
  { name: 'Lead', bearingDeg: 10, elevationDeg: 4, color: PALETTE.success },
  { name: 'Drone', bearingDeg: -9, elevationDeg: 7, color: PALETTE.warning },
  { name: 'Wingman', bearingDeg: -65, elevationDeg: 5, color: PALETTE.success },
  { name: 'Tanker', bearingDeg: 89, elevationDeg: 3, color: PALETTE.success },
  { name: 'Bandit', bearingDeg: -160, elevationDeg: 8, color: PALETTE.error },
  { name: 'Scout', bearingDeg: 26, elevationDeg: 8, color: PALETTE.warning },
  { name: 'Transport', bearingDeg: -108, elevationDeg: 10, color: PALETTE.warning },
  { name: 'Bandit', bearingDeg: 138, elevationDeg: 7, color: PALETTE.error },
  { name: 'On your six', bearingDeg: 180, elevationDeg: 6, color: PALETTE.error },
  { name: 'High cover', bearingDeg: 0, elevationDeg: 52, color: PALETTE.success },
];

const MARKER_RADIUS_PX = 12;

const HALF_AIRCRAFT_SYMBOL: readonly ScreenPoint[] = [
  [0, -8],
  [1.5, -2.5],
  [7.5, 2],
  [7.5, 3.5],
  [1.4, 2.4],
  [1.2, 5],
  [3.2, 7],
  [0, 6.4],
];
const AIRCRAFT_SYMBOL = [
  ...HALF_AIRCRAFT_SYMBOL,
  ...HALF_AIRCRAFT_SYMBOL.map(([x, y]): ScreenPoint => [-x, y]).reverse(),
];

function drawTarget(context: Context, { name, color }: Target, isAimedAt: boolean): void {
  const background = isAimedAt ? color : PALETTE.labelBackground;
  traceCircle(context, [0, 0], MARKER_RADIUS_PX);
  context.fillStyle = background;
  context.fill();
  context.strokeStyle = color;
  context.lineWidth = 1;
  context.stroke();

  tracePolygons(context, AIRCRAFT_SYMBOL);
  context.fillStyle = isAimedAt ? PALETTE.screen : color;
  context.fill();

  const text = isAimedAt ? PALETTE.screen : PALETTE.foreground;
  drawLabel(context, name, [0, -MARKER_RADIUS_PX - 13], { background, text });
}

/** A target lights up while the line of sight is on its marker. */
export function drawTargets(context: Context, camera: Camera): void {
  for (const target of TARGETS) {
    const point = getSkyPoint(target.bearingDeg, target.elevationDeg);
    drawBillboard(context, camera, point, ([x, y]) => {
      const aimErrorPx = Math.hypot(x - camera.center[0], y - camera.center[1]);
      drawTarget(context, target, aimErrorPx < 1.5 * MARKER_RADIUS_PX);
    });
  }
}
