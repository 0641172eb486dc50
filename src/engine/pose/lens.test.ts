import * as fc from 'fast-check';
import { fieldOfView, gravityFromAngles, tiltOf } from './lens';

// The world's z is up. A thing is three axes in the world, and is turned by the right-hand rule.
const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);
const opposite = (a) => a.map((value) => -value);
function turned(axes, [x, y, z], degrees) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return axes.map((v) => {
    const cross = [y * v[2] - z * v[1], z * v[0] - x * v[2], x * v[1] - y * v[0]];
    return v.map((value, i) => value * cos + cross[i] * sin + [x, y, z][i] * dot([x, y, z], v) * (1 - cos));
  });
}
const gravityOn = (device) => {
  const [x, y, z] = device.map((axis) => dot(axis, [0, 0, -9.81]));
  return { x, y, z };
};
const LYING_FLAT = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

test('either camera, in any turn of the screen, reads the tilt that it was given', () => {
  const angle = fc.integer({ min: -80, max: 80 });
  const facings = fc.constantFrom('front', 'back');
  fc.assert(
    fc.property(angle, angle, facings, fc.constantFrom(0, 90, 180, -90), (pitch, roll, facing, turn) => {
      const level = [LYING_FLAT[0], LYING_FLAT[2], LYING_FLAT[1]];
      const raised = turned(level, level[0], pitch);
      // Seen from behind, a turn about the line of sight is clockwise.
      const [right, up, sight] = turned(raised, raised[2], roll);
      const screen = facing === 'back' ? [right, up, opposite(sight)] : [opposite(right), up, sight];
      // To its user, a turn about the axis that comes out of the screen is anticlockwise.
      const device = turned(screen, screen[2], turn);
      expect(tiltOf(gravityOn(device), facing, turn)).toEqual({
        pitchDeg: expect.closeTo(pitch),
        rollDeg: expect.closeTo(roll),
      });
    }),
    { seed: 1 },
  );
});

test('a phone that leans back on a wall looks up with its front camera, and down with its back one', () => {
  const down = { x: 0, y: -9.5, z: -2.37 };
  expect(tiltOf(down, 'front', 0).pitchDeg).toBeCloseTo(14, 1);
  expect(tiltOf(down, 'back', 0).pitchDeg).toBeCloseTo(-14, 1);
});

test.each([null, { x: 0, y: 0, z: 0 }, { x: NaN, y: 1, z: 0 }])('a reading of %j gives no tilt', (down) => {
  expect(tiltOf(down, 'back', 0)).toEqual({ pitchDeg: null, rollDeg: null });
});

test("a browser's angles are turns about z, then the new x, then the new y", () => {
  const angle = (max) => fc.integer({ min: -max, max });
  fc.assert(
    fc.property(angle(180), angle(180), angle(90), (alpha, beta, gamma) => {
      let device = turned(LYING_FLAT, LYING_FLAT[2], alpha);
      device = turned(device, device[0], beta);
      device = turned(device, device[1], gamma);
      const [found, real] = [gravityFromAngles(beta, gamma), gravityOn(device)];
      for (const axis of 'xyz') expect(9.81 * found[axis]).toBeCloseTo(real[axis]);
    }),
    { seed: 1 },
  );
});

test('a 26 mm lens sees 69 degrees, and a focal length that no phone has is not believed', () => {
  expect(fieldOfView(36, 26)).toBeCloseTo(69.4, 1);
  expect([4.3, 0, NaN, undefined, 120].map((focal) => fieldOfView(36, focal))).toEqual(Array(5).fill(null));
});
