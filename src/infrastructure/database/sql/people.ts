import type { DayKey } from '@/shared/domain/day';
import type { KickTest, KickTestSummary } from '@/shared/domain/kickTest.types';
import type { Athlete, Entitlement, Profile } from '@/shared/domain/person.types';
import type { ProtocolId } from '@/shared/domain/protocol';

import { packTest } from '../records/kickTest';
import { selectionOf } from './columns';
import type { Database } from './database';
import { CAN_BE_BASELINE, PROTOCOL_ID } from './kickTests';
import { amend, putSingle, remove, save, select, selectByKey } from './rows';

export interface AthleteOverview extends Athlete {
  testCount: number;
  lastTestDay: DayKey | null;
}

export function profileIn(database: Database) {
  // Each calculation of readiness asks for it.
  let known: Profile | undefined;
  database.onChange(({ topics }) => {
    if (topics.includes('profile')) known = undefined;
  });
  return {
    get: (): Promise<Profile | null> =>
      database.readOrNull(
        async (sql) =>
          (known ??= (await select<Profile>(sql, 'profile', selectionOf('profile'))).pop()) ?? null,
      ),

    save: (profile: Profile): Promise<void> =>
      database.write(async (sql, changed) => {
        await save(sql, 'profile', [profile]);
        changed(['profile']);
      }),
  };
}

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

/** The row of an athlete's newest test of the protocol `?1`. */
const newestOf = (athleteId: string, condition = 'TRUE'): string =>
  `(SELECT rowid FROM tests WHERE athleteId = ${athleteId} AND ${PROTOCOL_ID} = ?1 AND ${condition}
    ORDER BY startedAt DESC, id DESC LIMIT 1)`;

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

  /** Each athlete's latest test of a protocol, and the last one before it that can be compared. */
  latestTests: (protocol: ProtocolId): Promise<KickTestSummary[]> =>
    database.read((sql) =>
      select(
        sql,
        'tests',
        `${selectionOf('tests', 'summary')} WHERE rowid IN (
           WITH latest AS MATERIALIZED (SELECT id AS athlete, ${newestOf('athletes.id')} AS found FROM athletes)
           SELECT found FROM latest UNION ALL
           SELECT ${newestOf('athlete', `rowid <> found AND ${CAN_BE_BASELINE}`)} FROM latest WHERE found NOT NULL)
         ORDER BY startedAt DESC, id DESC`,
        [protocol],
      ),
    ),

  /** A roster's athletes and their tests: all of them, or none. */
  saveRoster: (athletes: readonly Athlete[], tests: readonly KickTest[]): Promise<void> =>
    database.write(async (sql, changed) => {
      await save(sql, 'athletes', athletes);
      await save(sql, 'tests', tests.map(packTest));
      changed(['athletes', 'tests']);
    }),

  setWeights: (weights: readonly Pick<Athlete, 'id' | 'weightKg'>[]): Promise<void> =>
    database.write(async (sql, changed) => {
      for (const { id, weightKg } of weights) await amend(sql, 'athletes', id, { weightKg });
      changed(['athletes']);
    }),

  /** Takes the athlete's tests with it. */
  remove: (id: string): Promise<void> =>
    database.write(async (sql, changed) => {
      await remove(sql, 'athletes', [id]);
      changed(['athletes', 'tests']);
    }),
});
