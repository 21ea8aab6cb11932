import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createStandInFaceSource } from '@/dev/stand-ins/face-source';
import { createFaceSource } from '@/lib/platform/face-source';
import { NEUTRAL_EYES } from '@/lib/tracking/types';

import { describeContract } from './describe-contract';
import { createMockFaceListener } from './fakes/face-listener';
import { createFakeFaceTrackingModule } from './fakes/face-tracking-module';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describeContract(
  'FaceSource',
  {
    production: (switches) => createFaceSource(createFakeFaceTrackingModule(switches)),
    standIn: createStandInFaceSource,
  },
  (setUp) => {
    function startCamera(...[initialSwitches]: Parameters<typeof setUp>) {
      const [faceSource, switches] = setUp(initialSwitches);
      const listener = createMockFaceListener();
      return { faceSource, switches, listener, stopCamera: faceSource.start(listener) };
    }

    it.each([true, false])('reports isSupported %s with the camera off', (isSupported) => {
      const [faceSource, switches] = setUp({ isFaceCameraMissing: !isSupported });
      expect(faceSource.isSupported()).toBe(isSupported);
      expect(switches.getState().isCameraOn).toBe(false);
    });

    it('delivers complete tracked samples in time order at 60 Hz', () => {
      const { listener } = startCamera();
      vi.advanceTimersByTime(1000);

      const samples = listener.onSample.mock.calls.flat();
      expect(samples.length).toBeGreaterThanOrEqual(58);
      expect(samples.length).toBeLessThanOrEqual(60);
      for (const [index, sample] of samples.entries()) {
        const { timeS, positionM, rotationRad, tracked, ...eyes } = sample;
        expect(tracked).toBe(true);
        expect(timeS).toBeGreaterThan(samples[index - 1]?.timeS ?? -Infinity);
        expect([...positionM, ...rotationRad].filter(Number.isFinite)).toHaveLength(6);
        expect(Object.keys(eyes).sort()).toEqual(Object.keys(NEUTRAL_EYES).sort());
      }
    });

    it('delivers no tracked sample until the camera is uncovered', () => {
      const { listener, switches } = startCamera({ isCameraCovered: true });
      const trackedSample = expect.objectContaining({ tracked: true });
      vi.advanceTimersByTime(100);
      expect(listener.onSample).not.toHaveBeenCalledWith(trackedSample);

      switches.setState({ isCameraCovered: false });
      vi.advanceTimersByTime(100);
      expect(listener.onSample).toHaveBeenLastCalledWith(trackedSample);
    });

    it('reports an interruption and resumes without another start', () => {
      const { listener, switches } = startCamera();
      switches.setState({ isInBackground: true });
      switches.setState({ isInBackground: false });
      vi.advanceTimersByTime(100);

      expect(listener.onInterruptionChange.mock.calls).toEqual([[true], [false]]);
      expect(listener.onSample).toHaveBeenCalled();
    });

    it('reports the initial thermal state and each change', () => {
      const thermalStates = ['fair', 'serious', 'critical', 'nominal'] as const;
      const { listener, switches } = startCamera({ thermalState: 'fair' });
      for (const thermalState of thermalStates) switches.setState({ thermalState });

      expect(listener.onThermalStateChange.mock.calls.flat()).toEqual(thermalStates);
    });

    it('turns the camera off and reports nothing after stop', () => {
      const { listener, switches, stopCamera } = startCamera();
      expect(switches.getState().isCameraOn).toBe(true);

      stopCamera();
      vi.advanceTimersByTime(100);
      switches.setState({ thermalState: 'critical', isInBackground: true });

      expect(switches.getState().isCameraOn).toBe(false);
      expect(listener.onSample).not.toHaveBeenCalled();
      expect(listener.onInterruptionChange).not.toHaveBeenCalled();
      expect(listener.onThermalStateChange).toHaveBeenCalledOnce();
    });

    it('restarts with a new listener', () => {
      const { faceSource, listener, stopCamera } = startCamera();
      const nextListener = createMockFaceListener();
      stopCamera();
      faceSource.start(nextListener);
      vi.advanceTimersByTime(100);

      expect(nextListener.onSample).toHaveBeenCalled();
      expect(listener.onSample).not.toHaveBeenCalled();
    });
  },
);
