import { createCrop } from './bodyFinder';
import { rgbaPicture } from './picture';
import { createTracker } from './tracker';

const [WHITE, NAVY] = [0.9, 0.25];
const FRAME_MS = 40;
const picture = rgbaPicture(new ArrayBuffer(4), 640, 480);
const person = (id, x, shade = WHITE, reach = 130) => ({ id, x, y: 250, shade, reach });

/**
 * A tracker on stand-ins for the models, with their habits: the landmark model takes whoever is nearest the middle of
 * its crop, and someone in front hides those behind. `peopleAt(t)` lists them from the camera backwards.
 */
function setUp(peopleAt) {
  let t = 0;
  const inView = () =>
    peopleAt(t).filter(
      (one, i, all) =>
        one.x > 0 && one.x < 640 && !all.slice(0, i).some((front) => Math.abs(front.x - one.x) < 30),
    );
  const cropOf = ({ x, y, reach }) => ({ x, y, upX: 0, upY: -reach });
  const finder = {
    people: Array.from({ length: 4 }, createCrop),
    scan: jest.fn((_, view) => {
      const seen = inView().filter(({ x }) => Math.abs(x - view.x) < -view.upY);
      seen.forEach((one, i) => Object.assign(finder.people[i], cropOf(one)));
      return seen.length;
    }),
    inspect: jest.fn((_, crop, body) => {
      const [one] = inView().sort((a, b) => Math.abs(a.x - crop.x) - Math.abs(b.x - crop.x));
      if (!one || Math.abs(one.x - crop.x) > -crop.upY * 0.6) return false;
      Object.assign(body, cropOf(one), { reach: one.reach });
      body.colours.fill(one.shade);
      body.points[0] = one.id;
      return true;
    }),
  };
  const tracker = createTracker(finder);
  /** The id followed in each frame up to `untilMs`, or null. */
  function run(phase, untilMs, tap = null) {
    const ids = [];
    for (; t < untilMs; t += FRAME_MS, tap = null)
      ids.push(tracker.detect(picture, t, phase, tap).points?.[0] ?? null);
    return ids;
  }
  return { finder, run };
}

const only = (ids) => [...new Set(ids)];

test('takes the person nearest the centre, whoever the detector lists first', () => {
  const { run } = setUp(() => [person(2, 500, NAVY), person(1, 290)]);
  expect(only([...run('framing', 2000), ...run('set', 6000)])).toEqual([1]);
});

test('prefers the athlete to a small figure in the background', () => {
  const { run } = setUp(() => [person(2, 320, WHITE, 45), person(1, 230)]);
  expect(only(run('framing', 2000))).toEqual([1]);
});

test('moves to the athlete who walks in during framing', () => {
  const { run } = setUp((t) => [person(2, 500, NAVY), person(1, Math.min(320, t / 5 - 200))]);
  expect(only(run('framing', 4000))).toEqual([2, 1]);
});

test('a tap outranks the centre, and a tap on nobody changes nothing', () => {
  const { run } = setUp(() => [person(2, 520), person(1, 320)]);
  run('framing', 1000);
  expect(only(run('framing', 2000, { x: 0.05, y: 0.5 }))).toEqual([1]);
  expect(only([...run('framing', 9000, { x: 0.8, y: 0.4 }), ...run('set', 12000)])).toEqual([2]);
  expect(only(run('set', 13000, { x: 0.5, y: 0.5 }))).toEqual([2]);
});

test('an undisturbed set costs one model run a frame', () => {
  const { run, finder } = setUp(() => [person(2, 520), person(1, 320)]);
  run('framing', 2000);
  jest.clearAllMocks();
  const frames = run('set', 10_000).length;
  expect([finder.inspect.mock.calls.length, finder.scan.mock.calls.length]).toEqual([frames, 0]);
});

test.each([
  ['other', NAVY],
  ['the same', WHITE],
])('comes back from a passer-by in %s clothes who crosses in front', (_, shade) => {
  const { run } = setUp((t) => [person(2, 640 - (t - 2000) * 0.15, shade), person(1, 320)]);
  run('framing', 1500);
  const ids = run('set', 8000);
  expect(ids.at(-1)).toBe(1);
  expect(ids.filter((id) => id !== 1).length * FRAME_MS).toBeLessThan(1500);
});

test('reports nobody while the athlete is away, not the pad holder, and finds them again', () => {
  const { run } = setUp((t) => [
    person(2, 500),
    ...(t > 3000 && t < 30_000 ? [] : [person(1, t < 3000 ? 320 : 260)]),
  ]);
  run('framing', 2000);
  run('rest', 3040);
  expect(only(run('rest', 30_000))).toEqual([null]);
  expect(only(run('set', 32_000))).toEqual([1]);
});

test('follows the clothes when athlete and holder change sides in a rest', () => {
  const sides = (t) => (t < 3000 ? [320, 500] : t < 6000 ? [-1, -1] : [500, 320]);
  const { run } = setUp((t) => [person(2, sides(t)[1], NAVY), person(1, sides(t)[0])]);
  run('framing', 2000);
  run('rest', 8000);
  expect(only(run('set', 14_000))).toEqual([1]);
});

test('stays with an athlete who drifts across the picture as the light fades', () => {
  const { run } = setUp((t) => [person(1, 200 + t / 150, WHITE - t / 90_000, 130 + t / 900)]);
  run('framing', 1000);
  expect(only(run('set', 45_000))).toEqual([1]);
});
