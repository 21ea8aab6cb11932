import { range } from 'es-toolkit';

import { COLORS, RADII_PT } from '@/constants/theme';
import { interpolate } from '@/lib/tracking/math';

export type Point = [x: number, y: number];

interface PlotAxis {
  label: string;
  min: number;
  max: number;
  tickStep: number;
}

interface PlotLine {
  label: string;
  color: string;
  points: Point[];
  isDashed?: boolean;
}

/** Text is written into the SVG as it is, so it must not contain markup characters. */
export interface Plot {
  title: string;
  xAxis: PlotAxis;
  yAxis: PlotAxis;
  lines: PlotLine[];
}

const WIDTH = 720;
const HEIGHT = 320;
const AREA = { left: 68, right: WIDTH - 28, top: 80, bottom: HEIGHT - 56 };

function listTicks({ min, max, tickStep }: PlotAxis): number[] {
  return range(Math.ceil(min / tickStep - 1e-9), Math.floor(max / tickStep + 1e-9) + 1).map(
    (index) => Number((index * tickStep).toFixed(3)),
  );
}

function projectValue(value: number, { min, max }: PlotAxis, start: number, end: number): string {
  return interpolate(start, end, (value - min) / (max - min)).toFixed(1);
}

function formatStroke({ color, isDashed }: PlotLine): string {
  return `stroke="${color}" stroke-width="2"${isDashed ? ' stroke-dasharray="5 4"' : ''}`;
}

/** Returns a line chart as an SVG document, styled like the app's cards. */
export function renderPlot({ title, xAxis, yAxis, lines }: Plot): string {
  const projectX = (value: number) => projectValue(value, xAxis, AREA.left, AREA.right);
  const projectY = (value: number) => projectValue(value, yAxis, AREA.bottom, AREA.top);

  const legend = lines.map((line, index) => {
    const x = Math.round(interpolate(AREA.left, AREA.right, index / lines.length));
    return `<path d="M${x} 56h16" ${formatStroke(line)}/><text x="${x + 24}" y="60" fill="${COLORS.subdued}">${line.label}</text>`;
  });
  const grid = listTicks(yAxis).map(
    (tick) =>
      `<path d="M${AREA.left} ${projectY(tick)}H${AREA.right}" stroke="${COLORS['card-border']}" stroke-dasharray="3 3"/>` +
      `<text x="${AREA.left - 8}" y="${projectY(tick)}" dy="4" text-anchor="end">${tick}</text>`,
  );
  const xLabels = listTicks(xAxis).map(
    (tick) =>
      `<text x="${projectX(tick)}" y="${AREA.bottom + 20}" text-anchor="middle">${tick}</text>`,
  );
  const curves = lines.map((line) => {
    const points = line.points
      .filter(([x]) => x >= xAxis.min && x <= xAxis.max)
      .map(([x, y]) => `${projectX(x)},${projectY(y)}`);
    return `<polyline points="${points.join(' ')}" fill="none" stroke-linejoin="round" ${formatStroke(line)}/>`;
  });

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" font-family="Inter, system-ui, sans-serif" font-size="12" fill="${COLORS.muted}">`,
    `<title>${title}</title>`,
    `<rect width="${WIDTH}" height="${HEIGHT}" rx="${RADII_PT.card}" fill="${COLORS.card}"/>`,
    `<text x="${AREA.left}" y="32" font-size="16" font-weight="700" fill="${COLORS.foreground}">${title}</text>`,
    `<text x="${(AREA.left + AREA.right) / 2}" y="${HEIGHT - 14}" text-anchor="middle">${xAxis.label}</text>`,
    `<text transform="translate(24 ${(AREA.top + AREA.bottom) / 2}) rotate(-90)" text-anchor="middle">${yAxis.label}</text>`,
    ...legend,
    ...grid,
    ...xLabels,
    ...curves,
    '</svg>\n',
  ].join('\n');
}
