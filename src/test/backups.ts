import { previewBackup, restoreBackup } from '@/features/backup/services/restoreBackup';
import { writeBackup } from '@/features/backup/services/writeBackup';

export const BACKED_UP_AT = Date.UTC(2026, 5, 1);

/** A picked file with this text or these bytes. */
export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { bytes: bytes.length, slice: async (start, end) => bytes.subarray(start, end) };
}

export async function backUp(repository) {
  const pieces = [];
  const losses = await writeBackup(repository, BACKED_UP_AT, (piece) => pieces.push(piece));
  return { text: pieces.join(''), losses };
}

export const preview = (repository, content) => previewBackup(repository, fileOf(content));

/** As the screen does it: a preview, then the restore. */
export async function restore(repository, content, choices = {}) {
  const previewed = await preview(repository, content);
  const defaults = { prefer: 'newer', takeProfile: false, createdAt: previewed.createdAt };
  return { previewed, ...(await restoreBackup(repository, fileOf(content), { ...defaults, ...choices })) };
}
