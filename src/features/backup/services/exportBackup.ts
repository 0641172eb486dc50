import { repository } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';
import { dayOf } from '@/shared/domain/day';

import type { OnProgress } from './progress';
import { writeBackup } from './transfer';

/** Hands the user a backup file, and returns its name and the instant that it shows. */
export async function exportBackup(onProgress: OnProgress): Promise<{ name: string; at: number }> {
  const at = Date.now();
  const name = `taekwondo-backup-${dayOf(at)}.json`;
  await files.exportText(name, 'application/json', (append) =>
    writeBackup(repository, at, append, onProgress),
  );
  return { name, at };
}
