import * as fc from 'fast-check';

import {
  ago,
  daily,
  NO_RECORDS,
  ownTest,
  pulses,
  SEEDED,
  sessions,
  slept,
  times,
  TODAY,
} from '@/test/readinessRecords';
import { aCheckIn, aHealthDay, aSession } from '@/test/records';

import { calculateReadiness } from './calculateReadiness';
import { findDay } from './calendar';
import { previewReadiness, previewStart } from './preview';
import { recoveryBand, recoveryParts, scoreBasis, weakestInput, wholePoints } from './recovery';
import { formBand } from './trainingLoad';

const calculate = (records, { profileHr = null, today = TODAY } = {}) =>
  calculateReadiness({ ...NO_RECORDS, ...records }, profileHr, today);

describe('load', () => {
  it('follows the exponential averages from the mean of the first 14 days', () => {
    const { today } = calculate({ sessions: sessions([...times(14, 50), 150]) });
    expect(today.atl).toBeCloseTo(63.312, 3);
    expect(today.ctl).toBeCloseTo(52.353, 3);
    expect(today.tsb).toBeCloseTo(-10.959, 3);
    expect(today.openingTsb).toBeCloseTo(0);
  });

  it('spreads a first session over seven days, and has no TSB until the next day', () => {
    const first = calculate({ sessions: sessions([70]) });
    expect(first.today).toMatchObject({ tsb: null, recovery: null, settling: true });
    expect(first.today.atl).toBeCloseTo(17.987, 3);
    expect(calculate({ sessions: sessions([70], 1) }).today.tsb).toBeCloseTo(11.412 - 17.987, 2);
  });

  it('settles after 14 days', () => {
    expect([13, 14].map((days) => calculate({ sessions: sessions([70], days) }).today.settling)).toEqual([
      true,
      false,
    ]);
  });

  it("shows yesterday's close until today has load", () => {
    const { days, today } = calculate({ sessions: sessions([40, 90, 0, 120], 1) });
    const { atl, ctl, tsb } = days[days.length - 2];
    expect(today).toMatchObject({ atl, ctl, tsb, openingTsb: tsb });
  });

  it('steps through every day of a month away', () => {
    const { days, today } = calculate({ sessions: sessions(times(20, 100), 31) });
    expect(days).toHaveLength(51);
    expect(today.atl).toBeCloseTo(100 * Math.exp(-30 / 7));
    expect(today.ctl).toBeCloseTo(100 * Math.exp(-30 / 42));
  });

  it("adds an owner's test to its day", () => {
    expect(
      calculate({ sessions: sessions([36]), ownerTests: [ownTest({ day: TODAY, load: 9 })] }).today.load,
    ).toBe(45);
  });

  it('keeps a steady load within ±3 of balance from day 14', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 14, max: 150 }), (load, count) =>
        calculate({ sessions: sessions(times(count, load)) })
          .days.slice(13)
          .every(({ tsb }) => Math.abs(tsb) <= 3),
      ),
      SEEDED,
    );
  });

  it("never lets training change that morning's score, even while settling", () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(200), { maxLength: 20 }),
        fc.integer({ min: 1, max: 400 }),
        (loads, today) => {
          const scores = (todays) =>
            calculate({ sessions: sessions([...loads, todays]), checkIns: slept(400) }).days.map(
              (day) => day.recovery,
            );
          expect(scores(today)).toEqual(scores(0));
        },
      ),
      SEEDED,
    );
  });

  it('is no fresher after a light session than before it', () => {
    const tired = sessions([...times(30, 40), 100, 100], 1);
    const [before, after] = [[], [4]].map((today) => calculate({ sessions: [...tired, ...sessions(today)] }));
    expect(formBand(before.today.tsb)).toBe('tired');
    expect(after.today).toMatchObject({ load: 4, tsb: before.today.tsb, atl: before.today.atl });
    expect(after.tomorrow.tsb).toBeGreaterThan(before.today.tsb);
  });

  const someDays = fc.array(fc.oneof(fc.constant(0), fc.nat(200)), { maxLength: 45, size: 'max' });

  it("never raises today's form by logging", () => {
    fc.assert(
      fc.property(
        someDays,
        fc.nat(30),
        fc.nat(150),
        fc.integer({ min: 1, max: 150 }),
        (past, pause, logged, more) => {
          const form = (today) =>
            calculate({ sessions: sessions([...past, ...times(pause, 0), today]) }).today.tsb;
          expect(form(logged + more) ?? -Infinity).toBeLessThanOrEqual(form(logged) ?? -Infinity);
        },
      ),
      SEEDED,
    );
  });

  it('shows a stray entry on its own day, and feeds no average with it', () => {
    const { days, today } = calculate({ sessions: [...sessions([36], 60), ...sessions(times(7, 63), 1)] });
    expect(days[0]).toMatchObject({ load: 36, ctl: 0, tsb: null });
    expect(today).toMatchObject({ tsb: expect.closeTo(0), recovery: 75 });
  });

  it('is not changed today by stray entries from months back', () => {
    const strays = fc.array(fc.tuple(fc.integer({ min: 70, max: 400 }), fc.nat(500)), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(someDays, strays, (recent, entries) => {
        const records = { checkIns: slept(420), sessions: sessions(recent) };
        const old = entries.flatMap(([days, load]) => sessions([load], days));
        const { today, advice, tomorrow } = calculate(records);
        expect(calculate({ ...records, sessions: [...records.sessions, ...old] })).toMatchObject({
          today,
          advice,
          tomorrow,
        });
      }),
      SEEDED,
    );
  });

  it('totals a day from its loads as they are shown', () => {
    expect(calculate({ sessions: [...sessions([22.5]), ...sessions([31.5])] }).today).toMatchObject({
      load: 54,
      wholeLoad: 23 + 32,
    });
  });

  it('names the bands', () => {
    expect([10.1, 10, -10, -10.1, -20, -20.1].map(formBand)).toEqual([
      'fresh',
      'ready',
      'ready',
      'tired',
      'tired',
      'overloaded',
    ]);
    expect([70, 69, 40, 39].map(recoveryBand)).toEqual(['good', 'fair', 'fair', 'low']);
  });
});

