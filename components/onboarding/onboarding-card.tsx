import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';

import type { OnboardingStep } from './onboarding-steps';

const FADE_DURATION_MS = 200;

/** The illustration sits above the text, or beside it where both fit. */
export function OnboardingCard({ Illustration, title, body, hint }: OnboardingStep) {
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
      <View className="flex-row flex-wrap items-center justify-center gap-x-8 gap-y-5">
        <View aria-hidden className="grow basis-60">
          <View className="aspect-[16/11] w-full">
            <Illustration />
          </View>
        </View>
        <View className="min-h-40 grow basis-64 gap-3">
          <Text role="heading" className="text-center font-bold text-hero">
            {title}
          </Text>
          <Text className="text-center text-control leading-[22px] text-subdued">{body}</Text>
          <View className="rounded-badge bg-card px-3 py-2.5">
            <Text className="text-center text-secondary text-muted">{hint}</Text>
          </View>
        </View>
      </View>
    </Animated.View>
  );
}
