import type { Page } from '@playwright/test';

import { button, field } from './app';

/** 28 athletes as a spreadsheet copies them, each with an old result of 45 kicks. */
export const PASTED_ROSTER = [
  'Name\tSex\tDate of birth\tWeight (kg)\tHeight (cm)\tTest date\tSet 1\tSet 2\tSet 3',
  ...Array.from({ length: 28 }, (_, n) =>
    [`A${n + 1}`, 'MF'[n % 2], `14/03/${2004 + (n % 12)}`, 68 - n, 175 - n, '2025-09-21', 16, 15, 14].join(
      '\t',
    ),
  ),
].join('\n');

/** From the roster screen to its preview. */
export async function pasteRoster(page: Page, cells: string) {
  await field(page, 'Or paste the cells').fill(cells);
  await button(page, 'Preview').click();
}

export async function chooseFile(page: Page, label: string | RegExp, name: string, buffer: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(buffer) });
}
