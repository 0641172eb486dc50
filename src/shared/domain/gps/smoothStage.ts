import { isReachable, metresBetween } from '@/shared/domain/route';

import type { Fix, Place, Stage } from './gps.types';
import { offsetFrom, shifted } from './plane';
import type { Scatter } from './scatter';

/** The bell curves on offer, by their deviation in fixes. */
const WIDTHS = [0, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const WIDEST_SEC = 8;
const REACH_WIDTHS = 2.5;
/** Of the scatter's variance, this much ÷ width³ (jitter) or ÷ width (drift) is left in a smoothed step. */
const PASSED = 0.48;
/** The share of a route that each metre of width cuts off, given a right angle every 200 m. */
const CUT_PER_M = 0.0015;
const SLOWEST_MS = 1;
/** The gauge needs this many fixes before the first is smoothed. */
const LEARNING_FIXES = 17;
const READ_EVERY = 8;
const HOLE_MS = 20_000;
/** A shorter step that nobody could have run is heavy scatter, and a longer one is the receiver correcting itself. */
const JUMP_M = 45;

/** The width that errs least. Sideways noise lengthens a step s by its variance ÷ 2s², and smoothing cuts corners. */
function widthSecFor({ jitter, drift, stepM, stepSec }: Scatter): number {
  const step = Math.max(SLOWEST_MS * stepSec, stepM);
  const error = (width: number): number =>
    (width ? PASSED * (jitter / width ** 3 + drift / width) : 2 * jitter + drift) / (2 * step * step) +
    CUT_PER_M * width * step;
  const best = WIDTHS.reduce((least, width) => (error(width) < error(least) ? width : least));
  return Math.min(WIDEST_SEC, best * stepSec);
}

/** Where a parabola through the neighbours puts a fix. Unlike an average, it does not shrink a bend. */
function fitted(fix: Fix, around: readonly Fix[], widthSec: number): Fix {
  // The weighted sums of each power of time, alone and times the offsets east (x) and north (y).
  let m0 = 0,
    m1 = 0,
    m2 = 0,
    m3 = 0,
    m4 = 0;
  let x0 = 0,
    x1 = 0,
    x2 = 0,
    y0 = 0,
    y1 = 0,
    y2 = 0;
  for (const other of around) {
    const u = (other.t - fix.t) / 1000 / widthSec;
    if (Math.abs(u) > REACH_WIDTHS) continue;
    const trust = fix.accuracyM && other.accuracyM ? fix.accuracyM / other.accuracyM : 1;
    const w0 = Math.exp((-u * u) / 2) * trust * trust;
    const w1 = w0 * u;
    const w2 = w1 * u;
    const offset = offsetFrom(fix, other);
    m0 += w0;
    m1 += w1;
    m2 += w2;
    m3 += w2 * u;
    m4 += w2 * u * u;
    x0 += w0 * offset[0];
    x1 += w1 * offset[0];
    x2 += w2 * offset[0];
    y0 += w0 * offset[1];
    y1 += w1 * offset[1];
    y2 += w2 * offset[1];
  }
  const [a, b, c] = [m2 * m4 - m3 * m3, m2 * m3 - m1 * m4, m1 * m3 - m2 * m2];
  const determinant = m0 * a + m1 * b + m2 * c;
  if (determinant < 1e-6) return fix;
  return shifted(fix, [(a * x0 + b * x1 + c * x2) / determinant, (a * y0 + b * y1 + c * y2) / determinant]);
}

/** Smooths as much as the scatter that it sees calls for, and leaves a clean receiver's fixes as they are. */
export function smoothStage(readScatter: () => Scatter | null, emit: (place: Place) => void): Stage {
  /** An unbroken stretch. Those before `next` have been passed on, and stay only as neighbours. */
  let fixes: Fix[] = [];
  let next = 0;
  let seen = 0;
  let scatter: Scatter | null = null;
  let width = 0;

  function passOn(isOver: boolean): void {
    if (isOver || !scatter || seen % READ_EVERY === 0) {
      scatter = readScatter();
      width = scatter ? widthSecFor(scatter) : 0;
    }
    const reachMs = 1000 * REACH_WIDTHS * width;
    const scatterM = scatter && width ? Math.sqrt(scatter.jitter + scatter.drift) : 0;
    for (; next < fixes.length; next++) {
      const fix = fixes[next];
      if (!isOver && fixes[fixes.length - 1].t - fix.t < reachMs) break;
      emit({ ...(width ? fitted(fix, fixes, width) : fix), scatterM });
    }
    while (next > 1 && fixes[next - 1].t - fixes[0].t > 1000 * REACH_WIDTHS * WIDEST_SEC) {
      fixes.shift();
      next--;
    }
  }

  function flush(): void {
    passOn(true);
    [fixes, next] = [[], 0];
  }

  return {
    push(fix) {
      const last = fixes.at(-1);
      if (
        last &&
        (fix.t - last.t > HOLE_MS || (!isReachable(last, fix) && metresBetween(last, fix) > JUMP_M))
      )
        flush();
      fixes.push(fix);
      if (++seen >= LEARNING_FIXES) passOn(false);
    },
    flush,
  };
}
