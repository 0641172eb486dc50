import { paceText } from '@/shared/presentation/clockText';
import { fixAt, laps, paced, scattered, track } from '@/test/track';

import { routeTotals } from '../runLegs';
import { courseOf, createRunTracker, currentStretch } from './runTracker';

function tracked(fixes, endMs = fixes.at(-1).t) {
  const tracker = createRunTracker();
  fixes.forEach(tracker.push);
  tracker.halt(endMs);
  const [course, progress] = [tracker.course(), tracker.progress()];
  const { metres, movingSec } = routeTotals(course);
  // What the live screen showed must be what the stored route measures.
  expect(progress.metres).toBeCloseTo(metres, 3);
  return { ...course, progress, movingSec, metres: Math.round(metres) };
}

const errorOf = (fixes, truth) => Math.abs(tracked(fixes).metres / truth - 1);
const inSeconds = (breaks) => breaks.map(({ cause, start, end }) => [cause, start / 1000, end / 1000]);

const straight = (seconds, speed = 6) => track(seconds, (s) => [speed * s]);
const changed = (fixes, from, to, change) =>
  fixes.map((fix, s) => (s >= from && s <= to ? change(fix, s) : fix));

it('standing still gives no distance and no pace', () => {
  const { metres, route } = tracked(track(60, (s) => [3 * (s % 2)]));
  expect([metres, route, paceText(60, metres)]).toEqual([0, [], '–']);
});

it('a wild fix is dropped, and a true outage counts', () => {
  expect(tracked(changed(straight(10), 5, 5, (fix) => ({ ...fix, lat: 0, lon: 0 }))).metres).toBe(60);
  expect(tracked([...straight(10), fixAt(70, 240)]).metres).toBe(240);
  expect(tracked([fixAt(0, 0), fixAt(60, 180)]).metres).toBe(180);
});

it.each([1, 5])('a stale first fix, given %i times, is not on the route', (times) => {
  const { metres, route } = tracked(track(times + 10, (s) => [s < times ? -556 : 6 * (s - times)]));
  expect([metres, route[0]]).toEqual([60, fixAt(times, 0)]);
});

it.each([
  ['the second fix on another continent', 1, 1, (fix) => ({ ...fix, lon: -70 })],
  ['the last fix far off', 60, 61, (_, s) => fixAt(s + 1, 5000)],
  ['six fixes in a row far off', 20, 25, (_, s) => fixAt(s, 3 * s, 400)],
  ['a reflection 15 m aside', 30, 30, (_, s) => fixAt(s, 3 * s, 15)],
  ['vague fixes', 20, 40, (_, s) => ({ ...fixAt(s, 3 * s, 9 * (s % 2)), accuracyM: 80 })],
  ['fixes that are not numbers', 20, 22, (fix) => ({ ...fix, lat: NaN })],
  ['a fix out of order', 30, 30, () => fixAt(5, 15)],
])('is not led astray by %s', (_, from, to, change) => {
  const { metres, route } = tracked(changed(straight(60, 3), from, to, change));
  expect(Math.abs(metres - 180)).toBeLessThanOrEqual(3);
  expect(route.every(({ lon }) => lon === route[0].lon)).toBe(true);
});

it('follows a receiver that corrects itself for good, without counting the jump', () => {
  expect(tracked(track(120, (s) => [3 * s, s > 60 ? 150 : 0])).metres).toBe(357);
});

it.each([
  ['laps of a track', laps(1000, 4, 400), 4000],
  ['a slow walk', straight(600, 0.7), 420],
  ['60 m shuttles', track(600, (s) => [Math.abs(((3 * s) % 120) - 60)]), 1800],
  ['a fix every 30 s', straight(900, 3).filter((_, s) => s % 30 === 0), 2700],
  ['each fix twice', straight(300, 3).flatMap((fix) => [fix, fix]), 900],
  [
    'a stop at the lights',
    track(260, (s) => (s > 100 && s <= 160 ? [300, 2 * (s % 2)] : [3 * (s > 160 ? s - 60 : s)])),
    600,
  ],
])('measures %s within 1%%', (_, fixes, truth) => {
  expect(Math.abs(tracked(fixes).metres / truth - 1)).toBeLessThan(0.01);
});

describe.each([
  ['1 m of scatter', 1, 0],
  ['3 m of scatter', 3, 0],
  ['3 m of drift', 3, 0.9],
  ['5 m of slow drift', 5, 0.98],
])('with %s', (_, ...error) => {
  const blocks = track(900, (s) => {
    const [turns, on] = [Math.floor(s / 100), 3 * (s % 100)];
    return [
      300 * Math.ceil(turns / 2) + (turns % 2 ? 0 : on),
      300 * Math.floor(turns / 2) + (turns % 2 ? on : 0),
    ];
  });

  it.each([
    ['city blocks', blocks, 2700],
    ['laps of a track', laps(900, 4, 400), 3600],
    ['an out-and-back', paced([400, 3], [400, -3]), 2400],
    ['a walk', straight(900, 1.5), 1350],
    [
      'intervals',
      paced(
        ...Array(5)
          .fill([
            [60, 5.5],
            [90, 2],
          ])
          .flat(),
      ),
      2550,
    ],
    ['a fix every 3 s', straight(900, 3).filter((fix) => fix.t % 3000 === 0), 2700],
  ])('measures %s within 3%%', (__, fixes, truth) => {
    expect(errorOf(scattered(fixes, ...error), truth)).toBeLessThan(0.03);
  });

  it('leaves a five-minute stop out of the distance and the moving time', () => {
    const { metres, movingSec } = tracked(scattered(paced([300, 3], [300, 0], [300, 3]), ...error));
    expect(Math.abs(metres - 1800)).toBeLessThan(54);
    expect(Math.abs(movingSec - 600)).toBeLessThan(25);
  });
});

