import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

import { runExpo } from './run-expo';

/** app.config.ts and everything that it refers to. */
const CONFIG_PATHS = ['app.config.ts', 'package.json', 'assets', 'constants', 'lib/platform'];

/** Rules out the default texts of the config plugins. */
const permissionTextSchema = z.string().startsWith('Owlturn');

const PROPERTY_LIST_SCHEMAS = {
  'Info.plist': z.object({
    CFBundleDisplayName: z.literal('Owlturn'),
    NSCameraUsageDescription: permissionTextSchema,
    NSLocalNetworkUsageDescription: permissionTextSchema,
    NSMicrophoneUsageDescription: z.never().optional(),
    UIApplicationSceneManifest: z.object({}),
    UIBackgroundModes: z.never().optional(),
    UILaunchStoryboardName: z.literal('SplashScreen'),
    UISupportedInterfaceOrientations: z.array(z.string()).length(4),
    UIUserInterfaceStyle: z.literal('Dark'),
  }),
  'PrivacyInfo.xcprivacy': z.object({
    NSPrivacyCollectedDataTypes: z.tuple([]),
    NSPrivacyTracking: z.literal(false),
  }),
};

/** Runs prebuild on a copy, because it replaces ios/ and may rewrite package.json. */
export async function checkPrebuild(outputDirectory: string): Promise<void> {
  for (const configPath of CONFIG_PATHS) {
    await cp(configPath, path.join(outputDirectory, configPath), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  await runExpo('cli', ['prebuild', outputDirectory, '--platform', 'ios', '--no-install']);

  for (const [fileName, schema] of Object.entries(PROPERTY_LIST_SCHEMAS)) {
    const xml = await readFile(path.join(outputDirectory, 'ios/Owlturn', fileName), 'utf8');
    const { error } = schema.safeParse(plist.parse(xml));
    if (error) assert.fail(`${fileName} is invalid:\n${z.prettifyError(error)}`);
  }
}
