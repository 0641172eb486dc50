/** Short ways to write an owner's days, for the readiness tests. */
import { shiftDay, type DayKey } from '../shared/domain/day';
import type { KickTest } from '../shared/domain/kickTest.types';
import type { CheckIn } from '../shared/domain/wellness.types';
import { aCheckIn, aHealthDay, aKickTest, aSession } from './records';

export const TODAY = '2026-10-31';
export const NO_RECORDS = {
  sessions: [],
  ownerTests: [],
  checkIns: [],
  healthDays: [],
  importedWorkouts: [],
};
export const SEEDED = { seed: 45, numRuns: 200 };

export const ago = (days: number) => shiftDay(TODAY, -days);
export const times = <Value>(count: number, value: Value) => Array<Value>(count).fill(value);

/** One value a day, the last of them `until` days ago. */
export const daily = <Value, Made>(values: Value[], make: (day: DayKey, value: Value) => Made, until = 0) =>
  values.map((value, index) => make(ago(values.length - 1 - index + until), value));

const HOUR = aSession({ day: TODAY });

/** They share one session's clock times, since building each anew would slow the property tests. */
export const sessions = (loads: number[], until = 0) =>
  daily(loads, (day, load) => ({ ...HOUR, day, load }), until);
export const pulses = (rates: (number | null)[]) =>
  daily(rates, (day, restingHr) => aHealthDay({ day, restingHr }));
export const slept = (sleepMin: number | null, more: Partial<CheckIn> = {}) => [
  aCheckIn({ day: TODAY, sleepMin, ...more }),
];
export const ownTest = (given: Partial<KickTest>) => ({ ...aKickTest(given), setsRetest: true });
