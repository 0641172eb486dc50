import * as fc from 'fast-check';

import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { archiveOf } from '@/test/archiveOf';
import { anyRecords, anySession } from '@/test/recordArbitraries';
import {
  aHealthDay,
  aKickTest,
  anAthlete,
  anImportedWorkout,
  aSession,
  steadyHeartRate,
} from '@/test/records';
import { sqlJsFiles } from '@/test/sqlJsFiles';
import { everythingIn, saveRecords, sqlStorage } from '@/test/storedData';

import { FORMAT } from '../records';
import { isDiskFull } from '../storageFault';
import { COLUMNS } from './columns';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';

const rows = (database, statement) => database.read((sql) => sql.query(statement));
const formatOf = async (database) => (await rows(database, 'PRAGMA user_version'))[0].user_version;
const holds = (bytes, text) => Buffer.from(bytes).includes(text);

async function fileWithSessions(script = '') {
  const { files, database, repository } = sqlStorage();
  await saveRecords(repository, { sessions: [aSession({ hrSamples: steadyHeartRate(150, 9000) })] });
  await database.read((sql) => sql.exec(script));
  return files.bytes();
}

describe('migrations', () => {
  const addTable = 'CREATE TABLE later (n); INSERT INTO later VALUES (1)';

  it('bring a fresh install to the latest format, and do nothing on a rerun', async () => {
    const image = await fileWithSessions();
    const { files, database } = sqlStorage(image);
    expect(await formatOf(database)).toBe(MIGRATIONS.length);
    expect(files.bytes()).toEqual(image);
  });

  it('leave nothing of a run that fails halfway, and start over at the next opening', async () => {
    const files = sqlJsFiles(await fileWithSessions());
    const failing = [...MIGRATIONS, addTable, 'DELETE FROM sessions; INSERT INTO missing VALUES (1)'];
    await expect(createDatabase(files, failing).open()).rejects.toMatchObject({ kind: 'unavailable' });

    const mended = createDatabase(files, [...MIGRATIONS, addTable, 'INSERT INTO later VALUES (2)']);
    expect(await formatOf(mended)).toBe(MIGRATIONS.length + 2);
    expect(await rows(mended, 'SELECT n FROM later')).toEqual([{ n: 1 }, { n: 2 }]);
    expect(await rows(mended, 'SELECT id FROM sessions')).toHaveLength(1);
  });

  it('end at the format that a backup states', () => expect(MIGRATIONS).toHaveLength(FORMAT));

  it('give a declared field its column, and older records their value for it', async () => {
    const { files, database, repository } = sqlStorage();
    await repository.tests.save(aKickTest({ id: 'old' }));
    await database.read((sql) => sql.exec('ALTER TABLE tests DROP COLUMN protocol'));
    expect((await sqlStorage(files.bytes()).repository.tests.get('old')).protocol).toEqual(MAIN_PROTOCOL);
  });

  it('leave every declared field with a column', async () => {
    const { database } = sqlStorage();
    for (const { table, name } of Object.values(COLUMNS).flat()) {
      expect(await rows(database, `SELECT name FROM pragma_table_info('${table}')`)).toContainEqual({ name });
    }
  });
});

