import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthRecord,
  type HealthStore,
  type Span,
} from '@/native/health-store';
import { DAY_MS, dayOf, instantAt, shiftDay, type DayKey } from '@/shared/domain/day';

import { healthDays, importedWorkouts } from '../domain/healthDays';
import { healthConnected, lastSync, type LastSync } from '../store/health.store';
import { inTime } from './inTime';

const FULL_READ_DAYS = 90;
/** A wearable can hand its data to the store this late. */
const LATE_DAYS = 14;

type Read = Record<HealthMetric, HealthRecord[]>;

/** A read outlasts "Delete all data" or "Disconnect" easily, and must then leave nothing behind. */
const isWanted = async (): Promise<boolean> =>
  (await repository.profile.get()) !== null && healthConnected.get();

function firstDayToRead(last: LastSync | null, now: number): DayKey {
  // While nothing has come, access may be what is missing, and the day that it is given brings the history.
  return last?.at && Object.keys(last.latest).length && !last.failed.length
    ? shiftDay(dayOf(Math.min(last.at, now)), -LATE_DAYS)
    : shiftDay(dayOf(now), -FULL_READ_DAYS);
}

/** A kind that fails is empty, and does not stop the others. */
async function readKinds(store: HealthStore, range: Span): Promise<{ read: Read; failed: HealthMetric[] }> {
  const answers = await Promise.all(
    HEALTH_METRICS.map((metric) =>
      inTime(store.read(metric, range)).catch((error) => logError(`health.read.${metric}`, error)),
    ),
  );
  return {
    read: Object.fromEntries(HEALTH_METRICS.map((metric, index) => [metric, answers[index] ?? []])) as Read,
    failed: HEALTH_METRICS.filter((_, index) => !answers[index]),
  };
}

async function deletedAmong(store: HealthStore, missing: HealthRecord[]): Promise<string[]> {
  if (!missing.length) return [];
  return (
    (await inTime(store.deletedAmong(missing)).catch((error) => logError('health.read.deleted', error))) ?? []
  );
}

/** Reads what is new, or with `full` the last three months, into the database. */
export async function importHealth(store: HealthStore, { full = false } = {}): Promise<void> {
  const now = Date.now();
  const last = lastSync.get();
  const from = firstDayToRead(full ? null : last, now);
  // The first day's night began on the day before.
  const range = { start: instantAt(shiftDay(from, -1)), end: now };

  const { read, failed } = await readKinds(store, range);
  const workouts = importedWorkouts(read.workouts);
  const came = new Set(workouts.map(({ id }) => id));
  const absent = (last?.workouts ?? []).filter(
    ({ id, start }) => !came.has(id) && start > now - FULL_READ_DAYS * DAY_MS,
  );
  const deleted = failed.includes('workouts')
    ? []
    : await deletedAmong(
        store,
        absent.filter(({ start }) => start >= range.start),
      );
  if (!(await isWanted())) return;

  // A refused or shortened read looks like deleted workouts, so only days after one that came are trusted.
  const replaceWorkouts = workouts.length ? { from: shiftDay(workouts[0].day, 1) } : undefined;
  await repository.health.merge({
    days: healthDays(read, store.hrvKind, from),
    workouts,
    replaceWorkouts,
    deleted,
  });
  // A deletion that began meanwhile takes the rows. A note of this read would cost the next one its history.
  if (!(await isWanted())) return;

  const latest = { ...last?.latest };
  const seen = workouts.map(({ id, startedAt, endedAt }) => ({ id, start: startedAt, end: endedAt }));
  for (const metric of HEALTH_METRICS)
    for (const { end } of metric === 'workouts' ? seen : read[metric])
      latest[metric] = Math.max(latest[metric] ?? 0, end);
  lastSync.set({
    at: failed.length < HEALTH_METRICS.length ? now : (last?.at ?? null),
    latest,
    failed,
    workouts: [...absent.filter(({ id }) => !deleted.includes(id)), ...seen],
  });
}
