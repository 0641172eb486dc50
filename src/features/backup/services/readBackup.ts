import {
  FORMAT,
  RECORD_KINDS,
  shelfOf,
  type AnyRecord,
  type Batch,
  type RecordKind,
} from '@/infrastructure/database/records';
import { instant } from '@/infrastructure/database/records/field';
import { labelOf, mend, type Loss } from '@/infrastructure/database/records/mend';
import type { PickedFile } from '@/infrastructure/files/files.types';
import { dayOf, shiftDay, type DayKey } from '@/shared/domain/day';
import type { Profile } from '@/shared/domain/person.types';

import { createJsonSplitter, SplitFault, type Piece } from '../domain/splitJson';
import { BACKUP_APP, BACKUP_LIMIT_BYTES, BackupRefusal } from './backupFormat';

export type BackupFile = Pick<PickedFile, 'bytes' | 'slice'>;

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** What reading a whole file has shown of it. */
export interface Survey {
  createdAt: number;
  profile: Profile | null;
  /** The tests of the file's owner. */
  ownTests: number;
  /** The days of its first and last session or test. */
  span: [DayKey, DayKey] | null;
  losses: Loss[];
  /** The file stops before its end. */
  cutOff: boolean;
}

const CHUNK_BYTES = 256 * 1024;
const RECORDS_A_BATCH = 200;
/** A file with more bad records than this is not a backup with some damage. */
const MOST_LOSSES = 1000;
/** Travel puts a record a day ahead, and a wrong clock a little more. Only a competition lies further on. */
const FURTHEST_AHEAD_DAYS = 366;

const isKind = (key: string): key is RecordKind => RECORD_KINDS.some((kind) => kind === key);

/** One reading of a file. `batches` rejects with a `BackupRefusal`, and `survey` is complete once it has ended. */
export function readBackup(
  file: BackupFile,
  onProgress?: OnProgress,
): { batches: AsyncIterable<Batch>; survey: Survey } {
  const survey: Survey = { createdAt: 0, profile: null, ownTests: 0, span: null, losses: [], cutOff: false };
  const heading = new Map<string, unknown>();
  const keys = new Map<RecordKind, Set<unknown>>();
  let lastDay = shiftDay(dayOf(Date.now()), FURTHEST_AHEAD_DAYS);

  function noteHeading(key: string, value: unknown): void {
    if (key === 'app' && value !== BACKUP_APP) throw new BackupRefusal('notBackup');
    if (['app', 'format', 'createdAt', 'profileLost'].includes(key))
      heading.set(key, typeof value === 'object' ? null : value);
    if (heading.has('app') && Number(heading.get('format')) > FORMAT) throw new BackupRefusal('newer');
    if (key !== 'createdAt') return;
    survey.createdAt = instant.check().safeParse(value).data ?? 0;
    lastDay = shiftDay(dayOf(Math.max(Date.now(), survey.createdAt)), FURTHEST_AHEAD_DAYS);
  }

  /** The field by which a sound record does not belong in this file. */
  function misfit(kind: RecordKind, record: AnyRecord): string | null {
    const { key } = shelfOf(kind);
    const seen = keys.get(kind) ?? new Set();
    const own = kind === 'profile' ? kind : record[key as keyof AnyRecord];
    if (seen.has(own)) return key;
    if (kind !== 'competitions' && 'day' in record && record.day > lastDay) return 'day';
    seen.add(own);
    return null;
  }

  function take(kind: RecordKind, index: number, value: unknown): AnyRecord | null {
    const { record, fault } = mend(kind, value);
    const unfit = record && misfit(kind, record);
    const field = unfit ?? fault;
    if (field !== null) {
      const place = `${kind}[${index}]${field && '.'}${field}`;
      survey.losses.push({ ...labelOf(kind, value), extent: record && !unfit ? 'details' : 'record', place });
      if (survey.losses.length > MOST_LOSSES) throw new SplitFault('notJson');
    }
    if (!record || unfit) return null;
    if (kind === 'profile') survey.profile = record as Profile;
    if ('athleteId' in record && record.athleteId === null) survey.ownTests++;
    if ('load' in record) {
      const [first, last] = survey.span ?? [record.day, record.day];
      survey.span = [record.day < first ? record.day : first, record.day > last ? record.day : last];
    }
    return record;
  }

  function batchesIn(pieces: Iterable<Piece>): Batch[] {
    const batches: Batch[] = [];
    for (const piece of pieces) {
      const kind = piece.key;
      if (piece.part === 'value') noteHeading(piece.key, piece.value);
      if (!isKind(kind)) continue;
      if (piece.part === 'list' && !keys.has(kind)) keys.set(kind, new Set());
      const record = piece.part === 'item' && take(kind, piece.index, piece.value);
      if (!record) continue;
      const open = batches[batches.length - 1];
      if (open?.kind === kind && open.records.length < RECORDS_A_BATCH) open.records.push(record);
      else batches.push({ kind, records: [record] });
    }
    return batches;
  }

  function conclude(state: 'empty' | 'open' | 'closed'): void {
    if (state === 'empty') throw new BackupRefusal('empty');
    if (!heading.has('app')) throw new BackupRefusal('notBackup');
    survey.cutOff = state === 'open';
    const profileDamaged =
      heading.get('profileLost') === true || survey.losses.some(({ kind }) => kind === 'profile');
    if (!survey.profile && !profileDamaged) throw new BackupRefusal(survey.cutOff ? 'cutOff' : 'noProfile');
    const format = Number(heading.get('format')) || FORMAT;
    for (const kind of RECORD_KINDS) {
      const missing = !keys.has(kind) && (shelfOf(kind).since ?? 1) <= format;
      if (missing && !survey.cutOff) survey.losses.push({ kind, extent: 'several', place: kind });
    }
  }

  async function* batches(): AsyncGenerator<Batch> {
    if (file.bytes > BACKUP_LIMIT_BYTES) throw new BackupRefusal('tooLarge');
    const [decoder, splitter] = [new TextDecoder(), createJsonSplitter()];
    try {
      for (let start = 0; start < file.bytes; start += CHUNK_BYTES) {
        const end = Math.min(start + CHUNK_BYTES, file.bytes);
        yield* batchesIn(splitter.push(decoder.decode(await file.slice(start, end), { stream: true })));
        onProgress?.(end / file.bytes);
      }
    } catch (error) {
      if (!(error instanceof SplitFault)) throw error;
      throw new BackupRefusal(
        !heading.has('app') ? 'notBackup' : error.reason === 'notJson' ? 'brokenText' : 'pastLimit',
      );
    }
    conclude(splitter.state());
  }

  return { batches: batches(), survey };
}
