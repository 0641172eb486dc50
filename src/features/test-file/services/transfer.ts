import { athleteSubject, withSubject } from '@/features/kick-test';
import { repository } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';
import { logError } from '@/infrastructure/errorLog';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Athlete } from '@/shared/domain/person.types';

import { readTestFile, TEST_FILE_BYTES, testFileText, TestFileRefusal } from './testFile';

export const shareTest = (test: KickTest): Promise<void> =>
  files.exportText(`taekwondo-test-${test.protocol.id}-${test.day}.json`, 'application/json', (append) =>
    append(testFileText(test)),
  );

export type Opened = { name: string } & ({ test: KickTest } | { refusal: TestFileRefusal['reason'] });

export async function pickTests(): Promise<Opened[]> {
  const opened: Opened[] = [];
  for (const { name, bytes, read, release } of await files.pickMany(['.json', '.txt'])) {
    try {
      if (bytes > TEST_FILE_BYTES) throw new TestFileRefusal('notTest');
      opened.push({ name, test: readTestFile(await read(), Date.now()) });
    } catch (error) {
      if (!(error instanceof TestFileRefusal)) logError('testFile.read', error);
      opened.push({ name, refusal: error instanceof TestFileRefusal ? error.reason : 'damaged' });
    }
    release();
  }
  return opened;
}

/** The test keeps its id, so it counts once, and the body that it was measured with. */
export async function receiveTest({ test, athlete }: { test: KickTest; athlete: Athlete }): Promise<void> {
  if (await repository.tests.get(test.id)) return;
  await repository.tests.save(
    withSubject(test, athleteSubject({ ...athlete, ...test.body }, test.startedAt)),
  );
}
