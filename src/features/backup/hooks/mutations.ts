import { repository } from '@/infrastructure/database';
import { deviceDatabase } from '@/infrastructure/database/device/deviceDatabase';
import type { Loss } from '@/infrastructure/database/records/mend';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

/** Notes that the backup made at this instant was saved somewhere. */
export const useConfirmBackup = (): Writer<number> =>
  useWrite('backup.confirm', (lastBackupAt: number) => repository.archive.setBackupState({ lastBackupAt }));

export const useDismissReminder = (): Writer =>
  useWrite('backup.later', () => repository.archive.setBackupState({ reminderDismissedAt: Date.now() }));

/** Sets an unusable database aside. */
export const useStartEmpty = (): Writer => useWrite('database.setAside', deviceDatabase.setAside);

/** Goes on with what can be read of a damaged database. */
export const useRebuild = (onDone: (losses: Loss[]) => void): Writer =>
  useWrite('database.rebuild', () => repository.archive.rebuild().then(onDone));
