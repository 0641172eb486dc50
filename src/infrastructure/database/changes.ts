import type { DayKey } from '@/shared/domain/day';

/** What a write can change, and a read can depend on. */
export const TOPICS = [
  'profile',
  'entitlement',
  'athletes',
  'sessions',
  'tests',
  /** When and how hard the owner trained. A note or a Club test leaves it alone. */
  'loads',
  'checkIns',
  'healthDays',
  'importedWorkouts',
  'competitions',
  /** The sessions that wait for the health store. */
  'exports',
  'drafts',
  'backupState',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Sorts before every day. */
export const EVER: DayKey = '';

export interface Change {
  topics: readonly Topic[];
  /** No earlier day was touched. */
  from: DayKey;
}

/** How a write says what it changed. Listeners hear of it once the write is committed. */
export type Announce = (topics: readonly Topic[], ...days: DayKey[]) => void;

export const changeOf = (topics: readonly Topic[], ...days: DayKey[]): Change => ({
  topics,
  from: [...days].sort()[0] ?? EVER,
});
