import { z } from 'zod';

import { isDayKey, type DayKey } from '@/shared/domain/day';

import { checkFor, fieldsOf, type AnyRecord, type RecordKind } from '.';

/** What tells the user which record is meant. */
export interface Label {
  kind: RecordKind;
  day?: DayKey;
  name?: string;
}

/** Something that could not be read, in a database or in a backup. */
export interface Loss extends Label {
  /** `details`: the record was kept without some of its bulky fields. `several`: their number is unknown. */
  extent: 'record' | 'details' | 'several';
  /** For several, the last day that they may be of. */
  until?: DayKey;
  /** Where the fault is in a backup, such as `sessions[12].rpe`. */
  place?: string;
}

const LONGEST_NAME = 40;

export function labelOf(kind: RecordKind, record: unknown): Label {
  const { day, alias, name = alias } = Object(record) as Record<string, unknown>;
  return {
    kind,
    ...(typeof day === 'string' && isDayKey(day) && { day }),
    ...(typeof name === 'string' && { name: name.slice(0, LONGEST_NAME) }),
  };
}

export interface Mended {
  record: AnyRecord | null;
  /** The path of the first value that did not pass, such as `rpe`. Null if all did. */
  fault: string | null;
}

/**
 * Checks a record that may be damaged. A bad pulse series or route costs only itself: it is emptied, and the record
 * kept. `standIns` serve for the bulky fields that cannot be empty.
 */
export function mend(
  kind: RecordKind,
  given: unknown,
  standIns: () => Record<string, unknown> = () => ({}),
): Mended {
  const { data, error } = checkFor(kind).safeParse(given);
  if (!error) return { record: data, fault: null };

  const fault = z.core.toDotPath(error.issues[0].path);
  const fields = fieldsOf(kind);
  const names = [...new Set(error.issues.map(({ path }) => String(path[0])))];
  if (!names.every((name) => fields[name]?.bulky)) return { record: null, fault };

  const others = standIns();
  const emptied = names.map((name) => {
    const check = fields[name].check();
    return [name, [null, [], '', others[name]].find((empty) => check.safeParse(empty).success)];
  });
  return {
    record: checkFor(kind).safeParse({ ...Object(given), ...Object.fromEntries(emptied) }).data ?? null,
    fault,
  };
}
