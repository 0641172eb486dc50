/** Any records that the app can save, with awkward text and numbers at their limits. */
import * as fc from 'fast-check';

import { dayFromNumber } from '@/shared/domain/day';
import { DOUBTS } from '@/shared/domain/doubt';
import { LEGS } from '@/shared/domain/kickTest.types';
import { LIMITS, type NumberLimit } from '@/shared/domain/limits';
import { LANGUAGES, SEXES } from '@/shared/domain/person.types';
import { SESSION_TYPES } from '@/shared/domain/session.types';

import {
  aCheckIn,
  aHealthDay,
  aKickTest,
  anAthlete,
  anImportedWorkout,
  aProfile,
  aSession,
  aTestSet,
} from './records';

// Adding zero turns −0, which JSON cannot hold, into 0.
const within = ({ min, max, whole }: NumberLimit) =>
  whole ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const amount = within({ min: 0, max: 1e5 });
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });
const few = <Value>(value: fc.Arbitrary<Value>) => fc.array(value, { maxLength: 4 });
const record = <Shape>(shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> }) =>
  fc.record(shape, { noNullPrototype: true });

const text = fc.string({
  unit: fc.constantFrom(...'a \'"\\;,=\n\r\t<&%?Đỗ겨🥋\u2028'),
  minLength: 1,
  maxLength: 40,
});
const startedAt = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2026, 0) });
const day = fc.integer({ min: 19_000, max: 19_010 }).map(dayFromNumber);
const t = fc.integer({ min: -10_000, max: 86_400_000 });
const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);

export const anyHeartRate = fc.array(record({ t, bpm: fc.nat(255) }), { maxLength: 30 });
export const anyRoute = fc.array(record({ t, lat: degrees(90), lon: degrees(180) }), { maxLength: 30 });

const body = {
  sex: fc.constantFrom(...SEXES),
  birthYear: within(LIMITS.birthYear),
  weightKg: within(LIMITS.weightKg),
  heightCm: within(LIMITS.heightCm),
  legLengthCm: maybe(within(LIMITS.legLengthCm)),
};

export const anySession = record({
  startedAt,
  type: fc.constantFrom(...SESSION_TYPES),
  rpe: within(LIMITS.rpe),
  load: amount,
  trimp: maybe(amount),
  notes: maybe(text),
  healthExported: fc.boolean(),
  hrSamples: anyHeartRate,
  route: anyRoute,
  routeBreaks: few(
    record({
      start: fc.nat(86_400_000),
      end: fc.nat(86_400_000),
      cause: fc.constantFrom('pause', 'lost', 'ride'),
    }),
  ),
  roundSpans: few(record({ start: t, end: t })),
  speedEntries: few(record({ t, kmh: within(LIMITS.treadmillKmh) })),
  strengthSets: few(record({ exercise: text, reps: within(LIMITS.reps), kg: within(LIMITS.liftKg) })),
}).map(aSession);

const anySet = record({
  kicks: within(LIMITS.setKicks),
  avgPowerW: maybe(amount),
  flagged: fc.nat(9).map((n) => n === 0),
}).map(aTestSet);

const anyKick = record({
  t,
  leg: fc.constantFrom(...LEGS),
  tooLow: fc.boolean(),
  velocityMs: maybe(amount),
  heightCm: maybe(amount),
  powerW: maybe(amount),
  doubt: maybe(fc.constantFrom(...DOUBTS)),
});

const readings = {
  day,
  sleepMin: maybe(fc.nat(1200)),
  restingHr: maybe(within(LIMITS.restingHr)),
  hrvMs: maybe(within(LIMITS.hrvMs)),
};

export const anyRecords = few(record({ alias: text, ...body }).map(anAthlete)).chain((athletes) =>
  record({
    profile: record({ ...body, language: fc.constantFrom(...LANGUAGES) }).map(aProfile),
    athletes: fc.constant(athletes),
    sessions: few(anySession),
    tests: few(
      record({
        startedAt,
        athleteId: fc.constantFrom(null, ...athletes.map(({ id }) => id)),
        sets: fc.tuple(anySet, anySet, anySet),
        kicks: few(anyKick),
        hrSamples: anyHeartRate,
        notes: maybe(text),
      }).map(aKickTest),
    ),
    checkIns: few(record({ ...readings, unwell: fc.boolean() }).map(aCheckIn)),
    healthDays: few(record({ ...readings, vo2: maybe(amount) }).map(aHealthDay)),
    importedWorkouts: few(
      record({ startedAt, sourceName: text, excluded: fc.boolean() }).map(anImportedWorkout),
    ),
  }),
);
