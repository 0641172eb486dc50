import { datedAt } from '@/shared/domain/day';
import { unitOf } from '@/shared/domain/units';
import { aPhysiology, aSession, steadyHeartRate } from '@/test/records';
import { inTimeZone } from '@/test/timeZone';
import { laps } from '@/test/track';

import { isTooFast, mayRepeat } from './plausible';
import { sessionOf } from './recording';
import { blankForm, formOf, sessionOfForm, startOf } from './sessionForm';
import { fieldsOf, setOf } from './setForm';

const NOW = Date.parse('2026-03-20T12:00Z');
const MIN = 60_000;

const recorded = (type, minutes, details) =>
  sessionOf(
    {
      id: 's',
      type,
      ...datedAt(Date.parse('2026-03-18T18:00:27.5+09:00'), 540),
      durationMs: minutes * MIN,
      hrSource: 'strap',
      ...details,
    },
    { rpe: 6, notes: null, typedDistanceM: null },
    aPhysiology(),
  );

function saved(was, change, units = 'metric') {
  const distanceUnit = unitOf('distance', units);
  const form = { ...(was ? formOf(was, distanceUnit, String) : blankForm('2026-03-19')), ...change };
  return sessionOfForm(
    form,
    { was, distanceUnit },
    { id: 'new', physiology: aPhysiology({ hrMax: 170 }) },
    NOW,
  );
}
const entered = (change) => saved(null, { type: 'kibon', minutes: '90', rpe: '6', ...change });

const sparring = () =>
  recorded('kyorugi', 210.3, {
    hrSamples: steadyHeartRate(150, 210 * 60),
    roundSpans: [10, 100].map((minute) => ({
      start: minute * MIN,
      end: (minute + 2.5) * MIN,
      pausedMs: 30_000,
    })),
  });
const run = () => recorded('run_outdoor', 20, { route: laps(1200, 3.2, 9000) });

it.each(['metric', 'imperial'])(
  'changes nothing by being opened and saved, in %s units and in another time zone',
  (units) =>
    inTimeZone('America/Los_Angeles', () => {
      const typed = entered({ type: 'run_treadmill', distance: '5,004' });
      for (const session of [sparring(), run(), typed]) expect(saved(session, {}, units)).toEqual(session);
    }),
);

it('cuts a session that was left running, keeps its samples, and can take that back', () => {
  const whole = saved(sparring(), { minutes: '200' });
  const cut = saved(whole, { minutes: '60' });
  expect(cut).toMatchObject({
    id: 's',
    rounds: 1,
    activeSec: 120,
    zoneSec: [0, 3600, 0, 0, 0],
    hrSamples: whole.hrSamples,
  });
  expect(cut.load).toBeCloseTo(6 * 16.74, 1);
  expect(saved(cut, { minutes: '200' })).toEqual(whole);
});

it('follows a corrected effort, and sends the session to the health store again', () => {
  expect(saved(aSession({ day: '2026-03-18', healthExported: true }), { rpe: '8' })).toMatchObject({
    load: 48,
    healthExported: false,
  });
});

it('counts only what belongs to the type, and finds the rest again when the type is put back', () => {
  const changed = saved(run(), { type: 'kibon' });
  expect(changed).toMatchObject({ distanceM: null, activeSec: 1200 });
  expect(saved(changed, { type: 'run_outdoor' })).toEqual(run());
  expect(saved(sparring(), { type: 'poomsae' }).rounds).toBeNull();
});

it('measures a shortened run again, and keeps a distance that was typed', () => {
  expect(saved(run(), { minutes: '10' }).distanceM / run().distanceM).toBeCloseTo(0.5, 1);
  expect(saved(saved(run(), { distance: '4' }), { minutes: '15' }).distanceM).toBe(4000);
});

it('takes a part out of its class when it is moved to another day, and notes when that was entered', () => {
  const part = recorded('kibon', 30, { classId: 'c' });
  expect(saved(part, { rpe: '3' })).toMatchObject({ classId: 'c', enteredOn: null });
  expect(inTimeZone('UTC', () => saved(part, { day: '2026-01-05' }))).toMatchObject({
    classId: null,
    day: '2026-01-05',
    enteredOn: '2026-03-20',
  });
});

it('refuses to lengthen a session into the future', () => {
  const basis = { was: recorded('kibon', 30), distanceUnit: unitOf('distance', 'metric') };
  const form = { ...formOf(basis.was, basis.distanceUnit, String), minutes: '90' };
  expect(startOf(form, basis, basis.was.endedAt)).toBe('endsInFuture');
});

it('takes rounds for a past kyorugi and sets for past strength, with no start time', () => {
  expect(entered({ type: 'kyorugi', rounds: '5', roundLength: '1.30' })).toMatchObject({
    rounds: 5,
    activeSec: 450,
    load: 54,
    hasStartTime: false,
    day: '2026-03-19',
  });
  expect(entered({ type: 'strength', strengthSets: [{ exercise: 'Squat', reps: 5, kg: 80 }] }).volumeKg).toBe(
    400,
  );
});

it('sees a session that is entered twice, with or without a time', () => {
  const repeats = (first, second) => mayRepeat({ ...entered(first), id: 'other' }, entered(second));
  const evening = { time: '18:00' };
  expect([
    repeats({}, {}),
    repeats(evening, { minutes: '80' }),
    repeats(evening, { type: 'poomsae', time: '18:30' }),
  ]).toEqual([true, true, true]);
  expect([
    repeats({}, { type: 'poomsae' }),
    repeats({}, { minutes: '30' }),
    repeats(evening, { time: '19:25' }),
  ]).toEqual([false, false, false]);
});

it('refuses a distance that nobody runs in the time', () => {
  expect(
    [
      [52_000, 20],
      [12_000, 20],
      [5200, 20],
      [500, 1],
    ].map(([metres, minutes]) => isTooFast(metres, minutes * MIN)),
  ).toEqual([true, true, false, false]);
});

describe('a set', () => {
  const [kg, lb] = ['metric', 'imperial'].map((units) => unitOf('weight', units));
  const typed = (fields) => setOf('X', { ...fieldsOf(undefined, kg, String), ...fields }, kg);

  it('is a hold, or body weight with load added or taken away', () => {
    expect(typed({ measure: 'hold', hold: '45' })).toEqual({ exercise: 'X', reps: 1, kg: 0, holdSec: 45 });
    expect(typed({ reps: '8', loadKind: 'assisted', load: '20' })).toEqual({
      exercise: 'X',
      reps: 8,
      kg: -20,
      bodyweight: true,
    });
    expect(typed({ reps: '8', loadKind: 'added', load: '7,5' })).toMatchObject({ kg: 7.5, bodyweight: true });
  });

  it('does not drift by being opened and saved in pounds', () => {
    for (const set of [
      { reps: 5, kg: 60 },
      { reps: 8, kg: -20, bodyweight: true },
      { reps: 1, kg: 2.5, holdSec: 75 },
    ])
      expect(setOf('X', fieldsOf(set, lb, String), lb, set)).toEqual({ exercise: 'X', ...set });
  });
});
