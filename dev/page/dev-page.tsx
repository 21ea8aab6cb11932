import type { ReactNode } from 'react';
import { View } from 'react-native';

export function DevPage({ children }: { children: ReactNode }) {
  return <View className="flex-1 bg-screen">{children}</View>;
}
