import { PermissionsAndroid } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { palettes } from '@/theme/palette';

import type { Waker } from './keepAlive.types';

/** A foreground service holds the process and the processor, and React Native runs timers while its task is open. */
export const waker: Waker | null = {
  async start({ title, text }) {
    // From Android 14, naming `connectedDevice` without this permission ends the app.
    const mayConnect = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    await BackgroundService.start(() => new Promise(() => undefined), {
      taskName: 'session',
      taskTitle: title,
      taskDesc: text,
      // expo-location's plugin draws this one.
      taskIcon: { name: 'location_foreground_service_icon', type: 'drawable' },
      color: palettes.light.accent,
      foregroundServiceType: mayConnect ? ['mediaPlayback', 'connectedDevice'] : ['mediaPlayback'],
    });
  },
  stop: () => BackgroundService.stop(),
};
