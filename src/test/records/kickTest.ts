import type { KickTest, TestSet } from '../../shared/domain/kickTest.types';
import { sum } from '../../shared/domain/numbers';
import { MAIN_PROTOCOL } from '../../shared/domain/protocol';
import { aPhysiology, BODY, nextId, when } from './common';

/** The legs share `kicks` evenly, with the odd one on the left. */
export function aTestSet(given: Partial<TestSet> = {}): TestSet {
  const { kicks = 60 } = given;
  return {
    kicks,
    leftKicks: Math.ceil(kicks / 2),
    rightKicks: Math.floor(kicks / 2),
    tooLow: 0,
    avgVelocityMs: 8,
    avgPowerW: 1200,
    impactHeightCm: 110,
    doubt: null,
    trackedPct: 100,
    longestHoleMs: 0,
    fps: 30,
    flagged: false,
    ...given,
  };
}

/** The owner's test of 70, 64 and 58 kicks. The total, the flag, fatigue and asymmetry follow `sets`. */
export function aKickTest(given: Partial<KickTest> = {}): KickTest {
  const { sets = [aTestSet({ kicks: 70 }), aTestSet({ kicks: 64 }), aTestSet({ kicks: 58 })] } = given;
  const counts = sets.map((set) => set.kicks);
  const left = sum(sets.map((set) => set.leftKicks));
  const right = sum(sets.map((set) => set.rightKicks));
  const best = Math.max(...counts);
  return {
    id: nextId('test'),
    ...when(given),
    athleteId: null,
    protocol: MAIN_PROTOCOL,
    source: 'camera',
    sets,
    totalKicks: sum(counts),
    flagged: sets.some((set) => set.flagged),
    hrEndSet3: null,
    hrEndRest3: null,
    hrRecovery: null,
    fatigueIndexPct: best ? ((best - Math.min(...counts)) / best) * 100 : null,
    asymmetryPct: left + right ? (Math.abs(left - right) / (left + right)) * 100 : null,
    vo2Est: null,
    kcal: null,
    trimp: null,
    load: 3.375,
    notes: null,
    kicks: [],
    rulings: [],
    hrSamples: [],
    body: BODY,
    physiology: aPhysiology(),
    counterVersion: 1,
    poseModel: 'full',
    ...given,
  };
}
