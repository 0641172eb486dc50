import { dayFromNumber, dayNumber, daysBetween, type DayKey } from '@/shared/domain/day';

const DATES = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));
const SHORTEST_MONTH = 28;

/** Every day from the earliest record to today. A record dated tomorrow, after a flight west, waits for its day. */
export function calendarOf(lists: readonly (readonly { day: DayKey }[])[], today: DayKey): DayKey[] {
  let first = today;
  for (const records of lists) records.forEach(({ day }) => day < first && (first = day));

  const days: DayKey[] = [];
  const last = dayNumber(today);
  // Formatting a date is slow, so it is done only where a month may end.
  for (let next = dayNumber(first); next <= last;) {
    const day = dayFromNumber(next++);
    days.push(day);
    const month = day.slice(0, 8);
    for (let date = Number(day.slice(8)); date < SHORTEST_MONTH && next <= last; date++, next++)
      days.push(month + DATES[date]);
  }
  return days;
}

export const findDay = <Day extends { day: DayKey }>(days: readonly Day[], day: DayKey): Day | undefined =>
  days.length ? days[daysBetween(days[0].day, day)] : undefined;

/** Gives a record's place in a calendar. One that is dated after it gets a place past the end. */
export function placeIn(calendar: readonly DayKey[]): (record: { day: DayKey }) => number {
  const first = dayNumber(calendar[0]);
  let place = 0;
  return ({ day }) => {
    // Records mostly come in order, which saves parsing their days.
    if (calendar[place] !== day) place = calendar[place + 1] === day ? place + 1 : dayNumber(day) - first;
    return place;
  };
}
