import * as fc from 'fast-check';

import { BACKED_UP_AT, backUp, fileOf, preview, restore } from '@/test/backups';
import { backupText } from '@/test/backupText';
import { anyRecords } from '@/test/recordArbitraries';
import { aCheckIn, aKickTest, anAthlete, aProfile, aSession, aTestSet } from '@/test/records';
import { everythingIn, saveRecords, sqlStorage } from '@/test/storedData';

import { whoseBackup } from '../domain/whose';
import { takeTestsIntoClub } from './restoreBackup';

const DAY = '2026-03-01';
const testOf = (kicks, given) => aKickTest({ sets: Array(3).fill(aTestSet({ kicks })), ...given });

async function at(instant, write) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(instant);
  await write();
  clock.mockRestore();
}

it('gives equal data after a backup and a wipe, and a second restore changes nothing', () =>
  fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const { repository } = sqlStorage();
      await saveRecords(repository, records);
      const before = await everythingIn(repository);
      expect(before.sessions).toEqual(expect.arrayContaining(records.sessions));
      expect(before.tests).toEqual(expect.arrayContaining(records.tests));

      const { text, losses } = await backUp(repository);
      await repository.archive.wipe();
      const { previewed } = await restore(repository, text);
      expect([losses, previewed.losses]).toEqual([[], []]);
      expect(await everythingIn(repository)).toEqual(before);

      const again = await restore(repository, text);
      expect([Object.values(again.added).filter(Boolean), again.differences]).toEqual([[], []]);
      expect((await backUp(repository)).text).toBe(text);
    }),
    { seed: 6, numRuns: 30 },
  ));

describe('onto a device with records of its own', () => {
  const [same, edited, onlyInFile, onlyHere] = ['same', 'edited', 'inFile', 'here'].map((id) =>
    aSession({ id, day: DAY }),
  );
  let repository;
  let text;

  beforeEach(async () => {
    const other = sqlStorage().repository;
    ({ repository } = sqlStorage());
    await at(1000, () =>
      saveRecords(repository, {
        profile: { weightKg: 80 },
        sessions: [same, edited, onlyHere],
      }),
    );
    await at(2000, async () => {
      await saveRecords(other, {
        sessions: [same, { ...edited, notes: 'Edited later' }, onlyInFile],
        checkIns: [aCheckIn({ day: DAY, sleepMin: 400 })],
      });
      await other.tests.save(testOf(50, { id: 'january', day: '2026-01-10' }));
    });
    await at(3000, async () => {
      await repository.checkIns.save(aCheckIn({ day: DAY, sleepMin: 480 }));
      await repository.tests.save(testOf(60, { id: 'march', day: DAY }));
    });
    ({ text } = await backUp(other));
  });

  const disputed = async () => [
    (await repository.sessions.get('edited')).notes,
    (await repository.checkIns.get(DAY)).sleepMin,
    (await repository.profile.get()).weightKg,
  ];

  it('says what comes, stays and differs, and that the baseline moves, without changing anything', async () => {
    const before = await backUp(repository);
    expect((await preview(repository, text)).outcome).toMatchObject({
      added: { sessions: 1, tests: 1, checkIns: 0 },
      same: 1,
      differences: [
        { kind: 'sessions', day: DAY, newer: 'file' },
        { kind: 'checkIns', day: DAY, newer: 'device' },
      ],
      newBaselines: [{ id: 'january' }],
    });
    expect(await backUp(repository)).toEqual(before);
  });

  it.each([
    [{}, ['Edited later', 480, 80]],
    [{ prefer: 'device' }, [null, 480, 80]],
    [{ prefer: 'file', takeProfile: true }, ['Edited later', 400, 68]],
  ])('follows the choices %j, and can be undone', async (choices, expected) => {
    const before = [await backUp(repository), await repository.archive.backupState()];
    const { undo } = await restore(repository, text, choices);
    expect(await disputed()).toEqual(expected);
    expect(await repository.sessions.list()).toHaveLength(4);
    // The file lacks one session, so it does not count as this device's backup.
    expect((await repository.archive.backupState()).lastBackupAt).toBeNull();
    await undo();
    expect([await backUp(repository), await repository.archive.backupState()]).toEqual(before);
  });
});

