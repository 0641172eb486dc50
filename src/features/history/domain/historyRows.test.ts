import { historyRows } from './historyRows';

const on = (day) => ({ id: day, day, startedAt: Date.parse(day) });
const summary = (rows) => rows.map((row) => (row.kind === 'month' ? row.day.slice(0, 7) : row.key));

it('merges sessions and tests, newest first, under their months', () => {
  expect(summary(historyRows([on('2026-03-02'), on('2026-02-10')], [on('2026-03-01')], 10))).toEqual([
    '2026-03',
    'session 2026-03-02',
    'test 2026-03-01',
    '2026-02',
    'session 2026-02-10',
  ]);
});

it('holds an old test back until the sessions after it are loaded', () => {
  expect(summary(historyRows([on('2026-03-03'), on('2026-03-02')], [on('2020-01-01')], 2))).toEqual([
    '2026-03',
    'session 2026-03-03',
    'session 2026-03-02',
  ]);
});
