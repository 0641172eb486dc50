import { RECORD_KINDS, type RecordCounts, type RecordKind } from '@/infrastructure/database/records';
import { sum } from '@/shared/domain/numbers';

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Sessions and tests carry their samples, and take about this many times as long as other records. */
const BULKY = 20;
const weightOf = (kind: RecordKind) => (kind === 'sessions' || kind === 'tests' ? BULKY : 1);

/** Returns the function to call with each batch that is done. */
export function trackProgress(counts: RecordCounts, onProgress?: OnProgress) {
  const total = sum(RECORD_KINDS.map((kind) => counts[kind] * weightOf(kind)));
  let done = 0;
  return (kind: RecordKind, records: number) => {
    done += records * weightOf(kind);
    onProgress?.(total > done ? done / total : 1);
  };
}
