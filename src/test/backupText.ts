import { createBackupWriter } from '../features/backup/services/backupFormat';
import { archiveOf, type Records } from './archiveOf';
import { RECORD_KINDS } from '../infrastructure/database/records';

/** The backup file that the app would write if it held these records. */
export function backupText(records: Records, createdAt: number): string {
  const pieces: string[] = [];
  const writer = createBackupWriter(createdAt, (piece) => pieces.push(piece));
  const archive = archiveOf(records);
  for (const kind of RECORD_KINDS) writer.add({ kind, records: archive[kind] });
  writer.finish();
  return pieces.join('');
}
