import AsyncStorage from '@react-native-async-storage/async-storage';

import { addToLog, errorLog, type LoggedError } from '.';

// Not in the database, whose faults it has to record.
const KEY = 'errorLog';

/** Brings back the log of earlier launches, and stores each change from here on. */
export async function keepErrorLog(): Promise<void> {
  errorLog.subscribe((log) => {
    // Logging this failure would only cause the next. The log then holds until the app closes.
    (log.length ? AsyncStorage.setItem(KEY, JSON.stringify(log)) : AsyncStorage.removeItem(KEY)).catch(
      () => {},
    );
  });
  const earlier: LoggedError[] | null = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
  if (earlier) errorLog.setState((log) => log.reduce(addToLog, earlier), true);
}

export const clearErrorLog = (): void => errorLog.setState([], true);
