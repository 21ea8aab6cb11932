import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { NetworkMonitor, NetworkState } from '@/lib/services';

/** In the subnet of EXAMPLE_HOST, so that Connection shows no warning for that address. */
export const PHONE_IP_ADDRESS = '192.168.1.23';

const WIFI_STATE: NetworkState = {
  isConnected: true,
  isWifi: true,
  ipAddress: PHONE_IP_ADDRESS,
  subnetMask: '255.255.255.0',
};

const OFFLINE_STATE: NetworkState = {
  isConnected: false,
  isWifi: false,
  ipAddress: null,
  subnetMask: null,
};

export function createStandInNetwork(store: SwitchesStore): NetworkMonitor {
  const readState = () => (store.getState().isWifiOff ? OFFLINE_STATE : WIFI_STATE);
  return {
    getState: () => Promise.resolve(readState()),
    subscribe: (onChange) => subscribeToSwitch(store, 'isWifiOff', () => onChange(readState())),
  };
}
