import type { ExpoConfig } from 'expo/config';

import prompts from './plugins/permissionPrompts.json';
import widget from './src/features/widget/native/widget.json';

const STORE_IDENTITY = 'org.taekwondotracker.app';
const APP_GROUP = `group.${STORE_IDENTITY}`;
const SHORT_NAME = 'Taekwondo';
const CRIMSON = '#A9151A';
const FIGURE = './assets/images/figure.png';

// A bundle has no watch target, whose plugin would warn each `npm start` about a missing Apple team.
const isBundling = process.argv.includes('export');

const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Taekwondo Training Tracker',
  slug: 'taekwondo-training-tracker',
  version: '2.0.0',
  scheme: 'taekwondotracker',
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  // Android words its own prompts.
  locales: Object.fromEntries(Object.entries(prompts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: STORE_IDENTITY,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      ...prompts.en,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: STORE_IDENTITY,
    adaptiveIcon: { backgroundColor: CRIMSON, foregroundImage: FIGURE, monochromeImage: FIGURE },
    allowBackup: false,
    permissions: android(
      'CAMERA',
      'health.READ_SLEEP',
      'health.READ_HEART_RATE',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_VO2_MAX',
      'health.READ_EXERCISE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.WRITE_EXERCISE',
    ),
    blockedPermissions: android(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      // expo-sensors declares it for its step counter. Gravity needs no permission.
      'ACTIVITY_RECOGNITION',
    ),
  },
  web: { output: 'single', favicon: './assets/images/mark.png' },
  plugins: [
    // A plugin's changes are applied after those of the plugins below it, so ours come first.
    ['./plugins/withDataOnDevice', { appGroup: APP_GROUP }],
    './plugins/withAndroidHardware',
    './plugins/withLiveSession',
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    'expo-router',
    ['expo-splash-screen', { backgroundColor: CRIMSON, image: FIGURE, imageWidth: 240 }],
    // Built with Xcode 27, an app that has no scene crashes at launch.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        androidForegroundServiceIcon: FIGURE,
      },
    ],
    ['react-native-fast-tflite', { enableAndroidGpuLibraries: true }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: prompts.en.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: prompts.en.NSHealthUpdateUsageDescription,
      },
    ],
    'react-native-health-connect',
    // Neither widget library can translate a gallery entry, so those hold only the name.
    [
      'expo-widgets',
      {
        bundleIdentifier: `${STORE_IDENTITY}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          { ...widget, displayName: SHORT_NAME, description: '', supportedFamilies: ['systemSmall'] },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: SHORT_NAME,
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            // Android caps the memory of a widget's pictures, and this one has two.
            maxResizeHeight: '250dp',
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
    ...(isBundling ? [] : ['@bacons/apple-targets']),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
