import { onTestFinished, vi } from 'vitest';

import { decodePacket } from '@/dev/decode-packet';
import { createStandInHead } from '@/dev/head/stand-in-head';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { createStandInServices } from '@/dev/stand-ins/services';
import { createSwitchesStore, type Switches } from '@/dev/stand-ins/switches-store';
import { loadAppStores } from '@/lib/app-stores';
import type { Endpoint, PoseSink, Services } from '@/lib/services';
import type { Pose } from '@/lib/tracking/types';

import { createStoredItems, type StoredData } from './stored-items';

export interface RecordedPacket {
  timeMs: number;
  port: number;
  byteLength: number;
  pose: Pose;
}

interface SimulatedAppOptions extends StoredData {
  switches?: Partial<Switches>;
  /** Replaces single stand-ins. */
  services?: Partial<Services>;
}

export async function advanceTime(durationS: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationS * 1000);
}

/** Launches the app without its screens, on fake timers, with a still head in view. */
export async function launchSimulatedApp(options: SimulatedAppOptions = {}) {
  vi.useFakeTimers();
  vi.clearAllTimers();
  onTestFinished(() => void vi.useRealTimers());

  const switches = createSwitchesStore({ headMode: 'manual', ...options.switches });
  const head = createStandInHead(switches);
  const packets: RecordedPacket[] = [];
  const openSockets = new Set<PoseSink>();
  const socketOpenTimesMs: number[] = [];

  function openTransport({ port }: Endpoint): PoseSink {
    const socket: PoseSink = {
      send: (bytes, onComplete) => {
        packets.push({
          timeMs: performance.now(),
          port,
          byteLength: bytes.length,
          pose: decodePacket(bytes),
        });
        onComplete();
      },
      close: () => openSockets.delete(socket),
    };
    openSockets.add(socket);
    socketOpenTimesMs.push(performance.now());
    return socket;
  }

  const services = {
    ...createStandInServices(switches, { head, openTransport }),
    storage: createMemoryStorage(createStoredItems(options)),
    ...options.services,
  };
  const stores = await loadAppStores(services);
  await advanceTime(0);

  return {
    services,
    stores,
    switches,
    head,
    packets,
    openSockets,
    socketOpenTimesMs,
    session: stores.session.getState(),
    getStatus: () => stores.session.getState().status,
    getStats: () => stores.liveStats.getState().stats!,
    getLatestPose: () => packets.at(-1)!.pose,
    readStoredValue: async (key: string) =>
      JSON.parse((await services.storage.getItem(key)) ?? '{}').data,
  };
}

export type SimulatedApp = Awaited<ReturnType<typeof launchSimulatedApp>>;

/** Launches the app, presses Start and runs past the countdown. */
export async function startSimulatedSession(options?: SimulatedAppOptions): Promise<SimulatedApp> {
  const app = await launchSimulatedApp(options);
  await app.session.start();
  await advanceTime(3.5);
  return app;
}
