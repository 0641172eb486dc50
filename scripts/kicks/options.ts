import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { KickerBody } from '@/features/kick-test/domain/counter';
import { LIMITS, type NumberLimit } from '@/shared/domain/limits';

export const USAGE = `Usage: npm run -s kicks -- FILE --height-cm 178 --weight-kg 68 [--leg-cm 94] [--json]
FILE is a video (needs ffmpeg) or a .pose.json trace.`;

function measure(option: string, text: string | undefined, { min, max }: NumberLimit): number {
  if (text === undefined) throw new Error(`--${option} is missing.\n${USAGE}`);
  const value = Number(text.replace(',', '.'));
  if (!(value >= min && value <= max))
    throw new Error(`--${option} must be a number from ${min} to ${max}, not "${text}".`);
  return value;
}

/** Null when help was asked for. */
export function readOptions(args: string[]): { file: string; body: KickerBody; json: boolean } | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'height-cm': { type: 'string' },
      'weight-kg': { type: 'string' },
      'leg-cm': { type: 'string' },
      json: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;
  if (positionals.length !== 1) throw new Error(`Give one file, not ${positionals.length}.\n${USAGE}`);

  const heightCm = measure('height-cm', values['height-cm'], LIMITS.heightCm);
  const weightKg = measure('weight-kg', values['weight-kg'], LIMITS.weightKg);
  const legLengthCm =
    values['leg-cm'] === undefined ? null : measure('leg-cm', values['leg-cm'], LIMITS.legLengthCm);
  if (legLengthCm !== null && legLengthCm >= heightCm)
    throw new Error('--leg-cm must be less than --height-cm.');

  const [file] = positionals;
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${file}.`);
  return { file, body: { heightCm, weightKg, legLengthCm }, json: values.json };
}
