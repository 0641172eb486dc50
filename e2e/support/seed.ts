import { expect, type Page } from '@playwright/test';

import en from '../../src/i18n/locales/en/data';
import es from '../../src/i18n/locales/es/data';
import fr from '../../src/i18n/locales/fr/data';
import ko from '../../src/i18n/locales/ko/data';
import vi from '../../src/i18n/locales/vi/data';
import type { Records } from '../../src/test/archiveOf';
import { backupText } from '../../src/test/backupText';

const DONE = new RegExp([en, es, fr, ko, vi].map((text) => text.restore.done).join('|'));

/** On the Restore screen, picks a file: one on disk, or one with this text. */
export async function chooseBackup(page: Page, file: { path: string } | string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? { name: 'taekwondo-backup.json', mimeType: 'application/json', buffer: Buffer.from(file) }
      : file.path,
  );
}

/** From the Restore screen to Today. The last button is found by its place, as the language may have changed. */
export async function restoreBackup(page: Page, file: { path: string } | string, timeout = 30_000) {
  await chooseBackup(page, file);
  await page.getByRole('button', { name: 'Restore this backup' }).click({ timeout });
  await expect(page.getByRole('heading', { name: DONE })).toBeVisible({ timeout });
  await page.getByRole('button').last().click();
  await expect(page.getByRole('tab').first()).toBeVisible({ timeout });
}

/** Fills a fresh browser as a user would, from a backup file, and ends on Today. It never brings Premium. */
export async function seed(page: Page, records: Records = {}) {
  await page.goto('/restore');
  await restoreBackup(page, backupText(records, await page.evaluate(() => Date.now())));
}
