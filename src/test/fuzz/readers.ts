/** Each reader of outside files. `read` says whether it took the file, and throws only for a fault of the app's. */
import { gzipSync, unzipSync, zipSync } from 'fflate';
import assert from 'node:assert/strict';

import { BackupRefusal } from '@/features/backup/services/backupFormat';
import { readEntries } from '@/features/roster/domain/entries';
import { planImport } from '@/features/roster/domain/plan';
import { RosterRefusal } from '@/features/roster/domain/roster.types';
import { tablesOf } from '@/features/roster/domain/table';
import { readSheets } from '@/features/roster/services/readSheets';
import { readTestFile, TestFileRefusal, testFileText } from '@/features/test-file/services/testFile';
import { readFiles } from '@/features/watch-files/domain/readFiles';
import { newSession } from '@/features/watch-files/domain/toSession';
import { dayOf } from '@/shared/domain/day';

import { backUp, restore } from '../backups';
import { backupText } from '../backupText';
import { builtKickTest } from '../builtKickTest';
import { aCheckIn, anAthlete, aPhysiology, aSession, steadyHeartRate } from '../records';
import { everythingIn, sqlStorage } from '../storedData';
import { fitFile, gpxText, pickedFile, tcxText } from '../watchFiles';
import { rowsXml, workbook } from '../workbook';

const NOW = Date.UTC(2026, 8, 1);
const { repository } = sqlStorage();
const of = (content) => (mutate) => mutate(Buffer.from(content));

/** Changes a file inside an archive, which a change to the archive's own bytes seldom reaches. */
const inside = (zip, pattern) => (mutate) => {
  const entries = Object.entries(unzipSync(zip));
  return zipSync(
    Object.fromEntries(entries.map(([name, bytes]) => [name, pattern.test(name) ? mutate(bytes) : bytes])),
  );
};

/** With its checksum made right again, for the same reason. */
const withChecksum = (fit) => (mutate) => {
  const body = mutate(fit.subarray(0, -2));
  let sum = 0;
  for (const byte of body) {
    sum ^= byte;
    for (let bit = 0; bit < 8; bit++) sum = sum & 1 ? (sum >>> 1) ^ 0xa001 : sum >>> 1;
  }
  return Buffer.concat([body, Buffer.of(sum & 255, sum >> 8)]);
};

const refusing = (Refusal, read) => (bytes) =>
  read(bytes).then(
    () => true,
    (error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );

const athlete = anAthlete();
const backup = backupText(
  {
    athletes: [athlete],
    sessions: ['2026-03-01', '2026-03-02'].map((day) =>
      aSession({ day, hrSamples: steadyHeartRate(150, 30) }),
    ),
    tests: [builtKickTest({ athleteId: athlete.id })],
    checkIns: [aCheckIn({ day: '2026-03-01', sleepMin: 400 })],
  },
  NOW,
);

const ROSTER = [
  ['Name', 'Sex', 'Date of birth', 'Weight (kg)', 'Height', 'Test date', 'Set 1', 'Set 2', 'Set 3'],
  ['A1', 'F', '14/03/2009', '52,5', '1.62', '2026-02-01', '60', '55', '50'],
  ['A2', 'M', '2004', '150 lb', `5'9"`, '', '', '', ''],
];
const xlsx = workbook({ Club: rowsXml(ROSTER) });

const recorded = {
  startedAt: NOW - 86_400_000,
  points: Array.from({ length: 30 }, (_, n) => ({ t: n * 5000, lat: 48 + n / 8000, lon: 11, bpm: 140 + n })),
};

export const READERS = {
  backup: {
    files: [of(backup), of(JSON.stringify(JSON.parse(backup), null, 1))],
    async read(bytes) {
      let undo;
      const taken = await refusing(
        BackupRefusal,
        async () => ({ undo } = await restore(repository, bytes)),
      )(bytes);
      if (taken) {
        await everythingIn(repository);
        assert.deepEqual((await backUp(repository)).losses, []);
        await undo();
      }
      assert.deepEqual(Object.values((await repository.archive.usage()).counts).filter(Boolean), []);
      return taken;
    },
  },
  sharedTest: {
    files: [of(testFileText(builtKickTest()))],
    read: refusing(TestFileRefusal, async (bytes) => {
      const test = { ...readTestFile(bytes, NOW), athleteId: null };
      await repository.tests.save(test);
      await repository.tests.remove(test.id);
    }),
  },
  roster: {
    files: [of(ROSTER.map((row) => row.join('\t')).join('\r\n')), of(xlsx), inside(xlsx, /worksheets/)],
    read: refusing(RosterRefusal, async (bytes) => {
      for (const table of tablesOf(await readSheets(bytes))) {
        for (const { alias, body } of planImport(readEntries(table, {}, dayOf(NOW)), [], {}).arrivals) {
          await repository.athletes.save({ ...athlete, alias, ...body });
          await repository.athletes.remove(athlete.id);
        }
      }
    }),
  },
  watchFile: {
    files: [
      withChecksum(fitFile(recorded)),
      of(tcxText(recorded)),
      of(gpxText(recorded)),
      of(gzipSync(Buffer.from(gpxText(recorded)))),
      of(zipSync({ 'run.fit': fitFile(recorded) })),
    ],
    async read(bytes) {
      let taken = false;
      await readFiles([pickedFile('run', bytes)], NOW, async ({ activity }) => {
        if (!activity) return;
        const session = newSession(activity, 'run_outdoor', 5, aPhysiology());
        await repository.sessions.save(session);
        await repository.sessions.remove(session.id);
        taken = true;
      });
      return taken;
    },
  },
};
