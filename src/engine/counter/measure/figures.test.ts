import { mean } from '@/shared/domain/numbers';
import { during, eachLandmark } from '@/test/kicker/edits';
import { collapseLegs } from '@/test/kicker/faults';
import { LEFT } from '@/test/kicker/figure';
import { createRandom } from '@/test/kicker/random';
import { trial } from '@/test/kicker/kicksIn';

import { setFigures } from '..';
import { kickPowerW } from '../anatomy';

const SET = { kicks: 12, overMs: 9000 };
const meanOf = (kicks, figure) => mean(kicks.map((kick) => kick[figure]));
const speedOf = (kicks) => meanOf(kicks, 'velocityMs');
const attempt = (options, edit?) =>
  trial(
    { script: [{ stand: 500 }, SET], faults: { noisePx: 1 }, sensors: true, equalLegs: true, ...options },
    edit,
  );
const inRoom = (room) => (frames) =>
  frames.map((frame) => ({ ...frame, room: { plumb: null, dark: false, peopleBehind: false, ...room } }));

/** The constants allow for the real model's errors, so faultless keypoints read a little fast and high. */
function expectTrueFigures(found, truth) {
  expect(found.map((kick) => kick.doubt)).toEqual(truth.map(() => null));
  expect(Math.abs(speedOf(found) / speedOf(truth) - 1)).toBeLessThan(0.15);
  expect(Math.abs(meanOf(found, 'heightCm') - meanOf(truth, 'heightCm'))).toBeLessThan(7);
}

test('the same kicks read alike from the floor, from a hand and through a wide lens', () => {
  const [level, ...others] = [
    {},
    { heightM: 0.15 },
    { heightM: 1.5, rollDeg: -5 },
    { fieldOfViewDeg: 85, distanceM: 2.2 },
  ].map((camera) => attempt({ camera: { azimuthDeg: 40, ...camera } }).counted);
  for (const other of others) {
    expect(Math.abs(speedOf(other) / speedOf(level) - 1)).toBeLessThan(0.05);
    expect(Math.abs(meanOf(other, 'heightCm') - meanOf(level, 'heightCm'))).toBeLessThan(3);
  }
});

test.each([
  ['side-on', { camera: { azimuthDeg: 0 } }],
  ['from the diagonal', { camera: { azimuthDeg: 45 } }],
  ['from the front', { camera: { azimuthDeg: 85 } }],
  ['from the other side', { camera: { azimuthDeg: 170 } }],
  ['at 15 frames a second', { fps: 15 }],
  ['at 60 frames a second', { fps: 60 }],
  ['in a trace without sensors', { sensors: false }],
  ['for a child with no leg length', { body: { heightCm: 128, weightKg: 28, legLengthCm: null } }],
])('speed and height are true %s', (_, options) => {
  const { counted, truth } = attempt(options);
  expectTrueFigures(counted, truth);
});

test('the uprights of the room stand in for the gravity sensor', () => {
  const camera = { azimuthDeg: 45, heightM: 0.15, tiltDeg: 14, rollDeg: 4 };
  const plumb = { slope: Math.tan(0.07), convergence: Math.tan(0.244) / 493 };
  const { counted, truth } = attempt({ camera, sensors: false }, inRoom({ plumb }));
  expectTrueFigures(counted, truth);
});

test('each set is measured from where it was kicked', () => {
  const script = [SET, { stand: 6000, towardCameraM: 1.2 }, SET];
  const { counted, truth } = attempt({ script, camera: { distanceM: 4.2 } });
  expectTrueFigures(counted.slice(0, 12), truth.slice(0, 12));
  expectTrueFigures(counted.slice(12), truth.slice(12));
});

test('the figures stay true for an athlete who creeps toward the camera', () => {
  const { counted, truth } = attempt({
    script: [{ kicks: 24, overMs: 18_000, towardCameraM: 1 }],
    camera: { distanceM: 4.2 },
  });
  expectTrueFigures(counted.slice(0, 8), truth.slice(0, 8));
  expectTrueFigures(counted.slice(-8), truth.slice(-8));
});

test('equally fast legs read alike', () => {
  const { counted } = attempt({ camera: { azimuthDeg: 10 } });
  const [left, right] = ['left', 'right'].map((leg) => speedOf(counted.filter((kick) => kick.leg === leg)));
  expect(Math.abs(left / right - 1)).toBeLessThan(0.06);
});

test('an athlete who slows by a fifth reads so', () => {
  const { counted } = attempt({
    script: [
      { ...SET, kickMs: 560 },
      { ...SET, kickMs: 700 },
    ],
  });
  expect(speedOf(counted.slice(12)) / speedOf(counted.slice(0, 12))).toBeCloseTo(0.8, 1);
});

