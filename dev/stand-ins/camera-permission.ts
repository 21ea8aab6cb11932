import type { SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { CameraPermission } from '@/lib/services';

/** Never prompts: the `isCameraDenied` switch is the player's answer. */
export function createStandInCameraPermission(store: SwitchesStore): CameraPermission {
  const isGranted = () => Promise.resolve(!store.getState().isCameraDenied);
  return { isGranted, request: isGranted };
}
