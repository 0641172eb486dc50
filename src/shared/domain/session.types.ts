import type { Dated, DayKey } from './day';
import type { HrSample, HrSource, Physiology, ZoneSeconds } from './heartRate.types';

export const SESSION_TYPES = [
  'kyorugi',
  'poomsae',
  'kibon',
  'strength',
  'run_outdoor',
  'run_treadmill',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

/** `mixed` is TRIMP plus the effort load of the minutes without a pulse. */
export const LOAD_SOURCES = ['trimp', 'rpe', 'mixed'] as const;
export type LoadSource = (typeof LOAD_SOURCES)[number];

/** Every `t`, `start` and `end` below is whole ms from the start of the session. */
export interface RoutePoint {
  t: number;
  lat: number;
  lon: number;
}

/** A stretch that the route does not measure: the athlete paused, GPS was lost, or it was covered in a vehicle. */
export const BREAK_CAUSES = ['pause', 'lost', 'ride'] as const;
export interface RouteBreak {
  start: number;
  end: number;
  cause: (typeof BREAK_CAUSES)[number];
}

export interface Round {
  start: number;
  end: number;
  /** How long its clock was stopped, as for a referee's break. */
  pausedMs?: number;
}

/** Rounds that were not on the clock, and so have no place in the session's time. */
export interface TypedRounds {
  count: number;
  workSec: number | null;
}

/** The treadmill's speed from `t` until the next entry. */
export interface SpeedEntry {
  t: number;
  kmh: number;
}

export interface StrengthSet {
  exercise: string;
  /** 1 for a hold. */
  reps: number;
  /** Negative for assistance. */
  kg: number;
  holdSec?: number;
  /** The load is added to the body's own weight, or taken from it. */
  bodyweight?: boolean;
}

export interface Practice {
  /** A key of the syllabus, or the athlete's own words. */
  item: string;
  repeats: number;
}

/** What lists load: a session without its samples and route. */
export interface SessionSummary extends Dated {
  id: string;
  type: SessionType;
  endedAt: number;
  /** False for a session that was entered with a day alone. Its `startedAt` only orders it. */
  hasStartTime: boolean;
  /** Shared by the parts of one class. */
  classId: string | null;
  /** The day on which its own day was typed in. Null for one that was recorded. */
  enteredOn: DayKey | null;
  practice: Practice[];
  /** The running clock in kyorugi, and the moving time in a run. */
  activeSec: number;
  rounds: number | null;
  distanceM: number | null;
  volumeKg: number | null;
  /** Null for an imported session that has not been rated. */
  rpe: number | null;
  notes: string | null;
  hrSource: HrSource | 'file';
  avgBpm: number | null;
  peakBpm: number | null;
  zoneSec: ZoneSeconds;
  trimp: number | null;
  kcal: number | null;
  load: number;
  loadSource: LoadSource;
  healthExported: boolean;
}

/** May reach past the session's end, or be of a type that it once had. See `countedPart`. */
export interface SessionDetails {
  hrSamples: HrSample[];
  /** Already filtered. `distanceM` is the distance along it, unless that was typed or is a watch's own. */
  route: RoutePoint[];
  /** In order. */
  routeBreaks: RouteBreak[];
  roundSpans: Round[];
  typedRounds: TypedRounds | null;
  speedEntries: SpeedEntry[];
  strengthSets: StrengthSet[];
}

export interface Session extends SessionSummary, SessionDetails {
  physiology: Physiology;
}
