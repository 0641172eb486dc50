import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '@/shared/domain/person.types';

const root = path.resolve(__dirname, '..');
const modules = path.join(root, 'node_modules');
const INPUTS = [
  'app.config.ts',
  'package.json',
  'plugins',
  'targets',
  'assets/images',
  'src/features/widget/native/widget.json',
];
const APP = 'ios/TaekwondoTrainingTracker';
const MAIN = 'android/app/src/main';

let project;
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const infoPlist = () => plist.parse(read(`${APP}/Info.plist`));
const plistKeys = (file) => all(read(file), /<key>(.*?)<\/key>/g);

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const input of INPUTS) cpSync(path.join(root, input), path.join(project, input), { recursive: true });
  symlinkSync(modules, path.join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [
      path.join(modules, 'expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--template',
      path.join(modules, 'expo/template.tgz'),
    ],
    {
      cwd: project,
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}, 300_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('Android', () => {
  it('asks in a release for what the app uses and no more, the libraries’ own manifests included', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => path.join(modules, name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const tags = [
      ...libraries,
      `${MAIN}/AndroidManifest.xml`,
      'android/app/src/release/AndroidManifest.xml',
    ].flatMap((file) => all(read(file), /(<uses-permission[^>]*>)/g));
    const nameIn = (tag) => /android:name="(?:android\.permission\.)?(.*?)"/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);

    expect([...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'health.READ_EXERCISE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_VO2_MAX',
      'health.WRITE_EXERCISE',
    ]);
  });

  it('turns off backup, device transfer and update checks', () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    const rules = read(`${MAIN}/res/xml/data_extraction_rules.xml`);
    for (const way of ['cloud-backup', 'device-transfer'])
      expect(all(rules.split(way)[1], /<exclude domain="(\w+)" path="\."/g)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
  });

  it('lets other apps open only the screen and Health Connect’s link to it', () => {
    const tags = all(read(`${MAIN}/AndroidManifest.xml`), /(<[^>]*android:exported="true"[^>]*>)/g);
    expect(tags.flatMap((tag) => all(tag, /android:name="(.*?)"/g))).toEqual([
      '.MainActivity',
      'ViewPermissionUsageActivity',
    ]);
  });

  it('has the services of a live session, with their icon, and never asks for location in the background', () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    const services = all(
      manifest + read(`${modules}/expo-location/android/src/main/AndroidManifest.xml`),
      /foregroundServiceType="(.*?)"/g,
    );
    expect(services).toEqual(['connectedDevice|mediaPlayback', 'location']);
    expect(manifest).toMatch(/<service[^>]*RNBackgroundActionsTask[^>]*stopWithTask="true"/);
    expect(manifest).not.toContain('BACKGROUND_LOCATION');
    expect(
      existsSync(path.join(project, MAIN, 'res/drawable-mdpi/location_foreground_service_icon.png')),
    ).toBe(true);
  });

  it('needs no hardware that a tablet may lack', () => {
    const features = all(read(`${MAIN}/AndroidManifest.xml`), /(<uses-feature[^>]*>)/g);
    expect(features.filter((tag) => tag.includes('required="false"'))).toHaveLength(5);
    expect(features).toHaveLength(5);
  });

  it('has the widget, which redraws with the app closed', () => {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('<receiver android:name=".widget.TodayWidget"');
    expect(read(`${MAIN}/res/xml/widgetprovider_todaywidget.xml`)).toContain('updatePeriodMillis="1800000"');
  });
});

describe('iOS', () => {
  // App Store Connect wants a text for whatever a library links: the microphone's prompt is never shown.
  const PROMPTS = [
    'BluetoothAlways',
    'Camera',
    'HealthShare',
    'HealthUpdate',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
  ];
  const promptsIn = (file) => all(read(file), /NS(\w+)UsageDescription/g).sort();

  it('has only the prompts that the app needs, each in five languages', () => {
    // The development client adds this one, and takes it out again in a release build.
    expect(promptsIn(`${APP}/Info.plist`).filter((name) => name !== 'LocalNetwork')).toEqual(PROMPTS);
    expect(read(`${APP}.xcodeproj/project.pbxproj`)).toContain('Strip Local Network Keys for Release');

    const files = LANGUAGES.map((language) => `${APP}/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const file of files) expect(promptsIn(file)).toEqual(PROMPTS);
    expect(new Set(files.flatMap((file) => read(file).trim().split('\n'))).size).toBe(
      files.length * PROMPTS.length,
    );
  });

  it('words each prompt itself, with no library’s default', () => {
    expect(infoPlist()).toMatchObject(JSON.parse(read('plugins/permissionPrompts.json')).en);
  });

  it('starts in a scene, as the iOS 27 SDK demands', () => {
    const scenes = infoPlist().UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(read(`${APP}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
    expect(read(`${APP}/AppDelegate.swift`)).not.toContain('UIWindow(frame');
  });

  it('runs in the background only for a live session, and shows its files to no computer', () => {
    const info = infoPlist();
    expect(info.UIBackgroundModes).toEqual(['audio', 'bluetooth-central', 'location']);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    for (const key of ['UIFileSharingEnabled', 'BGTaskSchedulerPermittedIdentifiers'])
      expect(info).not.toHaveProperty(key);
  });

  it('is entitled to health data and the widget’s group, and not to push or iCloud', () => {
    expect(plistKeys(`${APP}/TaekwondoTrainingTracker.entitlements`)).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.security.application-groups',
    ]);
  });

  it('keeps the database, the settings and the widget’s card out of iCloud', () => {
    expect(read(`${APP}/AppDelegate.swift`)).toMatch(
      /"SQLite"[^]*"group\.[^]*isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/,
    );
    expect(infoPlist().RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('embeds the widget and the watch app', () => {
    const xcodeProject = read(`${APP}.xcodeproj/project.pbxproj`);
    expect(xcodeProject).toContain('ExpoWidgetsTarget.appex in Embed Foundation Extensions');
    expect(xcodeProject).toContain('TrackerWatch.app in Embed Watch Content');
    expect(read('ios/ExpoWidgetsTarget/TodayWidget.swift')).toContain('"TodayWidget"');
    expect(plistKeys('ios/.targets/TrackerWatch/generated.entitlements')).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  it('has every word of the watch app in five languages, and names its buttons as the phone does', () => {
    const catalogue = (name) => JSON.parse(read(`targets/watch/${name}.xcstrings`)).strings;
    const [words, prompts] = [catalogue('Localizable'), catalogue('InfoPlist')];
    const swift = read('targets/watch/WatchApp.swift') + read('targets/watch/PulseLink.swift');
    expect(Object.keys(words).sort()).toEqual(all(swift, /(?:Button\(|localized: )"(.*?)"/g).sort());
    expect(Object.keys(prompts)).toEqual(
      plistKeys('targets/watch/Info.plist').filter((key) => key.startsWith('NS')),
    );
    for (const { localizations } of Object.values({ ...words, ...prompts }))
      expect(Object.keys(localizations).sort()).toEqual([...LANGUAGES].sort());

    for (const language of LANGUAGES)
      for (const button of ['Workout', 'Test pulse only'])
        expect(require(`@/i18n/locales/${language}/devices`).default.watch.modes).toContain(
          words[button].localizations[language].stringUnit.value,
        );
  });
});
