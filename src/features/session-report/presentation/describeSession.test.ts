import * as fc from 'fast-check';

import { formatFor, i18n } from '@/i18n';
import { aSession, steadyHeartRate } from '@/test/records';

import { describeSession } from './describeSession';

const words = { t: i18n.getFixedT('en'), format: formatFor('en') };
const CALM = {
  weekLoad: 0,
  previousWeekLoad: 0,
  form: null,
  unwell: false,
  restingHrWarning: false,
  testDueNextDay: false,
};

function report(session, { earlier = [], earlierSets = [], ...training } = {}) {
  return describeSession(
    {
      session: aSession(session),
      earlier: earlier.map(aSession),
      earlierSets,
      training: { ...CALM, ...training },
    },
    words,
  );
}
const said =
  (section) =>
  (...given) =>
    report(...given).overview[section].blocks[0].remarks.map(({ text }) => text);
const [insights, steps] = [said(1), said(2)];
const times = (count, session) => Array(count).fill(session);
const withPulse = (avgBpm, rpe) => ({
  rpe,
  avgBpm,
  peakBpm: avgBpm,
  zoneSec: [3600, 0, 0, 0, 0],
  trimp: 50,
  load: 50,
  loadSource: 'trimp',
});
const treadmill = (speeds) => {
  const seconds = speeds.map((kmh) => 3600 / kmh);
  const startOf = (index) => seconds.slice(0, index).reduce((a, b) => a + b, 0);
  return {
    type: 'run_treadmill',
    activeSec: startOf(speeds.length),
    distanceM: speeds.length * 1000,
    speedEntries: speeds.map((kmh, index) => ({ t: startOf(index) * 1000, kmh })),
  };
};

describe('the summary', () => {
  it('is complete without heart rate, and says where the load came from', () => {
    const { overview, details } = report({ rpe: 6 });
    expect(overview[0].blocks[0]).toMatchObject({ kind: 'ring', value: '6/10', fraction: 0.6 });
    expect(overview[0].blocks[2].text).toBe('The load comes from your effort: RPE 6 × 60 min ÷ 10.');
    expect(details).toEqual([]);
  });

  it('says when a failing strap left the load to the effort', () => {
    const { overview } = report({ trimp: 3, avgBpm: 150, peakBpm: 150, zoneSec: [0, 720, 0, 0, 0] });
    expect(overview[0].blocks[2].text).toMatch(/covered only 20% of the session/);
  });
});

describe('insights', () => {
  it('compare the load with the usual one, on the same scale only', () => {
    expect(insights({ rpe: 9 }, { earlier: times(3, { rpe: 6 }) })[0]).toMatch(
      /54 is 50% above your usual 36/,
    );
    expect(insights({ rpe: 9 }, { earlier: times(3, withPulse(150, 6)) })).toEqual([
      expect.stringMatching(/do not compare/),
    ]);
  });

  it("set felt effort against the athlete's own at that pulse", () => {
    const earlier = times(3, withPulse(152, 4));
    expect(insights(withPulse(150, 6), { earlier })[0]).toMatch(
      /felt harder.*RPE 6, where 150 bpm usually goes with about 4/,
    );
    expect(insights(withPulse(150, 6)).join()).not.toMatch(/felt/);
  });

  it('give work to rest, and notice recovery slowing between rounds', () => {
    const roundSpans = [0, 1, 2].map((round) => ({ start: round * 240_000, end: round * 240_000 + 120_000 }));
    const restingAt = [150, 160, 172];
    const hrSamples = steadyHeartRate(180, 660).map(({ t }) => ({
      t,
      bpm: t % 240_000 > 130_000 ? restingAt[Math.floor(t / 240_000)] : 180,
    }));
    const session = { type: 'kyorugi', activeSec: 660, rounds: 3, roundSpans, hrSamples };
    expect(insights(session).slice(0, 2)).toEqual([
      expect.stringMatching(/fell 30 bpm after the early rounds and 8 after/),
      expect.stringMatching(/1\.0 to 1: rounds of 2 min, rests of 2 min/),
    ]);
    expect(steps(session)).toContain('To train at match rhythm, cut the rests to 1 min.');
  });

  it('find a fading pace, and give the pace to set out at', () => {
    expect(insights(treadmill([12, 12, 10, 10]))[0]).toMatch(
      /faded by 20%: 5:00 \/km in the first half, 6:00/,
    );
    expect(steps(treadmill([12, 12, 10, 10]))).toContain('Set out at 5:30 /km and hold it.');
  });

  it('call a run the fastest only against runs as long', () => {
    expect(insights(treadmill([12, 12]), { earlier: times(3, treadmill([10, 10, 10])) })[0]).toMatch(
      /fastest run.*5:00 \/km, from 6:00/,
    );
    expect(insights(treadmill([12, 12]), { earlier: times(3, treadmill([10])) })[0]).toMatch(
      /longest run.*2 km, past 1 km/,
    );
  });

  it('find a best lift, however the exercise was spelled', () => {
    const session = { type: 'strength', strengthSets: [{ exercise: 'Squat', reps: 5, kg: 82.5 }] };
    expect(insights(session, { earlierSets: [{ exercise: 'squat', reps: 5, kg: 80 }] })[0]).toBe(
      'A new best in Squat: 82.5 kg, up from 80 kg.',
    );
  });

  it('warn of a jump in the week', () => {
    expect(insights({}, { weekLoad: 320, previousWeekLoad: 200 })[0]).toMatch(/320, up 60% on the 200/);
  });
});

it.each([
  [{ unwell: true, restingHrWarning: true }, 5, /Rest until/],
  [{ restingHrWarning: true }, 5, /only the main session/],
  [{ form: { tsb: -24, band: 'overloaded' } }, 5, /down to −24/],
  [{ form: { tsb: -12, band: 'tired' }, testDueNextDay: true }, 5, /−12. Keep it to light/],
  [{ form: { tsb: 2, band: 'ready' } }, 8, /After an RPE of 8/],
  [{ testDueNextDay: true }, 5, /test is due/],
  [{ form: { tsb: 2, band: 'ready' } }, 5, /\+2, so there is room/],
])('the next day follows %j at RPE %i', (training, rpe, step) => {
  expect(steps({ rpe }, training)[0]).toMatch(step);
});

it('always says one to four things, each with a figure and nothing left blank', () => {
  const rpe = fc.integer({ min: 0, max: 10 });
  const session = fc.oneof(
    fc.record({ rpe, activeSec: fc.nat(9000), rounds: fc.nat(9), volumeKg: fc.nat(9000) }),
    fc.tuple(fc.integer({ min: 40, max: 220 }), rpe).map(([bpm, felt]) => withPulse(bpm, felt)),
    fc.array(fc.integer({ min: 5, max: 20 }), { minLength: 1 }).map(treadmill),
  );
  const history = fc.record({
    earlier: fc.array(session),
    weekLoad: fc.nat(900),
    previousWeekLoad: fc.nat(900),
  });
  fc.assert(
    fc.property(session, history, (given, state) => {
      expect([1, 2, 3, 4]).toContain(insights(given, state).length);
      insights(given, state).forEach((text) => expect(text).toMatch(/\d/));
      expect(JSON.stringify(report(given, state))).not.toMatch(/{{|NaN|∞|undefined|report\./);
    }),
    { seed: 1, numRuns: 300 },
  );
});
