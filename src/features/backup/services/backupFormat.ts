import { FORMAT, RECORD_KINDS, type Batch, type RecordKind } from '@/infrastructure/database/records';

export const BACKUP_APP = 'taekwondo-training-tracker';
/** Over eighty times ten years of data. */
export const BACKUP_LIMIT_BYTES = 4_000_000_000;
const MOST_BYTES_A_CHARACTER = 3;

export type RefusalReason =
  'tooLarge' | 'empty' | 'notBackup' | 'cutOff' | 'brokenText' | 'pastLimit' | 'newer' | 'noProfile';

export class BackupRefusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

/** Writes the JSON piece by piece, one record a line. Batches must come in the order of `RECORD_KINDS`. */
export function createBackupWriter(createdAt: number, output: (text: string) => void) {
  let opened = 0;
  let separator = '';
  let characters = 0;
  let hasProfile = false;

  function append(text: string): void {
    characters += text.length;
    if (characters * MOST_BYTES_A_CHARACTER > BACKUP_LIMIT_BYTES) throw new BackupRefusal('tooLarge');
    output(text);
  }

  function openThrough(kind: RecordKind): void {
    for (; opened <= RECORD_KINDS.indexOf(kind); opened++) {
      append(`${opened ? '\n]' : ''},\n"${RECORD_KINDS[opened]}":[`);
      separator = '\n';
    }
  }

  append(`{"app":"${BACKUP_APP}","format":${FORMAT},"createdAt":${createdAt}`);
  return {
    /** Returns how many characters the file has by now. */
    add({ kind, records }: Batch): number {
      openThrough(kind);
      if (!records.length) return characters;
      append(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
      hasProfile ||= kind === 'profile';
      return characters;
    },
    finish(): void {
      openThrough(RECORD_KINDS[RECORD_KINDS.length - 1]);
      append(hasProfile ? '\n]}\n' : '\n],\n"profileLost":true}\n');
    },
  };
}
