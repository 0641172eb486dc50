import { createStore, type StoreApi } from 'zustand/vanilla';

import { datedAt } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';

import type { FinishedPart } from '../domain/recording';
import { SLIP_MS } from '../domain/roundClock';
import type { SessionClock } from '../domain/sessionClock';
import { createWorkout, type Opening, type Sensors, type Workout } from './workout.store';

export interface TrainingState {
  workout: Workout;
  /** The parts of the class before this one. */
  earlier: FinishedPart[];
  /** Every part, from Finish until it is taken back. */
  finished: FinishedPart[] | null;
}

/** All that happens between Start and the effort sheet: one session, or a class of several parts on one clock. */
export interface Training {
  store: StoreApi<TrainingState>;
  nextPart(type: SessionType): void;
  finish(): void;
  resume(): void;
}

interface Surroundings {
  startedAt: number;
  clock: SessionClock;
  newPart(): Pick<Opening, 'id' | 'plan'>;
  openSensors(type: SessionType, elapsedMs: () => number): Sensors;
}

export function createTraining(
  firstType: SessionType,
  { startedAt, clock, newPart, openSensors }: Surroundings,
): Training {
  let [partStartMs, leapsBefore] = [0, 0];

  function openPart(type: SessionType, startMs: number): Workout {
    [partStartMs, leapsBefore] = [startMs, clock.leapsLeftOut()];
    return createWorkout(
      { ...newPart(), type, ...datedAt(startedAt + startMs) },
      () => clock.read() - startMs,
      (elapsedMs) => openSensors(type, elapsedMs),
    );
  }

  const store = createStore<TrainingState>(() => ({
    workout: openPart(firstType, 0),
    earlier: [],
    finished: null,
  }));

  /** Ends the part under way. `kept` is every part so far, without one that was a slip. */
  function finishPart(): { part: FinishedPart; kept: FinishedPart[] } {
    const { workout, earlier } = store.getState();
    workout.finish();
    const part = { ...workout.recording(), hasClockLeapt: clock.leapsLeftOut() > leapsBefore };
    const isSlip = part.durationMs < SLIP_MS && !part.strengthSets?.length && !part.practice?.length;
    return { part, kept: isSlip ? earlier : [...earlier, part] };
  }

  return {
    store,
    nextPart(type) {
      const { workout, finished } = store.getState();
      if (finished) return;
      const { part, kept } = finishPart();
      store.setState({ workout: openPart(type, partStartMs + part.durationMs), earlier: kept });
      workout.sensors.stop();
    },
    finish() {
      if (store.getState().finished) return;
      const { part, kept } = finishPart();
      store.setState({ finished: kept.length ? kept : [part] });
    },
    resume() {
      store.getState().workout.resume();
      store.setState({ finished: null });
    },
  };
}
