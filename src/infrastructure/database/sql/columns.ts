/** How the declared fields lie in tables. */
import { fieldsOf, RECORD_KINDS, shelfOf, type RecordKind } from '../records';
import type { Field } from '../records/field';
import type { SqlValue } from './sql.types';

export interface Column extends Field<unknown> {
  name: string;
  table: string;
}

const columnsIn = (kind: RecordKind): Column[] =>
  Object.entries(fieldsOf(kind)).map(([name, field]) => ({
    ...field,
    name,
    table: (field.bulky && shelfOf(kind).details) || kind,
  }));

export const COLUMNS = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, columnsIn(kind)])) as Record<
  RecordKind,
  Column[]
>;

export function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : ((value ?? null) as SqlValue);
}

export function decodeValue({ column }: Column, stored: unknown): unknown {
  if (stored === null) return null;
  return column === 'flag' ? stored === 1 : column === 'json' ? JSON.parse(stored as string) : stored;
}

/** Turns rows into records, in place. A column that is no field of the kind stays as it is. */
export function decodeRows(kind: RecordKind, rows: Record<string, unknown>[]): void {
  for (const field of COLUMNS[kind]) {
    const { name, column } = field;
    if (rows[0]?.[name] === undefined || column === 'text' || column === 'number') continue;
    for (const row of rows) row[name] = decodeValue(field, row[name]);
  }
}

const SQL_TYPES = { text: 'TEXT', json: 'TEXT', number: 'REAL', flag: 'INTEGER' };

/** The statement that gives a table a field which came after it. */
export function additionOf({ table, name, column, older }: Column): string {
  const value = toSqlValue(older);
  const literal = typeof value === 'string' ? `'${value.replace(/'/g, "''")}'` : String(value);
  return `ALTER TABLE ${table} ADD COLUMN "${name}" ${SQL_TYPES[column]} DEFAULT ${literal}`;
}

/**
 * What follows SELECT to read a kind. Lists take the `summary`, without the bulky fields. Only a backup takes it
 * `stamped`.
 */
export function selectionOf(kind: RecordKind, part: 'summary' | 'whole' | 'stamped' = 'whole'): string {
  const names = COLUMNS[kind]
    .filter(({ name, bulky }) => (name === 'changedAt' ? part === 'stamped' : !bulky || part !== 'summary'))
    .map(({ name }) => `${name === shelfOf(kind).key ? `${kind}.` : ''}"${name}"`);
  const { details } = shelfOf(kind);
  return `${names.join()} FROM ${kind}${details && part !== 'summary' ? ` JOIN ${details} USING (id)` : ''}`;
}
