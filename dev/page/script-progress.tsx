import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { SCRIPT_STEPS, type ScriptStep } from '@/dev/head/head-script';
import { useStandIns } from '@/dev/page/stand-in-context';

const POLL_INTERVAL_MS = 200;

const STEP_DETAILS: Record<ScriptStep, string> = {
  'Hold still': 'the app finds center',
  Aim: 'slow moves, low gain',
  Glance: 'quick turns, high gain',
  'Check behind': 'a 54° turn',
  Lean: 'position and roll',
};

function subscribeByPolling(onChange: () => void) {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function ScriptProgress() {
  const currentStep = useSyncExternalStore(subscribeByPolling, useStandIns().head.getScriptStep);
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1">
        {SCRIPT_STEPS.map((step) => (
          <View
            key={step}
            className={mergeClasses(
              'h-1 flex-1 rounded-full',
              step === currentStep ? 'bg-accent' : 'bg-track',
            )}
          />
        ))}
      </View>
      <Text testID="script-step" numberOfLines={1} className="text-secondary text-subdued">
        <Text className="font-bold text-secondary">{currentStep ?? 'Ready'}</Text>
        {` · ${currentStep ? STEP_DETAILS[currentStep] : 'plays after Start'}`}
      </Text>
    </View>
  );
}
