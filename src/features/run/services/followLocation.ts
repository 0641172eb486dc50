import { locationSource } from '../native/location';
import type { LocationAccess, Position } from '../native/location.types';

const RETRY_MS = 5000;

/** A watch ends for good on an error, so it is started again until it holds. */
export function followLocation(
  onPositions: (batch: Position[]) => void,
  onAccess: (access: LocationAccess) => void,
): () => void {
  let stopWatch: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let following = true;

  function retrySoon(): void {
    clearTimeout(retry);
    if (following) retry = setTimeout(restart, RETRY_MS);
  }

  function watch(): void {
    // In this order, the receiver is never off in between.
    const stopLast = stopWatch;
    stopWatch = locationSource.watch(onPositions, retrySoon);
    stopLast?.();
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
