import { sum } from '@/shared/domain/numbers';

import type { FormBand, LoadState } from './readiness.types';

export const ATL_DAYS = 7;
export const CTL_DAYS = 42;
export const SETTLING_DAYS = 14;
const FEWEST_START_DAYS = 7;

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

/** Both averages at the close of each day. They start at the athlete's own level: from zero, TSB would sink for months. */
function closesOf(loads: readonly number[]): { atl: number; ctl: number }[] {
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
  const first = dailyLoads.findIndex((load) => load > 0);
  if (first < 0) return dailyLoads.map(() => NO_LOAD_YET);

  const loads = dailyLoads.slice(first);
  // Today is no rest day until it is over.
  const closes = closesOf(loads[loads.length - 1] > 0 ? loads : loads.slice(0, -1));

  return dailyLoads.map((_, index) => {
    const age = index - first;
    if (age < 0) return NO_LOAD_YET;
    const { atl, ctl } = closes[Math.min(age, closes.length - 1)];
    const settling = age < SETTLING_DAYS;
    if (age === 0) return { atl, ctl, tsb: null, openingTsb: null, settling };
    // While settling, each workout moves the starting value. A morning may only know the days before it.
    const opening = (settling ? closesOf(loads.slice(0, age)) : closes)[age - 1];
    return { atl, ctl, tsb: ctl - atl, openingTsb: opening.ctl - opening.atl, settling };
  });
}
