import { paceText } from '@/shared/presentation/clockText';
import { routeDistance } from '@/shared/domain/route';
import { createRandom } from '@/test/kicker/random';
import { fixAt, laps, track } from '@/test/track';

import { createArrivalCheck } from './gps/arrivalCheck';
import { createRunTracker, currentStretch } from './runTracker';

function tracked(fixes) {
  const tracker = createRunTracker();
  fixes.forEach(tracker.push);
  const route = tracker.route();
  const progress = tracker.progress();
  // What the live screen showed must be what the stored route measures.
  expect(progress.metres).toBeCloseTo(routeDistance(route), 3);
  return { route, progress, metres: Math.round(progress.metres) };
}

const straight = (seconds, speed = 6) => track(seconds, (s) => [speed * s]);
const changed = (fixes, from, to, change) =>
  fixes.map((fix, s) => (s >= from && s <= to ? change(fix, s) : fix));

it('field case 6: standing still gives no distance and no pace', () => {
  const { metres, route } = tracked(track(60, (s) => [3 * (s % 2)]));
  expect([metres, route, paceText(60, metres)]).toEqual([0, [], '–']);
});

it('field case 7: a wild fix is dropped, and a true outage counts', () => {
  expect(tracked(changed(straight(10), 5, 5, (fix) => ({ ...fix, lat: 0, lon: 0 }))).metres).toBe(60);
  expect(tracked([...straight(10), fixAt(70, 240)]).metres).toBe(240);
  expect(tracked([fixAt(0, 0), fixAt(60, 180)]).metres).toBe(180);
});

it.each([1, 5])('field case 8: a stale first fix, given %i times, is not on the route', (times) => {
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

it('adds next to nothing in ten minutes of standing with a noisy receiver', () => {
  const { normal } = createRandom(1);
  expect(tracked(track(600, () => [normal(2), normal(2)])).metres).toBeLessThan(20);
});

it('gives the pace of the last stretch, and none once the runner has stopped', () => {
  const { progress } = tracked(track(200, (s) => [s <= 100 ? 2 * s : 200 + 4 * (s - 100)]));
  const { seconds, metres } = currentStretch(progress, 201_000);
  expect([paceText(seconds, metres), currentStretch(progress, 220_000)]).toEqual(['4:10', null]);
});

it('keeps the live sketch small over three hours, from the start to the newest point', () => {
  const { progress, route } = tracked(laps(10_800, 3, 8000));
  expect([route.length, progress.splits.length]).toEqual([10_801, 32]);
  expect(progress.sketch.length).toBeLessThanOrEqual(401);
  expect([progress.sketch[0], progress.sketch.at(-1)]).toEqual([route[0], route.at(-1)]);
});

it('knows the cached fix after a lock, whatever the receiver’s clock says', () => {
  const isFresh = createArrivalCheck();
  const seconds = [
    [9000, 0],
    [9001, 1],
    [9002, 300],
    [9301, 301],
  ];
  expect(seconds.map(([measured, arrived]) => isFresh(measured * 1000, arrived * 1000))).toEqual([
    true,
    true,
    false,
    true,
  ]);
});
