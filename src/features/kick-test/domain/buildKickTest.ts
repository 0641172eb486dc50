import { COUNTER_VERSION, setFigures } from '@/engine';
import { type Dated, datedAt, type DayKey, instantAt, MINUTE_MS } from '@/shared/domain/day';
import { ageAt, analyseHeartRate, baseVo2Max, resolvePhysiology } from '@/shared/domain/heartRate';
import type { Kick, KickTest, Leg, TestSet } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import type { Athlete } from '@/shared/domain/person.types';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { sessionLoad } from '@/shared/domain/sessionLoad';

import { kicksOfSet } from './evidence';
import { ADULT_AGE, asymmetry, estimateVo2, fatigueIndex, heartRateRecovery, isTyped } from './metrics';
import type { Recording } from './recorder';
import { setsOf, testMs } from './timetable';
import { flagOf } from './trackingQuality';

/** The effort that stands in for a test without a pulse. */
const TEST_RPE = 9;

/** Who is tested. An `athleteId` of null means the owner. */
export type Subject = Pick<KickTest, 'athleteId' | 'body' | 'physiology'>;

export type TestInput = Subject &
  Recording &
  Dated &
  Pick<KickTest, 'id' | 'source' | 'poseModel' | 'hrSamples'>;

type FromCounts = 'totalKicks' | 'fatigueIndexPct' | 'asymmetryPct' | 'vo2Est';

/** Nothing of the owner's: the athlete's pulse limits are the assumed ones for their age. */
export const athleteSubject = (athlete: Athlete, testedAt: number): Subject => ({
  athleteId: athlete.id,
  body: athlete,
  physiology: resolvePhysiology(athlete, testedAt),
});

export const ageIn = ({ body, startedAt }: Pick<KickTest, 'body' | 'startedAt'>): number =>
  ageAt(body.birthYear, startedAt);

export function tallyOf(
  kicks: readonly Kick[],
): Pick<TestSet, 'kicks' | 'leftKicks' | 'rightKicks' | 'tooLow'> {
  const countOf = (leg: Leg) => kicks.filter((kick) => kick.leg === leg && !kick.tooLow).length;
  const [leftKicks, rightKicks] = [countOf('left'), countOf('right')];
  const counted = leftKicks + rightKicks;
  return { kicks: counted, leftKicks, rightKicks, tooLow: kicks.length - counted };
}

/** The test with all that follows from its sets' counts. */
export function totalled(test: Omit<KickTest, FromCounts>): KickTest {
  const { body, hrRecovery, startedAt, sets, flagged } = test;
  const counts = sets.map((set) => set.kicks);
  const totalKicks = sum(counts);
  const estimable =
    test.protocol.id === MAIN_PROTOCOL.id && hrRecovery !== null && !flagged && ageIn(test) >= ADULT_AGE;
  // Kicks that the camera missed would read as fatigue, or as a weak leg.
  const complete = sets.every((set) => !set.flagged || isTyped(set));
  const [left, right] = [sum(sets.map((set) => set.leftKicks)), sum(sets.map((set) => set.rightKicks))];
  return {
    ...test,
    totalKicks,
    fatigueIndexPct: complete ? fatigueIndex(counts) : null,
    asymmetryPct: flagged ? null : asymmetry(left, right),
    vo2Est: estimable ? estimateVo2(baseVo2Max(body, startedAt), body.sex, totalKicks, hrRecovery) : null,
  };
}

/** The test with these counts standing. What the camera measured stays as it is. */
export const withCounts = (test: KickTest, counts: readonly number[]): KickTest =>
  totalled({ ...test, sets: test.sets.map((set, index) => ({ ...set, kicks: counts[index] })) });

/** What a test holds of its subject, and what the pulse means for them. */
export function personalPart(
  { athleteId, body, physiology }: Subject,
  { protocol, hrSamples }: Pick<KickTest, 'protocol' | 'hrSamples'>,
): Subject & Pick<KickTest, 'kcal' | 'trimp' | 'load'> {
  const durationMs = testMs(protocol);
  const pulse = analyseHeartRate(hrSamples, durationMs, physiology);
  // A profile or an athlete may be passed as the body, and only the measures belong in the test.
  const { sex, birthYear, weightKg, heightCm, legLengthCm } = body;
  return {
    athleteId,
    body: { sex, birthYear, weightKg, heightCm, legLengthCm },
    physiology,
    kcal: pulse.kcal,
    trimp: pulse.trimp,
    load: sessionLoad(pulse, TEST_RPE, durationMs).load,
  };
}

/** The record of a completed test. Times are ms from the start of set 1, and kicks outside the sets are dropped. */
export function buildKickTest({ kicks, quality, ...given }: TestInput): KickTest {
  const kicksBySet = setsOf(given.protocol).map((set) => kicksOfSet(kicks, set));
  const sets = kicksBySet.map((ofSet, set) => ({
    ...tallyOf(ofSet),
    ...setFigures(ofSet),
    ...quality[set],
    flagged: given.source !== 'hand' && flagOf(quality[set]) !== null,
  }));
  return totalled({
    ...given,
    ...personalPart(given, given),
    ...heartRateRecovery(given.hrSamples, given.protocol),
    kicks: kicksBySet.flat(),
    rulings: [],
    sets,
    flagged: sets.some((set) => set.flagged),
    notes: null,
    counterVersion: COUNTER_VERSION,
  });
}

/** A test that no camera saw: one count for each of the protocol's sets. */
export function buildHandTest(
  given: Subject & Dated & Pick<KickTest, 'id' | 'protocol'>,
  counts: readonly number[],
): KickTest {
  const quality = counts.map(() => ({ trackedPct: 0, longestHoleMs: 0, fps: 0 }));
  const unseen = buildKickTest({
    ...given,
    source: 'hand',
    poseModel: null,
    kicks: [],
    quality,
    hrSamples: [],
  });
  return withCounts(unseen, counts);
}

/** A test of which only the day is known takes the present time of day, so that entries keep their order. */
export function datedOn(day: DayKey, now: number): Dated {
  const today = datedAt(now);
  const minutes = (now - Date.parse(today.day)) / MINUTE_MS + today.utcOffsetMin;
  return day === today.day ? today : { ...datedAt(Math.round(instantAt(day, minutes))), day };
}
