import type { FileChooser, Page } from '@playwright/test';

import { button } from './app';

export async function chooseVideo(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose video').click();
  await (await chooser).setFiles(files);
}

/** From the athlete's still to the proposed starts. Gives the kicks in each set. */
export async function analyseVideo(page: Page, timeout = 600_000) {
  await button(page, 'Analyse').click({ timeout: 60_000 });
  await page.getByRole('heading', { name: 'Check the starts' }).waitFor({ timeout });
  const rows = await page.getByRole('radio', { name: /^Set \d/ }).allInnerTexts();
  return rows.map((row) => Number(/(\d+)\skicks/.exec(row)?.[1]));
}
