import Papa from 'papaparse';

import { roundTo } from '../domain/numbers';

type Cell = string | number | null;
/** Headers stay the same in every language, so that a formula or script built on one export fits the next. */
export type Columns<Item> = Record<string, (item: Item) => Cell>;

/** Text that a spreadsheet would run as a formula. A negative number is not. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]|^[\t\r]/;
/** Without it, Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Where decimals take a comma, spreadsheets expect semicolons between the cells. */
export function toCsv<Item>(columns: Columns<Item>, items: readonly Item[], decimalComma: boolean): string {
  const written = (cell: Cell) =>
    typeof cell === 'number' ? String(roundTo(cell, 2)).replace('.', decimalComma ? ',' : '.') : cell;
  const readers = Object.values(columns);
  const rows = items.map((item) => readers.map((read) => written(read(item))));
  const options = { delimiter: decimalComma ? ';' : ',', escapeFormulae: FORMULA };
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(columns), ...rows], options)}\r\n`;
}
