import { capitalize, clamp, round } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { LabelText } from '@/components/ui/text';
import { AXIS_COLORS, COLORS } from '@/constants/theme';
import { useLiveStats } from '@/hooks/use-focused-store';
import { formatNumber } from '@/lib/format';
import { AXES, type Axis, type Pose } from '@/lib/tracking/types';

import { LiveValue } from './live-value';

const BAR_HEIGHT_PT = 10;

/** `fullScale` is the value, in the axis's unit, that fills half the bar. */
const AXIS_DISPLAYS: Record<Axis, { field: keyof Pose; unit: string; fullScale: number }> = {
  yaw: { field: 'yawDeg', unit: '°', fullScale: 150 },
  pitch: { field: 'pitchDeg', unit: '°', fullScale: 90 },
  roll: { field: 'rollDeg', unit: '°', fullScale: 60 },
  x: { field: 'xCm', unit: ' cm', fullScale: 25 },
  y: { field: 'yCm', unit: ' cm', fullScale: 25 },
  z: { field: 'zCm', unit: ' cm', fullScale: 25 },
};

function AxisFill({ axis }: { axis: Axis }) {
  const { field, fullScale } = AXIS_DISPLAYS[axis];
  const percent = useLiveStats(({ stats }) =>
    round(50 * clamp((stats?.viewPose[field] ?? 0) / fullScale, -1, 1), 1),
  );
  return (
    <Rect
      x={`${50 + Math.min(0, percent)}%`}
      width={`${Math.abs(percent)}%`}
      height="100%"
      fill={AXIS_COLORS[axis]}
    />
  );
}

/** The pose that the PC receives, with each bar filling from its center. */
export function AxisBars() {
  return (
    <Card className="max-h-64 grow justify-around gap-[3px] py-2.5">
      {AXES.map((axis) => {
        const { field, unit } = AXIS_DISPLAYS[axis];
        return (
          <View key={axis} accessible className="flex-row items-center gap-2">
            <LabelText maxFontSizeMultiplier={1.2} className="w-12">
              {capitalize(axis)}
            </LabelText>
            <View aria-hidden className="flex-1 overflow-hidden rounded-full bg-control-border">
              <Svg width="100%" height={BAR_HEIGHT_PT}>
                <AxisFill axis={axis} />
                <Line x1="50%" x2="50%" y2="100%" stroke={COLORS.subdued} strokeWidth={1.5} />
              </Svg>
            </View>
            <LiveValue
              testID={`axis-${axis}`}
              className="min-w-[70px] text-right"
              formatValue={({ viewPose }) => formatNumber(viewPose[field], 1) + unit}
            />
          </View>
        );
      })}
    </Card>
  );
}
