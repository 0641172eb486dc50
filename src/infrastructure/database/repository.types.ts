import type { DayKey } from '@/shared/domain/day';
import type { KickTest, KickTestSummary } from '@/shared/domain/kickTest.types';
import type { Athlete, Entitlement, Profile } from '@/shared/domain/person.types';
import type { Session, SessionSummary, SessionType, StrengthSet } from '@/shared/domain/session.types';
import type {
  CheckIn,
  DailyMetric,
  HealthDay,
  ImportedWorkout,
  RestingBaseline,
  Schedule,
} from '@/shared/domain/wellness.types';
import type { PackedSession, PackedTest } from './records/packing';

/** Both ends are included. */
export interface DayRange {
  from?: DayKey;
  to?: DayKey;
}

export interface ListQuery extends DayRange {
  /** Only records that started at or before this instant. */
  until?: number;
  limit?: number;
}

export interface AthleteOverview extends Athlete {
  testCount: number;
  lastTestDay: DayKey | null;
}

/** Everything that readiness is calculated from, oldest first. No Club test is in it. */
export interface ReadinessInputs {
  sessions: Pick<SessionSummary, 'day' | 'startedAt' | 'endedAt' | 'load'>[];
  ownerTests: Pick<KickTestSummary, 'day' | 'load'>[];
  checkIns: CheckIn[];
  healthDays: HealthDay[];
  importedWorkouts: ImportedWorkout[];
}

export interface DerivedReadiness {
  days: DailyMetric[];
  baseline: RestingBaseline;
  schedule: Schedule | null;
}

/** The kinds of record that a backup holds. Premium and whatever can be recalculated are not among them. */
export interface ArchiveRecords {
  profile: Profile;
  athletes: Athlete;
  sessions: PackedSession;
  tests: PackedTest;
  /** The tests that were chosen as their subject's baseline. */
  baselines: { testId: string };
  checkIns: CheckIn;
  healthDays: HealthDay;
  importedWorkouts: ImportedWorkout;
}

export type RecordKind = keyof ArchiveRecords;
export type Archive = { [Kind in RecordKind]: ArchiveRecords[Kind][] };
export type RecordCounts = Record<RecordKind, number>;

/** A record comes after those that it refers to. */
export const RECORD_KINDS = [
  'profile',
  'athletes',
  'sessions',
  'tests',
  'baselines',
  'checkIns',
  'healthDays',
  'importedWorkouts',
] as const satisfies RecordKind[];

export interface Usage {
  counts: RecordCounts;
  bytes: number;
}

export interface BackupState {
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
}

/** Each write is atomic, and saving the same id twice leaves one record. Lists are newest first. */
export interface Repository {
  profile: {
    get(): Promise<Profile | null>;
    save(profile: Profile): Promise<void>;
  };
  entitlement: {
    get(): Promise<Entitlement | null>;
    save(entitlement: Entitlement | null): Promise<void>;
  };
  sessions: {
    list(query?: ListQuery & { type?: SessionType }): Promise<SessionSummary[]>;
    get(id: string): Promise<Session | null>;
    /** Also queues the session for the health store, unless it is marked as exported. */
    save(session: Session): Promise<void>;
    setNotes(id: string, notes: string | null): Promise<void>;
    remove(id: string): Promise<void>;
    /** The sets of strength sessions, one list a session. */
    strengthSets(query?: ListQuery): Promise<{ sessionId: string; sets: StrengthSet[] }[]>;
  };
  /** An `athleteId` of null means the owner. */
  tests: {
    list(athleteId: string | null, query?: ListQuery): Promise<KickTestSummary[]>;
    get(id: string): Promise<KickTest | null>;
    save(test: KickTest): Promise<void>;
    setNotes(id: string, notes: string | null): Promise<void>;
    remove(id: string): Promise<void>;
    /** The test that was chosen, else the subject's earliest unflagged one. */
    baseline(athleteId: string | null): Promise<KickTestSummary | null>;
    /** Rejects a flagged test. */
    chooseBaseline(testId: string): Promise<void>;
  };
  athletes: {
    list(): Promise<AthleteOverview[]>;
    get(id: string): Promise<Athlete | null>;
    save(athlete: Athlete): Promise<void>;
    /** Takes the athlete's tests with it. */
    remove(id: string): Promise<void>;
  };
  checkIns: {
    get(day: DayKey): Promise<CheckIn | null>;
    save(checkIn: CheckIn): Promise<void>;
    remove(day: DayKey): Promise<void>;
  };
  health: {
    /**
     * Stores one sync. A null never erases a stored reading and `excluded` is kept, because a refused read
     * looks like an empty one. Stored workouts inside `replaceWorkouts` that are not in `workouts` are removed.
     */
    merge(sync: {
      days: HealthDay[];
      workouts: ImportedWorkout[];
      replaceWorkouts?: DayRange;
    }): Promise<void>;
    setExcluded(workoutId: string, excluded: boolean): Promise<void>;
    pendingExports(): Promise<SessionSummary[]>;
    markExported(sessionId: string): Promise<void>;
  };
  readiness: {
    /** A range narrows all but the owner's tests, the last of which sets the schedule however old it is. */
    inputs(range?: DayRange): Promise<ReadinessInputs>;
    /** Days are oldest first. */
    stored(range?: DayRange): Promise<DerivedReadiness>;
    /** Makes what is stored equal to this, writing only the days that differ. */
    store(derived: DerivedReadiness): Promise<void>;
  };
  archive: {
    usage(): Promise<Usage>;
    /** Hands over every record in small batches, in the order of `RECORD_KINDS`, with no write in between. */
    read(
      take: (kind: RecordKind, batch: ArchiveRecords[RecordKind][]) => void | Promise<void>,
    ): Promise<void>;
    /**
     * Adds the records that are not here yet, all or none, and counts them. Nothing stored is changed.
     * The records must have passed `RECORD_SCHEMAS`.
     */
    merge(archive: Archive, onBatch?: (kind: RecordKind, records: number) => void): Promise<RecordCounts>;
    backupState(): Promise<BackupState>;
    setBackupState(change: Partial<BackupState>): Promise<void>;
    /** Sessions and tests, Club's too, that started after an instant: how many, and when the first did. */
    activitySince(instant: number): Promise<{ count: number; firstAt: number | null }>;
    /** Leaves an empty database. */
    wipe(): Promise<void>;
  };
}
