/** Why the database cannot be used: it is broken, a later release wrote it, another tab has it, or the browser cannot. */
export type FaultKind = 'damaged' | 'newer' | 'otherTab' | 'unsupported' | 'unavailable';

export class StorageFault extends Error {
  readonly detail: string;

  constructor(
    readonly kind: FaultKind,
    cause?: unknown,
  ) {
    super(`Database ${kind}${cause ? `: ${String(cause)}` : ''}`);
    this.detail = String(cause ?? '');
  }
}

// expo-sqlite passes on SQLite's message and drops its result code.
export const isDamage = (error: unknown): boolean =>
  /disk image is malformed|not a database|malformed database schema/i.test(String(error));

export const isDiskFull = (error: unknown): boolean =>
  /disk is full|quota|no space|ENOSPC|enough space|out of space/i.test(String(error));
