import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-store';
import { formatGain, formatNumber } from '@/lib/format';
import type { TuningParams } from '@/lib/tracking/params';

import { ChartAxes } from './chart-axes';
import { createChartScale, createCurvePath, selectSpeedAxis, type SpeedAxis } from './chart-scale';
import { CornerHandle } from './corner-handle';
import { HistogramArea } from './histogram-area';
import { SpeedMarker } from './speed-marker';
import { ZoneBands } from './zone-bands';

const INSETS_PT = { left: 38, top: 20, right: 26, bottom: 24 };

function describeCurve(params: TuningParams): string {
  const focusSentence = params.eyeFocusEnabled
    ? ` While your eyes are focused, gain is ${formatNumber(100 * params.eyeFocusGainScale)}% of that.`
    : '';
  return (
    `Gain curve. Gain is ${formatGain(params.gainMin)} below a head speed of ${formatNumber(params.speedLow)} degrees a second, ` +
    `and blends to ${formatGain(params.gainMax)} at ${formatNumber(params.speedHigh)} degrees a second.${focusSentence}`
  );
}

interface GainChartProps {
  widthPt: number;
  heightPt: number;
  /** A free player dragged a handle sideways. */
  onLockedDrag: () => void;
}

/** Gain against head speed, for the parameters in effect. */
export function GainChart({ widthPt, heightPt, onLockedDrag }: GainChartProps) {
  const params = useAppStore('tuning', (tuning) => tuning.effectiveParams);
  /** Set during a drag, so that the axis does not rescale under the finger. */
  const [frozenAxis, setFrozenAxis] = useState<SpeedAxis | null>(null);
  const axis = frozenAxis ?? selectSpeedAxis(params.speedHigh);
  const scale = useMemo(
    () =>
      createChartScale(
        { ...INSETS_PT, right: widthPt - INSETS_PT.right, bottom: heightPt - INSETS_PT.bottom },
        axis,
      ),
    [widthPt, heightPt, axis],
  );
  const handleProps = {
    params,
    scale,
    onLockedDrag,
    onDraggingChange: (isDragging: boolean) => setFrozenAxis(isDragging ? axis : null),
  };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeCurve(params)}
        className="absolute select-none"
      >
        <Svg width={widthPt} height={heightPt}>
          <ZoneBands params={params} scale={scale} />
          <ChartAxes scale={scale} />
          <HistogramArea scale={scale} />
          {params.eyeFocusEnabled && (
            <Path
              testID="focused-curve"
              d={createCurvePath(params, scale, params.eyeFocusGainScale)}
              fill="none"
              stroke={COLORS.subdued}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          )}
          <Path
            d={createCurvePath(params, scale)}
            fill="none"
            stroke={COLORS.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <SpeedMarker scale={scale} />
        </Svg>
      </View>
      <CornerHandle cornerName="aim" {...handleProps} />
      <CornerHandle cornerName="glance" {...handleProps} />
    </>
  );
}
