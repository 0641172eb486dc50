import type { Leg } from '@/shared/domain/kickTest.types';

import { STANDING } from './anatomy';
import { distance, legPixels, legsMerge, lowerLeg, otherLeg, SEEN, type Skeleton } from './skeleton';

/**
 * The higher foot of one frame, in leg lengths above the sole of the lower one. Reading higher against
 * lower, and not left against right, makes the count blind to swapped labels, bouncing and drift.
 */
export interface FootReading {
  /** `hidden`: the model lost a foot. `merged`: it drew both legs on one, as it also does when they overlap. */
  state: 'clear' | 'merged' | 'hidden';
  leg: Leg;
  seen: number;
  foot: number;
  knee: number;
  /** The lower ankle's row, in pixels. */
  supportY: number;
  legPx: number;
}

const SCALE_MEMORY_MS = 1000;
/** Caps what one frame may claim, so that a wildly large skeleton does not shrink the kicks after it. */
const LARGEST_GROWTH = 1.3;
/** With the hips lower than this the athlete is sitting or lying, not kicking. */
const LOWEST_HIP = 0.5;
/** No one's leg is shorter than their trunk, so the trunk bounds the scale while the legs are foreshortened. */
const LEG_OF_TRUNK = 1.2;

/** Returns a reader that reuses one `FootReading`. */
export function createFootReader() {
  const reading: FootReading = {
    state: 'hidden',
    leg: 'left',
    seen: 0,
    foot: 0,
    knee: 0,
    supportY: 0,
    legPx: 0,
  };
  let lastT = -Infinity;

  /** A bent leg only ever looks shorter, so the scale follows a longer leg quickly and a shorter one slowly. */
  function followScale(t: number, seenPx: number) {
    const memoryMs = seenPx > reading.legPx ? SCALE_MEMORY_MS / 8 : SCALE_MEMORY_MS;
    const believedPx = reading.legPx ? Math.min(seenPx, LARGEST_GROWTH * reading.legPx) : seenPx;
    reading.legPx += (believedPx - reading.legPx) * (1 - Math.exp((lastT - t) / memoryMs));
    lastT = t;
  }

  return (t: number, skeleton: Skeleton): FootReading => {
    const supportLeg = lowerLeg(skeleton);
    const support = skeleton[supportLeg];
    const free = skeleton[otherLeg(supportLeg)];
    followScale(t, Math.max(legPixels(support), LEG_OF_TRUNK * distance(support.shoulder, support.hip)));

    const { legPx } = reading;
    const soleY = support.ankle.y + STANDING.ankle * legPx;
    reading.leg = otherLeg(supportLeg);
    reading.seen = free.ankle.seen;
    reading.foot = (soleY - free.ankle.y) / legPx;
    reading.knee = (soleY - free.knee.y) / legPx;
    reading.supportY = support.ankle.y;

    if (free.ankle.seen < SEEN || (soleY - support.hip.y) / legPx < LOWEST_HIP) reading.state = 'hidden';
    else reading.state = legsMerge(free, support, legPx) ? 'merged' : 'clear';
    return reading;
  };
}
