import type { Page } from '@playwright/test';

import { button, expect } from './app';

/** A figure on the live screen or in a report, by the start of its name, such as "Distance: 1.20". */
export const figure = (page: Page, name: string | RegExp) => page.getByRole('group', { name });

export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** From Today to a running session. */
export async function startWorkout(page: Page, type: string) {
  await button(page, 'Start workout').click();
  await button(page, new RegExp(`^${type}`)).click();
  await expect(button(page, 'Finish')).toBeVisible();
}

/** From the effort sheet to the report. */
export async function saveWorkout(page: Page, effort = '6 Harder') {
  await choice(page, effort).click();
  await button(page, 'Save session').click();
  await expect(page).toHaveURL(/\/session\/.+fresh=1/);
}

export async function finishWorkout(page: Page, effort?: string) {
  await button(page, 'Finish').click();
  await saveWorkout(page, effort);
}
