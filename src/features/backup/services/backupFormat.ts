import {
  FORMAT,
  RECORD_KINDS,
  type ArchiveRecords,
  type RecordKind,
} from '@/infrastructure/database/records';

export const BACKUP_APP = 'taekwondo-training-tracker';
/** About five times ten years of data, and within the longest string that a phone's JavaScript engine holds. */
export const BACKUP_LIMIT_BYTES = 250_000_000;

/** Writes the JSON piece by piece, one record a line. Batches must come in the order of `RECORD_KINDS`. */
export function createBackupWriter(createdAt: number, append: (text: string) => void) {
  let opened = 0;
  let separator = '';

  function openThrough(kind: RecordKind) {
    for (; opened <= RECORD_KINDS.indexOf(kind); opened++) {
      append(`${opened ? '\n]' : ''},\n"${RECORD_KINDS[opened]}":[`);
      separator = '\n';
    }
  }

  append(`{"app":"${BACKUP_APP}","format":${FORMAT},"createdAt":${createdAt}`);
  return {
    add(kind: RecordKind, batch: ArchiveRecords[RecordKind][]) {
      openThrough(kind);
      if (!batch.length) return;
      append(separator + batch.map((record) => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
    },
    finish() {
      openThrough(RECORD_KINDS[RECORD_KINDS.length - 1]);
      append('\n]}\n');
    },
  };
}
