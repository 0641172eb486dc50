import { mean } from '@/shared/domain/numbers';
import { isReachable, metresBetween, routeDistance } from '@/shared/domain/route';

import type { Fix, Stage } from './gps.types';

/** A receiver at rest wanders about this far, or as far as the accuracy that it reports. */
const WANDER_M = 8;
/** How many times longer than its chord a trail may be, to pass as a smooth line and as any headway at all. */
const SMOOTH_RATIO = 1.05;
const HEADWAY_RATIO = 1.6;
const STANDING_FIXES = 12;
const TRAIL_FIXES = 40;
/** Zigzags quicker than this are jitter. A slower one may be real. */
const JITTER_MS = 2000;

const isWithin = (ratio: number, trail: Fix[]): boolean =>
  routeDistance(trail) <= ratio * metresBetween(trail[0], trail[trail.length - 1]);

const isStanding = (trail: Fix[]): boolean =>
  trail.length >= STANDING_FIXES && !isWithin(HEADWAY_RATIO, trail);

const centreOf = (trail: Fix[]): Fix => ({
  t: trail[0].t,
  lat: mean(trail.map(({ lat }) => lat)) ?? 0,
  lon: mean(trail.map(({ lon }) => lon)) ?? 0,
});

/** The end of a standstill: the last fixes, as far back as each came closer to where the trail ends. */
function wayOut(trail: Fix[]): Fix[] {
  const toEnd = trail.map((fix) => metresBetween(fix, trail[trail.length - 1]));
  let start = trail.length - 1;
  while (start > 1 && toEnd[start - 1] > toEnd[start]) start--;
  return trail.slice(start);
}

/** A smooth trail is kept whole, since chords would shorten every bend. A ragged one loses its jitter. */
function outline(trail: Fix[]): Fix[] {
  if (isWithin(SMOOTH_RATIO, trail)) return trail;
  const [first, last] = [trail[0], trail[trail.length - 1]];
  if (isStanding(trail)) return [first, ...wayOut(trail)];
  const detour = (fix: Fix): number => metresBetween(first, fix) + metresBetween(fix, last);
  const corner = trail.reduce((widest, fix) => (detour(fix) > detour(widest) ? fix : widest));
  return trail.filter(
    (fix, index) => [first, corner, last].includes(fix) || fix.t - trail[index - 1].t >= JITTER_MS,
  );
}

/** Passes fixes on only once they have carried the runner out of a small circle, so that standing adds nothing. */
export function strideStage(emit: (fix: Fix) => void): Stage {
  /** Starts at the last point passed on, or at the first fix. */
  let trail: Fix[] = [];
  let moved = false;

  function pass(fixes: Fix[]): void {
    fixes.slice(moved ? 1 : 0).forEach(emit);
    moved = true;
    trail = fixes.slice(-1);
  }

  return {
    push(fix) {
      const previous = trail.at(-1);
      if (!previous || !isReachable(previous, fix)) {
        // Until the runner has moved, a jump only corrects where the run starts.
        if (moved) pass([...outline(trail), fix]);
        else trail = [fix];
        return;
      }

      const radius = Math.max(WANDER_M, fix.accuracyM ?? 0);
      // At a standstill, one fix outside the circle may still be noise. Two in a row are a start.
      const [centre, ...latest] = isStanding(trail) ? [centreOf(trail), previous, fix] : [trail[0], fix];
      trail.push(fix);
      if (latest.every((each) => metresBetween(centre, each) >= radius)) pass(outline(trail));
      else if (trail.length > TRAIL_FIXES) trail.splice(1, 1);
    },
    flush() {
      if (moved && !isStanding(trail)) pass(outline(trail));
    },
  };
}
