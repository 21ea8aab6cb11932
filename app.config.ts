// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './constants/theme';
import { buildSettingsSchema } from './lib/platform/build-settings';
import { version } from './package.json';

/** docs/iphone.md describes the OWLTURN_ environment variables. */
const config: ExpoConfig = {
  name: 'Owlturn',
  slug: 'owlturn',
  version,
  platforms: ['ios', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.screen,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.OWLTURN_BUNDLE_ID ?? 'com.owlturn.app',
    buildNumber: process.env.OWLTURN_BUILD_NUMBER ?? '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Owlturn sends your head movement to opentrack on your PC over your local network.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The tick timer measures elapsed time. `pod install` adds the libraries' reasons.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  plugins: [
    'expo-dev-client',
    // An app built with Xcode 27 fails at launch unless it adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Owlturn uses the front camera to follow your head and eyes. No picture is saved or sent.',
        microphonePermission: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/owl-mark.png', imageWidth: 140, backgroundColor: COLORS.screen },
    ],
  ],
  extra: buildSettingsSchema.parse({
    proProductId: process.env.OWLTURN_PRO_PRODUCT_ID ?? 'com.owlturn.app.pro',
    supportUrl: process.env.OWLTURN_SUPPORT_URL,
  }),
};

export default config;
