const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const excludeAll = (tag) =>
  `  <${tag}>\n${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />\n`).join('')}  </${tag}>\n`;

const ANDROID_FILES = {
  // From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
${excludeAll('cloud-backup')}${excludeAll('device-transfer')}</data-extraction-rules>`,
  // A debug build needs the network to reach Metro. A release build cannot open a socket at all.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>`,
};

const withAndroidFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(ANDROID_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);

const withNoAndroidBackup = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

/** The folders of the database and of the widget's card. async-storage excludes its own. */
const excludeFromICloud = (appGroup) => `    let privateFolders: [URL?] = [
      FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first?.appendingPathComponent("SQLite"),
      FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")?.appendingPathComponent("Library"),
    ]
    for case var folder? in privateFolders {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

const withNoICloudBackup = (config, { appGroup }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: excludeFromICloud(appGroup),
      tag: 'data-on-device',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** expo-widgets adds the entitlement whatever its options say. */
const withNoPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Closes each way by which the system would copy the user's data off the device. */
module.exports = (config, options) =>
  withPlugins(config, [withAndroidFiles, withNoAndroidBackup, [withNoICloudBackup, options], withNoPush]);
