import type { StandInHead } from '@/dev/head/stand-in-head';
import type { Switches, SwitchesStore } from '@/dev/stand-ins/switches-store';

/** What drives the stand-ins, whether from the page's controls or from a browser test. */
export interface StandInHandle {
  switchesStore: SwitchesStore;
  head: StandInHead;
}

declare global {
  interface Window {
    /** Set by dev/index.tsx. */
    standIns: StandInHandle;
    /** Read by dev/index.tsx; a test sets it before the page loads. */
    initialSwitches?: Partial<Switches>;
  }
}
