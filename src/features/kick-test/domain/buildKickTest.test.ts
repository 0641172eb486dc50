import { builtKickTest, evenKicks, fallingPulse, TESTED_BODY } from '@/test/builtKickTest';

import { buildHandTest, datedOn, withCounts } from './buildKickTest';
import { overall } from './metrics';

const good = { trackedPct: 90, longestHoleMs: 2999, fps: 30 };
/** Jackson's equation for a man of 25 with a BMI of 22.86. */
const BASE_VO2 = 54.04;

it('gives a fatigue index of 25% for 20, 18 and 15 kicks', () => {
  expect(builtKickTest()).toMatchObject({ totalKicks: 53, fatigueIndexPct: 25, flagged: false });
});

it('takes asymmetry from the legs that kicked', () => {
  const kicks = evenKicks([12, 0, 8], (_, set) => ({ leg: set ? 'right' : 'left' }));
  expect(builtKickTest({ kicks }).asymmetryPct).toBe(20);
});

it('has no fatigue index or asymmetry without kicks', () => {
  expect(builtKickTest({ kicks: [] })).toMatchObject({
    totalKicks: 0,
    fatigueIndexPct: null,
    asymmetryPct: null,
  });
});

it('counts a kick only when its top is inside a set, and a low attempt never', () => {
  const [kick] = evenKicks([1]);
  const kicks = [-1, 0, 44_999, 45_000, 74_999, 195_000].map((t) => ({ ...kick, t }));
  const test = builtKickTest({ kicks: [...kicks, { ...kick, t: 80_000, tooLow: true }] });
  expect(test.sets.map(({ kicks: count, tooLow }) => [count, tooLow])).toEqual([
    [2, 0],
    [0, 1],
    [0, 0],
  ]);
  expect(test.kicks).toHaveLength(3);
});

it.each([
  [good, false],
  [{ ...good, trackedPct: 89 }, true],
  [{ ...good, longestHoleMs: 3000 }, true],
  [{ ...good, slowestFps: 10 }, false],
  [{ ...good, slowestFps: 9.7 }, true],
])('flags %j: %s', (quality, flagged) => {
  expect(builtKickTest({ quality: [good, quality, good] }).flagged).toBe(flagged);
});

it('gives no fatigue index from a flagged set, until a coach types its count', () => {
  const test = builtKickTest({
    kicks: evenKicks([90, 90, 47]),
    quality: [good, good, { ...good, slowestFps: 7 }],
  });
  expect(test).toMatchObject({ fatigueIndexPct: null, asymmetryPct: null });
  expect(withCounts(test, [90, 90, 81])).toMatchObject({ fatigueIndexPct: 10, flagged: true });
});

it('makes a sound test of counts alone, with none of the camera’s figures', () => {
  const { id, protocol, athleteId, body, physiology, startedAt } = builtKickTest();
  const given = { id, protocol, athleteId, body, physiology, ...datedOn('2025-01-31', startedAt) };
  expect(buildHandTest(given, [60, 54, 45])).toMatchObject({
    source: 'hand',
    day: '2025-01-31',
    totalKicks: 159,
    fatigueIndexPct: 25,
    asymmetryPct: null,
    flagged: false,
    sets: Array(3).fill({ avgVelocityMs: null, doubt: null }),
  });
});

it('weights a figure by kicks, and withholds it when under half were measured', () => {
  const speeds = (bySet) =>
    builtKickTest({ kicks: evenKicks([30, 10, 10], (_, set) => ({ velocityMs: bySet[set] })) }).sets;
  expect(overall(speeds([9, 5, null]), 'avgVelocityMs')).toBe(8);
  expect(overall(speeds([null, 5, 5]), 'avgVelocityMs')).toBeNull();
});

describe('heart rate', () => {
  it('takes recovery from the medians of the last 3 s, so that one wild reading changes nothing', () => {
    const hrSamples = fallingPulse(184, 160).map((sample) =>
      sample.t === 194_000 ? { ...sample, bpm: 230 } : sample,
    );
    expect(builtKickTest({ hrSamples })).toMatchObject({ hrEndSet3: 184, hrEndRest3: 160, hrRecovery: 24 });
  });

  it('has no recovery when the strap dropped before the end', () => {
    const hrSamples = [...fallingPulse(184, 160).slice(0, 221), { t: 223_000, bpm: 0 }];
    expect(builtKickTest({ hrSamples })).toMatchObject({ hrEndSet3: 184, hrRecovery: null, vo2Est: null });
  });

  it('adds TRIMP to the load, else an effort of 9', () => {
    expect(builtKickTest({ hrSamples: fallingPulse(150, 150) }).load).toBeCloseTo(16.74 * 0.375, 2);
    expect(builtKickTest()).toMatchObject({ load: 3.375, trimp: null, kcal: null });
  });
});

describe('estimated VO₂', () => {
  const usual = { kicks: evenKicks([70, 66, 64]), hrSamples: fallingPulse(185, 170) };

  it('moves from the base with kicks and recovery, within bounds', () => {
    expect(builtKickTest(usual).vo2Est).toBeCloseTo(BASE_VO2, 1);
    const strong = { kicks: evenKicks([80, 76, 74]), hrSamples: fallingPulse(185, 100) };
    expect(builtKickTest(strong).vo2Est).toBeCloseTo(BASE_VO2 + 1.5 + 1, 1);
  });

  it('is withheld under 18 and on a flagged test', () => {
    expect(builtKickTest({ ...usual, body: { ...TESTED_BODY, birthYear: 2009 } }).vo2Est).toBeNull();
    expect(builtKickTest({ ...usual, quality: [good, good, { ...good, trackedPct: 50 }] }).vo2Est).toBeNull();
  });

  it('follows a corrected count, which leaves the camera’s as it was', () => {
    const corrected = withCounts(builtKickTest(usual), [100, 66, 64]);
    expect(corrected).toMatchObject({ totalKicks: 230, fatigueIndexPct: 36, asymmetryPct: 0 });
    expect(corrected.sets[0]).toMatchObject({ kicks: 100, leftKicks: 35, rightKicks: 35 });
    expect(corrected.vo2Est).toBeCloseTo(BASE_VO2 + 1.5, 1);
  });
});

it('keeps only the measures of the person that it is given', () => {
  const athlete = { ...TESTED_BODY, id: 'a', alias: 'A1' };
  expect(builtKickTest({ body: athlete }).body).toEqual(TESTED_BODY);
});
