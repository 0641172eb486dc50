import { parseArgs } from 'node:util';

import type { KickerBody, Lens } from '@/engine';
import { LIMITS, type NumberLimit } from '@/shared/domain/limits';

import { numberOption, onlyFile } from '../lib/commandInput';

export const USAGE = `Usage: npm run -s kicks -- FILE --height-cm 178 --weight-kg 68 [--leg-cm 94] [--json]
         [--pitch-deg=14 --roll-deg=-3] [--fov-deg=66]
FILE is a video (needs ffmpeg) or a .pose.json trace. Pitch is positive when the lens looks up, and roll when the camera
is turned clockwise as seen from behind. The field of view spans the picture's longer side.`;

const TILT_DEG = { min: -45, max: 45 };
const FOV_DEG = { min: 30, max: 125 };

interface Options {
  file: string;
  body: KickerBody;
  lens: Lens;
  json: boolean;
}

/** Null when help was asked for. */
export function readOptions(args: string[]): Options | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'height-cm': { type: 'string' },
      'weight-kg': { type: 'string' },
      'leg-cm': { type: 'string' },
      'pitch-deg': { type: 'string' },
      'roll-deg': { type: 'string' },
      'fov-deg': { type: 'string' },
      json: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;

  const file = onlyFile(positionals, USAGE);
  const heightCm = numberOption('height-cm', values['height-cm'], LIMITS.heightCm);
  const weightKg = numberOption('weight-kg', values['weight-kg'], LIMITS.weightKg);
  const optional = (name: `${'pitch' | 'roll' | 'fov'}-deg` | 'leg-cm', limit: NumberLimit) =>
    values[name] === undefined ? null : numberOption(name, values[name], limit);
  const legLengthCm = optional('leg-cm', LIMITS.legLengthCm);
  if (legLengthCm !== null && legLengthCm >= heightCm)
    throw new Error('--leg-cm must be less than --height-cm.');

  const lens = {
    pitchDeg: optional('pitch-deg', TILT_DEG),
    rollDeg: optional('roll-deg', TILT_DEG),
    fovDeg: optional('fov-deg', FOV_DEG),
  };
  if ((lens.pitchDeg === null) !== (lens.rollDeg === null))
    throw new Error('Give both --pitch-deg and --roll-deg, or neither.');

  return { file, body: { heightCm, weightKg, legLengthCm }, lens, json: values.json };
}
