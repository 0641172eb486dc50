const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ble-plx's own plugin declares location a second time with another SDK limit, and these two without one.
const BLUETOOTH = {
  BLUETOOTH: { 'android:maxSdkVersion': '30' },
  BLUETOOTH_ADMIN: { 'android:maxSdkVersion': '30' },
  BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
  BLUETOOTH_CONNECT: {},
};

// The permissions would otherwise hide the app from tablets that lack one of these.
const OPTIONAL_HARDWARE = ['bluetooth', 'camera', 'camera.autofocus', 'location', 'location.gps'];

function declare(manifest, tag, name, attributes) {
  const others = (manifest[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  manifest[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
}

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    for (const [name, attributes] of Object.entries(BLUETOOTH))
      declare(manifest, 'uses-permission', `android.permission.${name}`, attributes);
    for (const name of OPTIONAL_HARDWARE)
      declare(manifest, 'uses-feature', `android.hardware.${name}`, { 'android:required': 'false' });
    // A restore reads the whole backup as one string.
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:largeHeap'] = 'true';
    return mod;
  });
