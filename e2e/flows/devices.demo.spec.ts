import type { Page } from '@playwright/test';

import { button, expect, openTab, shown, test } from '../support/app';
import { skipToResult, startTest, timer } from '../support/camera';
import { expectSoundScreen } from '../support/soundScreen';
import { choice, figure, finishWorkout } from '../support/workout';

type WatchWindow = Window & { demoWatch?: { face: string; tap(mode: string): void } };

const watchFace = (page: Page) => page.evaluate(() => (window as WatchWindow).demoWatch?.face);

/** Presses a button on the scripted watch. Like the real one, it repeats itself until the phone answers. */
const tapWatch = (page: Page, mode: 'workout' | 'pulseOnly', answer: string) =>
  expect(async () => {
    await page.evaluate((tapped) => (window as WatchWindow).demoWatch?.tap(tapped), mode);
    expect(await watchFace(page)).toBe(answer);
  }).toPass();

async function sessionCount(page: Page) {
  await page.goto('/settings/data');
  return figure(page, /^Sessions: \d+/).getAttribute('aria-label');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Start workout')).toBeVisible();
});

test('check 10: the watch in "Test pulse only" during a test creates no kyorugi session', async ({
  page,
}) => {
  const sessionsBefore = await sessionCount(page);
  await page.goto('/');
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await choice(page, 'Watch').click();
  await tapWatch(page, 'pulseOnly', 'Sending your pulse');
  await expect(shown(page, /Connected · \d+ bpm/)).toBeVisible();
  await startTest(page);

  await test.step('even "Workout" is refused while the test runs', async () => {
    await tapWatch(page, 'workout', 'Test in progress: pulse only');
    await tapWatch(page, 'pulseOnly', 'Sending your pulse');
    await expect(timer(page)).toBeVisible();
  });

  await skipToResult(page);
  await expect(page).toHaveURL(/test-run/);
  await button(page, /^Save/).click();
  await expect(page).toHaveURL(/\/result\//);
  expect(await sessionCount(page)).toBe(sessionsBefore);
});

test('"Workout" on the watch starts kyorugi with its pulse, and the watch stops with the session', async ({
  page,
}) => {
  await tapWatch(page, 'pulseOnly', 'Sending your pulse');
  await expect(button(page, 'Finish')).toBeHidden();

  await tapWatch(page, 'workout', 'Session running on your phone');
  await expect(button(page, 'Start round 1')).toBeVisible();
  await expect(figure(page, /^Heart rate: \d+ bpm/)).toBeVisible();
  await finishWorkout(page);
  await expect.poll(() => watchFace(page)).toBe('Session finished');
});

test('connecting the health store brings its readings to Today', async ({ page }) => {
  await page.goto('/settings/health');
  await button(page, 'Connect health data').click();
  await expect(shown(page, /^Latest: /)).toHaveCount(5);
  await expect(shown(page, 'waiting')).toBeHidden({ timeout: 60_000 });
  await expectSoundScreen(page);

  await page.goto('/recovery');
  await expect(shown(page, '7 h 52 min').first()).toBeVisible();
});
