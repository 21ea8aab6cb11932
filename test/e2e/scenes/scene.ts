import type { Page } from '@playwright/test';

import type { StandInDriver } from '@/test/e2e/stand-in-driver';

/** Leads the app through some of its states, for the screenshots and the accessibility audit. */
export type Scene = (context: {
  page: Page;
  standIns: StandInDriver;
  /** The listener's port, so that no packet reaches another program. */
  port: number;
  browserErrors: string[];
  /** Waits for `visibleText`, if given, then examines the current state. */
  capture: (stateName: string, visibleText?: string | RegExp) => Promise<void>;
}) => Promise<void>;