describe('recovery', () => {
  const history = daily(times(10, 0), (day) => aHealthDay({ day, restingHr: 50, hrvMs: 60 }), 1);

  it('is absent without input, and advises light technical', () => {
    expect(calculate({}, { profileHr: 60 })).toMatchObject({
      days: [],
      today: { recovery: null },
      advice: 'light',
      reason: 'noData',
      schedule: null,
    });
  });

  it('weighs the four inputs 30, 25, 25 and 20', () => {
    const { today } = calculate({
      healthDays: history,
      sessions: sessions(times(20, 50), 1),
      checkIns: slept(360, { restingHr: 54, hrvMs: 60 * Math.exp(-0.1) }),
    });
    expect(recoveryParts(today).map(({ score }) => Math.round(score))).toEqual([50, 45, 75, 75]);
    expect(today.recovery).toBe(60);
    expect(weakestInput(today)).toBe('restingHr');
  });

  it('shares out the weight of what is missing', () => {
    expect(calculate({ checkIns: slept(240, { restingHr: 60 }) }, { profileHr: 60 }).today.recovery).toBe(63);
    const { today } = calculate({ sessions: sessions(times(20, 50)) });
    expect([today.recovery, scoreBasis(today).counted]).toEqual([75, ['form']]);
  });

  it('needs seven HRV readings of the same kind, and takes a zero as missing', () => {
    const inputs = (healthDays, hrvKind) =>
      recoveryParts(calculate({ healthDays, checkIns: slept(null, { hrvMs: 40, hrvKind }) }).today).length;
    expect(inputs(history.slice(3), 'rmssd')).toBe(1);
    expect(inputs(history.slice(4), 'rmssd')).toBe(0);
    expect(inputs(history, 'sdnn')).toBe(0);
    expect(
      inputs([aHealthDay({ day: ago(7), hrvMs: 0, hrvKind: 'rmssd' }), ...history.slice(4)], 'rmssd'),
    ).toBe(0);
  });

  it('takes the baseline from the 28 days before, and from the profile until there are seven', () => {
    const baseline = (rates) =>
      calculate({ healthDays: pulses(rates) }, { profileHr: 62 }).today.restingBaseline;
    expect(baseline(times(7, 50))).toBe(62);
    expect(baseline(times(8, 50))).toBe(50);
    expect(baseline([...times(30, 54), ...times(14, 52), ...times(14, 50), 40])).toBe(51);
  });

  it('prefers what was entered, field by field', () => {
    const { today } = calculate({
      checkIns: slept(450),
      healthDays: [aHealthDay({ day: TODAY, sleepMin: 300, restingHr: 48, vo2: 51 })],
    });
    expect(today).toMatchObject({
      sleepMin: 450,
      sleepFrom: 'checkIn',
      restingHr: 48,
      restingHrFrom: 'health',
      vo2: 51,
    });
  });

  const maybe = (min, max) => fc.option(fc.integer({ min, max }), { freq: 4 });
  const past = fc.array(
    fc.record({ sleepMin: maybe(0, 700), restingHr: maybe(40, 75), hrvMs: maybe(0, 150), load: fc.nat(250) }),
    { maxLength: 50, size: 'max' },
  );
  const morning = fc.record({
    sleepMin: fc.integer({ min: 30, max: 700 }),
    restingHr: fc.integer({ min: 50, max: 90 }),
    hrvMs: fc.integer({ min: 5, max: 150 }),
  });

  it.each([
    ['sleepMin', 10],
    ['hrvMs', 2],
    ['restingHr', -1],
  ])('never falls with a better %s, and stays in 0..100', (field, step) => {
    fc.assert(
      fc.property(past, morning, fc.integer({ min: 1, max: 20 }), (before, readings, steps) => {
        const records = {
          healthDays: daily(before, (day, values) => aHealthDay({ day, ...values }), 1),
          sessions: sessions(
            before.map(({ load }) => load),
            1,
          ),
        };
        const score = (given) =>
          calculate({ ...records, checkIns: [aCheckIn({ day: TODAY, ...given })] }, { profileHr: 55 }).today
            .recovery;
        const [plain, better] = [
          score(readings),
          score({ ...readings, [field]: readings[field] + step * steps }),
        ];
        return plain >= 0 && plain <= better && better <= 100;
      }),
      SEEDED,
    );
  });

  it('shows whole points that add up to the score', () => {
    expect(wholePoints([22.5, 18.75, 23.6, 14.55])).toEqual([22, 19, 24, 14]);
  });
});

