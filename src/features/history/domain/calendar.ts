import type { DayKey } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';
import { totalLoad, totalSeconds } from '@/shared/domain/sessionList';

import { isSession, type LogRecord } from './historyRows';

/** A day's load, from the lowest that each band takes. An hour at RPE 6 is 36, and an hour in zone 3 about 120. */
export const LOAD_BANDS = [
  { name: 'light', from: 0 },
  { name: 'moderate', from: 30 },
  { name: 'hard', from: 70 },
  { name: 'veryHard', from: 140 },
] as const;
export type LoadBand = (typeof LOAD_BANDS)[number]['name'];

export const bandOf = (load: number): LoadBand =>
  (LOAD_BANDS.findLast(({ from }) => load >= from) ?? LOAD_BANDS[0]).name;

export interface Totals {
  load: number;
  /** Of the sessions. */
  seconds: number;
  /** In the order in which each was first done. */
  marks: (SessionType | 'test')[];
}

/** Of records given newest first. Null for days without any. */
export function totalsOn(days: readonly DayKey[], records: readonly LogRecord[]): Totals | null {
  const own = records.filter(({ day }) => days.includes(day)).reverse();
  if (!own.length) return null;
  return {
    load: totalLoad(own),
    seconds: totalSeconds(own.filter(isSession)),
    marks: [...new Set(own.map((record) => (isSession(record) ? record.type : 'test')))],
  };
}
