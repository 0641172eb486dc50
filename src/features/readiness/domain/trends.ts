import { daysBetween, shiftDay, weekStart, type DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';

import { findDay } from './calculateReadiness';
import type { ReadinessDay } from './readiness.types';

const WEEK = 7;
const STEADY_SHARE = 0.03;

export type FitnessTrend = 'rising' | 'steady' | 'falling';

/** Against the same weekday a week before, so that the rhythm of the week cancels out. */
export function fitnessTrend(days: readonly ReadinessDay[], day: ReadinessDay): FitnessTrend {
  const before = findDay(days, shiftDay(day.day, -WEEK))?.ctl ?? 0;
  if (Math.abs(day.ctl - before) <= STEADY_SHARE * before) return 'steady';
  return day.ctl > before ? 'rising' : 'falling';
}

interface WeekLoad {
  /** Monday to Sunday. */
  days: { day: DayKey; load: number }[];
  total: number;
  /** Up to the same weekday, since a whole week would always win. */
  lastWeekSoFar: number;
}

export function weekLoad(days: readonly ReadinessDay[], today: DayKey): WeekLoad {
  const monday = weekStart(today);
  const from = (first: DayKey, length: number): WeekLoad['days'] =>
    Array.from({ length }, (_, index) => shiftDay(first, index)).map((day) => ({
      day,
      load: findDay(days, day)?.load ?? 0,
    }));
  const total = (loads: WeekLoad['days']): number => sum(loads.map(({ load }) => load));
  const week = from(monday, WEEK);
  return {
    days: week,
    total: total(week),
    lastWeekSoFar: total(from(shiftDay(monday, -WEEK), daysBetween(monday, today) + 1)),
  };
}
