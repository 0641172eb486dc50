import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { button } from './app';

/** Presses a button, and gives the text of the file that it hands over. */
export async function download(page: Page, name: string | RegExp) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path(), 'utf8');
}
