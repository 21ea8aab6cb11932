import { FONT_FAMILIES, FONT_SIZES_PT } from '@/constants/theme';
import { AIRFRAME, COCKPIT_FOREGROUND } from '@/dev/pc-view/scene/airframe';
import type { Camera } from '@/dev/pc-view/scene/camera';
import { drawCompass } from '@/dev/pc-view/scene/compass';
import { drawShapes, traceCircle, type Context } from '@/dev/pc-view/scene/drawing';
import { drawGunsight } from '@/dev/pc-view/scene/gunsight';
import { INSTRUMENT_PANEL } from '@/dev/pc-view/scene/instrument-panel';
import { drawLandscape } from '@/dev/pc-view/scene/landscape';
import { PALETTE } from '@/dev/pc-view/scene/palette';
import { drawTargets } from '@/dev/pc-view/scene/targets';

function drawAimPoint(context: Context, camera: Camera): void {
  traceCircle(context, camera.center, 2.5);
  context.fillStyle = PALETTE.foreground;
  context.fill();
  context.strokeStyle = PALETTE.screen;
  context.lineWidth = 1;
  context.stroke();
}

/** Draws one frame, from far to near. */
export function drawScene(context: Context, camera: Camera): void {
  context.font = `${FONT_SIZES_PT.label[0]}px ${FONT_FAMILIES.semibold}, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';

  drawLandscape(context, camera);
  drawTargets(context, camera);
  drawShapes(context, camera, AIRFRAME);
  drawShapes(context, camera, INSTRUMENT_PANEL);
  drawGunsight(context, camera);
  drawShapes(context, camera, COCKPIT_FOREGROUND);
  drawCompass(context, camera);
  drawAimPoint(context, camera);
}
