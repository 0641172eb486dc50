/** The three files beside this one were written by format 1 and are never regenerated. Every release must read them. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '@/features/backup/services/readBackup';
import { restoreBackup } from '@/features/backup/services/transfer';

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

it('restores a backup of format 1', async () => {
  const { repository } = sqlStorage();
  const file = frozen('backup.json');
  await restoreBackup(
    repository,
    await readBackup({ bytes: file.length, text: async () => file.toString() }),
  );
  expect(await everythingIn(repository)).toMatchObject(expected);
});
