import { datedAt, type Dated } from '@/shared/domain/day';
import { isRun } from '@/shared/domain/runLegs';
import type { SessionSummary } from '@/shared/domain/session.types';

import type { Activity } from './activity.types';

type When = Dated & { endedAt: number };

/** A length that was typed from memory is about this near to the watch's. */
const LIKE_LENGTH = 0.7;
/** What watches call a session in a hall. */
const HALL_SPORTS = /^$|martial|boxing|taekwondo|karate|cardio|hiit/;

const lengthOf = ({ startedAt, endedAt }: Omit<When, 'day' | 'utcOffsetMin'>): number => endedAt - startedAt;

export const whenOf = ({ startedAt, utcOffsetMin, durationMs }: Activity): When => ({
  ...datedAt(startedAt, utcOffsetMin ?? undefined),
  endedAt: startedAt + durationMs,
});

/** Whether two records share half of the shorter one. */
export function overlaps(a: When, b: When): boolean {
  const sharedMs = Math.min(a.endedAt, b.endedAt) - Math.max(a.startedAt, b.startedAt);
  return sharedMs > 0 && 2 * sharedMs >= Math.min(lengthOf(a), lengthOf(b));
}

/**
 * The logged sessions that an activity is a record of. A session or class that was entered with a day alone is known
 * by its day, its kind and its length, and comes back placed at the file's time.
 */
export function sameTraining(
  activity: Activity,
  logged: readonly SessionSummary[],
): (When & { id: string })[] {
  const when = whenOf(activity);
  const placed = (session: SessionSummary, byMs: number, utcOffsetMin = session.utcOffsetMin) => ({
    id: session.id,
    day: session.day,
    utcOffsetMin,
    startedAt: session.startedAt + byMs,
    endedAt: session.endedAt + byMs,
  });
  const timed = logged.filter((session) => session.hasStartTime && overlaps(session, when));
  if (timed.length) return timed.map((session) => placed(session, 0));

  const untimed = logged.filter(({ hasStartTime, day }) => !hasStartTime && day === when.day);
  for (const { id, classId, type } of untimed) {
    const parts = untimed.filter((other) => (classId ? other.classId === classId : other.id === id));
    const startedAt = Math.min(...parts.map((part) => part.startedAt));
    const ratio =
      lengthOf({ startedAt, endedAt: Math.max(...parts.map((part) => part.endedAt)) }) / activity.timerMs;
    const isOfKind = activity.type
      ? activity.type === type
      : !isRun(type) && HALL_SPORTS.test(activity.sport);
    if (isOfKind && Math.min(ratio, 1 / ratio) >= LIKE_LENGTH)
      return parts.map((part) => placed(part, when.startedAt - startedAt, when.utcOffsetMin));
  }
  return [];
}
