import type { KickTest, KickTestSummary } from '@/shared/domain/kickTest.types';
import type { ProtocolId } from '@/shared/domain/protocol';

import type { Announce } from '../changes';
import type { ArchiveRecords } from '../records';
import { packTest, unpackTest } from '../records/kickTest';
import { selectionOf } from './columns';
import type { Database } from './database';
import {
  amend,
  OVERWRITE,
  remove,
  save,
  select,
  selectByKey,
  selectNewest,
  type ListQuery,
  type OnConflict,
} from './rows';
import type { Sql } from './sql.types';

export const PROTOCOL_ID = "protocol ->> 'id'";
/** Whose baseline a test would be. The owner's key ends at the slash. */
const SUBJECT_KEY = `(${PROTOCOL_ID}) || '/' || coalesce(athleteId, '')`;
/** Well tracked, and with a kick in every set. */
export const CAN_BE_BASELINE =
  "NOT flagged AND NOT EXISTS (SELECT 1 FROM json_each(sets) WHERE value ->> 'kicks' = 0)";

/** Makes a test its subject's baseline if it can be one, and says whether it did. */
export async function insertBaseline(
  sql: Sql,
  { testId, changedAt = null }: ArchiveRecords['baselines'],
  onConflict: OnConflict,
): Promise<boolean> {
  const written = await sql.query(
    `INSERT INTO baselines (subjectKey, testId, changedAt)
     SELECT ${SUBJECT_KEY}, id, ? FROM tests WHERE id = ? AND ${CAN_BE_BASELINE}
     ON CONFLICT DO ${onConflict(['testId', 'changedAt'])} RETURNING testId`,
    [changedAt, testId],
  );
  return written.length > 0;
}

export async function selectBaseline(
  sql: Sql,
  athleteId: string | null,
  protocol: ProtocolId,
): Promise<KickTestSummary | null> {
  const found = await select<KickTestSummary>(
    sql,
    'tests',
    `${selectionOf('tests', 'summary')} WHERE athleteId IS ? AND ${PROTOCOL_ID} = ? AND ${CAN_BE_BASELINE}
         ORDER BY id IN (SELECT testId FROM baselines) DESC, startedAt, id LIMIT 1`,
    [athleteId, protocol],
  );
  return found.pop() ?? null;
}

/** Announces a change to the test as it is stored now. Only the owner's bear on load. */
async function announce(sql: Sql, id: string, changed: Announce): Promise<void> {
  const [own] = await sql.query<{ day: string }>('SELECT day FROM tests WHERE id = ? AND athleteId IS NULL', [
    id,
  ]);
  changed(['tests']);
  if (own) changed(['loads'], own.day);
}

/** An `athleteId` of null means the owner. */
export const testsIn = (database: Database) => ({
  list: (
    athleteId: string | null,
    query: ListQuery & { protocol?: ProtocolId } = {},
  ): Promise<KickTestSummary[]> =>
    database.read((sql) =>
      selectNewest(sql, 'tests', query, {
        'athleteId IS ?': athleteId,
        [`${PROTOCOL_ID} = ?`]: query.protocol,
      }),
    ),

  get: (id: string): Promise<KickTest | null> =>
    database.read(async (sql) => {
      const packed = await selectByKey(sql, 'tests', id);
      return packed && unpackTest(packed);
    }),

  save: (test: KickTest): Promise<void> =>
    database.write(async (sql, changed) => {
      await announce(sql, test.id, changed);
      await save(sql, 'tests', [packTest(test)]);
      await announce(sql, test.id, changed);
      // A test that has gone to another subject is no longer the first one's baseline.
      await sql.query(
        `DELETE FROM baselines WHERE testId = ? AND subjectKey <> (SELECT ${SUBJECT_KEY} FROM tests WHERE id = testId)`,
        [test.id],
      );
    }),

  setNotes: (id: string, notes: string | null): Promise<void> =>
    database.write(async (sql, changed) => {
      await amend(sql, 'tests', id, { notes });
      changed(['tests']);
    }),

  remove: (id: string): Promise<void> =>
    database.write(async (sql, changed) => {
      await announce(sql, id, changed);
      await remove(sql, 'tests', [id]);
    }),

  /** Of this protocol, the test that was chosen, else the subject's earliest that can be a baseline. */
  baseline: (athleteId: string | null, protocol: ProtocolId): Promise<KickTestSummary | null> =>
    database.read((sql) => selectBaseline(sql, athleteId, protocol)),

  chooseBaseline: (testId: string): Promise<void> =>
    database.write(async (sql, changed) => {
      if (!(await insertBaseline(sql, { testId, changedAt: Date.now() }, OVERWRITE))) {
        throw new Error('Only a saved, unflagged test with a kick in every set can be the baseline.');
      }
      changed(['tests']);
    }),
});
