import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/shared/domain/day';
import { backupText } from '../../src/test/backupText';
import { aCheckIn, aKickTest, anAthlete, aSession, steadyHeartRate } from '../../src/test/records';
import { addAthlete, button, buyPremium, expect, field, shown, test } from '../support/app';
import { patchDatabase, readDatabaseFiles } from '../support/databaseFiles';
import { download } from '../support/download';
import { chooseBackup, restoreBackup, seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

const athlete = anAthlete({ alias: 'Private alias' });
const RECORDS = {
  athletes: [athlete],
  sessions: [
    aSession({ notes: '=1+1', hrSamples: steadyHeartRate(150, 600) }),
    aSession({ notes: 'Private note', startedAt: Date.now() - 40 * DAY_MS }),
  ],
  tests: [aKickTest({ athleteId: athlete.id })],
  checkIns: [aCheckIn({ sleepMin: 450 })],
};

const stat = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('backs up, exports, deletes everything and restores from onboarding', async ({ page }) => {
  await seed(page, RECORDS);
  await button(page, 'Settings').click();
  await button(page, 'Your data').click();
  await expect(stat(page, 'Sessions: 2')).toBeVisible();
  await expectSoundScreen(page);

  expect(await download(page, 'Export sessions')).toMatch(/Private note\r\n.*"'=1\+1"/);
  expect(await download(page, 'Export tests')).toContain('athlete,Private alias,192');
  await expect.poll(() => download(page, 'Export daily metrics')).toMatch(/\r\n[\d-]+,\d+,450,/);
  const backup = await download(page, 'Back up now');
  await button(page, 'Yes, it is saved').click();

  await button(page, 'Delete all data').click();
  await expectSoundScreen(page);
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(Object.values(await readDatabaseFiles(page)).join()).not.toContain('Private');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await page.goto('/');
  await button(page, 'Restore').click();
  await restoreBackup(page, backup);
  await page.goto('/settings/data');
  const undated = (text: string) => text.replace(/"createdAt":\d+/, '');
  expect(undated(await download(page, 'Back up now'))).toBe(undated(backup));
  expect(Object.values(await readDatabaseFiles(page)).join()).toContain('Private note');
});

test('names the fault in a bad file, says what a good one will do, and can take it back', async ({
  page,
}) => {
  const profile = { weightKg: 72 };
  const checkIns = [aCheckIn({ sleepMin: 300, changedAt: Date.now() })];
  const sessions = [...RECORDS.sessions, aSession(), aSession({ day: '2026-01-02', distanceM: 1e9 })];
  const backup = backupText({ ...RECORDS, profile, sessions, checkIns }, Date.now());
  await seed(page, RECORDS);
  await page.goto('/restore');
  await chooseBackup(page, backup.slice(0, 100));
  await expect(page.getByRole('alert')).toContainText('stops before its end');

  await chooseBackup(page, `\uFEFF${backup.replaceAll('\n', '\r\n')}`);
  await expect(stat(page, 'Sessions: 1')).toBeVisible();
  await expect(shown(page, 'Session · Jan 2, 2026: lost (sessions[3].distanceM)')).toBeVisible();
  await expect(shown(page, /Check-in · .*: newer in the file/)).toBeVisible();
  await expect(shown(page, '4 records are the same in both.')).toBeVisible();
  await page.getByRole('checkbox', { name: /Use the file’s profile.*72 kg.*68 kg/s }).click();
  await expectSoundScreen(page);
  await button(page, 'Restore this backup').click();
  await expect(shown(page, /1 record was replaced.*Your profile is the file’s/s)).toBeVisible();
  await expectSoundScreen(page);

  await button(page, 'Undo the restore').click();
  await expect(shown(page, 'The restore was undone')).toBeVisible();
  await page.goto('/settings/data');
  await expect(stat(page, 'Sessions: 2')).toBeVisible();
  expect(JSON.parse(await download(page, 'Back up now'))).toMatchObject({
    profile: [{ weightKg: 68 }],
    checkIns: [{ sleepMin: 450 }],
  });
});

test("takes only the tests from an athlete's backup, into Club", async ({ page }) => {
  await seed(page);
  await buyPremium(page);
  await page.goto('/restore');
  const profile = { id: 'theirs', sex: 'female', birthYear: 2009 };
  await chooseBackup(page, backupText({ ...RECORDS, profile, tests: [aKickTest()] }, Date.now()));
  await expect(page.getByRole('radio', { name: 'Someone else’s' })).toBeChecked();
  await field(page, 'Name or alias').fill('JK');
  await expectSoundScreen(page);
  await button(page, 'Add the tests to Club').click();
  await expect(stat(page, 'Saved tests: 1')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, /JK/).first()).toBeVisible();
  await page.goto('/settings/data');
  await expect(stat(page, 'Club athletes: 1')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Sessions/ })).toHaveCount(0);
});

