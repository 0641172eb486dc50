import { readFileSync, statSync } from 'node:fs';

import type { z } from 'zod';

import type { NumberLimit } from '@/shared/domain/limits';
import { parseDecimal } from '@/shared/domain/typedNumber';

/** The one file that a command was given. */
export function onlyFile(positionals: string[], usage: string): string {
  if (positionals.length !== 1) throw new Error(`Give one file, not ${positionals.length}.\n${usage}`);
  const [file] = positionals;
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${file}.`);
  return file;
}

export function numberOption(name: string, text: string | undefined, { min, max }: NumberLimit): number {
  if (text === undefined) throw new Error(`--${name} is missing.`);
  const value = parseDecimal(text) ?? NaN;
  if (!(value >= min && value <= max))
    throw new Error(`--${name} must be a number from ${min} to ${max}, not "${text}".`);
  return value;
}

/** `kind` names what the file should be, as in "a pose trace". */
export function readJsonFile<T>(path: string, schema: z.ZodType<T>, kind: string): T {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`${path} cannot be read as JSON: ${(error as Error).message}`);
  }
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const [{ path: where, message }] = parsed.error.issues;
  throw new Error(`${path} is not ${kind}: ${where.join('.') || 'top level'}: ${message}`);
}
