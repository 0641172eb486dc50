import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(__dirname, '..');

const ask = (command, platform) =>
  JSON.parse(
    execFileSync(process.execPath, ['node_modules/expo/bin/autolinking', command, '-p', platform, '--json'], {
      cwd: root,
      encoding: 'utf8',
    }),
  );

const linked = (platform) => [
  ...Object.keys(ask('react-native-config', platform).dependencies),
  ...ask('resolve', platform).modules.map(({ packageName }) => packageName),
];

it('links on iOS alone the two libraries that would break the Android build', () => {
  const iosOnly = ['expo-widgets', 'react-native-watch-connectivity'];
  const iosOnlyOn = (platform) => linked(platform).filter((name) => iosOnly.includes(name));
  expect(iosOnlyOn('ios').sort()).toEqual(iosOnly);
  expect(iosOnlyOn('android')).toEqual([]);
});

it("keeps the Android widget's picture from other apps", () => {
  const manifest = path.join(
    root,
    'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
  );
  expect(readFileSync(manifest, 'utf8').match(/android:exported="\w+"/g)).toEqual([
    'android:exported="false"',
  ]);
});

it('names no pod like the Apple framework whose headers it needs', () => {
  const { podspecPath } = ask('react-native-config', 'ios').dependencies['react-native-watch-connectivity']
    .platforms.ios;
  expect(path.basename(podspecPath)).toBe('RNWatchConnectivity.podspec');
  expect(readFileSync(podspecPath, 'utf8')).toMatch(/s\.name += "RNWatchConnectivity"/);
});

it('compiles each patched Expo module for Android, where a prebuilt one would lack the patch', () => {
  const patched = readdirSync(path.join(root, 'patches')).flatMap((name) => /^expo-[^+]+/.exec(name) ?? []);
  expect(ask('resolve', 'android').configuration.buildFromSource).toEqual(patched);
});
