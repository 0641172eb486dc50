import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { errorLog } from '@/infrastructure/errorLog';
import { files } from '@/infrastructure/files';

/** Hands the user the log as a text file, newest first, under the versions of the app and the system. */
export function shareErrorLog(): Promise<void> {
  const lines = errorLog
    .getState()
    .map(({ at, times, place, cause }) => `${new Date(at).toISOString()} ${place} (${times}×) ${cause}`);
  const versions = `${Constants.expoConfig?.name} ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version ?? ''}`;
  return files.exportText('taekwondo-errors.txt', 'text/plain', (append) =>
    append(`${[versions, ...lines.reverse()].join('\n')}\n`),
  );
}
