/** Turns a table's rows into athletes and their old results, and names what it cannot read. */
import { birthYearLimit, plausibleLegCm } from '@/shared/domain/body';
import type { DayKey } from '@/shared/domain/day';
import { LIMITS, TEXT_LIMITS, type NumberLimit } from '@/shared/domain/limits';
import { nameKey } from '@/shared/domain/names';
import { countLimit, PROTOCOL_IDS, protocolOf, PROTOCOLS } from '@/shared/domain/protocol';
import { numberProblem } from '@/shared/domain/typedNumber';

import { birthYearReader, testDayReader } from './dates';
import { wordsOf } from './headings';
import { heightReader, isDecimalFeet, legReader, weightReader, wholeNumberOf } from './measures';
import {
  SET_ROLES,
  type Answers,
  type Ask,
  type Cells,
  type Entry,
  type OldResult,
  type Problem,
  type Question,
  type Role,
  type Table,
} from './roster.types';
import { sexReader } from './sexes';

export interface Reading {
  entries: Entry[];
  problems: Problem[];
  questions: Question[];
  /** The sheet has results, and no column that dates them. */
  undated: boolean;
}

/** What people and spreadsheets put where there is no value. */
const NOTHING = /^([-–—?.]*|n\/?[ad]|nan|null|none|tb[cd]|#.*|없음)$/i;
/** What is left of letters that a file's encoding could not hold, or that were read in another. */
const GARBLED = /\ufffd|\S\?|\?\S|[¡-©¬®-³µ¶¸¹¼-¿×÷]|[À-ÿ]{3}/;
const HANGUL = /^[가-힣]+$/;
const EARLIEST_TEST = '1970-01-01';

function cellsIn({ columns, rows }: Table): (role: Role) => Cells {
  const known = new Map<Role, Cells>();
  return (role) => {
    const at = columns.findIndex((column) => column.role === role);
    const cells = known.get(role) ?? {
      heading: columns[at]?.heading ?? '',
      values: rows.map((row) => row.cells[at] ?? '').map((cell) => (NOTHING.test(cell) ? '' : cell)),
    };
    known.set(role, cells);
    return cells;
  };
}

/** Korean and Vietnamese put the family name first. */
function nameAt(column: (role: Role) => Cells, at: number): string {
  const [name, first, last, second] = (['name', 'firstName', 'lastName', 'secondLastName'] as const).map(
    (role) => column(role).values[at],
  );
  // Beside a first name, "Nom" is the family's. Beside a family name, "Nombre" is the first.
  const [given, family] = first ? [first, last || name] : [name, last];
  if (
    !first &&
    ` ${nameKey(name)} `.includes(` ${nameKey(last)} `) &&
    /full|complet/i.test(column('name').heading)
  )
    return name;
  if (first && !last && ` ${nameKey(name)} `.includes(` ${nameKey(first)} `)) return name;
  if (HANGUL.test(given + family)) return family + given;
  const familyFirst = /^ho\b/.test(wordsOf(column('lastName').heading));
  return (familyFirst ? [family, given] : [given, family, second]).filter(Boolean).join(' ');
}

/** One athlete may have a row for each of their results. Any other repeat could be two people. */
function gather(rows: Entry[], problems: Problem[]): Entry[] {
  const people = new Map<string, Entry>();
  for (const entry of rows) {
    const { row, alias, body, results } = entry;
    const key = `${nameKey(alias)}/${body.birthYear}/${body.sex}`;
    const earlier = people.get(key);
    if (!earlier) people.set(key, entry);
    else if (!results.length)
      problems.push({ row, alias, kind: 'repeated', role: 'name', value: String(earlier.row), loses: 'row' });
    else {
      const isLatest = earlier.results.every(({ day }) => day <= results[0].day);
      earlier.body = isLatest ? { ...earlier.body, ...body } : { ...body, ...earlier.body };
      earlier.results.push(...results);
    }
  }
  return [...people.values()];
}

export function readEntries(table: Table, answers: Answers, today: DayKey): Reading {
  const thisYear = Number(today.slice(0, 4));
  const questions: Question[] = [];
  const problems: Problem[] = [];
  const ask: Ask = (question) => {
    questions.push(question);
    return question.options.find((option) => option === answers[question.topic]) ?? question.guess;
  };

  const column = cellsIn(table);
  const has = (role: Role) => table.columns.some((each) => each.role === role);
  const heights = column('height').values.map((feet, at) => {
    const inches = column('inches').values[at];
    return feet && inches ? `${feet.replace(/\D+$/, '')}' ${inches}` : feet;
  });
  const readSex = sexReader(column('sex'), ask);
  const readBirth = birthYearReader(column('birth'), thisYear, ask);
  const readHeight = heightReader(column('height'));
  const readWeight = weightReader(column('weight'), heights.map(readHeight), ask);
  const readLeg = legReader(column('leg'));
  const setRoles = SET_ROLES.filter(has);
  const readDay = testDayReader(column('testDay'), thisYear, ask);
  const protocol = PROTOCOL_IDS.find(
    (id) => PROTOCOLS[id].sets === setRoles.length && setRoles.every((role, i) => role === SET_ROLES[i]),
  );
  const fromAge = (cell: string) => {
    const age = wholeNumberOf(cell);
    return age === null ? null : thisYear - age;
  };

  const rows = table.rows.flatMap(({ row, cells }, at): Entry[] => {
    // Such as a row that is only numbered.
    if (!table.columns.some(({ role }) => role && column(role).values[at])) return [];
    const alias = nameAt(column, at);
    const found: Problem[] = [];
    const cellOf = (role: Role) => (role === 'height' ? heights[at] : column(role).values[at]);
    const note = (kind: Problem['kind'], role: Role, loses: Problem['loses'], value = cellOf(role)) =>
      void found.push({ row, alias, kind, role, value, loses });

    function take<Value>(
      role: Role,
      read: (cell: string) => Value | null,
      loses: Problem['loses'],
      limit?: NumberLimit,
    ) {
      if (!cellOf(role)) return loses === 'result' ? note('missing', role, loses) : undefined;
      const value = read(cellOf(role));
      if (value === null) return note('unreadable', role, loses);
      return limit && numberProblem(Number(value), limit) ? note('outOfRange', role, loses) : value;
    }

    function result(): OldResult[] {
      if (!setRoles.some(cellOf)) return [];
      if (!protocol) return note('sets', 'set1', 'result') ?? [];
      const limit = countLimit(protocolOf(protocol));
      const counts = setRoles.flatMap((role) => take(role, wholeNumberOf, 'result', limit) ?? []);
      const day = has('testDay') ? take('testDay', readDay, 'result') : (answers.testDay ?? today);
      if (day && (day > today || day < EARLIEST_TEST))
        return note(day > today ? 'future' : 'outOfRange', 'testDay', 'result') ?? [];
      return day && counts.length === setRoles.length ? [{ protocol, day, counts }] : [];
    }

    if (!alias) note('missing', 'name', 'row');
    else if (GARBLED.test(alias)) note('garbled', 'name', 'row', alias);
    else if ([...alias].length > TEXT_LIMITS.alias) note('tooLong', 'name', 'row', alias);
    // An unquoted 58,5 between commas pushes the row's last number past the headings.
    const overflow = cells.slice(table.columns.length).find((cell) => /^\d/.test(cell));
    if (overflow) note('shifted', 'name', 'row', overflow);

    const years = birthYearLimit(thisYear);
    const required = {
      sex: take('sex', readSex, 'row'),
      birthYear: cellOf('birth')
        ? take('birth', readBirth, 'row', years)
        : take('age', fromAge, 'row', years),
      weightKg: take('weight', readWeight, 'row', LIMITS.weightKg),
      heightCm: isDecimalFeet(heights[at])
        ? note('decimalFeet', 'height', 'row')
        : take('height', readHeight, 'row', LIMITS.heightCm),
    };
    const { heightCm } = required;
    const leg = take('leg', (cell) => readLeg(cell, heightCm), 'value', LIMITS.legLengthCm);
    const legLengthCm =
      leg && heightCm && numberProblem(leg, plausibleLegCm(heightCm))
        ? note('implausible', 'leg', 'value')
        : leg;
    const given = Object.entries({ ...required, legLengthCm }).filter(([, value]) => value !== undefined);
    const entry = { row, alias, body: Object.fromEntries(given), results: result() };

    const fatal = found.filter(({ loses }) => loses === 'row');
    problems.push(...(fatal.length ? fatal : found));
    return fatal.length ? [] : [entry];
  });

  const entries = gather(rows, problems);
  const undated = !has('testDay') && entries.some(({ results }) => results.length);
  return { entries, problems, questions, undated };
}
