import { sum } from '@/shared/domain/numbers';

import type { FormBand, LoadState } from './readiness.types';

export const ATL_DAYS = 7;
export const CTL_DAYS = 42;
export const SETTLING_DAYS = 14;
const FEWEST_START_DAYS = 7;
/** So many days without load end a stretch of training. */
const BREAK_DAYS = 21;
export const FEWEST_TRAINING_DAYS = 4;

/** Fresh is above its edge; the other two begin at theirs. */
export const FORM_EDGES = { fresh: 10, ready: -10, tired: -20 } as const;

const ATL_STEP = 1 - Math.exp(-1 / ATL_DAYS);
const CTL_STEP = 1 - Math.exp(-1 / CTL_DAYS);

const NO_LOAD_YET: LoadState = { atl: 0, ctl: 0, tsb: null, openingTsb: null, settling: false };

export function formBand(tsb: number): FormBand {
  if (tsb > FORM_EDGES.fresh) return 'fresh';
  if (tsb >= FORM_EDGES.ready) return 'ready';
  return tsb >= FORM_EDGES.tired ? 'tired' : 'overloaded';
}

/**
 * Where the averages begin: at the first stretch of real training, or else at the one under way. A stray entry from
 * before would start them near zero, and make an ordinary week look like overload.
 */
export function trainingStart(loads: readonly number[]): number | null {
  let [start, last, trained] = [0, -Infinity, 0];
  for (let day = 0; day < loads.length; day++) {
    if (loads[day] <= 0) continue;
    if (day - last > BREAK_DAYS) [start, trained] = [day, 0];
    last = day;
    if (++trained === FEWEST_TRAINING_DAYS) return start;
  }
  return loads.length - 1 - last > BREAK_DAYS ? null : start;
}

/** Both averages at the close of each day. */
interface Closes {
  atl: Float64Array;
  ctl: Float64Array;
}

const formAt = ({ atl, ctl }: Closes, day: number): number => ctl[day] - atl[day];

/** They start at the athlete's own level: from zero, TSB would sink for months. */
function closesOf(loads: readonly number[]): Closes {
  const firstDays = loads.slice(0, SETTLING_DAYS);
  const closes = { atl: new Float64Array(loads.length), ctl: new Float64Array(loads.length) };
  let atl = sum(firstDays) / Math.max(FEWEST_START_DAYS, firstDays.length);
  let ctl = atl;
  for (let day = 0; day < loads.length; day++) {
    closes.atl[day] = atl += (loads[day] - atl) * ATL_STEP;
    closes.ctl[day] = ctl += (loads[day] - ctl) * CTL_STEP;
  }
  return closes;
}

/** `dailyLoads` holds one load for each calendar day, and ends with today. Gives the state at a place in it. */
export function loadStates(dailyLoads: readonly number[]): (place: number) => LoadState {
  const first = trainingStart(dailyLoads);
  if (first === null) return () => NO_LOAD_YET;

  const loads = dailyLoads.slice(first);
  const today = loads.length - 1;
  const closes = closesOf(loads);
  // While settling, each day moves the starting value. A morning may only know the days before it.
  const knownOn = (age: number): Closes => (age < SETTLING_DAYS ? closesOf(loads.slice(0, age)) : closes);
  // Today is no rest day until it is over, so a light session must not stand for the whole of it.
  const waits = today > 0 && !(loads[today] > 0 && formAt(closes, today) < formAt(knownOn(today), today - 1));
  const shown = waits ? knownOn(today) : closes;

  return (place) => {
    const age = place - first;
    if (age < 0) return NO_LOAD_YET;
    const closed = waits && age === today ? age - 1 : age;
    const atl = shown.atl[closed];
    const ctl = shown.ctl[closed];
    const settling = age < SETTLING_DAYS;
    if (age === 0) return { atl, ctl, tsb: null, openingTsb: null, settling };
    return { atl, ctl, tsb: ctl - atl, openingTsb: formAt(knownOn(age), age - 1), settling };
  };
}

/** The mornings after each of the last `count` days of `dailyLoads`, once those days are over. */
export function morningsAfter(
  dailyLoads: readonly number[],
  count: number,
): Pick<LoadState, 'tsb' | 'ctl'>[] {
  const closes = closesOf(dailyLoads.slice(trainingStart(dailyLoads.concat(0)) ?? dailyLoads.length));
  return Array.from({ length: count }, (_, index) => {
    const day = closes.ctl.length - count + index;
    return day < 0 ? { tsb: null, ctl: 0 } : { tsb: formAt(closes, day), ctl: closes.ctl[day] };
  });
}
