import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { StandInHandle } from '@/dev/browser/window-handle';
import type { SwitchesState } from '@/dev/stand-ins/switches-store';

export const StandInContext = createContext<StandInHandle | null>(null);

export function useStandIns(): StandInHandle {
  const standIns = use(StandInContext);
  if (!standIns) throw new Error('useStandIns requires a StandInContext provider.');
  return standIns;
}

/** Subscribes to one switch or indicator. */
export function useSwitch<Name extends keyof SwitchesState>(name: Name): SwitchesState[Name] {
  return useStore(useStandIns().switchesStore, (state) => state[name]);
}
