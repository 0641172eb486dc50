import { files } from '@/infrastructure/files';

import { ROSTER_LIMITS, RosterRefusal, type Sheet } from '../domain/roster.types';

/** The sheets of the files that the coach picks. With several files, each sheet is named after its own. */
export async function pickRoster(): Promise<Sheet[]> {
  const picked = await files.pickMany(['.csv', '.tsv', '.txt', '.xlsx']);
  try {
    const sheets: Sheet[] = [];
    for (const file of picked) {
      if (file.bytes > ROSTER_LIMITS.bytes) throw new RosterRefusal('tooLarge');
      // The decoders and their tables are large, and few launches need them.
      const { readSheets } = await import('./readSheets');
      for (const sheet of await readSheets(await file.read()))
        sheets.push(picked.length > 1 ? { ...sheet, name: `${file.name} ${sheet.name}`.trim() } : sheet);
    }
    return sheets;
  } finally {
    for (const file of picked) file.release();
  }
}
