import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSwitch } from '@/dev/page/stand-in-context';

function StatusBar() {
  const isCameraOn = useSwitch('isCameraOn');
  const isWifiOff = useSwitch('isWifiOff');
  return (
    <View aria-hidden className="h-11 flex-row items-center px-3">
      <Text className="flex-1 text-center font-semibold text-control">9:41</Text>
      <View className="h-7 w-28 items-end justify-center rounded-full bg-black px-3">
        {isCameraOn && <View className="h-1.5 w-1.5 rounded-full bg-success" />}
      </View>
      <View className="flex-1 flex-row justify-center gap-1.5">
        <Icon name={isWifiOff ? 'wifi-off' : 'wifi'} color="foreground" sizePt={17} />
        <View className="rotate-90">
          <Icon name="battery" color="foreground" sizePt={18} />
        </View>
      </View>
    </View>
  );
}

interface PhoneFrameProps {
  /** When false, `children` fill the window. They keep their state when this changes. */
  isVisible: boolean;
  children: ReactNode;
}

/**
 * A 393×852 screen, where the window has room for it. In a smaller window it shrinks instead of
 * scaling, which keeps text sharp and gesture coordinates exact.
 */
export function PhoneFrame({ isVisible, children }: PhoneFrameProps) {
  return (
    <View
      className={
        isVisible
          ? 'h-full max-h-[868px] w-[36%] min-w-[336px] max-w-[409px] self-center overflow-hidden rounded-[52px] border-8 border-black bg-screen ring-2 ring-card-border'
          : 'flex-1'
      }
    >
      {isVisible && <StatusBar />}
      <View testID="phone-screen" className="flex-1 overflow-hidden">
        {children}
      </View>
      {isVisible && (
        <View className="h-5 items-center justify-center">
          <View className="h-1 w-32 rounded-full bg-subdued" />
        </View>
      )}
    </View>
  );
}
