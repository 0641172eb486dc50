import { sum } from './numbers';
import type { Round } from './session.types';

export const roundMs = ({ start, end, pausedMs = 0 }: Round): number => end - start - pausedMs;

export const workMs = (rounds: readonly Round[]): number => sum(rounds.map(roundMs));

/** The rounds that had begun by `endMs`, the last of them cut there. */
export const roundsUntil = (rounds: readonly Round[], endMs: number): Round[] =>
  rounds.flatMap((round) => {
    if (round.end <= endMs) return round;
    const { start } = round;
    return start < endMs ? { start, end: start + Math.min(roundMs(round), endMs - start) } : [];
  });
