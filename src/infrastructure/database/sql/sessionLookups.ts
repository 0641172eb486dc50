/** Questions about the whole log. SQLite answers each, so that ten years of rows never cross into JavaScript. */
import type { DayKey } from '@/shared/domain/day';
import type { LastPractised, PracticeType } from '@/shared/domain/practice';
import type { Session, SessionSummary, StrengthSet } from '@/shared/domain/session.types';

import { selectionOf } from './columns';
import type { Database } from './database';
import { filter, select, selectNewest, type ListQuery } from './rows';

export interface LiftingSession {
  sessionId: string;
  day: DayKey;
  sets: StrengthSet[];
}

/** What a session can be found by. */
export interface SessionWords {
  id: string;
  notes: string | null;
  /** Its exercises, or what was practised. */
  names: string[];
}

/** A best is only called one against this many earlier sessions. */
const RIVALS = 3;

export const sessionLookupsIn = (database: Database) => ({
  /** The sets of strength sessions, one list a session. */
  strengthSets: (query: ListQuery = {}): Promise<LiftingSession[]> =>
    database.read(async (sql) => {
      const rows = await selectNewest<Pick<Session, 'id' | 'day' | 'strengthSets'>>(
        sql,
        'sessions',
        query,
        { 'type = ?': 'strength' },
        'id, day, strengthSets FROM sessions JOIN sessionDetails USING (id)',
      );
      return rows.map(({ id, day, strengthSets }) => ({ sessionId: id, day, sets: strengthSets }));
    }),

  /** Every different set that was lifted until an instant. */
  distinctSets: (until: number): Promise<StrengthSet[]> =>
    database.read(async (sql) => {
      const [{ sets }] = await sql.query<{ sets: string }>(
        `SELECT '[' || coalesce(group_concat(DISTINCT value), '') || ']' AS sets
         FROM sessions JOIN sessionDetails USING (id), json_each(strengthSets)
         WHERE sessions.type = 'strength' AND startedAt <= ?`,
        [until],
      );
      return JSON.parse(sets);
    }),

  /** The earlier sessions of its type that hold the bests: in distance, rounds, volume, and pace over as far. */
  bestsBefore: ({ type, startedAt, ...session }: SessionSummary): Promise<SessionSummary[]> =>
    database.read(async (sql) => {
      const best = (order: string, condition: string): string =>
        `id IN (SELECT id FROM sessions WHERE type = ?1 AND startedAt < ?2 AND ${condition} ORDER BY ${order} LIMIT ${RIVALS})`;
      const lists = (['distanceM', 'rounds', 'volumeKg'] as const).flatMap((key) =>
        session[key] ? best(`${key} DESC`, `${key} > 0`) : [],
      );
      if (!lists.length) return [];
      if (session.distanceM)
        lists.push(best('activeSec / distanceM', `distanceM >= 0.9 * ${session.distanceM}`));
      const query = `${selectionOf('sessions', 'summary')} WHERE ${lists.join(' OR ')}`;
      return select(sql, 'sessions', query, [type, startedAt]);
    }),

  lastPractised: (type: PracticeType, query: ListQuery = {}): Promise<LastPractised[]> =>
    database.read((sql) => {
      const { where, params } = filter(query, { 'sessions.type = ?': type });
      return sql.query(
        `SELECT value ->> 'item' AS item, max(day) AS day FROM sessions, json_each(practice) ${where}
         GROUP BY 1 ORDER BY 2 DESC`,
        params,
      );
    }),

  /** Of each session that has any. */
  words: (): Promise<SessionWords[]> =>
    database.read(async (sql) => {
      const [{ words }] = await sql.query<{ words: string }>(
        `SELECT json_group_array(json_object('id', id, 'notes', notes, 'names', json(names))) AS words FROM (
           SELECT id, notes, CASE
             WHEN type = 'strength' THEN (SELECT json_group_array(DISTINCT value ->> 'exercise')
               FROM sessionDetails AS details, json_each(details.strengthSets) WHERE details.id = sessions.id)
             WHEN type IN ('poomsae', 'kibon') THEN (SELECT json_group_array(value ->> 'item') FROM json_each(practice))
             ELSE '[]' END AS names
           FROM sessions WHERE notes IS NOT NULL OR type = 'strength' OR practice != '[]')`,
      );
      return JSON.parse(words);
    }),
});
