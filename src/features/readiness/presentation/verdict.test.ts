import * as fc from 'fast-check';

import { formatFor, i18n } from '@/i18n';
import {
  ago,
  NO_RECORDS,
  ownTest,
  pulses,
  SEEDED,
  sessions,
  slept,
  times,
  TODAY,
} from '@/test/readinessRecords';
import { aCheckIn, aHealthDay } from '@/test/records';

import { calculateReadiness } from '../domain/calculateReadiness';
import { adviceAfter, verdictText } from './verdict';
import { basisText, nextTestText, recoveryMark } from './wording';

const { t } = i18n;
const format = formatFor('en');
const calculate = (records, today = TODAY) => calculateReadiness({ ...NO_RECORDS, ...records }, null, today);
const raised = pulses([...times(14, 50), 55, 55, 55]);

it('advises only rest when ill, whatever the score and the pulse warning', () => {
  const readiness = calculate({ healthDays: raised, checkIns: slept(480, { unwell: true }) });
  const { title, warning } = verdictText(readiness, t, format);
  expect([title, warning]).toEqual([
    'Rest',
    'It has been 5 bpm or more above your baseline of 50 bpm on 3 mornings.',
  ]);
  expect(nextTestText(readiness, t, format).detail).toBe('It waits until you are well again.');
  expect(recoveryMark(calculate({ checkIns: slept(480, { unwell: true }) }).today, t)).toEqual({
    word: 'Unwell',
    tone: null,
  });
});

it('says that the athlete has trained, and what tomorrow can suit', () => {
  const after = (load) => verdictText(calculate({ sessions: sessions([...times(30, 50), load]) }), t, format);
  expect(after(10)).toMatchObject({ eyebrow: 'The rest of today suits', title: 'Kyorugi' });
  expect(after(80)).toMatchObject({
    title: 'Training done',
    plan: 'Tomorrow suits kyorugi if your recovery is 70 or more.',
  });
  expect(after(150).plan).toBe('Tomorrow suits light technical work: your form will be −11.0.');
});

it('names what a score stands on, and the readings that it could not judge', () => {
  expect(basisText(calculate({ checkIns: slept(480, { restingHr: 95, hrvMs: 20 }) }).today, t)).toEqual({
    from: 'From sleep only',
    sole: true,
    unjudged: 'No baseline yet: HRV, resting heart rate.',
  });
  expect(basisText(calculate({ checkIns: slept(480), healthDays: raised }).today, t).from).toBe(
    'Not in the score: HRV, training load',
  );
});

it("gives an old session's report no advice for a day that is over", () => {
  expect(adviceAfter(calculate({ sessions: sessions([50], 2) }), ago(2), t, format)).toBeNull();
});

const athletes = fc
  .record({
    loads: fc.array(fc.oneof(fc.constant(0), fc.nat(220)), { maxLength: 40, size: 'max' }),
    sleepMin: fc.option(fc.integer({ min: 200, max: 540 })),
    illDaysAgo: fc.oneof(fc.constant(40), fc.constant(40), fc.nat(13)),
    testedDaysAgo: fc.integer({ min: 15, max: 30 }),
    pulseUp: fc.boolean(),
  })
  .map(({ loads, sleepMin, illDaysAgo, testedDaysAgo, pulseUp }) => ({
    sessions: sessions(loads),
    ownerTests: [ownTest({ day: ago(testedDaysAgo), load: 4 })],
    checkIns: [aCheckIn({ day: ago(illDaysAgo), unwell: true })],
    healthDays: pulses([...times(14, 50), ...times(3, pulseUp ? 55 : 50)]).map((day) => ({
      ...day,
      sleepMin,
    })),
  }));

const SAYS = {
  rest: /^Rest$|rest comes first|Rest until/,
  light: /Light technical|Keep to poomsae/,
  kyorugi: /Kyorugi|sparring/,
  test: /Test day|test before/,
  done: /Training done|Now recover/,
};

it('never gives opposite advice on Today, in a report and on the test card', () => {
  fc.assert(
    fc.property(athletes, (records) => {
      const readiness = calculate(records);
      const { title, reason, plan, warning } = verdictText(readiness, t, format);
      const reports = [TODAY, ago(1)].map((day) => adviceAfter(readiness, day, t, format));
      const texts = [title, reason, plan, warning, ...reports].filter(Boolean);
      expect(Object.keys(SAYS).filter((advice) => texts.some((text) => SAYS[advice].test(text)))).toEqual([
        readiness.advice,
      ]);
      if (readiness.advice === 'rest') expect(texts.join()).not.toMatch(/main session/);
      const waits = /waits/.test(nextTestText(readiness, t, format).detail);
      expect(waits).toBe(readiness.testDue && readiness.advice !== 'test');
    }),
    SEEDED,
  );
});

it('finds the next morning as the report said, given the recovery that it asked for', () => {
  fc.assert(
    fc.property(athletes, fc.integer({ min: 200, max: 540 }), (records, sleepMin) => {
      const { tomorrow } = calculate(records);
      const night = aHealthDay({ day: ago(-1), sleepMin, restingHr: records.healthDays.at(-1).restingHr });
      const next = calculate({ ...records, healthDays: [...records.healthDays, night] }, ago(-1));
      const recovered = next.today.recovery >= (tomorrow.advice === 'test' ? 60 : 70);
      expect(next.today.tsb).toBe(tomorrow.tsb);
      expect(next.advice).toBe(recovered || tomorrow.advice === 'rest' ? tomorrow.advice : 'light');
    }),
    SEEDED,
  );
});
