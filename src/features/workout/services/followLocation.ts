import { createArrivalCheck } from '../domain/gps/arrivalCheck';
import { locationSource } from '../native/location';
import type { LocationAccess } from '../native/location.types';
import type { Workout } from '../store/workout.store';

const RETRY_MS = 5000;

/** Feeds a run with fixes. A watch ends for good on an error, so it is started again until it holds. */
export function followLocation(workout: Workout, onAccess: (access: LocationAccess) => void): () => void {
  const isFresh = createArrivalCheck();
  let stopWatch: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let following = true;

  function retrySoon(): void {
    clearTimeout(retry);
    if (following) retry = setTimeout(restart, RETRY_MS);
  }

  function watch(): void {
    stopWatch?.();
    stopWatch = locationSource.watch(({ measuredAt, ...fix }) => {
      if (isFresh(measuredAt, Date.now())) workout.addFix(fix);
    }, retrySoon);
  }

  async function restart(): Promise<void> {
    const access = await locationSource.check();
    if (!following) return;
    onAccess(access);
    if (access === 'granted') watch();
    else retrySoon();
  }

  watch();
  return () => {
    following = false;
    clearTimeout(retry);
    stopWatch?.();
  };
}
