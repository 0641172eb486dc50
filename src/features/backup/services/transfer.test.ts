import * as fc from 'fast-check';

import { backupText } from '@/test/backupText';
import { anyRecords } from '@/test/recordArbitraries';
import { aKickTest, anAthlete, aSession, steadyHeartRate } from '@/test/records';
import { everythingIn, saveRecords, sqlStorage } from '@/test/storedData';

import { BACKUP_LIMIT_BYTES } from './backupFormat';
import { readBackup } from './readBackup';
import { restoreBackup, writeBackup } from './transfer';

const NOW = Date.UTC(2026, 5, 1);
const read = (text) => readBackup({ bytes: text.length, text: async () => text });
const restore = async (repository, text, onProgress?) =>
  restoreBackup(repository, await read(text), onProgress);

async function backUp(repository, onProgress?) {
  let text = '';
  await writeBackup(repository, NOW, (piece) => (text += piece), onProgress);
  return text;
}

const athlete = anAthlete();
const SAMPLE = backupText(
  {
    athletes: [athlete],
    sessions: [
      aSession({ id: 'a', notes: 'From the file', hrSamples: steadyHeartRate(150, 20) }),
      aSession({ id: 'b' }),
    ],
    tests: [aKickTest({ athleteId: athlete.id })],
  },
  NOW,
);

function edited(change) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}

describe('a restore', () => {
  it('after a backup and a wipe gives equal data, and a second one changes nothing', () =>
    fc.assert(
      fc.asyncProperty(anyRecords, async (records) => {
        const { repository } = sqlStorage();
        await saveRecords(repository, records);
        const before = await everythingIn(repository);
        expect(before.sessions).toEqual(expect.arrayContaining(records.sessions));
        expect(before.tests).toEqual(expect.arrayContaining(records.tests));

        const text = await backUp(repository);
        await repository.archive.wipe();
        await restore(repository, text);
        expect(await everythingIn(repository)).toEqual(before);

        expect(Object.values(await restore(repository, text)).filter(Boolean)).toEqual([]);
        expect(await backUp(repository)).toBe(text);
      }),
      { seed: 6, numRuns: 100 },
    ));

  it('merges by id, and leaves what is on the device as it is', async () => {
    const { repository } = sqlStorage();
    const sessions = [aSession({ id: 'a', notes: 'Edited here' }), aSession({ id: 'c' })];
    await saveRecords(repository, { profile: { weightKg: 80 }, sessions });
    expect(await restore(repository, SAMPLE)).toMatchObject({
      profile: 0,
      sessions: 1,
      tests: 1,
      athletes: 1,
    });
    expect(await repository.sessions.get('a')).toEqual(sessions[0]);
    expect((await repository.profile.get()).weightKg).toBe(80);
    // The file lacks session c, so it does not count as this device's backup.
    expect((await repository.archive.backupState()).lastBackupAt).toBeNull();
  });

  it('never carries Premium, even when the file claims it', async () => {
    const { repository } = sqlStorage();
    const premium = { plan: 'annual', premiumUntil: NOW * 2 };
    await restore(
      repository,
      edited((file) =>
        Object.assign(file, { entitlement: [premium] }).profile.forEach((owner) =>
          Object.assign(owner, premium),
        ),
      ),
    );
    expect(await repository.entitlement.get()).toBeNull();
    expect((await repository.archive.backupState()).lastBackupAt).toBe(NOW);

    await repository.entitlement.save(premium);
    expect(await backUp(repository)).not.toMatch(/premium|annual/i);
  });

  it('reports rising progress over several batches, as a backup does', async () => {
    const { repository } = sqlStorage();
    const text = backupText({ sessions: Array.from({ length: 300 }, () => aSession()) }, NOW);
    for (const job of [
      (report) => restore(repository, text, report),
      (report) => backUp(repository, report),
    ]) {
      const percents = [];
      await job((fraction) => percents.push(Math.round(fraction * 100)));
      expect(percents).toEqual([0, 33, 67, 100]);
    }
  });
});

describe('reading a backup', () => {
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it.each([
    ['a byte-order mark', `\uFEFF${SAMPLE}`],
    ['CRLF', SAMPLE.replace(/\n/g, '\r\n')],
    ['indentation and another key order', JSON.stringify(JSON.parse(SAMPLE), reversed, '\t')],
  ])('is the same with %s', async (_, text) => {
    expect(await read(text)).toEqual(await read(SAMPLE));
  });

  it.each([
    ['empty', '', ' \n'],
    ['notBackup', '', 'date,load\n2026-01-01,36'],
    ['notBackup', '', 'null'],
    ['notBackup', '', '{"sessions":[]}'],
    ['brokenText', '', SAMPLE.replace('"rpe":', '"rpe"')],
    ['brokenText', '', edited(() => {}).replace(/\]\}$/, ',]}')],
    ['newer', '', edited((file) => Object.assign(file, { format: 3, sessions: 'another shape' }))],
    ['badRecord', 'tests', edited((file) => delete file.tests)],
    ['badRecord', 'sessions[1].rpe', edited((file) => (file.sessions[1].rpe = 11))],
    ['badRecord', 'sessions[0].hrSamples', edited((file) => (file.sessions[0].hrSamples += 'A'))],
    ['badRecord', 'sessions[1]', edited((file) => (file.sessions[1].id = 'a'))],
    ['badRecord', 'tests[0]', edited((file) => (file.athletes = []))],
    ['badRecord', 'baselines[0]', edited((file) => file.baselines.push({ testId: 'gone' }))],
  ])('refuses with %s %s', async (reason, place, text) => {
    await expect(read(text)).rejects.toMatchObject({ reason, place });
  });

  it('knows a file that was cut off, wherever the cut falls', async () => {
    for (let length = 40; length < SAMPLE.trim().length; length++) {
      await expect(read(SAMPLE.slice(0, length))).rejects.toMatchObject({ reason: 'cutOff' });
    }
  });

  it('refuses an oversized file without reading it', async () => {
    const text = jest.fn();
    await expect(readBackup({ bytes: BACKUP_LIMIT_BYTES + 1, text })).rejects.toMatchObject({
      reason: 'tooLarge',
    });
    expect(text).not.toHaveBeenCalled();
  });
});
