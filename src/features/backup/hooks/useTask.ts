import { useRef, useState } from 'react';

import { logError } from '@/infrastructure/errorLog';

import type { OnProgress } from '../services/readBackup';

/** One long job at a time. `progress` is null between jobs, and `failure` holds what the last one threw. */
export function useTask(place: string) {
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const running = useRef(false);

  async function run(job: (onProgress: OnProgress) => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    setProgress(0);
    await job(setProgress).catch((error) => {
      logError(place, error);
      setFailure(error);
    });
    running.current = false;
    setProgress(null);
  }

  return { run, progress, failure };
}
