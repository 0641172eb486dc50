import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { listenForInstallOffer } from '@/features/backup';
import { DemoBanner } from '@/features/demo';
import { showPreferences } from '@/features/profile';
import { deviceDatabase } from '@/infrastructure/database/device/deviceDatabase';
import { warmUpChecks } from '@/infrastructure/database/records';
import { logError } from '@/infrastructure/errorLog';
import { keepErrorLog } from '@/infrastructure/errorLog/storedLog';
import { logUncaughtErrors } from '@/infrastructure/errorLog/uncaught';
import { loadPreferences } from '@/infrastructure/preferences';
import { storedReads } from '@/infrastructure/query';
import { listenBeforeRouter } from '@/shared/hooks/useBrowserBack';
import { ToastHost } from '@/shared/ui/toast';
import { loadFonts } from '@/theme/fonts';
import { useIsDark, usePalette } from '@/theme/usePalette';

import { RootStack } from '../navigation/RootStack';
import { keepOffline } from './keepOffline';
import { StorageGate } from './StorageGate';

void SplashScreen.preventAutoHideAsync();
listenBeforeRouter();
logUncaughtErrors();
listenForInstallOffer();

const noteAtStart = (error: unknown): void => logError('startUp', error);
keepErrorLog().catch(noteAtStart);

// Opens the database while the fonts load. StorageGate asks again, and shows any fault.
deviceDatabase.open().catch(noteAtStart);

// The app works with the system font and default settings, so neither failure holds it back.
const prepared = Promise.all(
  [loadFonts(), loadPreferences()].map((loading) => loading.catch(noteAtStart)),
).then(showPreferences);

const AFTER_START_MS = 3000;

export function AppRoot(): ReactElement | null {
  const palette = usePalette();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void prepared.then(() => {
      setReady(true);
      SplashScreen.hide();
    });
    const timer = setTimeout(() => {
      warmUpChecks();
      keepOffline().catch(noteAtStart);
    }, AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
      <ThemeProvider
        value={{ ...base, colors: { ...base.colors, primary: palette.accent, background: palette.ground } }}
      >
        <QueryClientProvider client={storedReads}>
          <StatusBar style="auto" />
          <DemoBanner />
          <StorageGate>
            <RootStack />
          </StorageGate>
          <ToastHost />
        </QueryClientProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
