import type { Picture } from '@/engine';

/** One pixel in this many is compared. It is a prime, so that they do not line up in columns. */
const SPACING = 37;
/** Of 255. Noise and compression change a pixel by less. */
const CHANGED = 24;
/** A picture is moving when this many of those pixels changed, and has frozen when under this share of them do. */
const [MOVING, FROZEN] = [20, 0.03];
/** A picture that stays the same for longer shows someone who is standing still. */
const LONGEST_REPEAT_MS = 300;
/** An athlete pauses between kicks too, but only a slow camera freezes after this many pictures in a row. */
const HABIT = 2;

/**
 * Says whether a frame only repeats the one before, as in a file saved at a higher rate than it was filmed at.
 * Counted as frames, repeats would hide a slow camera.
 */
export function createRepeatCheck(): (picture: Picture, t: number) => boolean {
  let [kept, next] = [new Uint8Array(), new Uint8Array()];
  let last = { t: -Infinity, changes: 0, froze: false };
  let freezes = 0;
  return ({ pixels }, t) => {
    const count = Math.floor(pixels.length / SPACING);
    if (next.length !== count) next = new Uint8Array(count);
    let changes = 0;
    for (let i = 0; i < count; i++) {
      // Green, which is most of brightness.
      next[i] = pixels[i * SPACING] >> 8;
      if (Math.abs(next[i] - kept[i]) > CHANGED) changes++;
    }
    const moved = last.changes >= MOVING;
    if (moved && changes < FROZEN * last.changes && t - last.t < LONGEST_REPEAT_MS) {
      last.froze = true;
      return freezes >= HABIT;
    }
    if (moved) freezes = last.froze ? freezes + 1 : 0;
    [kept, next] = [next, kept];
    last = { t, changes, froze: false };
    return false;
  };
}
