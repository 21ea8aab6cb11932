import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useLiveStats } from '@/hooks/use-focused-store';

import { createLinePath, type ChartScale } from './chart-scale';
import { computeSpeedHistogram } from './speed-histogram';

/** The tallest bin's height on the gain axis: just under the default curve. */
const PEAK_GAIN = 0.9;

export const HistogramArea = memo(function HistogramArea({ scale }: { scale: ChartScale }) {
  const history = useLiveStats((state) => state.speedHistory);
  const path = useMemo(() => {
    const { left, right, bottom, maxDegPerS, toY } = scale;
    const outline = computeSpeedHistogram(history, maxDegPerS).map(
      (height, index, { length }) =>
        [left + ((right - left) * index) / (length - 1), toY(height * PEAK_GAIN)] as const,
    );
    return createLinePath([[left, bottom], ...outline, [right, bottom]]);
  }, [history, scale]);

  return <Path testID="speed-histogram" d={path} fill={COLORS.history} fillOpacity={0.45} />;
});
