import type { Page } from '@playwright/test';

import { shiftDay } from '../../src/shared/domain/day';
import { aCheckIn, aHealthDay, aKickTest, anImportedWorkout, aSession } from '../../src/test/records';
import { button, expect, field, onboard, openTab, shown, test } from '../support/app';
import { fakeStrap, pairStrap } from '../support/bluetooth';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

const TODAY = '2026-03-12';
const ago = (days: number) => shiftDay(TODAY, -days);
const lastDays = (count: number) => Array.from({ length: count }, (_, index) => ago(count - index));

/** Four weeks of the same night and the same hour of kibon, up to yesterday. */
const steadyMonth = () => ({
  sessions: lastDays(28).map((day) => aSession({ day })),
  healthDays: lastDays(28).map((day) => aHealthDay({ day, sleepMin: 450, restingHr: 52, hrvMs: 70 })),
});

const expectAdvice = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

async function checkIn(page: Page, { sleep = '', pulse = '' }) {
  await button(page, /^Morning check-in/).click();
  await field(page, 'Sleep').fill(sleep);
  await field(page, 'Resting heart rate').fill(pulse);
  await button(page, 'Save').click();
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date(`${TODAY}T20:00+01:00`) }));

test('check 1: a fresh install without health access suits light technical, and Status is empty', async ({
  page,
}) => {
  await onboard(page);
  await expectAdvice(page, 'Light technical');
  await expect(button(page, 'Recovery: No data')).toBeVisible();
  await expect(button(page, /Take your first 3×45 test/)).toBeVisible();
  await expectSoundScreen(page);

  await openTab(page, 'Status');
  await expect(page.getByRole('heading', { name: 'No data yet' })).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
  await expectSoundScreen(page);
});

test('check 9: three days of resting heart rate 8 bpm above baseline show the warning', async ({ page }) => {
  const healthDays = [...lastDays(14), TODAY].map((day) =>
    aHealthDay({ day, restingHr: day >= ago(2) ? 60 : 52 }),
  );
  await seed(page, { healthDays });
  const banner = page.getByRole('alert').filter({ hasText: 'Resting heart rate is high' });
  await expect(banner).toContainText('baseline of 52 bpm on 3 mornings');
  await expect(banner).toContainText('Do only the main session and skip extra load.');
  await expectSoundScreen(page);

  await checkIn(page, { pulse: '53' });
  await expect(button(page, /Morning check-in.*53 bpm/)).toBeVisible();
  await expect(banner).toHaveCount(0);
});

test('a good night suits kyorugi, and corrected to a bad one, light technical', async ({ page }) => {
  await onboard(page);
  await button(page, /^Morning check-in/).click();
  await field(page, 'Sleep').fill('7:75');
  await button(page, 'Save').click();
  await expect(shown(page, /Type sleep in hours/)).toBeVisible();
  await expectSoundScreen(page);
  await field(page, 'Sleep').fill('7,5');
  await field(page, 'Resting heart rate').fill('58');
  await button(page, 'Save').click();
  await expectAdvice(page, 'Kyorugi');

  await button(page, /^Recovery: 92, Good/).click();
  await expect(page.getByRole('group', { name: 'Sleep' })).toContainText('47 of 50 points');
  await expect(page.getByRole('group', { name: 'Resting heart rate' })).toContainText(
    'Baseline 60 bpm, from your profile',
  );
  await expect(page.getByRole('group', { name: 'HRV' })).toContainText('Not counted');
  await expectSoundScreen(page);
  await button(page, 'Back').click();

  await checkIn(page, { sleep: '3h30', pulse: '60' });
  await expectAdvice(page, 'Light technical');
  await expect(shown(page, 'Recovery is 59, mostly because you slept too little.')).toBeVisible();

  await checkIn(page, {});
  await expect(button(page, 'Recovery: No data')).toBeVisible();
});

