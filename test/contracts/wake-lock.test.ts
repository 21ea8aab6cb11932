import { expect, it } from 'vitest';

import { createStandInWakeLock } from '@/dev/stand-ins/wake-lock';
import { createWakeLock } from '@/lib/platform/wake-lock';

import { describeContract } from './describe-contract';
import { createFakeKeepAwake } from './fakes/libraries';

describeContract(
  'WakeLock',
  {
    production: (switches) => createWakeLock(createFakeKeepAwake(switches)),
    standIn: createStandInWakeLock,
  },
  (setUp) => {
    it('holds each lock until its own release, which is idempotent', () => {
      const [wakeLock, switches] = setUp();
      const releaseFirstLock = wakeLock.acquire();
      const releaseSecondLock = wakeLock.acquire();
      expect(switches.getState().wakeLockCount).toBe(2);

      releaseFirstLock();
      releaseFirstLock();
      expect(switches.getState().wakeLockCount).toBe(1);

      releaseSecondLock();
      expect(switches.getState().wakeLockCount).toBe(0);
    });
  },
);
