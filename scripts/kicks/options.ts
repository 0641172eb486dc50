import { parseArgs } from 'node:util';

import type { KickerBody } from '@/engine';
import { LIMITS } from '@/shared/domain/limits';

import { numberOption, onlyFile } from '../lib/commandInput';

export const USAGE = `Usage: npm run -s kicks -- FILE --height-cm 178 --weight-kg 68 [--leg-cm 94] [--json]
FILE is a video (needs ffmpeg) or a .pose.json trace.`;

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

  const file = onlyFile(positionals, USAGE);
  const heightCm = numberOption('height-cm', values['height-cm'], LIMITS.heightCm);
  const weightKg = numberOption('weight-kg', values['weight-kg'], LIMITS.weightKg);
  const legLengthCm =
    values['leg-cm'] === undefined ? null : numberOption('leg-cm', values['leg-cm'], LIMITS.legLengthCm);
  if (legLengthCm !== null && legLengthCm >= heightCm)
    throw new Error('--leg-cm must be less than --height-cm.');

  return { file, body: { heightCm, weightKg, legLengthCm }, json: values.json };
}
