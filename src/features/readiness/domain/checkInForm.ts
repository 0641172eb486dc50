import type { DayKey } from '@/shared/domain/day';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { fromUnit, inUnit, type Unit } from '@/shared/domain/units';
import { BODY_AREAS, type BodyArea, type CheckIn, type HrvKind } from '@/shared/domain/wellness.types';

import type { Morning, ReadinessDay, ReadingSource } from './readiness.types';
import { parseSleep, typedSleep } from './typedSleep';

export interface CheckInForm {
  sleep: string;
  restingHr: string;
  hrv: string;
  hrvKind: HrvKind;
  weight: string;
  unwell: boolean;
  sore: BodyArea[];
}

/** Holds only what the owner entered. A copy of the health store's reading would block its later corrections. */
export function checkInForm(
  day: Morning,
  usualKind: HrvKind,
  weightUnit: Unit,
  typed: (value: number) => string,
): CheckInForm {
  const entered = (value: number | null, from: ReadingSource, write = typed): string =>
    value && from === 'checkIn' ? write(value) : '';
  return {
    sleep: entered(day.sleepMin, day.sleepFrom, typedSleep),
    restingHr: entered(day.restingHr, day.restingHrFrom),
    hrv: entered(day.hrvMs, day.hrvFrom),
    hrvKind: day.hrvKind ?? usualKind,
    weight: day.weightKg ? typed(inUnit(day.weightKg, weightUnit)) : '',
    unwell: day.unwell,
    sore: [...day.sore],
  };
}

/** A check-in that only says whether the athlete is still ill. */
export const illnessAnswer = (day: DayKey, unwell: boolean): CheckIn => ({
  day,
  sleepMin: null,
  restingHr: null,
  hrvMs: null,
  hrvKind: null,
  weightKg: null,
  unwell,
  sore: null,
});

/** Null for a form that has nothing to add to the day before, which is how a check-in is taken back. */
export function readCheckIn(
  form: CheckInForm,
  day: ReadinessDay,
  dayBefore: Pick<Morning, 'unwell' | 'sore'>,
  weightUnit: Unit,
): CheckIn | null {
  const sleepMin = parseSleep(form.sleep);
  const [restingHr, hrvMs, weight] = [form.restingHr, form.hrv, form.weight].map(parseDecimal);
  const areas = BODY_AREAS.filter((area) => form.sore.includes(area));
  // Unchanged areas are left to carry over, so that correcting the day on which they were entered corrects them all.
  const sore = areas.join() === dayBefore.sore.join() ? null : areas;
  if (![sleepMin, restingHr, hrvMs, weight, sore, form.unwell, dayBefore.unwell].some(Boolean)) return null;
  return {
    day: day.day,
    sleepMin,
    restingHr,
    hrvMs,
    hrvKind: hrvMs ? form.hrvKind : null,
    weightKg: weight && fromUnit(weight, weightUnit, day.weightKg),
    unwell: form.unwell,
    sore,
  };
}
