import { i18n } from '@/i18n';
import { ringBell, type Bell } from '@/native/bell';
import { buzz } from '@/native/cues';
import { keepAlive } from '@/native/keep-alive';

import { bellBetween, hasJustPassed } from '../domain/bells';
import { readClock } from '../domain/roundClock';
import type { Workout } from '../store/workout.store';

/** How late a bell can be. Each tick also reads the session's clock, so that it sees a leap for what it is. */
const TICK_MS = 200;

function ring(bell: Bell): void {
  ringBell(bell);
  buzz(bell === 'end' ? 'done' : 'signal');
}

/** A locked phone draws no screen, so the bells hang on a timer. */
function ringBells({ store, elapsedMs }: Workout): () => void {
  let lastMs = elapsedMs();
  let last = readClock(store.getState().clock, lastMs);

  function tick(): void {
    const { clock, restUntil, finishedMs } = store.getState();
    if (finishedMs !== null) return;
    const t = elapsedMs();
    const reading = readClock(clock, t);
    const bell = hasJustPassed(restUntil, lastMs, t) ? 'start' : bellBetween(last, reading);
    [lastMs, last] = [t, reading];
    if (bell) ring(bell);
  }

  const timer = setInterval(tick, TICK_MS);
  const unsubscribe = store.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Keeps the app, the bells and a run going, also behind a locked screen, until the result is called. */
export function keepGoing(workout: Workout): () => void {
  const { type, sensors } = workout;
  sensors.run?.setActive(true);
  const release = keepAlive({ title: i18n.t(`common.sessionType.${type}`), text: i18n.t('workout.goesOn') });
  const silence = ringBells(workout);
  return () => {
    silence();
    sensors.run?.setActive(false);
    release();
  };
}
