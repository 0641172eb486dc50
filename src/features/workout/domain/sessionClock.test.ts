import { createSessionClock } from './sessionClock';

const MIN = 60_000;

function started() {
  let [wall, steady] = [1.8e12, 500];
  const clock = createSessionClock(
    () => wall,
    () => steady,
  );
  return {
    clock,
    minutes: () => clock.read() / MIN,
    pass: (minutes) => ((wall += minutes * MIN), (steady += minutes * MIN), clock.read()),
    /** The wall clock alone moves, as in sleep or when it is set. */
    leap: (minutes) => (wall += minutes * MIN),
  };
}

it.each([true, false])('loses nothing to a clock that is set back (app in front: %s)', (inFront) => {
  const { clock, pass, leap, minutes } = started();
  pass(10);
  clock.setInFront(inFront);
  leap(-60);
  pass(5);
  expect(minutes()).toBe(15);
});

it.each([
  [true, 180],
  [true, 25],
  [false, 179.4],
  [false, 24 * 60],
])('gains nothing from a clock that is set on (app in front: %s, by %s min)', (inFront, by) => {
  const { clock, pass, leap, minutes } = started();
  pass(10);
  clock.setInFront(inFront);
  leap(by);
  clock.setInFront(true);
  pass(20);
  expect([minutes(), clock.leapsLeftOut()]).toEqual([30, 1]);
});

it.each([0.5, 5, 47, 95])('counts %s minutes of sleep behind a locked screen', (slept) => {
  const { clock, pass, leap, minutes } = started();
  pass(10);
  clock.setInFront(false);
  leap(slept);
  clock.setInFront(true);
  expect([minutes(), clock.leapsLeftOut()]).toEqual([10 + slept, 0]);
});

it('does not creep when the two clocks are read a moment apart', () => {
  const { pass, leap, minutes } = started();
  for (let tick = 0; tick < 10_000; tick++) {
    leap((tick % 2 ? 2 : -2) / MIN);
    pass(0.01);
  }
  expect(minutes()).toBeCloseTo(100, 4);
});
