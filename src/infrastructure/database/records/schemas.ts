/**
 * What a stored record must look like. A save and a restore pass the same check, so whatever was saved can be
 * restored. Typed values keep to the forms' limits. Measured ones only have to make sense: a strange reading
 * must never cost someone the session.
 */
import { z } from 'zod';
import { isDayKey } from '@/shared/domain/day';
import { HR_SOURCES } from '@/shared/domain/heartRate.types';
import { DOUBTS } from '@/shared/domain/doubt';
import { LEGS, POSE_MODELS } from '@/shared/domain/kickTest.types';
import { LIMITS, TEXT_LIMITS, type NumberLimit } from '@/shared/domain/limits';
import { LANGUAGES, SEXES } from '@/shared/domain/person.types';
import { LOAD_SOURCES, SESSION_TYPES } from '@/shared/domain/session.types';
import { HRV_KINDS } from '@/shared/domain/wellness.types';
import type { ArchiveRecords } from '../repository.types';
import { hrSeries, routeSeries } from './packing';

const within = ({ min, max, whole }: NumberLimit) => (whole ? z.int() : z.number()).min(min).max(max);

/** SQLite's bindings would cut a text off at a NUL. */
const anyText = z.string().overwrite((value) => value.replace(/\0/g, ''));
const text = (limit: number) =>
  anyText.refine((value) => value.length <= limit || [...value].length <= limit, `Over ${limit} characters`);

const LAST_INSTANT = Date.UTC(2200, 0, 1);
const DAY_MIN = 24 * 60;

const id = anyText.min(1).max(200);
const day = z.string().refine((value) => isDayKey(value) && value >= '1970' && value < '2200', 'Not a day');
export const instantSchema = z.number().min(0).max(LAST_INSTANT);
const amount = z.number().min(0);
const count = z.int().min(0);
const figure = z.number().nullable();
const doubt = z.enum(DOUBTS).nullable();
const hrSamples = z.string().refine(hrSeries.isWhole, 'Broken heart-rate series');

export const notesSchema = text(TEXT_LIMITS.notes).nullable();

const dated = { id, startedAt: instantSchema, day, utcOffsetMin: z.number().min(-DAY_MIN).max(DAY_MIN) };

const body = {
  sex: z.enum(SEXES),
  birthYear: within(LIMITS.birthYear),
  weightKg: within(LIMITS.weightKg),
  heightCm: within(LIMITS.heightCm),
  legLengthCm: within(LIMITS.legLengthCm).nullable(),
};

const physiology = z.object({
  sex: body.sex,
  weightKg: amount,
  hrRest: amount,
  hrRestAssumed: z.boolean(),
  hrMax: amount,
  hrMaxAssumed: z.boolean(),
  vo2Max: z.number(),
});

const testSet = z.object({
  kicks: count,
  leftKicks: count,
  rightKicks: count,
  tooLow: count,
  avgVelocityMs: figure,
  avgPowerW: figure,
  impactHeightCm: figure,
  doubt,
  trackedPct: amount,
  longestHoleMs: amount,
  fps: amount,
  flagged: z.boolean(),
});

const morning = {
  day,
  sleepMin: amount.nullable(),
  restingHr: amount.nullable(),
  hrvMs: amount.nullable(),
  hrvKind: z.enum(HRV_KINDS).nullable(),
};

export const RECORD_SCHEMAS: { [Kind in keyof ArchiveRecords]: z.ZodType<ArchiveRecords[Kind]> } = {
  profile: z.object({
    id,
    ...body,
    hrMax: within(LIMITS.hrMax).nullable(),
    hrRest: within(LIMITS.hrRest).nullable(),
    language: z.enum(LANGUAGES),
  }),
  athletes: z.object({ id, alias: text(TEXT_LIMITS.alias).min(1), ...body, createdAt: instantSchema }),
  sessions: z.object({
    ...dated,
    type: z.enum(SESSION_TYPES),
    endedAt: instantSchema,
    activeSec: amount,
    rounds: count.nullable(),
    distanceM: amount.nullable(),
    volumeKg: amount.nullable(),
    rpe: within(LIMITS.rpe),
    notes: notesSchema,
    hrSource: z.enum(HR_SOURCES),
    avgBpm: figure,
    peakBpm: figure,
    zoneSec: z.tuple([amount, amount, amount, amount, amount]),
    trimp: figure,
    kcal: figure,
    load: amount,
    loadSource: z.enum(LOAD_SOURCES),
    healthExported: z.boolean(),
    physiology,
    roundSpans: z.array(z.object({ start: z.number(), end: z.number() })),
    speedEntries: z.array(z.object({ t: z.number(), kmh: amount })),
    strengthSets: z.array(
      z.object({
        exercise: text(TEXT_LIMITS.exercise),
        reps: within(LIMITS.reps),
        kg: within(LIMITS.liftKg),
      }),
    ),
    hrSamples,
    route: z.string().refine(routeSeries.isWhole, 'Broken route'),
  }),
  tests: z.object({
    ...dated,
    athleteId: id.nullable(),
    sets: z.tuple([testSet, testSet, testSet]),
    totalKicks: count,
    flagged: z.boolean(),
    hrEndSet3: figure,
    hrEndRest3: figure,
    hrRecovery: figure,
    fatigueIndexPct: figure,
    asymmetryPct: figure,
    vo2Est: figure,
    kcal: figure,
    trimp: figure,
    load: amount,
    notes: notesSchema,
    body: z.object(body),
    physiology,
    counterVersion: count,
    poseModel: z.enum(POSE_MODELS),
    kicks: z.array(z.tuple([z.number(), z.enum(LEGS), z.boolean(), figure, figure, figure, doubt])),
    hrSamples,
  }),
  baselines: z.object({ testId: id }),
  checkIns: z.object({ ...morning, unwell: z.boolean() }),
  healthDays: z.object({ ...morning, vo2: amount.nullable() }),
  importedWorkouts: z.object({
    ...dated,
    endedAt: instantSchema,
    sourceName: anyText,
    excluded: z.boolean(),
  }),
};

/** Loading zod and compiling a schema takes tens of milliseconds, which the first save should not wait for. */
export const warmUpSchemas = (): void => void RECORD_SCHEMAS.sessions.safeParse({});
