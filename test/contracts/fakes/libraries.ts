import { noop } from 'es-toolkit';

import { PHONE_IP_ADDRESS } from '@/dev/stand-ins/network';
import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { AppStateApi } from '@/lib/platform/app-lifecycle';
import type { CameraApi } from '@/lib/platform/camera-permission';
import type { NetInfoApi, NetInfoSnapshot } from '@/lib/platform/network-monitor';
import type { KeepAwakeApi } from '@/lib/platform/wake-lock';

export const WIFI_SNAPSHOT: NetInfoSnapshot = {
  type: 'wifi',
  isConnected: true,
  details: { ipAddress: PHONE_IP_ADDRESS, subnet: '255.255.255.0' },
};
const OFFLINE_SNAPSHOT: NetInfoSnapshot = { type: 'none', isConnected: false, details: null };

export function createFakeNetInfo(switches: SwitchesStore): NetInfoApi {
  const readSnapshot = () => (switches.getState().isWifiOff ? OFFLINE_SNAPSHOT : WIFI_SNAPSHOT);
  return {
    configure: noop,
    refresh: async () => readSnapshot(),
    addEventListener: (listener) => {
      listener(readSnapshot());
      return subscribeToSwitch(switches, 'isWifiOff', () => listener(readSnapshot()));
    },
  };
}

/** As on iOS, each transition passes through 'inactive'. */
export function createFakeAppState(switches: SwitchesStore): AppStateApi {
  const readStatus = () => (switches.getState().isInBackground ? 'background' : 'active');
  return {
    get currentState() {
      return readStatus();
    },
    addEventListener: (_event, listener) => ({
      remove: subscribeToSwitch(switches, 'isInBackground', () => {
        listener('inactive');
        listener(readStatus());
      }),
    }),
  };
}

/** Access is undetermined until the first request, which `isCameraDenied` answers. */
export function createFakeCamera(switches: SwitchesStore): CameraApi {
  let hasPrompted = false;
  const readPermission = async () => ({
    granted: hasPrompted && !switches.getState().isCameraDenied,
  });
  return {
    getCameraPermissionsAsync: readPermission,
    requestCameraPermissionsAsync: () => {
      hasPrompted = true;
      return readPermission();
    },
  };
}

export function createFakeKeepAwake(switches: SwitchesStore): KeepAwakeApi {
  const activeTags = new Set<string>();
  return {
    activateKeepAwakeAsync: async (tag) => {
      activeTags.add(tag);
      switches.setState({ wakeLockCount: activeTags.size });
    },
    deactivateKeepAwake: async (tag) => {
      activeTags.delete(tag);
      switches.setState({ wakeLockCount: activeTags.size });
    },
  };
}
