import type { LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

/** Launches CHROMIUM_PATH, or else `chromium` from PATH, with its own network traffic off. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findExecutable(process.env.CHROMIUM_PATH || 'chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
  ],
} satisfies LaunchOptions;
