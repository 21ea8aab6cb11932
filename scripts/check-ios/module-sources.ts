import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Maps each file's path, relative to the project, to its text. */
export type Sources = Record<string, string>;

export function readModuleSources(suffix: '.swift' | '-module.ts'): Sources {
  const filePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => path.join('modules', filePath));
  return Object.fromEntries(
    filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}
