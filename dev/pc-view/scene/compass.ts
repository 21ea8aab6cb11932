import { range } from 'es-toolkit';

import type { Camera } from '@/dev/pc-view/scene/camera';
import { drawLabel, type Context } from '@/dev/pc-view/scene/drawing';
import { PALETTE } from '@/dev/pc-view/scene/palette';
import { computeRamp } from '@/lib/tracking/math';

const POINT_NAMES = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const TICK_STEP_DEG = 9;
const HALF_SPAN_DEG = 62;
const PIXELS_PER_DEGREE = 2.2;
const CENTER_Y_PX = 24;
const HEIGHT_PX = 26;

const wrapBearingDeg = (bearingDeg: number) => ((bearingDeg % 360) + 360) % 360;

/** A tape at the top of the screen that shows the bearing of the view. The nose points north. */
export function drawCompass(context: Context, { pose, center: [centerX] }: Camera): void {
  const halfWidthPx = HALF_SPAN_DEG * PIXELS_PER_DEGREE;
  const topPx = CENTER_Y_PX - HEIGHT_PX / 2;
  context.beginPath();
  context.roundRect(centerX - halfWidthPx, topPx, 2 * halfWidthPx, HEIGHT_PX, HEIGHT_PX / 2);
  context.fillStyle = PALETTE.labelBackground;
  context.fill();

  for (const bearingDeg of range(0, 360, TICK_STEP_DEG)) {
    const offsetDeg = wrapBearingDeg(bearingDeg - pose.yawDeg + 180) - 180;
    const x = centerX + offsetDeg * PIXELS_PER_DEGREE;
    const name = POINT_NAMES[bearingDeg / 45];
    // Marks fade at both ends of the tape, and beside the readout.
    const distanceDeg = Math.abs(offsetDeg);
    context.globalAlpha =
      computeRamp(HALF_SPAN_DEG - distanceDeg, 3, 14) * computeRamp(distanceDeg, 10, 15);
    context.fillStyle = name ? PALETTE.foreground : PALETTE.faint;
    if (name) context.fillText(name, x, CENTER_Y_PX + 0.5);
    else context.fillRect(x - 0.5, CENTER_Y_PX - 3, 1, 6);
  }
  context.globalAlpha = 1;

  const bearingText = String(wrapBearingDeg(Math.round(pose.yawDeg))).padStart(3, '0');
  drawLabel(context, `${bearingText}°`, [centerX, CENTER_Y_PX], {
    background: PALETTE.accent,
    text: PALETTE['on-accent'],
  });
}
