/** Why the database cannot be used: it is broken, a later release wrote it, or another browser tab has it. */
export type FaultKind = 'damaged' | 'newer' | 'otherTab' | 'unavailable';

export class StorageFault extends Error {
  constructor(
    readonly kind: FaultKind,
    cause?: unknown,
  ) {
    super(`Database ${kind}${cause ? `: ${String(cause)}` : ''}`);
  }
}

// expo-sqlite passes on SQLite's message and drops its result code.
export const isDamage = (error: unknown): boolean =>
  /disk image is malformed|not a database|malformed database schema/i.test(String(error));

export const isDiskFull = (error: unknown): boolean =>
  /disk is full|quota|no space|ENOSPC|enough space|out of space/i.test(String(error));
