import { archiveIn } from './archive';
import type { Database } from './database';
import { draftsIn } from './drafts';
import { healthIn } from './health';
import { testsIn } from './kickTests';
import { athletesIn, entitlementIn, profileIn } from './people';
import { readinessIn } from './readinessInputs';
import { sessionsIn } from './sessions';
import { checkInsIn, competitionsIn } from './wellness';

/** Each write is atomic, and saving the same id twice leaves one record. Lists are newest first. */
export const createSqlRepository = (database: Database) => ({
  profile: profileIn(database),
  entitlement: entitlementIn(database),
  sessions: sessionsIn(database),
  tests: testsIn(database),
  athletes: athletesIn(database),
  checkIns: checkInsIn(database),
  competitions: competitionsIn(database),
  health: healthIn(database),
  readiness: readinessIn(database),
  drafts: draftsIn(database),
  archive: archiveIn(database),
  onChange: database.onChange,
});

export type Repository = ReturnType<typeof createSqlRepository>;