test('leads to onboarding after a backup whose profile is damaged', async ({ page }) => {
  await page.goto('/restore');
  await chooseBackup(page, backupText({ ...RECORDS, profile: { weightKg: 0 } }, Date.now()));
  await button(page, 'Restore this backup').click();
  await button(page, 'Continue').click();
  await expect(button(page, 'Get started')).toBeVisible();
});

test('says what Delete all data costs, and ends in onboarding on a full disk', async ({ page, baseURL }) => {
  await seed(page);
  await buyPremium(page);
  await addAthlete(page, 'A1');
  await page.goto('/settings/data');
  await button(page, 'Delete all data').click();
  await expect(page.getByRole('dialog')).toContainText(
    /1 new or changed record is not backed up.*Premium ends/s,
  );
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
});

test('tells a browser what it lacks', async ({ page }) => {
  await page.addInitScript(() => delete StorageManager.prototype.getDirectory);
  await page.goto('/');
  await expect(shown(page, 'Missing here: Origin Private File System.')).toBeVisible();
});

test('reminds of training that no backup holds, until one is saved', async ({ page }) => {
  await page.goto('/restore');
  await restoreBackup(page, backupText(RECORDS, Date.now() - 50 * DAY_MS));
  await expect(shown(page, 'This browser may erase your training')).toBeVisible();
  const reminder = shown(page, '4 new or changed records are not backed up.');
  await button(page, /^Back up$/).click();
  await download(page, 'Back up now');
  await button(page, 'Not yet').click();
  await expect(reminder.last()).toBeVisible();

  await download(page, 'Back up now');
  await button(page, 'Yes, it is saved').click();
  await button(page, /^Back$/).click();
  await expect(button(page, 'Start workout')).toBeVisible();
  await expect(reminder).toHaveCount(0);
  await expect(button(page, /^Back up$/)).toHaveCount(0);
});

test('keeps the old data through a full disk, and restores once there is room', async ({ page, baseURL }) => {
  await seed(page, RECORDS);
  await page.goto('/restore');
  const hrSamples = steadyHeartRate(150, 10_000);
  await chooseBackup(
    page,
    backupText({ sessions: Array.from({ length: 300 }, () => aSession({ hrSamples })) }, 0),
  );

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 2_000_000 });
  await button(page, 'Restore this backup').click();
  await expect(page.getByRole('alert')).toContainText('free space');

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await button(page, 'Restore this backup').click();
  await expect(heading(page, 'Backup restored')).toBeVisible();
  await page.goto('/settings/data');
  await expect(stat(page, 'Sessions: 302')).toBeVisible();
});

test('asks for persistent storage, and works after a first start that was cut short', async ({ page }) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('the-only-file-so-far', { create: true });
  });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((sessionStorage.askedToPersist = 'yes'));
  });
  await seed(page, RECORDS);
  expect(await page.evaluate(() => sessionStorage.askedToPersist)).toBe('yes');
});

test('tells a second tab to wait, and lets it take over', async ({ page, context }) => {
  await seed(page, RECORDS);
  const second = await context.newPage();
  await second.goto('/settings/data');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await expectSoundScreen(second);
  await page.close();
  await expect(stat(second, 'Sessions: 2')).toBeVisible();
});

test('leaves a damaged or newer database as it is, and keeps what can be read', async ({ page }) => {
  const FORMAT_OFFSET = 60;
  const notes = 'Lost note';
  await seed(page, { ...RECORDS, tests: [aKickTest({ day: '2026-01-02', notes })] });
  await patchDatabase(page, FORMAT_OFFSET, [0, 0, 0, 99]);
  await page.goto('/');
  await expect(heading(page, 'This app is out of date')).toBeVisible();

  await patchDatabase(page, FORMAT_OFFSET, [0, 0, 0, 2]);
  const file = (await readDatabaseFiles(page))['/tracker.db'];
  // The page size stands at offset 16, high byte first.
  const pageBytes = 256 * file.charCodeAt(16);
  const noteAt = file.indexOf(notes);
  await patchDatabase(page, noteAt - (noteAt % pageBytes), Array(pageBytes).fill(0));
  const damaged = (await readDatabaseFiles(page))['/tracker.db'];
  await page.goto('/');
  await expect(heading(page, 'Your data cannot be read')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Keep what can be read').click();
  await expect(shown(page, 'Test · Jan 2, 2026: lost')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect((await readDatabaseFiles(page))['/tracker.db'] === damaged).toBe(true);

  await page.goto('/settings/data');
  await expect(stat(page, 'Sessions: 2')).toBeVisible();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(Object.values(await readDatabaseFiles(page)).join()).not.toContain('Private');
});