test('the retest falls due at midnight, and an injury holds it back until it is cleared', async ({
  page,
}) => {
  await seed(page, { ...steadyMonth(), tests: [aKickTest({ day: ago(20) })] });
  await expectAdvice(page, 'Kyorugi');
  await expect(button(page, /Next test: Fri, Mar 13.*Tomorrow/)).toBeVisible();
  await expect(button(page, /^Recovery: .*From load only/)).toBeVisible();
  await button(page, /^Form \(TSB\)/).click();
  await expect(shown(page, /^Fitness minus recent load/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Close').click();

  await page.clock.fastForward('11:00:00');
  await expectAdvice(page, 'Test day');
  await expectSoundScreen(page);

  await button(page, /^Morning check-in/).click();
  await page.getByRole('checkbox', { name: /Ill or injured/ }).click();
  await button(page, 'Save').click();
  await expectAdvice(page, 'Rest');
  await expect(button(page, /It waits until you are well again/)).toBeVisible();

  await page.clock.fastForward('24:00:00');
  await expect(shown(page, 'Still ill or injured?')).toBeVisible();
  await expect(button(page, /^Recovery: \d+, Unwell/)).toBeVisible();
  await button(page, 'I’m well again').click();
  await expectAdvice(page, 'Test day');
});

test('a day opens from Status by tap, drag or keyboard', async ({ page }) => {
  await seed(page, steadyMonth());
  await openTab(page, 'Status');
  await expectSoundScreen(page);
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  const chart = page.getByRole('slider', { name: /^Recovery/ });
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width } = (await chart.boundingBox())!;

  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 5, y + 44, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole('slider', { name: /^Sleep/ })).toHaveAttribute(
    'aria-valuetext',
    'Fri, Mar 6: 7 h 30 min, Enough',
  );

  await chart.press('ArrowRight');
  await chart.press('Enter');
  await expect(page.getByRole('heading', { name: 'Sat, Mar 7' })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Earlier').click();
  await chart.click({ position: { x: width - 15, y: 40 } });
  await expect(page.getByRole('heading', { name: 'Thu, Mar 5' })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Show today').click();
  await expect(chart).toHaveAttribute('aria-valuetext', /^Thu, Mar 12/);
  await expect(button(page, 'Show today')).toHaveCount(0);
});

test("a past day shows each load's source, and can be corrected", async ({ page }) => {
  const walk = anImportedWorkout({ startedAt: Date.parse(`${ago(1)}T06:00Z`), sourceName: 'Walking app' });
  await seed(page, { ...steadyMonth(), importedWorkouts: [walk] });
  await page.goto(`/day/${ago(1)}`);
  await expect(shown(page, 'Load 156')).toBeVisible();
  await expect(shown(page, 'Effort 6 × 60 min ÷ 10')).toBeVisible();
  await expect(shown(page, 'Another app: 30 min × 4')).toBeVisible();
  await expectSoundScreen(page);

  await button(page, 'Leave out').click();
  await expect(shown(page, 'Load 36')).toBeVisible();

  await button(page, 'Add a check-in').click();
  await page.getByRole('radio', { name: '6 h', exact: true }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'From your check-in')).toBeVisible();
  await expect(shown(page, /^6 h$/)).toBeVisible();

  await page.goto('/day/2026-02-30');
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
});

test.describe('on a 390 × 844 phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test("another app's workout shows on Today and is rated into a session, which Today then leads with", async ({
    page,
  }) => {
    const startedAt = Date.parse(`${TODAY}T18:00+01:00`);
    const copies = ['Watch', 'Club app'].map((sourceName) =>
      anImportedWorkout({ startedAt, endedAt: startedAt + 90 * 60_000, sourceName }),
    );
    await seed(page, {
      ...steadyMonth(),
      importedWorkouts: copies,
      competitions: [{ id: 'c', name: 'Nationals', day: ago(-56) }],
    });
    await expect(shown(page, /recorded it too. Leaving it out leaves out both./)).toBeVisible();
    await button(page, 'Rate it').click();
    await page.getByRole('radio', { name: 'Kyorugi' }).click();
    await page.getByRole('radio', { name: /^6 / }).click();
    await button(page, 'Save').click();
    await expect(page).toHaveURL(/session/);

    await page.goto('/');
    await expectAdvice(page, 'Training done');
    await expect(shown(page, /^Load 54 is logged/)).toBeVisible();
    await expect(shown(page, /Already logged here/)).toHaveCount(2);
    for (const part of [
      page.getByRole('img', { name: /: load / }),
      button(page, 'Log a past session'),
      button(page, /^Kyorugi.*54/),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
  });
});

