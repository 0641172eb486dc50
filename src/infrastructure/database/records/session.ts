import { z } from 'zod';

import { DAY_MS } from '@/shared/domain/day';
import { HR_SOURCES } from '@/shared/domain/heartRate.types';
import { LIMITS, TEXT_LIMITS } from '@/shared/domain/limits';
import {
  BREAK_CAUSES,
  LOAD_SOURCES,
  SESSION_TYPES,
  type Practice,
  type Round,
  type RouteBreak,
  type Session,
  type SpeedEntry,
  type StrengthSet,
  type TypedRounds,
} from '@/shared/domain/session.types';

import {
  added,
  amount,
  anyNumber,
  bulky,
  count,
  dated,
  day,
  figure,
  flag,
  id,
  instant,
  json,
  listOf,
  object,
  oneOf,
  optional,
  orNull,
  text,
  textThat,
  within,
  type Shelf,
} from './field';
import { seriesCodec } from './series';
import { hrSamples, hrSeries, load, notes, physiology, TIME } from './training';

/** 10⁻⁷ degrees is about a centimetre. */
const DEGREES = { scale: 1e7, advances: true };

export const routeSeries = seriesCodec([TIME, { field: 'lat', ...DEGREES }, { field: 'lon', ...DEGREES }]);

/** A session as the database and a backup hold it. */
export type PackedSession = Omit<Session, 'hrSamples' | 'route'> & { hrSamples: string; route: string };

export const packSession = (session: Session): PackedSession => ({
  ...session,
  hrSamples: hrSeries.pack(session.hrSamples),
  route: routeSeries.pack(session.route),
});

export const unpackSession = (packed: PackedSession): Session => ({
  ...packed,
  hrSamples: hrSeries.unpack(packed.hrSamples),
  route: routeSeries.unpack(packed.route),
});

const strengthSet = object<StrengthSet>({
  exercise: text(TEXT_LIMITS.exercise),
  reps: within(LIMITS.reps),
  kg: within({ min: -LIMITS.liftKg.max, max: LIMITS.liftKg.max }),
  holdSec: optional(within(LIMITS.holdSec)),
  bodyweight: optional(flag),
});

const practice = object<Practice>({ item: text(TEXT_LIMITS.exercise, 1), repeats: within(LIMITS.repeats) });

const typedRounds = object<TypedRounds>({
  count: within(LIMITS.rounds),
  workSec: orNull(within(LIMITS.roundSec)),
});

/** Wider than the forms' limits, since a recording that was left running has to be saved before it is corrected. */
const FURTHEST_M = 2_000_000;
const LONGEST_MS = 7 * DAY_MS;

export const SESSIONS: Shelf<PackedSession> = {
  key: 'id',
  details: 'sessionDetails',
  fields: {
    id,
    ...dated,
    type: oneOf(SESSION_TYPES),
    endedAt: instant,
    hasStartTime: added(flag, true),
    classId: added(orNull(id), null),
    enteredOn: added(orNull(day), null),
    practice: added(listOf(practice), []),
    activeSec: amount,
    rounds: orNull(count),
    distanceM: orNull(within({ min: 0, max: FURTHEST_M })),
    volumeKg: orNull(amount),
    rpe: orNull(within(LIMITS.rpe)),
    notes,
    hrSource: oneOf([...HR_SOURCES, 'file']),
    avgBpm: figure,
    peakBpm: figure,
    zoneSec: json(() => {
      const seconds = amount.check();
      return z.tuple([seconds, seconds, seconds, seconds, seconds]);
    }),
    trimp: figure,
    kcal: figure,
    load,
    loadSource: oneOf(LOAD_SOURCES),
    healthExported: flag,
    physiology,
    roundSpans: bulky(
      listOf(object<Round>({ start: anyNumber, end: anyNumber, pausedMs: optional(amount) })),
    ),
    typedRounds: added(bulky(orNull(typedRounds)), null),
    routeBreaks: added(
      bulky(listOf(object<RouteBreak>({ start: amount, end: amount, cause: oneOf(BREAK_CAUSES) }))),
      [],
    ),
    speedEntries: bulky(listOf(object<SpeedEntry>({ t: anyNumber, kmh: amount }))),
    strengthSets: bulky(listOf(strengthSet)),
    hrSamples,
    route: bulky(textThat(routeSeries.isWhole, 'Broken route')),
  },
  faultIn: ({ startedAt, endedAt }) =>
    endedAt < startedAt || endedAt - startedAt > LONGEST_MS ? 'endedAt' : null,
};
