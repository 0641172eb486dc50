import type { Dated } from './day';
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

export const LOAD_SOURCES = ['trimp', 'rpe'] as const;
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
}

/** The treadmill's speed from `t` until the next entry. */
export interface SpeedEntry {
  t: number;
  kmh: number;
}

export interface StrengthSet {
  exercise: string;
  reps: number;
  kg: number;
}

/** What lists load: a session without its samples and route. */
export interface SessionSummary extends Dated {
  id: string;
  type: SessionType;
  endedAt: number;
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

export interface Session extends SessionSummary {
  physiology: Physiology;
  hrSamples: HrSample[];
  /** Already filtered. `distanceM` is the distance along it, unless that was typed or is a watch's own. */
  route: RoutePoint[];
  /** In order. */
  routeBreaks: RouteBreak[];
  roundSpans: Round[];
  speedEntries: SpeedEntry[];
  strengthSets: StrengthSet[];
}
