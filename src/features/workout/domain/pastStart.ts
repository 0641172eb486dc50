import { datedAt, dayOf, instantAt, MINUTE_MS, type DayKey } from '@/shared/domain/day';

export type StartProblem = 'notTime' | 'skippedTime' | 'future' | 'endsInFuture';

/** A session may be logged in its last minute, by a clock that shows no seconds. */
const GRACE_MS = MINUTE_MS;
const NOON_MIN = 12 * 60;

const plain = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

/** Reads 18:30, 1830, 18.30, 18h30, 18 and 6:30 pm. A phone's number pad has no colon. */
export function parseTime(text: string): { hour: number; minute: number } | null {
  const match = /^(\d{1,2}?)\s*[:.,h]?\s*(\d\d)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/.exec(plain(text));
  if (!match) return null;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || hour > (half ? 12 : 23)) return null;
  return { hour: half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour, minute };
}

/** Whether a session would still be going on. */
export const endsInFuture = (start: number, durationMs: number, now: number): boolean =>
  start + durationMs > now + GRACE_MS;

/** When a past session began, on the device's clock. With no time typed, it stands at noon or has just ended. */
export function pastStart(
  day: DayKey,
  timeText: string,
  durationMs: number,
  now: number,
): number | StartProblem {
  if (!timeText.trim())
    return day < dayOf(now) ? instantAt(day, NOON_MIN) : Math.max(instantAt(day), now - durationMs);
  const time = parseTime(timeText);
  if (!time) return 'notTime';

  const onClock = 60 * time.hour + time.minute;
  const start = instantAt(day, onClock);
  if ((start - Date.parse(day)) / MINUTE_MS + datedAt(start).utcOffsetMin !== onClock) return 'skippedTime';
  if (start > now) return 'future';
  return endsInFuture(start, durationMs, now) ? 'endsInFuture' : start;
}
