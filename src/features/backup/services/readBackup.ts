import { z } from 'zod';

import {
  checkFor,
  FORMAT,
  shelfOf,
  RECORD_KINDS,
  type Archive,
  type RecordCounts,
  type RecordKind,
} from '@/infrastructure/database/records';
import { instant } from '@/infrastructure/database/records/field';
import type { PickedFile } from '@/infrastructure/files/files.types';

import { BACKUP_APP, BACKUP_LIMIT_BYTES } from './backupFormat';
import { trackProgress, type OnProgress } from './progress';

export type RefusalReason =
  'tooLarge' | 'empty' | 'notBackup' | 'cutOff' | 'brokenText' | 'newer' | 'badRecord';

export class BackupRefusal extends Error {
  /** `place` is a path into the file, such as `sessions[12].rpe`. */
  constructor(
    readonly reason: RefusalReason,
    readonly place = '',
  ) {
    super(`${reason} ${place}`.trim());
  }
}

export interface Backup {
  createdAt: number;
  archive: Archive;
  counts: RecordCounts;
}

/** How long checking may hold the thread before the screen gets a turn. */
const SLICE_MS = 40;
const RECORDS_A_GLANCE = 100;
/** How much of each end of a file that is not JSON is searched for what it was meant to be. */
const EDGE = 500;

const heading = z.object({ format: z.int().min(1), createdAt: instant.check() });
const list = z.array(z.unknown());

/** A file holds the kinds of record that its format had. */
const kindsOf = (format: number): RecordKind[] =>
  RECORD_KINDS.filter((kind) => (shelfOf(kind).since ?? 1) <= format);

function checked<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[] = []): Value {
  const { data, error } = schema.safeParse(value);
  if (error) throw new BackupRefusal('badRecord', z.core.toDotPath([...path, ...error.issues[0].path]));
  return data;
}

function parse(text: string): { createdAt: number; lists: Record<RecordKind, unknown[]> } {
  // Trimming also drops the byte-order mark that some editors add.
  const json = text.trim();
  if (!json) throw new BackupRefusal('empty');
  let file: Record<string, unknown> | null;
  try {
    file = JSON.parse(json);
  } catch {
    if (!json.slice(0, EDGE).includes(BACKUP_APP)) throw new BackupRefusal('notBackup');
    const closes = /\]\s*\}[^"]*$/.test(json.slice(-EDGE));
    const complete =
      closes &&
      kindsOf(Number(/"format"\s*:\s*(\d+)/.exec(json)?.[1] ?? FORMAT)).every((kind) =>
        json.includes(`"${kind}"`),
      );
    throw new BackupRefusal(complete ? 'brokenText' : 'cutOff');
  }
  if (file?.app !== BACKUP_APP) throw new BackupRefusal('notBackup');
  if (Number(file.format) > FORMAT) throw new BackupRefusal('newer');
  const { format, createdAt } = checked(heading, file);
  const held = kindsOf(format);
  const lists = RECORD_KINDS.map((kind) => [
    kind,
    held.includes(kind) ? checked(list, file[kind], [kind]) : [],
  ]);
  return { createdAt, lists: Object.fromEntries(lists) };
}

/** Finds a record that appears twice, or that refers to one that the file lacks. */
function checkLinks(archive: Archive) {
  const keys = {} as Record<RecordKind, Set<unknown>>;
  for (const kind of RECORD_KINDS) {
    const seen = (keys[kind] = new Set<unknown>());
    archive[kind].forEach((record, index) => {
      const key = record[shelfOf(kind).key as keyof typeof record];
      const isOrphan =
        ('athleteId' in record && record.athleteId !== null && !keys.athletes.has(record.athleteId)) ||
        ('testId' in record && !keys.tests.has(record.testId));
      if (isOrphan || seen.has(key) || (kind === 'profile' && index > 0)) {
        throw new BackupRefusal('badRecord', `${kind}[${index}]`);
      }
      seen.add(key);
    });
  }
}

/** Checks the whole file and stores nothing. Rejects with a `BackupRefusal` that names the first fault. */
export async function readBackup(
  file: Pick<PickedFile, 'bytes' | 'text'>,
  onProgress?: OnProgress,
): Promise<Backup> {
  if (file.bytes > BACKUP_LIMIT_BYTES) throw new BackupRefusal('tooLarge');
  const { createdAt, lists } = parse(await file.text());
  const counts = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, lists[kind].length])) as RecordCounts;

  let fraction = 0;
  const advance = trackProgress(counts, (done) => (fraction = done));
  let sliceStart = performance.now();
  for (const kind of RECORD_KINDS) {
    for (let index = 0; index < counts[kind]; index++) {
      lists[kind][index] = checked<unknown>(checkFor(kind), lists[kind][index], [kind, index]);
      advance(kind, 1);
      if ((index + 1) % RECORDS_A_GLANCE || performance.now() - sliceStart < SLICE_MS) continue;
      onProgress?.(fraction);
      await new Promise((resume) => setTimeout(resume));
      sliceStart = performance.now();
    }
  }
  const archive = lists as Archive;
  checkLinks(archive);
  return { createdAt, archive, counts };
}
