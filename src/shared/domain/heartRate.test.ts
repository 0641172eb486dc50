import { aPhysiology, aProfile, steadyHeartRate } from '@/test/records';

import { analyseHeartRate, resolvePhysiology, zoneOf } from './heartRate';

const male = aPhysiology();
const TEN_MINUTES = 600_000;
const analyse = (samples, physiology = male, durationMs = TEN_MINUTES) =>
  analyseHeartRate(samples, durationMs, physiology);
const shifted = (samples, ms) => samples.map(({ t, bpm }) => ({ t: t + ms, bpm }));

describe('zones', () => {
  it('give the lower bound to the zone, and clamp the reserve', () => {
    expect([30, 137, 138, 150, 151, 163, 164, 176, 177, 230].map((bpm) => zoneOf(bpm, male))).toEqual([
      1, 1, 2, 2, 3, 3, 4, 4, 5, 5,
    ]);
  });
});

describe('analyseHeartRate', () => {
  it('gives Banister TRIMP for each sex, and Karvonen calories', () => {
    const steady = steadyHeartRate(150, 600);
    expect(analyse(steady)).toMatchObject({
      zoneSec: [0, 600, 0, 0, 0],
      avgBpm: 150,
      peakBpm: 150,
      coverage: 1,
    });
    expect(analyse(steady).trimp).toBeCloseTo(16.74, 2);
    expect(analyse(steady, aPhysiology({ sex: 'female' })).trimp).toBeCloseTo(18.92, 2);
    // 90/130 × 50 ml/kg/min × 68 kg × 10 min ÷ 1000 × 5
    expect(analyse(steady).kcal).toBeCloseTo(117.69, 2);
  });

  it('field case 3: counts nothing after a strap dies silently', () => {
    const figures = analyse(steadyHeartRate(150, 121));
    expect(figures.zoneSec[1]).toBe(120);
    expect(figures.trimp).toBeCloseTo(3.35, 2);
  });

  it('field case 4: counts repeated notifications once', () => {
    const minute = steadyHeartRate(150, 60);
    expect(analyse([...minute, ...minute, ...minute], male, 60_000).zoneSec[1]).toBe(60);
  });

  it('field case 5: starts with a strap that joins late', () => {
    const figures = analyse(shifted(steadyHeartRate(150, 540), 60_000));
    expect(figures.zoneSec[1]).toBe(540);
    expect(figures.trimp).toBeCloseTo(15.07, 2);
  });

  it('weights by time, holds a sample for 15 s at most, and stops at a disconnect', () => {
    const samples = [
      [0, 100],
      [15, 180],
      [16, 0],
      [20, 180],
      [36, 100],
    ].map(([second, bpm]) => ({ t: second * 1000, bpm }));
    expect(analyse(samples, male, 40_000)).toMatchObject({ zoneSec: [19, 0, 0, 0, 1], avgBpm: 104 });
  });

  it('has no figures without a sample', () => {
    expect(analyse([])).toMatchObject({ trimp: null, kcal: null, avgBpm: null, coverage: 0 });
  });
});

describe('resolvePhysiology', () => {
  const now = Date.parse('2030-06-01');
  const unknown = aProfile({ hrMax: null, hrRest: null });

  it('assumes what the profile leaves out, and says so', () => {
    expect(resolvePhysiology(unknown, now)).toMatchObject({
      hrMax: 187,
      hrMaxAssumed: true,
      hrRest: 60,
      hrRestAssumed: true,
    });
    expect(resolvePhysiology(unknown, now).vo2Max).toBeCloseTo(52.63, 2);
  });

  it('takes the profile over the baseline, and a measured VO₂max over the estimate', () => {
    const known = { restingBaseline: 48, measuredVo2: 61 };
    expect(resolvePhysiology(unknown, now, known)).toMatchObject({
      hrRest: 48,
      hrRestAssumed: false,
      vo2Max: 61,
    });
    expect(resolvePhysiology(aProfile({ hrRest: 55 }), now, known).hrRest).toBe(55);
  });
});

describe('a pulse that leaps', () => {
  const figures = (bpmAt) =>
    analyseHeartRate(
      Array.from({ length: 61 }, (_, second) => ({ t: second * 1000, bpm: bpmAt(second) })),
      60_000,
      aPhysiology({ hrRest: 60, hrMax: 190 }),
    );

  it.each([
    ['one sample', [30], 248],
    ['two samples', [30, 31], 220],
    ['the first sample', [0], 248],
    ['one low sample', [30], 40],
  ])('for %s is neither the peak nor in a zone of its own', (_, seconds, bpm) => {
    expect(figures((second) => (seconds.includes(second) ? bpm : 150))).toEqual(figures(() => 150));
  });

  it('and stays there is believed from its first sample', () => {
    expect(figures((second) => (second < 30 ? 120 : 185))).toMatchObject({
      peakBpm: 185,
      zoneSec: [30, 0, 0, 0, 30],
    });
  });
});
