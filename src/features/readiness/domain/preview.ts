import { shiftDay, type DayKey } from '@/shared/domain/day';

import { calculateReadiness } from './calculateReadiness';
import type { OwnerRecords, Readiness } from './readiness.types';
import { FEWEST_TRAINING_DAYS, SETTLING_DAYS } from './trainingLoad';

/** Older training has under 0.01% of the weight in today's CTL. */
const PREVIEW_DAYS = 400;

export const previewStart = (today: DayKey): DayKey => shiftDay(today, -PREVIEW_DAYS);

/**
 * Today from the records since `previewStart` and every test. Null where that could differ from the whole history:
 * when the training in view may be a first start, or the last test is out of view.
 */
export function previewReadiness(
  recent: OwnerRecords,
  profileHr: number | null,
  today: DayKey,
): Readiness | null {
  const from = previewStart(today);
  const ownerTests = recent.ownerTests.filter(({ day }) => day >= from);
  const underWayBy = shiftDay(from, SETTLING_DAYS);
  const firstDays = recent.sessions
    .filter(({ day, load }) => load > 0 && day < underWayBy)
    .map(({ day }) => day);
  const underWay = new Set(firstDays).size >= FEWEST_TRAINING_DAYS;
  const lastTest = recent.ownerTests.filter(({ setsRetest }) => setsRetest).pop();
  if (!underWay || (lastTest && lastTest.day < from)) return null;
  return calculateReadiness({ ...recent, ownerTests }, profileHr, today);
}
