import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { MIN_TOUCH_TARGET_PT } from '@/constants/theme';
import { useAppStore, useIsPro, useServices } from '@/hooks/use-app-store';

import type { ChartScale } from './chart-scale';
import { CORNERS, moveCorner, type CornerName, type CornerParams } from './curve-corners';

const TARGET_RADIUS_PT = MIN_TOUCH_TARGET_PT / 2;
/** A free player's drag counts as sideways beyond this distance. */
const SIDEWAYS_THRESHOLD_PT = 24;

interface CornerHandleProps {
  cornerName: CornerName;
  params: CornerParams;
  scale: ChartScale;
  onDraggingChange: (isDragging: boolean) => void;
  onLockedDrag: () => void;
}

/** Hidden from screen readers, which use the sliders for the same parameters. */
export function CornerHandle({
  cornerName,
  params,
  scale,
  onDraggingChange,
  onLockedDrag,
}: CornerHandleProps) {
  const { haptics } = useServices();
  const isPro = useIsPro();
  const editParams = useAppStore('tuning', (tuning) => tuning.editParams);
  /** The corner's position and the pointer's window position when the drag began. */
  const [origin, setOrigin] = useState<{
    x: number;
    y: number;
    absoluteX: number;
    absoluteY: number;
  } | null>(null);

  const x = scale.toX(params[CORNERS[cornerName].speedName]);
  const y = scale.toY(params[CORNERS[cornerName].gainName]);
  // Close corners push their touch targets apart, so that neither covers the other.
  const middleX = scale.toX((params.speedLow + params.speedHigh) / 2);
  const targetX =
    cornerName === 'aim'
      ? Math.min(x, middleX - TARGET_RADIUS_PT)
      : Math.max(x, middleX + TARGET_RADIUS_PT);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      haptics.play('light');
      setOrigin({ x, y, absoluteX, absoluteY });
      onDraggingChange(true);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!origin) return;
      const offsetX = absoluteX - origin.absoluteX;
      const offsetY = absoluteY - origin.absoluteY;
      if (!isPro && Math.abs(offsetX) > Math.max(SIDEWAYS_THRESHOLD_PT, Math.abs(offsetY)))
        onLockedDrag();
      editParams(
        moveCorner(params, cornerName, {
          speedDegPerS: scale.toSpeed(origin.x + offsetX),
          gain: scale.toGain(origin.y + offsetY),
        }),
      );
    })
    .onFinalize(() => {
      setOrigin(null);
      onDraggingChange(false);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID={`${cornerName}-handle`}
        className="absolute h-11 w-11 cursor-pointer"
        style={{ left: targetX - TARGET_RADIUS_PT, top: y - TARGET_RADIUS_PT }}
      >
        <View
          className={mergeClasses(
            'h-11 w-11 items-center justify-center rounded-full',
            origin && 'bg-accent/25',
          )}
          style={{ left: x - targetX, pointerEvents: 'none' }}
        >
          <View className="h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card bg-accent">
            <Icon
              name={isPro ? 'arrow-all' : 'unfold-more-horizontal'}
              color="on-accent"
              sizePt={14}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
