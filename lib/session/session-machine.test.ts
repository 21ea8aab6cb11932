import { expect, test } from 'vitest';

import { getNextStatus, type SessionEvent, type SessionStatus } from './session-machine';

const STATUSES: SessionStatus[] = [
  'idle',
  'needsPermission',
  'paused',
  'searching',
  'tracking',
  'holding',
  'netError',
];

const EXPECTED_CHANGES: Record<SessionEvent, { from: SessionStatus[]; to: SessionStatus }> = {
  started: { from: ['idle', 'needsPermission', 'paused'], to: 'searching' },
  cameraDenied: { from: ['idle', 'paused'], to: 'needsPermission' },
  cameraGranted: { from: ['needsPermission'], to: 'idle' },
  faceTracked: { from: ['searching', 'holding'], to: 'tracking' },
  faceLost: { from: ['tracking'], to: 'holding' },
  faceTimedOut: { from: ['tracking', 'holding'], to: 'searching' },
  sendFailed: { from: ['searching', 'tracking', 'holding'], to: 'netError' },
  sendRecovered: { from: ['netError'], to: 'searching' },
  backgrounded: { from: ['searching', 'tracking', 'holding', 'netError'], to: 'paused' },
  stopped: { from: STATUSES, to: 'idle' },
};

test.each(Object.entries(EXPECTED_CHANGES))(
  '%s changes only the statuses that it applies to',
  (event, { from, to }) => {
    expect(STATUSES.map((status) => getNextStatus(status, event as SessionEvent))).toEqual(
      STATUSES.map((status) => (from.includes(status) ? to : status)),
    );
  },
);
