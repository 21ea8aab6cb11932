import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StorageNotice } from '@/components/app/storage-notice';
import { Text } from '@/components/ui/text';

interface ScreenHeaderProps {
  title: string;
  subtitle: string;
  /** A control to the right of the title. */
  children?: ReactNode;
}

/** A tab's title, followed by any storage problem so that every tab shows it. */
export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps) {
  return (
    <View className="gap-3 pt-2">
      <View>
        <View className="min-h-11 flex-row items-center justify-between gap-3">
          <Text role="heading" className="font-bold text-title">
            {title}
          </Text>
          {children}
        </View>
        <Text numberOfLines={2} className="text-muted">
          {subtitle}
        </Text>
      </View>
      <StorageNotice />
    </View>
  );
}
