import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { Activity } from '@/features/watch-files/domain/activity.types';
import { readFiles } from '@/features/watch-files/domain/readFiles';
import { newSession } from '@/features/watch-files/domain/toSession';
import words from '@/i18n/locales/en/watchFiles';
import type { Physiology } from '@/shared/domain/heartRate.types';
import { LIMITS } from '@/shared/domain/limits';
import { roundTo } from '@/shared/domain/numbers';
import { SEXES } from '@/shared/domain/person.types';
import { KM } from '@/shared/domain/route';
import type { Session } from '@/shared/domain/session.types';
import { runSplits } from '@/shared/domain/splits';
import { clockText, NO_VALUE, paceText } from '@/shared/presentation/clockText';

import { numberOption, onlyFile, readJsonFile } from './lib/commandInput';

const USAGE = `Usage: npm run -s session -- FILE --sex male|female --hr-rest 60 --hr-max 190 [--json]
FILE is a watch file (FIT, TCX or GPX, plain, zipped or gzipped), or a .json recording:
{"route": [{"t", "lat", "lon"}], "hr": [{"t", "bpm"}]}, with t in ms from the start.`;

const t = z.number().min(0);
const recordingSchema = z
  .object({
    route: z
      .array(
        z.object({
          t,
          lat: z.number(),
          lon: z.number(),
          accuracyM: z.number().nullish(),
          speedMs: z.number().nullish(),
        }),
      )
      .nullish(),
    hr: z.array(z.object({ t, bpm: z.number().min(0) })).nullish(),
  })
  .refine(({ route, hr }) => route || hr, 'it has neither "route" nor "hr"');

function recorded(path: string): Activity {
  const { route, hr } = readJsonFile(path, recordingSchema, 'a recording');
  const [fixes, hrSamples] = [[...(route ?? [])].sort((a, b) => a.t - b.t), hr ?? []];
  const durationMs = [...fixes, ...hrSamples].reduce((end, point) => Math.max(end, point.t), 0);
  const unknown = { utcOffsetMin: null, type: null, sport: '', distanceM: null };
  return { ...unknown, startedAt: 0, durationMs, timerMs: durationMs, pauses: [], fixes, hrSamples };
}

/** A damaged file beside good ones is named on stderr. */
async function imported(path: string): Promise<Activity[]> {
  const [activities, faults]: [Activity[], string[]] = [[], []];
  const source = { name: path, bytes: statSync(path).size, read: async () => readFileSync(path) };
  await readFiles([source], Date.now(), (finding) => {
    if ('fault' in finding) faults.push(`${finding.name}: ${words.fault[finding.fault]}`);
    else activities.push(finding.activity);
  });
  if (!activities.length) throw new Error(faults.join('\n'));
  faults.forEach((fault) => console.error(`session: ${fault}`));
  return activities;
}

function figuresOf(activity: Activity, session: Session, isWatchFile: boolean): object {
  const { distanceM, zoneSec, trimp, avgBpm } = session;
  const { type, startedAt, timerMs, durationMs, fixes } = activity;
  return {
    distanceM: distanceM === null ? (fixes.length ? 0 : null) : roundTo(distanceM, 1),
    zoneSec,
    trimp: trimp && roundTo(trimp, 2),
    ...(isWatchFile && {
      type,
      start: new Date(startedAt).toISOString().replace('.000', ''),
      seconds: Math.round(timerMs / 1000),
      elapsedSeconds: Math.round(durationMs / 1000),
      meanBpm: avgBpm,
    }),
  };
}

function asTable({ type, startedAt, durationMs }: Activity, session: Session): string {
  const { distanceM, zoneSec, trimp, activeSec, routeBreaks } = session;
  const rows = [
    ...(startedAt
      ? [
          ['Start', new Date(startedAt).toISOString()],
          ['Type', type ?? NO_VALUE],
        ]
      : []),
    ['Time', clockText(durationMs / 1000)],
    ['Moving', clockText(activeSec)],
    ['Distance', distanceM === null ? NO_VALUE : `${roundTo(distanceM, 1)} m`],
    ...routeBreaks.map(({ cause, start, end }) => [
      cause,
      `${clockText(start / 1000)} to ${clockText(end / 1000)}`,
    ]),
    ...runSplits(session, KM).map(({ seconds, metres }, index) => [
      `km ${index + 1}`,
      `${paceText(seconds, metres)} /km`,
    ]),
    ...zoneSec.map((seconds, index) => [`Z${index + 1}`, clockText(seconds)]),
    ['TRIMP', String(trimp === null ? NO_VALUE : roundTo(trimp, 2))],
  ];
  return rows.map(([name, value]) => name.padEnd(10) + value).join('\n');
}

async function main(): Promise<string> {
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
  const physiology: Physiology = {
    sex,
    hrRest: numberOption('hr-rest', values['hr-rest'], LIMITS.hrRest),
    hrMax: numberOption('hr-max', values['hr-max'], LIMITS.hrMax),
    hrRestAssumed: false,
    hrMaxAssumed: false,
    // These two only feed calories, which this command does not print.
    weightKg: 0,
    vo2Max: 0,
  };
  const isWatchFile = !/\.json$/i.test(path);
  const printed = (isWatchFile ? await imported(path) : [recorded(path)]).map((activity) => {
    // Whatever has no type is measured as a run would be, so that its distance shows.
    const session = newSession(activity, activity.type ?? 'run_outdoor', null, physiology);
    return values.json
      ? JSON.stringify(figuresOf(activity, session, isWatchFile))
      : asTable(activity, session);
  });
  return printed.join(values.json ? '\n' : '\n\n');
}

main().then(console.log, (error: Error) => {
  console.error(`session: ${error.message}`);
  process.exitCode = 1;
});
