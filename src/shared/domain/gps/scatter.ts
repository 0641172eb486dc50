import { clamp, median } from '@/shared/domain/numbers';
import { metresBetween } from '@/shared/domain/route';

import type { Fix } from './gps.types';
import { offsetFrom } from './plane';

/** A receiver errs in two ways, each given as a variance along one axis. */
export interface Scatter {
  /** Errors that are new with each fix. */
  jitter: number;
  /** Errors that build on the last one, for each fix. */
  drift: number;
  /** The usual distance and time from one fix to the next. */
  stepM: number;
  stepSec: number;
}

/** Between fixes further apart than this, a runner's own turns would pass for scatter. */
const SPARSEST_MS = 6000;
/** Fixes further apart than this, and unevenly so, are those that a watch kept because the runner turned there. */
const DENSE_MS = 1500;
const UNEVEN = 1.5;
const FAR_LAG = 4;
const KEPT = 120;
const FEWEST = 8;
/** The step follows the runner faster than the scatter follows the receiver. */
const STEPS_KEPT = 40;
/** A median of so few is this uncertain, and chance must not pass for drift. */
const MARGIN = 1.25;
/** The route's own bends depart at least this many times more at the far lag, where drift departs four times more. */
const BEND_GROWTH = 64;
/** The median of a squared error in two dimensions, in variances. */
const MEDIAN_SQUARE = 2 * Math.LN2;

/** The square of how far a fix lies from a steady line between two others. */
function departure(before: Fix, fix: Fix, after: Fix): number {
  const share = (fix.t - before.t) / (after.t - before.t);
  const [[x, y], [toX, toY]] = [offsetFrom(before, fix), offsetFrom(before, after)];
  return (x - share * toX) ** 2 + (y - share * toY) ** 2;
}

function showsScatter(fixes: Fix[]): boolean {
  const steps = fixes.slice(1).map(({ t }, index) => t - fixes[index].t);
  const isEven = Math.max(...steps) <= Math.min(SPARSEST_MS, UNEVEN * Math.min(...steps));
  return isEven || (median(steps) ?? 0) <= DENSE_MS;
}

/** Learns the scatter of the last two minutes. It takes medians, so that corners and stops do not count as scatter. */
export function createScatterGauge(): { add(fix: Fix): void; read(): Scatter | null } {
  const fixes: Fix[] = [];
  const [near, far, metres, seconds]: number[][] = [[], [], [], []];
  const keep = (values: number[], value: number, most: number): unknown =>
    values.push(value) > most && values.shift();

  return {
    add(fix) {
      if (fixes.push(fix) <= 2 * FAR_LAG) return;
      const [first, middle] = [fixes[0], fixes[FAR_LAG]];
      if (showsScatter(fixes)) {
        const stepSec = (fix.t - first.t) / 1000 / (2 * FAR_LAG);
        keep(near, departure(fixes[FAR_LAG - 1], middle, fixes[FAR_LAG + 1]), KEPT);
        keep(far, departure(first, middle, fix), KEPT);
        keep(seconds, stepSec, STEPS_KEPT);
        // Some eight seconds: long enough to outweigh the scatter, and short enough to follow a bend.
        const reach = Math.ceil(FAR_LAG / Math.max(1, Math.round(stepSec)));
        const chordM = metresBetween(fixes[FAR_LAG - reach], fixes[FAR_LAG + reach]);
        keep(metres, fix.speedMs ? fix.speedMs * stepSec : chordM / (2 * reach), STEPS_KEPT);
      }
      fixes.shift();
    },
    read() {
      if (far.length < FEWEST) return null;
      const [nearSquare, farSquare, stepM, stepSec] = [near, far, metres, seconds].map(
        (values) => median(values) ?? 0,
      );
      // At a lag of n fixes, a departure's variance is 1.5 × jitter + n ÷ 2 × drift.
      const atFar = farSquare / MEDIAN_SQUARE;
      const atNear = Math.max(0, nearSquare / MEDIAN_SQUARE - atFar / BEND_GROWTH);
      const drift = clamp((2 * (atFar - MARGIN * atNear)) / (FAR_LAG - 1), 0, 2 * atNear);
      return { jitter: (atNear - drift / 2) / 1.5, drift, stepM, stepSec };
    },
  };
}
