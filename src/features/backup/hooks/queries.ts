import { repository, TOPICS } from '@/infrastructure/database';
import { storageHost } from '@/infrastructure/database/device/host';
import { useStored } from '@/shared/hooks/useStored';

/** When the last backup was made, and the training that it lacks. */
export const useExposure = () =>
  useStored(['backupExposure'], ['backupState', 'sessions', 'tests'], async () => {
    const state = await repository.archive.backupState();
    return { ...state, ...(await repository.archive.activitySince(state.lastBackupAt ?? 0)) };
  });

export const useUsage = () =>
  useStored(['storageUsage'], TOPICS, async () => ({
    ...(await repository.archive.usage()),
    persistent: await storageHost.isPersistent(),
  }));
