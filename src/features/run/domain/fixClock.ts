/** Stamps that fall back further than this come from a clock that was set back. */
const SET_BACK_MS = 60_000;

/**
 * Gives fixes their place in the session by their own stamps, since a locked phone hands them over late and in
 * batches. A receiver's clock need not agree with the device's, so the fix that came soonest ties the two together.
 */
export function createFixClock(): (stamps: readonly number[], arrivedMs: number) => number[] {
  let offset = Infinity;
  let latest = -Infinity;
  return (stamps, arrivedMs) => {
    const newest = stamps.reduce((a, b) => Math.max(a, b), -Infinity);
    offset = Math.min(newest < latest - SET_BACK_MS ? Infinity : offset, arrivedMs - newest);
    latest = newest;
    return stamps.map((stamp) => Math.round(stamp + offset));
  };
}
