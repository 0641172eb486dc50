import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUsableFix } from '@/shared/domain/gps/fixFilter';
import { createRunTracker, NO_PROGRESS, type RunProgress } from '@/shared/domain/gps/runTracker';
import type { RunRecording } from '@/shared/domain/runLegs';
import type { SpeedEntry } from '@/shared/domain/session.types';

import { createFixClock } from '../domain/fixClock';
import { withSpeed } from '../domain/treadmill';
import type { LocationAccess, Position } from '../native/location.types';

/** Times are ms from the start of the session. */
export interface RunState {
  progress: RunProgress;
  /** When the last fix good enough to use was taken. */
  lastFixMs: number | null;
  access: LocationAccess;
  isPaused: boolean;
  speedEntries: SpeedEntry[];
}

export interface RunRecorder {
  store: StoreApi<RunState>;
  /** The session's time. */
  elapsedMs(): number;
  addPositions(batch: Position[]): void;
  setPaused(isPaused: boolean): void;
  /** Finish halts the route, whether or not it is paused. */
  setFinished(isFinished: boolean): void;
  setSpeed(kmh: number): void;
  recording(): RunRecording;
}

/** `splitM` is the length of a split: a kilometre or a mile. */
export function createRunRecorder(elapsedMs: () => number, splitM: number): RunRecorder {
  // The route grows with the session, so it stays out of the state that is copied on every change.
  const tracker = createRunTracker(splitM);
  const timesOf = createFixClock();
  const store = createStore<RunState>(() => ({
    progress: NO_PROGRESS,
    lastFixMs: null,
    access: 'granted',
    isPaused: false,
    speedEntries: [],
  }));

  function setHalted(isHalted: boolean): void {
    if (isHalted) tracker.halt(elapsedMs());
    else tracker.resume(elapsedMs());
    store.setState({ progress: tracker.progress() });
  }

  return {
    store,
    elapsedMs,
    addPositions(batch) {
      const times = timesOf(
        batch.map(({ measuredAt }) => measuredAt),
        elapsedMs(),
      );
      const fixes = batch
        .map((position, index) => ({ ...position, t: times[index] }))
        .sort((a, b) => a.t - b.t);
      fixes.forEach(tracker.push);
      const last = fixes.findLast(isUsableFix);
      if (last) store.setState({ progress: tracker.progress(), lastFixMs: last.t });
    },
    setPaused(isPaused) {
      setHalted(isPaused);
      store.setState({ isPaused });
    },
    setFinished: (isFinished) => setHalted(isFinished || store.getState().isPaused),
    setSpeed: (kmh) =>
      store.setState(({ speedEntries }) => ({ speedEntries: withSpeed(speedEntries, elapsedMs(), kmh) })),
    recording: () => ({ ...tracker.course(), speedEntries: store.getState().speedEntries }),
  };
}
