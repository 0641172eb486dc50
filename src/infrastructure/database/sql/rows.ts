import type { ListQuery } from '../repository.types';
import type { Sql, SqlValue } from './sql.types';

const FLAG_COLUMNS = new Set(['healthExported', 'flagged', 'unwell', 'excluded']);
const JSON_COLUMNS = new Set([
  'zoneSec',
  'physiology',
  'roundSpans',
  'speedEntries',
  'strengthSets',
  'sets',
  'kicks',
  'body',
]);

/** Keeps a statement far below SQLite's 32,766 parameters. */
const ROWS_A_STATEMENT = 250;

export function inBatches<Item>(items: readonly Item[], size = ROWS_A_STATEMENT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );
}

const placeholders = (count: number): string => `(${Array(count).fill('?').join()})`;

/** Runs a query whose columns are named as the fields of `Stored`. */
export async function select<Stored>(sql: Sql, statement: string, params?: SqlValue[]): Promise<Stored[]> {
  const rows = await sql.query<Record<string, unknown>>(statement, params);
  for (const column of Object.keys(rows[0] ?? {})) {
    if (column === 'slot') for (const row of rows) delete row.slot;
    if (FLAG_COLUMNS.has(column)) for (const row of rows) row[column] = row[column] === 1;
    if (JSON_COLUMNS.has(column)) for (const row of rows) row[column] = JSON.parse(row[column] as string);
  }
  return rows as Stored[];
}

export const selectOne = async <Stored>(sql: Sql, statement: string, params?: SqlValue[]) =>
  (await select<Stored>(sql, statement, params))[0] ?? (null as Stored | null);

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** What an insert does with a row that is already there, given the quoted column names. */
export type OnConflict = (columns: string[]) => string;
export const KEEP: OnConflict = () => 'NOTHING';
// Not INSERT OR REPLACE, which deletes the old row first and would cascade to an athlete's tests.
export const OVERWRITE: OnConflict = (columns) =>
  `UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;

/** Writes records of one shape, whose fields are named as the table's columns. */
export async function insert(sql: Sql, table: string, records: readonly object[], onConflict: OnConflict) {
  const fields = Object.keys(records[0] ?? {});
  const columns = fields.map((field) => `"${field}"`);
  for (const batch of inBatches(records as Record<string, unknown>[])) {
    await sql.query(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders(fields.length)).join()}
       ON CONFLICT DO ${onConflict(columns)}`,
      batch.flatMap((record) => fields.map((field) => toSqlValue(record[field]))),
    );
  }
}

/** Writes the record of a table that holds at most one, or removes it. */
export async function putSingle(sql: Sql, table: string, record: object | null, onConflict = OVERWRITE) {
  if (record) await insert(sql, table, [{ slot: 1, ...record }], onConflict);
  else await sql.query(`DELETE FROM ${table}`);
}

export async function removeWhereIn(sql: Sql, table: string, column: string, values: readonly string[]) {
  for (const batch of inBatches(values)) {
    await sql.query(`DELETE FROM ${table} WHERE ${column} IN ${placeholders(batch.length)}`, batch);
  }
}

/** A WHERE clause for a query, and for further conditions. A condition whose value is undefined is left out. */
export function filter(query: ListQuery, more: Record<string, SqlValue | undefined> = {}) {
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
  selection: string,
  query: ListQuery,
  more?: Record<string, SqlValue | undefined>,
): Promise<Stored[]> {
  const { where, params } = filter(query, more);
  const NO_LIMIT = -1;
  return select(sql, `${selection} ${where} ORDER BY startedAt DESC, id DESC LIMIT ?`, [
    ...params,
    query.limit ?? NO_LIMIT,
  ]);
}
