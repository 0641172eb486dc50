import { useColorScheme } from 'react-native';

import { palettes, type Palette } from './palette';

export const usePalette = (): Palette => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
