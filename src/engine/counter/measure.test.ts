import { mean } from '@/shared/domain/numbers';
import { during } from '@/test/kicker/edits';
import { collapseLegs } from '@/test/kicker/faults';
import { trial } from '@/test/kicker/kicksIn';

import { setFigures } from '.';
import { kickPowerW } from './anatomy';

const SET = { kicks: 12, overMs: 9000 };
const meanOf = (kicks, figure) => mean(kicks.map((kick) => kick[figure]));
const attempt = (options, edit?) =>
  trial({ script: [{ stand: 500 }, SET], faults: { noisePx: 1 }, ...options }, edit);

function expectTrueFigures(found, truth) {
  expect(found.map((kick) => kick.doubt)).toEqual(truth.map(() => null));
  expect(Math.abs(meanOf(found, 'velocityMs') / meanOf(truth, 'velocityMs') - 1)).toBeLessThan(0.1);
  expect(Math.abs(meanOf(found, 'heightCm') - meanOf(truth, 'heightCm'))).toBeLessThan(4);
}

test.each([
  ['side-on', { camera: { azimuthDeg: 0 } }],
  ['from the diagonal', { camera: { azimuthDeg: 45 } }],
  ['from the front', { camera: { azimuthDeg: 85 } }],
  ['from the other side', { camera: { azimuthDeg: 170 } }],
  ['at 15 frames a second', { fps: 15 }],
  ['at 60 frames a second', { fps: 60 }],
  ['on a tilted phone', { camera: { rollDeg: 12 } }],
  [
    'for a child with no leg length',
    { body: { heightCm: 128, weightKg: 28, legLengthCm: null }, camera: { heightM: 0.7 } },
  ],
])('speed and height are true %s', (_, options) => {
  const { counted, truth } = attempt(options);
  expectTrueFigures(counted, truth);
});

test('speed and height stay true when the athlete comes back nearer after a rest', () => {
  const script = [SET, { stand: 4000, towardCameraM: 1.2 }, SET];
  const { counted, truth } = attempt({ script, camera: { distanceM: 4.2 } });
  expectTrueFigures(counted.slice(0, 12), truth.slice(0, 12));
  expectTrueFigures(counted.slice(12), truth.slice(12));
});

test('an athlete who slows by a fifth reads so', () => {
  const { counted } = attempt({
    script: [
      { ...SET, kickMs: 560 },
      { ...SET, kickMs: 700 },
    ],
  });
  expect(meanOf(counted.slice(12), 'velocityMs') / meanOf(counted.slice(0, 12), 'velocityMs')).toBeCloseTo(
    0.8,
    1,
  );
});

test('a frame with both legs on the standing one makes no spike', () => {
  const script = [{ stand: 500 }, { kicks: 1, overMs: 1000 }];
  const [clean] = attempt({ script }).counted;
  const [spoiled] = attempt({ script }, during(890, 910, collapseLegs)).counted;
  expect(Math.abs(spoiled.velocityMs / clean.velocityMs - 1)).toBeLessThan(0.12);
});

test('power is half the leg mass times the speed squared, over the time from foot-off to the top', () => {
  expect(kickPowerW({ weightKg: 70 }, 10, 250)).toBeCloseTo(2240);
  const { counted } = attempt({ script: [{ ...SET, kickMs: 600 }] });
  for (const { velocityMs, powerW } of counted) {
    const riseMs = (1000 * 0.5 * 0.16 * 68 * velocityMs ** 2) / powerW;
    expect(riseMs).toBeGreaterThan(180);
    expect(riseMs).toBeLessThan(330);
  }
});

describe('a figure that cannot be trusted is withheld', () => {
  const withheld = (doubt) => ({ avgVelocityMs: null, avgPowerW: null, doubt });

  test('at 8 frames a second', () => {
    expect(setFigures(attempt({ fps: 8 }).counted)).toMatchObject(withheld('fewFrames'));
  });

  test('for kicks away from the camera', () => {
    expect(setFigures(attempt({ camera: { azimuthDeg: -85 } }).counted)).toMatchObject(withheld('badAngle'));
  });

  test('for the one kick whose rise went unseen, and not for its set', () => {
    const { truth } = attempt({});
    const top = truth[3].t;
    const { counted } = attempt({}, (frames) => frames.filter(({ t }) => t < top - 230 || t > top - 40));
    expect(counted[3]).toMatchObject({ velocityMs: null, powerW: null, doubt: 'lostFoot' });
    expect(setFigures(counted)).toMatchObject({ avgVelocityMs: expect.any(Number), doubt: null });
  });

  test('for a speed far above those around it', () => {
    const steady = { kicks: 5, overMs: 5000, kickMs: 900 };
    const { counted } = attempt({ script: [steady, { kicks: 1, overMs: 1000, kickMs: 380 }, steady] });
    expect(counted.filter((kick) => kick.doubt)).toEqual([counted[5]]);
    expect(counted[5]).toMatchObject({ velocityMs: null, heightCm: expect.any(Number) });
  });

  test('and a set without kicks has neither figures nor doubt', () => {
    const { all } = attempt({ script: [{ ...SET, height: 0.7 }] });
    expect(setFigures(all)).toEqual({ ...withheld(null), impactHeightCm: null });
  });
});
