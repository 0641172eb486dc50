import { useSyncExternalStore } from 'react';

import type { LiveRun } from '../services/liveRun';

const TICK_MS = 500;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The session's time in ms, to the second. */
export const useRunTime = (run: LiveRun): number =>
  useSyncExternalStore(subscribe, () => 1000 * Math.floor(run.elapsedMs() / 1000));
