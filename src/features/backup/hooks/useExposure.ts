import { repository } from '@/infrastructure/database';
import { useStored } from '@/shared/hooks/useStored';

/** When the last backup was made, and the training that it lacks. */
export const useExposure = () =>
  useStored(['backup', 'exposure'], async () => {
    const state = await repository.archive.backupState();
    return { ...state, ...(await repository.archive.activitySince(state.lastBackupAt ?? 0)) };
  });
