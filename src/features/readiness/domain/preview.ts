import { shiftDay, type DayKey } from '@/shared/domain/day';

import { calculateReadiness, type OwnerRecords } from './calculateReadiness';
import type { Readiness } from './readiness.types';
import { BASELINE_DAYS } from './usualRange';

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
  const underWayBy = shiftDay(from, BASELINE_DAYS);
  const underWay = recent.sessions.some(({ day, load }) => load > 0 && day < underWayBy);
  const lastTest = recent.ownerTests.filter(({ setsRetest }) => setsRetest).pop();
  if (!underWay || (lastTest && lastTest.day < from)) return null;
  return calculateReadiness({ ...recent, ownerTests }, profileHr, today);
}
