import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionType, SpeedEntry, StrengthSet } from '@/shared/domain/session.types';

import { isUsableFix } from '../domain/gps/fixFilter';
import type { Fix } from '../domain/gps/gps.types';
import type { Recording } from '../domain/recording';
import { changeLength, IDLE_CLOCK, stopClock, toggleClock, type RoundClock } from '../domain/roundClock';
import { createRunTracker, NO_PROGRESS, type RunProgress } from '../domain/runTracker';
import { withSpeed } from '../domain/treadmill';

/** Times are ms from the start of the session. */
export interface WorkoutState {
  /** When Finish was tapped. Null while the session runs. */
  finishedMs: number | null;
  clock: RoundClock;
  speedEntries: SpeedEntry[];
  strengthSets: StrengthSet[];
  run: RunProgress;
  /** When the last fix good enough to use arrived. */
  lastFixMs: number | null;
}

/** One session from Start until it is saved or discarded. It lives only in memory. */
export interface Workout {
  type: SessionType;
  store: StoreApi<WorkoutState>;
  /** The session's time at an instant of the wall clock. It stands still once finished. */
  elapsedMs(now: number): number;
  toggleRound(lengthSec: number | null): void;
  setRoundLength(lengthSec: number | null): void;
  setSpeed(kmh: number): void;
  setSets(sets: StrengthSet[]): void;
  addFix(fix: Omit<Fix, 't'>): void;
  finish(): void;
  /** Takes back a Finish that was tapped by mistake. */
  resume(): void;
  recording(): Recording;
}

/** What is known at Start. `hrSamples` is the array that the heart-rate recorder goes on filling. */
type Opening = Omit<Recording, 'durationMs'>;

/** `readNow` is the wall clock, because a phone's monotonic one stops while it sleeps. */
export function createWorkout(opening: Opening, readNow: () => number): Workout {
  // The route grows with the session, so it stays out of the state that is copied on every change.
  const tracker = createRunTracker();
  const store = createStore<WorkoutState>(() => ({
    finishedMs: null,
    clock: IDLE_CLOCK,
    speedEntries: [],
    strengthSets: [],
    run: NO_PROGRESS,
    lastFixMs: null,
  }));

  let latestMs = 0;
  // A device clock that is set back must not put events out of order.
  const elapsedMs = (now: number): number =>
    store.getState().finishedMs ?? Math.max(latestMs, now - opening.startedAt);

  function whileRunning(change: (state: WorkoutState, t: number) => Partial<WorkoutState>): void {
    if (store.getState().finishedMs !== null) return;
    latestMs = elapsedMs(readNow());
    store.setState((state) => change(state, latestMs));
  }

  return {
    type: opening.type,
    store,
    elapsedMs,
    toggleRound: (lengthSec) => whileRunning(({ clock }, t) => ({ clock: toggleClock(clock, t, lengthSec) })),
    setRoundLength: (lengthSec) =>
      whileRunning(({ clock }, t) => ({ clock: changeLength(clock, t, lengthSec) })),
    setSpeed: (kmh) => whileRunning((state, t) => ({ speedEntries: withSpeed(state.speedEntries, t, kmh) })),
    setSets: (strengthSets) => whileRunning(() => ({ strengthSets })),
    addFix: (position) =>
      whileRunning((state, t) => {
        const fix = { ...position, t };
        tracker.push(fix);
        return isUsableFix(fix) ? { run: tracker.progress(), lastFixMs: t } : state;
      }),
    finish: () => whileRunning(({ clock }, t) => ({ finishedMs: t, clock: stopClock(clock, t) })),
    resume: () => store.setState({ finishedMs: null }),
    recording() {
      const { clock, speedEntries, strengthSets } = store.getState();
      return {
        ...opening,
        durationMs: elapsedMs(readNow()),
        route: tracker.route(),
        rounds: clock.done,
        speedEntries,
        strengthSets,
      };
    },
  };
}
