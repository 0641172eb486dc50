import { shiftDay, type DayKey } from '@/shared/domain/day';
import type { Schedule } from '@/shared/domain/wellness.types';

import type { Readiness, ReadinessDay } from './readiness.types';
import { RECOVERY_EDGES } from './recovery';
import { FORM_EDGES } from './trainingLoad';

export const RETEST_DAYS = 21;
export const RETEST_SHIFT_DAYS = 3;
export const FITNESS_RISE_PCT = 15;
export const TEST_RECOVERY = 60;

const SHIFTS: Record<Schedule['reason'], number> = {
  regular: 0,
  restingHr: RETEST_SHIFT_DAYS,
  overloaded: RETEST_SHIFT_DAYS,
  fitnessRose: -RETEST_SHIFT_DAYS,
};

function retestReason(today: ReadinessDay, ctlAtTest: number | undefined): Schedule['reason'] {
  if (today.warning) return 'restingHr';
  if (today.tsb !== null && today.tsb < FORM_EDGES.tired) return 'overloaded';
  return ctlAtTest && today.ctl > ctlAtTest * (1 + FITNESS_RISE_PCT / 100) ? 'fitnessRose' : 'regular';
}

/** Counted from the test each time, so that shifts never pile up. */
export function scheduleRetest(
  lastTest: DayKey,
  ctlAtTest: number | undefined,
  today: ReadinessDay,
): Schedule {
  const reason = retestReason(today, ctlAtTest);
  return { nextTestDay: shiftDay(lastTest, RETEST_DAYS + SHIFTS[reason]), reason };
}

export function adviseDay(
  { recovery, tsb, unwell, warning }: Pick<ReadinessDay, 'recovery' | 'tsb' | 'unwell' | 'warning'>,
  testDue: boolean,
): Pick<Readiness, 'advice' | 'reason'> {
  if (unwell) return { advice: 'light', reason: 'unwell' };
  if (recovery === null) return { advice: 'light', reason: 'noData' };
  // Before kyorugi, or a well-recovered athlete would never get a test day.
  if (testDue && !warning && recovery >= TEST_RECOVERY) return { advice: 'test', reason: 'testDue' };
  if (recovery < RECOVERY_EDGES.good) return { advice: 'light', reason: 'lowRecovery' };
  // Without a TSB there is no earlier training to be tired from.
  if (tsb !== null && tsb < FORM_EDGES.ready) return { advice: 'light', reason: 'tired' };
  return { advice: 'kyorugi', reason: 'ready' };
}
