import { COUNTDOWN_MS, LAST_SET, REST_MS, setEnd, SETS, setStart, TEST_MS } from './protocol';

/** Signals start and stop the athlete, and always sound. */
type Signal = 'getReady' | 'three' | 'two' | 'one' | 'go' | 'stop' | 'stopLast' | 'done';
/** Coaching is silent while the athlete is out of sight. */
const COACHING = ['thirtyLeft', 'fifteenLeft', 'fiveLeft', 'backToMark', 'keepStill'] as const;
export type Cue = Signal | (typeof COACHING)[number] | 'stepIntoFrame';

/** A cue later than this would mislead, as after a stall of the app. */
const STALE_AFTER_MS = 1000;

const TIMETABLE: readonly (readonly [number, Cue])[] = [
  [-COUNTDOWN_MS, 'getReady'],
  ...SETS.flatMap((set): [number, Cue][] => {
    const [start, end] = [setStart(set), setEnd(set)];
    const last = set === LAST_SET;
    return [
      [start - 3000, 'three'],
      [start - 2000, 'two'],
      [start - 1000, 'one'],
      [start, 'go'],
      [end - 30_000, 'thirtyLeft'],
      [end - 15_000, 'fifteenLeft'],
      [end - 5000, 'fiveLeft'],
      [end, last ? 'stopLast' : 'stop'],
      [end + REST_MS - 10_000, last ? 'keepStill' : 'backToMark'],
    ];
  }),
  [TEST_MS, 'done'],
];

export const isCoaching = (cue: Cue): boolean => COACHING.some((coaching) => coaching === cue);

/** The cue that fell due after `from` and by `to`, unless it is already stale. */
export function cueDue(from: number, to: number): Cue | null {
  const since = Math.max(from, to - STALE_AFTER_MS);
  return TIMETABLE.find(([at]) => at > since && at <= to)?.[1] ?? null;
}
