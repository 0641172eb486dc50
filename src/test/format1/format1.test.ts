/** The three files beside this one were written by format 1 and are never regenerated. Every release must read them. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { backUp, restore } from '../backups';
import { engine } from '../sqlJsFiles';
import { everythingIn, sqlStorage } from '../storedData';
import expected from './expected.json';

const frozen = (name) => readFileSync(join(__dirname, name));
const schemaOf = ({ database }) =>
  database.read((sql) => sql.query('SELECT name, sql FROM sqlite_schema ORDER BY name'));

it('opens a database of format 1 with every record intact', async () => {
  const { repository } = sqlStorage(frozen('tracker.db'));
  expect(await everythingIn(repository)).toMatchObject(expected);
  expect(await repository.entitlement.get()).toMatchObject({ plan: 'annual' });
});

it('migrates it to the schema of a fresh install', async () => {
  expect(await schemaOf(sqlStorage(frozen('tracker.db')))).toEqual(await schemaOf(sqlStorage()));
});

it('leaves the file in format 1 when its migration fails at any statement', async () => {
  const { Database } = await engine;
  const dumpOf = (image) => {
    const file = new Database(Uint8Array.from(image));
    const [{ values }] = file.exec("SELECT name, sql FROM sqlite_schema WHERE type = 'table'");
    return [file.exec('PRAGMA user_version'), values, values.map(([name]) => file.exec(`SELECT * FROM ${name}`))];
  };
  for (let failAt = 0; ; failAt++) {
    const { files, database } = sqlStorage(frozen('tracker.db'));
    const open = files.open;
    let left = failAt;
    files.open = async () => {
      const connection = await open();
      const exec = (script) => {
        const statements = script.split(';').filter((statement) => statement.trim());
        left -= statements.length;
        return connection.exec(left < 0 ? [...statements.slice(0, left), 'FAIL'].join(';') : script);
      };
      return { ...connection, exec };
    };
    if (await database.open().then(() => true, () => false)) return expect(failAt).toBeGreaterThan(35);
    expect(dumpOf(files.bytes())).toEqual(dumpOf(frozen('tracker.db')));
  }
});

it('gives its tests the 3×45 protocol, and carries everything on through a backup of today', async () => {
  const [old, fresh] = [sqlStorage(frozen('tracker.db')).repository, sqlStorage().repository];
  await restore(fresh, (await backUp(old)).text);
  const restored = await everythingIn(fresh);
  expect(restored).toEqual(await everythingIn(old));
  expect(restored.tests.map(({ protocol }) => protocol)).toEqual(
    Array(3).fill({ id: '3x45', sets: 3, setMs: 45_000, restMs: 30_000, recoveryMs: 30_000 }),
  );
});

it('restores a backup of format 1', async () => {
  const { repository } = sqlStorage();
  expect((await restore(repository, frozen('backup.json'))).previewed.losses).toEqual([]);
  expect(await everythingIn(repository)).toMatchObject(expected);
});
