import { asyncNoop, noop } from 'es-toolkit';

import type { StandInHead } from '@/dev/head/stand-in-head';
import { createStandInAppLifecycle } from '@/dev/stand-ins/app-lifecycle';
import { createStandInBilling } from '@/dev/stand-ins/billing';
import { createStandInCameraPermission } from '@/dev/stand-ins/camera-permission';
import { createStandInFaceSource } from '@/dev/stand-ins/face-source';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { createStandInNetwork } from '@/dev/stand-ins/network';
import { createStandInPoseSink } from '@/dev/stand-ins/pose-sink';
import type { SwitchesStore } from '@/dev/stand-ins/switches-store';
import { createTimerTickSource } from '@/dev/stand-ins/timer-tick-source';
import { createStandInWakeLock } from '@/dev/stand-ins/wake-lock';
import type { Links, Services } from '@/lib/services';

export interface StandInOptions {
  head?: StandInHead;
  /** Receives the packets that the switches let through. The default discards them. */
  openTransport?: Services['openPoseSink'];
  openInBrowser?: Links['openInBrowser'];
}

/** A complete `Services` that needs neither a browser nor a phone, and runs under fake timers. */
export function createStandInServices(
  store: SwitchesStore,
  {
    head,
    openTransport = () => ({ send: (_packet, onComplete) => onComplete(), close: noop }),
    openInBrowser = asyncNoop,
  }: StandInOptions = {},
): Services {
  return {
    faceSource: createStandInFaceSource(store, head),
    tickSource: createTimerTickSource(),
    openPoseSink: (endpoint) => createStandInPoseSink(store, openTransport(endpoint)),
    billing: createStandInBilling(store),
    network: createStandInNetwork(store),
    cameraPermission: createStandInCameraPermission(store),
    appLifecycle: createStandInAppLifecycle(store),
    storage: createMemoryStorage(),
    links: {
      openSettings: () => {
        store.setState(({ openSettingsCount }) => ({ openSettingsCount: openSettingsCount + 1 }));
        return Promise.resolve();
      },
      openInBrowser,
    },
    clipboard: { copyText: asyncNoop },
    haptics: { play: noop },
    wakeLock: createStandInWakeLock(store),
    createUuid: () => crypto.randomUUID(),
    supportUrl: null,
  };
}
