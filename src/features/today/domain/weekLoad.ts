import { daysBetween, shiftDay, weekStart, type DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';

const WEEK = 7;

interface WeekLoad {
  /** Monday to Sunday. */
  days: { day: DayKey; load: number }[];
  total: number;
  /** Up to the same weekday, since a whole week would always win. */
  lastWeekSoFar: number;
}

/** `days` are consecutive, and end with today. */
export function weekLoad(days: readonly { wholeLoad: number }[], today: DayKey): WeekLoad {
  const monday = weekStart(today);
  const elapsed = daysBetween(monday, today) + 1;
  const loadsFrom = (daysAgo: number, length: number): number[] =>
    Array.from({ length }, (_, index) => days[days.length - 1 - daysAgo + index]?.wholeLoad ?? 0);
  const week = loadsFrom(elapsed - 1, WEEK);
  return {
    days: week.map((load, index) => ({ day: shiftDay(monday, index), load })),
    total: sum(week),
    lastWeekSoFar: sum(loadsFrom(elapsed - 1 + WEEK, elapsed)),
  };
}
