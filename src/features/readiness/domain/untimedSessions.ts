import type { DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';
import type { ImportedWorkout } from '@/shared/domain/wellness.types';

import type { OwnerRecords } from './readiness.types';

type Session = OwnerRecords['sessions'][number];
type Span = Pick<Session, 'startedAt' | 'endedAt'>;

/** Lengths that differ by more than this factor are two workouts. */
const SAME_LENGTH_FACTOR = 1.5;

const lengthOf = ({ startedAt, endedAt }: Span): number => endedAt - startedAt;
const isRun = ({ type }: { type: string | null }): boolean =>
  type === 'run_outdoor' || type === 'run_treadmill';

function likeliest(
  parts: readonly Session[],
  workouts: readonly ImportedWorkout[],
): ImportedWorkout | undefined {
  const unlikeness = (workout: Span): number =>
    Math.abs(Math.log(lengthOf(workout) / sum(parts.map(lengthOf))));
  return workouts
    .filter(
      (workout) =>
        !workout.type || parts.some((part) => (isRun(workout) ? isRun(part) : part.type === workout.type)),
    )
    .filter((workout) => unlikeness(workout) <= Math.log(SAME_LENGTH_FACTOR))
    .sort((a, b) => unlikeness(a) - unlikeness(b))[0];
}

const overlap = (a: Span, b: Span): boolean => a.startedAt < b.endedAt && b.startedAt < a.endedAt;

/** The workouts that one day's untimed sessions are taken to be. */
function matched(untimed: readonly Session[], workouts: readonly ImportedWorkout[]): Span[] {
  const singly: Span[] = [];
  for (const session of untimed) {
    const workout = likeliest(
      [session],
      workouts.filter((other) => !singly.some((span) => overlap(span, other))),
    );
    if (workout) singly.push(workout);
  }
  // A class is entered in parts, and a watch records it whole.
  const whole = singly.length < untimed.length && likeliest(untimed, workouts);
  return whole ? [whole] : singly;
}

function onDays<Item extends { day: DayKey }>(
  days: ReadonlySet<DayKey>,
  records: readonly Item[],
): Map<DayKey, Item[]> {
  const grouped = new Map<DayKey, Item[]>();
  for (const record of records)
    if (days.has(record.day)) grouped.set(record.day, [...(grouped.get(record.day) ?? []), record]);
  return grouped;
}

/**
 * The minutes that sessions cover. One that was entered without a time is taken to be the day's imported workout of
 * about its length and kind, and covers nothing if there is none.
 */
export function sessionSpans(
  sessions: readonly Session[],
  imports: readonly ImportedWorkout[],
): readonly Span[] {
  const days = new Set(sessions.filter(({ hasStartTime }) => !hasStartTime).map(({ day }) => day));
  if (!days.size) return sessions;

  const spans: Span[] = sessions.filter(({ hasStartTime }) => hasStartTime);
  const sessionsOn = onDays(days, sessions);
  onDays(days, imports).forEach((workouts, day) => {
    const own = sessionsOn.get(day) ?? [];
    const free = workouts.filter(
      (workout) => !own.some((session) => session.hasStartTime && overlap(session, workout)),
    );
    spans.push(
      ...matched(
        own.filter(({ hasStartTime }) => !hasStartTime),
        free,
      ),
    );
  });
  return spans;
}
