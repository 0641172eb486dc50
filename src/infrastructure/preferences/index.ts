import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { logError } from '../errorLog';

const PREFIX = 'preference.';

const useValues = create<Record<string, unknown>>(() => ({}));

const ownKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Runs once before the first screen, so that every later read is synchronous. */
export async function loadPreferences(): Promise<void> {
  const stored = await AsyncStorage.multiGet(await ownKeys());
  useValues.setState(Object.fromEntries(stored.map(([key, json]) => [key, JSON.parse(json ?? 'null')])));
}

export async function clearPreferences(): Promise<void> {
  // Memory first, so that nothing still running acts on a setting and writes another meanwhile.
  useValues.setState({}, true);
  await AsyncStorage.multiRemove(await ownKeys());
}

export interface Preference<T> {
  get(): T;
  set(value: T): void;
}

/** A small JSON setting. Training data belongs in the database, never here. */
export function definePreference<T>(name: string, initial: T): Preference<T> {
  const key = PREFIX + name;
  return {
    get: () => (useValues.getState()[key] as T | undefined) ?? initial,
    set(value) {
      useValues.setState({ [key]: value });
      // On a full disk the setting still holds until the app closes.
      AsyncStorage.setItem(key, JSON.stringify(value)).catch((error) => logError('preference.save', error));
    },
  };
}

export const usePreference = <T>(preference: Preference<T>): T => useValues(preference.get);
