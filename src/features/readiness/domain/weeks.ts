import { daysBetween, shiftDay, weekStart, type DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';
import type { SessionType } from '@/shared/domain/session.types';
import type { Competition } from '@/shared/domain/wellness.types';

import type { Readiness } from './readiness.types';

const WEEK = 7;
const WEEKS_SHOWN = 12;

/** From the bottom of a bar to its top. */
export const LOAD_KINDS = ['kyorugi', 'poomsae', 'kibon', 'strength', 'run', 'test', 'imported'] as const;
export type LoadKind = (typeof LOAD_KINDS)[number];

const kindOf = (type: SessionType): LoadKind =>
  type === 'run_outdoor' || type === 'run_treadmill' ? 'run' : type;

export interface TrainingWeek {
  monday: DayKey;
  /** In whole loads, as each record shows them. */
  loads: Record<LoadKind, number>;
  total: number;
  tests: number;
  unwellDays: number;
  competitions: Competition[];
}

/** The last twelve weeks, Monday to Sunday, ending with this one. */
export function trainingWeeks(readiness: Readiness, competitions: readonly Competition[]): TrainingWeek[] {
  const today = readiness.today.day;
  const first = shiftDay(weekStart(today), -WEEK * (WEEKS_SHOWN - 1));
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, index): TrainingWeek => ({
    monday: shiftDay(first, index * WEEK),
    loads: { kyorugi: 0, poomsae: 0, kibon: 0, strength: 0, run: 0, test: 0, imported: 0 },
    total: 0,
    tests: 0,
    unwellDays: 0,
    competitions: [],
  }));
  function place<Item extends { day: DayKey }>(
    records: readonly Item[],
    add: (week: TrainingWeek, record: Item) => unknown,
    last = today,
  ): void {
    for (const record of records)
      if (record.day >= first && record.day <= last)
        add(weeks[Math.floor(daysBetween(first, record.day) / WEEK)], record);
  }

  place(readiness.sessions, (week, { type, load }) => (week.loads[kindOf(type)] += Math.round(load)));
  place(readiness.imports, (week, { load }) => (week.loads.imported += Math.round(load)));
  place(readiness.ownerTests, (week, { load }) => {
    week.loads.test += Math.round(load);
    week.tests += 1;
  });
  place(readiness.days, (week, { unwell }) => (week.unwellDays += Number(unwell)));
  place(
    competitions,
    (week, competition) => week.competitions.push(competition),
    shiftDay(weekStart(today), WEEK - 1),
  );
  return weeks.map((week) => ({ ...week, total: sum(Object.values(week.loads)) }));
}
