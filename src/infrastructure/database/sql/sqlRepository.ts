import type { Repository } from '../repository.types';
import { archiveIn } from './archive';
import type { Database } from './database';
import { athletesIn, entitlementIn, profileIn } from './people';
import { sessionsIn, testsIn } from './training';
import { checkInsIn, healthIn, readinessIn } from './wellness';

export const createSqlRepository = (database: Database): Repository => ({
  profile: profileIn(database),
  entitlement: entitlementIn(database),
  sessions: sessionsIn(database),
  tests: testsIn(database),
  athletes: athletesIn(database),
  checkIns: checkInsIn(database),
  health: healthIn(database),
  readiness: readinessIn(database),
  archive: archiveIn(database),
});
