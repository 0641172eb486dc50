import { useEffect, useRef, useState } from 'react';

import { logError } from '@/infrastructure/errorLog';
import { files } from '@/infrastructure/files';
import type { PickedFile } from '@/infrastructure/files/files.types';
import type { Physiology } from '@/shared/domain/heartRate.types';

import { withAnswer, type Answer, type Found, type Scan } from '../domain/found';
import type { Imported } from '../services/importFiles';

const EXTENSIONS = ['.fit', '.tcx', '.gpx', '.zip', '.gz'];
const STOPPED = new Error('Stopped');

/** The readers are large, so a browser fetches them only when they are needed. */
const loadImporter = () => import('../services/importFiles');

interface State {
  work: { step: 'reading' | 'storing'; done: number } | null;
  scan: Scan | null;
  outcome: Imported | 'readFailed' | 'storeFailed' | 'stopped' | null;
}

export interface Import extends State {
  pick(): Promise<void>;
  answer(one: Found, answer: Answer): void;
  store(physiology: Physiology): Promise<void>;
  stop(): void;
}

const IDLE: State = { work: null, scan: null, outcome: null };

export function useImport(): Import {
  const [state, setState] = useState(IDLE);
  const job = useRef({ picked: [] as PickedFile[], isBusy: false, isStopped: false });
  const change = (part: Partial<State>): void => setState((before) => ({ ...before, ...part }));

  useEffect(() => {
    const { current } = job;
    return () => {
      current.isStopped = true;
      current.picked.forEach((file) => file.release());
    };
  }, []);

  function hold(picked: PickedFile[]): void {
    job.current.picked.forEach((file) => file.release());
    job.current.picked = picked;
  }

  async function run(
    step: 'reading' | 'storing',
    task: (onProgress: (done: number) => void) => Promise<Partial<State>>,
  ): Promise<void> {
    if (job.current.isBusy) return;
    Object.assign(job.current, { isBusy: true, isStopped: false });
    let shown = -1;
    const end = await task((done) => {
      if (job.current.isStopped) throw STOPPED;
      if (Math.floor(100 * done) > shown) change({ work: { step, done }, outcome: null });
      shown = Math.floor(100 * done);
    }).catch((error: unknown): Partial<State> => {
      if (error === STOPPED) return { outcome: step === 'storing' ? 'stopped' : null };
      logError('watchFiles.import', error);
      return { outcome: step === 'storing' ? 'storeFailed' : 'readFailed' };
    });
    job.current.isBusy = false;
    change({ ...end, work: null });
  }

  return {
    ...state,
    pick: () =>
      run('reading', async (onProgress) => {
        const picked = await files.pickMany(EXTENSIONS);
        if (!picked.length) return {};
        hold(picked);
        change({ scan: null });
        onProgress(0);
        return { scan: await (await loadImporter()).scanFiles(picked, onProgress) };
      }),
    answer: (one, answer) =>
      state.scan && change({ scan: { ...state.scan, found: withAnswer(state.scan.found, one, answer) } }),
    store: (physiology) =>
      run('storing', async (onProgress) => {
        onProgress(0);
        const { importFiles } = await loadImporter();
        const outcome = await importFiles(
          job.current.picked,
          state.scan?.found ?? [],
          physiology,
          onProgress,
        );
        hold([]);
        return { scan: null, outcome };
      }),
    stop() {
      job.current.isStopped = true;
    },
  };
}
