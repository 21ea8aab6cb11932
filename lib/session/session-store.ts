import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkStoreState } from '@/lib/connection/network-store';
import type { ConnectionTarget } from '@/lib/connection/target';
import type { TuningState } from '@/lib/presets/tuning-store';
import type { Services } from '@/lib/services';
import type { PersistentStore } from '@/lib/storage/persistent-store';
import { createTimestamp } from '@/lib/storage/timestamp';

import type { CenterRef } from './center-ref';
import type { LiveStatsState } from './live-stats-store';
import { getNextStatus, type SessionEvent, type SessionStatus } from './session-machine';
import { TrackingRun, type RunListener } from './tracking-run';

export interface SessionState {
  status: SessionStatus;
  isFaceCameraSupported: boolean;
  /** Asks for the camera if needed. Does nothing without a target or a face camera. */
  start: () => Promise<void>;
  /** Sends a neutral pose last, if the session is running or paused. */
  stop: () => void;
  recenter: () => void;
  startCountdown: () => void;
}

interface SessionDependencies {
  target: PersistentStore<ConnectionTarget | null>;
  center: PersistentStore<CenterRef | null>;
  tuning: StoreApi<TuningState>;
  network: StoreApi<NetworkStoreState>;
  liveStats: StoreApi<LiveStatsState>;
}

/** Starts and ends TrackingRuns, and passes each change in the other stores to the current one. */
export function createSessionStore(services: Services, stores: SessionDependencies) {
  const { publishStats } = stores.liveStats.getState();
  let run: TrackingRun | null = null;
  /** Released by backgrounding, with its last pose still in effect on the PC. */
  let pausedRun: TrackingRun | null = null;
  let isStartRequested = false;
  let isInBackground = false;

  function dispatchEvent(event: SessionEvent): void {
    const { status } = store.getState();
    const nextStatus = getNextStatus(status, event);
    if (nextStatus !== status) store.setState({ status: nextStatus });
  }

  const runListener: RunListener = {
    onEvent: dispatchEvent,
    onStats: publishStats,
    onCenterChange: (center) => {
      services.haptics.play('success');
      void stores.center.getState().save({ ...center, setAt: createTimestamp() });
    },
  };

  async function start(): Promise<void> {
    if (run || isInBackground || !store.getState().isFaceCameraSupported) return;
    isStartRequested = true;
    completeStart(await services.cameraPermission.request().catch(() => false));
  }

  /** Stop, backgrounding or another Start may have come while the permission prompt was open. */
  function completeStart(isCameraGranted: boolean): void {
    const target = stores.target.getState().value;
    if (!isStartRequested || !target) return;
    isStartRequested = false;
    dispatchEvent(isCameraGranted ? 'started' : 'cameraDenied');
    if (!isCameraGranted) return;

    const settings = {
      target,
      params: stores.tuning.getState().effectiveParams,
      storedCenter: stores.center.getState().value,
      network: stores.network.getState().network,
    };
    pausedRun = null;
    run = new TrackingRun(services, settings, runListener);
  }

  function endRun(event: 'stopped' | 'backgrounded'): void {
    isStartRequested = false;
    run?.release();
    run = null;
    publishStats(null);
    dispatchEvent(event);
  }

  function stop(): void {
    (run ?? pausedRun)?.sendNeutralPose();
    pausedRun = null;
    endRun('stopped');
  }

  async function recheckPermission(): Promise<void> {
    if (await services.cameraPermission.isGranted().catch(() => false))
      dispatchEvent('cameraGranted');
  }

  const store = createStore<SessionState>(() => ({
    status: 'idle',
    isFaceCameraSupported: services.faceSource.isSupported(),
    start,
    stop,
    recenter: () => run?.recenter(),
    startCountdown: () => run?.startCountdown(),
  }));

  stores.tuning.subscribe(({ effectiveParams }) => run?.setParams(effectiveParams));
  stores.network.subscribe(({ network }) => run?.setNetwork(network));
  stores.target.subscribe(({ value }, previous) => {
    if (value && value !== previous.value) run?.setTarget(value);
  });
  services.appLifecycle.subscribe((isNowInBackground) => {
    isInBackground = isNowInBackground;
    if (isInBackground) {
      pausedRun ??= run;
      endRun('backgrounded');
    } else if (store.getState().status === 'needsPermission') {
      void recheckPermission();
    }
  });
  return store;
}
