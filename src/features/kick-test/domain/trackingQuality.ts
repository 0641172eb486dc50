import type { TestSet } from '@/shared/domain/kickTest.types';
import { clamp, roundTo } from '@/shared/domain/numbers';

import { isDuring, LOST_AFTER_MS, type Step } from './timetable';

export type TrackingQuality = Pick<TestSet, 'trackedPct' | 'longestHoleMs' | 'fps' | 'slowestFps'>;

/** One analysed frame, with `t` from the start of set 1. */
export interface AnalysedFrame {
  t: number;
  seen: boolean;
}

const MIN_TRACKED_PCT = 90;
/** A frame vouches for no more time than this, so a stalled or crawling camera counts as not tracking. */
const FRAME_VOUCHES_MS = 150;

/** Slower than this for this long, whole kicks fall between two frames. */
const SLOW = { fps: 10, ms: 3000 };

/** Why a set cannot be trusted, if it cannot. */
export function flagOf({
  trackedPct,
  longestHoleMs,
  fps,
  slowestFps = fps,
}: TrackingQuality): 'lost' | 'slow' | null {
  // The search for a lost athlete slows the frames too, so a hole is named first.
  if (longestHoleMs >= LOST_AFTER_MS) return 'lost';
  if (slowestFps < SLOW.fps) return 'slow';
  return trackedPct < MIN_TRACKED_PCT ? 'lost' : null;
}

/** Whether the latest frames of a set that is under way came slowly enough to flag it. */
export function isCrawling(sightings: readonly AnalysedFrame[], set: Step): boolean {
  const last = sightings.length - 1;
  const first = sightings[last - (SLOW.fps * SLOW.ms) / 1000];
  return first !== undefined && first.t >= set.start && sightings[last].t - first.t > SLOW.ms;
}

function slowestFps(frames: readonly number[], { start, end }: Step): number {
  const windowMs = Math.min(SLOW.ms, end - start);
  let fewest = Infinity;
  let [first, next] = [0, 0];
  // The emptiest window opens with the set, or just after a frame.
  for (const opens of [start - 1, ...frames]) {
    const from = Math.min(opens, end - 1 - windowMs);
    while (frames[first] <= from) first++;
    while (frames[next] <= from + windowMs) next++;
    fewest = Math.min(fewest, next - first);
  }
  return roundTo((1000 * fewest) / windowMs, 1);
}

/** Weighted by time, not by frames: a search for a lost athlete yields fewer frames than tracking does. */
export function trackingQuality(sightings: readonly AnalysedFrame[], set: Step): TrackingQuality {
  const inside = (t: number) => clamp(t, set.start, set.end);
  const setMs = set.end - set.start;
  let trackedMs = 0;
  let longestHoleMs = 0;
  let lastSeen = set.start;

  sightings.forEach(({ t, seen }, i) => {
    if (!seen) return;
    trackedMs += inside(Math.min(t + FRAME_VOUCHES_MS, sightings[i + 1]?.t ?? Infinity)) - inside(t);
    longestHoleMs = Math.max(longestHoleMs, inside(t) - lastSeen);
    lastSeen = inside(t);
  });

  const frames = sightings.flatMap(({ t }) => (isDuring(t, set) ? t : []));
  return {
    // Rounded down, so that a flagged 89.6% never prints as 90%.
    trackedPct: Math.floor(roundTo((100 * trackedMs) / setMs, 3)),
    longestHoleMs: Math.floor(Math.max(longestHoleMs, set.end - lastSeen)),
    fps: roundTo((1000 * frames.length) / setMs, 1),
    slowestFps: slowestFps(frames, set),
  };
}
