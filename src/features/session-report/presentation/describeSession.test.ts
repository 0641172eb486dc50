import * as fc from 'fast-check';

import { formatFor, i18n } from '@/i18n';
import { aSession, steadyHeartRate } from '@/test/records';

import { describeClass } from './describeClass';
import { describeSession } from './describeSession';

const wordsIn = (units) => ({ t: i18n.getFixedT('en'), format: formatFor('en', { region: null, units }) });

function contextOf(session, { earlier = [], ...given } = {}) {
  const before = earlier.map(aSession);
  const nothing = { earlierSets: [], practised: [], weeks: { week: 0, previous: 0 }, nextDay: null };
  return { session: aSession(session), earlier: before, bests: before, ...nothing, ...given };
}
const report = (session, given) =>
  describeSession(contextOf(session, given), wordsIn(given?.units ?? 'metric'));
const said =
  (title) =>
  (...given) =>
    report(...given)
      .overview.find((section) => section.title === title)
      ?.blocks[0].remarks.map(({ text }) => text) ?? [];
const [insights, steps] = [said('What stands out'), said('Next steps')];
const summary = (...given) => report(...given).overview[0].blocks;
const sparring = (count, work, rest) => ({
  type: 'kyorugi',
  rounds: count,
  roundSpans: Array.from({ length: count }, (_, n) => ({
    start: n * (work + rest) * 1000,
    end: (n * (work + rest) + work) * 1000,
  })),
});
const lifting = (...strengthSets) => ({ type: 'strength', strengthSets });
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

  it('shows both parts of the load when the strap came off, and takes no headline from the pulse', () => {
    const patchy = { ...withPulse(150, 8), activeSec: 5400, trimp: 100.4, load: 124.4, loadSource: 'mixed' };
    const [ring, , origin] = summary(patchy);
    expect(ring.value).toBe('8/10');
    expect(origin.text).toBe(
      'The load is a TRIMP of 100.4, plus 24.0 for the time without a pulse: RPE 8 × 30 min ÷ 10.',
    );
  });

  it('leads sparring with its rounds and its time in zones 4 and 5', () => {
    const [ring, { stats }] = summary({
      ...sparring(3, 120, 60),
      ...withPulse(140, 8),
      zoneSec: [2700, 0, 0, 600, 300],
    });
    expect([ring.title, ring.value, stats[0]]).toEqual([
      '15:00 in Z4–5',
      '25%',
      { label: 'Rounds', value: '3' },
    ]);
  });

  it('has no ring on strength', () => {
    expect(summary({ ...lifting(), ...withPulse(110, 7) }).map(({ kind }) => kind)).toEqual([
      'stats',
      'text',
    ]);
  });

  it('shows no more pulse than session, only the zones that were used, and shares that add up', () => {
    const [{ blocks }] = report({
      ...withPulse(150, 6),
      activeSec: 600.6,
      zoneSec: [0, 201, 200, 200, 0],
    }).details;
    expect(blocks[0].stats.at(-1)).toEqual({ label: 'Time with pulse', value: '10:00' });
    expect(blocks[2].bars.map(({ value }) => value)).toEqual(['3:20 · 34%', '3:20 · 33%', '3:20 · 33%']);
  });

  it('adds up a class from its parts as they are shown', () => {
    const parts = [{ load: 22.5 }, { ...sparring(3, 120, 60), load: 31.5 }].map((part) =>
      contextOf({ classId: 'c', ...part }),
    );
    const { title, overview } = describeClass(parts, wordsIn('metric'));
    expect([title, ...overview[0].blocks[0].stats.map(({ value }) => value)]).toEqual([
      'Kibon + Kyorugi',
      '2:00:00',
      '55',
      '3',
    ]);
    expect(overview[1].blocks[0].remarks).toMatchObject([{ title: 'Kyorugi' }]);
  });
});

