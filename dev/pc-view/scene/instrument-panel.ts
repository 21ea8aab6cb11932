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
  type Shape,
} from '@/dev/pc-view/scene/shapes';
import { TARGETS } from '@/dev/pc-view/scene/targets';

const PANEL_Z_CM = 70;
const BEZEL = { fill: PALETTE.shadow, stroke: PALETTE['card-border'] };

const getPanelPoint = (xCm: number, yCm: number): ScenePoint => [xCm, yCm, PANEL_Z_CM];

/** The panel's curved upper edge, from left to right. */
function createTopEdge(zCm: number, topYCm: number, halfWidthCm: number): ScenePoint[] {
  return range(-40, 41).map((step) => {
    const fraction = step / 40;
    return [halfWidthCm * fraction, topYCm - 2.5 * fraction ** 2 - 12 * fraction ** 16, zCm];
  });
}

function createSquare([x, y]: ScenePoint, halfSizeCm: number): ScenePoint[] {
  return createRectangle(
    getPanelPoint(x - halfSizeCm, y - halfSizeCm),
    getPanelPoint(x + halfSizeCm, y + halfSizeCm),
  );
}

function createDisplay(center: ScenePoint): Shape[] {
  const [x, y] = center;
  const keyCenters = range(-4.5, 5, 3).flatMap((offsetCm) => [
    getPanelPoint(x - 7.3, y + offsetCm),
    getPanelPoint(x + 7.3, y + offsetCm),
    getPanelPoint(x + offsetCm, y - 7.3),
    getPanelPoint(x + offsetCm, y + 7.3),
  ]);
  return [
    { points: createSquare(center, 8.3), ...BEZEL },
    { points: createSquare(center, 6.3), fill: PALETTE.display, stroke: PALETTE.displayLine },
    ...keyCenters.map((keyCenter) => ({
      points: createSquare(keyCenter, 0.5),
      fill: PALETTE.hull,
    })),
  ];
}

/** Shows each target at its true bearing, with the nose up. */
function createRadar(center: ScenePoint): Shape[] {
  return [
    ...createDisplay(center),
    { points: [center, ...createArc(center, 5.6, 60, 120)], fill: PALETTE.glass },
    { points: createArc(center, 5.6), stroke: PALETTE.displayLine },
    { points: createArc(center, 2.8), stroke: PALETTE.displayLine },
    createPolygon(PALETTE.accent, ...[90, 230, 310].map((deg) => getPolarPoint(center, 0.6, deg))),
    ...TARGETS.map(({ bearingDeg, color }, index) => ({
      points: createArc(getPolarPoint(center, 3.4 + 0.7 * (index % 3), 90 - bearingDeg), 0.35),
      fill: color,
    })),
  ];
}

function createEngineDisplay(center: ScenePoint): Shape[] {
  const [x, y] = center;
  const bars = [0.82, 0.78, 0.55, 0.34].flatMap((level, index) => {
    const barY = y + 3.4 - 2.6 * index;
    const createBar = (fraction: number) =>
      createRectangle(getPanelPoint(x - 5, barY), getPanelPoint(x - 5 + 10 * fraction, barY + 1));
    return [
      { points: createBar(1), fill: PALETTE.glass },
      { points: createBar(level), fill: level < 0.4 ? PALETTE.warning : PALETTE.accent },
    ];
  });
  return [...createDisplay(center), ...bars];
}

function createGauge(center: ScenePoint, needleDeg: number): Shape[] {
  return [
    { points: createArc(center, 3.1), ...BEZEL },
    ...range(-45, 226, 30).map((deg) =>
      createLine(PALETTE.muted, getPolarPoint(center, 2.1, deg), getPolarPoint(center, 2.7, deg)),
    ),
    createLine(PALETTE.foreground, center, getPolarPoint(center, 2.1, needleDeg), 1.5),
    { points: createArc(center, 0.35), fill: PALETTE.accent },
  ];
}

function createAttitudeIndicator(center: ScenePoint): Shape[] {
  const [x, y] = center;
  const createRung = (color: string, fromCm: number, toCm: number, upCm: number, widthPx = 1) =>
    createLine(
      color,
      getPanelPoint(x + fromCm, y + upCm),
      getPanelPoint(x + toCm, y + upCm),
      widthPx,
    );
  return [
    { points: createArc(center, 5.8), ...BEZEL },
    { points: createArc(center, 5, 0, 180), fill: PALETTE.attitudeSky },
    { points: createArc(center, 5, 180, 360), fill: PALETTE.attitudeGround },
    ...[-3, -1.5, 1.5, 3].map((upCm) => createRung(PALETTE.subdued, -upCm / 2, upCm / 2, upCm)),
    createRung(PALETTE.warning, -3.6, -1, 0, 2),
    createRung(PALETTE.warning, 1, 3.6, 0, 2),
    { points: createArc(center, 0.3), fill: PALETTE.warning },
  ];
}

const STATUS_LAMPS = [PALETTE.success, PALETTE.success, PALETTE.hull, PALETTE.hull].map(
  (fill, index): Shape => {
    const x = -5.6 + 3 * index;
    return { points: createRectangle(getPanelPoint(x, -35), getPanelPoint(x + 2.2, -34)), fill };
  },
);

const TOGGLE_SWITCHES = range(-30, 31, 5).flatMap((xCm): Shape[] => {
  const center = getPanelPoint(xCm, -41);
  const tip = getPolarPoint(center, 1.4, xCm % 15 === 0 ? 270 : 90);
  return [{ points: createArc(center, 1), ...BEZEL }, createLine(PALETTE.muted, center, tip, 2.5)];
});

const GLARE_SHIELD_LIP = createTopEdge(65, -13, 42);
const GLARE_SHIELD_TOP = createStrip(PALETTE.screen, createTopEdge(92, -17, 40), GLARE_SHIELD_LIP);
const GLARE_SHIELD_FRONT = [
  createStrip(PALETTE.shadow, createTopEdge(PANEL_Z_CM, -15.5, 41), GLARE_SHIELD_LIP),
  createStrip(PALETTE.hull, createTopEdge(65, -13.3, 42), GLARE_SHIELD_LIP),
];

export const INSTRUMENT_PANEL: readonly Shape[] = [
  GLARE_SHIELD_TOP,
  createPolygon(
    PALETTE.panel,
    ...createTopEdge(PANEL_Z_CM, -14, 41),
    getPanelPoint(40, -46),
    getPanelPoint(-40, -46),
  ),
  ...createRadar(getPanelPoint(-24, -28)),
  ...createEngineDisplay(getPanelPoint(24, -28)),
  ...createAttitudeIndicator(getPanelPoint(0, -25.5)),
  ...createGauge(getPanelPoint(-10.6, -23), 40),
  ...createGauge(getPanelPoint(-10.6, -31), 150),
  ...createGauge(getPanelPoint(10.6, -23), 110),
  ...createGauge(getPanelPoint(10.6, -31), 180),
  ...STATUS_LAMPS,
  ...TOGGLE_SWITCHES,
  ...GLARE_SHIELD_FRONT,
];
