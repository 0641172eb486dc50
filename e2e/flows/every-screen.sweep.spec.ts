import type { Page } from '@playwright/test';

import { dayOf, shiftDay } from '../../src/shared/domain/day';
import { SESSION_TYPES } from '../../src/shared/domain/session.types';
import { generateHistory } from '../../src/test/history';
import { buyPremium, expect, test } from '../support/app';
import { seed } from '../support/seed';
import { expectSoundScreen, layoutFaults } from '../support/soundScreen';

/** Fills the app with two months of training, and gives the path of every screen that a link can open. */
async function fill(page: Page) {
  const history = generateHistory({ years: 0.17, athletes: 3, tests: 9 });
  const [sessions, tests] = [[...history.sessions].reverse(), [...history.tests].reverse()];
  await seed(page, { ...history, sessions, tests });
  await buyPremium(page);
  return [
    ...[
      '/',
      '/status',
      '/test',
      '/history',
      '/club',
      '/status?view=weeks',
      '/competition',
      '/rate?id=sample-ride-0',
      '/recovery',
      '/check-in',
      '/workout',
      '/log-past',
      '/watch-files',
      '/test-run',
      '/test-by-hand',
      '/roster',
      '/testing-night',
      '/open-test',
      '/exercise?name=Squat',
    ],
    `/day/${shiftDay(dayOf(Date.now()), -1)}`,
    ...SESSION_TYPES.map((type) => `/session/${sessions.find((session) => session.type === type)!.id}`),
    `/result/${tests.find(({ athleteId }) => !athleteId)!.id}`,
    `/edit-session/${sessions[0].id}`,
    `/athlete/${history.athletes[0].id}`,
    ...['/athlete-form', '/premium', '/restore', '/settings'],
    ...['profile', 'language', 'devices', 'health', 'data'].map((name) => `/settings/${name}`),
  ];
}

async function open(page: Page, path: string) {
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(
    page.locator('[role=progressbar][aria-label]:not([aria-valuenow])').filter({ visible: true }),
  ).toHaveCount(0);
}

test.describe.configure({ timeout: 600_000 });

test('no screen overflows at 360 px in any other language', async ({ page }) => {
  const paths = await fill(page);
  const faults: string[] = [];
  for (const language of ['Español', '한국어', 'Français', 'Tiếng Việt']) {
    await open(page, '/settings/language');
    await page.getByRole('radio', { name: language }).click();
    await expect(page.getByRole('radio', { name: language })).toBeChecked();
    for (const path of paths) {
      await open(page, path);
      faults.push(...(await layoutFaults(page)).map((fault) => `${language} ${path} ${fault}`));
    }
  }
  expect(faults).toEqual([]);
});

test.describe('on a tablet in the dark', () => {
  test.use({ viewport: { width: 1024, height: 768 }, colorScheme: 'dark' });

  test('every full screen is sound', async ({ page }) => {
    for (const path of await fill(page)) {
      await test.step(path, async () => {
        await open(page, path);
        await expectSoundScreen(page);
      });
    }
  });
});
