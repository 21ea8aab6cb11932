import { range, sumBy } from 'es-toolkit';

import { createRandom } from '@/dev/motion/random';
import { getSkyPoint, type Camera } from '@/dev/pc-view/scene/camera';
import { PALETTE } from '@/dev/pc-view/scene/palette';
import {
  drawBillboard,
  traceCircle,
  tracePolygons,
  type Context,
} from '@/dev/pc-view/scene/drawing';
import { clamp, RADIANS_PER_DEGREE } from '@/lib/tracking/math';

/** `[elevationDeg, color]`, from high to low. */
type ElevationStops = readonly (readonly [number, string])[];

const SKY_STOPS: ElevationStops = [
  [55, '#0A1430'],
  [26, '#152A5C'],
  [14, '#2F4A86'],
  [8, '#6A649C'],
  [3.5, '#C7838F'],
  [0, '#F7B98A'],
];

/** From far to near. Each ridge fades from `crest` at its peaks to `mist` at its foot. */
const RIDGE_LAYERS = [
  { peakDeg: 1.5, reliefDeg: 3, peakCount: 23, crest: '#A57B9B', mist: '#DDA094' },
  { peakDeg: -0.5, reliefDeg: 4, peakCount: 17, crest: '#6B6297', mist: '#AC8099' },
  { peakDeg: -3, reliefDeg: 5.5, peakCount: 14, crest: '#3F4C85', mist: '#756A9B' },
  { peakDeg: -7, reliefDeg: 7, peakCount: 11, crest: '#26386D', mist: '#475389' },
  { peakDeg: -13, reliefDeg: 9, peakCount: 8, crest: '#162753', mist: '#2A3C70' },
];
const VALLEY_COLOR = '#2A3C70';
const RIDGE_OCTAVES = [1, 2, 5, 11];
/** A polygon that surrounds the eye cannot be clipped, so each ridge is split into sectors. */
const SECTOR_WIDTH_DEG = 15;
const CREST_POINTS_PER_DEGREE = 2;
/** `tan` diverges at 90°, so gradients end at this angle from the line of sight. */
const MAX_GRADIENT_ANGLE_DEG = 75;

const SUN_POINT = getSkyPoint(-25, 2.2);
const MOON_POINT = getSkyPoint(108, 17);

const random = createRandom(7);

const STARS = range(420).map(() => ({
  point: getSkyPoint(
    random.drawUniform(0, 360),
    Math.asin(random.drawUniform(0.2, 1)) / RADIANS_PER_DEGREE,
  ),
  brightness: random.drawUniform(0.2, 0.9),
}));

const RIDGES = RIDGE_LAYERS.map(({ peakDeg, reliefDeg, peakCount, crest, mist }, index) => {
  const octaves = RIDGE_OCTAVES.map((multiple) => ({
    frequency: peakCount * multiple + multiple ** 2,
    weight: 1 / multiple,
    phaseRad: random.drawUniform(0, Math.PI),
  }));
  const getDepthFraction = (bearingDeg: number) =>
    sumBy(
      octaves,
      ({ frequency, weight, phaseRad }) =>
        weight * Math.abs(Math.sin((frequency * bearingDeg * RADIANS_PER_DEGREE) / 2 + phaseRad)),
    ) / sumBy(octaves, ({ weight }) => weight);

  // The foot reaches the lowest point of the next ridge's crest, so no gap shows.
  const nextLayer = RIDGE_LAYERS[index + 1];
  const footDeg = nextLayer ? nextLayer.peakDeg - nextLayer.reliefDeg : peakDeg - 2 * reliefDeg;
  const stops: ElevationStops = [
    [peakDeg - reliefDeg / 3, crest],
    [footDeg, mist],
  ];
  const sectors = range(0, 360, SECTOR_WIDTH_DEG).map((startDeg) => [
    ...range(SECTOR_WIDTH_DEG * CREST_POINTS_PER_DEGREE + 1).map((pointIndex) => {
      const bearingDeg = startDeg + pointIndex / CREST_POINTS_PER_DEGREE;
      return getSkyPoint(bearingDeg, peakDeg - reliefDeg * getDepthFraction(bearingDeg));
    }),
    getSkyPoint(startDeg + SECTOR_WIDTH_DEG, footDeg),
    getSkyPoint(startDeg, footDeg),
  ]);
  return { stops, sectors };
});

