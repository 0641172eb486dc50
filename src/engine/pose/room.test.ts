import { createCamera } from '@/test/kicker/camera';
import { createRenderer } from '@/test/kicker/render';
import { pictureFromRgb } from '@/test/pose/rgbPicture';

import { createLock, noteBystander } from './athleteLock';
import { createIdentity } from './identity';
import { lookAtRoom } from './room';

const SIZE = { width: 320, height: 240 };
const DEGREE = Math.PI / 180;
const post = (x, lean = 0) => ({
  from: [x, 0, -3],
  to: [x + lean, 4, -3],
  radii: [0.05, 0.05],
  colour: [90, 70, 50],
});

function look({ posts = [], light = 1, others = [], before = undefined, ...options }) {
  const camera = createCamera(0.9, { ...SIZE, azimuthDeg: 0, ...options });
  const rgb = createRenderer(camera)(posts).map((level) => level * light);
  const lock = createLock();
  Object.assign(lock.athlete, { x: 160, y: 120, reach: 90 });
  for (const other of others) noteBystander(lock, { ...createIdentity(), ...other }, 0);
  return { ...lookAtRoom(pictureFromRgb({ rgb, ...SIZE }), lock, before), focal: camera.focal };
}

test.each([
  { heightM: 0.15, tiltDeg: 14, rollDeg: 3 },
  { heightM: 1.5, tiltDeg: -10, rollDeg: -5 },
])("the room's uprights give the camera's tilt, and a leaning pole is outvoted (%o)", (camera) => {
  const { plumb, focal } = look({ ...camera, posts: [post(-2.5), post(-1.2), post(1, 0.4), post(2.4)] });
  expect(Math.abs(Math.atan(plumb.convergence * focal) / DEGREE - camera.tiltDeg)).toBeLessThan(1.5);
  expect(Math.abs(Math.atan(plumb.slope) / DEGREE - camera.rollDeg)).toBeLessThan(0.5);
});

test('a bare wall or one post gives no plumb line, and leaves an earlier one standing', () => {
  expect([look({}).plumb, look({ posts: [post(2)] }).plumb]).toEqual([null, null]);
  const plumb = { slope: 0.1, convergence: 0 };
  expect(look({ before: { plumb } }).plumb).toBe(plumb);
});

test('a room is dark when nothing in it is bright', () => {
  expect([look({}).dark, look({ light: 0.5 }).dark]).toEqual([false, true]);
});

test.each([
  ['a classmate behind the kicks', { x: 210, y: 115, reach: 55 }, true],
  ['a classmate off to the side', { x: 305, y: 115, reach: 55 }, false],
  ['a pad holder', { x: 240, y: 120, reach: 90 }, false],
])('%s', (_, other, peopleBehind) => {
  expect(look({ others: [other] })).toMatchObject({ peopleBehind });
});
