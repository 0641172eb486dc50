import { createKicker } from '@/test/kicker';
import { eachLandmark, moved } from '@/test/kicker/edits';
import { LEFT } from '@/test/kicker/figure';

import { createFramingCheck } from '.';

function verdicts(options = {}, edit = (frames) => frames) {
  const check = createFramingCheck();
  const { frames } = createKicker({ script: [{ stand: 2500 }], faults: { noisePx: 1.5 }, ...options });
  return edit(frames()).map((frame) => ({ t: frame.t, ...check.push(frame) }));
}
const verdict = (options, edit?) => verdicts(options, edit).pop();
const emptyWhen = (isEmpty) => (frames) =>
  frames.map((frame) => (isEmpty(frame.t) ? { ...frame, points: null } : frame));
const PORTRAIT = { width: 480, height: 640 };

test('is ready after a steady hold of a second and a half', () => {
  const all = verdicts();
  expect(all.find(({ ready }) => ready).t).toBeCloseTo(1500);
  expect(all.find(({ t }) => t >= 750).progress).toBeCloseTo(0.5, 1);
  expect(all.pop()).toMatchObject({ problem: null, hint: null });
});

test.each([
  [
    'a child before a phone near the floor',
    { body: { heightCm: 125, weightKg: 26 }, camera: { ...PORTRAIT, heightM: 0.2, distanceM: 2.6 } },
  ],
  ['a camera at 15 frames a second', { fps: 15 }],
  ['a fighter who bounces', { script: [{ drill: 'bounces', times: 6, overMs: 2500 }] }],
  ['a frame lost now and then', { faults: { lost: 0.1 } }],
])('accepts %s', (_, options) => {
  expect(verdict(options).ready).toBe(true);
});

test('accepts a view from the front, and advises a better one', () => {
  expect(verdict({ camera: { azimuthDeg: 85 } })).toMatchObject({ ready: true, hint: 'turnSideOn' });
});

test('gives no advice to an athlete in profile whose nose the model draws short', () => {
  const snubbed = eachLandmark(([x, ...rest], index, { points }) => [
    index === 0 ? points[4 * LEFT.ear] + 4 : x,
    ...rest,
  ]);
  expect(verdict({ camera: { azimuthDeg: 0 } }, snubbed)).toMatchObject({ ready: true, hint: null });
});

test.each([
  ['peopleBehind', { peopleBehind: true }],
  ['addLight', { dark: true }],
])('advises on the room without holding the test back: %s', (hint, room) => {
  expect(verdict({}, (frames) => frames.map((frame) => ({ ...frame, room })))).toMatchObject({
    ready: true,
    hint,
  });
});

test.each([
  ['noBody', {}, emptyWhen(() => true)],
  ['feetCut', { camera: { tiltDeg: 14 } }],
  ['headCut', { camera: { tiltDeg: -17 } }],
  ['tooNear', { camera: { distanceM: 1.7 } }],
  ['tooFar', { camera: { distanceM: 8 } }],
  ['offCentre', {}, moved(1, -200, 0)],
  ['noRoom', { camera: { ...PORTRAIT, distanceM: 2.2 } }, moved(1, 60, 0)],
  ['slowCamera', { fps: 6 }],
  [
    'notSteady',
    { script: [{ stand: 1000, towardCameraM: 1.5 }], camera: { distanceM: 4.5 } },
    (frames) => frames.map((frame) => moved(1, frame.t / 8 - 60, 0)([frame])[0]),
  ],
])('names the problem: %s', (problem, options, edit = undefined) => {
  expect(verdict(options, edit)).toMatchObject({ problem, ready: false, progress: 0 });
});

test('starts the hold again after the athlete walks off', () => {
  const all = verdicts(
    { script: [{ stand: 5000 }] },
    emptyWhen((t) => t > 2000 && t < 3000),
  );
  expect(all.find(({ t }) => t > 2500)).toMatchObject({ problem: 'noBody', ready: false });
  expect(all.find(({ t, ready }) => t > 2500 && ready).t).toBeGreaterThan(4400);
});
