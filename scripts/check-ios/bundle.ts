import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { main as entryFile } from '@/package.json';

import { runExpo } from './run-expo';

/** In the source map, `/` is the project directory. */
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Bundles the production entry with the command that Xcode runs, and inspects its source map. */
export async function checkBundle(outputDirectory: string): Promise<void> {
  const sourceMapPath = path.join(outputDirectory, 'main.jsbundle.map');
  await runExpo('cli', [
    'export:embed',
    ...['--platform', 'ios'],
    ...['--entry-file', entryFile],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', path.join(outputDirectory, 'main.jsbundle')],
    ...['--sourcemap-output', sourceMapPath],
  ]);

  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(sourceMapPath, 'utf8')));
  assert(sources.includes(`/${entryFile}`), `The source map does not list ${entryFile}.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  assert(developmentSources.length === 0, `The bundle contains ${developmentSources.join(', ')}.`);
}
