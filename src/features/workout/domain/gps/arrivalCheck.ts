const STALE_MS = 10_000;

/**
 * Fixes are timed by their arrival, because a receiver's clock need not agree with the device's. Its intervals
 * still give away the cached fix that comes first after a lock, which would hide the ground covered meanwhile.
 */
export function createArrivalCheck(): (measuredAt: number, arrivedAt: number) => boolean {
  let lastDelay = Infinity;
  return function isFresh(measuredAt, arrivedAt) {
    const delay = arrivedAt - measuredAt;
    const fresh = delay - lastDelay < STALE_MS;
    lastDelay = delay;
    return fresh;
  };
}
