import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { getCameraPermission } from '../native/cameraPermission';

/** Whether the camera is refused, asked again on each return to the screen or from Settings. It never turns it on. */
export function useCameraRefusal(): { refused: boolean; recheck(): void } {
  const [refused, setRefused] = useState(false);
  const recheck = useCallback(
    () => void getCameraPermission().then((state) => setRefused(state === 'denied')),
    [],
  );
  useFocusEffect(
    useCallback(() => {
      recheck();
      const watcher = AppState.addEventListener('change', recheck);
      return () => watcher.remove();
    }, [recheck]),
  );
  return { refused, recheck };
}
