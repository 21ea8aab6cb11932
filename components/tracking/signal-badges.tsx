import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { LabelText } from '@/components/ui/text';
import { useLiveStats } from '@/hooks/use-focused-store';
import { NO_VALUE } from '@/lib/format';
import { assessConfidence } from '@/lib/session/confidence';
import type { LiveStats } from '@/lib/session/live-stats-store';

const BADGES = {
  unknown: { label: NO_VALUE },
  faceDetected: { label: 'Detected', tone: 'success' },
  faceMissing: { label: 'Not seen', tone: 'warning' },
  good: { label: 'Good', tone: 'success', icon: 'signal-cellular-3' },
  fair: { label: 'Fair', tone: 'warning', icon: 'signal-cellular-2' },
  poor: { label: 'Poor', tone: 'error', icon: 'signal-cellular-1' },
  eyesFocused: { label: 'Focused', tone: 'accent' },
  eyesFree: { label: 'Free' },
} satisfies Record<string, BadgeProps>;

interface SignalBadgeProps {
  label: string;
  selectBadge: (stats: LiveStats) => keyof typeof BADGES;
}

function SignalBadge({ label, selectBadge }: SignalBadgeProps) {
  const badge = useLiveStats(({ stats }) => BADGES[stats ? selectBadge(stats) : 'unknown']);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${badge.label}`}
      className="flex-1 items-center gap-1.5"
    >
      <LabelText numberOfLines={1}>{label}</LabelText>
      <Badge {...badge} />
    </View>
  );
}

function selectConfidenceBadge({ isFaceDetected, rates }: LiveStats) {
  if (!rates) return 'unknown';
  return isFaceDetected ? assessConfidence(rates).level : 'poor';
}

function selectEyeBadge({ isFaceDetected, isEyeFocused }: LiveStats) {
  if (!isFaceDetected) return 'unknown';
  return isEyeFocused ? 'eyesFocused' : 'eyesFree';
}

export function SignalBadges() {
  return (
    <View className="flex-row border-t border-control-border px-1 py-2.5">
      <SignalBadge
        label="Face"
        selectBadge={({ isFaceDetected }) => (isFaceDetected ? 'faceDetected' : 'faceMissing')}
      />
      <SignalBadge label="Confidence" selectBadge={selectConfidenceBadge} />
      <SignalBadge label="Eyes" selectBadge={selectEyeBadge} />
    </View>
  );
}
