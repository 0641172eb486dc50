import type { DayKey } from '@/shared/domain/day';

import { checkFor, shelfOf, type ArchiveRecords, type RecordKind } from '../records';
import { COLUMNS, decodeRows, selectionOf, toSqlValue } from './columns';
import type { Sql, SqlValue } from './sql.types';

/** Both ends are included. */
export interface DayRange {
  from?: DayKey;
  to?: DayKey;
}

export interface ListQuery extends DayRange {
  /** Only records that started at or before this instant. */
  until?: number;
  limit?: number;
}

/** Keeps a statement far below SQLite's 32,766 parameters. */
const ROWS_A_STATEMENT = 250;

export function inBatches<Item>(items: readonly Item[], size = ROWS_A_STATEMENT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );
}

export const placeholders = (count: number): string => `(${Array(count).fill('?').join()})`;

/** Runs a query, given from after SELECT, whose columns are fields of this kind. */
export async function select<Stored>(
  sql: Sql,
  kind: RecordKind,
  query: string,
  params?: SqlValue[],
): Promise<Stored[]> {
  const rows = await sql.query<Record<string, unknown>>(`SELECT ${query}`, params);
  decodeRows(kind, rows);
  return rows as Stored[];
}

export async function selectByKey<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  key: string,
): Promise<ArchiveRecords[Kind] | null> {
  const query = `${selectionOf(kind)} WHERE ${shelfOf(kind).key} = ?`;
  return (await select<ArchiveRecords[Kind]>(sql, kind, query, [key]))[0] ?? null;
}

type Conditions = Record<string, SqlValue | undefined>;

/** A WHERE clause for a query, and for further conditions. A condition whose value is undefined is left out. */
export function filter(query: ListQuery, more: Conditions = {}): { where: string; params: SqlValue[] } {
  const conditions = Object.entries({
    'day >= ?': query.from,
    'day <= ?': query.to,
    'startedAt <= ?': query.until,
    ...more,
  }).filter(([, value]) => value !== undefined);
  return {
    where: conditions.length ? `WHERE ${conditions.map(([condition]) => condition).join(' AND ')}` : '',
    params: conditions.map(([, value]) => value as SqlValue),
  };
}

export function selectNewest<Stored>(
  sql: Sql,
  kind: RecordKind,
  query: ListQuery,
  more?: Conditions,
  selection = selectionOf(kind, 'summary'),
): Promise<Stored[]> {
  const { where, params } = filter(query, more);
  const NO_LIMIT = -1;
  return select(sql, kind, `${selection} ${where} ORDER BY startedAt DESC, id DESC LIMIT ?`, [
    ...params,
    query.limit ?? NO_LIMIT,
  ]);
}

/** What an insert does with a row that is already there, given the quoted column names. */
export type OnConflict = (columns: string[]) => string;
export const KEEP: OnConflict = () => 'NOTHING';
// Not INSERT OR REPLACE, which deletes the old row first and would cascade to an athlete's tests.
export const OVERWRITE: OnConflict = (columns) =>
  `UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;

/** Writes these fields of each record to the columns of the same names. Counts the rows that it wrote. */
export async function insert(
  sql: Sql,
  table: string,
  fields: string[],
  records: readonly object[],
  onConflict: OnConflict,
): Promise<number> {
  const columns = fields.map((field) => `"${field}"`);
  let written = 0;
  for (const batch of inBatches(records as Record<string, unknown>[])) {
    const rows = await sql.query(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders(fields.length)).join()}
       ON CONFLICT DO ${onConflict(columns)} RETURNING 1`,
      batch.flatMap((record) => fields.map((field) => toSqlValue(record[field]))),
    );
    written += rows.length;
  }
  return written;
}

/** Writes records that have passed their check, with the stamps that they have. Counts those that it wrote. */
export async function shelve<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  records: readonly ArchiveRecords[Kind][],
  onConflict: OnConflict,
): Promise<number> {
  const namesIn = (table: string) =>
    COLUMNS[kind].filter((column) => column.table === table).map(({ name }) => name);
  const { key, details } = shelfOf(kind);
  if (kind === 'profile') return putSingle(sql, kind, records[0], onConflict);
  const written = await insert(sql, kind, namesIn(kind), records, onConflict);
  if (details) await insert(sql, details, [key, ...namesIn(details)], records, onConflict);
  return written;
}

/** Checks records, stamps them as changed now, and writes them. Counts those that it wrote. */
export function save<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  records: readonly ArchiveRecords[Kind][],
  onConflict = OVERWRITE,
): Promise<number> {
  const changedAt = Date.now();
  const checked = records.map((record) => checkFor(kind).parse({ ...record, changedAt }));
  return shelve(sql, kind, checked, onConflict);
}

/** Changes some fields of a record's summary, and stamps it. */
export async function amend<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  key: string,
  change: Partial<ArchiveRecords[Kind]>,
): Promise<void> {
  const values: Record<string, unknown> = { ...change, changedAt: Date.now() };
  const columns = COLUMNS[kind].filter(({ name }) => name in values);
  await sql.query(
    `UPDATE ${kind} SET ${columns.map(({ name }) => `"${name}" = ?`).join()} WHERE ${shelfOf(kind).key} = ?`,
    [...columns.map(({ name, check }) => toSqlValue(check().parse(values[name]))), key],
  );
}

/** Writes the record of a table that holds at most one. */
export const putSingle = (sql: Sql, table: string, record: object, onConflict = OVERWRITE): Promise<number> =>
  insert(sql, table, ['slot', ...Object.keys(record)], [{ slot: 1, ...record }], onConflict);

export async function remove(sql: Sql, kind: RecordKind, keys: readonly string[]): Promise<void> {
  for (const batch of inBatches(keys)) {
    await sql.query(`DELETE FROM ${kind} WHERE ${shelfOf(kind).key} IN ${placeholders(batch.length)}`, batch);
  }
}
