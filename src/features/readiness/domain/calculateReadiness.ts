import { dayFromNumber, dayNumber, daysBetween, type DayKey } from '@/shared/domain/day';
import type { CheckIn, HealthDay, ImportedWorkout } from '@/shared/domain/wellness.types';

import { adviseDay, scheduleRetest } from './advice';
import { hrvBaselines } from './hrvBaseline';
import { countImports } from './importedLoad';
import type { CountedImport, Readiness, ReadinessDay } from './readiness.types';
import { mergeReadings } from './readings';
import { recoveryBand, recoveryScore } from './recovery';
import { restingStates } from './restingHr';
import { formBand, loadStates } from './trainingLoad';

interface DayLoad {
  day: DayKey;
  load: number;
}

/** The owner's records, in any order. */
export interface OwnerRecords {
  sessions: readonly (DayLoad & { startedAt: number; endedAt: number })[];
  ownerTests: readonly (DayLoad & { setsRetest: boolean })[];
  checkIns: readonly CheckIn[];
  healthDays: readonly HealthDay[];
  importedWorkouts: readonly ImportedWorkout[];
}

const byDay = <T extends { day: DayKey }>(records: readonly T[]): Map<DayKey, T> =>
  new Map(records.map((record) => [record.day, record]));

function loadByDay(records: readonly DayLoad[]): Map<DayKey, number> {
  const loads = new Map<DayKey, number>();
  for (const { day, load } of records) loads.set(day, (loads.get(day) ?? 0) + load);
  return loads;
}

/** After a flight west a record can be dated tomorrow. It counts once that day has come. */
function calendarOf(records: readonly { day: DayKey }[], today: DayKey): DayKey[] {
  const first = dayNumber(records.reduce((earliest, { day }) => (day < earliest ? day : earliest), today));
  return Array.from({ length: dayNumber(today) - first + 1 }, (_, index) => dayFromNumber(first + index));
}

function calculateDays(
  calendar: readonly DayKey[],
  records: OwnerRecords,
  imports: readonly CountedImport[],
  profileHr: number | null,
): ReadinessDay[] {
  const checkIns = byDay(records.checkIns);
  const healthDays = byDay(records.healthDays);
  const ownLoads = loadByDay([...records.sessions, ...records.ownerTests]);
  const importLoads = loadByDay(imports);

  const readings = calendar.map((day) => mergeReadings(checkIns.get(day), healthDays.get(day)));
  const loads = calendar.map((day) => (ownLoads.get(day) ?? 0) + (importLoads.get(day) ?? 0));
  const training = loadStates(loads);
  const hrv = hrvBaselines(readings);
  const resting = restingStates(
    readings.map((reading) => reading.restingHr),
    profileHr,
  );

  return calendar.map((day, index) => {
    // Field by field: spreading the three parts would take a third of the whole calculation's time.
    const [morning, pulse, form] = [readings[index], resting[index], training[index]];
    const result: ReadinessDay = {
      day,
      sleepMin: morning.sleepMin,
      sleepFrom: morning.sleepFrom,
      restingHr: morning.restingHr,
      restingHrFrom: morning.restingHrFrom,
      hrvMs: morning.hrvMs,
      hrvKind: morning.hrvKind,
      hrvFrom: morning.hrvFrom,
      vo2: morning.vo2,
      checkedIn: morning.checkedIn,
      unwell: morning.unwell,
      restingBaseline: pulse.restingBaseline,
      restingFromProfile: pulse.restingFromProfile,
      raisedDays: pulse.raisedDays,
      warning: pulse.warning,
      atl: form.atl,
      ctl: form.ctl,
      tsb: form.tsb,
      openingTsb: form.openingTsb,
      settling: form.settling,
      load: loads[index],
      externalLoad: importLoads.get(day) ?? 0,
      hrvBaseline: hrv[index],
      recovery: null,
    };
    result.recovery = recoveryScore(result);
    return result;
  });
}

export const findDay = (days: readonly ReadinessDay[], day: DayKey): ReadinessDay | undefined =>
  days.length ? days[daysBetween(days[0].day, day)] : undefined;

/** Everything on Today and Status, from the records alone. Nothing is carried over from an earlier run. */
export function calculateReadiness(records: OwnerRecords, profileHr: number | null, day: DayKey): Readiness {
  const { sessions, ownerTests, checkIns, healthDays, importedWorkouts } = records;
  const everything = [...sessions, ...ownerTests, ...checkIns, ...healthDays, ...importedWorkouts];
  const imports = countImports(importedWorkouts, sessions);
  const days = calculateDays(calendarOf(everything, day), records, imports, profileHr);
  const today = days[days.length - 1];

  const lastTest = ownerTests
    .flatMap((test) => (test.setsRetest ? test.day : []))
    .sort()
    .pop();
  const schedule = lastTest ? scheduleRetest(lastTest, findDay(days, lastTest)?.ctl, today) : null;
  const testDue = schedule !== null && schedule.nextTestDay <= day;

  return {
    days: everything.length ? days : [],
    today,
    ...adviseDay(today, testDue),
    recoveryBand: today.recovery === null ? null : recoveryBand(today.recovery),
    formBand: today.tsb === null ? null : formBand(today.tsb),
    schedule,
    testDue,
    latestVo2: days.reduce<number | null>((latest, { vo2 }) => vo2 ?? latest, null),
    imports,
  };
}

/** A day from before the first record. */
export const blankDay = (day: DayKey): ReadinessDay =>
  calculateReadiness(
    { sessions: [], ownerTests: [], checkIns: [], healthDays: [], importedWorkouts: [] },
    null,
    day,
  ).today;
