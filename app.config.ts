import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.taekwondotracker.app';
const CRIMSON = '#A9151A';
const FIGURE = './assets/images/figure.png';

const config: ExpoConfig = {
  name: 'Taekwondo Training Tracker',
  slug: 'taekwondo-training-tracker',
  version: '1.0.0',
  scheme: 'taekwondotracker',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { backgroundColor: CRIMSON, foregroundImage: FIGURE, monochromeImage: FIGURE },
  },
  web: { output: 'single', favicon: './assets/images/mark.png' },
  plugins: [
    'expo-router',
    ['expo-splash-screen', { backgroundColor: CRIMSON, image: FIGURE, imageWidth: 240 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
