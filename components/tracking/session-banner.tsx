import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/shallow';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAppStore, useServices } from '@/hooks/use-app-store';
import { useLiveStats } from '@/hooks/use-focused-store';

import { describeSession } from './session-notices';

export function SessionBanner() {
  const navigation = useNavigation();
  const { links } = useServices();
  const { status, isFaceCameraSupported, stop } = useAppStore('session', (session) => session);
  const hasTarget = useAppStore('target', ({ value }) => value !== null);
  const isWifi = useAppStore('network', ({ network }) => network.isWifi);
  const { action, ...content } = useLiveStats(
    useShallow(({ stats }) =>
      describeSession({ status, isFaceCameraSupported, hasTarget, isWifi, stats }),
    ),
  );

  const lastError = useLiveStats(({ stats }) => stats?.lastError ?? null);

  const buttons = {
    openSettings: { label: 'Open Settings', onPress: () => void links.openSettings() },
    openConnection: {
      label: 'Set up the connection',
      onPress: () => navigation.navigate('Tabs', { screen: 'Connection' }),
    },
    stop: { label: 'End and center the game view', onPress: stop },
  };

  return (
    <Notice testID="session-banner" {...content}>
      {action && <Button variant="secondary" size="small" {...buttons[action]} />}
      {lastError !== null && (
        <Text className="text-center text-caption text-muted">Last error: {lastError}</Text>
      )}
    </Notice>
  );
}
