import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '@/dev/server/build-tools';

/** Runs one of the expo package's executables offline, and resolves to its standard output. */
export async function runExpo(
  executable: 'cli' | 'autolinking',
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...commandArguments],
    { env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  return stdout;
}
