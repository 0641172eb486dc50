import { utcOffsetAt } from './timeZone';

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
export const dayOf = (instant: number): DayKey => datedAt(instant).day;

/** On the device's clock, unless the offset of another place is given. */
export const datedAt = (startedAt: number, utcOffsetMin = utcOffsetAt(startedAt)): Dated => ({
  startedAt,
  day: dayFromNumber(Math.floor((startedAt + utcOffsetMin * MINUTE_MS) / DAY_MS)),
  utcOffsetMin,
});

/**
 * When the device's clock shows so many minutes past a day's midnight. Of a time that a clock change repeats, it is
 * the first. One that a change skips is moved on by that change.
 */
export function instantAt(day: DayKey, minutes = 0): number {
  const shown = Date.parse(day) + minutes * MINUTE_MS;
  const [before, after] = [shown - DAY_MS, shown + DAY_MS].map(utcOffsetAt);
  const holds = (offset: number): boolean => utcOffsetAt(shown - offset * MINUTE_MS) === offset;
  return shown - (holds(before) || !holds(after) ? before : after) * MINUTE_MS;
}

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
