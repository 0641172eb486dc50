import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { chooseHeartRateSource, currentHeartRateSource, recordHeartRate } from '@/features/heart-rate';
import { createLiveRun, locationSource } from '@/features/run';
import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import type { HrSource } from '@/shared/domain/heartRate.types';
import { isRun } from '@/shared/domain/runLegs';
import type { SessionType } from '@/shared/domain/session.types';

import type { FinishedPart } from '../domain/recording';
import { createSessionClock } from '../domain/sessionClock';
import { chosenPlan } from '../store/timers.store';
import { createTraining, type Training } from '../store/training.store';
import type { Sensors } from '../store/workout.store';
import { keepGoing } from './keepGoing';

/** A training under way, or what an earlier launch finished and did not save. */
export type Unsaved = { training: Training; release(): void } | { draft: FinishedPart[] };

let unsaved: Unsaved | null = null;

export const unsavedWorkout = (): Unsaved | null => unsaved;

/** True from Start until the session is saved or discarded. */
export const isWorkoutLive = (): boolean => unsaved !== null;

/** If this fails the session is still on screen, and its save will say what is wrong. */
const keepDraft = (parts: FinishedPart[] | null): void =>
  void repository.drafts.save('session', parts).catch((error) => logError('session.draft', error));

function openSensors(type: SessionType, elapsedMs: () => number): Sensors {
  const pulse = recordHeartRate(0, elapsedMs);
  return {
    hrSource: currentHeartRateSource(),
    hrSamples: pulse.samples,
    run: isRun(type) ? createLiveRun(type, elapsedMs) : null,
    stop: pulse.stop,
  };
}

/** Starts a session on the heart-rate source in use. One that is live already goes on instead. */
export function openWorkout(type: SessionType): void {
  if (unsaved) return;
  const clock = createSessionClock(
    () => Date.now(),
    () => performance.now(),
  );
  const appState = AppState.addEventListener('change', (state) => clock.setInFront(state === 'active'));
  const newPart = () => ({ id: randomUUID(), plan: chosenPlan() });
  const training = createTraining(type, { startedAt: Date.now(), clock, newPart, openSensors });

  let halt: (() => void) | null = keepGoing(training.store.getState().workout);
  const unsubscribe = training.store.subscribe(({ workout, finished }, before) => {
    halt?.();
    halt = finished ? null : keepGoing(workout);
    if (finished !== before.finished) keepDraft(finished);
  });

  function release(): void {
    unsubscribe();
    appState.remove();
    halt?.();
    training.store.getState().workout.sensors.stop();
  }
  unsaved = { training, release };
}

/** For a session that has been saved. */
export function closeWorkout(): void {
  if (unsaved && 'release' in unsaved) unsaved.release();
  unsaved = null;
}

export function discardWorkout(): void {
  closeWorkout();
  keepDraft(null);
}

/** Takes up a session that was finished before the app last closed, unless one is live. */
export async function reopenDraft(): Promise<Unsaved | null> {
  const draft = await repository.drafts
    .get<FinishedPart[]>('session')
    .catch((error) => logError('session.draft', error));
  if (draft) unsaved ??= { draft };
  return unsaved;
}

/** Starts a session from outside the picker. False when one is live, or for an outdoor run without location. */
export async function startWorkout(type: SessionType, hrSource: HrSource): Promise<boolean> {
  if (type === 'run_outdoor' && (await locationSource.check()) !== 'granted') return false;
  if (unsaved) return false;
  chooseHeartRateSource(hrSource);
  openWorkout(type);
  router.push('/live');
  return true;
}
