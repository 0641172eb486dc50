import { inTimeZone } from '@/test/timeZone';

import { parseTime, pastStart } from './pastStart';

const HOUR = 3_600_000;
const NOW = Date.parse('2026-11-01T12:00Z');

it.each(['18:30', '1830', ' 18.30 ', '18h30', '18 h 30', '6:30 pm', '630PM', '6.30 p. m.', '１８：３０'])(
  'reads the time %s',
  (text) => expect(parseTime(text)).toEqual({ hour: 18, minute: 30 }),
);

it('reads short times, and midnight and noon on a 12-hour clock', () => {
  const read = ['7', '18', '18h', '730', '0030', '12am', '12:15 pm'].map((text) =>
    Object.values(parseTime(text)),
  );
  expect(read.join(' ')).toBe('7,0 18,0 18,0 7,30 0,30 0,0 12,15');
});

it.each(['24:00', '18:60', '13 pm', '18:3', '1:2:3', 'six', '-1'])('refuses the time %s', (text) =>
  expect(parseTime(text)).toBeNull(),
);

describe.each([
  ['Asia/Seoul', 540],
  ['America/Los_Angeles', -420],
  ['Europe/Berlin', 60],
  ['Pacific/Kiritimati', 840],
  ['Asia/Kathmandu', 345],
])('in %s', (zone, utcOffsetMin) => {
  const midnight = Date.parse('2026-03-10T00:00Z') - utcOffsetMin * 60_000;

  it.each([
    ['00:30', 30],
    ['23:30', 1410],
  ])('starts a session at %s on its own day', (time, minute) => {
    expect(inTimeZone(zone, () => pastStart('2026-03-10', time, HOUR, NOW))).toBe(midnight + minute * 60_000);
  });

  it('puts a session without a time at noon', () => {
    expect(inTimeZone(zone, () => pastStart('2026-03-10', '', HOUR, NOW))).toBe(midnight + 12 * HOUR);
  });

  it('refuses a session that has not started or not ended', () => {
    const at = (time, minutes) =>
      inTimeZone(zone, () => pastStart('2026-03-10', time, minutes * 60_000, midnight + 3_600_000));
    expect([at('1:01', 1), at('0:30', 45), at('0:30', 30), at('', 90), at('', 20)]).toEqual([
      'future',
      'endsInFuture',
      midnight + 1_800_000,
      midnight,
      midnight + 2_400_000,
    ]);
  });
});

it('refuses a time that a clock change skipped, and takes the first of one that it repeated', () => {
  const at = (day) => inTimeZone('Europe/Berlin', () => pastStart(day, '2:30', HOUR, NOW));
  expect([at('2026-03-29'), at('2026-10-25')]).toEqual(['skippedTime', Date.parse('2026-10-25T02:30+02:00')]);
});
