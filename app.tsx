import './global.css';

import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Services } from '@/lib/services';

export function App({ services }: { services: Services }) {
  return (
    <View className="flex-1 items-center justify-center bg-screen">
      <Text>
        {services.faceSource.isSupported() ? 'Owlturn' : 'This device cannot track faces'}
      </Text>
    </View>
  );
}
