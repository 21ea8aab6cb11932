import { range } from 'es-toolkit';
import { memo } from 'react';
import { G, Line } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { formatSpeed } from '@/lib/format';

import { SvgLabel } from '@/components/ui/svg-label';
import { GAIN_TICKS, type ChartScale } from './chart-scale';

export const ChartAxes = memo(function ChartAxes({ scale }: { scale: ChartScale }) {
  const { left, right, bottom, maxDegPerS, tickStepDegPerS, toX, toY } = scale;
  return (
    <>
      {GAIN_TICKS.map((gain) => (
        <G key={gain}>
          <Line
            x1={left}
            x2={right}
            y1={toY(gain)}
            y2={toY(gain)}
            stroke={COLORS['card-border']}
            strokeWidth={gain === 0 ? 1 : 0.75}
            strokeDasharray={gain === 0 ? undefined : '3 3'}
          />
          <SvgLabel x={left - 10} y={toY(gain) + 4} textAnchor="end">{`${gain}×`}</SvgLabel>
        </G>
      ))}
      {range(0, maxDegPerS + 1, tickStepDegPerS).map((speedDegPerS) => (
        <SvgLabel key={speedDegPerS} x={toX(speedDegPerS)} y={bottom + 17}>
          {speedDegPerS === maxDegPerS ? formatSpeed(speedDegPerS) : String(speedDegPerS)}
        </SvgLabel>
      ))}
    </>
  );
});
