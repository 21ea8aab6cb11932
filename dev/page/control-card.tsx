import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { CardTitle } from '@/dev/page/card-title';

interface ControlCardProps {
  icon: IconName;
  title: string;
  /** Shown opposite the title. */
  accessory: ReactNode;
  className: string;
  children: ReactNode;
}

export function ControlCard({ icon, title, accessory, className, children }: ControlCardProps) {
  return (
    <Card
      role="region"
      aria-label={title}
      className={mergeClasses('shrink grow gap-2 p-3', className)}
    >
      <View className="flex-row items-center justify-between">
        <CardTitle icon={icon} title={title} />
        {accessory}
      </View>
      {children}
    </Card>
  );
}
