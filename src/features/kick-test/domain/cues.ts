import type { Protocol } from '@/shared/domain/protocol';

import { stepsOf, testMs, type Step } from './timetable';

/** Signals start and stop the athlete, and always sound. */
type Signal = 'getReady' | 'three' | 'two' | 'one' | 'go' | 'stop' | 'stopLast' | 'stopDone' | 'done';
/** Coaching is silent while the athlete is out of sight. */
const COACHING = ['thirtyLeft', 'fifteenLeft', 'fiveLeft', 'backToMark', 'keepStill'] as const;
export type Cue = Signal | (typeof COACHING)[number] | 'stepIntoFrame';

/** A cue later than this would mislead, as after a stall of the app. */
const STALE_AFTER_MS = 1000;

type Timed = [at: number, cue: Cue];

/** Coaching comes no sooner than this after a step's own signal, which it would cut off. */
const QUIET_START_MS = 5000;

function cuesIn({ kind, set, start, end }: Step, protocol: Protocol): Timed[] {
  const last = set === protocol.sets - 1;
  const before = (...cues: Timed[]): Timed[] =>
    cues.flatMap(([ms, cue]): Timed[] => (end - ms >= start + QUIET_START_MS ? [[end - ms, cue]] : []));
  if (kind === 'countdown') return [[start, 'getReady']];
  if (kind === 'rest')
    return [[start, last ? 'stopLast' : 'stop'], ...before([10_000, last ? 'keepStill' : 'backToMark'])];
  return [
    [start - 3000, 'three'],
    [start - 2000, 'two'],
    [start - 1000, 'one'],
    [start, 'go'],
    ...before([30_000, 'thirtyLeft'], [15_000, 'fifteenLeft'], [5000, 'fiveLeft']),
  ];
}

export const isCoaching = (cue: Cue): boolean => COACHING.some((coaching) => coaching === cue);

/** Returns the cue that fell due after `from` and by `to`, unless it is already stale. */
export function createCueSheet(protocol: Protocol): (from: number, to: number) => Cue | null {
  const cues: Timed[] = [
    ...stepsOf(protocol).flatMap((step) => cuesIn(step, protocol)),
    [testMs(protocol), protocol.recoveryMs ? 'done' : 'stopDone'],
  ];
  return (from, to) => {
    const since = Math.max(from, to - STALE_AFTER_MS);
    return cues.find(([at]) => at > since && at <= to)?.[1] ?? null;
  };
}
