import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { palettes, type Palette } from './palette';

function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const readIsDark = (): boolean => Appearance.getColorScheme() === 'dark';

// Not `useColorScheme`: in a browser it subscribes again on every render, and so misses a change.
export const useIsDark = (): boolean => useSyncExternalStore(subscribe, readIsDark);

export const usePalette = (): Palette => palettes[useIsDark() ? 'dark' : 'light'];
