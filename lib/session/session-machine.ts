export type SessionStatus =
  'idle' | 'needsPermission' | 'searching' | 'tracking' | 'holding' | 'netError' | 'paused';

export type FaceEvent = 'faceTracked' | 'faceLost' | 'faceTimedOut';
export type SessionEvent =
  | FaceEvent
  | 'started'
  | 'cameraDenied'
  | 'cameraGranted'
  | 'sendFailed'
  | 'sendRecovered'
  | 'backgrounded'
  | 'stopped';

type Transitions = Partial<Record<SessionEvent, SessionStatus>>;

const WHILE_STOPPED: Transitions = {
  started: 'searching',
  cameraDenied: 'needsPermission',
  stopped: 'idle',
};
const WHILE_RUNNING: Transitions = {
  sendFailed: 'netError',
  backgrounded: 'paused',
  stopped: 'idle',
};

const TRANSITIONS: Record<SessionStatus, Transitions> = {
  idle: WHILE_STOPPED,
  needsPermission: { ...WHILE_STOPPED, cameraGranted: 'idle' },
  paused: WHILE_STOPPED,
  searching: { ...WHILE_RUNNING, faceTracked: 'tracking' },
  tracking: { ...WHILE_RUNNING, faceLost: 'holding', faceTimedOut: 'searching' },
  holding: { ...WHILE_RUNNING, faceTracked: 'tracking', faceTimedOut: 'searching' },
  netError: { ...WHILE_RUNNING, sendRecovered: 'searching' },
};

/** Returns `status` itself when `event` does not apply to it. */
export function getNextStatus(status: SessionStatus, event: SessionEvent): SessionStatus {
  return TRANSITIONS[status][event] ?? status;
}

/** True while the camera and the send loop are on. */
export function isSessionRunning(status: SessionStatus): boolean {
  return status !== 'idle' && status !== 'needsPermission' && status !== 'paused';
}
