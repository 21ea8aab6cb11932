import type { CameraPermission } from '@/lib/services';

export interface CameraApi {
  getCameraPermissionsAsync: () => Promise<{ granted: boolean }>;
  requestCameraPermissionsAsync: () => Promise<{ granted: boolean }>;
}

export function createCameraPermission(camera: CameraApi): CameraPermission {
  return {
    isGranted: async () => (await camera.getCameraPermissionsAsync()).granted,
    request: async () => (await camera.requestCameraPermissionsAsync()).granted,
  };
}
