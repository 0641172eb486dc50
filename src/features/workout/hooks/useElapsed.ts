import { useEffect, useState } from 'react';

import type { Workout } from '../store/workout.store';

/** Often enough that no shown second is skipped or visibly late. */
const TICK_MS = 250;

/** The session's time in ms. Call it in the smallest component that shows it. */
export function useElapsed({ store, elapsedMs }: Workout): number {
  const [elapsed, setElapsed] = useState(elapsedMs);
  useEffect(() => {
    const tick = (): void => setElapsed(elapsedMs());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = store.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [store, elapsedMs]);
  return elapsed;
}
