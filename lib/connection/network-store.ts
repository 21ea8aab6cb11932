import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor, NetworkState } from '@/lib/services';

export interface NetworkStoreState {
  network: NetworkState;
  /** Reads the state again. A failed read keeps the previous one. */
  refresh: () => Promise<void>;
}

/** In effect until the first reading, so that no warning flashes at launch. */
const ASSUMED_NETWORK: NetworkState = {
  isConnected: true,
  isWifi: true,
  ipAddress: null,
  subnetMask: null,
};

export function createNetworkStore(monitor: NetworkMonitor) {
  function setNetwork(network: NetworkState): void {
    if (!isEqual(network, store.getState().network)) store.setState({ network });
  }

  const store = createStore<NetworkStoreState>(() => ({
    network: ASSUMED_NETWORK,
    refresh: () => monitor.getState().then(setNetwork, noop),
  }));

  monitor.subscribe(setNetwork);
  void store.getState().refresh();
  return store;
}
