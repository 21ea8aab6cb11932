import { describe, expect, it, vi } from 'vitest';

import type { FaceTrackingEvents } from '@/modules/tracking/face-tracking-module';
import { createFakeEmitter } from '@/test/contracts/fakes/emitter';
import { createMockFaceListener } from '@/test/contracts/fakes/face-listener';

import { createFaceSource } from './face-source';

function startFaceSource(formatRatesHz = [60]) {
  const faceTracking = {
    ...createFakeEmitter<FaceTrackingEvents>(),
    isSupported: () => true,
    getFormatRatesHz: () => formatRatesHz,
    start: vi.fn(),
    stop: vi.fn(),
  };
  const listener = createMockFaceListener();
  return { faceTracking, listener, stopCamera: createFaceSource(faceTracking).start(listener) };
}

describe('createFaceSource', () => {
  it.each([
    { formatRatesHz: [60, 30, 60], expectedIndex: 0 },
    { formatRatesHz: [30, 120, 60], expectedIndex: 2 },
    { formatRatesHz: [24, 30], expectedIndex: 1 },
    { formatRatesHz: [120], expectedIndex: -1 },
    { formatRatesHz: [], expectedIndex: -1 },
  ])('selects format $expectedIndex of $formatRatesHz', ({ formatRatesHz, expectedIndex }) => {
    const { faceTracking } = startFaceSource(formatRatesHz);
    expect(faceTracking.start).toHaveBeenCalledExactlyOnceWith(expectedIndex);
  });

  it("reports a failure with ARKit's message", () => {
    const { faceTracking, listener } = startFaceSource();
    faceTracking.sendEvent('onFaceFailure', { message: 'Required sensor failed.' });
    expect(listener.onFailure).toHaveBeenCalledExactlyOnceWith('Required sensor failed.');
  });

  it('treats an unknown thermal state as critical', () => {
    const { faceTracking, listener } = startFaceSource();
    faceTracking.sendEvent('onFaceThermalStateChange', { rawValue: 4 });
    expect(listener.onThermalStateChange).toHaveBeenCalledExactlyOnceWith('critical');
  });

  it('stops the camera once, so that a repeated stop cannot end a later session', () => {
    const { faceTracking, stopCamera } = startFaceSource();
    stopCamera();
    stopCamera();
    expect(faceTracking.stop).toHaveBeenCalledOnce();
  });
});
