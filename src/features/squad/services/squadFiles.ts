import { getLocales } from 'expo-localization';

import type { Wording } from '@/features/kick-test';
import { repository } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';
import { dayOf } from '@/shared/domain/day';
import type { Athlete } from '@/shared/domain/person.types';
import type { ProtocolId } from '@/shared/domain/protocol';
import type { Report } from '@/shared/presentation/report.types';

import { progressSheet } from '../presentation/progressSheet';
import { squadCsv } from '../presentation/squadCsv';
import type { Selection } from '../presentation/squadReport';

/** A sheet for each of these athletes that has a test of the protocol. */
export async function progressSheets(
  athletes: readonly Athlete[],
  protocol: ProtocolId,
  words: Wording,
): Promise<Report[]> {
  const sheets: Report[] = [];
  for (const { id, alias } of athletes) {
    const tests = (await repository.tests.list(id, { protocol })).reverse();
    if (tests.length)
      sheets.push(
        progressSheet(alias, { tests, baseline: await repository.tests.baseline(id, protocol) }, words),
      );
  }
  return sheets;
}

export function exportSquadCsv(selection: Selection): Promise<void> {
  // A spreadsheet follows the device's region, whatever language this app is in.
  const csv = squadCsv(selection, getLocales()[0].decimalSeparator === ',');
  const name = `taekwondo-squad-${selection.protocol}-${dayOf(Date.now())}.csv`;
  return files.exportText(name, 'text/csv', (append) => append(csv));
}
