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
    inputs(): Promise<ReadinessInputs>;
    stored(): Promise<DerivedReadiness>;
    /** Makes what is stored equal to this, writing only the days that differ. */
    store(derived: DerivedReadiness): Promise<void>;
  };
}
