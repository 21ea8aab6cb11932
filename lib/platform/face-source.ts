import { once } from 'es-toolkit';

import type { FaceSource, ThermalState } from '@/lib/services';
import type { FaceTrackingModule } from '@/modules/tracking/face-tracking-module';

import { convertFaceFrame } from './face-frame';

const MAX_FRAME_RATE_HZ = 60;

/** Indexed by the raw value of ProcessInfo.ThermalState. */
const THERMAL_STATES: readonly ThermalState[] = ['nominal', 'fair', 'serious', 'critical'];

/** Returns the index of the first of the fastest formats up to 60 Hz, or -1 if there is none. */
function selectFormatIndex(ratesHz: number[]): number {
  return ratesHz.indexOf(Math.max(...ratesHz.filter((rateHz) => rateHz <= MAX_FRAME_RATE_HZ)));
}

export function createFaceSource(faceTracking: FaceTrackingModule): FaceSource {
  return {
    isSupported: () => faceTracking.isSupported(),

    start: (listener) => {
      const subscriptions = [
        faceTracking.addListener('onFaceFrame', (frame) => {
          listener.onSample(convertFaceFrame(frame));
        }),
        faceTracking.addListener('onFaceInterruptionChange', ({ isInterrupted }) => {
          listener.onInterruptionChange(isInterrupted);
        }),
        faceTracking.addListener('onFaceFailure', ({ message }) => {
          listener.onFailure(message);
        }),
        faceTracking.addListener('onFaceThermalStateChange', ({ rawValue }) => {
          listener.onThermalStateChange(THERMAL_STATES[rawValue] ?? 'critical');
        }),
      ];
      faceTracking.start(selectFormatIndex(faceTracking.getFormatRatesHz()));

      return once(() => {
        for (const subscription of subscriptions) subscription.remove();
        faceTracking.stop();
      });
    },
  };
}
