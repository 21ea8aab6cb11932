import { Button } from '@/components/ui/button';
import { Notice, type NoticeContent } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-app-store';
import type { ConnectionTest } from '@/lib/connection/connection-test-store';

import { PERMISSION_PROMPT_ADVICE, SEND_FAILURE_ADVICE } from './network-advice';

function describeTest(test: ConnectionTest | null): NoticeContent {
  const isSweep = test?.patternName === 'sweep';
  switch (test?.phase) {
    case undefined:
      return {
        tone: 'info',
        symbol: 'information',
        title: 'A test stops tracking',
        detail: 'It sends its own signal to your PC. Press Start again when you are done.',
      };
    case 'sending':
      return {
        tone: 'info',
        symbol: isSweep ? 'swap-horizontal' : 'access-point',
        title: isSweep ? 'Sweeping left, then right…' : 'Sending…',
        detail: isSweep ? 'Watch the octopus in opentrack on your PC.' : PERMISSION_PROMPT_ADVICE,
      };
    case 'retrying':
      return {
        tone: 'warning',
        symbol: 'refresh',
        title: 'Not sending yet. Retrying…',
        detail: PERMISSION_PROMPT_ADVICE,
      };
    case 'failed':
      return {
        tone: 'error',
        symbol: 'lan-disconnect',
        title: 'The phone couldn’t send',
        detail: SEND_FAILURE_ADVICE,
      };
    case 'sent':
      return isSweep
        ? {
            tone: 'accent',
            symbol: 'help-circle',
            title: 'Did the octopus move?',
            detail: 'If it turned left and right in opentrack, your PC is receiving.',
          }
        : {
            tone: 'success',
            symbol: 'check-circle',
            title: `The phone sent ${test.sentCount} packets`,
            detail:
              'opentrack never replies, so this doesn’t prove they arrived. To be sure, send a sweep and watch your PC.',
          };
  }
}

/** `test` is null before a test begins. */
export function TestNotice({ test }: { test: ConnectionTest | null }) {
  const { links } = useServices();
  return (
    <Notice {...describeTest(test)}>
      {test?.phase === 'failed' && (
        <Button
          label="Open Settings"
          variant="secondary"
          size="small"
          onPress={() => void links.openSettings()}
        />
      )}
    </Notice>
  );
}
