import { COUNTER_VERSION, setFigures } from '@/engine';
import type { Dated } from '@/shared/domain/day';
import { ageAt, analyseHeartRate, baseVo2Max } from '@/shared/domain/heartRate';
import { type Kick, type KickTest, LEGS, type TestSet } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { sessionLoad } from '@/shared/domain/sessionLoad';

import { kicksOfSet, legFigures } from './evidence';
import { ADULT_AGE, asymmetry, estimateVo2, fatigueIndex, heartRateRecovery } from './metrics';
import type { Recording } from './recorder';
import { setsOf, testMs } from './timetable';
import { isPoorlyTracked, type TrackingQuality } from './trackingQuality';

/** The effort that stands in for a test without a pulse. */
const TEST_RPE = 9;

/** Who is tested. An `athleteId` of null means the owner. */
export type Subject = Pick<KickTest, 'athleteId' | 'body' | 'physiology'>;

export type TestInput = Subject & Recording & Dated & Pick<KickTest, 'id' | 'poseModel' | 'hrSamples'>;

type FromCounts = 'totalKicks' | 'fatigueIndexPct' | 'vo2Est';

function buildSet(kicks: readonly Kick[], quality: TrackingQuality): TestSet {
  const [left, right] = LEGS.map((leg) => legFigures(kicks, leg));
  return {
    kicks: left.kicks + right.kicks,
    leftKicks: left.kicks,
    rightKicks: right.kicks,
    tooLow: left.tooLow + right.tooLow,
    ...setFigures(kicks),
    ...quality,
    flagged: isPoorlyTracked(quality),
  };
}

export const isMinor = ({ body, startedAt }: Pick<KickTest, 'body' | 'startedAt'>): boolean =>
  ageAt(body.birthYear, startedAt) < ADULT_AGE;

/** The test with these counts standing, and all that follows from them. What the camera measured stays as it is. */
export function withCounts(test: Omit<KickTest, FromCounts>, counts: readonly number[]): KickTest {
  const { body, hrRecovery, startedAt } = test;
  const totalKicks = sum(counts);
  const estimable =
    test.protocol.id === MAIN_PROTOCOL.id && hrRecovery !== null && !test.flagged && !isMinor(test);
  return {
    ...test,
    sets: test.sets.map((set, index) => ({ ...set, kicks: counts[index] })),
    totalKicks,
    fatigueIndexPct: fatigueIndex(counts),
    vo2Est: estimable ? estimateVo2(baseVo2Max(body, startedAt), body.sex, totalKicks, hrRecovery) : null,
  };
}

/** The record of a completed test. Times are ms from the start of set 1, and kicks outside the sets are dropped. */
export function buildKickTest({ kicks, quality, body, ...given }: TestInput): KickTest {
  const kicksBySet = setsOf(given.protocol).map((set) => kicksOfSet(kicks, set));
  const sets = kicksBySet.map((ofSet, set) => buildSet(ofSet, quality[set]));
  const durationMs = testMs(given.protocol);
  const pulse = analyseHeartRate(given.hrSamples, durationMs, given.physiology);
  // A profile or an athlete may be passed as the body, and only the measures belong in the test.
  const { sex, birthYear, weightKg, heightCm, legLengthCm } = body;
  const measured = {
    ...given,
    ...heartRateRecovery(given.hrSamples, given.protocol),
    body: { sex, birthYear, weightKg, heightCm, legLengthCm },
    kicks: kicksBySet.flat(),
    sets,
    flagged: sets.some((set) => set.flagged),
    asymmetryPct: asymmetry(sum(sets.map((set) => set.leftKicks)), sum(sets.map((set) => set.rightKicks))),
    kcal: pulse.kcal,
    trimp: pulse.trimp,
    load: sessionLoad(pulse, TEST_RPE, durationMs).load,
    notes: null,
    counterVersion: COUNTER_VERSION,
  };
  return withCounts(
    measured,
    sets.map((set) => set.kicks),
  );
}
