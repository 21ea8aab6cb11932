import { describe, expect, it, vi } from 'vitest';

import { createAppLifecycle, type AppStateApi } from './app-lifecycle';

describe('createAppLifecycle', () => {
  it('ignores a permission prompt, which makes the app inactive and then active', () => {
    const addEventListener = vi.fn<AppStateApi['addEventListener']>();
    const onChange = vi.fn();
    createAppLifecycle({ currentState: 'active', addEventListener }).subscribe(onChange);
    const [, emitStatus] = addEventListener.mock.lastCall!;
    emitStatus('inactive');
    emitStatus('active');

    expect(onChange).not.toHaveBeenCalled();
  });
});
