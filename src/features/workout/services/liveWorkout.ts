import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import {
  chooseHeartRateSource,
  currentHeartRateSource,
  recordHeartRate,
  type HeartRateRecording,
} from '@/features/heart-rate';
import { createLiveRun, locationSource } from '@/features/run';
import { i18n } from '@/i18n';
import { keepAlive } from '@/native/keep-alive';
import { datedAt } from '@/shared/domain/day';
import type { HrSource } from '@/shared/domain/heartRate.types';
import { isRun } from '@/shared/domain/runLegs';
import type { SessionType } from '@/shared/domain/session.types';

import { createWorkout, type Workout } from '../store/workout.store';

let live: { workout: Workout; pulse: HeartRateRecording; rest(): void } | null = null;

export const liveWorkout = (): Workout | null => live?.workout ?? null;

/** True from Start until the session is saved or discarded. */
export const isWorkoutLive = (): boolean => live !== null;

/** Keeps the app and the run going behind a locked screen for as long as the clock runs, or until the result is called. */
function keepGoing({ type, store, run }: Workout): () => void {
  let release: (() => void) | undefined;
  function setActive(isActive: boolean): void {
    run?.setActive(isActive);
    if (!isActive) release?.();
    const notice = { title: i18n.t(`common.sessionType.${type}`), text: i18n.t('workout.goesOn') };
    release = isActive ? (release ?? keepAlive(notice)) : undefined;
  }
  setActive(true);
  const unsubscribe = store.subscribe(({ finishedMs }) => setActive(finishedMs === null));
  return () => {
    unsubscribe();
    setActive(false);
  };
}

/** Starts a session on the heart-rate source in use. One that is live already goes on instead. */
export function openWorkout(type: SessionType): void {
  if (live) return;
  const dated = datedAt(Date.now());
  const pulse = recordHeartRate(dated.startedAt);
  const opening = {
    id: randomUUID(),
    type,
    ...dated,
    hrSource: currentHeartRateSource(),
    hrSamples: pulse.samples,
  };
  const workout = createWorkout(
    opening,
    () => Date.now(),
    isRun(type) ? (elapsedMs) => createLiveRun(type, elapsedMs) : undefined,
  );
  live = { workout, pulse, rest: keepGoing(workout) };
}

export function closeWorkout(): void {
  live?.rest();
  live?.pulse.stop();
  live = null;
}

/** Starts a session from outside the picker. False when one is live, or for an outdoor run without location. */
export async function startWorkout(type: SessionType, hrSource: HrSource): Promise<boolean> {
  if (type === 'run_outdoor' && (await locationSource.check()) !== 'granted') return false;
  if (live) return false;
  chooseHeartRateSource(hrSource);
  openWorkout(type);
  router.push('/live');
  return true;
}
