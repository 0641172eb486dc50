import { format } from 'date-fns/format';

/** A calendar day as `yyyy-MM-dd`. Keys sort in date order and belong to no time zone. */
export type DayKey = string;

/** When something began, with the day and clock offset of the place where it happened. */
export interface Dated {
  startedAt: number;
  day: DayKey;
  /** Minutes east of UTC. */
  utcOffsetMin: number;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The device's local day at an instant. */
export const dayOf = (instant: number): DayKey => format(instant, 'yyyy-MM-dd');

export const datedAt = (startedAt: number): Dated => ({
  startedAt,
  day: dayOf(startedAt),
  utcOffsetMin: 0 - new Date(startedAt).getTimezoneOffset(),
});

/** Days since 1970-01-01. Day arithmetic runs in UTC, where no clock ever changes. */
export const dayNumber = (day: DayKey): number => Date.parse(day) / DAY_MS;

export const dayFromNumber = (days: number): DayKey => new Date(days * DAY_MS).toISOString().slice(0, 10);

export const shiftDay = (day: DayKey, days: number): DayKey => dayFromNumber(dayNumber(day) + days);

export const daysBetween = (from: DayKey, to: DayKey): number => dayNumber(to) - dayNumber(from);

/** The Monday on or before a day. */
export const weekStart = (day: DayKey): DayKey => shiftDay(day, -((dayNumber(day) + 3) % 7));

export function isDayKey(text: string): boolean {
  const days = dayNumber(text);
  return Number.isInteger(days) && dayFromNumber(days) === text;
}
