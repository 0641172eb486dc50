import { DAY_MS, datedAt } from '../../src/shared/domain/day';
import { aKickTest, aSession } from '../../src/test/records';
import { button, buyPremium, expect, field, openTab, shown, test } from '../support/app';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

const NOW = Date.parse('2026-03-20T12:00+01:00');
const daysAgo = (days: number) => datedAt(NOW - days * DAY_MS - 3_600_000);

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('History shows a free user seven days, and a lapse hides the rest without deleting it', async ({
  page,
}) => {
  await seed(page, {
    sessions: [
      aSession({ type: 'kibon', ...daysAgo(6) }),
      aSession({ id: 'old', type: 'poomsae', ...daysAgo(7) }),
    ],
  });
  await openTab(page, 'History');
  await expect(button(page, /^Kibon/)).toBeVisible();
  await expect(shown(page, 'Older history is part of Premium')).toBeVisible();
  await expect(button(page, /^Poomsae/)).toBeHidden();
  await expectSoundScreen(page);

  await button(page, 'See Premium').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expectSoundScreen(page);
  await button(page, 'Start Premium').click();
  await expect(button(page, /^Poomsae/)).toBeVisible();

  await page.clock.setSystemTime(NOW + 32 * DAY_MS);
  await page.clock.fastForward(60_000);
  await expect(button(page, /^Poomsae/)).toBeHidden();
  await page.goto('/session/old');
  await button(page, 'See Premium').click();
  await expect(shown(page, /^Premium ended on/)).toBeVisible();
  await button(page, 'Start Premium').click();
  await expect(page.getByRole('heading', { name: 'Poomsae' })).toBeVisible();
});

test('History filters, and a row can be annotated and deleted', async ({ page }) => {
  await seed(page, {
    sessions: [aSession({ type: 'kibon', ...daysAgo(1) }), aSession({ type: 'strength', ...daysAgo(2) })],
    tests: [aKickTest(daysAgo(3))],
  });
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Tests' }).click();
  await expect(button(page, /^Kibon/)).toBeHidden();
  await expect(button(page, /^3×45 test/)).toBeVisible();
  await page.getByRole('radio', { name: 'Poomsae' }).click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Kibon' }).click();
  await expect(button(page, /^Strength/)).toBeHidden();

  await button(page, /^Kibon/).click();
  await button(page, 'Add notes').click();
  await field(page, 'Notes').fill("<b>Hips</b> felt tight'; --");
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(shown(page, "<b>Hips</b> felt tight'; --")).toBeVisible();

  await button(page, /^Delete/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await openTab(page, 'History');
  await expect(button(page, /^Strength/)).toBeVisible();
  await expect(button(page, /^Kibon/)).toBeHidden();
});

test('the calendar shows each day’s load and each week’s total, and a search finds an exercise', async ({
  page,
}) => {
  const strengthSets = [{ exercise: 'Front squat', reps: 8, kg: 60 }];
  await page.setViewportSize({ width: 390, height: 844 });
  await seed(page, {
    sessions: [
      aSession({ type: 'kyorugi', rounds: 12, activeSec: 6300, rpe: 10, ...daysAgo(2) }),
      aSession({ type: 'strength', strengthSets, ...daysAgo(3) }),
    ],
  });
  await openTab(page, 'History');
  await expect(button(page, /RPE/)).toHaveCount(2);
  const heights = await button(page, /RPE/).evaluateAll((rows) => rows.map((row) => row.clientHeight));
  expect(new Set(heights)).toEqual(new Set([72]));

  await button(page, 'Calendar').click();
  await expect(button(page, 'Wednesday, March 18, Kyorugi, Load 105')).toBeVisible();
  await expect(shown(page, 'Week · 2 h 45 min · Load 141')).toBeVisible();
  await expectSoundScreen(page);
  await field(page, 'Search').fill('SQUAT');
  await expect(button(page, /RPE/)).toHaveText([/^Strength/]);
});

test('History scrolls on to its oldest row', async ({ page }) => {
  const sessions = Array.from({ length: 150 }, (_, day) =>
    aSession({ type: day === 149 ? 'poomsae' : 'kibon', ...daysAgo(day) }),
  );
  await seed(page, { sessions });
  await buyPremium(page);
  await openTab(page, 'History');
  await button(page, /^Kibon/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(button(page, /^Poomsae/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
