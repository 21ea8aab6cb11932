import { useNavigation } from '@react-navigation/native';

import { isSessionRunning } from '@/lib/session/session-machine';

import { useAppContext, useAppStore } from './use-app-store';

export function useSessionControls() {
  const navigation = useNavigation();
  const { services, stores } = useAppContext();
  const isRunning = useAppStore('session', ({ status }) => isSessionRunning(status));
  const canStart = useAppStore('session', (session) => session.isFaceCameraSupported);

  /** Stops or starts the session. Without a target it opens Connection instead. */
  function toggleSession(): void {
    services.haptics.play('medium');
    const { start, stop } = stores.session.getState();
    if (isRunning) stop();
    else if (stores.target.getState().value) void start();
    else navigation.navigate('Tabs', { screen: 'Connection' });
  }

  return { isRunning, canStart, toggleSession };
}
