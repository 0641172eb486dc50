import { aKickTest, aSession } from '@/test/records';

import { bandOf, totalsOn } from './calendar';
import { historyRows, newestOf } from './historyRows';
import { matcherOf, searchable } from './search';

const session = (day, given) => aSession({ id: day, day, ...given });
const test = (day) => aKickTest({ id: day, day });
const summary = (rows) => rows.map((row) => (row.kind === 'month' ? row.day.slice(0, 7) : row.key));
const listed = (sessions, tests, limit) => summary(historyRows(newestOf(sessions, tests, limit), true));

it('merges sessions and tests, newest first, under their months', () => {
  expect(listed([session('2026-03-02'), session('2026-02-10')], [test('2026-03-01')], 10)).toEqual([
    '2026-03',
    'session 2026-03-02',
    'test 2026-03-01',
    '2026-02',
    'session 2026-02-10',
  ]);
});

it('holds an old test back until the sessions after it are loaded', () => {
  expect(listed([session('2026-03-03'), session('2026-03-02')], [test('2020-01-01')], 2)).toEqual([
    '2026-03',
    'session 2026-03-03',
    'session 2026-03-02',
  ]);
});

it('shows a class as one row with its parts in order, unless only some were asked for', () => {
  const parts = ['kyorugi', 'poomsae', 'kibon'].map((type, place) =>
    aSession({ type, classId: 'c', startedAt: Date.parse('2026-03-02T18:00Z') - place * 3_600_000 }),
  );
  const types = (asClasses) =>
    historyRows(parts, asClasses).flatMap((row) => row.parts?.map(({ type }) => type).join() ?? []);
  expect(types(true)).toEqual(['kibon,poomsae,kyorugi']);
  expect(types(false)).toHaveLength(3);
});

it('totals a week from the loads as they are shown', () => {
  const records = [
    session('2026-03-03', { type: 'poomsae', load: 22.5 }),
    session('2026-03-02', { load: 31.5 }),
  ];
  expect(totalsOn(['2026-03-02', '2026-03-03'], records)).toEqual({
    load: 55,
    seconds: 7200,
    marks: ['kibon', 'poomsae'],
  });
  expect(totalsOn(['2026-03-04'], records)).toBeNull();
  expect([0, 29, 30, 70, 400].map(bandOf)).toEqual(['light', 'light', 'moderate', 'hard', 'veryHard']);
});

it('finds every typed word, whatever its case, accents or order', () => {
  const texts = ['Đá vòng felt SHARP, 100%', '스쿼트', null];
  const finds = (typed) => matcherOf(typed)(searchable(texts));
  expect(['da vong', 'sharp  ĐÁ', '스쿼', '100%'].map(finds)).toEqual([true, true, true, true]);
  expect(['sharp lunge', '_', '.*'].map(finds)).toEqual([false, false, false]);
});
