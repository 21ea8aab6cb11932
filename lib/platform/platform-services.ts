import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as KeepAwake from 'expo-keep-awake';
import { AppState } from 'react-native';
import UdpSockets from 'react-native-udp';

import type { Services } from '@/lib/services';
import { storeModule } from '@/modules/store/store-module';
import { faceTrackingModule } from '@/modules/tracking/face-tracking-module';
import { tickTimerModule } from '@/modules/tracking/tick-timer-module';

import { createAppLifecycle } from './app-lifecycle';
import { createBilling } from './billing';
import { buildSettingsSchema } from './build-settings';
import { createCameraPermission } from './camera-permission';
import { clipboard } from './clipboard';
import { createFaceSource } from './face-source';
import { haptics } from './haptics';
import { links } from './links';
import { createNetworkMonitor } from './network-monitor';
import { createTickSource } from './tick-source';
import { openUdpPoseSink } from './udp-pose-sink';
import { createWakeLock } from './wake-lock';

/** Hands each adapter its native module. Call once, at launch. */
export function createPlatformServices(): Services {
  const { proProductId, supportUrl } = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  const createSocket = () => UdpSockets.createSocket({ type: 'udp4' });

  return {
    faceSource: createFaceSource(faceTrackingModule),
    tickSource: createTickSource(tickTimerModule),
    openPoseSink: (endpoint) => openUdpPoseSink(createSocket, endpoint),
    billing: createBilling(storeModule, proProductId),
    network: createNetworkMonitor(NetInfo),
    cameraPermission: createCameraPermission(Camera),
    appLifecycle: createAppLifecycle(AppState),
    storage: AsyncStorage,
    links,
    clipboard,
    haptics,
    wakeLock: createWakeLock(KeepAwake),
    createUuid: randomUUID,
    supportUrl: supportUrl ?? null,
  };
}
