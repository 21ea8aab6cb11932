import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CurveSummary } from '@/components/chart/curve-summary';
import { GainChart } from '@/components/chart/gain-chart';
import { GainZoneBadge } from '@/components/chart/gain-zone-badge';
import { LiveValue } from '@/components/tracking/live-value';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { useAppStore } from '@/hooks/use-app-store';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useSessionControls } from '@/hooks/use-session-controls';
import { useTimedFlag } from '@/hooks/use-timed-flag';
import { formatGain, formatSpeed } from '@/lib/format';

import { SaveBadge } from './save-badge';

const LOCK_HINT_DURATION_MS = 4000;
const PROBLEM_LABELS = {
  needsPermission: 'Camera access needed',
  netError: 'Can’t send to your PC',
};

/** The live speed and gain, or else the way to get them. */
function SessionReadout() {
  const navigation = useNavigation();
  const { isRunning, canStart, toggleSession } = useSessionControls();
  const status = useAppStore('session', (session) => session.status);
  const buttonProps = { variant: 'plain', size: 'small', className: 'shrink px-0' } as const;

  if (status === 'needsPermission' || status === 'netError') {
    const openTracking = () => navigation.navigate('Tabs', { screen: 'Tracking' });
    return (
      <Button {...buttonProps} label={PROBLEM_LABELS[status]} icon="alert" onPress={openTracking} />
    );
  }
  if (!isRunning) {
    return (
      <Button
        {...buttonProps}
        label="Start tracking to try it"
        icon="play-circle"
        disabled={!canStart}
        onPress={toggleSession}
      />
    );
  }
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <View accessible className="min-w-14">
        <LiveValue
          testID="chart-gain"
          className="text-heading"
          formatValue={({ gain }) => formatGain(gain)}
        />
        <LiveValue
          className="font-semibold text-label text-warning"
          formatValue={({ speedDegPerS }) => `at ${formatSpeed(speedDegPerS)}`}
        />
      </View>
      <GainZoneBadge />
    </View>
  );
}

/** `className` gives the card its height; the chart takes what the text leaves. */
export function ChartCard({ className }: { className: string }) {
  const navigation = useNavigation();
  const { widthPt, heightPt, onLayout } = useLayoutSize();
  const [isLockHintShown, showLockHint] = useTimedFlag(LOCK_HINT_DURATION_MS);

  return (
    <Card testID="chart-card" className={mergeClasses('px-0 py-1', className)}>
      <View className="min-h-11 flex-row items-center justify-between gap-2 px-3">
        <SessionReadout />
        <SaveBadge />
      </View>
      <View onLayout={onLayout} className="z-10 flex-1">
        {widthPt > 0 && (
          <GainChart widthPt={widthPt} heightPt={heightPt} onLockedDrag={showLockHint} />
        )}
      </View>
      <View className="min-h-11 justify-center px-3">
        {isLockHintShown ? (
          <Button
            label="Unlock Pro to drag sideways"
            icon="lock"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Unlock')}
          />
        ) : (
          <CurveSummary />
        )}
      </View>
    </Card>
  );
}
