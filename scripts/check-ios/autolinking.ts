import assert from 'node:assert/strict';
import path from 'node:path';

import { difference } from 'es-toolkit';
import { z } from 'zod';

import { readModuleSources } from './module-sources';
import { runExpo } from './run-expo';

const expoModulesSchema = z.object({
  modules: z.array(z.object({ modules: z.array(z.object({ class: z.string() })) })),
});
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

async function queryAutolinking(command: string, platform: string): Promise<unknown> {
  return JSON.parse(await runExpo('autolinking', [command, '--platform', platform, '--json']));
}

/** Checks that `pod install` would link react-native-udp and each *Module.swift in modules/. */
export async function checkAutolinking(): Promise<void> {
  const { modules: packages } = expoModulesSchema.parse(await queryAutolinking('resolve', 'apple'));
  const linkedClasses = packages.flatMap(({ modules }) => modules.map((module) => module.class));
  const expectedClasses = Object.keys(readModuleSources('.swift'))
    .map((filePath) => path.basename(filePath, '.swift'))
    .filter((className) => className.endsWith('Module'));
  const missingClasses = difference(expectedClasses, linkedClasses);
  assert(missingClasses.length === 0, `Autolinking omits ${missingClasses.join(', ')}.`);

  const { dependencies } = reactNativeConfigSchema.parse(
    await queryAutolinking('react-native-config', 'ios'),
  );
  assert('react-native-udp' in dependencies, 'Autolinking omits react-native-udp.');
}
