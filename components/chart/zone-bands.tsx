import { clamp } from 'es-toolkit';
import { G, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { GainCurveParams } from '@/lib/tracking/gain-curve';

import { SvgLabel } from '@/components/ui/svg-label';
import type { ChartScale } from './chart-scale';
import { GAIN_ZONES } from './gain-zones';

const MIN_LABEL_SPACING_PT = 42;

export function ZoneBands({ params, scale }: { params: GainCurveParams; scale: ChartScale }) {
  const { left, right, top, bottom } = scale;
  const lowX = scale.toX(params.speedLow);
  const highX = scale.toX(params.speedHigh);
  const aimLabelX = (left + lowX) / 2;
  const glanceLabelX = (highX + right) / 2;
  const blendLabelX = clamp(
    (lowX + highX) / 2,
    aimLabelX + MIN_LABEL_SPACING_PT,
    glanceLabelX - MIN_LABEL_SPACING_PT,
  );
  const bands = [
    { ...GAIN_ZONES.aim, startX: left, endX: lowX, labelX: aimLabelX, opacity: 0.12 },
    { ...GAIN_ZONES.blend, startX: lowX, endX: highX, labelX: blendLabelX, opacity: 0.02 },
    { ...GAIN_ZONES.glance, startX: highX, endX: right, labelX: glanceLabelX, opacity: 0.1 },
  ];

  return bands.map(({ label, tone, startX, endX, labelX, opacity }) => (
    <G key={label}>
      <Rect
        x={startX}
        y={top}
        width={endX - startX}
        height={bottom - top}
        fill={COLORS[tone]}
        fillOpacity={opacity}
      />
      <SvgLabel x={labelX} y={top - 6} fill={COLORS[tone]}>
        {label}
      </SvgLabel>
    </G>
  ));
}
