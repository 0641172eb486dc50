import type { z } from 'zod';

import { added, instant, objectCheck, orNull, type Field, type Fields, type Shelf } from './field';
import { BASELINES, TESTS } from './kickTest';
import { ATHLETES, PROFILE } from './people';
import { SESSIONS } from './session';
import { CHECK_INS, COMPETITIONS, HEALTH_DAYS, IMPORTED_WORKOUTS } from './wellness';

/** The format of the database and of a backup. */
export const FORMAT = 2;

/** Each kind of record that a backup holds, by the name of its table. A kind comes after those that it refers to. */
const DECLARED = {
  profile: PROFILE,
  athletes: ATHLETES,
  sessions: SESSIONS,
  tests: TESTS,
  baselines: BASELINES,
  checkIns: CHECK_INS,
  healthDays: HEALTH_DAYS,
  importedWorkouts: IMPORTED_WORKOUTS,
  competitions: COMPETITIONS,
};

export type RecordKind = keyof typeof DECLARED;
export const RECORD_KINDS = Object.keys(DECLARED) as RecordKind[];

/** When the record last changed. Null if it has not since format 1, which kept no such time. */
export interface Stamp {
  changedAt?: number | null;
}

export type ArchiveRecords = {
  [Kind in RecordKind]: (typeof DECLARED)[Kind] extends Shelf<infer Stored> ? Stored & Stamp : never;
};
export type Archive = { [Kind in RecordKind]: ArchiveRecords[Kind][] };
export type AnyRecord = ArchiveRecords[RecordKind];

export interface Batch {
  kind: RecordKind;
  records: AnyRecord[];
}

export type RecordCounts = Record<RecordKind, number>;

export const noRecords = (): RecordCounts =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) as RecordCounts;

export const shelfOf = (kind: RecordKind) => DECLARED[kind] as unknown as Shelf<Record<string, unknown>>;

/** A kind's own fields, and the stamp that every record has. */
export const fieldsOf = (kind: RecordKind): Record<string, Field<unknown>> => ({
  ...shelfOf(kind).fields,
  changedAt: added(orNull(instant), null),
});

const checks = new Map<RecordKind, z.ZodType>();

/** What a record of this kind must look like, in a save and in a restore. */
export function checkFor<Kind extends RecordKind>(kind: Kind): z.ZodType<ArchiveRecords[Kind]> {
  const check =
    checks.get(kind) ??
    objectCheck(fieldsOf(kind) as Fields<Record<string, unknown>>).superRefine((record, context) => {
      const field = shelfOf(kind).faultIn?.(record);
      if (field) context.addIssue({ code: 'custom', path: [field], message: 'Disagrees with the record' });
    });
  checks.set(kind, check);
  return check as z.ZodType<ArchiveRecords[Kind]>;
}

/** Loading zod and compiling a check takes tens of milliseconds, which the first save should not wait for. */
export const warmUpChecks = (): void => void checkFor('sessions').safeParse({});
