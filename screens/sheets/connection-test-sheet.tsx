import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { TestNotice } from '@/components/connection/test-notice';
import { NO_MOVEMENT_CAUSES } from '@/components/help/help-content';
import { CloseButton } from '@/components/layout/close-button';
import { Sheet, SheetColumn } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { InfoRows } from '@/components/ui/info-row';
import { useAppStore } from '@/hooks/use-app-store';
import { useSaveTarget } from '@/hooks/use-save-target';
import type { ConnectionTest } from '@/lib/connection/connection-test-store';
import type { TargetSettings } from '@/lib/connection/target';
import type { TestPatternName } from '@/lib/connection/test-patterns';

function getNextStep(test: ConnectionTest | null): {
  label: string;
  patternName: TestPatternName;
  isBusy?: boolean;
} {
  if (!test) return { label: 'Run the test', patternName: 'zeroPoses' };
  if (test.phase === 'sent') return { label: 'Send a sweep', patternName: 'sweep' };
  if (test.phase === 'failed') return { label: 'Try again', patternName: test.patternName };
  return { label: 'Testing', patternName: test.patternName, isBusy: true };
}

export function ConnectionTestSheet({
  route: { params: target },
}: StaticScreenProps<TargetSettings>) {
  const { test, runTest, clearTest } = useAppStore('connectionTest', (state) => state);
  const saveTarget = useSaveTarget();
  /** The sweep that the player reported as not seen on the PC. */
  const [unseenSweep, setUnseenSweep] = useState<ConnectionTest>();
  useEffect(() => clearTest, [clearTest]);

  const showsCauses = test === unseenSweep;
  const awaitsAnswer = test?.patternName === 'sweep' && test.phase === 'sent' && !showsCauses;
  const { patternName, ...nextStep } = getNextStep(test);

  const footer = awaitsAnswer ? (
    <>
      <Button
        label="Nothing moved"
        variant="secondary"
        className="flex-1 px-1"
        onPress={() => setUnseenSweep(test)}
      />
      <Button label="Yes, save" className="flex-1" onPress={() => saveTarget(target)} />
    </>
  ) : (
    <>
      <CloseButton label="Close" />
      <Button {...nextStep} className="flex-1" onPress={() => runTest(patternName, target)} />
    </>
  );

  return (
    <Sheet
      title={showsCauses ? 'Check these on your PC' : `Test ${target.host}:${target.port}`}
      footer={footer}
    >
      <SheetColumn contentContainerClassName="gap-4">
        {showsCauses ? <InfoRows rows={NO_MOVEMENT_CAUSES} /> : <TestNotice test={test} />}
      </SheetColumn>
    </Sheet>
  );
}
