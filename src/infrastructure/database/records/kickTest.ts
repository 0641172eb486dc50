import { z } from 'zod';

import { DOUBTS } from '@/shared/domain/doubt';
import { LEGS, POSE_MODELS, type Kick, type KickTest, type TestSet } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { MAIN_PROTOCOL, PROTOCOLS, type Protocol, type ProtocolId } from '@/shared/domain/protocol';

import {
  added,
  amount,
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
  orNull,
  within,
  type Field,
  type Shelf,
} from './field';
import { body } from './people';
import { hrSamples, hrSeries, notes, physiology } from './training';

const packKick = (kick: Kick) =>
  [kick.t, kick.leg, kick.tooLow, kick.velocityMs, kick.heightCm, kick.powerW, kick.doubt] as const;

type PackedKick = ReturnType<typeof packKick>;

const unpackKick = ([t, leg, tooLow, velocityMs, heightCm, powerW, doubt]: PackedKick): Kick => ({
  t,
  leg,
  tooLow,
  velocityMs,
  heightCm,
  powerW,
  doubt,
});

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
  return z.tuple([z.number(), z.enum(LEGS), z.boolean(), measured, measured, measured, doubt.check()]);
});

const testSet = object<TestSet>({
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
  flagged: flag,
});

const LONGEST_STEP_MS = 600_000;

const protocol = object<Protocol>({
  id: oneOf(Object.keys(PROTOCOLS) as ProtocolId[]),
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
    load: amount,
    notes,
    counterVersion: count,
    body: bulky(object(body)),
    physiology,
    poseModel: bulky(oneOf(POSE_MODELS)),
    kicks: bulky(listOf(kick)),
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
