import { runFields } from '@/shared/domain/runLegs';
import { placeAt } from '@/test/track';

import { createRunRecorder } from './run.store';

/** The receiver's clock is a day off the session's. */
const RECEIVER_MS = 86_400_000;

function started() {
  let nowMs = 0;
  const run = createRunRecorder(() => nowMs, 1000);
  /** Runs at 3 m/s until `second`, handing the fixes over in batches. */
  function runUntil(second, { batchSec = 1, clockMs = RECEIVER_MS, isHeard = true } = {}) {
    while (nowMs < second * 1000) {
      const times = Array.from({ length: batchSec }, () => (nowMs += 1000));
      if (isHeard) run.addPositions(times.map((t) => ({ ...placeAt(0.003 * t), measuredAt: clockMs + t })));
    }
  }
  function finished() {
    run.setFinished(true);
    const { distanceM, movingSec, routeBreaks } = runFields(run.recording(), nowMs, null);
    return [
      Math.round(distanceM),
      Math.round(movingSec),
      ...routeBreaks.map(({ cause, start, end }) => `${cause} ${start / 1000}–${end / 1000}`),
    ];
  }
  return { run, runUntil, finished };
}

it('times fixes that come in batches by their own stamps', () => {
  const { runUntil, finished } = started();
  runUntil(10);
  runUntil(610, { batchSec: 120 });
  expect(finished()).toEqual([1827, 609]);
});

it.each([-3_600_000, 3_600_000])('goes on when the receiver’s clock is moved by %i ms', (movedMs) => {
  const { runUntil, finished } = started();
  runUntil(100);
  runUntil(200, { clockMs: RECEIVER_MS + movedMs });
  expect(finished()).toEqual([597, 199]);
});

it('is not misled by the cached fix that a browser gives first after a lock', () => {
  const { run, runUntil, finished } = started();
  runUntil(100);
  runUntil(400, { isHeard: false });
  run.addPositions([{ ...placeAt(303), measuredAt: RECEIVER_MS + 101_000 }]);
  runUntil(500);
  expect(finished()).toEqual([1497, 499, 'lost 101–401']);
});

it('counts nothing in a pause, nor between a Finish and taking it back', () => {
  const { run, runUntil, finished } = started();
  for (const [second, halt] of [
    [100, run.setPaused],
    [300, run.setFinished],
  ]) {
    runUntil(second);
    halt(true);
    runUntil(second + 100);
    halt(false);
  }
  runUntil(500);
  expect(finished()).toEqual([891, 297, 'pause 100–200', 'pause 300–400']);
});

it('takes quick taps on the treadmill as one change', () => {
  const { run, runUntil } = started();
  [11, 11.5, 12].forEach(run.setSpeed);
  runUntil(300, { isHeard: false });
  run.setSpeed(-0.5);
  expect(run.recording().speedEntries).toEqual([
    { t: 0, kmh: 12 },
    { t: 300_000, kmh: 0 },
  ]);
});
