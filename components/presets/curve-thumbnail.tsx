import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createChartScale, createCurvePath, selectSpeedAxis } from '@/components/chart/chart-scale';
import { COLORS, type ColorName } from '@/constants/theme';
import type { GainCurveParams } from '@/lib/tracking/gain-curve';

const BOUNDS = { left: 0, top: 2, right: 60, bottom: 44 };

export function CurveThumbnail({ params, color }: { params: GainCurveParams; color: ColorName }) {
  const path = createCurvePath(params, createChartScale(BOUNDS, selectSpeedAxis(params.speedHigh)));
  return (
    <View aria-hidden className="overflow-hidden rounded-chip bg-screen">
      <Svg width={BOUNDS.right} height={BOUNDS.bottom}>
        <Path d={`${path}V${BOUNDS.bottom}H0Z`} fill={COLORS[color]} fillOpacity={0.15} />
        <Path d={path} fill="none" stroke={COLORS[color]} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
