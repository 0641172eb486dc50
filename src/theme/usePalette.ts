import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { palettes, type Palette } from './palette';

// Every text and card asks, so one listener serves them all, and the system is asked only when it has news.
const listeners = new Set<() => void>();
let isDark = Appearance.getColorScheme() === 'dark';

Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  listeners.forEach((listener) => listener());
});

function subscribe(onChange: () => void): () => void {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
}

const readIsDark = (): boolean => isDark;

// Not `useColorScheme`: in a browser it subscribes again on every render, and so misses a change.
export const useIsDark = (): boolean => useSyncExternalStore(subscribe, readIsDark);

export const usePalette = (): Palette => palettes[useIsDark() ? 'dark' : 'light'];
