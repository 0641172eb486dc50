/**
 * A stored field is declared once, and its column, its place in a backup and its check all follow from that.
 * A save and a restore pass the same check, so whatever was saved can be restored. Typed values keep to the forms'
 * limits. Measured ones only have to make sense: a strange reading must never cost someone the session.
 */
import { z } from 'zod';

import { isDayKey, type Dated } from '@/shared/domain/day';
import type { NumberLimit } from '@/shared/domain/limits';

export interface Field<Value> {
  column: 'text' | 'number' | 'flag' | 'json';
  /** A function, so that start-up, which only reads, does not wait for zod to load. */
  check(): z.ZodType<Value>;
  /** Kept in the details table, whose pages no list reads. */
  bulky?: true;
  /** For a field that came after its table: what the records from before it hold. */
  older?: Value;
}

export type Fields<Stored> = { [Name in keyof Stored]-?: Field<Stored[Name]> };

export interface Shelf<Stored> {
  /** The field that tells one record from another. */
  key: keyof Stored & string;
  fields: Fields<Stored>;
  /** The table of the bulky fields. */
  details?: string;
  /** The first format that has this kind of record. */
  since?: number;
  /** The field that disagrees with the others, if one does. */
  faultIn?(record: Stored): string | null;
}

export const bulky = <Value>(field: Field<Value>): Field<Value> => ({ ...field, bulky: true });

/** A new field. Its column is added when a database without it opens, and older backups take `older`. */
export const added = <Value>(field: Field<Value>, older: NoInfer<Value>): Field<Value> => ({
  ...field,
  older,
});

export const orNull = <Value>(field: Field<Value>): Field<Value | null> => ({
  ...field,
  check: () => field.check().nullable(),
});

function checkOf<Value>({ check, older }: Field<Value>): z.ZodType<Value> {
  return older === undefined ? check() : check().default(older as z.util.NoUndefined<Value>);
}

export function objectCheck<Stored>(fields: Fields<Stored>): z.ZodType<Stored> {
  const checks = Object.entries<Field<unknown>>(fields).map(([name, field]) => [name, checkOf(field)]);
  return z.object(Object.fromEntries(checks)) as z.ZodType<Stored>;
}

export const json = <Value>(check: () => z.ZodType<Value>): Field<Value> => ({ column: 'json', check });

/** Stored JSON is read as it was written, so a field that an object gains later must be optional. */
export const object = <Value>(fields: Fields<Value>): Field<Value> => json(() => objectCheck(fields));

export const optional = <Value>(field: Field<Value>): Field<Value | undefined> => ({
  ...field,
  check: () => field.check().optional(),
});

/** These two keep any record far smaller than the largest that a restore accepts. */
const LONGEST_LIST = 5000;
const LONGEST_TEXT = 2_000_000;

/** It stops at the first bad item: a fault for each of thousands would cost more than all the good records. */
export const listOf = <Value>(item: Field<Value>): Field<Value[]> =>
  json(() => {
    const check = item.check();
    return z
      .array(z.unknown())
      .max(LONGEST_LIST)
      .transform((items, context) => {
        const checked: Value[] = [];
        for (const given of items) {
          const { data, error } = check.safeParse(given);
          if (!error) checked.push(data);
          else {
            const [{ message, path }] = error.issues;
            context.addIssue({ code: 'custom', message, path: [checked.length, ...path] });
            break;
          }
        }
        return checked;
      });
  });

export const flag: Field<boolean> = { column: 'flag', check: () => z.boolean() };

export const within = ({ min, max, whole }: NumberLimit): Field<number> => ({
  column: 'number',
  check: () => (whole ? z.int() : z.number()).min(min).max(max),
});

export const anyNumber: Field<number> = { column: 'number', check: () => z.number() };
/** Beyond every real figure in any unit, a week in milliseconds included. */
const FAR = 1e9;
export const amount = within({ min: 0, max: FAR });
export const count = within({ min: 0, max: FAR, whole: true });
export const figure = orNull(anyNumber);
export const instant = within({ min: 0, max: Date.UTC(2200, 0, 1) });

export const oneOf = <Value extends string>(values: readonly Value[]): Field<Value> => ({
  column: 'text',
  check: () => z.enum(values),
});

export const textThat = (holds: (text: string) => boolean, fault: string): Field<string> => ({
  column: 'text',
  check: () =>
    z
      .string()
      .max(LONGEST_TEXT)
      // SQLite's bindings would cut a text off at a NUL.
      .overwrite((value) => value.replace(/\0/g, ''))
      .refine(holds, fault),
});

/** The limits are in characters. */
export const text = (longest: number, shortest = 0): Field<string> =>
  textThat(
    (value) => value.length >= shortest && (value.length <= longest || [...value].length <= longest),
    `Not ${shortest} to ${longest} characters`,
  );

export const id = text(200, 1);
export const day = textThat((value) => isDayKey(value) && value >= '1970' && value <= '2100', 'Not a day');

const DAY_MIN = 24 * 60;

export const dated: Fields<Dated> = {
  startedAt: instant,
  day,
  utcOffsetMin: within({ min: -DAY_MIN, max: DAY_MIN }),
};
