/** `npm run check:ios`: checks what can be known about the iPhone build without Xcode. */

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './autolinking';
import { checkBundle } from './bundle';
import { checkNativeModules } from './native-modules';
import { checkPrebuild } from './prebuild';

/** Each check throws on failure, and writes only to the empty `outputDirectory`. */
const CHECKS: Record<string, (outputDirectory: string) => Promise<void> | void> = {
  'production bundle': checkBundle,
  prebuild: checkPrebuild,
  autolinking: checkAutolinking,
  'Swift syntax and names': checkNativeModules,
};

async function runCheck(name: string, check: (typeof CHECKS)[string]): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'owlturn-check-ios-'));
  try {
    await check(outputDirectory);
    console.log(`Passed: ${name}`);
  } catch (error) {
    console.error(`Failed: ${name}\n${String(error)}`);
    process.exitCode = 1;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

for (const [name, check] of Object.entries(CHECKS)) void runCheck(name, check);
