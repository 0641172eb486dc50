import type { RecordCounts, Repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';

import { createBackupWriter } from './backupFormat';
import { trackProgress, type OnProgress } from './progress';
import type { Backup } from './readBackup';

export async function writeBackup(
  { archive }: Repository,
  now: number,
  append: (text: string) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const advance = trackProgress((await archive.usage()).counts, onProgress);
  const writer = createBackupWriter(now, append);
  await archive.read((kind, batch) => {
    writer.add(kind, batch);
    advance(kind, batch.length);
  });
  writer.finish();
}

/** Counts the records that were new. */
export async function restoreBackup(
  { archive }: Repository,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<RecordCounts> {
  const hadTraining = (await archive.activitySince(0)).count > 0;
  const added = await archive.merge(backup.archive, trackProgress(backup.counts, onProgress));
  // The file now holds all that the device does. Failing to note that must not report the restore as failed.
  if (!hadTraining)
    await archive
      .setBackupState({ lastBackupAt: backup.createdAt })
      .catch((error) => logError('backup.note', error));
  return added;
}
