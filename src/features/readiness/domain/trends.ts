import { shiftDay } from '@/shared/domain/day';
import { mean } from '@/shared/domain/numbers';

import { findDay } from './calendar';
import type { ReadinessDay } from './readiness.types';

const WEEK = 7;
const STEADY = { atlShare: 0.1, ctlShare: 0.03, tsb: 2 };

export type Direction = 'rising' | 'steady' | 'falling';

export const directionOf = (change: number, steadyWithin: number): Direction =>
  Math.abs(change) <= steadyWithin ? 'steady' : change > 0 ? 'rising' : 'falling';

/** Against the same weekday a week before, so that the rhythm of the week cancels out. Null while settling. */
export function loadTrends(
  days: readonly ReadinessDay[],
  day: ReadinessDay,
): Record<'atl' | 'ctl' | 'tsb', Direction> | null {
  const before = findDay(days, shiftDay(day.day, -WEEK));
  if (!before || !day.ctl || day.settling) return null;
  return {
    atl: directionOf(day.atl - before.atl, STEADY.atlShare * before.atl),
    ctl: directionOf(day.ctl - before.ctl, STEADY.ctlShare * before.ctl),
    tsb: directionOf((day.tsb ?? 0) - (before.tsb ?? 0), STEADY.tsb),
  };
}

/** The mean of the readings in the seven days that end at place `last`. */
export const weekMean = <Day>(
  days: readonly Day[],
  last: number,
  read: (day: Day) => number | null,
): number | null =>
  mean(days.slice(Math.max(0, last + 1 - WEEK), last + 1).flatMap((day) => read(day) ?? []));
