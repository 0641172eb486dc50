import { sum } from './numbers';
import { isReachable, metresBetween } from './route';
import type { RouteBreak, RoutePoint, Session, SessionType, SpeedEntry } from './session.types';

/** A stretch of a run. Only a `moving` one says anything about pace: a `lost` one is a straight line at best. */
export interface Leg {
  seconds: number;
  metres: number;
  kind: 'moving' | 'stopped' | 'lost';
}

export type Course = Pick<Session, 'route' | 'routeBreaks'>;
export type RunRecording = Course & Pick<Session, 'speedEntries'>;
export type Run = RunRecording & Pick<Session, 'distanceM' | 'startedAt' | 'endedAt'>;
export type RunType = Extract<SessionType, `run_${string}`>;

export const isRun = (type: SessionType): type is RunType => type.startsWith('run_');

/** Slower than this is standing. */
const SLOWEST_MS = 0.4;
/** A stored distance this near to the measured one is the measured one. */
const SAME_DISTANCE = 0.005;
const LATE_ENTRY_MS = 60_000;

/** A pause, a ride and a leg that nobody could have run, which is the receiver correcting itself, count for nothing. */
export function legBetween(from: RoutePoint, to: RoutePoint, causes: readonly RouteBreak['cause'][]): Leg {
  const seconds = (to.t - from.t) / 1000;
  const counts = isReachable(from, to) && causes.every((cause) => cause === 'lost');
  const metres = counts ? metresBetween(from, to) : 0;
  if (counts && causes.length) return { seconds, metres, kind: 'lost' };
  return { seconds, metres, kind: metres > SLOWEST_MS * seconds ? 'moving' : 'stopped' };
}

/** The breaks that lie between each point and the one before it. One more entry holds those after the last point. */
export function breaksBefore({ route, routeBreaks }: Course): RouteBreak[][] {
  let next = 0;
  return [...route.map(({ t }) => t), Infinity].map((t) => {
    const first = next;
    while (next < routeBreaks.length && routeBreaks[next].start < t) next++;
    return routeBreaks.slice(first, next);
  });
}

export const breakSeconds = (breaks: readonly RouteBreak[], of: RouteBreak['cause']): number =>
  sum(breaks.map(({ start, end, cause }) => (cause === of ? (end - start) / 1000 : 0)));

function routeLegs(course: Course): Leg[] {
  return breaksBefore(course).map((breaks, index) => {
    const [from, to] = [course.route[index - 1], course.route[index]];
    const causes = breaks.map(({ cause }) => cause);
    const leg =
      from && to ? legBetween(from, to, causes) : { seconds: 0, metres: 0, kind: 'stopped' as const };
    return causes.includes('lost') ? { ...leg, seconds: breakSeconds(breaks, 'lost'), kind: 'lost' } : leg;
  });
}

/** The belt stands still until the first entry. */
export const treadmillLegs = (entries: readonly SpeedEntry[], endMs: number): Leg[] =>
  entries.map(({ t, kmh }, index) => {
    const seconds = Math.max(0, Math.min(endMs, entries[index + 1]?.t ?? endMs) - t) / 1000;
    return { seconds, metres: (kmh * seconds) / 3.6, kind: kmh ? 'moving' : 'stopped' };
  });

export function totalOf(legs: readonly Leg[], ...kinds: Leg['kind'][]): Omit<Leg, 'kind'> {
  const chosen = kinds.length ? legs.filter(({ kind }) => kinds.includes(kind)) : legs;
  return {
    seconds: sum(chosen.map(({ seconds }) => seconds)),
    metres: sum(chosen.map(({ metres }) => metres)),
  };
}

/** What a route measures. Time without GPS counts as moving, since nothing says otherwise. */
export function routeTotals(course: Course): { metres: number; movingSec: number } {
  const legs = routeLegs(course);
  return { metres: totalOf(legs).metres, movingSec: totalOf(legs, 'moving', 'lost').seconds };
}

/**
 * A session's run fields, from what was recorded until `endMs`. `knownM` is a distance that was typed or is a watch's
 * own. `movingSec` is null where nothing was measured.
 */
export function runFields(
  recorded: Partial<RunRecording>,
  endMs: number,
  knownM: number | null,
): RunRecording & { distanceM: number | null; movingSec: number | null } {
  const route = (recorded.route ?? []).filter(({ t }) => t <= endMs);
  const speedEntries = (recorded.speedEntries ?? []).filter(({ t }) => t <= endMs);
  const routeBreaks = (recorded.routeBreaks ?? []).flatMap((each) =>
    each.start < endMs ? { ...each, end: Math.min(each.end, endMs) } : [],
  );
  const { metres, movingSec } = routeTotals({ route, routeBreaks });
  const belt = totalOf(treadmillLegs(speedEntries, endMs), 'moving');
  // A typed distance covers the minutes before the first speed was entered too.
  const beltSec = belt.seconds + (knownM && speedEntries.length ? speedEntries[0].t / 1000 : 0);
  return {
    route,
    routeBreaks,
    speedEntries,
    distanceM: knownM ?? (metres + belt.metres || null),
    movingSec: (metres ? movingSec : beltSec) || null,
  };
}

/**
 * The legs of either kind of run, adding up to its stored distance. Where that was typed or is a watch's own, what
 * the route lacks goes into its gaps, or else over all of it.
 */
export function runLegs(run: Run): { legs: Leg[]; isCorrected: boolean } {
  const [first] = run.speedEntries;
  const legs = first ? treadmillLegs(run.speedEntries, run.endedAt - run.startedAt) : routeLegs(run);
  const measuredM = totalOf(legs).metres;
  const lackingM = (run.distanceM ?? measuredM) - measuredM;
  if (!measuredM || Math.abs(lackingM) <= SAME_DISTANCE * measuredM) return { legs, isCorrected: false };

  // More on the belt's display than its speeds explain was run before the first of them was entered.
  if (first && first.t > LATE_ENTRY_MS && lackingM > 0)
    legs.unshift({ seconds: first.t / 1000, metres: 0, kind: 'lost' });
  const lostSec = totalOf(legs, 'lost').seconds;
  const added = ({ seconds, metres, kind }: Leg): number => {
    if (lackingM < 0 || !lostSec) return (lackingM * metres) / measuredM;
    return kind === 'lost' ? (lackingM * seconds) / lostSec : 0;
  };
  return { legs: legs.map((leg) => ({ ...leg, metres: leg.metres + added(leg) })), isCorrected: true };
}