it('leaves an empty device empty again when undone, and the health store as it was', async () => {
  const { database, repository } = sqlStorage();
  const athlete = anAthlete();
  const { undo } = await restore(
    repository,
    backupText(
      {
        athletes: [athlete],
        sessions: [aSession({ healthExported: true })],
        tests: [aKickTest({ athleteId: athlete.id })],
      },
      BACKED_UP_AT,
    ),
  );
  expect((await repository.archive.backupState()).lastBackupAt).toBe(BACKED_UP_AT);
  await undo();
  expect(await database.read((sql) => sql.query('SELECT id FROM retractions'))).toEqual([]);
  expect(Object.values((await repository.archive.usage()).counts).filter(Boolean)).toEqual([]);
  expect((await repository.archive.backupState()).lastBackupAt).toBeNull();
});

describe("someone else's backup", () => {
  const theirs = aProfile({ id: 'theirs', sex: 'female', birthYear: 2009 });

  it('is told from one’s own, and from one’s own of an earlier install', () => {
    expect(
      [aProfile(), aProfile({ id: 'old', weightKg: 60 }), theirs].map((file) =>
        whoseBackup(file, aProfile()),
      ),
    ).toEqual([
      { owner: 'mine', probably: false },
      { owner: 'mine', probably: true },
      { owner: 'other', probably: true },
    ]);
  });

  it("gives only its owner's tests, once, to a Club athlete", async () => {
    const { repository } = sqlStorage();
    await saveRecords(repository, { tests: [aKickTest({ id: 'coach' })] });
    const before = await everythingIn(repository);
    const friend = anAthlete();
    const file = fileOf(
      backupText(
        {
          profile: theirs,
          athletes: [friend],
          sessions: [aSession()],
          checkIns: [aCheckIn({ sleepMin: 300 })],
          tests: [aKickTest({ id: 'own', day: DAY }), aKickTest({ athleteId: friend.id })],
        },
        BACKED_UP_AT,
      ),
    );
    const athlete = anAthlete({ id: theirs.id, alias: 'JK' });
    expect((await takeTestsIntoClub(repository, file, athlete)).added).toMatchObject({
      athletes: 1,
      tests: 1,
      sessions: 0,
    });
    expect((await takeTestsIntoClub(repository, file, athlete)).added).toMatchObject({
      athletes: 0,
      tests: 0,
    });
    expect(await repository.tests.list(athlete.id)).toMatchObject([{ id: 'own' }]);
    const { profile, sessions, readiness } = before;
    expect(await everythingIn(repository)).toMatchObject({
      profile,
      sessions,
      readiness,
      baselines: ['coach', 'own'],
    });
  });
});

it('never carries Premium, even when the file claims it', async () => {
  const { repository } = sqlStorage();
  const premium = { plan: 'annual', premiumUntil: BACKED_UP_AT * 2 };
  const file = JSON.parse(backupText({}, BACKED_UP_AT));
  await restore(
    repository,
    JSON.stringify({ ...file, entitlement: [premium], profile: [{ ...file.profile[0], ...premium }] }),
  );
  expect(await repository.entitlement.get()).toBeNull();

  await repository.entitlement.save(premium);
  expect((await backUp(repository)).text).not.toMatch(/premium|annual/i);
});

it('counts every record that changed after the last backup, whatever its own date', async () => {
  const { repository } = sqlStorage();
  await at(1000, () => saveRecords(repository, { sessions: [aSession({ id: 'old', day: DAY })] }));
  await repository.archive.setBackupState({ lastBackupAt: 2000 });
  expect(await repository.archive.backupState()).toMatchObject({ count: 0, firstAt: null });
  await at(3000, async () => {
    await repository.sessions.save(aSession({ startedAt: 5 }));
    await repository.athletes.save(anAthlete());
    await repository.checkIns.save(aCheckIn({ sleepMin: 400 }));
    await repository.sessions.setNotes('old', 'An edit');
    await repository.profile.save(aProfile({ weightKg: 70 }));
  });
  expect(await repository.archive.backupState()).toMatchObject({ count: 5, ownCount: 4, firstAt: 3000 });
});
