import { TOPICS } from '../changes';
import {
  RECORD_KINDS,
  shelfOf,
  type Archive,
  type ArchiveRecords,
  type RecordCounts,
  type RecordKind,
} from '../records';
import { selectionOf } from './columns';
import type { Database } from './database';
import { insertBaseline } from './kickTests';
import { inBatches, KEEP, putSingle, select, shelve } from './rows';
import type { Sql } from './sql.types';

export interface BackupState {
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
}

type AnyRecord = ArchiveRecords[RecordKind];

/** About a megabyte of sessions: small enough to keep the screen moving and memory flat. */
const BATCH = 100;

async function* batchesOf(sql: Sql, kind: RecordKind): AsyncGenerator<AnyRecord[]> {
  const { key } = shelfOf(kind);
  const page = `${selectionOf(kind, 'stamped')} WHERE ${key} > ? ORDER BY ${key} LIMIT ${BATCH}`;
  for (let after = ''; ;) {
    const batch = await select<AnyRecord & Record<string, unknown>>(sql, kind, page, [after]);
    if (batch.length) yield batch;
    if (batch.length < BATCH) return;
    after = String(batch[BATCH - 1][key]);
  }
}

/** Counts the records that were new. */
async function add(sql: Sql, kind: RecordKind, records: AnyRecord[]): Promise<number> {
  if (kind !== 'baselines') return shelve<RecordKind>(sql, kind, records, KEEP);
  let added = 0;
  for (const chosen of records as Archive['baselines'])
    added += Number(await insertBaseline(sql, chosen, KEEP));
  return added;
}

async function countRecords(sql: Sql): Promise<RecordCounts> {
  const counts = RECORD_KINDS.map((kind) => `(SELECT count(*) FROM ${kind}) AS ${kind}`);
  return (await sql.query<RecordCounts>(`SELECT ${counts.join()}`))[0];
}

export const archiveIn = (database: Database) => ({
  usage: (): Promise<{ counts: RecordCounts; bytes: number }> =>
    database.read(async (sql) => {
      const [{ bytes }] = await sql.query<{ bytes: number }>(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      );
      return { counts: await countRecords(sql), bytes };
    }),

  /** Hands over every record in small batches, in the order of `RECORD_KINDS`, with no write in between. */
  read: (take: (kind: RecordKind, batch: AnyRecord[]) => void | Promise<void>): Promise<void> =>
    database.read(async (sql) => {
      for (const kind of RECORD_KINDS)
        for await (const batch of batchesOf(sql, kind)) await take(kind, batch);
    }),

  /**
   * Adds the records that are not here yet, all or none, and counts them. Nothing stored is changed.
   * The records must have passed their checks.
   */
  merge: (archive: Archive, onBatch?: (kind: RecordKind, records: number) => void): Promise<RecordCounts> =>
    database.write(async (sql, changed) => {
      const added = {} as RecordCounts;
      for (const kind of RECORD_KINDS) {
        added[kind] = 0;
        for (const batch of inBatches<AnyRecord>(archive[kind], BATCH)) {
          added[kind] += await add(sql, kind, batch);
          onBatch?.(kind, batch.length);
        }
      }
      changed(TOPICS);
      return added;
    }),

  backupState: (): Promise<BackupState> =>
    database.read(async (sql) => {
      const [state] = await sql.query<BackupState>(
        'SELECT lastBackupAt, reminderDismissedAt FROM backupState',
      );
      return state ?? { lastBackupAt: null, reminderDismissedAt: null };
    }),

  setBackupState: (change: Partial<BackupState>): Promise<void> =>
    database.write(async (sql, changed) => {
      await putSingle(sql, 'backupState', change);
      changed(['backupState']);
    }),

  /** Sessions and tests, Club's too, that started after an instant: how many, and when the first did. */
  activitySince: (instant: number): Promise<{ count: number; firstAt: number | null }> =>
    database.read(async (sql) => {
      const [activity] = await sql.query<{ count: number; firstAt: number | null }>(
        `SELECT count(*) AS count, min(startedAt) AS firstAt
         FROM (SELECT startedAt FROM sessions UNION ALL SELECT startedAt FROM tests) WHERE startedAt > ?`,
        [instant],
      );
      return activity;
    }),

  /** Leaves an empty database. */
  wipe: database.wipe,
});
