import type { Page } from '@playwright/test';

import { button, expect } from './app';

/** A figure on the live screen or in a report, by the start of its name, such as "Distance: 1.20". */
export const figure = (page: Page, name: string | RegExp) => page.getByRole('group', { name });

export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export const effort = (page: Page, rpe: number) => page.getByRole('radio', { name: new RegExp(`^${rpe} `) });

/** From Today to a running session. */
export async function startWorkout(page: Page, type: string) {
  await button(page, 'Start workout').click();
  await button(page, new RegExp(`^${type}`)).click();
  if (type === 'Outdoor run') await button(page, 'Start run').click();
  await expect(button(page, 'Finish')).toBeVisible();
}

/** From the effort sheet to the report. */
export async function saveWorkout(page: Page, rpe = 6) {
  await effort(page, rpe).click();
  await button(page, 'Save session').click();
  await expect(page).toHaveURL(/\/session\/.+fresh=1/);
}

export async function finishWorkout(page: Page) {
  await button(page, 'Finish').click();
  await saveWorkout(page);
}
