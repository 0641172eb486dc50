/** Valid records for tests. Whatever a test cares about, it overrides. Relative imports, so Playwright loads this too. */
import { datedAt, dayOf, MINUTE_MS, type Dated } from '../shared/domain/day';
import type { HrSample, Physiology } from '../shared/domain/heartRate.types';
import type { KickTest, TestSet } from '../shared/domain/kickTest.types';
import { sum } from '../shared/domain/numbers';
import type { Athlete, Body, Profile } from '../shared/domain/person.types';
import { MAIN_PROTOCOL } from '../shared/domain/protocol';
import type { Session } from '../shared/domain/session.types';
import type { CheckIn, HealthDay, ImportedWorkout } from '../shared/domain/wellness.types';

let made = 0;
const nextId = (kind: string) => `${kind}-${++made}`;

/** Give `startedAt`, or `day` for local noon of that day. With neither, it is two hours ago. */
const when = ({ startedAt, day }: Partial<Dated>): Dated =>
  datedAt(startedAt ?? (day ? Date.parse(`${day}T12:00`) : Date.now() - 120 * MINUTE_MS));

const BODY: Body = { sex: 'male', birthYear: 2000, weightKg: 68, heightCm: 175, legLengthCm: null };

export const aProfile = (given: Partial<Profile> = {}): Profile => ({
  id: 'owner',
  ...BODY,
  hrMax: 190,
  hrRest: 60,
  language: 'en',
  ...given,
});

export const anAthlete = (given: Partial<Athlete> = {}): Athlete => ({
  id: nextId('athlete'),
  alias: 'A1',
  ...BODY,
  createdAt: Date.UTC(2026, 0, 1),
  ...given,
});

export const aPhysiology = (given: Partial<Physiology> = {}): Physiology => ({
  sex: BODY.sex,
  weightKg: BODY.weightKg,
  hrRest: 60,
  hrRestAssumed: false,
  hrMax: 190,
  hrMaxAssumed: false,
  vo2Max: 50,
  ...given,
});

/** One sample a second. */
export const steadyHeartRate = (bpm: number, seconds: number): HrSample[] =>
  Array.from({ length: seconds }, (_, second) => ({ t: second * 1000, bpm }));

/** An hour of kibon at RPE 6 without heart rate. `endedAt` and `load` follow `activeSec` and `rpe`. */
export function aSession(given: Partial<Session> = {}): Session {
  const { activeSec = 3600, rpe = 6 } = given;
  const dated = when(given);
  return {
    id: nextId('session'),
    ...dated,
    type: 'kibon',
    endedAt: dated.startedAt + activeSec * 1000,
    activeSec,
    rounds: null,
    distanceM: null,
    volumeKg: null,
    rpe,
    notes: null,
    hrSource: 'none',
    avgBpm: null,
    peakBpm: null,
    zoneSec: [0, 0, 0, 0, 0],
    trimp: null,
    kcal: null,
    load: (rpe * activeSec) / 600,
    loadSource: 'rpe',
    healthExported: false,
    physiology: aPhysiology(),
    hrSamples: [],
    route: [],
    roundSpans: [],
    speedEntries: [],
    strengthSets: [],
    ...given,
  };
}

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
    hrSamples: [],
    body: BODY,
    physiology: aPhysiology(),
    counterVersion: 1,
    poseModel: 'full',
    ...given,
  };
}

const noReadings = () => ({ day: dayOf(Date.now()), sleepMin: null, restingHr: null, hrvMs: null });

/** Today, with no readings. */
export const aCheckIn = (given: Partial<CheckIn> = {}): CheckIn => ({
  ...noReadings(),
  hrvKind: given.hrvMs ? 'rmssd' : null,
  unwell: false,
  ...given,
});

/** Today, with no readings. */
export const aHealthDay = (given: Partial<HealthDay> = {}): HealthDay => ({
  ...noReadings(),
  hrvKind: given.hrvMs ? 'rmssd' : null,
  vo2: null,
  ...given,
});

/** Half an hour. */
export function anImportedWorkout(given: Partial<ImportedWorkout> = {}): ImportedWorkout {
  const dated = when(given);
  return {
    id: nextId('imported'),
    ...dated,
    endedAt: dated.startedAt + 30 * MINUTE_MS,
    sourceName: 'Other app',
    excluded: false,
    ...given,
  };
}
