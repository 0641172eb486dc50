import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveRun } from '@/features/run';
import type { SessionType, StrengthSet } from '@/shared/domain/session.types';

import type { Recording } from '../domain/recording';
import { changeLength, IDLE_CLOCK, stopClock, toggleClock, type RoundClock } from '../domain/roundClock';

/** Times are ms from the start of the session. */
export interface WorkoutState {
  /** When Finish was tapped. Null while the session runs. */
  finishedMs: number | null;
  clock: RoundClock;
  strengthSets: StrengthSet[];
}

/** One session from Start until it is saved or discarded. It lives only in memory. */
export interface Workout {
  type: SessionType;
  store: StoreApi<WorkoutState>;
  /** Null unless the session is a run. */
  run: LiveRun | null;
  /** The session's time at an instant of the wall clock. It stands still once finished. */
  elapsedMs(now: number): number;
  toggleRound(lengthSec: number | null): void;
  setRoundLength(lengthSec: number | null): void;
  setSets(sets: StrengthSet[]): void;
  finish(): void;
  /** Takes back a Finish that was tapped by mistake. */
  resume(): void;
  recording(): Recording;
}

/** What is known at Start. `hrSamples` is the array that the heart-rate recorder goes on filling. */
type Opening = Omit<Recording, 'durationMs'>;

/** `readNow` is the wall clock, because a phone's monotonic one stops while it sleeps. */
export function createWorkout(
  opening: Opening,
  readNow: () => number,
  openRun?: (elapsedMs: () => number) => LiveRun,
): Workout {
  const store = createStore<WorkoutState>(() => ({
    finishedMs: null,
    clock: IDLE_CLOCK,
    strengthSets: [],
  }));

  let latestMs = 0;
  // A device clock that is set back must not put events out of order.
  const elapsedMs = (now: number): number =>
    store.getState().finishedMs ?? Math.max(latestMs, now - opening.startedAt);

  const run = openRun?.(() => elapsedMs(readNow())) ?? null;

  function whileRunning(change: (state: WorkoutState, t: number) => Partial<WorkoutState>): void {
    if (store.getState().finishedMs !== null) return;
    latestMs = elapsedMs(readNow());
    store.setState((state) => change(state, latestMs));
  }

  return {
    type: opening.type,
    store,
    run,
    elapsedMs,
    toggleRound: (lengthSec) => whileRunning(({ clock }, t) => ({ clock: toggleClock(clock, t, lengthSec) })),
    setRoundLength: (lengthSec) =>
      whileRunning(({ clock }, t) => ({ clock: changeLength(clock, t, lengthSec) })),
    setSets: (strengthSets) => whileRunning(() => ({ strengthSets })),
    finish: () => whileRunning(({ clock }, t) => ({ finishedMs: t, clock: stopClock(clock, t) })),
    resume: () => store.setState({ finishedMs: null }),
    recording() {
      const { clock, strengthSets } = store.getState();
      return {
        ...opening,
        durationMs: elapsedMs(readNow()),
        ...run?.recording(),
        rounds: clock.done,
        strengthSets,
      };
    },
  };
}
