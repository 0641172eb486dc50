import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveRun } from '@/features/run';
import type { Dated } from '@/shared/domain/day';
import type { HrSample, HrSource } from '@/shared/domain/heartRate.types';
import type { Practice, SessionType, StrengthSet } from '@/shared/domain/session.types';

import type { Recording } from '../domain/recording';
import {
  idleClock,
  stopClock,
  type ClockAction,
  type RoundClock,
  type RoundPlan,
} from '../domain/roundClock';

/** Times are ms from the start of the session. */
export interface WorkoutState {
  /** When Finish was tapped. Null while the session runs. */
  finishedMs: number | null;
  clock: RoundClock;
  strengthSets: StrengthSet[];
  /** When the rest after a set ends. */
  restUntil: number | null;
  practice: Practice[];
}

/** What listens to the athlete during one session. */
export interface Sensors {
  hrSource: HrSource;
  /** The recorder goes on filling it. */
  hrSamples: readonly HrSample[];
  /** Null unless the session is a run. */
  run: LiveRun | null;
  stop(): void;
}

export interface Opening extends Dated {
  id: string;
  type: SessionType;
  plan: RoundPlan | null;
}

/** One session, or one part of a class, while it lives only in memory. */
export interface Workout extends Pick<Opening, 'id' | 'type'> {
  store: StoreApi<WorkoutState>;
  sensors: Sensors;
  /** It stands still once finished. */
  elapsedMs(): number;
  changeClock(action: ClockAction): void;
  setSets(sets: StrengthSet[]): void;
  /** Null ends the rest. */
  startRest(seconds: number | null): void;
  setPractice(practice: Practice[]): void;
  finish(): void;
  /** Takes back a Finish that was tapped by mistake. */
  resume(): void;
  recording(): Recording;
}

export function createWorkout(
  { plan, ...opening }: Opening,
  readMs: () => number,
  openSensors: (elapsedMs: () => number) => Sensors,
): Workout {
  const store = createStore<WorkoutState>(() => ({
    finishedMs: null,
    clock: idleClock(plan),
    strengthSets: [],
    restUntil: null,
    practice: [],
  }));
  const elapsedMs = (): number => store.getState().finishedMs ?? readMs();
  const sensors = openSensors(readMs);

  function whileRunning(change: (state: WorkoutState, t: number) => Partial<WorkoutState>): void {
    if (store.getState().finishedMs === null) store.setState((state) => change(state, readMs()));
  }

  return {
    id: opening.id,
    type: opening.type,
    store,
    sensors,
    elapsedMs,
    changeClock: (action) => whileRunning(({ clock }, t) => ({ clock: action(clock, t) })),
    setSets: (strengthSets) => whileRunning(() => ({ strengthSets })),
    startRest: (seconds) => whileRunning((_, t) => ({ restUntil: seconds && t + seconds * 1000 })),
    setPractice: (practice) => whileRunning(() => ({ practice })),
    finish() {
      // A run holds its last fixes back until it stops.
      sensors.run?.setActive(false);
      whileRunning(({ clock }, t) => ({ finishedMs: t, clock: stopClock(clock, t), restUntil: null }));
    },
    resume: () => store.setState({ finishedMs: null }),
    recording() {
      const { clock, strengthSets, practice } = store.getState();
      const durationMs = elapsedMs();
      return {
        ...opening,
        durationMs,
        hrSource: sensors.hrSource,
        hrSamples: sensors.hrSamples.filter(({ t }) => t <= durationMs),
        ...sensors.run?.recording(),
        roundSpans: clock.done,
        strengthSets,
        practice,
      };
    },
  };
}
