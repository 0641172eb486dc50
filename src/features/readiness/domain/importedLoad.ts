import { MINUTE_MS } from '@/shared/domain/day';
import type { ImportedWorkout } from '@/shared/domain/wellness.types';

import type { CountedImport } from './readiness.types';

export const IMPORT_LOAD_PER_MIN = 4;
const SAME_WORKOUT_SHARE = 0.5;

interface Span {
  startedAt: number;
  endedAt: number;
}

const lengthOf = (span: Span): number => span.endedAt - span.startedAt;

const overlapOf = (a: Span, b: Span): number =>
  Math.min(a.endedAt, b.endedAt) - Math.max(a.startedAt, b.startedAt);

const isHalfInside = (span: Span, other: Span): boolean =>
  lengthOf(span) > 0 && overlapOf(span, other) >= lengthOf(span) * SAME_WORKOUT_SHARE;

/** One workout as two apps recorded it. */
export const areCopies = (a: Span, b: Span): boolean => isHalfInside(a, b) && isHalfInside(b, a);

/** Of two that start together the longer comes first, so that it carries the load. */
const inOrder = <T extends Span>(spans: readonly T[]): T[] =>
  [...spans].sort((a, b) => a.startedAt - b.startedAt || b.endedAt - a.endedAt);

/** Finds the spans that touch a workout in one pass, provided that workouts are asked for in order of start. */
function sweepOver(spans: readonly Span[]): (workout: Span) => Span[] {
  const sorted = inOrder(spans);
  let next = 0;
  let open: Span[] = [];
  return (workout) => {
    while (next < sorted.length && sorted[next].startedAt < workout.endedAt) open.push(sorted[next++]);
    open = open.filter((span) => span.endedAt > workout.startedAt);
    return open;
  };
}

/** The time between two instants that none of the spans, which are in order of start, covers. */
function uncoveredMs(from: number, to: number, spans: readonly Span[]): number {
  let free = 0;
  let at = from;
  for (const { startedAt, endedAt } of spans) {
    free += Math.max(0, Math.min(startedAt, to) - at);
    at = Math.max(at, endedAt);
  }
  return free + Math.max(0, to - at);
}

/** What each of the other apps' workouts adds to its day. No minute counts twice. */
export function countImports(
  imports: readonly ImportedWorkout[],
  sessions: readonly Span[],
): CountedImport[] {
  const sessionsNear = sweepOver(imports.length ? sessions : []);
  const excludedNear = sweepOver(imports.filter((workout) => workout.excluded));
  let countedUntil = -Infinity;

  function whyDropped(
    workout: ImportedWorkout,
    own: readonly Span[],
    coveredMs: number,
  ): CountedImport['reduced'] {
    // A watch left running through a class is that class, with its breaks.
    if (
      coveredMs >= lengthOf(workout) * SAME_WORKOUT_SHARE ||
      own.some((session) => isHalfInside(session, workout))
    )
      return 'ownSession';
    if (workout.excluded) return 'excluded';
    // Otherwise a second app's copy would step in for the workout that the owner has just left out.
    return excludedNear(workout).some((other) => areCopies(workout, other)) ? 'copyExcluded' : null;
  }

  return inOrder(imports).map((workout) => {
    const { startedAt, endedAt } = workout;
    const own = sessionsNear(workout);
    const coveredMs = lengthOf(workout) - uncoveredMs(startedAt, endedAt, own);
    const dropped = whyDropped(workout, own, coveredMs);
    if (dropped) return { ...workout, load: 0, reduced: dropped };
    const from = Math.max(startedAt, countedUntil);
    countedUntil = Math.max(countedUntil, endedAt);
    return {
      ...workout,
      load: (uncoveredMs(from, endedAt, own) / MINUTE_MS) * IMPORT_LOAD_PER_MIN,
      reduced: from > startedAt ? 'otherImport' : coveredMs > 0 ? 'partlyOwn' : null,
    };
  });
}
