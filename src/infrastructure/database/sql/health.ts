import type { SessionSummary } from '@/shared/domain/session.types';
import type { HealthDay, ImportedWorkout } from '@/shared/domain/wellness.types';

import type { Database } from './database';
import {
  amend,
  remove,
  save,
  select,
  selectByKey,
  selectNewest,
  type DayRange,
  type OnConflict,
} from './rows';
import { selectionOf } from './columns';

export interface HealthSync {
  days: HealthDay[];
  workouts: ImportedWorkout[];
  /** Stored workouts of these days that are not in `workouts` are removed. */
  replaceWorkouts?: DayRange;
  /** The ids of workouts that the store says were deleted. */
  deleted?: string[];
}

/** Each sync reads the last weeks again. A row that comes back as it is stored keeps its stamp, and is no change. */
function whereDifferent(newValues: Record<string, string>): string {
  const [columns, values] = [Object.keys(newValues).join(), Object.values(newValues).join()];
  return `UPDATE SET (${columns}, changedAt) = (${values}, excluded.changedAt) WHERE (${columns}) IS NOT (${values})`;
}

const KEEP_READINGS: OnConflict = () =>
  whereDifferent({
    sleepMin: 'coalesce(excluded.sleepMin, sleepMin)',
    restingHr: 'coalesce(excluded.restingHr, restingHr)',
    hrvMs: 'coalesce(excluded.hrvMs, hrvMs)',
    hrvKind: 'iif(excluded.hrvMs IS NULL, hrvKind, excluded.hrvKind)',
    vo2: 'coalesce(excluded.vo2, vo2)',
  });

const KEEP_EXCLUSION: OnConflict = (columns) => {
  const read = columns.filter((column) => !['"excluded"', '"changedAt"'].includes(column));
  return whereDifferent(Object.fromEntries(read.map((column) => [column, `excluded.${column}`])));
};

export const healthIn = (database: Database) => ({
  /** A null never erases a stored reading and `excluded` is kept, because a refused read looks like an empty one. */
  merge: ({ days, workouts, replaceWorkouts, deleted = [] }: HealthSync): Promise<void> =>
    database.write(async (sql, changed) => {
      if (await save(sql, 'healthDays', days, KEEP_READINGS))
        changed(['healthDays'], ...days.map(({ day }) => day));
      if (await save(sql, 'importedWorkouts', workouts, KEEP_EXCLUSION)) changed(['importedWorkouts']);
      const current = new Set(workouts.map(({ id }) => id));
      const stored = replaceWorkouts
        ? await selectNewest<ImportedWorkout>(sql, 'importedWorkouts', replaceWorkouts)
        : [];
      const gone = [...deleted, ...stored.map(({ id }) => id).filter((id) => !current.has(id))];
      await remove(sql, 'importedWorkouts', gone);
      if (gone.length) changed(['importedWorkouts']);
    }),

  workout: (id: string): Promise<ImportedWorkout | null> =>
    database.read((sql) => selectByKey(sql, 'importedWorkouts', id)),

  setExcluded: (workoutId: string, excluded: boolean): Promise<void> =>
    database.write(async (sql, changed) => {
      await amend(sql, 'importedWorkouts', workoutId, { excluded });
      changed(['importedWorkouts']);
    }),

  pendingExports: (): Promise<SessionSummary[]> =>
    database.read((sql) =>
      select(
        sql,
        'sessions',
        `${selectionOf('sessions', 'summary')} WHERE id IN exportQueue ORDER BY +startedAt DESC, id DESC`,
      ),
    ),

  /** Not the user's change, so the session keeps its stamp. One that was edited since it was `written` stays queued. */
  markExported: (sessionId: string, written?: SessionSummary): Promise<void> =>
    database.write(async (sql, changed) => {
      const [stored] = await select(sql, 'sessions', `${selectionOf('sessions', 'summary')} WHERE id = ?`, [
        sessionId,
      ]);
      if (written && JSON.stringify(written) !== JSON.stringify(stored)) return;
      await sql.query('UPDATE sessions SET healthExported = 1 WHERE id = ?', [sessionId]);
      changed(['exports']);
    }),

  /** The ids of deleted sessions whose copies may still be in the health store. Triggers keep the list. */
  pendingRetractions: (): Promise<string[]> =>
    database.read(async (sql) =>
      (await sql.query<{ id: string }>('SELECT id FROM retractions WHERE triesLeft > 0')).map(({ id }) => id),
    ),

  /** Health Connect may refuse to delete what it never had, so failures are counted and then given up. */
  markRetraction: (sessionId: string, outcome: 'done' | 'failed'): Promise<void> =>
    database.write(async (sql) => {
      await sql.query(
        `UPDATE retractions SET triesLeft = ${outcome === 'done' ? '0' : 'triesLeft - 1'} WHERE id = ?`,
        [sessionId],
      );
    }),
});
