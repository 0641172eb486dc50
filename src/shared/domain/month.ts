import { shiftDay, weekStart, type DayKey } from './day';

/** A month is named by its first day. */
export const monthOf = (day: DayKey): DayKey => `${day.slice(0, 8)}01`;

export function shiftMonth(month: DayKey, months: number): DayKey {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 10);
}

/** The whole weeks, Monday first, that hold a month's days. */
export function weeksOf(month: DayKey): DayKey[][] {
  const weeks: DayKey[][] = [];
  for (let monday = weekStart(month); monday < shiftMonth(month, 1); monday = shiftDay(monday, 7))
    weeks.push(Array.from({ length: 7 }, (_, day) => shiftDay(monday, day)));
  return weeks;
}
