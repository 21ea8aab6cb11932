import { z } from 'zod';

import { ENTITLEMENT_FORMAT } from './billing/entitlement';
import { createPurchaseStore } from './billing/purchase-store';
import { createConnectionTestStore } from './connection/connection-test-store';
import { createNetworkStore } from './connection/network-store';
import { TARGET_FORMAT } from './connection/target';
import { createPresetFormat } from './presets/preset-format';
import { createPresetsStore } from './presets/presets-store';
import { createTuningStore } from './presets/tuning-store';
import type { Services } from './services';
import { CENTER_FORMAT } from './session/center-ref';
import { createLiveStatsStore } from './session/live-stats-store';
import { createSessionStore } from './session/session-store';
import { loadPersistentStore } from './storage/persistent-store';
import { createStorageHealthStore } from './storage/storage-health-store';
import type { StoredFormat } from './storage/stored-format';

/** True once the player has finished onboarding. */
const ONBOARDING_FORMAT: StoredFormat<boolean> = {
  key: 'owlturn.onboarding',
  schema: z.boolean(),
  createDefault: () => false,
};

async function loadPersistentStores({ storage, createUuid }: Services) {
  const [presetLibrary, target, entitlement, center, onboarding] = await Promise.all([
    loadPersistentStore(storage, createPresetFormat(createUuid)),
    loadPersistentStore(storage, TARGET_FORMAT),
    loadPersistentStore(storage, ENTITLEMENT_FORMAT),
    loadPersistentStore(storage, CENTER_FORMAT),
    loadPersistentStore(storage, ONBOARDING_FORMAT),
  ]);
  return { presetLibrary, target, entitlement, center, onboarding };
}

export type StoredSubject = keyof Awaited<ReturnType<typeof loadPersistentStores>>;

/** Builds the whole app apart from its screens. The stores live as long as the process. */
export async function loadAppStores(services: Services) {
  const persistentStores = await loadPersistentStores(services);
  const { presetLibrary, target, entitlement, center } = persistentStores;

  const storageHealth = createStorageHealthStore(persistentStores);
  const presets = createPresetsStore(presetLibrary, services.createUuid);
  const tuning = createTuningStore(presetLibrary, entitlement);
  const purchase = createPurchaseStore(services.billing, entitlement);
  const network = createNetworkStore(services.network);
  const liveStats = createLiveStatsStore();
  const session = createSessionStore(services, { target, center, tuning, network, liveStats });
  const connectionTest = createConnectionTestStore(services, session);

  services.appLifecycle.subscribe((isInBackground) => {
    // iOS may end a background app without notice, and sends it no network events.
    void (isInBackground ? storageHealth.getState().flushAll() : network.getState().refresh());
  });

  return {
    ...persistentStores,
    storageHealth,
    presets,
    tuning,
    purchase,
    network,
    liveStats,
    session,
    connectionTest,
  };
}

export type AppStores = Awaited<ReturnType<typeof loadAppStores>>;
