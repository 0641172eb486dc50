/** A frame this late means that one of the clocks jumped, as a camera's does when it restarts. */
const JUMP_MS = 1000;

/**
 * Maps a camera's timestamps onto our clock. The frame that arrived soonest gives the offset, so the spacing of
 * frames stays the camera's own however unevenly they arrive.
 */
export function createCaptureClock(): (stampMs: number, arrivedAt: number) => number {
  let offset = Infinity;
  return (stampMs, arrivedAt) => {
    const lag = arrivedAt - stampMs;
    if (lag < offset || lag > offset + JUMP_MS) offset = lag;
    return stampMs + offset;
  };
}
