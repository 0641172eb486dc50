/** Brings records from elsewhere into the database, inside the caller's transaction. */
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { PROTOCOLS, type ProtocolId } from '@/shared/domain/protocol';

import {
  noRecords,
  RECORD_KINDS,
  shelfOf,
  type AnyRecord,
  type Archive,
  type Batch,
  type RecordCounts,
  type RecordKind,
} from '../records';
import { labelOf, type Label } from '../records/mend';
import { COLUMNS, selectionOf, toSqlValue } from './columns';
import { insertBaseline, selectBaseline } from './kickTests';
import { insert, KEEP, OVERWRITE, placeholders, remove, select, shelve, type OnConflict } from './rows';
import type { Row, Sql } from './sql.types';

export const PREFERENCES = ['newer', 'device', 'file'] as const;

export interface MergeChoices {
  /** Which version of a record stands where the two differ. */
  prefer: (typeof PREFERENCES)[number];
  /** A device without a profile takes it anyway. */
  takeProfile: boolean;
}

export interface Difference extends Label {
  newer: 'file' | 'device';
}

/** What a merge did. The profile is in none of the counts. */
export interface MergeOutcome {
  added: RecordCounts;
  /** Already here, and the same. */
  same: number;
  /** Here, but different: how many each side has the newer version of, and the first few. */
  newerIn: Record<Difference['newer'], number>;
  differences: Difference[];
  replaced: number;
  profileTaken: boolean;
  /** The tests that take the place of one of the owner's baselines. */
  newBaselines: KickTestSummary[];
}

/** What takes a merge back. */
export interface Undo {
  added: Record<RecordKind, string[]>;
  replaced: Batch[];
  baselines: Row[];
}

const DIFFERENCES_NAMED = 20;

const BASELINE_CONFLICTS: Record<MergeChoices['prefer'], OnConflict> = {
  newer: (columns) => `${OVERWRITE(columns)} WHERE excluded.changedAt > coalesce(changedAt, 0)`,
  device: KEEP,
  file: OVERWRITE,
};

const fieldOf = (record: AnyRecord, name: string): unknown =>
  (record as unknown as Record<string, unknown>)[name];

/** Whether a session has reached the health store is this device's business, and no difference. */
const isSame = (kind: RecordKind, a: AnyRecord, b: AnyRecord): boolean =>
  COLUMNS[kind].every(
    ({ name }) =>
      name === 'changedAt' ||
      name === 'healthExported' ||
      toSqlValue(fieldOf(a, name)) === toSqlValue(fieldOf(b, name)),
  );

async function ownersBaselines(sql: Sql): Promise<(KickTestSummary | null)[]> {
  const found = [];
  for (const protocol of Object.keys(PROTOCOLS))
    found.push(await selectBaseline(sql, null, protocol as ProtocolId));
  return found;
}

/** A lost athlete must not take their tests along. They come back from their last test's measures, to be renamed. */
async function athletesOfOrphans(sql: Sql): Promise<Archive['athletes']> {
  const tests = await select<Archive['tests'][number] & { athleteId: string }>(
    sql,
    'tests',
    `athleteId, max(startedAt) AS startedAt, body FROM tests JOIN testDetails USING (id)
     WHERE athleteId NOT IN (SELECT id FROM athletes) AND athleteId IS NOT NULL GROUP BY athleteId`,
  );
  return tests.map(({ athleteId: id, startedAt, body }, n) => ({
    id,
    alias: `? ${n + 1}`,
    ...body,
    createdAt: startedAt,
  }));
}

