import { getLocales } from 'expo-localization';

import { readAthletes } from '@/features/club';
import { readinessOn } from '@/features/readiness';
import { i18n } from '@/i18n';
import { repository } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';
import { dayOf } from '@/shared/domain/day';
import { toCsv } from '@/shared/presentation/csv';

import { DAY_COLUMNS, SESSION_COLUMNS, testColumns, type NamedTest } from '../presentation/csvColumns';

async function everyonesTests(): Promise<NamedTest[]> {
  const subjects = [{ id: null, alias: null }, ...(await readAthletes(i18n.language))];
  const lists = await Promise.all(
    subjects.map(async ({ id, alias }) =>
      (await repository.tests.list(id)).map((test) => ({ ...test, alias })),
    ),
  );
  return lists.flat().sort((a, b) => a.startedAt - b.startedAt);
}

/** Each is oldest first. */
const TABLES = {
  sessions: async (comma: boolean) =>
    toCsv(SESSION_COLUMNS, (await repository.sessions.list()).reverse(), comma),
  days: async (comma: boolean) => toCsv(DAY_COLUMNS, (await readinessOn(dayOf(Date.now()))).days, comma),
  tests: async (comma: boolean) => {
    const tests = await everyonesTests();
    return toCsv(testColumns(tests), tests, comma);
  },
};

export type CsvTable = keyof typeof TABLES;

export async function exportCsv(table: CsvTable): Promise<void> {
  // A spreadsheet follows the device's region, whatever language this app is in.
  const csv = await TABLES[table](getLocales()[0].decimalSeparator === ',');
  await files.exportText(`taekwondo-${table}-${dayOf(Date.now())}.csv`, 'text/csv', (append) => append(csv));
}
