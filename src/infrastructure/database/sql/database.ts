import { logError } from '../../errorLog';
import { changeOf, TOPICS, type Announce, type Change } from '../changes';
import { isDamage, StorageFault } from '../storageFault';
import { dropTables, migrate, MIGRATIONS } from './migrations';
import type { Connection, DatabaseFiles, Sql } from './sql.types';

/**
 * `secure_delete` overwrites what is deleted, so a removed athlete does not linger in free pages.
 * Temporary tables stay in memory because the browser's file pool is small.
 */
const SETTINGS = `PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY`;

type Job<Result> = (sql: Sql) => Promise<Result>;
export type Database = ReturnType<typeof createDatabase>;

const close = (connection: Connection): Promise<void> =>
  connection.close().catch((error) => logError('database.close', error));

/** One connection, opened on first use, and one queue: expo-sqlite lets overlapping transactions mix. */
export function createDatabase(files: DatabaseFiles, migrations = MIGRATIONS) {
  let connection: Connection | null = null;
  let queue: Promise<unknown> = Promise.resolve();
  /** Only a file that was found damaged or newer may be set aside. */
  let unusable = false;
  let wiped = false;
  const damageListeners = new Set<() => void>();
  const changeListeners = new Set<(change: Change) => void>();
  const announce = (change: Change) => changeListeners.forEach((listener) => listener(change));

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  async function disconnect() {
    const closing = connection;
    connection = null;
    if (closing) await close(closing);
  }

  async function prepare(opened: Connection): Promise<void> {
    await opened.exec(SETTINGS);
    await migrate(opened, migrations);
  }

  async function moveOn(): Promise<void> {
    await files.setAside();
    unusable = false;
    announce(changeOf(TOPICS));
  }

  async function connect(): Promise<Connection> {
    if (connection) return connection;
    try {
      connection = await files.open();
      await prepare(connection);
      wiped = false;
      return connection;
    } catch (error) {
      await disconnect();
      const fault =
        error instanceof StorageFault
          ? error
          : new StorageFault(isDamage(error) ? 'damaged' : 'unavailable', error);
      unusable = fault.kind === 'damaged' || fault.kind === 'newer';
      throw fault;
    }
  }

  const read = <Result>(job: Job<Result>): Promise<Result> =>
    enqueue(async () => {
      const sql = await connect();
      try {
        return await job(sql);
      } catch (error) {
        // Checking every page at each start would cost seconds, so damage deep in the file shows when it is met.
        if (isDamage(error)) {
          unusable = true;
          damageListeners.forEach((listener) => listener());
        }
        throw error;
      }
    });

  const write = <Result>(job: (sql: Sql, changed: Announce) => Promise<Result>): Promise<Result> =>
    read(async (sql) => {
      const changes: Change[] = [];
      try {
        await sql.exec('BEGIN IMMEDIATE');
        const result = await job(sql, (...change) => changes.push(changeOf(...change)));
        await sql.exec('COMMIT');
        changes.forEach(announce);
        return result;
      } catch (error) {
        // After a disk error the connection's state is unknown. A new one starts from the last commit.
        await sql.exec('ROLLBACK').catch((failure) => logError('database.rollback', failure));
        await disconnect();
        throw error;
      }
    });

  return {
    read,
    /** Runs a job as one transaction. */
    write,
    /** Rejects with a `StorageFault`. */
    open: (): Promise<void> => read(async () => {}),
    onDamage(listener: () => void): () => void {
      damageListeners.add(listener);
      return () => damageListeners.delete(listener);
    },
    onChange(listener: (change: Change) => void): () => void {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    /** Keeps an unusable file untouched, and goes on with an empty database. */
    setAside: (): Promise<void> =>
      enqueue(async () => {
        if (!unusable) return;
        await disconnect();
        await moveOn();
      }),
    /** Sets the file aside too, but only once `fill` has copied what it can to the new one. */
    replace: <Result>(fill: (old: Sql, fresh: Sql) => Promise<Result>): Promise<Result> =>
      enqueue(async () => {
        await disconnect();
        const opened: Connection[] = [];
        let result: Result;
        try {
          opened.push(await files.open());
          opened.push(await files.openNext());
          const [old, fresh] = opened;
          await prepare(fresh);
          await fresh.exec('BEGIN IMMEDIATE');
          result = await fill(old, fresh);
          await fresh.exec('COMMIT');
        } finally {
          for (const each of opened) await close(each);
        }
        await moveOn();
        return result;
      }),
    /** A read that needs no database straight after a wipe, when a full disk may refuse a new one. */
    readOrNull: <Result>(job: Job<Result | null>): Promise<Result | null> =>
      read(job).catch((error: unknown) => {
        if (wiped) return null;
        throw error;
      }),
    wipe: (): Promise<void> =>
      enqueue(async () => {
        // A full disk can refuse the drop. Removing the file needs no room, and takes the tables with it.
        await connect()
          .then(dropTables)
          .catch((error) => logError('database.drop', error));
        await disconnect();
        await files.erase();
        wiped = true;
        unusable = false;
        announce(changeOf(TOPICS));
      }),
  };
}
