import { inTimeZone } from '@/test/timeZone';

import { pastRecording } from './pastForm';
import { parseDay, parseTime, pastStart } from './pastStart';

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

it('reads a date with the year first, and no other', () => {
  for (const text of ['2026-03-09', '20260309', '2026/3/9', '2026. 3. 9.', '2026년 3월 9일'])
    expect(parseDay(text)).toBe('2026-03-09');
  for (const text of ['2026-02-30', '09/03/2026', '09032026', '0026-03-09'])
    expect(parseDay(text)).toBeNull();
});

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
  ])('field case 10: a session at %s belongs to the day on which it started', (time, minute) => {
    const form = { type: 'kibon', day: 'earlier', date: '2026-03-10', time, minutes: '60' };
    expect(inTimeZone(zone, () => pastRecording('id', form, NOW))).toMatchObject({
      day: '2026-03-10',
      utcOffsetMin,
      startedAt: midnight + minute * 60_000,
    });
  });

  it('refuses a session that has not started or not ended', () => {
    const at = (time, minutes) =>
      inTimeZone(zone, () => pastStart('2026-03-10', time, minutes, midnight + 3_600_000));
    expect([at('1:01', 1), at('0:30', 45), at('0:30', 30), at('', 90)]).toEqual([
      'future',
      'endsInFuture',
      midnight + 1_800_000,
      midnight - 1_800_000,
    ]);
  });
});

it('refuses a time that a clock change skipped, and takes the first of one that it repeated', () => {
  const at = (day) => inTimeZone('Europe/Berlin', () => pastStart(day, '2:30', 60, NOW));
  expect([at('2026-03-29'), at('2026-10-25')]).toEqual(['skippedTime', Date.parse('2026-10-25T02:30+02:00')]);
});
