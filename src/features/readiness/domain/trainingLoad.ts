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

interface Close {
  atl: number;
  ctl: number;
}

const formAt = ({ atl, ctl }: Close): number => ctl - atl;

/** Both averages at the close of each day. They start at the athlete's own level: from zero, TSB would sink for months. */
function closesOf(loads: readonly number[]): Close[] {
  const firstDays = loads.slice(0, SETTLING_DAYS);
  let atl = sum(firstDays) / Math.max(FEWEST_START_DAYS, firstDays.length);
  let ctl = atl;
  return loads.map((load) => {
    atl += (load - atl) * ATL_STEP;
    ctl += (load - ctl) * CTL_STEP;
    return { atl, ctl };
  });
}

/** `dailyLoads` holds one load for each calendar day, and ends with today. */
export function loadStates(dailyLoads: readonly number[]): LoadState[] {
  const first = trainingStart(dailyLoads);
  if (first === null) return dailyLoads.map(() => NO_LOAD_YET);

  const loads = dailyLoads.slice(first);
  const todaysAge = loads.length - 1;
  const closes = closesOf(loads);
  // While settling, each day moves the starting value. A morning may only know the days before it.
  const openingAt = (age: number): Close =>
    (age < SETTLING_DAYS ? closesOf(loads.slice(0, age)) : closes)[age - 1];
  // Today is no rest day until it is over, so a light session must not stand for the whole of it.
  const waits =
    todaysAge > 0 && !(loads[todaysAge] > 0 && formAt(closes[todaysAge]) < formAt(openingAt(todaysAge)));
  const shown = waits && todaysAge < SETTLING_DAYS ? closesOf(loads.slice(0, -1)) : closes;
  const lastShown = waits ? todaysAge - 1 : todaysAge;

  return dailyLoads.map((_, index) => {
    const age = index - first;
    if (age < 0) return NO_LOAD_YET;
    const { atl, ctl } = shown[Math.min(age, lastShown)];
    const settling = age < SETTLING_DAYS;
    if (age === 0) return { atl, ctl, tsb: null, openingTsb: null, settling };
    return { atl, ctl, tsb: ctl - atl, openingTsb: formAt(openingAt(age)), settling };
  });
}

/** The mornings after each of the last `count` days of `dailyLoads`, once those days are over. */
export function morningsAfter(
  dailyLoads: readonly number[],
  count: number,
): Pick<LoadState, 'tsb' | 'ctl'>[] {
  const first = trainingStart([...dailyLoads, 0]);
  const closes = first === null ? [] : closesOf(dailyLoads.slice(first));
  return Array.from({ length: count }, (_, index) => {
    const close: Close | undefined = closes[closes.length - count + index];
    return { tsb: close ? formAt(close) : null, ctl: close?.ctl ?? 0 };
  });
}
