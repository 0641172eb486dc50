import type { DayKey } from '@/shared/domain/day';
import type { BodyArea, CheckIn, HealthDay } from '@/shared/domain/wellness.types';

import { calendarOf, placeIn } from './calendar';
import { setHrvBaselines } from './hrvBaseline';
import type { Morning } from './readiness.types';
import { setRestingStates } from './restingHr';

/** An illness lapses after this many days without an answer. */
const UNWELL_DAYS = 14;

const NOWHERE: readonly BodyArea[] = [];

/** Wearables write a zero for a night that they missed. */
const present = (value: number | null | undefined): number | null => (value && value > 0 ? value : null);

/** Field by field, what the owner entered wins over the health store. */
function morningOf(checkIn?: CheckIn, health?: HealthDay, unwell = false, sore = NOWHERE): Morning {
  const sleepMin = present(checkIn?.sleepMin);
  const restingHr = present(checkIn?.restingHr);
  const hrvEntered = present(checkIn?.hrvMs) !== null;
  const hrv = hrvEntered ? checkIn : health;
  const hrvMs = present(hrv?.hrvMs);
  return {
    sleepMin: sleepMin ?? present(health?.sleepMin),
    restingHr: restingHr ?? present(health?.restingHr),
    hrvMs,
    hrvKind: hrvMs === null ? null : (hrv?.hrvKind ?? 'rmssd'),
    vo2: present(health?.vo2),
    sleepFrom: sleepMin === null ? 'health' : 'checkIn',
    restingHrFrom: restingHr === null ? 'health' : 'checkIn',
    hrvFrom: hrvEntered ? 'checkIn' : 'health',
    weightKg: checkIn?.weightKg ?? null,
    checkedIn: checkIn !== undefined,
    unwell,
    sore,
    hrvBaseline: null,
    restingBaseline: null,
    restingFromProfile: false,
    raisedDays: 0,
    warning: false,
  };
}

/** One for each day from the first reading to today. Training has no part in them. */
export function morningsOf(
  checkIns: readonly CheckIn[],
  healthDays: readonly HealthDay[],
  profileHr: number | null,
  today: DayKey,
): Morning[] {
  const calendar = calendarOf([checkIns, healthDays], today);
  const placeOf = placeIn(calendar);
  function byPlace<Item extends { day: DayKey }>(records: readonly Item[]): (Item | undefined)[] {
    const placed = new Array<Item | undefined>(calendar.length);
    records.forEach((record) => (placed[placeOf(record)] = record));
    return placed;
  }
  const [entered, read] = [byPlace(checkIns), byPlace(healthDays)];

  let unwellUntil = -1;
  let sore = NOWHERE;
  const mornings = calendar.map((_, place) => {
    const checkIn = entered[place];
    if (checkIn) unwellUntil = checkIn.unwell ? place + UNWELL_DAYS : -1;
    sore = checkIn?.sore ?? sore;
    return morningOf(checkIn, read[place], place <= unwellUntil, sore);
  });
  setHrvBaselines(mornings);
  setRestingStates(mornings, profileHr);
  return mornings;
}

export const NO_MORNING = morningOf();