test('a video with each picture twice reads as it does with each once', () => {
  const random = createRandom(3);
  const redrawn = eachLandmark(([x, y, ...rest]) => [
    x + random.normal(0.5),
    y + random.normal(0.5),
    ...rest,
  ]);
  const doubled = (frames) =>
    frames.flatMap((frame) => [frame, ...redrawn([{ ...frame, t: frame.t + 1000 / 60 }])]);
  expect(speedOf(attempt({}, doubled).counted) / speedOf(attempt({}).counted)).toBeCloseTo(1, 1.6);
});

test('a frame with both legs on the standing one makes no spike', () => {
  const { counted, truth } = attempt({});
  const spoiled = attempt({}, during(truth[3].t - 110, truth[3].t - 77, collapseLegs)).counted;
  expect(Math.abs(spoiled[3].velocityMs / counted[3].velocityMs - 1)).toBeLessThan(0.08);
});

test('a low attempt has its own figures', () => {
  const { all, truth } = attempt({ script: [SET, { kicks: 1, overMs: 750, height: 0.78 }, SET] });
  expect(all[12]).toMatchObject({ tooLow: true, doubt: null });
  expect(Math.abs(all[12].heightCm - truth[12].heightCm)).toBeLessThan(9);
  expect(Math.abs(all[12].velocityMs / truth[12].velocityMs - 1)).toBeLessThan(0.2);
});

test('power is half the leg mass times the speed squared, over the time from foot-off to the top', () => {
  expect(kickPowerW({ weightKg: 70 }, 10, 250)).toBeCloseTo(2240);
  const { counted } = attempt({ script: [{ ...SET, kickMs: 600 }] });
  const riseMs = mean(
    counted.map(({ velocityMs, powerW }) => (1000 * 0.5 * 0.16 * 68 * velocityMs ** 2) / powerW),
  );
  expect(riseMs).toBeGreaterThan(190);
  expect(riseMs).toBeLessThan(300);
});

describe('a figure that cannot be trusted is withheld', () => {
  const withheld = (doubt) => ({ avgVelocityMs: null, avgPowerW: null, doubt });

  test.each([
    ['at 8 frames a second', { fps: 8 }, 'fewFrames'],
    ['for kicks away from the camera', { camera: { azimuthDeg: -60 } }, 'badAngle'],
    ['for three kicks', { script: [{ kicks: 3, overMs: 2400 }] }, 'fewKicks'],
    ['for one leg alone', { script: [{ ...SET, legs: ['right'] }] }, 'oneLeg'],
  ])('%s', (_, options, doubt) => {
    expect(setFigures(attempt(options).counted)).toMatchObject({ ...withheld(doubt), impactHeightCm: null });
  });

  test.each([
    ['lostFoot', {}],
    ['peopleBehind', { peopleBehind: true }],
    ['poorLight', { dark: true }],
  ])('when the rising foot is drawn all over the place, as %s', (doubt, room) => {
    const random = createRandom(5);
    const astray = eachLandmark(([x, y, ...rest], index) => {
      const rising = [LEFT.ankle, LEFT.ankle + 1].includes(index) && y > 215 && y < 340;
      return rising ? [x + random.normal(30), y + random.normal(10), ...rest] : [x, y, ...rest];
    });
    const { counted } = attempt({}, (frames) => inRoom(room)(astray(frames)));
    expect(setFigures(counted)).toMatchObject(withheld(doubt));
  });

  test.each([
    [5, { avgVelocityMs: expect.any(Number), impactHeightCm: expect.any(Number), doubt: null }],
    [30, { avgVelocityMs: expect.any(Number), impactHeightCm: null, doubt: 'tiltedCamera' }],
    [55, { avgVelocityMs: null, impactHeightCm: null, doubt: 'tiltedCamera' }],
  ])('as far as an unknown tilt matters, at %i degrees from side-on', (azimuthDeg, figures) => {
    const { counted } = attempt({ sensors: false, camera: { azimuthDeg } }, inRoom({}));
    expect(setFigures(counted)).toMatchObject(figures);
  });

  test('for the one kick whose rise went unseen, and not for its set', () => {
    const top = attempt({}).truth[3].t;
    const { counted } = attempt({}, (frames) => frames.filter(({ t }) => t < top - 230 || t > top - 40));
    expect(counted[3]).toMatchObject({ velocityMs: null, powerW: null, doubt: 'lostFoot' });
    expect(setFigures(counted)).toMatchObject({ avgVelocityMs: expect.any(Number), doubt: null });
  });

  test('and a set without kicks has neither figures nor doubt', () => {
    const { all } = attempt({ script: [{ ...SET, height: 0.7 }] });
    expect(setFigures(all)).toEqual({ ...withheld(null), impactHeightCm: null });
  });
});
