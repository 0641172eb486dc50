import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createInstance } from 'i18next';

import { readEntries } from '@/features/roster/domain/entries';
import { planImport } from '@/features/roster/domain/plan';
import { ROSTER_LIMITS, RosterRefusal } from '@/features/roster/domain/roster.types';
import { tablesOf } from '@/features/roster/domain/table';
import { problemsByRow, questionText, refusalText } from '@/features/roster/presentation/problemText';
import { readSheets } from '@/features/roster/services/readSheets';
import club from '@/i18n/locales/en/club';
import { dayOf } from '@/shared/domain/day';
import { roundTo } from '@/shared/domain/numbers';

import { onlyFile } from './lib/commandInput';

const USAGE = `Usage: npm run -s roster -- FILE [--json]
FILE is a club list as CSV, tab-separated text or .xlsx. It is read as the app's preview would show it.`;

const english = createInstance();
void english.init({
  lng: 'en',
  resources: { en: { translation: { club } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
const { t } = english;

async function read(path: string) {
  if (statSync(path).size > ROSTER_LIMITS.bytes) throw new RosterRefusal('tooLarge');
  const today = dayOf(Date.now());
  const [table, ...others] = tablesOf(await readSheets(readFileSync(path)));
  const reading = readEntries(table, {}, today);
  const { arrivals, problems } = planImport(reading, [], {});
  return {
    athletes: arrivals.map(({ alias, body, results }) => ({
      alias,
      ...body,
      weightKg: roundTo(body.weightKg, 1),
      heightCm: roundTo(body.heightCm, 1),
      legLengthCm: body.legLengthCm && roundTo(body.legLengthCm, 1),
      ...(results.length > 0 && { results }),
    })),
    // Where the app would ask, the command says what it took.
    problems: [
      ...reading.questions
        .filter(({ sure }) => !sure)
        .map((question) => `${questionText(question, t)} Taken as: ${question.guess}.`),
      ...(reading.undated ? [`${t('club.roster.ask.testDay')} Taken as: today.`] : []),
      ...problemsByRow(problems, t).map(({ title, text }) => `${title}: ${text}`),
      ...others
        .filter((other) => readEntries(other, {}, today).entries.some(({ body }) => body.birthYear))
        .map(({ name }) => `The sheet “${name}” has athletes too, and was not read.`),
    ],
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const roster = await read(onlyFile(positionals, USAGE));
  if (values.json) return console.log(JSON.stringify(roster));
  console.table(
    roster.athletes.map(({ results = [], ...athlete }) => ({ ...athlete, results: results.length })),
  );
  for (const problem of roster.problems) console.log(problem);
}

main().catch((error: Error) => {
  console.error(`roster: ${error instanceof RosterRefusal ? refusalText(error, t) : error.message}`);
  process.exitCode = 1;
});
