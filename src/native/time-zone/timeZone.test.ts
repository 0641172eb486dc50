import { datedAt, instantAt } from '@/shared/domain/day';
import { inTimeZone } from '@/test/timeZone';

let mockZone = 'Asia/Seoul';
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockZone }] }));

jest.useFakeTimers();
require('.');

/** As on Hermes, the engine stays in the zone of the launch. */
function afterFlyingTo(zone, work) {
  mockZone = zone;
  jest.advanceTimersByTime(3_600_000);
  return inTimeZone('Asia/Seoul', work);
}
const at = Date.parse('2026-03-09T15:30:00Z');
const iso = (instant) => new Date(instant).toISOString().slice(0, 16);

it.each([
  ['Asia/Seoul', '2026-03-10', 540],
  ['America/Los_Angeles', '2026-03-09', -420],
  ['Asia/Kathmandu', '2026-03-09', 345],
  ['Australia/Darwin', '2026-03-10', 570],
  ['Asia/Seoul', '2026-03-10', 540],
])('dates a record by the clocks of %s, where the device now is', (zone, day, utcOffsetMin) => {
  expect(afterFlyingTo(zone, () => datedAt(at))).toEqual({ startedAt: at, day, utcOffsetMin });
});

it.each([
  ['midnight', '2026-07-01', 0, '2026-06-30T22:00'],
  ['the evening after the clocks go back', '2026-10-25', 18 * 60, '2026-10-25T17:00'],
  ['the first of a repeated time', '2026-10-25', 150, '2026-10-25T00:30'],
  ['a skipped time, an hour on', '2026-03-29', 150, '2026-03-29T01:30'],
])('finds %s in the new zone', (_, day, minutes, utc) => {
  expect(iso(afterFlyingTo('Europe/Berlin', () => instantAt(day, minutes)))).toBe(utc);
});

it('goes on with the engine’s offset in a zone that the engine cannot name', () => {
  expect(afterFlyingTo('Nowhere/New', () => datedAt(at).utcOffsetMin)).toBe(540);
});
