import type { DayKey } from '@/shared/domain/day';
import type { Athlete, Entitlement, Profile } from '@/shared/domain/person.types';

import { selectionOf } from './columns';
import type { Database } from './database';
import { putSingle, remove, save, select, selectByKey } from './rows';

export interface AthleteOverview extends Athlete {
  testCount: number;
  lastTestDay: DayKey | null;
}

export const profileIn = (database: Database) => ({
  get: (): Promise<Profile | null> =>
    database.readOrNull(
      async (sql) => (await select<Profile>(sql, 'profile', selectionOf('profile'))).pop() ?? null,
    ),

  save: (profile: Profile): Promise<void> =>
    database.write(async (sql, changed) => {
      await save(sql, 'profile', [profile]);
      changed(['profile']);
    }),
});

export const entitlementIn = (database: Database) => ({
  get: (): Promise<Entitlement | null> =>
    database.readOrNull(
      async (sql) =>
        (await sql.query<Entitlement>('SELECT "plan", premiumUntil FROM entitlement')).pop() ?? null,
    ),

  save: (given: Entitlement | null): Promise<void> =>
    database.write(async (sql, changed) => {
      if (given) await putSingle(sql, 'entitlement', { plan: given.plan, premiumUntil: given.premiumUntil });
      else await sql.query('DELETE FROM entitlement');
      changed(['entitlement']);
    }),
});

export const athletesIn = (database: Database) => ({
  list: (): Promise<AthleteOverview[]> =>
    database.read((sql) =>
      select(
        sql,
        'athletes',
        `(SELECT count(*) FROM tests WHERE athleteId = athletes.id) AS testCount,
         (SELECT max(day) FROM tests WHERE athleteId = athletes.id) AS lastTestDay,
         ${selectionOf('athletes')} ORDER BY createdAt DESC, id DESC`,
      ),
    ),

  get: (id: string): Promise<Athlete | null> => database.read((sql) => selectByKey(sql, 'athletes', id)),

  save: (athlete: Athlete): Promise<void> =>
    database.write(async (sql, changed) => {
      await save(sql, 'athletes', [athlete]);
      changed(['athletes']);
    }),

  /** Takes the athlete's tests with it. */
  remove: (id: string): Promise<void> =>
    database.write(async (sql, changed) => {
      await remove(sql, 'athletes', [id]);
      changed(['athletes', 'tests']);
    }),
});
