import { repository } from '@/infrastructure/database';
import { deviceDatabase } from '@/infrastructure/database/device/deviceDatabase';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

/** Notes that the backup made at this instant was saved somewhere. */
export const useConfirmBackup = (): Writer<number> =>
  useWrite('backup.confirm', (lastBackupAt: number) => repository.archive.setBackupState({ lastBackupAt }));

export const useDismissReminder = (): Writer =>
  useWrite('backup.later', () => repository.archive.setBackupState({ reminderDismissedAt: Date.now() }));

/** Sets an unusable database aside. */
export const useStartEmpty = (): Writer => useWrite('database.setAside', deviceDatabase.setAside);
