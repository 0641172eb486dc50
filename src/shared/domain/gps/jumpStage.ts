import { isReachable, metresBetween } from '@/shared/domain/route';

import type { Fix, Stage } from './gps.types';

/** This many fixes that agree with each other outweigh any track that came before. */
const CONVINCING_FIXES = 10;
const CONVINCING_AT_END = 3;
const MOTORWAY_MS = 50;

const isDrivable = (from: Fix, to: Fix): boolean =>
  isReachable(from, to) || metresBetween(from, to) <= (MOTORWAY_MS * (to.t - from.t)) / 1000;

/**
 * Holds back fixes that no runner could have reached. They are dropped if the track resumes, and passed on once
 * they outnumber it: then it was the track that was wrong, as after a stale first fix, or this is a car.
 */
export function jumpStage(emit: (fix: Fix) => void): Stage {
  let last: Fix | undefined;
  let trusted = 0;
  let strays: Fix[] = [];

  function trust(fixes: Fix[]): void {
    strays = [];
    trusted += fixes.length;
    last = fixes.at(-1);
    fixes.forEach(emit);
  }

  return {
    push(fix) {
      if (!last) return trust([fix]);
      const stray = strays.at(-1);
      // Time alone brings any place within reach, so the nearer of the two tracks gets the fix.
      const followsStrays =
        stray && isDrivable(stray, fix) && metresBetween(stray, fix) < metresBetween(last, fix);
      if (!followsStrays && isReachable(last, fix)) return trust([fix]);

      strays = followsStrays ? [...strays, fix] : [fix];
      if (strays.length > Math.min(trusted, CONVINCING_FIXES)) trust(strays);
    },
    flush() {
      if (strays.length >= CONVINCING_AT_END) trust(strays);
      strays = [];
    },
  };
}
