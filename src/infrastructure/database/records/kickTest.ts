import { z } from 'zod';

import { DOUBTS } from '@/shared/domain/doubt';
import {
  LEGS,
  POSE_MODELS,
  TEST_SOURCES,
  type Kick,
  type KickTest,
  type Leg,
  type Ruling,
  type TestSet,
} from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { MAIN_PROTOCOL, PROTOCOL_IDS, type Protocol } from '@/shared/domain/protocol';

import {
  added,
  amount,
  anyNumber,
  bulky,
  count,
  dated,
  figure,
  flag,
  id,
  json,
  listOf,
  object,
  oneOf,
  optional,
  orNull,
  within,
  type Field,
  type Shelf,
} from './field';
import { body } from './people';
import { hrSamples, hrSeries, load, notes, physiology } from './training';

type Figure = number | null;
type PackedKick = [number, Leg, boolean, Figure, Figure, Figure, Kick['doubt'], string?];

function packKick({ t, leg, tooLow, velocityMs, heightCm, powerW, doubt, replay }: Kick): PackedKick {
  const measured = [t, leg, tooLow, velocityMs, heightCm, powerW, doubt] as const;
  return replay ? [...measured, replay] : [...measured];
}

function unpackKick([t, leg, tooLow, velocityMs, heightCm, powerW, doubt, replay]: PackedKick): Kick {
  const measured = { t, leg, tooLow, velocityMs, heightCm, powerW, doubt };
  return replay ? { ...measured, replay } : measured;
}

/** A test as the database and a backup hold it. */
export type PackedTest = Omit<KickTest, 'hrSamples' | 'kicks'> & { hrSamples: string; kicks: PackedKick[] };

export const packTest = (test: KickTest): PackedTest => ({
  ...test,
  hrSamples: hrSeries.pack(test.hrSamples),
  kicks: test.kicks.map(packKick),
});

export const unpackTest = (packed: PackedTest): KickTest => ({
  ...packed,
  hrSamples: hrSeries.unpack(packed.hrSamples),
  kicks: packed.kicks.map(unpackKick),
});

const doubt = orNull(oneOf(DOUBTS));

const kick: Field<PackedKick> = json(() => {
  const measured = figure.check();
  return z.tuple([
    z.number(),
    z.enum(LEGS),
    z.boolean(),
    measured,
    measured,
    measured,
    doubt.check(),
    z.string().optional(),
  ]);
});

const ruling = object<Ruling>({ t: anyNumber, leg: oneOf(LEGS), counts: flag });

const testSet = object<TestSet>({
  kicks: count,
  cameraKicks: optional(count),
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
  slowestFps: optional(amount),
  flagged: flag,
});

const LONGEST_STEP_MS = 600_000;

const protocol = object<Protocol>({
  id: oneOf(PROTOCOL_IDS),
  sets: within({ min: 1, max: 20, whole: true }),
  setMs: within({ min: 1000, max: LONGEST_STEP_MS }),
  restMs: within({ min: 0, max: LONGEST_STEP_MS }),
  recoveryMs: within({ min: 0, max: LONGEST_STEP_MS }),
});

export const TESTS: Shelf<PackedTest> = {
  key: 'id',
  details: 'testDetails',
  fields: {
    id,
    ...dated,
    athleteId: orNull(id),
    protocol: added(protocol, MAIN_PROTOCOL),
    source: added(oneOf(TEST_SOURCES), 'camera'),
    sets: listOf(testSet),
    totalKicks: count,
    flagged: flag,
    hrEndSet3: figure,
    hrEndRest3: figure,
    hrRecovery: figure,
    fatigueIndexPct: figure,
    asymmetryPct: figure,
    vo2Est: figure,
    kcal: figure,
    trimp: figure,
    load,
    notes,
    counterVersion: count,
    body: bulky(object(body)),
    physiology,
    poseModel: bulky(orNull(oneOf(POSE_MODELS))),
    kicks: bulky(listOf(kick)),
    rulings: bulky(added(listOf(ruling), [])),
    hrSamples,
  },
  faultIn: (test) =>
    test.sets.length !== test.protocol.sets
      ? 'sets'
      : test.totalKicks !== sum(test.sets.map(({ kicks }) => kicks))
        ? 'totalKicks'
        : null,
};

/** The tests that were chosen as a baseline: one for each subject and protocol. */
export const BASELINES: Shelf<{ testId: string }> = { key: 'testId', fields: { testId: id } };
