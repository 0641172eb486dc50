import { healthDays, importedWorkouts } from './healthDays';

let ids = 0;
const span = (from, to, more = {}) => ({
  id: `${ids++}`,
  start: +new Date(from),
  end: +new Date(to),
  ...more,
});
const reading = (time, value) => span(time, time, { value });
const days = (records, from = '2026-01-01') =>
  healthDays({ sleep: [], hrv: [], restingHr: [], vo2: [], ...records }, 'sdnn', from);

it('counts sleep from two sources once, on the day of waking', () => {
  const sleep = [span('2026-03-09T23:30', '2026-03-10T06:30'), span('2026-03-09T23:00', '2026-03-10T06:00')];
  expect(days({ sleep })).toEqual([
    { day: '2026-03-10', sleepMin: 450, hrvMs: null, hrvKind: null, restingHr: null, vo2: null },
  ]);
});

it('keeps the stages before midnight with their night, leaves out time awake and adds a nap', () => {
  const sleep = [
    span('2026-03-09T22:00', '2026-03-09T23:30'),
    span('2026-03-10T00:10', '2026-03-10T06:10'),
    span('2026-03-10T14:00', '2026-03-10T14:20'),
  ];
  expect(days({ sleep })).toMatchObject([{ day: '2026-03-10', sleepMin: 470 }]);
});

it('gives nine hours for 23:00 to 07:00 on the night that Berlin’s clocks go back', () => {
  expect(days({ sleep: [span('2026-10-24T23:00+02:00', '2026-10-25T07:00+01:00')] })).toMatchObject([
    { sleepMin: 540 },
  ]);
});

it('takes HRV from the night where it can, so that training does not change the morning', () => {
  const sleep = [span('2026-03-09T22:00', '2026-03-10T06:00')];
  const hrv = [
    reading('2026-03-09T23:00', 70),
    reading('2026-03-10T03:00', 80),
    reading('2026-03-10T19:00', 20),
    reading('2026-03-11T08:00', 55),
  ];
  expect(days({ sleep, hrv })).toMatchObject([
    { day: '2026-03-10', hrvMs: 75, hrvKind: 'sdnn' },
    { day: '2026-03-11', hrvMs: 55, sleepMin: null },
  ]);
});

it('puts a resting rate that spans a day on that day', () => {
  expect(days({ restingHr: [span('2026-03-09T23:58', '2026-03-10T21:00', { value: 52 })] })).toMatchObject([
    { day: '2026-03-10', restingHr: 52 },
  ]);
});

it('makes no day from nothing, from zeros, or from the half-read day before the range', () => {
  const noon = '2026-03-10T12:00';
  expect(days({})).toEqual([]);
  expect(
    days({
      sleep: [span(noon, noon)],
      hrv: [reading(noon, 0)],
      restingHr: [reading(noon, 0)],
      vo2: [reading(noon, NaN)],
    }),
  ).toEqual([]);
  expect(days({ vo2: [reading(noon, 50)] }, '2026-03-11')).toEqual([]);
});

it('imports the other apps’ workouts, and none of ours', () => {
  const run = span('2026-03-10T07:00', '2026-03-10T07:30', { source: { name: 'Runs', isOwn: false } });
  const ours = span('2026-03-10T18:00', '2026-03-10T19:00', { source: { name: 'Us', isOwn: true } });
  expect(importedWorkouts([run, ours])).toMatchObject([
    { id: run.id, day: '2026-03-10', endedAt: run.end, sourceName: 'Runs' },
  ]);
});
