/** `npm run export:web`: writes the development host as static files to WEB_EXPORT_DIRECTORY. */

import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { WORKERS_PATH } from '@/dev/protocol';
import { getWorkerBuildOptions, spawnTool } from '@/dev/server/build-tools';
import { DEV_BUNDLE_PATH, PUBLIC_DIRECTORY, WEB_EXPORT_DIRECTORY } from '@/dev/server/settings';

const getOutputPath = (name: string) => path.join(WEB_EXPORT_DIRECTORY, name);

async function runTool(...[name, commandArguments]: Parameters<typeof spawnTool>): Promise<void> {
  const child = spawnTool(name, commandArguments);
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`${name} exited with ${String(child.exitCode ?? child.signalCode)}`);
  }
}

async function exportWeb(): Promise<void> {
  await build(getWorkerBuildOptions(getOutputPath(WORKERS_PATH)));
  // `expo export` always bundles the production entry; `export:embed` takes any, but emits no CSS.
  await runTool('expo', [
    'export:embed',
    ...['--platform', 'web'],
    ...['--entry-file', 'dev/index.tsx'],
    ...['--dev', 'false'],
    ...['--bundle-output', getOutputPath('index.js')],
    ...['--assets-dest', WEB_EXPORT_DIRECTORY],
  ]);
  await runTool('tailwindcss', ['--input', 'global.css', '--output', getOutputPath('index.css')]);

  const html = await readFile(path.join(PUBLIC_DIRECTORY, 'index.html'), 'utf8');
  await writeFile(
    getOutputPath('index.html'),
    html
      .replace('</head>', '<link rel="stylesheet" href="/index.css" /></head>')
      .replace(DEV_BUNDLE_PATH, '/index.js'),
  );
}

void exportWeb();
