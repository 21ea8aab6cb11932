import type { NetInfoConfiguration, NetInfoStateType } from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit';

import type { NetworkMonitor, NetworkState, Unsubscribe } from '@/lib/services';

/** The part of netinfo's state that the app reads. */
export interface NetInfoSnapshot {
  type: `${NetInfoStateType}`;
  isConnected: boolean | null;
  details: (object & { ipAddress?: string | null; subnet?: string | null }) | null;
}

export interface NetInfoApi {
  configure: (configuration: Pick<NetInfoConfiguration, 'reachabilityShouldRun'>) => void;
  refresh: () => Promise<NetInfoSnapshot>;
  addEventListener: (listener: (snapshot: NetInfoSnapshot) => void) => Unsubscribe;
}

/** netinfo reports 0.0.0.0 for an interface other than en0 and en1, such as a wired adapter. */
function normalizeAddress(address: string | null = null): string | null {
  return address === '0.0.0.0' ? null : address;
}

function convertSnapshot({ type, isConnected, details }: NetInfoSnapshot): NetworkState {
  return {
    isConnected: isConnected ?? false,
    // On an iPhone, netinfo reports every non-cellular route as 'wifi'.
    isWifi: type === 'wifi',
    ipAddress: normalizeAddress(details?.ipAddress),
    subnetMask: normalizeAddress(details?.subnet),
  };
}

/** Call once, before any other use of `netInfo`: `configure` removes all of its listeners. */
export function createNetworkMonitor(netInfo: NetInfoApi): NetworkMonitor {
  // By default netinfo polls a remote URL, and the app promises to contact no server.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getState: async () => convertSnapshot(await netInfo.refresh()),

    subscribe: (onChange) => {
      let previousState: NetworkState | undefined;
      // netinfo also notifies its listeners after each `refresh`, changed or not.
      return netInfo.addEventListener((snapshot) => {
        const state = convertSnapshot(snapshot);
        if (isEqual(state, previousState)) return;
        previousState = state;
        onChange(state);
      });
    },
  };
}
