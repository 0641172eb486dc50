import type { DayKey } from './day';
import { sum } from './numbers';
import type { SessionSummary } from './session.types';

/** Each session alone, or a class's parts together in the order they were done. A class stands where it first appears. */
export function groupByClass<Part extends Pick<SessionSummary, 'id' | 'classId' | 'startedAt'>>(
  sessions: readonly Part[],
): Part[][] {
  const groups = new Map<string, Part[]>();
  for (const session of sessions) {
    const key = session.classId ?? session.id;
    groups.set(key, [...(groups.get(key) ?? []), session]);
  }
  return [...groups.values()].map((parts) => parts.sort((a, b) => a.startedAt - b.startedAt));
}

/** The sum of the loads as they are shown, so that a total adds up. */
export const totalLoad = (records: readonly { load: number }[]): number =>
  sum(records.map(({ load }) => Math.round(load)));

export const totalSeconds = (sessions: readonly Pick<SessionSummary, 'startedAt' | 'endedAt'>[]): number =>
  sum(sessions.map(({ startedAt, endedAt }) => (endedAt - startedAt) / 1000));

/** The day that the free tier's window goes by, so that whatever was just entered can be reopened. */
export const lastTouched = ({ day, enteredOn }: SessionSummary): DayKey =>
  enteredOn && enteredOn > day ? enteredOn : day;
