import { range } from 'es-toolkit';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';

export function OnboardingProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Setup"
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      aria-valuetext={`Step ${stepIndex + 1} of ${stepCount}`}
      className="flex-row gap-1.5"
    >
      {range(stepCount).map((index) => (
        <View
          key={index}
          className={mergeClasses(
            'h-1 flex-1 rounded-full',
            index <= stepIndex ? 'bg-accent' : 'bg-track',
          )}
        />
      ))}
    </View>
  );
}
