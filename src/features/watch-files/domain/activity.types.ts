import type { HrSample } from '@/shared/domain/heartRate.types';
import type { RoutePoint, SessionType } from '@/shared/domain/session.types';

export interface Span {
  start: number;
  end: number;
}

/** One reading of a watch. Whatever it lacks is missing or NaN. */
export interface Trackpoint {
  at: number;
  utcOffsetMin?: number;
  lat?: number;
  lon?: number;
  bpm?: number;
  /** From the start of the activity. */
  metres?: number;
}

/** What a file says of one activity, unchecked. Times are epoch ms, and a total that it lacks is missing, 0 or NaN. */
export interface StatedActivity {
  /** The file's own words for the sport, widest first. */
  sport: string[];
  startedAt?: number;
  utcOffsetMin?: number;
  elapsedMs?: number;
  /** The time for which the watch's timer ran. */
  timerMs?: number;
  distanceM?: number;
  /** Missing where the format does not mark them. */
  pauses?: Span[];
  points: Trackpoint[];
}

/** An activity that can be believed. Its series and pauses are in ms from its start. */
export interface Activity {
  startedAt: number;
  /** Null where the file does not say. */
  utcOffsetMin: number | null;
  durationMs: number;
  timerMs: number;
  /** Null where the user must choose. */
  type: SessionType | null;
  /** The file's own word for the sport, or empty. */
  sport: string;
  distanceM: number | null;
  pauses: Span[];
  fixes: RoutePoint[];
  hrSamples: HrSample[];
}

export type FileFault = 'empty' | 'tooLarge' | 'damaged' | 'otherKind' | 'noActivity' | 'noDate' | 'tooLong';

export class FileError extends Error {
  constructor(
    readonly fault: FileFault,
    cause?: unknown,
  ) {
    super(fault, { cause });
  }
}
