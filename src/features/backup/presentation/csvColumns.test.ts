import Papa from 'papaparse';

import { toCsv } from '@/shared/presentation/csv';
import { aKickTest, aSession } from '@/test/records';

import { DAY_COLUMNS, SESSION_COLUMNS, testColumns } from './csvColumns';

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const noteAfterExport = (notes) => rowsOf(toCsv(SESSION_COLUMNS, [aSession({ notes })], false))[0].notes;

it.each(['=1+1', '+1 round', '-2+3', '@SUM(A1)', ' =1+1', '\t=1', '=1+1\nsecond line'])(
  'keeps %j as text',
  (notes) => {
    expect(noteAfterExport(notes)).toBe(`'${notes}`);
  },
);

it('keeps commas, quotes, line breaks and any script in one cell', () => {
  const notes = 'Đỗ, "겨루기"; 3 = 3\nnext';
  expect(noteAfterExport(notes)).toBe(notes);
});

it("gives a session's own day and clock time, and empty cells for what was not measured", () => {
  const inSeoul = aSession({ startedAt: Date.UTC(2026, 2, 9, 15, 30), day: '2026-03-10', utcOffsetMin: 540 });
  expect(rowsOf(toCsv(SESSION_COLUMNS, [inSeoul], false))).toMatchObject([
    { date: '2026-03-10', start: '00:30', duration_min: '60', load: '36', trimp: '', z1_min: '' },
  ]);
});

it('gives no time to a session that was entered without one', () => {
  expect(rowsOf(toCsv(SESSION_COLUMNS, [aSession({ hasStartTime: false })], false))[0].start).toBe('');
});

it.each([
  [false, '2026-03-10,,,,,,36,0,41.26,30,-11.26'],
  [true, '2026-03-10;;;;;;36;0;41,26;30;-11,26'],
])('writes numbers that a spreadsheet reads as numbers (decimal comma: %s)', (comma, line) => {
  const unmeasured = { recovery: null, sleepMin: null, hrvMs: null, restingHr: null, vo2: null };
  const metric = {
    ...unmeasured,
    day: '2026-03-10',
    load: 36,
    externalLoad: 0,
    atl: 41.257,
    ctl: 30,
    tsb: -11.257,
  };
  const csv = toCsv(DAY_COLUMNS, [metric], comma);
  expect(csv).toMatch(/^\uFEFFdate/);
  expect(csv.split('\r\n').slice(1)).toEqual([line, '']);
});

it("names a test's athlete and lists its sets", () => {
  expect(
    rowsOf(toCsv(testColumns([]), [{ ...aKickTest({ athleteId: 'x' }), alias: '=A1' }], false)),
  ).toMatchObject([
    { subject: 'athlete', athlete: "'=A1", total_kicks: '192', set1_kicks: '70', set3_right: '29' },
  ]);
});

it('marks a count by hand, and leaves its legs empty', () => {
  expect(
    rowsOf(toCsv(testColumns([]), [{ ...aKickTest({ source: 'hand' }), alias: null }], false)),
  ).toMatchObject([{ source: 'hand', start: '', set1_kicks: '70', set1_left: '', set1_right: '' }]);
});
