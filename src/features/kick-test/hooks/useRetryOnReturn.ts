import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { getCameraPermission } from '../native/cameraPermission';
import type { TestRunner } from '../services/testRunner';

/** Opens a refused camera again once the user is back from allowing it in Settings. */
export function useRetryOnReturn({ store }: TestRunner, retry: () => void): void {
  const onReturn = useEffectEvent(async () => {
    // Only when it is granted: Android's own prompt also leaves the app and returns, and would be raised again.
    if (store.getState().camera === 'denied' && (await getCameraPermission()) === 'granted') retry();
  });
  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) => state === 'active' && void onReturn());
    return () => watcher.remove();
  }, []);
}
