import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

interface SectionProps {
  title: string;
  /** A control or badge to the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A card with its title above it. */
export function Section({ title, accessory, children }: SectionProps) {
  return (
    <View role="group" aria-label={title}>
      <View className="min-h-11 flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} className="shrink font-bold text-section">
          {title}
        </Text>
        {accessory}
      </View>
      <Card className="gap-4">{children}</Card>
    </View>
  );
}