describe('an unusable file', () => {
  it.each([
    ['newer', 'from a later release', () => fileWithSessions('PRAGMA user_version = 99')],
    ['damaged', "of another program's", () => fileWithSessions('PRAGMA user_version = 0')],
    ['damaged', 'with its header overwritten', async () => (await fileWithSessions()).fill(7, 0, 100)],
    ['damaged', 'cut in half', async () => (await fileWithSessions()).slice(0, 4096 * 16)],
  ])('is reported as %s when it is one %s, and is never written to', async (kind, _, make) => {
    const image = await make();
    const { files, database, repository } = sqlStorage(image);
    await expect(database.open()).rejects.toMatchObject({ kind });
    await expect(repository.sessions.save(aSession())).rejects.toMatchObject({ kind });

    await database.setAside();
    await repository.sessions.save(aSession());
    await database.setAside();
    expect(await repository.sessions.list()).toHaveLength(1);
    expect(files.setAsideImages).toEqual([image]);
  });

  it('is reported when a read meets a damaged page', async () => {
    const image = await fileWithSessions();
    const [{ rootpage }] = await rows(
      sqlStorage(image).database,
      "SELECT * FROM sqlite_schema WHERE name = 'sessions'",
    );
    const { database, repository } = sqlStorage(image.fill(7, (rootpage - 1) * 4096, rootpage * 4096));
    const listener = jest.fn();
    database.onDamage(listener);
    await database.open();
    await expect(repository.sessions.list()).rejects.toThrow('malformed');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('a failure', () => {
  /** Fails the write at its first statement, then at its second, and so on until it gets through. */
  async function expectAllOrNothing({ files, repository }, write, rollbackFailsToo) {
    const before = await everythingIn(repository);
    for (let failAt = 0; ; failAt++) {
      let seen = 0;
      files.before = () => {
        if (rollbackFailsToo ? seen++ >= failAt : seen++ === failAt) throw new Error('disk I/O error');
      };
      const error = await write().then(() => null, String);
      files.before = () => {};
      if (!error) return expect(failAt).toBeGreaterThanOrEqual(3);
      expect(error).toContain('disk I/O error');
      expect(await everythingIn(repository)).toEqual(before);
    }
  }

  it('at any statement of a save or a restore leaves the old state whole', () =>
    fc.assert(
      fc.asyncProperty(
        anyRecords,
        anyRecords,
        anySession,
        fc.boolean(),
        async (old, restored, session, both) => {
          const storage = sqlStorage();
          const { sessions, tests, health, archive } = storage.repository;
          await saveRecords(storage.repository, old);
          for (const write of [
            () => sessions.save(session),
            () => sessions.save({ ...session, rpe: 1, hrSamples: [] }),
            () => tests.save(aKickTest()),
            () =>
              health.merge({
                days: [aHealthDay({ vo2: 50 })],
                workouts: [anImportedWorkout()],
                replaceWorkouts: {},
              }),
            () => archive.merge(archiveOf(restored)),
          ]) {
            await expectAllOrNothing(storage, write, both);
          }
        },
      ),
      { seed: 6, numRuns: 8 },
    ));

  it('of a full disk is named, and the same save works once there is room', async () => {
    const { database, repository } = sqlStorage();
    await rows(database, 'PRAGMA max_page_count = 1');
    const session = aSession({ hrSamples: steadyHeartRate(150, 9000) });
    expect(await repository.sessions.save(session).catch(isDiskFull)).toBe(true);
    expect(await repository.sessions.list()).toEqual([]);
    await repository.sessions.save(session);
    expect(await repository.sessions.get(session.id)).toEqual(session);
  });
});

describe('the file', () => {
  it('keeps no trace of a removed athlete', async () => {
    const { files, repository } = sqlStorage();
    const athlete = anAthlete({ alias: 'Secret alias' });
    const tests = [aKickTest({ athleteId: athlete.id, notes: 'Secret note' })];
    await saveRecords(repository, { athletes: [athlete, anAthlete({ alias: 'Kept alias' })], tests });
    await repository.athletes.remove(athlete.id);
    expect([holds(files.bytes(), 'Secret'), holds(files.bytes(), 'Kept alias')]).toEqual([false, true]);
  });

  it('has its tables dropped and is then erased by a wipe', async () => {
    const { files, repository } = sqlStorage();
    await saveRecords(repository, { sessions: [aSession({ notes: 'Secret note' })] });
    const statements = [];
    files.before = (statement) => statements.push(statement);
    await repository.archive.wipe();
    expect(statements.join()).toContain('DROP TABLE "sessions"');
    expect(await repository.sessions.list()).toEqual([]);
    expect(holds(files.bytes(), 'Secret')).toBe(false);
  });

  it('serves lists from an index, without the tables of samples and routes', async () => {
    const { files, database, repository } = sqlStorage();
    await database.open();
    const statements = [];
    files.before = (statement) => statements.push(statement);
    await repository.sessions.list({ limit: 30 });
    await repository.sessions.list({ type: 'kibon', until: 1 });
    await repository.tests.list(null);
    await repository.readiness.inputs();
    const plans = await Promise.all(
      [...statements].map((query) => rows(database, `EXPLAIN QUERY PLAN ${query}`)),
    );
    expect(plans).toHaveLength(8);
    expect(JSON.stringify(plans)).not.toMatch(/Details|TEMP B-TREE/);
  });
});
