import { TOPICS } from '../changes';
import {
  RECORD_KINDS,
  shelfOf,
  type AnyRecord,
  type Archive,
  type Batch,
  type RecordCounts,
} from '../records';
import type { Loss } from '../records/mend';
import type { Database } from './database';
import { merge, takeBack, type MergeChoices, type MergeOutcome } from './merge';
import { inBatches, insert, KEEP, putSingle } from './rows';
import { salvage } from './salvage';
import { BATCH, tryQuery } from './scan';
import type { Sql } from './sql.types';

export interface BackupState {
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
}

/** The records that changed after the last backup. */
export interface Unsaved {
  count: number;
  /** Those of them that the user made, which no health store could bring back, and when the first changed. */
  ownCount: number;
  firstAt: number | null;
}

export interface Restored extends MergeOutcome {
  /** Good until the next write. */
  undo(): Promise<void>;
}

const ADD_ONLY: MergeChoices = { prefer: 'device', takeProfile: false };
/** What a rebuilt database keeps besides the records. */
const OTHER_TABLES = ['entitlement', 'backupState', 'drafts', 'retractions'];

async function selectBytes(sql: Sql): Promise<number> {
  const query = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
  return (await sql.query<{ bytes: number }>(query))[0].bytes;
}

async function selectBackupState(sql: Sql): Promise<BackupState> {
  const [state] = await sql.query<BackupState>('SELECT lastBackupAt, reminderDismissedAt FROM backupState');
  return state ?? { lastBackupAt: null, reminderDismissedAt: null };
}

async function selectUnsaved(sql: Sql, since: number | null): Promise<Unsaved> {
  const changes = RECORD_KINDS.map((kind) => {
    // Format 1 kept no stamps, so its records count from when they took place.
    const { startedAt, createdAt, day } = shelfOf(kind).fields;
    const madeAt = startedAt ? 'startedAt' : createdAt ? 'createdAt' : day ? 'unixepoch(day) * 1000' : '0';
    const own = !['profile', 'healthDays', 'importedWorkouts'].includes(kind);
    return `SELECT coalesce(changedAt, ${madeAt}) AS at, ${Number(own)} AS own FROM ${kind}`;
  });
  const [unsaved] = await sql.query<Unsaved>(
    `SELECT count(*) AS count, total(own) AS ownCount, min(at) FILTER (WHERE own) AS firstAt
     FROM (${changes.join(' UNION ALL ')}) WHERE at > ?`,
    [since ?? -1],
  );
  return unsaved;
}

export const archiveIn = (database: Database) => ({
  usage: (): Promise<{ counts: RecordCounts; bytes: number }> =>
    database.read(async (sql) => {
      const counts = RECORD_KINDS.map((kind) => `(SELECT count(*) FROM ${kind}) AS ${kind}`);
      return {
        counts: (await sql.query<RecordCounts>(`SELECT ${counts.join()}`))[0],
        bytes: await selectBytes(sql),
      };
    }),

  /**
   * Hands over every record that can be read, in small batches and with no write in between, and names the rest.
   * `bytes` is the size of the database.
   */
  read: (take: (batch: Batch, bytes: number) => void): Promise<Loss[]> =>
    database.read(async (sql) => {
      const losses: Loss[] = [];
      const bytes = await selectBytes(sql);
      for await (const batch of salvage(sql, losses)) take(batch, bytes);
      return losses;
    }),

  /** What `restore` would do with the newer of each record. Nothing is changed. */
  preview: (batches: AsyncIterable<Batch>): Promise<MergeOutcome> =>
    database.write(async (sql) => {
      await sql.exec('SAVEPOINT trial');
      const { outcome } = await merge(sql, batches, { prefer: 'newer', takeProfile: false }, true);
      await sql.exec('ROLLBACK TO trial');
      return outcome;
    }),

  /**
   * Brings in records that have passed their checks, all or none. A device that had none of its own is then as good
   * as backed up at `backedUpAt`.
   */
  restore: (batches: AsyncIterable<Batch>, choices: MergeChoices, backedUpAt?: number): Promise<Restored> =>
    database.write(async (sql, changed) => {
      const state = await selectBackupState(sql);
      const hadNone = (await selectUnsaved(sql, null)).ownCount === 0;
      const { outcome, undo } = await merge(sql, batches, choices);
      if (hadNone && backedUpAt !== undefined)
        await putSingle(sql, 'backupState', { lastBackupAt: backedUpAt });
      changed(TOPICS);
      return {
        ...outcome,
        undo: () =>
          database.write(async (later, changedBack) => {
            await takeBack(later, undo);
            await putSingle(later, 'backupState', state);
            changedBack(TOPICS);
          }),
      };
    }),

  /** Adds the records that are not here yet, all or none. */
  merge: (archive: Archive): Promise<void> =>
    database.write(async (sql, changed) => {
      const batches = RECORD_KINDS.flatMap((kind) =>
        inBatches<AnyRecord>(archive[kind], BATCH).map((records) => ({ kind, records })),
      );
      await merge(sql, batches, ADD_ONLY);
      changed(TOPICS);
    }),

  /** Goes on with a new database that holds all that can be read of a damaged one, and names the rest. */
  rebuild: (): Promise<Loss[]> =>
    database.replace(async (damaged, fresh) => {
      const losses: Loss[] = [];
      await merge(fresh, salvage(damaged, losses), ADD_ONLY);
      const tables = await tryQuery<{ name: string }>(damaged, 'SELECT name FROM sqlite_schema');
      for (const { name } of tables?.filter((table) => OTHER_TABLES.includes(table.name)) ?? []) {
        const rows = (await tryQuery(damaged, `SELECT * FROM ${name}`)) ?? [];
        await insert(fresh, name, Object.keys(rows[0] ?? {}), rows, KEEP);
      }
      return losses;
    }),

  backupState: (): Promise<BackupState & Unsaved> =>
    database.read(async (sql) => {
      const state = await selectBackupState(sql);
      return { ...state, ...(await selectUnsaved(sql, state.lastBackupAt)) };
    }),

  setBackupState: (change: Partial<BackupState>): Promise<void> =>
    database.write(async (sql, changed) => {
      await putSingle(sql, 'backupState', change);
      changed(['backupState']);
    }),

  /** Leaves an empty database. */
  wipe: database.wipe,
});
