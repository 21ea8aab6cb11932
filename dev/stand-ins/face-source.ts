import { createStandInHead } from '@/dev/head/stand-in-head';
import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { FaceSource } from '@/lib/services';

/** A camera that films `head`. As on iOS, the background interrupts it. */
export function createStandInFaceSource(
  store: SwitchesStore,
  head = createStandInHead(store),
): FaceSource {
  return {
    isSupported: () => !store.getState().isFaceCameraMissing,

    start: (listener) => {
      const subscriptions = [
        head.startSamples((sample) => {
          const { isCameraCovered, isInBackground } = store.getState();
          if (isInBackground) return;
          listener.onSample(isCameraCovered ? { ...sample, tracked: false } : sample);
        }),
        subscribeToSwitch(store, 'isInBackground', listener.onInterruptionChange),
        subscribeToSwitch(store, 'thermalState', listener.onThermalStateChange),
      ];
      store.setState({ isCameraOn: true });
      listener.onThermalStateChange(store.getState().thermalState);

      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        store.setState({ isCameraOn: false });
      };
    },
  };
}