/** Exact along the vertical through the line of sight, and close enough to either side of it. */
function createElevationGradient(context: Context, camera: Camera, stops: ElevationStops) {
  const { pose, focalLengthPx, center } = camera;
  const getOffsetPx = (angleDeg: number) =>
    focalLengthPx *
    Math.tan(clamp(angleDeg, -MAX_GRADIENT_ANGLE_DEG, MAX_GRADIENT_ANGLE_DEG) * RADIANS_PER_DEGREE);
  const extentPx = getOffsetPx(MAX_GRADIENT_ANGLE_DEG);
  const upX = extentPx * Math.sin(pose.rollDeg * RADIANS_PER_DEGREE);
  const upY = -extentPx * Math.cos(pose.rollDeg * RADIANS_PER_DEGREE);

  const [x, y] = center;
  const gradient = context.createLinearGradient(x + upX, y + upY, x - upX, y - upY);
  for (const [elevationDeg, color] of stops) {
    gradient.addColorStop(0.5 - getOffsetPx(elevationDeg - pose.pitchDeg) / (2 * extentPx), color);
  }
  return gradient;
}

function drawStars(context: Context, camera: Camera): void {
  context.fillStyle = PALETTE.foreground;
  for (const { point, brightness } of STARS) {
    const screenPoint = camera.projectPoint(point);
    if (!screenPoint) continue;
    context.globalAlpha = brightness;
    context.fillRect(...screenPoint, 0.8 + brightness, 0.8 + brightness);
  }
  context.globalAlpha = 1;
}

function drawSun(context: Context, radiusPx: number): void {
  const glowRadiusPx = 9 * radiusPx;
  const glow = context.createRadialGradient(0, 0, radiusPx, 0, 0, glowRadiusPx);
  glow.addColorStop(0, `${PALETTE.sunGlow}B3`);
  glow.addColorStop(0.3, `${PALETTE.sunGlow}40`);
  glow.addColorStop(1, `${PALETTE.sunGlow}00`);
  context.fillStyle = glow;
  traceCircle(context, [0, 0], glowRadiusPx);
  context.fill();
  context.fillStyle = PALETTE.sun;
  traceCircle(context, [0, 0], radiusPx);
  context.fill();
}

function drawMoon(context: Context, radiusPx: number): void {
  context.rotate(-0.4);
  context.beginPath();
  context.arc(0, 0, radiusPx, Math.PI / 2, -Math.PI / 2);
  context.ellipse(0, 0, 0.45 * radiusPx, radiusPx, 0, -Math.PI / 2, Math.PI / 2, true);
  context.fillStyle = PALETTE.sun;
  context.fill();
}

/** Draws mountains at dusk over the whole viewport. */
export function drawLandscape(context: Context, camera: Camera): void {
  context.fillStyle = createElevationGradient(context, camera, [...SKY_STOPS, [-9, VALLEY_COLOR]]);
  context.fillRect(0, 0, camera.widthPx, camera.heightPx);

  const discRadiusPx = 0.04 * camera.focalLengthPx;
  drawStars(context, camera);
  drawBillboard(context, camera, SUN_POINT, () => drawSun(context, discRadiusPx));
  drawBillboard(context, camera, MOON_POINT, () => drawMoon(context, discRadiusPx));

  for (const { stops, sectors } of RIDGES) {
    context.fillStyle = createElevationGradient(context, camera, stops);
    tracePolygons(context, ...sectors.map(camera.projectPolygon));
    context.fill();
  }
}
