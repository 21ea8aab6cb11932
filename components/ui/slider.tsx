import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { snapToRange } from '@/lib/presets/snap-to-range';
import type { NumericRange } from '@/lib/tracking/params';

import { IconButton } from './icon-button';

/** A drag moves the thumb or scrolls the page, whichever direction first passes its threshold. */
const HORIZONTAL_THRESHOLD_PT = 4;
const VERTICAL_THRESHOLD_PT = 10;

interface SliderProps {
  label: string;
  range: NumericRange;
  value: number;
  /** `value` with its unit, for screen readers. */
  valueText: string;
  /** Marked with a dot on the track. */
  defaultValue: number;
  onChange: (value: number) => void;
}

export function Slider({ label, range, value, valueText, defaultValue, onChange }: SliderProps) {
  const { min, max, step } = range;
  const { widthPt, onLayout } = useLayoutSize();
  const toStepIndex = (stop: number) => Math.round((stop - min) / step);
  const toPercent = (stop: number) => `${(100 * (stop - min)) / (max - min)}%` as const;

  function changeValue(requestedValue: number): void {
    const snappedValue = snapToRange(requestedValue, range);
    if (snappedValue !== value) onChange(snappedValue);
  }

  function handleKeyDown(event: { key: string; preventDefault: () => void }): void {
    const requestedValue = {
      ArrowLeft: value - step,
      ArrowDown: value - step,
      ArrowRight: value + step,
      ArrowUp: value + step,
      Home: min,
      End: max,
    }[event.key];
    if (requestedValue === undefined) return;
    event.preventDefault();
    changeValue(requestedValue);
  }

  const moveThumb = ({ x }: { x: number }) => changeValue(min + (x / widthPt) * (max - min));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-HORIZONTAL_THRESHOLD_PT, HORIZONTAL_THRESHOLD_PT])
      .failOffsetY([-VERTICAL_THRESHOLD_PT, VERTICAL_THRESHOLD_PT])
      .onStart(moveThumb)
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).maxDistance(VERTICAL_THRESHOLD_PT).onStart(moveThumb),
  );

  return (
    <View className="flex-row items-center gap-4">
      <IconButton
        label={`Decrease ${label}`}
        icon="minus"
        disabled={value <= min}
        onPress={() => changeValue(value - step)}
        className="bg-inset"
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={label}
          // iOS accepts only integers here, so these count steps; screen readers speak `valueText`.
          aria-valuemin={0}
          aria-valuemax={toStepIndex(max)}
          aria-valuenow={toStepIndex(value)}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
          }
          onKeyDown={handleKeyDown}
          onLayout={onLayout}
          className="h-11 flex-1 cursor-pointer justify-center rounded-badge"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-track">
            <View className="h-full bg-accent/70" style={{ width: toPercent(value) }} />
          </View>
          <View
            className="absolute -ml-[3px] h-1.5 w-1.5 rounded-full bg-foreground"
            style={{ left: toPercent(defaultValue) }}
          />
          <View
            className="absolute -ml-[3px] h-7 w-1.5 rounded-full bg-accent"
            style={{ left: toPercent(value) }}
          />
        </View>
      </GestureDetector>
      <IconButton
        label={`Increase ${label}`}
        icon="plus"
        disabled={value >= max}
        onPress={() => changeValue(value + step)}
        className="bg-inset"
      />
    </View>
  );
}
