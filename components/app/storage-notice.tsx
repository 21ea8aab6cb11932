import { Button } from '@/components/ui/button';
import { Notice, type NoticeContent } from '@/components/ui/notice';
import { useAppStore } from '@/hooks/use-app-store';
import type { StoredSubject } from '@/lib/app-stores';
import type { StorageProblem } from '@/lib/storage/storage-health-store';

const SUBJECT_NAMES: Record<StoredSubject, string> = {
  presetLibrary: 'presets',
  target: 'PC address',
  entitlement: 'Pro status',
  center: 'center position',
  onboarding: 'setup progress',
};

const NOTICES: Record<StorageProblem, (subjects: string) => NoticeContent> = {
  saveFailed: (subjects) => ({
    tone: 'error',
    symbol: 'content-save-alert',
    title: 'Couldn’t save',
    detail: `Changes to your ${subjects} last only until Owlturn closes. Free up storage and try again.`,
  }),
  unreadable: (subjects) => ({
    tone: 'warning',
    symbol: 'database-alert',
    title: 'Couldn’t read saved data',
    detail: `Owlturn is using defaults for your ${subjects}. Nothing was deleted: reopen the app to try again.`,
  }),
  damaged: (subjects) => ({
    tone: 'warning',
    symbol: 'database-alert',
    title: 'Some saved data was damaged',
    detail: `Check your ${subjects}. Owlturn kept what it could read, and used defaults for the rest.`,
  }),
};

export function StorageNotice() {
  const report = useAppStore('storageHealth', (health) => health.report);
  const flushAll = useAppStore('storageHealth', (health) => health.flushAll);
  const dismissLoadProblems = useAppStore('storageHealth', (health) => health.dismissLoadProblems);
  if (!report) return null;

  const subjects = report.subjects
    .map((subject) => SUBJECT_NAMES[subject])
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
  return (
    <Notice {...NOTICES[report.problem](subjects)}>
      {report.problem === 'saveFailed' ? (
        <Button
          label="Try again"
          variant="secondary"
          size="small"
          onPress={() => void flushAll()}
        />
      ) : (
        <Button label="Got it" variant="secondary" size="small" onPress={dismissLoadProblems} />
      )}
    </Notice>
  );
}
