import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { useAppStore } from '@/hooks/use-app-store';
import type { PersistenceState } from '@/lib/storage/persistent-store';
import { findParamConflicts } from '@/lib/tracking/params';

const BADGES: Record<PersistenceState['saveStatus'], BadgeProps> = {
  saved: { label: 'Saved', tone: 'success', icon: 'check' },
  pending: { label: 'Saving…', tone: 'subdued' },
  failed: { label: 'Not saved', tone: 'error', icon: 'alert-circle' },
};

export function SaveBadge() {
  const saveStatus = useAppStore('presetLibrary', (library) => library.saveStatus);
  const hasConflict = useAppStore(
    'tuning',
    ({ draftParams }) => findParamConflicts(draftParams).length > 0,
  );
  return (
    <View role="status" testID="save-status">
      <Badge {...BADGES[hasConflict ? 'failed' : saveStatus]} />
    </View>
  );
}
