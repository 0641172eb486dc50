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
  overlapOf(span, other) >= lengthOf(span) * SAME_WORKOUT_SHARE;

/** Of two that start together the longer comes first, so that it carries the load. */
const inOrder = <T extends Span>(spans: readonly T[]): T[] =>
  [...spans].sort((a, b) => a.startedAt - b.startedAt || b.endedAt - a.endedAt);

/** Finds the spans near a workout in one pass, provided that workouts are asked for in order of start. */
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

/** What each of the other apps' workouts adds to its day. No minute counts twice. */
export function countImports(
  imports: readonly ImportedWorkout[],
  sessions: readonly Span[],
): CountedImport[] {
  const sessionsNear = sweepOver(sessions);
  const excludedNear = sweepOver(imports.filter((workout) => workout.excluded));
  let countedUntil = -Infinity;

  function whyDropped(workout: ImportedWorkout): CountedImport['reduced'] {
    if (sessionsNear(workout).some((session) => isHalfInside(workout, session))) return 'ownSession';
    if (workout.excluded) return 'excluded';
    // Otherwise a second app's copy would step in for the workout that the owner has just left out.
    const isCopy = (other: Span): boolean => isHalfInside(workout, other) && isHalfInside(other, workout);
    return excludedNear(workout).some(isCopy) ? 'otherImport' : null;
  }

  return inOrder(imports).map((workout) => {
    const dropped = whyDropped(workout);
    if (dropped) return { ...workout, load: 0, reduced: dropped };
    const from = Math.max(workout.startedAt, countedUntil);
    countedUntil = Math.max(countedUntil, workout.endedAt);
    return {
      ...workout,
      load: (Math.max(0, workout.endedAt - from) / MINUTE_MS) * IMPORT_LOAD_PER_MIN,
      reduced: from > workout.startedAt ? 'otherImport' : null,
    };
  });
}
