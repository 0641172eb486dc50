import { StorageFault } from '../storageFault';
import { FORMAT_1 } from './format1';
import type { Sql } from './sql.types';

/** Entry n takes a database of format n to format n + 1. The format is SQLite's `user_version`. */
export const MIGRATIONS: readonly string[] = [FORMAT_1];

/** Brings a database up to date. After a failure, close the connection: that undoes the unfinished step. */
export async function migrate(sql: Sql, migrations: readonly string[]): Promise<void> {
  const [{ format, objects }] = await sql.query<{ format: number; objects: number }>(
    'SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema) AS objects FROM pragma_user_version',
  );
  if (format > migrations.length) throw new StorageFault('newer');
  if (format < 0 || (format === 0) !== (objects === 0)) throw new StorageFault('damaged');

  for (let done = format; done < migrations.length; done++) {
    await sql.exec(`BEGIN IMMEDIATE; ${migrations[done]}; PRAGMA user_version = ${done + 1}; COMMIT`);
  }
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
