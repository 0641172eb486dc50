import type { RoundReading } from './roundClock';

const WARNING_MS = 10_000;
/** A bell later than this would mislead, so it is left out. */
const LATE_MS = 1500;

/** The bell that fell due between two readings of a timed clock. */
export function bellBetween(from: RoundReading, to: RoundReading): 'start' | 'warning' | 'end' | null {
  if (to.lastRound === null) return null;
  const isFresh = to.phaseMs <= LATE_MS;
  if (to.phase === 'rest')
    return isFresh && from.phase === 'work' && from.rounds === to.rounds ? 'end' : null;
  if (to.phase !== 'work' || to.leftMs === null) return null;
  if (to.rounds > from.rounds) return isFresh ? 'start' : null;
  const hasCrossed = (from.leftMs ?? 0) > WARNING_MS && to.leftMs <= WARNING_MS;
  return hasCrossed && WARNING_MS - to.leftMs <= LATE_MS ? 'warning' : null;
}

export const hasJustPassed = (at: number | null, from: number, to: number): boolean =>
  at !== null && at > from && at <= to && to - at <= LATE_MS;
