import type { Protocol } from '@/shared/domain/protocol';

/** From the signal to the top of the first kick. */
const FIRST_KICK_MS = 500;
/** A kick after this long a pause may open a set. */
const PAUSE_MS = 3000;
/** A rest this far from the protocol's, as a share of it, makes it another test. */
const REST_SLACK = 0.25;

export const kicksWithin = (tops: readonly number[], start: number, { setMs }: Protocol): number =>
  tops.filter((t) => t >= start && t < start + setMs).length;

/** Up to `sets` starts that do not overlap, and hold the most kicks between them. Of equals, the earliest. */
function fullest(
  starts: readonly number[],
  tops: readonly number[],
  sets: number,
  protocol: Protocol,
): number[] {
  const held = starts.map((start) => kicksWithin(tops, start, protocol));
  const none = { kicks: 0, starts: [] as number[] };
  // For each start, the best choice among it and the later ones, with one more set in each round.
  let best = starts.map(() => none);
  for (let round = 0; round < sets; round++) {
    const fewer = best;
    best = [];
    for (let i = starts.length - 1; i >= 0; i--) {
      const rest = fewer[starts.findIndex((start) => start >= starts[i] + protocol.setMs)] ?? none;
      const later = best[i + 1] ?? none;
      const kicks = held[i] + rest.kicks;
      best[i] = kicks >= later.kicks ? { kicks, starts: [starts[i], ...rest.starts] } : later;
    }
  }
  return best[0]?.starts ?? [];
}

/**
 * Where each of a clip's sets most likely starts, from the tops of its kicks in time order. A set that shows no
 * kicks goes where the protocol would put it.
 */
export function proposeStarts(tops: readonly number[], sets: number, protocol: Protocol): number[] {
  const openers = tops.filter((t, i) => i === 0 || t - tops[i - 1] >= PAUSE_MS);
  const startsAt = (kicks: readonly number[]) => kicks.map((t) => Math.max(0, t - FIRST_KICK_MS));
  const afterPauses = fullest(startsAt(openers), tops, sets, protocol);
  // A clip with its rests cut out has no pauses.
  const anywhere = afterPauses.length < sets ? fullest(startsAt(tops), tops, sets, protocol) : [];
  const starts = anywhere.length === sets ? anywhere : afterPauses;
  while (starts.length < sets)
    starts.push(starts.length ? starts[starts.length - 1] + protocol.setMs + protocol.restMs : 0);
  return starts;
}

export interface SetStart {
  /** The clip's position among those chosen. */
  clip: number;
  at: number;
}

export interface StartProblem {
  kind: 'overlap' | 'cutShort' | 'oddRest';
  ms: number;
}

/** An overlap must be mended. The others are worth a look. */
export function startProblem(
  { clip, at }: SetStart,
  before: SetStart | undefined,
  clipMs: number,
  { setMs, restMs }: Protocol,
): StartProblem | null {
  const rest = before?.clip === clip ? at - before.at - setMs : restMs;
  if (rest < 0) return { kind: 'overlap', ms: -rest };
  if (at + setMs > clipMs + FIRST_KICK_MS)
    return { kind: 'cutShort', ms: Math.min(setMs, at + setMs - clipMs) };
  return Math.abs(rest - restMs) > REST_SLACK * restMs ? { kind: 'oddRest', ms: rest } : null;
}
