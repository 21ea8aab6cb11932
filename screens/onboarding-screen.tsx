import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { OwlMark } from '@/components/brand/owl-mark';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { COLUMN_CLASSES, ScrollColumn } from '@/components/layout/scroll-column';
import { OnboardingCard } from '@/components/onboarding/onboarding-card';
import { OnboardingProgress } from '@/components/onboarding/onboarding-progress';
import { ONBOARDING_STEPS } from '@/components/onboarding/onboarding-steps';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAppStore, useServices } from '@/hooks/use-app-store';

export function OnboardingScreen() {
  const navigation = useNavigation();
  const { cameraPermission } = useServices();
  const saveOnboardingFlag = useAppStore('onboarding', (onboarding) => onboarding.save);
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex];
  const isCameraStep = stepIndex === ONBOARDING_STEPS.length - 1;

  function finishOnboarding(): void {
    void saveOnboardingFlag(true);
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Connection' } }] });
  }

  /** Any answer continues: after a refusal, Start explains how to allow the camera. */
  function requestCamera(): void {
    cameraPermission.request().then(finishOnboarding, finishOnboarding);
  }

  return (
    <ScreenFrame isFullScreen>
      <View className={COLUMN_CLASSES}>
        <View className="min-h-14 flex-row items-center gap-2">
          <OwlMark sizePt={30} />
          <Text className="flex-1 font-bold text-heading">Owlturn</Text>
        </View>
        <OnboardingProgress stepIndex={stepIndex} stepCount={ONBOARDING_STEPS.length} />
      </View>
      <ScrollColumn key={stepIndex} contentContainerClassName="justify-center px-5 pt-4">
        {step && <OnboardingCard {...step} />}
      </ScrollColumn>
      <ScreenFooter className="gap-3">
        {stepIndex > 0 && (
          <IconButton
            label="Back"
            icon="chevron-left"
            className="h-14 w-14 rounded-card border border-card-border"
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
        <Button
          label={isCameraStep ? 'Continue' : 'Next'}
          size="large"
          className="flex-1"
          onPress={isCameraStep ? requestCamera : () => setStepIndex(stepIndex + 1)}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
