import { bellBetween } from './bells';
import { changePlan, endRound, idleClock, readClock, stopClock, toggleClock, undoRound } from './roundClock';

const MATCH = { rounds: 3, workSec: 120, restSec: 60 };

/** The clock after actions given as [second, action]. */
const after = (plan, ...actions) =>
  actions.reduce((clock, [second, act]) => act(clock, second * 1000), idleClock(plan));
const spans = (clock, second) =>
  stopClock(clock, second * 1000).done.map(({ start, end }) => [start / 1000, end / 1000]);

function bells(clock, seconds) {
  const readings = [
    readClock(idleClock(clock.plan), 0),
    ...seconds.map((second) => readClock(clock, second * 1000)),
  ];
  return seconds.flatMap((second, tick) => {
    const bell = bellBetween(readings[tick], readings[tick + 1]);
    return bell ? `${second} ${bell}` : [];
  });
}

it('runs three rounds from one tap, with a bell for each start, warning and end', () => {
  const clock = after(MATCH, [0, toggleClock]);
  expect(spans(clock, 900)).toEqual([
    [0, 120],
    [180, 300],
    [360, 480],
  ]);
  expect(
    bells(
      clock,
      Array.from({ length: 3600 }, (_, tick) => tick / 4),
    ).join(),
  ).toBe('0 start,110 warning,120 end,180 start,290 warning,300 end,360 start,470 warning,480 end');
});

it('rings nothing late after a stretch without a tick', () => {
  const clock = after(MATCH, [0, toggleClock]);
  expect(bells(clock, [0, 115, 200, 310, 700])).toEqual(['0 start']);
  expect(readClock(clock, 310_000)).toMatchObject({
    phase: 'rest',
    rounds: 2,
    workMs: 240_000,
    leftMs: 50_000,
  });
});

it('pauses a timed round on Stop, and goes on from there', () => {
  const paused = after(MATCH, [0, toggleClock], [50, toggleClock]);
  expect(readClock(paused, 400_000)).toMatchObject({ phase: 'paused', rounds: 1, leftMs: 70_000 });
  expect(stopClock(toggleClock(paused, 80_000), 170_000).done).toEqual([
    { start: 0, end: 150_000, pausedMs: 30_000 },
  ]);
});

it('ends a round early, and rests from there', () => {
  expect(spans(after(MATCH, [0, toggleClock], [50, toggleClock], [55, endRound]), 200)).toEqual([
    [0, 50],
    [115, 200],
  ]);
});

it('starts a second pass through the plan on the next tap', () => {
  expect(readClock(after(MATCH, [0, toggleClock], [600, toggleClock]), 601_000)).toMatchObject({
    rounds: 4,
    lastRound: 6,
  });
});

it('undoes the last round, waits, and then runs only what is left of the plan', () => {
  const undone = after(MATCH, [0, toggleClock], [310, undoRound]);
  expect(readClock(undone, 900_000)).toMatchObject({ phase: 'rest', rounds: 1, leftMs: null });
  expect(spans(toggleClock(undone, 400_000), 2000)).toEqual([
    [0, 120],
    [400, 520],
    [580, 700],
  ]);
});

it('takes a plain round from start to stop, without a bell, and leaves nothing of a slip', () => {
  const clock = after(null, ...[0, 2.9, 10, 100, 145, 235].map((second) => [second, toggleClock]));
  expect(spans(clock, 300)).toEqual([
    [10, 100],
    [145, 235],
  ]);
  expect(readClock(clock, 240_000)).toMatchObject({ rounds: 2, workMs: 180_000, restMs: 50_000 });
  expect(bells(after(null, [0, toggleClock]), [0, 1])).toEqual([]);
});

it('applies a new plan to the round under way, but never takes work away', () => {
  const running = after(null, [0, toggleClock]);
  expect(readClock(changePlan(MATCH)(running, 100_000), 100_000).leftMs).toBe(20_000);
  expect(spans(changePlan({ ...MATCH, workSec: 90 })(running, 100_000), 150)).toEqual([[0, 100]]);
});
