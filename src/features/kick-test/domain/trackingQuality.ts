import type { TestSet } from '@/shared/domain/kickTest.types';
import { clamp, roundTo } from '@/shared/domain/numbers';

import { isDuring, LOST_AFTER_MS, type Step } from './timetable';

export type TrackingQuality = Pick<TestSet, 'trackedPct' | 'longestHoleMs' | 'fps'>;

/** One analysed frame, with `t` from the start of set 1. */
export interface AnalysedFrame {
  t: number;
  seen: boolean;
}

const MIN_TRACKED_PCT = 90;
/** A frame vouches for no more time than this, so a stalled or crawling camera counts as not tracking. */
const FRAME_VOUCHES_MS = 150;

export const isPoorlyTracked = ({ trackedPct, longestHoleMs }: TrackingQuality): boolean =>
  trackedPct < MIN_TRACKED_PCT || longestHoleMs >= LOST_AFTER_MS;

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

  const frames = sightings.filter(({ t }) => isDuring(t, set)).length;
  return {
    // Rounded down, so that a flagged 89.6% never prints as 90%.
    trackedPct: Math.floor(roundTo((100 * trackedMs) / setMs, 3)),
    longestHoleMs: Math.floor(Math.max(longestHoleMs, set.end - lastSeen)),
    fps: roundTo((1000 * frames) / setMs, 1),
  };
}