/** A `trial` writes only what decides the owner's baselines, for the caller to roll back. */
export async function merge(
  sql: Sql,
  batches: AsyncIterable<Batch> | Iterable<Batch>,
  { prefer, takeProfile }: MergeChoices,
  trial = false,
): Promise<{ outcome: MergeOutcome; undo: Undo }> {
  const outcome: MergeOutcome = {
    added: noRecords(),
    same: 0,
    newerIn: { file: 0, device: 0 },
    differences: [],
    replaced: 0,
    profileTaken: false,
    newBaselines: [],
  };
  const undo: Undo = {
    added: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [] as string[]])) as Undo['added'],
    replaced: [],
    baselines: await sql.query('SELECT * FROM baselines'),
  };
  const chosen: Archive['baselines'] = [];

  async function mergeProfile([profile]: AnyRecord[]): Promise<void> {
    const own = await select<AnyRecord>(sql, 'profile', selectionOf('profile', 'stamped'));
    if (!profile || (own.length && !takeProfile)) return;
    if (own.length) undo.replaced.push({ kind: 'profile', records: own });
    else undo.added.profile.push(String(fieldOf(profile, 'id')));
    await shelve<RecordKind>(sql, 'profile', [profile], OVERWRITE);
    outcome.profileTaken = true;
  }

  /** Notes how a record compares with the one that is here, and says whether it is to be written. */
  function admits(kind: RecordKind, key: string, record: AnyRecord, own?: AnyRecord): boolean {
    if (!own) {
      outcome.added[kind]++;
      undo.added[kind].push(key);
      return true;
    }
    if (isSame(kind, record, own)) {
      outcome.same++;
      return false;
    }
    const newer = (record.changedAt ?? 0) > (own.changedAt ?? 0) ? 'file' : 'device';
    outcome.newerIn[newer]++;
    if (outcome.differences.length < DIFFERENCES_NAMED)
      outcome.differences.push({ ...labelOf(kind, own), newer });
    if ((prefer === 'newer' ? newer : prefer) === 'device') return false;
    outcome.replaced++;
    if (!trial) undo.replaced.push({ kind, records: [own] });
    return true;
  }

  async function mergeRecords(kind: RecordKind, records: AnyRecord[]): Promise<void> {
    const { key } = shelfOf(kind);
    const keys = records.map((record) => String(fieldOf(record, key)));
    const here = await select<AnyRecord>(
      sql,
      kind,
      `${selectionOf(kind, 'stamped')} WHERE ${key} IN ${placeholders(keys.length)}`,
      keys,
    );
    const byKey = new Map(here.map((record) => [fieldOf(record, key), record]));
    const admitted = records.filter((record, index) =>
      admits(kind, keys[index], record, byKey.get(keys[index])),
    );
    const written = trial ? admitted.filter((record) => fieldOf(record, 'athleteId') === null) : admitted;
    await shelve<RecordKind>(sql, kind, written, OVERWRITE);
  }

  const before = await ownersBaselines(sql);
  // A file may list a test before its athlete.
  await sql.exec('PRAGMA defer_foreign_keys = ON');
  for await (const { kind, records } of batches) {
    if (kind === 'baselines') chosen.push(...(records as Archive['baselines']));
    else if (kind === 'profile') await mergeProfile(records);
    else await mergeRecords(kind, records);
  }
  const recovered = await athletesOfOrphans(sql);
  if (recovered.length) await mergeRecords('athletes', recovered);
  for (const baseline of chosen) await insertBaseline(sql, baseline, BASELINE_CONFLICTS[prefer]);
  outcome.newBaselines = (await ownersBaselines(sql)).flatMap((test, index) =>
    test && before[index] && test.id !== before[index].id ? [test] : [],
  );
  return { outcome, undo };
}

export async function takeBack(sql: Sql, { added, replaced, baselines }: Undo): Promise<void> {
  // First, or a test that moved to a new athlete would go with them.
  for (const { kind, records } of replaced) await shelve<RecordKind>(sql, kind, records, OVERWRITE);
  for (const kind of RECORD_KINDS) await remove(sql, kind, added[kind]);
  // Their copies in the health store are the earlier install's, and stay.
  await sql.query('DELETE FROM retractions WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(added.sessions),
  ]);
  await sql.query('DELETE FROM baselines');
  await insert(sql, 'baselines', Object.keys(baselines[0] ?? {}), baselines, KEEP);
}
