import { metresBetween } from '@/shared/domain/route';

import type { Place, Stage } from './gps.types';

/** Faster than this is a sprint or a vehicle, and only its length tells which. */
const FAST_MS = 7;
const SCATTER_MS = 2;
/** No sprint gets further than this head start on this speed, or lasts this long. */
const SPRINT = { headStartM: 45, speedMs: 7.5, longestSec: 75 };
/** One or two wild steps are the receiver's, not a car's. */
const SHORTEST_RIDE_SEC = 8;
/** Traffic is slow for a while too. Only this much slow headway, with no burst in it, is running again. */
const ON_FOOT_SEC = 120;
const HEADWAY_MS = 1;
/** Bounds what is held through a long stop after a ride. */
const MOST_HELD = 600;

/**
 * Leaves out what was covered in a vehicle. `onRide` comes before the first place on foot after a ride, or at the
 * end, with the time until which it lasted.
 */
export function rideStage(emit: (place: Place) => void, onRide: (untilMs: number) => void): Stage<Place> {
  let last: Place | undefined;
  let held: Place[] = [];
  let isRiding = false;
  /** What the held places add up to: fast steps on foot, and slow ones in a ride. */
  let tally = { seconds: 0, metres: 0 };

  function drop(): void {
    held = [];
    tally = { seconds: 0, metres: 0 };
  }

  function release(): void {
    held.forEach(emit);
    drop();
  }

  function onFoot(seconds: number, metres: number, speedMs: number): void {
    // The cap keeps one wild step from making those after it seem fast.
    tally = {
      seconds: tally.seconds + seconds,
      metres: tally.metres + Math.min(metres, 2 * FAST_MS * seconds),
    };
    // One slower step within a fast stretch may be scatter.
    const isFast =
      speedMs > FAST_MS || (speedMs > FAST_MS - SCATTER_MS && tally.metres > FAST_MS * tally.seconds);
    if (!isFast) return release();
    const isTooFar = tally.metres > SPRINT.headStartM + SPRINT.speedMs * tally.seconds;
    isRiding = tally.seconds >= SHORTEST_RIDE_SEC && (isTooFar || tally.seconds > SPRINT.longestSec);
    if (isRiding) drop();
  }

  function riding(seconds: number, speedMs: number): void {
    if (speedMs > FAST_MS) return drop();
    if (speedMs >= HEADWAY_MS) tally.seconds += seconds;
    if (held.length > MOST_HELD) held.shift();
    if (tally.seconds < ON_FOOT_SEC) return;
    isRiding = false;
    onRide(held[0].t);
    release();
  }

  return {
    push(place) {
      const seconds = last ? (place.t - last.t) / 1000 : 0;
      const metres = last ? metresBetween(last, place) : 0;
      // The receiver's speed holds for a moment, and not across a hole.
      const speedMs = Math.max(seconds && metres / seconds, seconds <= 2 ? (place.speedMs ?? 0) : 0);
      last = place;
      held.push(place);
      if (isRiding) riding(seconds, speedMs);
      else onFoot(seconds, metres, speedMs);
    },
    flush() {
      if (isRiding && last) onRide(last.t);
      if (isRiding) drop();
      else release();
    },
  };
}
