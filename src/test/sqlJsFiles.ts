import initSqlJs, { type Database } from 'sql.js';
import type { Connection, DatabaseFiles } from '@/infrastructure/database/sql/sql.types';

export const engine = initSqlJs();

/** The app's own SQL on sql.js. `before` sees each statement, and can throw to make it fail. */
export function sqlJsFiles(image?: Uint8Array) {
  let live: Database | null = null;
  let next: { image?: Uint8Array; before(statement: string): void; open(): Promise<Connection> } | undefined;
  const files = {
    /** The file as it was when last closed. */
    image,
    setAsideImages: [] as (Uint8Array | undefined)[],
    before(_statement: string) {},
    /** The file as it is now. sql.js reopens it for this, which resets the connection's settings. */
    bytes: () => live?.export() ?? files.image,
    async open() {
      const database = (live = new (await engine).Database(files.image && Uint8Array.from(files.image)));
      return {
        async exec(script: string) {
          files.before(script);
          database.exec(script);
        },
        async query<Result>(source: string, params: (string | number | null)[] = []) {
          files.before(source);
          const statement = database.prepare(source, params);
          try {
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject() as Result);
            return rows;
          } finally {
            statement.free();
          }
        },
        async close() {
          // Closing undoes an open transaction, as in SQLite.
          database.exec('SAVEPOINT closing; ROLLBACK');
          files.image = database.export();
          database.close();
          live = null;
        },
      };
    },
    async openNext(): Promise<Connection> {
      next ??= sqlJsFiles();
      next.before = files.before;
      return next.open();
    },
    async setAside() {
      files.setAsideImages.push(files.image);
      files.image = next?.image;
      next = undefined;
    },
    async erase() {
      files.setAsideImages = [];
      files.image = undefined;
    },
  };
  return files satisfies DatabaseFiles;
}
