/** Every time in this file is ms from the start of set 1, so the countdown is negative. */
export const COUNTDOWN_MS = 5000;
export const SET_MS = 45_000;
export const REST_MS = 30_000;
/** With the athlete out of sight for this long in a set, coaching pauses and the set is flagged. */
export const LOST_AFTER_MS = 3000;

export const SETS = [0, 1, 2] as const;
export type SetIndex = (typeof SETS)[number];
export type PerSet<T> = [T, T, T];
export const LAST_SET = 2;

export const perSet = <T>(valueOf: (set: SetIndex) => T): PerSet<T> => [valueOf(0), valueOf(1), valueOf(2)];

export const setStart = (set: SetIndex): number => set * (SET_MS + REST_MS);
export const setEnd = (set: SetIndex): number => setStart(set) + SET_MS;
export const TEST_MS = setEnd(LAST_SET) + REST_MS;

export interface Step {
  kind: 'countdown' | 'set' | 'rest';
  /** A rest belongs to the set before it. */
  set: SetIndex;
  start: number;
  end: number;
}

export const STEPS: readonly Step[] = [
  { kind: 'countdown', set: 0, start: -COUNTDOWN_MS, end: 0 },
  ...SETS.flatMap((set): Step[] => [
    { kind: 'set', set, start: setStart(set), end: setEnd(set) },
    { kind: 'rest', set, start: setEnd(set), end: setEnd(set) + REST_MS },
  ]),
];

/** The step follows from the time alone, so nothing can skip, pause or stretch one. Null once the test is over. */
export const stepAt = (t: number): Step | null => STEPS.find((step) => t < step.end) ?? null;

export const isInSet = (t: number, set: SetIndex): boolean => t >= setStart(set) && t < setEnd(set);
