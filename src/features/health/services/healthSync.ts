import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import type { HealthMetric, HealthStore } from '@/native/health-store';
import { dayOf, instantAt, shiftDay } from '@/shared/domain/day';
import type { SessionSummary } from '@/shared/domain/session.types';

import { healthDays, importedWorkouts } from '../domain/healthDays';
import { healthConnected, lastSync } from '../store/health.store';

const FULL_READ_DAYS = 90;
/** A wearable can hand its data to the store this late. */
const LATE_DAYS = 14;
/** After this many in a row the cause is not the session, and the rest can wait. */
const FAILURES_TO_GIVE_UP = 3;

/** A read outlasts "Delete all data" or "Disconnect" easily, and must then leave nothing behind. */
const isWanted = async (): Promise<boolean> =>
  (await repository.profile.get()) !== null && healthConnected.get();

/** Reads what is new, or with `full` the last three months, into the database. */
export async function importHealth(store: HealthStore, { full = false } = {}): Promise<void> {
  const now = Date.now();
  const last = full ? null : lastSync.get();
  // While nothing has come, access may be what is missing, and the day that it is given brings the history.
  const from = last?.found.length
    ? shiftDay(dayOf(Math.min(last.at, now)), -LATE_DAYS)
    : shiftDay(dayOf(now), -FULL_READ_DAYS);
  // The first day's night began on the day before.
  const range = { start: instantAt(shiftDay(from, -1)), end: now };

  const read = (metric: HealthMetric) => store.read(metric, range);
  const [sleep, hrv, restingHr, vo2, allWorkouts] = await Promise.all([
    read('sleep'),
    read('hrv'),
    read('restingHr'),
    read('vo2'),
    read('workouts'),
  ]);
  const days = healthDays({ sleep, hrv, restingHr, vo2 }, store.hrvKind, from);
  const workouts = importedWorkouts(allWorkouts);
  if (!(await isWanted())) return;

  // A refused or shortened read looks like deleted workouts, so only days after one that came are trusted.
  const replaceWorkouts = workouts.length ? { from: shiftDay(workouts[0].day, 1) } : undefined;
  await repository.health.merge({ days, workouts, replaceWorkouts });
  // A deletion that began meanwhile takes the rows. A note of this read would cost the next one its history.
  if (!(await isWanted())) return;
  const found = Object.entries({ sleep, hrv, restingHr, vo2, workouts }).filter(([, list]) => list.length);
  lastSync.set({ at: now, found: found.map(([metric]) => metric as HealthMetric) });
}

const writing = new Set<string>();

/** A session that fails stays in the queue. */
export async function exportSessions(store: HealthStore, queued: readonly SessionSummary[]): Promise<void> {
  const sessions = queued.filter(({ id }) => !writing.has(id));
  sessions.forEach(({ id }) => writing.add(id));
  let failures = 0;
  for (const session of sessions) {
    if (failures === FAILURES_TO_GIVE_UP || !healthConnected.get()) break;
    try {
      await store.writeWorkout(session);
      await repository.health.markExported(session.id);
      failures = 0;
    } catch (error) {
      logError('health.write', error);
      failures++;
    }
  }
  sessions.forEach(({ id }) => writing.delete(id));
}
