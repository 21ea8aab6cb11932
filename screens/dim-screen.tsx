import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';

import { ScreenFrame } from '@/components/layout/screen-frame';
import { RecenterArea } from '@/components/tracking/recenter-area';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSessionControls } from '@/hooks/use-session-controls';

/** A black screen that draws nothing live. It closes when the session stops running. */
export function DimScreen() {
  const navigation = useNavigation();
  const { isRunning } = useSessionControls();

  useEffect(() => {
    if (!isRunning) navigation.goBack();
  }, [isRunning, navigation]);

  return (
    <ScreenFrame isFullScreen className="bg-black">
      <StatusBar hidden />
      <RecenterArea className="flex-1 items-center p-6">
        <View className="flex-1 items-center justify-center gap-2">
          <Icon name="weather-night" color="faint" sizePt={32} />
          <Text className="text-center text-secondary text-muted">
            Double tap anywhere to recenter
          </Text>
        </View>
        <Button
          label="Wake screen"
          variant="quiet"
          className="px-6"
          onPress={() => navigation.goBack()}
        />
      </RecenterArea>
    </ScreenFrame>
  );
}
