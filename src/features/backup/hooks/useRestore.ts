import { useEffect, useState } from 'react';

import { repository } from '@/infrastructure/database';
import type { Restored } from '@/infrastructure/database/sql/archive';
import type { MergeChoices } from '@/infrastructure/database/sql/merge';
import { files } from '@/infrastructure/files';
import type { PickedFile } from '@/infrastructure/files/files.types';
import type { Athlete } from '@/shared/domain/person.types';

import type { OnProgress } from '../services/readBackup';
import { previewBackup, restoreBackup, takeTestsIntoClub, type Preview } from '../services/restoreBackup';
import { useTask } from './useTask';

/** What the user asks for: the backup as their own, or its owner's tests for a Club athlete. */
export type RestoreRequest = MergeChoices | { athlete: Athlete };

interface Reviewed {
  file: PickedFile;
  preview: Preview;
}

/** Choose a file, see what it would do, do it, and perhaps take it back. */
export function useRestore() {
  const [reviewed, setReviewed] = useState<Reviewed | null>(null);
  const [restored, setRestored] = useState<(Restored & { request: RestoreRequest }) | null>(null);
  const [undone, setUndone] = useState(false);
  const { run, progress, failure } = useTask('backup.restore');

  // The file is read once for the preview and once more to restore it.
  useEffect(() => reviewed?.file.release, [reviewed]);

  async function choose(): Promise<void> {
    // Outside the task: some browsers never say that their file dialog was closed.
    const picking = files.pickJson();
    const [picked] = await Promise.allSettled([picking]);
    if (picked.status === 'fulfilled' && !picked.value) return;
    await run(async (onProgress) => {
      setReviewed(null);
      setUndone(false);
      const file = await picking;
      if (!file) return;
      const preview = await previewBackup(repository, file, onProgress).catch((error: unknown) => {
        file.release();
        throw error;
      });
      setReviewed({ file, preview });
    });
  }

  const carryOut = (
    { file, preview }: Reviewed,
    request: RestoreRequest,
    onProgress: OnProgress,
  ): Promise<Restored> =>
    'athlete' in request
      ? takeTestsIntoClub(repository, file, request.athlete, onProgress)
      : restoreBackup(repository, file, { ...request, createdAt: preview.createdAt }, onProgress);

  const restore = (request: RestoreRequest): Promise<void> =>
    run(async (onProgress) => {
      if (reviewed) setRestored({ ...(await carryOut(reviewed, request, onProgress)), request });
    });

  const undo = (): Promise<void> =>
    run(async () => {
      await restored?.undo();
      setRestored(null);
      setUndone(true);
    });

  return { reviewed, restored, undone, progress, failure, choose, restore, undo };
}

export type RestoreState = ReturnType<typeof useRestore>;