it.each([
  [2, 0],
  [5, 0],
  [5, 0.8],
  [5, 0.98],
])('adds next to nothing in ten minutes of standing in %f m (memory %f)', (...error) => {
  for (const seed of [1, 2, 3, 4, 5])
    expect(tracked(scattered(paced([600, 0]), ...error, seed)).metres).toBeLessThan(40);
});

describe('the receiver’s own figures', () => {
  const wandering = track(600, (s) => [s <= 100 ? 3 * s : 300 + 14 * Math.sin((s - 100) / 20)]);

  it('hold a standstill whose smooth wander would pass for a stroll', () => {
    const told = wandering.map((fix, s) => ({ ...fix, accuracyM: 8, speedMs: s <= 100 ? 3 : 0 }));
    expect(tracked(wandering).metres).toBeGreaterThan(400);
    expect(Math.abs(tracked(told).metres - 300)).toBeLessThan(10);
  });

  it.each([0, -1])('are not believed when every speed is %i, which means unknown', (speedMs) => {
    const { metres, movingSec } = tracked(laps(300, 3, 400).map((fix) => ({ ...fix, speedMs })));
    expect([metres, movingSec]).toEqual([900, 300]);
  });
});

describe('a vehicle', () => {
  const pullAway = [
    [3, 3],
    [3, 6],
    [3, 9],
  ];
  it.each([
    ['on the motorway', [...pullAway, [300, 33]]],
    ['at 30 km/h', [[300, 8.3]]],
    [
      'in traffic',
      Array(4)
        .fill([...pullAway, [40, 13], [30, 4], [45, 0]])
        .flat(),
    ],
  ])('%s adds nothing', (_, drive) => {
    const { metres, movingSec, routeBreaks } = tracked(
      scattered(paced([400, 3], [60, 0], ...drive, [30, 1.2]), 2, 0.9),
    );
    expect(Math.abs(metres - 1200)).toBeLessThan(60);
    expect(movingSec).toBeLessThan(430);
    expect(routeBreaks.map(({ cause }) => cause)).toEqual(['ride']);
  });

  it('between two runs leaves both whole', () => {
    const { metres, routeBreaks } = tracked(paced([300, 3], [200, 15], [300, 3]));
    expect(Math.abs(metres - 1800)).toBeLessThan(20);
    expect(inSeconds(routeBreaks)).toEqual([['ride', 300, 501]]);
  });

  it.each([
    [12, 8.6],
    [24, 8.3],
    [55, 7.3],
  ])('is not seen in a sprint of %i s at %f m/s', (seconds, speed) => {
    const { metres, routeBreaks } = tracked(paced([60, 2], [seconds, speed], [60, 2]));
    expect([metres, routeBreaks]).toEqual([Math.round(240 + seconds * speed), []]);
  });
});

it('names the time without GPS, at the start, in the middle and at the end', () => {
  const fixes = straight(600, 3).filter((_, s) => s >= 90 && (s <= 200 || s >= 400));
  expect(inSeconds(tracked(fixes, 700_000).routeBreaks)).toEqual([
    ['lost', 0, 90],
    ['lost', 200, 400],
    ['lost', 600, 700],
  ]);
});

it('counts neither the way nor the time of a pause', () => {
  const course = courseOf(straight(300, 3), 300_000, [{ start: 100_000, end: 200_000 }]);
  expect(inSeconds(course.routeBreaks)).toEqual([['pause', 100, 200]]);
  expect(routeTotals(course)).toEqual({ metres: expect.closeTo(600, 0), movingSec: 200 });
});

it('restores most of the bend between sparse fixes', () => {
  expect(
    errorOf(
      laps(900, 4, 200).filter((_, s) => s % 6 === 0),
      3600,
    ),
  ).toBeLessThan(0.01);
});

it('gives the pace of the last stretch, and none once the runner has stopped', () => {
  const { progress } = tracked(track(200, (s) => [s <= 100 ? 2 * s : 200 + 4 * (s - 100)]));
  const { seconds, metres } = currentStretch(progress, 201_000);
  expect([paceText(seconds, metres), currentStretch(progress, 220_000)]).toEqual(['4:10', null]);
});

it('keeps the live sketch small over three hours, from the start to the newest point', () => {
  const { progress, route } = tracked(laps(10_800, 3, 8000));
  expect([route.length, progress.splits.length]).toEqual([10_801, 32]);
  expect(progress.sketch.route.length).toBeLessThanOrEqual(401);
  expect([progress.sketch.route[0], progress.sketch.route.at(-1)]).toEqual([route[0], route.at(-1)]);
});
