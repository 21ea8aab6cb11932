import { vi } from 'vitest';

import type { FaceListener } from '@/lib/services';

export function createMockFaceListener() {
  return {
    onSample: vi.fn<FaceListener['onSample']>(),
    onInterruptionChange: vi.fn(),
    onFailure: vi.fn(),
    onThermalStateChange: vi.fn(),
  } satisfies FaceListener;
}
