import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import type { StrengthSet } from '@/shared/domain/session.types';
import {
  packSession,
  packTest,
  unpackSession,
  unpackTest,
  type PackedSession,
  type PackedTest,
} from '../records/packing';
import { notesSchema, RECORD_SCHEMAS } from '../records/schemas';
import type { Repository } from '../repository.types';
import type { Database } from './database';
import { insert, OVERWRITE, removeWhereIn, selectNewest, selectOne, type OnConflict } from './rows';
import type { Sql } from './sql.types';

// The bulky fields live in tables of their own, so a list never reads their pages.
export const WHOLE_SESSIONS = 'sessions JOIN sessionDetails USING (id)';
export const WHOLE_TESTS = 'tests JOIN testDetails USING (id)';

async function insertParts(sql: Sql, table: 'session' | 'test', parts: object[][], onConflict: OnConflict) {
  await insert(
    sql,
    `${table}s`,
    parts.map(([summary]) => summary),
    onConflict,
  );
  await insert(
    sql,
    `${table}Details`,
    parts.map(([, details]) => details),
    onConflict,
  );
}

export function insertSessions(sql: Sql, sessions: PackedSession[], onConflict: OnConflict) {
  const parts = sessions.map(
    ({ strengthSets, physiology, roundSpans, speedEntries, hrSamples, route, ...rest }) => [
      rest,
      { id: rest.id, strengthSets, physiology, roundSpans, speedEntries, hrSamples, route },
    ],
  );
  return insertParts(sql, 'session', parts, onConflict);
}

export function insertTests(sql: Sql, tests: PackedTest[], onConflict: OnConflict) {
  const parts = tests.map(({ body, physiology, counterVersion, poseModel, kicks, hrSamples, ...rest }) => [
    rest,
    { id: rest.id, body, physiology, counterVersion, poseModel, kicks, hrSamples },
  ]);
  return insertParts(sql, 'test', parts, onConflict);
}

/** Makes an unflagged test its subject's baseline, and says whether it did. The owner's key is empty. */
export async function insertBaseline(sql: Sql, testId: string, onConflict: OnConflict): Promise<boolean> {
  const written = await sql.query(
    `INSERT INTO baselines SELECT coalesce(athleteId, ''), id FROM tests WHERE id = ? AND NOT flagged
     ON CONFLICT DO ${onConflict(['testId'])} RETURNING testId`,
    [testId],
  );
  return written.length > 0;
}

const editsOf = (database: Database, table: 'sessions' | 'tests') => ({
  setNotes: (id: string, notes: string | null) =>
    database.write(async (sql) => {
      await sql.query(`UPDATE ${table} SET notes = ? WHERE id = ?`, [notesSchema.parse(notes), id]);
    }),
  remove: (id: string) => database.write((sql) => removeWhereIn(sql, table, 'id', [id])),
});

export const sessionsIn = (database: Database): Repository['sessions'] => ({
  ...editsOf(database, 'sessions'),
  list: (query = {}) =>
    database.read((sql) => selectNewest(sql, 'SELECT * FROM sessions', query, { 'type = ?': query.type })),
  get: (id) =>
    database.read(async (sql) => {
      const packed = await selectOne<PackedSession>(sql, `SELECT * FROM ${WHOLE_SESSIONS} WHERE id = ?`, [
        id,
      ]);
      return packed && unpackSession(packed);
    }),
  save: (session) =>
    database.write((sql) =>
      insertSessions(sql, [RECORD_SCHEMAS.sessions.parse(packSession(session))], OVERWRITE),
    ),
  strengthSets: (query = {}) =>
    database.read(async (sql) => {
      const rows = await selectNewest<{ id: string; strengthSets: StrengthSet[] }>(
        sql,
        `SELECT id, strengthSets FROM ${WHOLE_SESSIONS}`,
        query,
        { 'type = ?': 'strength' },
      );
      return rows.map(({ id, strengthSets }) => ({ sessionId: id, sets: strengthSets }));
    }),
});

export const testsIn = (database: Database): Repository['tests'] => ({
  ...editsOf(database, 'tests'),
  list: (athleteId, query = {}) =>
    database.read((sql) => selectNewest(sql, 'SELECT * FROM tests', query, { 'athleteId IS ?': athleteId })),
  get: (id) =>
    database.read(async (sql) => {
      const packed = await selectOne<PackedTest>(sql, `SELECT * FROM ${WHOLE_TESTS} WHERE id = ?`, [id]);
      return packed && unpackTest(packed);
    }),
  save: (test) =>
    database.write((sql) => insertTests(sql, [RECORD_SCHEMAS.tests.parse(packTest(test))], OVERWRITE)),
  baseline: (athleteId) =>
    database.read((sql) =>
      selectOne<KickTestSummary>(
        sql,
        `SELECT * FROM tests WHERE athleteId IS ? AND NOT flagged
         ORDER BY id IN (SELECT testId FROM baselines) DESC, startedAt, id LIMIT 1`,
        [athleteId],
      ),
    ),
  chooseBaseline: (testId) =>
    database.write(async (sql) => {
      if (!(await insertBaseline(sql, testId, OVERWRITE))) {
        throw new Error('Only a saved, unflagged test can be the baseline.');
      }
    }),
});
