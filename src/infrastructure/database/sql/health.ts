import type { SessionSummary } from '@/shared/domain/session.types';
import type { HealthDay, ImportedWorkout } from '@/shared/domain/wellness.types';

import type { Database } from './database';
import { amend, remove, save, select, selectNewest, type DayRange, type OnConflict } from './rows';
import { selectionOf } from './columns';

export interface HealthSync {
  days: HealthDay[];
  workouts: ImportedWorkout[];
  /** Stored workouts of these days that are not in `workouts` are removed. */
  replaceWorkouts?: DayRange;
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
  merge: ({ days, workouts, replaceWorkouts }: HealthSync): Promise<void> =>
    database.write(async (sql, changed) => {
      if (await save(sql, 'healthDays', days, KEEP_READINGS))
        changed(['healthDays'], ...days.map(({ day }) => day));
      if (await save(sql, 'importedWorkouts', workouts, KEEP_EXCLUSION)) changed(['importedWorkouts']);
      if (!replaceWorkouts) return;
      const current = new Set(workouts.map(({ id }) => id));
      const stored = await selectNewest<ImportedWorkout>(sql, 'importedWorkouts', replaceWorkouts);
      const gone = stored.map(({ id }) => id).filter((id) => !current.has(id));
      await remove(sql, 'importedWorkouts', gone);
      if (gone.length) changed(['importedWorkouts']);
    }),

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

  /** Not the user's change, so the sessions keep their stamps. */
  markExported: (sessionId: string): Promise<void> =>
    database.write(async (sql, changed) => {
      await sql.query('UPDATE sessions SET healthExported = 1 WHERE id = ?', [sessionId]);
      changed(['exports']);
    }),
});
