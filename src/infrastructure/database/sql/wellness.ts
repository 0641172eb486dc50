import type { DailyMetric, RestingBaseline } from '@/shared/domain/wellness.types';
import { RECORD_SCHEMAS } from '../records/schemas';
import type { DayRange, Repository } from '../repository.types';
import type { Database } from './database';
import {
  filter,
  insert,
  OVERWRITE,
  putSingle,
  removeWhereIn,
  select,
  selectNewest,
  selectOne,
  type OnConflict,
} from './rows';
import type { Sql } from './sql.types';

export const checkInsIn = (database: Database): Repository['checkIns'] => ({
  get: (day) => database.read((sql) => selectOne(sql, 'SELECT * FROM checkIns WHERE day = ?', [day])),
  save: (checkIn) =>
    database.write((sql) => insert(sql, 'checkIns', [RECORD_SCHEMAS.checkIns.parse(checkIn)], OVERWRITE)),
  remove: (day) => database.write((sql) => removeWhereIn(sql, 'checkIns', 'day', [day])),
});

const KEEP_READINGS: OnConflict = () => `UPDATE SET
  sleepMin = coalesce(excluded.sleepMin, sleepMin),
  restingHr = coalesce(excluded.restingHr, restingHr),
  hrvMs = coalesce(excluded.hrvMs, hrvMs),
  hrvKind = iif(excluded.hrvMs IS NULL, hrvKind, excluded.hrvKind),
  vo2 = coalesce(excluded.vo2, vo2)`;

const KEEP_EXCLUSION: OnConflict = (columns) =>
  OVERWRITE(columns.filter((column) => column !== '"excluded"'));

export const healthIn = (database: Database): Repository['health'] => ({
  merge: ({ days, workouts, replaceWorkouts }) =>
    database.write(async (sql) => {
      await insert(sql, 'healthDays', RECORD_SCHEMAS.healthDays.array().parse(days), KEEP_READINGS);
      await insert(
        sql,
        'importedWorkouts',
        RECORD_SCHEMAS.importedWorkouts.array().parse(workouts),
        KEEP_EXCLUSION,
      );
      if (!replaceWorkouts) return;
      const current = new Set(workouts.map(({ id }) => id));
      const stored = await selectNewest<{ id: string }>(
        sql,
        'SELECT id FROM importedWorkouts',
        replaceWorkouts,
      );
      const gone = stored.map(({ id }) => id).filter((id) => !current.has(id));
      await removeWhereIn(sql, 'importedWorkouts', 'id', gone);
    }),
  setExcluded: (workoutId, excluded) =>
    database.write(async (sql) => {
      await sql.query('UPDATE importedWorkouts SET excluded = ? WHERE id = ?', [Number(excluded), workoutId]);
    }),
  pendingExports: () =>
    database.read((sql) => selectNewest(sql, 'SELECT * FROM exportQueue CROSS JOIN sessions USING (id)', {})),
  markExported: (sessionId) =>
    database.write(async (sql) => {
      await sql.query('UPDATE sessions SET healthExported = 1 WHERE id = ?', [sessionId]);
    }),
});

const METRIC_FIELDS = [
  'day',
  'sleepMin',
  'hrvMs',
  'restingHr',
  'vo2',
  'load',
  'externalLoad',
  'recovery',
  'atl',
  'ctl',
  'tsb',
] as const satisfies (keyof DailyMetric)[];

function selectByDay<Stored>(sql: Sql, selection: string, range: DayRange = {}, order = 'day') {
  const { where, params } = filter(range);
  return select<Stored>(sql, `SELECT ${selection} ${where} ORDER BY ${order}`, params);
}

const storedDays = (sql: Sql, range?: DayRange) =>
  selectByDay<DailyMetric>(sql, '* FROM dailyMetrics', range);

export const readinessIn = (database: Database): Repository['readiness'] => ({
  inputs: (range) =>
    database.read(async (sql) => ({
      sessions: await selectByDay(
        sql,
        'day, startedAt, endedAt, load FROM sessions',
        range,
        'day, startedAt',
      ),
      ownerTests: await select(sql, 'SELECT day, load FROM tests WHERE athleteId IS NULL ORDER BY startedAt'),
      checkIns: await selectByDay(sql, '* FROM checkIns', range),
      healthDays: await selectByDay(sql, '* FROM healthDays', range),
      importedWorkouts: await selectByDay(sql, '* FROM importedWorkouts', range, 'day, startedAt'),
    })),
  stored: (range) =>
    database.read(async (sql) => ({
      days: await storedDays(sql, range),
      baseline: (await selectOne<RestingBaseline>(sql, 'SELECT * FROM restingBaseline')) ?? {
        restingHr: null,
        hrvMs: null,
      },
      schedule: await selectOne(sql, 'SELECT * FROM schedule'),
    })),
  store: ({ days, baseline, schedule }) =>
    database.write(async (sql) => {
      const stale = new Map((await storedDays(sql)).map((metric) => [metric.day, metric]));
      const changed = days
        .filter((metric) => METRIC_FIELDS.some((field) => metric[field] !== stale.get(metric.day)?.[field]))
        .map((metric) => Object.fromEntries(METRIC_FIELDS.map((field) => [field, metric[field]])));
      for (const { day } of days) stale.delete(day);

      await removeWhereIn(sql, 'dailyMetrics', 'day', [...stale.keys()]);
      await insert(sql, 'dailyMetrics', changed, OVERWRITE);
      await putSingle(sql, 'restingBaseline', { restingHr: baseline.restingHr, hrvMs: baseline.hrvMs });
      await putSingle(
        sql,
        'schedule',
        schedule && { nextTestDay: schedule.nextTestDay, reason: schedule.reason },
      );
    }),
});
