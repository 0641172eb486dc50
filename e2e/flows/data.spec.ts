import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { DAY_MS } from '../../src/shared/domain/day';
import { backupText } from '../../src/test/backupText';
import { aCheckIn, aKickTest, anAthlete, aSession, steadyHeartRate } from '../../src/test/records';
import { button, expect, onboard, shown, test } from '../support/app';
import { patchDatabase, readDatabaseFiles } from '../support/databaseFiles';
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

async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path(), 'utf8');
}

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

test('names the fault in a bad file, previews a good one, and restores it only once', async ({ page }) => {
  const backup = backupText(RECORDS, Date.now());
  await onboard(page);
  await page.goto('/restore');
  await chooseBackup(page, backup.slice(0, 900));
  await expect(page.getByRole('alert')).toContainText('stops before its end');
  await expectSoundScreen(page);

  for (const outcome of ['is now on this device', 'nothing changed']) {
    await chooseBackup(page, `\uFEFF${backup.replaceAll('\n', '\r\n')}`);
    await expect(stat(page, 'Club athletes: 1')).toBeVisible();
    await expectSoundScreen(page);
    await button(page, 'Restore this backup').click();
    await expect(shown(page, outcome)).toBeVisible();
    await page.reload();
  }
});

test('reminds of training that no backup holds, until one is saved', async ({ page }) => {
  await page.goto('/restore');
  await restoreBackup(page, backupText(RECORDS, Date.now() - 50 * DAY_MS));
  const reminder = shown(page, '3 sessions and tests are not backed up.');
  await button(page, /^Back up$/).click();
  await download(page, 'Back up now');
  await button(page, 'Not yet').click();
  await expect(reminder.last()).toBeVisible();

  await download(page, 'Back up now');
  await button(page, 'Yes, it is saved').click();
  await button(page, /^Back$/).click();
  await expect(button(page, 'Start workout')).toBeVisible();
  await expect(reminder).toHaveCount(0);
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

test('leaves a damaged or newer database as it is, and offers a way on', async ({ page }) => {
  const FORMAT_OFFSET = 60;
  await seed(page, RECORDS);
  await patchDatabase(page, FORMAT_OFFSET, [0, 0, 0, 99]);
  await page.goto('/');
  await expect(heading(page, 'This app is out of date')).toBeVisible();

  await patchDatabase(page, 0, [1, 2, 3, 4]);
  const damaged = (await readDatabaseFiles(page))['/tracker.db'];
  await page.goto('/');
  await expect(heading(page, 'Your data cannot be read')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Restore from a backup').click();
  await restoreBackup(page, backupText({ sessions: [aSession()] }, Date.now()));
  expect((await readDatabaseFiles(page))['/tracker.db'] === damaged).toBe(true);

  await page.goto('/settings/data');
  await expect(stat(page, 'Sessions: 1')).toBeVisible();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(Object.values(await readDatabaseFiles(page)).join()).not.toContain('Private');
});
