import * as fc from 'fast-check';

import { createKicker } from '@/test/kicker';
import { mirrored, moved } from '@/test/kicker/edits';
import { kicksIn, trial } from '@/test/kicker/kicksIn';

import { createFramingCheck, setFigures } from '.';

const SEEDED = { seed: 345, numRuns: 10 };
const within = (min, max) => fc.double({ min, max, noNaN: true });

const performance = fc
  .record({
    seed: fc.nat(),
    azimuthDeg: fc.integer({ min: 0, max: 180 }),
    legs: fc.array(fc.constantFrom('left', 'right'), { minLength: 6, maxLength: 6 }),
    perSecond: within(0.8, 2.5),
    height: within(1.1, 1.6),
    rollDeg: within(0, 90),
  })
  .map(({ seed, azimuthDeg, perSecond, ...kick }) => ({
    seed,
    camera: { azimuthDeg },
    faults: { noisePx: 1 },
    script: [{ stand: 200 }, { kicks: 6, overMs: 6000 / perSecond, ...kick }, { stand: 200 }],
  }));

function expectTrueCount(options, edit?) {
  const { truth, legs } = trial(options, edit);
  expect(legs).toEqual(truth.map((kick) => kick.leg));
}

test('the count does not change with scale or position', () => {
  const placement = fc.tuple(within(0.3, 4), within(-200, 200), within(-150, 150));
  fc.assert(
    fc.property(performance, placement, (options, place) => expectTrueCount(options, moved(...place))),
    SEEDED,
  );
});

test('the count does not change with mirroring', () => {
  fc.assert(
    fc.property(performance, (options) => expectTrueCount(options, mirrored)),
    SEEDED,
  );
});

test('the count does not change with a frame rate from 15 to 60', () => {
  fc.assert(
    fc.property(performance, fc.integer({ min: 15, max: 60 }), (options, fps) =>
      expectTrueCount({ ...options, fps }),
    ),
    SEEDED,
  );
});

describe('no input gives NaN', () => {
  const { body, frames } = createKicker({ script: [{ kicks: 4, overMs: 2400 }] });
  const clean = frames();
  const wild = fc.oneof(fc.float(), within(-700, 700), fc.constantFrom(0, NaN, Infinity));

  function expectFinite(input) {
    const check = createFramingCheck();
    const kicks = kicksIn(input, body);
    const numbers = [...kicks, setFigures(kicks), ...input.map((frame) => check.push(frame))].flatMap(
      Object.values,
    );
    expect(
      numbers.filter((value) => typeof value === 'number' && !(Number.isFinite(value) && value >= 0)),
    ).toEqual([]);
  }

  test('frames of random numbers', () => {
    const points = fc.oneof(
      fc.float32Array({ minLength: 132, maxLength: 132, min: 0, max: 600, noNaN: true }),
      fc
        .array(fc.integer({ min: 0, max: 600 }), { minLength: 132, maxLength: 132 })
        .map((all) => Float32Array.from(all)),
      fc.option(fc.float32Array({ maxLength: 140 })),
    );
    const input = fc.array(points, { minLength: 20, maxLength: 40 });
    fc.assert(
      fc.property(input, (all) => expectFinite(all.map((each, i) => ({ ...clean[i], points: each })))),
      SEEDED,
    );
  });

  test('real kicks with wild values among them', () => {
    const damage = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(134), wild), {
      minLength: 30,
      maxLength: 150,
    });
    fc.assert(
      fc.property(damage, (hits) => {
        const input = clean.map((frame) => ({ ...frame, points: frame.points.slice() }));
        for (const [at, slot, value] of hits) {
          if (slot < 132) input[at].points[slot] = value;
          else input[at][['t', 'width', 'height'][slot - 132]] = Math.abs(value);
        }
        expectFinite(input);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });
});
