import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createRunTracker } from '@/features/workout/domain/runTracker';
import { clockText, NO_VALUE, paceText } from '@/shared/presentation/clockText';
import { analyseHeartRate } from '@/shared/domain/heartRate';
import type { Physiology } from '@/shared/domain/heartRate.types';
import { LIMITS } from '@/shared/domain/limits';
import { roundTo } from '@/shared/domain/numbers';
import { SEXES } from '@/shared/domain/person.types';
import { routeDistance, sessionSplits } from '@/shared/domain/route';

import { numberOption, onlyFile, readJsonFile } from './lib/commandInput';

const USAGE = `Usage: npm run -s session -- FILE --sex male|female --hr-rest 60 --hr-max 190 [--json]
FILE is JSON: {"route": [{"t", "lat", "lon"}], "hr": [{"t", "bpm"}]}, with t in ms from the start.`;

const t = z.number().min(0);
const fileSchema = z
  .object({
    route: z.array(z.object({ t, lat: z.number(), lon: z.number() })).nullish(),
    hr: z.array(z.object({ t, bpm: z.number().min(0) })).nullish(),
  })
  .refine(({ route, hr }) => route || hr, 'it has neither "route" nor "hr"');

function replay(file: z.infer<typeof fileSchema>, physiology: Physiology) {
  const fixes = [...(file.route ?? [])].sort((a, b) => a.t - b.t);
  const samples = file.hr ?? [];
  const tracker = createRunTracker();
  fixes.forEach(tracker.push);
  const route = tracker.route();
  const durationMs = [...fixes, ...samples].reduce((end, point) => Math.max(end, point.t), 0);
  const { zoneSec, trimp } = analyseHeartRate(samples, durationMs, physiology);
  const distanceM = fixes.length ? roundTo(routeDistance(route), 1) : null;
  const splits = sessionSplits({ route, speedEntries: [], distanceM, activeSec: durationMs / 1000 });
  return { distanceM, zoneSec, trimp: trimp && roundTo(trimp, 2), durationMs, splits };
}

function asTable({ distanceM, zoneSec, trimp, durationMs, splits }: ReturnType<typeof replay>): string {
  const rows = [
    ['Time', clockText(durationMs / 1000)],
    ['Distance', distanceM === null ? NO_VALUE : `${distanceM} m`],
    ...splits.map(({ seconds, metres }, index) => [`km ${index + 1}`, `${paceText(seconds, metres)} /km`]),
    ...zoneSec.map((seconds, index) => [`Z${index + 1}`, clockText(seconds)]),
    ['TRIMP', String(trimp ?? NO_VALUE)],
  ];
  return rows.map(([name, value]) => name.padEnd(10) + value).join('\n');
}

function main(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sex: { type: 'string' },
      'hr-rest': { type: 'string' },
      'hr-max': { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return USAGE;

  const path = onlyFile(positionals, USAGE);
  const sex = SEXES.find((each) => each === values.sex?.toLowerCase());
  if (!sex) throw new Error(`--sex must be ${SEXES.join(' or ')}.`);
  const result = replay(readJsonFile(path, fileSchema, 'a recording'), {
    sex,
    hrRest: numberOption('hr-rest', values['hr-rest'], LIMITS.hrRest),
    hrMax: numberOption('hr-max', values['hr-max'], LIMITS.hrMax),
    hrRestAssumed: false,
    hrMaxAssumed: false,
    // These two only feed calories, which this command does not print.
    weightKg: 0,
    vo2Max: 0,
  });
  const { distanceM, zoneSec, trimp } = result;
  return values.json ? JSON.stringify({ distanceM, zoneSec, trimp }) : asTable(result);
}

try {
  console.log(main());
} catch (error) {
  console.error(`session: ${(error as Error).message}`);
  process.exitCode = 1;
}
