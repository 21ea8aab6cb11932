import { Badge } from '@/components/ui/badge';
import { useAppStore } from '@/hooks/use-app-store';
import { useLiveStats } from '@/hooks/use-focused-store';

import { getGainZone, type GainZone } from './gain-zones';

const NOT_TRACKING: GainZone = { label: 'Not tracking', tone: 'subdued' };

export function GainZoneBadge() {
  const params = useAppStore('tuning', (tuning) => tuning.effectiveParams);
  const zone = useLiveStats(({ stats }) =>
    stats?.isFaceDetected ? getGainZone(stats, params) : NOT_TRACKING,
  );
  return <Badge {...zone} />;
}