describe('insights', () => {
  it('compare the load with the usual one, on the same scale only', () => {
    expect(insights({ rpe: 9 }, { earlier: times(3, { rpe: 6 }) })[0]).toMatch(
      /54 is 50% above your usual 36/,
    );
    expect(insights({ rpe: 9 }, { earlier: times(3, withPulse(150, 6)) })).toEqual([]);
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
      expect.stringMatching(/fell 30 bpm after the early rounds and 20 after/),
      expect.stringMatching(/1\.0 to 1: rounds of 2:00, rests of 2:00/),
    ]);
    expect(steps(session)).toContain('To train at match rhythm, cut the rests to 1:00.');
  });

  it.each([
    [90, 45, /2\.0 to 1: rounds of 1:30, rests of 0:45\. That is in line/],
    [120, 84, /rounds of 2:00, rests of 1:24\. A match is/],
    [300, 10, /5:00, rests of 0:10: at 30\.0 to 1, the rests were far shorter than a match/],
  ])('state rounds of %i s with rests of %i s as they were', (work, rest, text) => {
    expect(insights(sparring(3, work, rest))).toEqual([expect.stringMatching(text)]);
  });

  it('name no usual round where the rounds had none', () => {
    const roundSpans = [
      [0, 20],
      [80, 200],
      [260, 560],
    ].map(([start, end]) => ({ start: start * 1000, end: end * 1000 }));
    expect(insights({ type: 'kyorugi', rounds: 3, roundSpans }).join()).not.toMatch(/rounds of/i);
  });

  it('count the measured effort of an hour in zone 5 that was rated 7', () => {
    expect(insights({ ...withPulse(182, 7), zoneSec: [0, 0, 0, 0, 3600] })[0]).toMatch(
      /more than an RPE of 7: 1 h in zones 4 and 5/,
    );
  });

  it('name what was once practised and has been left out', () => {
    const practised = [
      ['koryo', '2026-02-01'],
      ['taegeuk8', '2026-01-01'],
      ['taegeuk7', '2026-03-01'],
      ['Old drill', '2020-01-01'],
    ];
    const session = { type: 'poomsae', day: '2026-03-10', practice: [{ item: 'taegeuk8', repeats: 4 }] };
    expect(insights(session, { practised: practised.map(([item, day]) => ({ item, day })) })).toEqual([
      'Not ticked for a while: Koryo (37 days).',
    ]);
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
      'A new best in Squat: 5 × 82.5 kg, past 5 × 80 kg.',
    );
  });

  it('find a longer hold and less assistance, in the athlete’s units', () => {
    const best = (set, before, units) =>
      insights(lifting({ exercise: 'X', ...set }), { earlierSets: [{ exercise: 'X', ...before }], units })[0];
    const [hold, dip] = [
      { reps: 1, kg: 0 },
      { reps: 8, bodyweight: true },
    ];
    expect(best({ ...hold, holdSec: 75 }, { ...hold, holdSec: 45 })).toMatch(/1:15, past 45 s/);
    expect(best({ ...dip, kg: -10 }, { ...dip, kg: -20 }, 'imperial')).toMatch(
      /8 × body − 22 lb, past 8 × body − 44.1 lb/,
    );
    expect(best({ reps: 5, kg: 60.0103 }, { reps: 5, kg: 60 }, 'imperial')).not.toMatch(/best/);
  });

  it('warn of a jump in the week', () => {
    expect(insights({}, { weeks: { week: 320, previous: 200 } })[0]).toMatch(/320, up 60% on the 200/);
  });
});

it('takes its word on the next day from Today, and has none of its own', () => {
  expect([steps({ rpe: 9 }, { nextDay: 'Spar.' }), steps({ rpe: 9 })]).toEqual([['Spar.'], []]);
});

it('says at most four things, each with a figure and nothing left blank', () => {
  const rpe = fc.integer({ min: 0, max: 10 });
  const session = fc.oneof(
    fc.record({ rpe, activeSec: fc.nat(9000), rounds: fc.nat(9), volumeKg: fc.nat(9000) }),
    fc.tuple(fc.integer({ min: 40, max: 220 }), rpe).map(([bpm, felt]) => withPulse(bpm, felt)),
    fc.array(fc.integer({ min: 5, max: 20 }), { minLength: 1 }).map(treadmill),
  );
  const history = fc.record({
    earlier: fc.array(session),
    weeks: fc.record({ week: fc.nat(900), previous: fc.nat(900) }),
  });
  fc.assert(
    fc.property(session, history, (given, state) => {
      expect(insights(given, state).length).toBeLessThanOrEqual(4);
      insights(given, state).forEach((text) => expect(text).toMatch(/\d/));
      expect(JSON.stringify(report(given, state))).not.toMatch(/{{|NaN|∞|undefined|report\./);
    }),
    { seed: 1, numRuns: 300 },
  );
});
