import { expect, it } from 'vitest';

import { createStandInCameraPermission } from '@/dev/stand-ins/camera-permission';
import { createCameraPermission } from '@/lib/platform/camera-permission';

import { describeContract } from './describe-contract';
import { createFakeCamera } from './fakes/libraries';

describeContract(
  'CameraPermission',
  {
    production: (switches) => createCameraPermission(createFakeCamera(switches)),
    standIn: createStandInCameraPermission,
  },
  (setUp) => {
    it.each([true, false])('remembers an answer of %s', async (isGranted) => {
      const [permission] = setUp({ isCameraDenied: !isGranted });
      expect(await permission.request()).toBe(isGranted);
      expect(await permission.isGranted()).toBe(isGranted);
    });

    it('reads a change that was made in Settings', async () => {
      const [permission, switches] = setUp({ isCameraDenied: true });
      await permission.request();
      switches.setState({ isCameraDenied: false });
      expect(await permission.isGranted()).toBe(true);
    });
  },
);
