import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import type { Switches, SwitchesState } from '@/dev/stand-ins/switches-store';
import type { Pose } from '@/lib/tracking/types';

/** Drives the stand-ins of a loaded page. In each `pose`, omitted axes are 0. */
export interface StandInDriver {
  set: (switches: Partial<Switches>) => Promise<void>;
  /** Reads the switches and the indicators: camera, wake locks and Open Settings calls. */
  getState: () => Promise<SwitchesState>;
  /** Jumps to `pose` and stays there. */
  holdHead: (pose?: Partial<Pose>) => Promise<void>;
  /** Makes one minimum-jerk movement to `pose`, and resolves when it has ended. */
  turnHead: (pose: Partial<Pose>, durationS: number) => Promise<void>;
  /** Resolves at once; the head circles at `speedDegPerS` until the next command. */
  sweepHead: (speedDegPerS: number) => Promise<void>;
}

export function createStandInDriver(page: Page): StandInDriver {
  async function turnHead(pose: Partial<Pose>, durationS: number) {
    await page.evaluate((turn) => window.standIns.head.turnTo(...turn), [pose, durationS] as const);
    await sleep(durationS * 1000);
  }

  return {
    set: (switches) =>
      page.evaluate((values) => window.standIns.switchesStore.setState(values), switches),
    getState: () => page.evaluate(() => window.standIns.switchesStore.getState()),
    holdHead: (pose = {}) => turnHead(pose, 0),
    turnHead,
    sweepHead: (speedDegPerS) =>
      page.evaluate((speed) => window.standIns.head.sweepAt(speed), speedDegPerS),
  };
}
