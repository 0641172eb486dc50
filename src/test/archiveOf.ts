import type { Archive } from '../infrastructure/database/records';
import { packTest } from '../infrastructure/database/records/kickTest';
import { packSession } from '../infrastructure/database/records/session';
import type { KickTest } from '../shared/domain/kickTest.types';
import type { Profile } from '../shared/domain/person.types';
import type { Session } from '../shared/domain/session.types';
import { aProfile } from './records';

/** Sessions and tests may be generated one at a time, so that years of samples are never all in memory. */
export interface Records extends Partial<Omit<Archive, 'profile' | 'sessions' | 'tests'>> {
  profile?: Partial<Profile>;
  sessions?: Iterable<Session>;
  tests?: Iterable<KickTest>;
}

export const archiveOf = ({ profile, sessions = [], tests = [], ...rest }: Records): Archive => ({
  athletes: [],
  baselines: [],
  checkIns: [],
  healthDays: [],
  importedWorkouts: [],
  competitions: [],
  ...rest,
  profile: [aProfile(profile)],
  sessions: Array.from(sessions, packSession),
  tests: Array.from(tests, packTest),
});