test('a check-in saved after midnight keeps its day, and its soreness and weight carry on', async ({
  page,
}) => {
  await seed(page, { checkIns: [aCheckIn({ day: ago(3), weightKg: 70 })] });
  await button(page, /^Morning check-in/).click();
  await field(page, 'Sleep').fill('7.30');
  await field(page, 'Weight').fill('69,4');
  await page.getByRole('checkbox', { name: 'Hamstrings' }).click();
  await page.clock.fastForward('04:01:00');
  await button(page, 'Save').click();
  await expect(button(page, /Morning check-in.*Ten seconds.*Sore: Hamstrings/)).toBeVisible();

  await openTab(page, 'Status');
  await expect(button(page, /^Sleep: 7:30 h, Enough · Mar 12/)).toBeVisible();
  await button(page, 'Set a weight class').click();
  await page.getByRole('radio', { name: '−68 kg' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Last 7 days: 69.7 kg, +1.7 kg from the limit.')).toBeVisible();

  await page.goto('/settings/profile');
  await expect(field(page, 'Weight')).toHaveValue('69.4');
});

test('a competition gets a countdown and a projected form, until it is deleted', async ({ page }) => {
  await seed(page, steadyMonth());
  await button(page, /^Weeks ahead/).click();
  await expect(page.getByRole('slider', { name: 'Twelve weeks' })).toHaveAttribute(
    'aria-valuetext',
    /Load 108, Kibon 108/,
  );
  await button(page, 'Add a competition').click();
  await field(page, 'Name').fill('Nationals');
  await page.getByRole('radio', { name: /Mar 29/ }).click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('group', { name: /^At the present load: 0.0, Ready. 252 a week/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^With a taper: \+11.0, Fresh. 119 a week from Sun, Mar 15/ }),
  ).toBeVisible();
  await expectSoundScreen(page);

  await openTab(page, 'Today');
  await expect(shown(page, 'Nationals · in 17 days')).toBeVisible();
  await button(page, /^Weeks ahead/).click();
  await button(page, /^Nationals/).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, /^Add a competition to count down/).last()).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a sideways swipe on a chart scrubs, and an upward one scrolls', async ({ page, context }) => {
    await seed(page, steadyMonth());
    await openTab(page, 'Status');
    const chart = page.getByRole('slider', { name: 'Recovery' });
    await chart.scrollIntoViewIfNeeded();
    const { y: top } = (await chart.boundingBox())!;
    const screen = await context.newCDPSession(page);
    async function swipe(right: number, down: number) {
      const at = (share: number) => [{ x: 250 + right * share, y: top + 60 + down * share }];
      await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
      for (const share of [0.1, 0.3, 0.6, 0.9, 1])
        await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
      await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await swipe(-230, 0);
    await expect(chart).toHaveAttribute('aria-valuenow', '1');
    await swipe(0, -200);
    await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(top - 50);
    await expect(chart).toHaveAttribute('aria-valuenow', '1');
  });
});

test('a quiet minute with a strap fills in resting heart rate and HRV', async ({ page }) => {
  const strap = await fakeStrap(page, { bpm: 60 });
  await seed(page);
  await button(page, /^Morning check-in/).click();
  await button(page, /Measure with a chest strap/).click();
  await expect(button(page, 'Start measuring')).toBeDisabled();
  await pairStrap(page);
  // Beats 62.5 ms apart in length, and one in 21 that the strap missed.
  await strap.setRr([...Array(10).fill([968.75, 1031.25]).flat(), 2000]);
  await button(page, 'Start measuring').click();
  await expectSoundScreen(page);
  await page.clock.runFor(61_000);

  await expect(field(page, 'Resting heart rate')).toHaveValue('60');
  await expect(field(page, 'HRV')).toHaveValue(/^6[23]$/);
  await button(page, 'Save').click();
  await expect(button(page, /Morning check-in.*60 bpm · 6[23] ms/)).toBeVisible();
});
