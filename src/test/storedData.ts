import type { Repository } from '@/infrastructure/database';
import { createDatabase } from '@/infrastructure/database/sql/database';
import { createSqlRepository } from '@/infrastructure/database/sql/sqlRepository';

import type { Records } from './archiveOf';
import { aProfile } from './records';
import { sqlJsFiles } from './sqlJsFiles';

/** The app's repository on a sql.js file, new or given. */
export function sqlStorage(image?: Uint8Array) {
  const files = sqlJsFiles(image);
  const database = createDatabase(files);
  return { files, database, repository: createSqlRepository(database) };
}

/** Saves records one by one, as the screens do. Each subject's last unflagged test becomes the baseline. */
export async function saveRecords(repository: Repository, records: Records) {
  await repository.profile.save(aProfile(records.profile));
  for (const athlete of records.athletes ?? []) await repository.athletes.save(athlete);
  for (const session of records.sessions ?? []) await repository.sessions.save(session);
  for (const test of records.tests ?? []) {
    await repository.tests.save(test);
    if (!test.flagged && test.sets.every(({ kicks }) => kicks))
      await repository.tests.chooseBaseline(test.id);
  }
  for (const checkIn of records.checkIns ?? []) await repository.checkIns.save(checkIn);
  await repository.health.merge({ days: records.healthDays ?? [], workouts: records.importedWorkouts ?? [] });
}

/** Everything that a screen can read of the user's records. */
export async function everythingIn({ profile, athletes, sessions, tests, health, readiness }: Repository) {
  const club = await athletes.list();
  const subjects = [null, ...club.map(({ id }) => id)];
  const testLists = await Promise.all(subjects.map((subject) => tests.list(subject)));
  return {
    profile: await profile.get(),
    athletes: club,
    sessions: await Promise.all((await sessions.list()).map(({ id }) => sessions.get(id))),
    tests: await Promise.all(testLists.flat().map(({ id }) => tests.get(id))),
    baselines: await Promise.all(
      subjects.map(async (subject) => (await tests.baseline(subject, '3x45'))?.id ?? null),
    ),
    pendingExports: (await health.pendingExports()).map(({ id }) => id),
    readiness: await readiness.inputs(),
  };
}
