import { useNavigation } from '@react-navigation/native';

import { ScreenFooter } from '@/components/layout/screen-footer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-app-store';
import { useSessionControls } from '@/hooks/use-session-controls';
import { COUNTDOWN_S } from '@/lib/session/center-countdown';

const START_BUTTON = { label: 'Start', icon: 'play', variant: 'primary' } as const;
const STOP_BUTTON = { label: 'Stop', icon: 'stop', variant: 'destructive' } as const;

export function SessionButtons() {
  const navigation = useNavigation();
  const { isRunning, canStart, toggleSession } = useSessionControls();
  const recenter = useAppStore('session', (session) => session.recenter);
  const startCountdown = useAppStore('session', (session) => session.startCountdown);

  return (
    <ScreenFooter>
      <Button
        {...(isRunning ? STOP_BUTTON : START_BUTTON)}
        disabled={!canStart}
        onPress={toggleSession}
        className="flex-[5]"
      />
      <Button
        label="Recenter"
        icon="crosshairs-gps"
        variant={isRunning ? 'primary' : 'secondary'}
        accessibilityHint={`Press and hold for a ${COUNTDOWN_S} second countdown.`}
        disabled={!isRunning}
        onPress={recenter}
        onLongPress={startCountdown}
        className="flex-[6]"
      />
      <IconButton
        label="Dim the screen"
        icon="weather-night"
        disabled={!isRunning}
        onPress={() => navigation.navigate('Dim')}
        className="h-12 w-12 rounded-button border border-control-border bg-card"
      />
    </ScreenFooter>
  );
}
