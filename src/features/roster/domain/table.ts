/** Finds the table in a sheet, and guesses what each column holds. */
import { LIMITS } from '@/shared/domain/limits';
import { median } from '@/shared/domain/numbers';

import { looksLikeBirth } from './dates';
import { isSummary, isUnitOnly, roleOf, wordsOf } from './headings';
import { amountOf, heightOf } from './measures';
import {
  ROSTER_LIMITS,
  RosterRefusal,
  type Column,
  type Role,
  type Sheet,
  type SheetRow,
  type Table,
} from './roster.types';
import { looksLikeSex } from './sexes';

/** How far down the headings may stand. */
export const TITLE_ROWS = 30;
const SAMPLED_ROWS = 50;

const rolesIn = ({ cells }: SheetRow): number =>
  new Set(cells.flatMap((cell) => roleOf(cell)?.role ?? [])).size;

/** How many kinds of column the sheet's best row names, and which row that is. */
export function headingRow(rows: readonly SheetRow[]): { at: number; roles: number } {
  const counts = rows.slice(0, TITLE_ROWS).map(rolesIn);
  const roles = Math.max(0, ...counts);
  return { at: counts.indexOf(roles), roles };
}

function byHeadings(headings: string[]): Column[] {
  const fits = headings.map(roleOf);
  const columns = fits.map((fit, at) => {
    const beaten = fits.some(
      (other, i) => fit && other?.role === fit.role && (other.rank - fit.rank || i - at) < 0,
    );
    return { heading: headings[at], role: fit && !beaten ? fit.role : null };
  });
  const has = (role: Role) => columns.some((column) => column.role === role);
  const inFeet = columns.some(({ role, heading }) => role === 'height' && /\b(ft|feet)\b/i.test(heading));
  return columns.map(({ heading, role }, at) => {
    if (!role && inFeet && fits[at]?.role === 'height' && /\b(in|inches)\b/i.test(heading))
      return { heading, role: 'inches' };
    const needless =
      (role === 'age' && has('birth')) ||
      (role === 'inches' && !has('height')) ||
      (role === 'testDay' && !has('set1')) ||
      (role === 'name' && has('firstName') && has('lastName'));
    return { heading, role: needless ? null : role };
  });
}

/** Gives a role that no heading named to the first free column whose cells fit it. */
function byCells(named: Column[], rows: SheetRow[], headless: boolean): Column[] {
  const columns = named.map((column) => ({ ...column }));
  const samples = columns.map((_, at) => rows.slice(0, SAMPLED_ROWS).flatMap(({ cells }) => cells[at] || []));
  const mostly = (fits: (cell: string) => unknown) => (values: string[]) =>
    values.filter(fits).length > values.length / 2;
  const middle = (values: string[]) => median(values.flatMap((cell) => amountOf(cell)?.value ?? [])) ?? 0;
  const countsRows = (values: string[]) =>
    values.length > 1 && values.every((cell, i) => Number(cell) === Number(values[0]) + i);

  function give(role: Role, fits: (values: string[], at: number) => boolean, unless: Role[] = []): void {
    if (columns.some((column) => [role, ...unless].some((taken) => column.role === taken))) return;
    const free = columns.find((column, at) => !column.role && fits(samples[at], at));
    if (free) free.role = role;
  }

  give('sex', mostly(looksLikeSex));
  // Under a heading that is not known, only words that lead the row are names. Later ones may be belts.
  const firstNamed = headless ? Infinity : named.findIndex(({ role }) => role);
  give('name', (values, at) => at < firstNamed && mostly((cell) => /^\D/.test(cell))(values), [
    'firstName',
    'lastName',
  ]);
  if (!headless) return columns;
  give('birth', mostly(looksLikeBirth));
  // Of two plain numbers the larger is the height.
  const tallest = Math.max(...samples.map((values, at) => (columns[at].role ? 0 : middle(values))));
  give(
    'height',
    mostly((cell) => heightOf(cell, null)?.stated),
  );
  give('height', (values) => middle(values) === tallest && tallest >= LIMITS.heightCm.min);
  give('weight', (values) => middle(values) >= LIMITS.weightKg.min && !countsRows(values));
  return columns;
}

/** A second row of headings, such as one of units. */
const continuesHeadings = (row?: SheetRow): boolean =>
  row?.cells.every((cell) => isUnitOnly(cell) || roleOf(cell) || /^[([].*[)\]]$/.test(cell)) ?? false;

function tableOf({ name, rows: all }: Sheet): Table {
  const { at, roles } = headingRow(all);
  const headless = roles < 2;
  const under = !headless && continuesHeadings(all[at + 1]) ? all[at + 1] : null;
  const top = headless ? [] : all[at].cells;
  const topWords = wordsOf(top.join());
  const rows = all
    .slice(headless ? 0 : at + (under ? 2 : 1))
    .filter(
      ({ cells }) => !isSummary(cells.find(Boolean) ?? '') && wordsOf(cells.join()) !== (topWords || null),
    );
  if (rows.length > ROSTER_LIMITS.rows) throw new RosterRefusal('tooManyRows');

  const width = headless ? Math.max(0, ...rows.map(({ cells }) => cells.length)) : top.length;
  const headings = Array.from({ length: width }, (_, i) => {
    const [upper = '', lower = ''] = [top[i], under?.cells[i]];
    if (!isUnitOnly(lower) && roleOf(lower)) return lower;
    return [upper || (headless ? '' : all[at - 1]?.cells[i]), lower].filter(Boolean).join(' ');
  });
  return { name, columns: byCells(byHeadings(headings), rows, headless), rows };
}

/** The sheets that have rows under their headings, with the one that looks most like a roster first. */
export function tablesOf(sheets: readonly Sheet[]): Table[] {
  const named = ({ columns }: Table) => columns.filter(({ heading, role }) => heading && role).length;
  const tables = sheets.map(tableOf).filter(({ rows }) => rows.length);
  if (!tables.length) throw new RosterRefusal('empty');
  return tables.sort((a, b) => named(b) - named(a));
}

/** The columns with this role given to one of them, and taken from any other. */
export const withRole = (columns: Column[], at: number, role: Role | null): Column[] =>
  columns.map((column, i) => ({
    ...column,
    role: i === at ? role : column.role === role ? null : column.role,
  }));
