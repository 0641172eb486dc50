import type { DayKey } from '@/shared/domain/day';
import { parseDecimal } from '@/shared/domain/typedNumber';
import type { CheckIn, HrvKind } from '@/shared/domain/wellness.types';

import type { Readings, ReadingSource } from './readiness.types';
import { parseSleep, typedSleep } from './typedSleep';

export interface CheckInForm {
  sleep: string;
  restingHr: string;
  hrv: string;
  hrvKind: HrvKind;
  unwell: boolean;
}

/** Holds only what the owner entered. A copy of the health store's reading would block its later corrections. */
export function checkInForm(
  day: Readings,
  usualKind: HrvKind,
  typed: (value: number) => string,
): CheckInForm {
  const entered = (value: number | null, from: ReadingSource, write = typed): string =>
    value && from === 'checkIn' ? write(value) : '';
  return {
    sleep: entered(day.sleepMin, day.sleepFrom, typedSleep),
    restingHr: entered(day.restingHr, day.restingHrFrom),
    hrv: entered(day.hrvMs, day.hrvFrom),
    hrvKind: day.hrvKind ?? usualKind,
    unwell: day.unwell,
  };
}

/** Null for a form with nothing in it, which is how a check-in is taken back. */
export function readCheckIn(day: DayKey, form: CheckInForm): CheckIn | null {
  const sleepMin = parseSleep(form.sleep);
  const restingHr = parseDecimal(form.restingHr);
  const hrvMs = parseDecimal(form.hrv);
  if (!sleepMin && !restingHr && !hrvMs && !form.unwell) return null;
  return { day, sleepMin, restingHr, hrvMs, hrvKind: hrvMs ? form.hrvKind : null, unwell: form.unwell };
}
