import { dayFromNumber, isDayKey, type DayKey } from '@/shared/domain/day';
import { folded } from '@/shared/domain/names';

import { DATE_ORDERS, type Ask, type Cells, type DateOrder } from './roster.types';

/** How each month begins in English, Spanish and French. Korean and Vietnamese number theirs. */
const MONTHS = [
  'jan|ene',
  'feb|fev',
  'mar',
  'apr|abr|avr',
  'may|mai',
  'jun|juin',
  'jul|juil',
  'aug|ago|aou',
  'sep|set',
  'oct',
  'nov',
  'dec|dic',
].map((starts) => new RegExp(`(^|[^a-z])(${starts})`));

/** Headings in Spanish, French and Vietnamese. */
const DAY_FIRST = /nac|fecha|naiss|^nee?\b|sinh|ngay/;

/** A spreadsheet counts its days from 1899-12-30. */
const SERIAL_OF_1970 = 25_569;

/** Two digits mean the latest such year that is not in the future. */
const fullYear = (digits: string, thisYear: number): number =>
  digits.length > 2 ? Number(digits) : thisYear - ((thisYear - Number(digits)) % 100);

function dayIn(cell: string, order: DateOrder, thisYear: number): DayKey | null {
  const text = folded(cell).replace(/[t ]\d{1,2}:\d\d.*$/, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return dayFromNumber(parseInt(text, 10) - SERIAL_OF_1970);

  const unbroken = order === 'ymd' ? /^(\d{4}|\d\d)(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4}|\d\d)$/;
  const numbers = unbroken.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const named = MONTHS.map((month) => month.test(text)).lastIndexOf(true) + 1;
  if (numbers.length !== (named ? 2 : 3)) return null;
  const read = numbers[0].length === 4 ? 'ymd' : named ? 'dmy' : order;
  const parts = named ? [numbers[0], String(named), numbers[1]] : numbers;
  const [year, month, day] = [...'ymd'].map((part) => parts[read.indexOf(part)]);
  if (year.length !== 2 && year.length !== 4) return null;
  const key = `${fullYear(year, thisYear)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDayKey(key) ? key : null;
}

function yearIn(cell: string, order: DateOrder, thisYear: number): number | null {
  const alone = /^'?(\d{4}|\d\d)(?:[.,]0*)? ?(?:년생?)?$|^(?:\d\d?[/.-]|[a-z]+\.? )(\d{4})$/.exec(
    folded(cell).replace(/^([12])[ ,.](\d{3})$/, '$1$2'),
  );
  if (alone) return fullYear(alone[1] ?? alone[2], thisYear);
  // A year in full is the same whichever of the other two is the month.
  const orders = /\d{4}/.test(cell) && !/^\d{6}$/.test(cell) ? [order, ...DATE_ORDERS] : [order];
  const day = orders.map((each) => dayIn(cell, each, thisYear)).find(Boolean);
  return day ? Number(day.slice(0, 4)) : null;
}

export const looksLikeBirth = (cell: string): boolean =>
  /^(19|20)\d\d\b|^\d{6}(\d\d)?$/.test(cell) ||
  DATE_ORDERS.some((order) => /\D/.test(cell) && dayIn(cell, order, 2000));

/** Reads a column in the order that fits most of its cells, and asks where two orders fit and disagree. */
function readerOf<Value>(
  topic: 'birthOrder' | 'testOrder',
  { heading, values }: Cells,
  read: (cell: string, order: DateOrder) => Value | null,
  ask: Ask,
): (cell: string) => Value | null {
  const cells = [...new Set(values)];
  const korean = /[가-힣]/.test(heading + cells.join());
  const readings = (korean ? [...DATE_ORDERS].reverse() : [...DATE_ORDERS]).map((order) => {
    const all = cells.map((cell) => read(cell, order));
    return { order, all, fits: all.filter((value) => value !== null).length };
  });
  const most = Math.max(...readings.map(({ fits }) => fits));
  const fitting = readings.filter(({ fits }) => fits === most);
  // Of the five languages, only Korean puts a two-digit year first, and it always does.
  const usual = fitting.filter(({ order }) => (order === 'ymd') === korean);
  const customary =
    usual.length > 0 &&
    (korean || DAY_FIRST.test(folded(heading)) || cells.some((cell) => cell.includes('/')));
  const [first, ...others] = customary ? usual : fitting;
  const sample = cells.find((_, at) => others.some(({ all }) => all[at] !== first.all[at]));
  const options = [first, ...others].map(({ order }) => order);
  const order = sample ? ask({ topic, sample, options, guess: first.order, sure: false }) : first.order;
  return (cell) => read(cell, order);
}

export const birthYearReader = (
  cells: Cells,
  thisYear: number,
  ask: Ask,
): ((cell: string) => number | null) =>
  readerOf('birthOrder', cells, (cell, order) => yearIn(cell, order, thisYear), ask);

export const testDayReader = (cells: Cells, thisYear: number, ask: Ask): ((cell: string) => DayKey | null) =>
  readerOf('testOrder', cells, (cell, order) => dayIn(cell, order, thisYear), ask);
