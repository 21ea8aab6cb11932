import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { Unsubscribe } from '@/lib/services';
import { NEUTRAL_EYES } from '@/lib/tracking/types';
import type {
  FaceTrackingEvents,
  FaceTrackingModule,
} from '@/modules/tracking/face-tracking-module';

import { createFakeEmitter } from './emitter';

const THERMAL_RAW_VALUES = { nominal: 0, fair: 1, serious: 2, critical: 3 };

/** Models FaceTrackingModule.swift with a still face half a meter from the camera. */
export function createFakeFaceTrackingModule(switches: SwitchesStore, formatRatesHz = [30, 60]) {
  const emitter = createFakeEmitter<FaceTrackingEvents>();
  const subscriptions: Unsubscribe[] = [];

  function sendFrame() {
    emitter.sendEvent('onFaceFrame', {
      timeS: performance.now() / 1000,
      face: {
        isTracked: !switches.getState().isCameraCovered,
        positionM: [0, 0, -0.5],
        rotation: { x: 0, y: 0, z: 0, w: 1 },
        eyes: NEUTRAL_EYES,
      },
    });
  }

  function sendThermalState() {
    const rawValue = THERMAL_RAW_VALUES[switches.getState().thermalState];
    emitter.sendEvent('onFaceThermalStateChange', { rawValue });
  }

  return {
    ...emitter,
    isSupported: () => !switches.getState().isFaceCameraMissing,
    getFormatRatesHz: () => formatRatesHz,
    start: (formatIndex) => {
      const rateHz = formatRatesHz[formatIndex] ?? formatRatesHz[0]!;
      const interval = setInterval(sendFrame, Math.round(1000 / rateHz));
      subscriptions.push(
        () => clearInterval(interval),
        subscribeToSwitch(switches, 'thermalState', sendThermalState),
        subscribeToSwitch(switches, 'isInBackground', (isInterrupted) => {
          emitter.sendEvent('onFaceInterruptionChange', { isInterrupted });
        }),
      );
      switches.setState({ isCameraOn: true });
      sendThermalState();
    },
    stop: () => {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      switches.setState({ isCameraOn: false });
    },
  } satisfies FaceTrackingModule;
}
