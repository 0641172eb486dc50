import type { Page } from '@playwright/test';

import { button, expect } from './app';

/** A figure with its name, such as "Total kicks: 53". */
export const stat = (page: Page, text: string | RegExp) => page.getByRole('group', { name: text });

/** Unfolds a result's tables. */
export async function openDetails(page: Page) {
  await button(page, 'Show details').click();
  await expect(page.getByRole('table').first()).toBeVisible();
}
