import path from 'node:path';

export const LOOPBACK_HOST = '127.0.0.1';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/public');
export const SUPPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'support');
export const WEB_EXPORT_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.WEB_EXPORT_DIRECTORY || 'dist/web',
);

/** The script that dev/public/index.html loads from Metro. */
export const DEV_BUNDLE_PATH = '/dev/index.bundle?platform=web';
