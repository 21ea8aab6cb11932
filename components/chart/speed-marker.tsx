import { memo } from 'react';
import { Circle, Line } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useLiveStats } from '@/hooks/use-focused-store';

import type { ChartScale } from './chart-scale';

const TRAIL_SAMPLE_COUNT = 8;

/** The head's current speed and gain, with a fading trail of about half a second. */
export const SpeedMarker = memo(function SpeedMarker({ scale }: { scale: ChartScale }) {
  const { stats, speedHistory } = useLiveStats((state) => state);
  if (!stats?.isFaceDetected) return null;

  const x = scale.toX(stats.speedDegPerS);
  const y = scale.toY(stats.gain);
  return (
    <>
      {speedHistory.slice(-TRAIL_SAMPLE_COUNT - 1, -1).map(({ speedDegPerS, gain }, index) => (
        <Circle
          key={index}
          cx={scale.toX(speedDegPerS)}
          cy={scale.toY(gain)}
          r={2.5 + (2 * index) / TRAIL_SAMPLE_COUNT}
          fill={COLORS.warning}
          fillOpacity={(0.7 * (index + 1)) / TRAIL_SAMPLE_COUNT}
        />
      ))}
      <Line
        x1={x}
        x2={x}
        y1={scale.bottom}
        y2={y}
        stroke={COLORS.warning}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Circle
        testID="speed-marker"
        cx={x}
        cy={y}
        r={6}
        fill={COLORS.warning}
        stroke={COLORS.card}
        strokeWidth={1.5}
      />
    </>
  );
});
