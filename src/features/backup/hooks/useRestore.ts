import { useState } from 'react';

import { repository, type RecordCounts } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';

import { readBackup, type Backup } from '../services/readBackup';
import { restoreBackup } from '../services/transfer';
import { useTask } from './useTask';

type RestoreStage =
  | { name: 'choose' }
  | { name: 'review'; fileName: string; backup: Backup }
  | { name: 'done'; added: RecordCounts };

/** Choose a file, see what it holds, restore it. `makeRoom` runs just before anything is written. */
export function useRestore(makeRoom?: () => Promise<void>) {
  const [step, setStep] = useState<RestoreStage>({ name: 'choose' });
  const { run, progress, failure } = useTask('backup.restore');

  async function choose() {
    // Outside the task: some browsers never say that their file dialog was closed.
    const picking = files.pickJson();
    const [picked] = await Promise.allSettled([picking]);
    if (picked.status === 'fulfilled' && !picked.value) return;
    await run(async (onProgress) => {
      setStep({ name: 'choose' });
      const file = await picking;
      if (!file) return;
      const backup = await readBackup(file, onProgress).finally(file.release);
      setStep({ name: 'review', fileName: file.name, backup });
    });
  }

  const restore = (backup: Backup) =>
    run(async (onProgress) => {
      await makeRoom?.();
      const added = await restoreBackup(repository, backup, onProgress);
      setStep({ name: 'done', added });
    });

  return { step, progress, failure, choose, restore };
}
