import { shiftDay, type DayKey } from '@/shared/domain/day';
import type { Schedule } from '@/shared/domain/wellness.types';

import type { ReadinessDay, Verdict } from './readiness.types';
import { RECOVERY_EDGES } from './recovery';
import { FORM_EDGES } from './trainingLoad';

export const RETEST_DAYS = 21;
export const RETEST_SHIFT_DAYS = 3;
export const FITNESS_RISE_PCT = 15;
export const TEST_RECOVERY = 60;
/** Under this share of an average day's load, a session is a warm-up and the day's advice stands. */
const TRAINED_SHARE = 0.5;
const LEAST_TRAINED_LOAD = 10;

const SHIFTS: Record<Schedule['reason'], number> = {
  regular: 0,
  restingHr: RETEST_SHIFT_DAYS,
  overloaded: RETEST_SHIFT_DAYS,
  fitnessRose: -RETEST_SHIFT_DAYS,
};

type Standing = Pick<ReadinessDay, 'warning' | 'tsb' | 'ctl'>;

function retestReason(today: Standing, ctlAtTest: number | undefined): Schedule['reason'] {
  if (today.warning) return 'restingHr';
  if (today.tsb !== null && today.tsb < FORM_EDGES.tired) return 'overloaded';
  return ctlAtTest && today.ctl > ctlAtTest * (1 + FITNESS_RISE_PCT / 100) ? 'fitnessRose' : 'regular';
}

/** Counted from the test each time, so that shifts never pile up. */
export function scheduleRetest(lastTest: DayKey, ctlAtTest: number | undefined, today: Standing): Schedule {
  const reason = retestReason(today, ctlAtTest);
  return { nextTestDay: shiftDay(lastTest, RETEST_DAYS + SHIFTS[reason]), reason };
}

type Judged = Standing & Pick<ReadinessDay, 'recovery' | 'unwell' | 'load' | 'externalLoad'>;

/** The only rule of advice. Today, the widget and a report's next step all word what it returns. */
export function adviseDay(day: Judged, testDue: boolean): Verdict {
  const { recovery, tsb, warning } = day;
  if (day.unwell) return { advice: 'rest', reason: 'unwell' };
  // Another app's workout may be a walk, so it counts as the day's training only once it is rated.
  if (day.load - day.externalLoad >= Math.max(LEAST_TRAINED_LOAD, day.ctl * TRAINED_SHARE))
    return { advice: 'done', reason: 'trained' };
  if (recovery === null) return { advice: 'light', reason: 'noData' };
  // Before kyorugi, or a well-recovered athlete would never get a test day.
  if (testDue && !warning && recovery >= TEST_RECOVERY) return { advice: 'test', reason: 'testDue' };
  if (recovery < RECOVERY_EDGES.good) return { advice: 'light', reason: 'lowRecovery' };
  // Without a TSB there is no earlier training to be tired from.
  if (tsb !== null && tsb < FORM_EDGES.ready) return { advice: 'light', reason: 'tired' };
  return { advice: 'kyorugi', reason: 'ready' };
}
