import * as fc from 'fast-check';

import { ago, NO_RECORDS, ownTest, SEEDED, sessions, times, TODAY } from '@/test/readinessRecords';
import { aCheckIn, anImportedWorkout, aSession } from '@/test/records';

import { calculateReadiness } from './calculateReadiness';
import { projectForm } from './projection';
import { trainingWeeks } from './weeks';

const calculate = (records, today = TODAY) => calculateReadiness({ ...NO_RECORDS, ...records }, null, today);
const project = (loads, ahead) => projectForm(calculate({ sessions: sessions(loads) }).days, ago(-ahead));

it('gives the projected form to an athlete who lives the projected loads', () => {
  const past = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 7, maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(
      past,
      fc.oneof(fc.constant(0), fc.nat(150)),
      fc.integer({ min: 1, max: 60 }),
      (before, today, ahead) => {
        const { present, taper } = project([...before, today], ahead);
        for (const { loads, arrival } of [present, taper ?? present]) {
          const lived = sessions([...before, ...loads], 1 - ahead);
          expect(calculate({ sessions: lived }, ago(-ahead)).today.tsb).toBeCloseTo(arrival, 6);
        }
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

it('finds the weekly load that arrives fresh after two weeks of taper', () => {
  const { present, taper } = project([...times(60, 60), 0], 56);
  expect(present).toMatchObject({ weeklyLoad: 420, arrival: expect.closeTo(0) });
  // 11 ÷ (e^(−14/42) − e^(−14/7)) is 18.9 a day less.
  expect(taper).toMatchObject({ days: 14, weeklyLoad: 287, arrival: expect.closeTo(11, 0) });
});

it('halves the load where only a lay-off would arrive fresh, and has no taper where none is needed', () => {
  expect(project([...times(60, 20), 0], 30).taper).toMatchObject({
    weeklyLoad: 70,
    arrival: expect.closeTo(5.8, 1),
  });
  expect(project([...times(60, 100), ...times(28, 20), 0], 5).taper).toBeNull();
});

it('projects nothing from under a week of training, or to today', () => {
  expect([project([...times(6, 50), 0], 20), project(times(30, 50), 0)]).toEqual([null, null]);
});

it('sorts twelve weeks of load by type, with their tests, illness and competitions', () => {
  const readiness = calculate({
    sessions: [
      [0, 'kyorugi'],
      [5, 'run_outdoor'],
      [5, 'run_treadmill'],
      [6, 'kibon'],
      [82, 'strength'],
      [83, 'poomsae'],
    ].map(([days, type]) => aSession({ day: ago(days), type })),
    ownerTests: [ownTest({ day: ago(7), load: 4 })],
    importedWorkouts: [anImportedWorkout({ day: ago(8) })],
    checkIns: [aCheckIn({ day: ago(7), unwell: true }), aCheckIn({ day: ago(4) })],
  });
  const weeks = trainingWeeks(
    readiness,
    [-1, -2].map((days) => ({ id: `${days}`, name: 'Open', day: ago(days) })),
  );
  expect(weeks.map(({ total }) => total)).toEqual([36, ...times(9, 0), 160, 108]);
  expect(weeks.slice(-2)).toMatchObject([
    { loads: { kibon: 36, test: 4, imported: 120 }, tests: 1, unwellDays: 2, competitions: [] },
    { monday: '2026-10-26', loads: { kyorugi: 36, run: 72 }, unwellDays: 1, competitions: [{ id: '-1' }] },
  ]);
});
