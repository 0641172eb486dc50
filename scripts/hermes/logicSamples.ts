import { gzipSync, strToU8, zipSync } from 'fflate';
import type { TFunction } from 'i18next';

import { readBackup } from '@/features/backup/services/readBackup';
import { calculateReadiness } from '@/features/readiness/domain/calculateReadiness';
import { readFiles } from '@/features/watch-files/domain/readFiles';
import { newSession } from '@/features/watch-files/domain/toSession';
import { createFormat } from '@/i18n/format';
import { datedAt, DAY_MS, dayOf, instantAt, isDayKey, shiftDay, weekStart } from '@/shared/domain/day';
import { clockText, paceText } from '@/shared/presentation/clockText';
import { backupText } from '@/test/backupText';
import { generateHistory } from '@/test/history';
import { aPhysiology, aSession } from '@/test/records';
import { laps, scattered } from '@/test/track';
import { fitFile, gpxText, pickedFile, tcxText } from '@/test/watchFiles';

const NOW = Date.UTC(2026, 10, 15, 12);

/** Every day of a leap year, with both clock changes. */
export const days = (): unknown =>
  Array.from({ length: 366 }, (_, index) => {
    const day = shiftDay('2028-01-01', index);
    const midnight = instantAt(day);
    const moments = [midnight - 1, midnight, instantAt(day, 150), midnight + DAY_MS];
    return [weekStart(day), isDayKey(`${day.slice(0, 8)}31`), moments.map((instant) => datedAt(instant))];
  });

/** The command-line Hermes has no `Intl`, so both engines get one that tells what it was handed. */
export function formatting(): unknown {
  function Echo(locale: string, options: object): object {
    return { format: (value: number) => JSON.stringify([locale, options, value]) };
  }
  const real = globalThis.Intl;
  Object.assign(globalThis, { Intl: { NumberFormat: Echo, DateTimeFormat: Echo } });
  const t = ((key: string, values: object) => JSON.stringify([key, values])) as TFunction;
  const texts = (['metric', 'imperial'] as const).map((units) => {
    const format = createFormat('fr', units, t);
    return [0, -0.04, 0.5, 1.005, 2.5, -12.25, 59.5, 72.5, 3599.6, 12_345.675].map((value) => [
      [
        format.number(value),
        format.number(value, 2),
        format.signed(value, 1),
        format.typed(value),
        format.percent(value),
      ],
      [
        format.measure('weight', value),
        format.duration(Math.abs(value)),
        format.day(dayOf(NOW + value * DAY_MS)),
      ],
      [clockText(Math.abs(value)), paceText(value, 10)],
    ]);
  });
  Object.assign(globalThis, { Intl: real });
  return texts;
}

export function readiness(): unknown {
  const { sessions, tests, ...wellness } = generateHistory({ years: 0.15, now: NOW, tests: 0 });
  const records = { ...wellness, sessions: [...sessions], ownerTests: [] };
  return calculateReadiness(records, 52, dayOf(NOW));
}

export async function backup(): Promise<unknown> {
  const history = generateHistory({ years: 0.02, now: NOW, tests: 2, athletes: 1 });
  const noted = aSession({
    id: 'noted',
    startedAt: NOW - 60_000,
    activeSec: 60,
    notes: '겨루기 Đỗ 🥋 "\u2028',
  });
  const text = backupText({ ...history, sessions: [...history.sessions, noted] }, NOW);
  const bytes = strToU8(text);
  const file = {
    bytes: bytes.length,
    slice: async (start: number, end: number) => bytes.slice(start, end),
  };
  return readBackup(file);
}

/** Each format through its library and the GPS filter. */
export async function watchFiles(): Promise<unknown> {
  const run = {
    startedAt: NOW - DAY_MS,
    points: scattered(laps(300, 3, 400), 3, 0.5).map((fix) => ({ ...fix, bpm: 150 })),
  };
  const zip = zipSync({
    'a.fit': fitFile(run),
    'b.tcx.gz': gzipSync(strToU8(tcxText(run))),
    'c.gpx': strToU8(gpxText(run)),
  });
  const sessions: unknown[] = [];
  await readFiles([pickedFile('all.zip', zip)], NOW, (finding) => {
    if ('fault' in finding) throw finding.error;
    sessions.push(newSession(finding.activity, 'run_outdoor', null, aPhysiology()));
  });
  return sessions;
}
