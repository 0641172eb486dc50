import { useEffect } from 'react';
import { AppState } from 'react-native';

import { logError } from '@/infrastructure/errorLog';
import { usePreference } from '@/infrastructure/preferences';
import { healthStore } from '@/native/health-store';

import { exportChanges } from '../services/exportChanges';
import { importHealth } from '../services/importHealth';
import { healthConnected } from '../store/health.store';
import { usePendingExports } from './usePendingExports';

/** Reads at launch and on each return to the foreground. Writes at launch and after each save or deletion. */
export function useHealthSync(): void {
  const store = usePreference(healthConnected) ? healthStore : null;
  const queued = usePendingExports();

  useEffect(() => {
    if (!store) return undefined;
    // A locked phone refuses reads. The next return tries again, and Today names what could not be read.
    const read = (): void => void importHealth(store).catch((error) => logError('health.read', error));
    read();
    const changes = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => changes.remove();
  }, [store]);

  useEffect(() => {
    if (store && queued) void exportChanges(store);
  }, [store, queued]);
}