describe('what carries over', () => {
  const ill = (days) => aCheckIn({ day: ago(days), unwell: true });
  const night = [aHealthDay({ day: TODAY, sleepMin: 480 })];

  it('keeps an illness until it is cleared, or unanswered for 14 days', () => {
    const advice = (...checkIns) => calculate({ checkIns, healthDays: night }).advice;
    expect([advice(ill(1)), advice(ill(14)), advice(ill(20), ill(10))]).toEqual(times(3, 'rest'));
    expect([advice(ill(15)), advice(ill(3), aCheckIn({ day: ago(1) }))]).toEqual(times(2, 'kyorugi'));
  });

  it('keeps sore areas until they are cleared', () => {
    const checkIns = daily(
      [['knees'], null, ['knees', 'back'], null, []],
      (day, sore) => aCheckIn({ day, sore }),
      1,
    );
    expect(calculate({ checkIns }).days.map(({ sore }) => sore.length)).toEqual([1, 1, 2, 2, 0, 0]);
    expect(calculate({ checkIns: [aCheckIn({ day: ago(90), sore: ['feet'] })] }).today.sore).toEqual([
      'feet',
    ]);
  });
});

describe('the resting heart-rate warning', () => {
  const warnings = (rates, usual = 50) =>
    calculate({ healthDays: pulses([...times(14, usual), ...rates]) })
      .days.slice(14)
      .map((day) => Number(day.warning))
      .join('');

  it('needs three days in a row at baseline + 5', () => {
    expect(warnings([55, 55, 55, 54.9])).toBe('0010');
    expect(warnings([64.1, 64.1, 64.1], 59.1)).toBe('001');
  });

  it('is broken by a missing day while forming, and by three once live', () => {
    expect(warnings([58, 58, null, 58, 58])).toBe('00000');
    expect(warnings([58, 58, 58, null, null, 58, null, null, null, 58])).toBe('0011111100');
  });

  it("does not hold a profile's wrong guess against seven real readings", () => {
    const { days } = calculate({ healthDays: pulses(times(9, 72)) }, { profileHr: 60 });
    expect(days.map((day) => Number(day.warning)).join('')).toBe('001111100');
  });

  it('holds the baseline for 28 days, then accepts the new level', () => {
    expect(warnings(times(30, 58))).toBe(`00${'1'.repeat(26)}00`);
  });
});

