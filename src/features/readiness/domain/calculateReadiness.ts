import { shiftDay, type DayKey } from '@/shared/domain/day';
import type { Schedule } from '@/shared/domain/wellness.types';

import { adviseDay, scheduleRetest } from './advice';
import { calendarOf, findDay, placeIn } from './calendar';
import { countImports } from './importedLoad';
import { morningsOf, NO_MORNING } from './mornings';
import type { DayLoad, Morning, Outlook, OwnerRecords, Readiness, ReadinessDay } from './readiness.types';
import { recoveryScore } from './recovery';
import { loadStates, morningsAfter } from './trainingLoad';
import { sessionSpans } from './untimedSessions';

function calculateDays(
  calendar: readonly DayKey[],
  mornings: readonly Morning[],
  own: readonly (readonly DayLoad[])[],
  imports: readonly DayLoad[],
): ReadinessDay[] {
  const placeOf = placeIn(calendar);
  const [loads, whole, external] = [0, 0, 0].map((zero) => new Array<number>(calendar.length).fill(zero));
  for (const records of [...own, imports]) {
    records.forEach((record) => {
      const place = placeOf(record);
      if (place >= calendar.length) return;
      loads[place] += record.load;
      whole[place] += Math.round(record.load);
      if (records === imports) external[place] += record.load;
    });
  }
  const trainingAt = loadStates(loads);
  const firstMorning = calendar.length - mornings.length;

  return calendar.map((day, place) => {
    // Field by field: spreading the parts would take a third of the whole calculation's time.
    const morning = place < firstMorning ? NO_MORNING : mornings[place - firstMorning];
    const form = trainingAt(place);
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
      weightKg: morning.weightKg,
      checkedIn: morning.checkedIn,
      unwell: morning.unwell,
      sore: morning.sore,
      hrvBaseline: morning.hrvBaseline,
      restingBaseline: morning.restingBaseline,
      restingFromProfile: morning.restingFromProfile,
      raisedDays: morning.raisedDays,
      warning: morning.warning,
      atl: form.atl,
      ctl: form.ctl,
      tsb: form.tsb,
      openingTsb: form.openingTsb,
      settling: form.settling,
      load: loads[place],
      wholeLoad: whole[place],
      externalLoad: external[place],
      recovery: null,
    };
    result.recovery = recoveryScore(result);
    return result;
  });
}

type Scheduler = (day: Parameters<typeof scheduleRetest>[2]) => Schedule | null;

const isDue = (schedule: Schedule | null, day: DayKey): boolean =>
  schedule !== null && schedule.nextTestDay <= day;

/** Tomorrow as Today will judge it if no more is logged, the athlete's health stays as it is, and they wake recovered. */
function outlookAfter(days: readonly ReadinessDay[], scheduleOn: Scheduler): Outlook {
  const { day, unwell, warning } = days[days.length - 1];
  const [{ tsb, ctl }] = morningsAfter(
    days.map(({ load }) => load),
    1,
  );
  const morning = { tsb, ctl, unwell, warning, recovery: 100, load: 0, externalLoad: 0 };
  return { advice: adviseDay(morning, isDue(scheduleOn(morning), shiftDay(day, 1))).advice, tsb, warning };
}

/** Everything on Today and Status, from the records alone. A caller may keep `mornings` while only training changes. */
export function calculateReadiness(
  records: OwnerRecords,
  profileHr: number | null,
  day: DayKey,
  mornings = morningsOf(records.checkIns, records.healthDays, profileHr, day),
): Readiness {
  const { sessions, ownerTests, checkIns, healthDays, importedWorkouts } = records;
  const lists = [sessions, ownerTests, checkIns, healthDays, importedWorkouts];
  const imports = countImports(importedWorkouts, sessionSpans(sessions, importedWorkouts));
  const days = calculateDays(calendarOf(lists, day), mornings, [sessions, ownerTests], imports);
  const today = days[days.length - 1];

  const lastTest = ownerTests
    .flatMap((test) => (test.setsRetest ? test.day : []))
    .sort()
    .pop();
  const scheduleOn: Scheduler = (standing) =>
    lastTest ? scheduleRetest(lastTest, findDay(days, lastTest)?.ctl, standing) : null;
  const schedule = scheduleOn(today);
  const testDue = isDue(schedule, day);

  return {
    ...adviseDay(today, testDue),
    days: lists.some((list) => list.length) ? days : [],
    today,
    tomorrow: outlookAfter(days, scheduleOn),
    schedule,
    testDue,
    latestVo2: days.reduce<number | null>((latest, { vo2 }) => vo2 ?? latest, null),
    sessions,
    ownerTests,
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
