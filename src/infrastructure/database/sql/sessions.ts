import type { DayKey } from '@/shared/domain/day';
import type { Session, SessionSummary, SessionType, StrengthSet } from '@/shared/domain/session.types';

import { packSession, unpackSession } from '../records/session';
import type { Database } from './database';
import { amend, remove, save, selectByKey, selectNewest, type ListQuery } from './rows';
import type { Sql } from './sql.types';

/** The day of the session as it is stored, if it is. */
const storedDay = async (sql: Sql, id: string): Promise<DayKey[]> =>
  (await sql.query<{ day: DayKey }>('SELECT day FROM sessions WHERE id = ?', [id])).map(({ day }) => day);

const saveAll = (database: Database, sessions: readonly Session[]): Promise<void> =>
  database.write(async (sql, changed) => {
    const days = sessions.map(({ day }) => day);
    for (const { id } of sessions) days.push(...(await storedDay(sql, id)));
    changed(['sessions', 'loads', 'exports'], ...days);
    await save(sql, 'sessions', sessions.map(packSession));
  });

export const sessionsIn = (database: Database) => ({
  /** `unrated` keeps those with neither an effort nor a pulse, which have no load yet. */
  list: (query: ListQuery & { type?: SessionType; unrated?: true } = {}): Promise<SessionSummary[]> =>
    database.read((sql) =>
      selectNewest(sql, 'sessions', query, {
        'type = ?': query.type,
        'coalesce(rpe, trimp) IS ?': query.unrated && null,
      }),
    ),

  get: (id: string): Promise<Session | null> =>
    database.read(async (sql) => {
      const packed = await selectByKey(sql, 'sessions', id);
      return packed && unpackSession(packed);
    }),

  /** Also queues the session for the health store, unless it is marked as exported. */
  save: (session: Session): Promise<void> => saveAll(database, [session]),

  /** All or none. */
  saveMany: (sessions: readonly Session[]): Promise<void> => saveAll(database, sessions),

  setNotes: (id: string, notes: string | null): Promise<void> =>
    database.write(async (sql, changed) => {
      await amend(sql, 'sessions', id, { notes });
      changed(['sessions']);
    }),

  remove: (id: string): Promise<void> =>
    database.write(async (sql, changed) => {
      changed(['sessions', 'loads', 'exports'], ...(await storedDay(sql, id)));
      await remove(sql, 'sessions', [id]);
    }),

  /** The sets of strength sessions, one list a session. */
  strengthSets: (query: ListQuery = {}): Promise<{ sessionId: string; sets: StrengthSet[] }[]> =>
    database.read(async (sql) => {
      const rows = await selectNewest<Pick<Session, 'id' | 'strengthSets'>>(
        sql,
        'sessions',
        query,
        { 'type = ?': 'strength' },
        'id, strengthSets FROM sessions JOIN sessionDetails USING (id)',
      );
      return rows.map(({ id, strengthSets }) => ({ sessionId: id, sets: strengthSets }));
    }),
});
