import { mergeClasses } from '@/components/ui/merge-classes';
import { ValueText } from '@/components/ui/text';
import { useLiveStats } from '@/hooks/use-focused-store';
import { NO_VALUE } from '@/lib/format';
import type { LiveStats } from '@/lib/session/live-stats-store';

interface LiveValueProps {
  /** Returns null while the value is unknown. */
  formatValue: (stats: LiveStats) => string | null;
  className?: string;
  testID?: string;
}

/** One number from the running session. It renders only when its text changes. */
export function LiveValue({ formatValue, className, testID }: LiveValueProps) {
  const text = useLiveStats(({ stats }) => stats && formatValue(stats));
  return (
    <ValueText
      testID={testID}
      numberOfLines={1}
      className={mergeClasses(className, text === null && 'text-muted')}
    >
      {text ?? NO_VALUE}
    </ValueText>
  );
}
