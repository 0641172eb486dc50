import Papa from 'papaparse';

import { ROSTER_LIMITS, RosterRefusal, type Sheet, type SheetRow } from './roster.types';
import { headingRow, TITLE_ROWS } from './table';

/** No roster has more, and what lies beyond is not read. */
const MOST_COLUMNS = 200;
const LONGEST_CELL = 200;
/** With room for titles, repeated headings and totals. */
const MOST_LINES = ROSTER_LIMITS.rows + 10 * TITLE_ROWS;

const tidy = (cell: string): string =>
  cell
    .slice(0, LONGEST_CELL)
    .normalize('NFC')
    .replace(/[\u0000-\u001f\u007f\u200b\ufeff\s]+/g, ' ')
    .trim()
    // A spreadsheet's mark on text that would otherwise run as a formula.
    .replace(/^'(?=[=+\-@])/, '');

/** Markdown's fences and rules, and Excel's note of the separator. */
const DECORATION = /^(```.*|sep=.?|[-:|= ]*)$/;

function rowOf(given: readonly string[], row: number): SheetRow | null {
  const cells = given.slice(0, MOST_COLUMNS).map(tidy);
  return DECORATION.test(cells.join('')) ? null : { row, cells };
}

export function sheetOfCells(name: string, lines: readonly (readonly string[])[]): Sheet {
  const rows = lines.flatMap((cells, at) => rowOf(cells, at + 1) ?? []);
  if (rows.length > MOST_LINES) throw new RosterRefusal('tooManyRows');
  return { name, rows };
}

function split(text: string, delimiter: string, most: number, quoteChar = '"'): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = 0;
  let unclosed = false;
  Papa.parse<string[]>(text.split(`${delimiter} "`).join(`${delimiter}"`), {
    delimiter,
    quoteChar,
    newline: '\n',
    step({ data, errors }, parser) {
      const row = data.some(Boolean) ? rowOf(data, line + 1) : null;
      line++;
      if (row) rows.push(row);
      unclosed ||= errors.length > 0 && quoteChar === '"';
      if (unclosed || rows.length > most) parser.abort();
    },
  });
  // A name such as "Tiger" Kim is no quoted cell, and would swallow the rows after it.
  return unclosed ? split(text, delimiter, most, '\0') : rows;
}

const DELIMITERS = ['\t', ';', ',', '|'];

/** Pasted cells or a CSV file. Papa's own guess at the delimiter is misled by titles and by decimal commas. */
export function sheetOfText(given: string): Sheet {
  if (given.length > ROSTER_LIMITS.bytes) throw new RosterRefusal('tooLarge');
  const text = given.trimEnd().replace(/\r\n?/g, '\n');
  const [{ delimiter }] = DELIMITERS.map((each) => {
    const rows = split(text.slice(0, 50_000), each, TITLE_ROWS);
    const parted = rows.filter(({ cells }) => cells.length > 1).length;
    return { delimiter: each, roles: headingRow(rows).roles, parted };
  }).sort((a, b) => (Math.max(a.roles, b.roles) > 1 ? b.roles - a.roles : 0) || b.parted - a.parted);
  const rows = split(text, delimiter, MOST_LINES);
  if (rows.length > MOST_LINES) throw new RosterRefusal('tooManyRows');
  return { name: '', rows };
}
