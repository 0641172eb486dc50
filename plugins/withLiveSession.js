const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const withService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:exported': 'false',
          'android:foregroundServiceType': 'connectedDevice|mediaPlayback',
          'android:stopWithTask': 'true',
        },
      },
    ];
    return mod;
  });

const withServicePermissions = (config) =>
  AndroidConfig.Permissions.withPermissions(
    config,
    [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'WAKE_LOCK',
      // expo-task-manager hands fixes over as persisted jobs, which Android refuses without it.
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
  );

/** The whole list, since expo-task-manager adds background fetch, which the app does not use. */
const withModes = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['audio', 'bluetooth-central', 'location'];
    return mod;
  });

/** What lets the bell, the strap and GPS go on behind a locked screen, from Start to Finish. */
module.exports = (config) => withPlugins(config, [withService, withServicePermissions, withModes]);
