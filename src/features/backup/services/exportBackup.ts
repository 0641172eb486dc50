import { repository } from '@/infrastructure/database';
import type { Loss } from '@/infrastructure/database/records/mend';
import { files } from '@/infrastructure/files';
import { dayOf } from '@/shared/domain/day';

import type { OnProgress } from './readBackup';
import { writeBackup } from './writeBackup';

export interface MadeBackup {
  name: string;
  /** The instant that it shows. */
  at: number;
  losses: Loss[];
}

/** Hands the user a backup file. */
export async function exportBackup(onProgress: OnProgress): Promise<MadeBackup> {
  const at = Date.now();
  const made: MadeBackup = { name: `taekwondo-backup-${dayOf(at)}.json`, at, losses: [] };
  await files.exportText(made.name, 'application/json', async (append) => {
    made.losses = await writeBackup(repository, at, append, onProgress);
  });
  return made;
}
