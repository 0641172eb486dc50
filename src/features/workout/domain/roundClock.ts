import { sum } from '@/shared/domain/numbers';
import type { Round } from '@/shared/domain/session.types';

/** Kyorugi's running clock. It holds only instants, in ms of the session, so no tick can be missed. */
export interface RoundClock {
  done: Round[];
  /** The round under way. It stops by itself at `limit`. */
  open: { start: number; limit: number | null } | null;
}

export interface RoundReading {
  running: boolean;
  /** The round under way counts. */
  rounds: number;
  workMs: number;
  /** From the end of the first round on. */
  restMs: number;
  /** Of the round or rest under way. */
  phaseMs: number;
  leftMs: number | null;
}

export type RoundCue = 'warning' | 'time';

export const IDLE_CLOCK: RoundClock = { done: [], open: null };

const WARNING_MS = 10_000;
/** A cue later than this would mislead, so it is left out. */
const LATE_MS = 1500;

export const workMs = (rounds: readonly Round[]): number => sum(rounds.map(({ start, end }) => end - start));

const isRunning = ({ open }: RoundClock, t: number): boolean => open !== null && t < (open.limit ?? Infinity);

export function stopClock(clock: RoundClock, t: number): RoundClock {
  if (!clock.open) return clock;
  const { start, limit } = clock.open;
  return { done: [...clock.done, { start, end: Math.max(start, Math.min(t, limit ?? t)) }], open: null };
}

export function toggleClock(clock: RoundClock, t: number, lengthSec: number | null): RoundClock {
  const stopped = stopClock(clock, t);
  if (isRunning(clock, t)) return stopped;
  return { ...stopped, open: { start: t, limit: lengthSec && t + lengthSec * 1000 } };
}

/** A new length never cuts short work that was already done. */
export function changeLength(clock: RoundClock, t: number, lengthSec: number | null): RoundClock {
  if (!clock.open || !isRunning(clock, t)) return clock;
  const { start } = clock.open;
  const limit = lengthSec && start + lengthSec * 1000;
  return { ...clock, open: { start, limit: limit && limit > t ? limit : null } };
}

export function readClock(clock: RoundClock, t: number): RoundReading {
  const { done } = stopClock(clock, t);
  const last = done.at(-1);
  if (!last) return { running: false, rounds: 0, workMs: 0, restMs: 0, phaseMs: 0, leftMs: null };

  const running = isRunning(clock, t);
  const now = Math.max(t, last.end);
  const limit = running ? clock.open?.limit : null;
  const work = workMs(done);
  return {
    running,
    rounds: done.length,
    workMs: work,
    restMs: now - done[0].start - work,
    phaseMs: now - (running ? last.start : last.end),
    leftMs: limit ? limit - now : null,
  };
}

/** The cue that fell due between two ticks, unless the second came too late for it. */
export function cueBetween({ open }: RoundClock, from: number, to: number): RoundCue | null {
  if (!open?.limit) return null;
  const isDue = (at: number): boolean => at > from && at <= to && to - at <= LATE_MS;
  if (isDue(open.limit)) return 'time';
  return open.limit - open.start >= 2 * WARNING_MS && isDue(open.limit - WARNING_MS) ? 'warning' : null;
}
