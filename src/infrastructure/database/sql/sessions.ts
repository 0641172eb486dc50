import type { DayKey } from '@/shared/domain/day';
import type { Session, SessionSummary, SessionType } from '@/shared/domain/session.types';

import type { Announce } from '../changes';
import { packSession, unpackSession } from '../records/session';
import type { Database } from './database';
import { amend, remove, save, selectByKey, selectNewest, type ListQuery } from './rows';
import { sessionLookupsIn } from './sessionLookups';
import type { Sql } from './sql.types';

/** The day of the session as it is stored, if it is. */
const storedDay = async (sql: Sql, id: string): Promise<DayKey[]> =>
  (await sql.query<{ day: DayKey }>('SELECT day FROM sessions WHERE id = ?', [id])).map(({ day }) => day);

async function saveAll(sql: Sql, changed: Announce, sessions: readonly Session[]): Promise<void> {
  const days = sessions.map(({ day }) => day);
  for (const { id } of sessions) days.push(...(await storedDay(sql, id)));
  changed(['sessions', 'loads', 'exports'], ...days);
  await save(sql, 'sessions', sessions.map(packSession));
}

interface SessionQuery extends ListQuery {
  type?: SessionType;
  classId?: string;
  ids?: readonly string[];
  /** Keeps those that took place, or were entered, on this day or later. */
  touchedSince?: DayKey;
  /** Keeps those with neither an effort nor a pulse, which have no load yet. */
  unrated?: true;
}

export const sessionsIn = (database: Database) => ({
  list: (query: SessionQuery = {}): Promise<SessionSummary[]> =>
    database.read((sql) =>
      selectNewest(sql, 'sessions', query, {
        'type = ?': query.type,
        'classId = ?': query.classId,
        'id IN (SELECT value FROM json_each(?))': query.ids && JSON.stringify(query.ids),
        'max(day, coalesce(enteredOn, day)) >= ?': query.touchedSince,
        'coalesce(rpe, trimp) IS ?': query.unrated && null,
      }),
    ),

  get: (id: string): Promise<Session | null> =>
    database.read(async (sql) => {
      const packed = await selectByKey(sql, 'sessions', id);
      return packed && unpackSession(packed);
    }),

  /** Also queues the session for the health store, unless it is marked as exported. */
  save: (session: Session): Promise<void> =>
    database.write((sql, changed) => saveAll(sql, changed, [session])),

  /** All or none. */
  saveMany: (sessions: readonly Session[]): Promise<void> =>
    database.write((sql, changed) => saveAll(sql, changed, sessions)),

  /** Saves the parts of a finished workout in place of its draft. */
  saveDrafted: (sessions: readonly Session[]): Promise<void> =>
    database.write(async (sql, changed) => {
      await saveAll(sql, changed, sessions);
      await sql.query("DELETE FROM drafts WHERE kind = 'session'");
      changed(['drafts']);
    }),

  setNotes: (id: string, notes: string | null): Promise<void> =>
    database.write(async (sql, changed) => {
      await amend(sql, 'sessions', id, { notes });
      changed(['sessions']);
    }),

  remove: (...ids: string[]): Promise<void> =>
    database.write(async (sql, changed) => {
      for (const id of ids) changed(['sessions', 'loads', 'exports'], ...(await storedDay(sql, id)));
      await remove(sql, 'sessions', ids);
    }),

  ...sessionLookupsIn(database),
});
