import * as fc from 'fast-check';

import { sum } from '@/shared/domain/numbers';
import { NO_RECORDS, SEEDED, TODAY } from '@/test/readinessRecords';
import { anImportedWorkout, aSession } from '@/test/records';

import { calculateReadiness } from './calculateReadiness';
import { countImports } from './importedLoad';

const noon = Date.parse(`${TODAY}T12:00`);
const minutes = (from, to) => ({ startedAt: noon + from * 60_000, endedAt: noon + to * 60_000 });
const span = (from, to, more = {}) => anImportedWorkout({ ...minutes(from, to), ...more });
const own = (from, to, load = 0, more = {}) => aSession({ ...minutes(from, to), load, ...more });
const loadOf = (importedWorkouts, sessions = []) =>
  calculateReadiness({ ...NO_RECORDS, importedWorkouts, sessions }, null, TODAY).today.load;

it('counts our own hour once when it is read back, and one workout from two apps once', () => {
  expect(loadOf([span(0, 60)], [own(0, 60, 36)])).toBe(36);
  expect(loadOf([span(0, 30), span(0, 30)])).toBe(120);
});

it('adds nothing for a watch that recorded a class logged in parts', () => {
  expect(loadOf([span(0, 90)], [own(0, 30, 15), own(32, 57, 10), own(60, 90, 30)])).toBe(55);
});

it('adds nothing for a workout that holds half of a session, or that sessions cover half of', () => {
  expect(loadOf([span(0, 300)], [own(290, 310)])).toBe(0);
  expect(loadOf([span(100, 140)], [own(0, 110), own(130, 300)])).toBe(0);
});

it('adds only the minutes outside a session that it merely touches', () => {
  expect(countImports([span(41, 81)], [own(0, 60)])).toMatchObject([{ load: 4 * 21, reduced: 'partlyOwn' }]);
});

describe('a session entered without a time', () => {
  const untimed = (length, load, type = 'kibon') => own(0, length, load, { hasStartTime: false, type });

  it("is taken to be the day's workout of about its length, whole or in parts", () => {
    expect(loadOf([span(360, 455), span(361, 455)], [untimed(90, 54)])).toBe(54);
    expect(loadOf([span(360, 450)], [untimed(30, 15), untimed(25, 10), untimed(30, 30)])).toBe(55);
    expect(loadOf([span(-300, -270), span(360, 450)], [untimed(30, 15), untimed(90, 54)])).toBe(69);
  });

  it('hides no workout of another length or kind, nor one that a timed session already is', () => {
    expect(loadOf([span(0, 20)], [untimed(90, 54)])).toBe(54 + 80);
    expect(loadOf([span(0, 60, { type: 'run_outdoor' })], [untimed(60, 36)])).toBe(36 + 240);
    expect(loadOf([span(100, 160), span(300, 370)], [own(100, 160, 30), untimed(60, 36)])).toBe(66);
  });
});

it('counts the shared minutes of overlapping imports once', () => {
  expect(loadOf([span(20, 50), span(0, 30), span(5, 10), span(100, 110)])).toBe(4 * 60);
});

it('leaves a copy out with the workout and says so, but keeps a real workout inside a forgotten timer', () => {
  expect(countImports([span(0, 30, { excluded: true }), span(1, 31)], [])).toMatchObject([
    { load: 0, reduced: 'excluded' },
    { load: 0, reduced: 'copyExcluded' },
  ]);
  expect(loadOf([span(0, 600, { excluded: true }), span(60, 90)])).toBe(120);
});

it('never adds load for a minute that a session covers, or for any minute twice', () => {
  const spans = fc.array(
    fc.tuple(fc.nat(400), fc.integer({ min: 1, max: 120 })).map(([from, length]) => [from, from + length]),
    { maxLength: 5 },
  );
  const holds = (list, minute) => list.some(([from, to]) => from <= minute && minute < to);
  fc.assert(
    fc.property(spans, spans, (imported, logged) => {
      const counted = countImports(
        imported.map((at) => span(...at)),
        logged.map((at) => own(...at)),
      ).filter(({ load }) => load > 0);
      const adding = counted.map(({ startedAt, endedAt }) =>
        [startedAt, endedAt].map((at) => (at - noon) / 60_000),
      );
      const free = Array.from({ length: 520 }, (_, minute) =>
        Number(holds(adding, minute) && !holds(logged, minute)),
      );
      expect(sum(counted.map(({ load }) => load))).toBe(4 * sum(free));
    }),
    SEEDED,
  );
});
