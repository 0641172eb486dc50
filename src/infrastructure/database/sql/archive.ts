import {
  RECORD_KINDS,
  type ArchiveRecords,
  type BackupState,
  type RecordCounts,
  type RecordKind,
  type Repository,
} from '../repository.types';
import type { Database } from './database';
import { inBatches, insert, KEEP, putSingle, select, selectOne } from './rows';
import type { Sql, SqlValue } from './sql.types';
import { insertBaseline, insertSessions, insertTests, WHOLE_SESSIONS, WHOLE_TESTS } from './training';

/** About a megabyte of sessions: small enough to keep the screen moving and memory flat. */
const BATCH = 100;

interface Shelf<Stored> {
  selection: string;
  key: keyof Stored & string;
  add(sql: Sql, records: Stored[]): Promise<void>;
}

const plain = <Stored extends object>(table: RecordKind, key: keyof Stored & string): Shelf<Stored> => ({
  selection: `* FROM ${table}`,
  key,
  add: (sql, records) => insert(sql, table, records, KEEP),
});

const SHELVES: { [Kind in RecordKind]: Shelf<ArchiveRecords[Kind]> } = {
  profile: { ...plain('profile', 'id'), add: (sql, [profile]) => putSingle(sql, 'profile', profile, KEEP) },
  athletes: plain('athletes', 'id'),
  sessions: {
    selection: `* FROM ${WHOLE_SESSIONS}`,
    key: 'id',
    add: (sql, all) => insertSessions(sql, all, KEEP),
  },
  tests: { selection: `* FROM ${WHOLE_TESTS}`, key: 'id', add: (sql, all) => insertTests(sql, all, KEEP) },
  baselines: {
    selection: 'testId FROM baselines',
    key: 'testId',
    async add(sql, chosen) {
      for (const { testId } of chosen) await insertBaseline(sql, testId, KEEP);
    },
  },
  checkIns: plain('checkIns', 'day'),
  healthDays: plain('healthDays', 'day'),
  importedWorkouts: plain('importedWorkouts', 'id'),
};

async function* batchesOf<Kind extends RecordKind>(sql: Sql, kind: Kind) {
  const { selection, key } = SHELVES[kind];
  const page = `SELECT ${selection} WHERE ${key} > ? ORDER BY ${key} LIMIT ${BATCH}`;
  for (let after: SqlValue = ''; ;) {
    const batch: ArchiveRecords[Kind][] = await select(sql, page, [after]);
    if (batch.length) yield batch;
    if (batch.length < BATCH) return;
    after = String(batch[BATCH - 1][key]);
  }
}

const add = <Kind extends RecordKind>(sql: Sql, kind: Kind, records: ArchiveRecords[Kind][]) =>
  SHELVES[kind].add(sql, records);

async function countRecords(sql: Sql): Promise<RecordCounts> {
  const counts = RECORD_KINDS.map((kind) => `(SELECT count(*) FROM ${kind}) AS ${kind}`);
  return (await sql.query<RecordCounts>(`SELECT ${counts.join()}`))[0];
}

export const archiveIn = (database: Database): Repository['archive'] => ({
  usage: () =>
    database.read(async (sql) => {
      const [{ bytes }] = await sql.query<{ bytes: number }>(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      );
      return { counts: await countRecords(sql), bytes };
    }),

  read: (take) =>
    database.read(async (sql) => {
      for (const kind of RECORD_KINDS)
        for await (const batch of batchesOf(sql, kind)) await take(kind, batch);
    }),

  merge: (archive, onBatch) =>
    database.write(async (sql) => {
      const before = await countRecords(sql);
      for (const kind of RECORD_KINDS) {
        for (const batch of inBatches<ArchiveRecords[RecordKind]>(archive[kind], BATCH)) {
          await add(sql, kind, batch);
          onBatch?.(kind, batch.length);
        }
      }
      const added = await countRecords(sql);
      for (const kind of RECORD_KINDS) added[kind] -= before[kind];
      return added;
    }),

  backupState: async () =>
    (await database.read((sql) => selectOne<BackupState>(sql, 'SELECT * FROM backupState'))) ?? {
      lastBackupAt: null,
      reminderDismissedAt: null,
    },
  setBackupState: (change) => database.write((sql) => putSingle(sql, 'backupState', change)),

  activitySince: (instant) =>
    database.read(async (sql) => {
      const [activity] = await sql.query<{ count: number; firstAt: number | null }>(
        `SELECT count(*) AS count, min(startedAt) AS firstAt
         FROM (SELECT startedAt FROM sessions UNION ALL SELECT startedAt FROM tests) WHERE startedAt > ?`,
        [instant],
      );
      return activity;
    }),

  wipe: database.wipe,
});
