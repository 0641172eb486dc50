/** Runs in the browser, on the app's own repository and expo-sqlite's own worker. */
import { repository } from '../../src/infrastructure/database';
import { deviceDatabase } from '../../src/infrastructure/database/device/deviceDatabase';
import { aSession, steadyHeartRate } from '../../src/test/records';

/** Sessions differ in size, from one page of the database to a dozen. */
const numbered = (n: number) =>
  aSession({
    id: String(n),
    startedAt: n * 1000,
    notes: `Session ${n}`,
    hrSamples: steadyHeartRate(100 + (n % 80), (n * 7919) % 20_000),
  });

const sorted = (record: object | null) =>
  JSON.stringify(Object.entries(record ?? {}).sort(([a], [b]) => (a < b ? -1 : 1)));

/** A journal is left only by a kill between a transaction's first write and its commit. */
async function hasJournal(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const entry of pool.values()) {
    const header = await (await (entry as FileSystemFileHandle).getFile()).slice(0, 512).text();
    if (header.includes('-journal')) return true;
  }
  return false;
}

const crashPage = {
  /** Checks the file, and reads back in full each session numbered `from` or more. */
  async inspect(from: number) {
    const interrupted = await hasJournal();
    const [{ integrity_check: integrity }] = await deviceDatabase.read((sql) =>
      sql.query('PRAGMA integrity_check'),
    );
    const stored = (await repository.sessions.list()).map(({ id }) => Number(id));
    const queued = new Set((await repository.health.pendingExports()).map(({ id }) => Number(id)));
    const partial = [];
    for (const n of stored.filter((number) => number >= from)) {
      if (!queued.has(n) || sorted(await repository.sessions.get(String(n))) !== sorted(numbered(n)))
        partial.push(n);
    }
    return { interrupted, integrity, stored, partial };
  },

  /** Saves until the browser dies, and logs each number once its save is confirmed. */
  async saveFrom(first: number) {
    for (let n = first; ; n++) {
      await repository.sessions.save(numbered(n));
      console.log(`saved ${n}`);
    }
  },
};

export type CrashWindow = { crashPage: typeof crashPage };
Object.assign(globalThis, { crashPage });
