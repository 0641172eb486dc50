import type { Repository } from '@/infrastructure/database';
import type { Loss } from '@/infrastructure/database/records/mend';

import { createBackupWriter } from './backupFormat';
import type { OnProgress } from './readBackup';

/** Writes all that can be read, and names the rest. */
export async function writeBackup(
  { archive }: Repository,
  now: number,
  append: (text: string) => void,
  onProgress?: OnProgress,
): Promise<Loss[]> {
  const writer = createBackupWriter(now, append);
  const losses = await archive.read((batch, databaseBytes) => {
    const written = writer.add(batch);
    // A backup is about as large as its database.
    onProgress?.(Math.min(1, written / databaseBytes));
  });
  writer.finish();
  return losses;
}