describe("today's advice and the retest", () => {
  const steady = sessions(times(60, 50), 1);
  const tested = (days) => [ownTest({ day: ago(days), load: 1 })];
  const raised = pulses([...times(14, 50), 55, 55, 55]);
  const hardWeek = sessions(times(3, 50), 1);

  it.each([
    ['kyorugi', 'ready', { sessions: steady, checkIns: slept(480) }],
    ['kyorugi', 'ready', { checkIns: slept(336) }],
    ['light', 'lowRecovery', { checkIns: slept(331) }],
    ['light', 'tired', { sessions: [...steady, ...hardWeek], checkIns: slept(480) }],
    ['kyorugi', 'ready', { sessions: [...steady, ...sessions([20])], checkIns: slept(480) }],
    ['done', 'trained', { sessions: [...steady, ...sessions([30])], checkIns: slept(480) }],
    ['test', 'testDue', { sessions: steady, checkIns: slept(480), ownerTests: tested(21) }],
    ['test', 'testDue', { sessions: steady, checkIns: slept(230), ownerTests: tested(50) }],
    ['light', 'lowRecovery', { sessions: steady, checkIns: slept(220), ownerTests: tested(50) }],
    ['kyorugi', 'ready', { sessions: steady, checkIns: slept(480), ownerTests: tested(20) }],
    [
      'kyorugi',
      'ready',
      { sessions: steady, checkIns: slept(480), ownerTests: tested(50), healthDays: raised },
    ],
    ['rest', 'unwell', { sessions: steady, checkIns: slept(480, { unwell: true }), ownerTests: tested(50) }],
  ])('%#: %s, because %s', (advice, reason, records) => {
    expect(calculate(records)).toMatchObject({ advice, reason });
  });

  const rising = sessions(times(15, 25), 1);
  it.each([
    ['regular', 21, { sessions: steady }],
    ['restingHr', 24, { sessions: steady, healthDays: raised }],
    ['overloaded', 24, { sessions: [...steady, ...sessions([300])] }],
    ['fitnessRose', 18, { sessions: [...steady, ...rising, ...sessions([30], 14)] }],
    ['restingHr', 24, { sessions: [...steady, ...rising, ...sessions([300])], healthDays: raised }],
  ])('%#: %s puts it %i days after the last test', (reason, days, records) => {
    const { schedule } = calculate({ ...records, ownerTests: [...tested(16), ...tested(40)] });
    expect(schedule).toEqual({ reason, nextTestDay: ago(16 - days) });
  });
});

describe('the preview at launch', () => {
  const years = sessions(Array.from({ length: 1200 }, (_, day) => (day * 37) % 140));
  const preview = (all, ownerTests) =>
    previewReadiness(
      { ...NO_RECORDS, ownerTests, sessions: all.filter(({ day }) => day >= previewStart(TODAY)) },
      null,
      TODAY,
    );

  it('agrees with the whole history', () => {
    const ownerTests = [900, 10].map((days) => ownTest({ day: ago(days) }));
    const { today, advice, schedule } = calculate({ sessions: years, ownerTests });
    expect(preview(years, ownerTests)).toMatchObject({
      advice,
      schedule,
      today: { recovery: today.recovery, ctl: expect.closeTo(today.ctl, 2) },
    });
  });

  it('is withheld after a long break, or with only an old test', () => {
    expect(preview([...years.slice(0, 300), ...years.slice(-5)], [])).toBeNull();
    expect(preview(years, [ownTest({ day: ago(900) })])).toBeNull();
  });
});

describe('days', () => {
  it('has every day once, across months and a leap year', () => {
    const { days } = calculate({ sessions: sessions([10], 1200) });
    expect(days.map(({ day }) => day)).toEqual(daily(times(1201, 0), (day) => day));
  });

  it('a session from 00:30 in Seoul stays on 10 March in Los Angeles', () => {
    const seoul = [
      aSession({ startedAt: Date.parse('2026-03-10T00:30+09:00'), day: '2026-03-10', utcOffsetMin: 540 }),
    ];
    const { days } = calculate({ sessions: seoul }, { today: '2026-03-11' });
    expect(days.map(({ day, load }) => [day, load])).toEqual([
      ['2026-03-10', 36],
      ['2026-03-11', 0],
    ]);
    expect(calculate({ sessions: seoul }, { today: '2026-03-09' }).today.load).toBe(0);
  });

  it('a clock change neither adds nor drops a day', () => {
    const { days, schedule } = calculate(
      { ownerTests: [ownTest({ day: '2026-10-10' })] },
      { today: '2026-10-26' },
    );
    expect(days.slice(-3).map(({ day }) => day)).toEqual(['2026-10-24', '2026-10-25', '2026-10-26']);
    expect(findDay(days, '2026-10-26')).toBe(days[16]);
    expect(schedule.nextTestDay).toBe('2026-10-31');
  });
});

it('blames a short night rather than a form that is still in the ready range', () => {
  const morning = { hrvMs: null, hrvBaseline: null, restingHr: null, restingBaseline: null };
  expect(weakestInput({ ...morning, sleepMin: 330, openingTsb: -4.4 })).toBe('sleep');
  expect(weakestInput({ ...morning, sleepMin: 420, openingTsb: -20 })).toBe('form');
});
