import type { PointerEvent } from 'react';

import { useStandIns, useSwitch } from '@/dev/page/stand-in-context';
import { clamp } from '@/lib/tracking/math';

/** The head's pose with the pointer at the pad's edge. */
const MAX_YAW_DEG = 60;
const MAX_PITCH_DEG = 25;
const MAX_LEAN_CM = 16;
const MAX_LEAN_ROLL_DEG = 10;

/** In the `pointer` mode, fills its parent and steers the head. Leaving it straightens the head. */
export function PointerPad() {
  const { head } = useStandIns();
  if (useSwitch('headMode') !== 'pointer') return null;

  function steerHead({ currentTarget, clientX, clientY, shiftKey }: PointerEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const rightFraction = clamp((2 * (clientX - left)) / width - 1, -1, 1);
    const upFraction = clamp(1 - (2 * (clientY - top)) / height, -1, 1);
    head.setPointerTarget(
      shiftKey
        ? {
            xCm: -rightFraction * MAX_LEAN_CM,
            zCm: -upFraction * MAX_LEAN_CM,
            rollDeg: -rightFraction * MAX_LEAN_ROLL_DEG,
          }
        : { yawDeg: rightFraction * MAX_YAW_DEG, pitchDeg: upFraction * MAX_PITCH_DEG },
    );
  }

  return (
    <div
      data-testid="pointer-pad"
      className="absolute inset-0 cursor-crosshair touch-none"
      onPointerMove={steerHead}
      onPointerLeave={() => head.setPointerTarget({})}
    />
  );
}
