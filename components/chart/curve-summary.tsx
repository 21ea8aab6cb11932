import { useMemo } from 'react';

import { Text, ValueText } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatAngle } from '@/lib/format';
import { simulateTurn } from '@/lib/tracking/simulate-turn';

const TURN_ANGLE_DEG = 30;
const SLOW_TURN = { angleDeg: TURN_ANGLE_DEG, durationS: 4 };
const QUICK_TURN = { angleDeg: TURN_ANGLE_DEG, durationS: 0.3 };
/** The simulation shares a thread with the send loop, so it waits for a pause in a drag. */
const SIMULATION_DEBOUNCE_MS = 100;

/** Says what the settings mean, by running two turns through the real pipeline. */
export function CurveSummary() {
  const params = useDebouncedValue(
    useAppStore('tuning', (tuning) => tuning.effectiveParams),
    SIMULATION_DEBOUNCE_MS,
  );
  const slowViewDeg = useMemo(() => simulateTurn(params, SLOW_TURN), [params]);
  const quickViewDeg = useMemo(() => simulateTurn(params, QUICK_TURN), [params]);

  return (
    <Text testID="curve-summary" className="text-center text-secondary text-subdued">
      A slow {formatAngle(TURN_ANGLE_DEG)} turn looks{' '}
      <ValueText className="text-secondary text-info">{formatAngle(slowViewDeg)}</ValueText> round.
      {'\n'}A quick one looks{' '}
      <ValueText className="text-secondary text-accent">{formatAngle(quickViewDeg)}</ValueText>.
    </Text>
  );
}
