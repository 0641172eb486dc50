import { StorageFault } from '../storageFault';
import { additionOf, COLUMNS } from './columns';
import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';
import type { Sql } from './sql.types';

/** Entry n takes a database of format n to format n + 1. The format is SQLite's `user_version`. */
export const MIGRATIONS: readonly string[] = [FORMAT_1, FORMAT_2];

/** The statements that give each added field its column, where it has none yet. */
async function missingColumns(sql: Sql): Promise<string[]> {
  const [{ names }] = await sql.query<{ names: string }>(
    `SELECT group_concat(tables.name || '.' || columns.name) AS names
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
  );
  const present = new Set(names.split(','));
  return Object.values(COLUMNS)
    .flat()
    .filter(({ table, name, older }) => older !== undefined && !present.has(`${table}.${name}`))
    .map(additionOf);
}

/** Brings a database up to date in one transaction. After a failure, close the connection: that undoes it. */
export async function migrate(sql: Sql, migrations: readonly string[]): Promise<void> {
  const [{ format, objects }] = await sql.query<{ format: number; objects: number }>(
    'SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema) AS objects FROM pragma_user_version',
  );
  if (format > migrations.length) throw new StorageFault('newer');
  if (format < 0 || (format === 0) !== (objects === 0)) throw new StorageFault('damaged');
  if (format === migrations.length && !(await missingColumns(sql)).length) return;

  await sql.exec(['BEGIN IMMEDIATE', ...migrations.slice(format)].join(';'));
  const additions = await missingColumns(sql);
  await sql.exec([...additions, `PRAGMA user_version = ${migrations.length}`, 'COMMIT'].join(';'));
}

export async function dropTables(sql: Sql): Promise<void> {
  const tables = await sql.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC",
  );
  const drops = tables.map(({ name }) => `DROP TABLE "${name}";`).join('');
  // The file is removed next, so neither cascades nor overwriting are worth a journal as large as the data.
  await sql.exec(`PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF;
    BEGIN IMMEDIATE; ${drops} PRAGMA user_version = 0; COMMIT`);
}
