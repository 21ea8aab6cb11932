import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

import type { BuildOptions } from 'esbuild';

import { PROJECT_DIRECTORY } from '@/dev/server/settings';

const CLI_MODULES = { expo: 'expo/bin/cli', tailwindcss: 'tailwindcss/lib/cli.js' };

/** No Expo service is contacted, and HEADLESS turns off Bonjour and the DevTools window. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a package's command with Node itself, so that Windows needs no shell. */
export function spawnTool(
  name: keyof typeof CLI_MODULES,
  commandArguments: string[],
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve(CLI_MODULES[name]), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio,
  });
}

/** Bundles each `<name>.worker.ts` under dev/ to `<outputDirectory>/<name>.worker.js`. */
export function getWorkerBuildOptions(outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['dev/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    sourcemap: true,
  };
}
