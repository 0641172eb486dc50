import type { Page } from '@playwright/test';

import { dayOf, shiftDay } from '../../src/shared/domain/day';
import { protocolOf } from '../../src/shared/domain/protocol';
import { aKickTest, anAthlete, aTestSet } from '../../src/test/records';
import { button, buyPremium, expect, field, openTab, shown, test } from '../support/app';
import { expectResult, playTo, replayKicks, replayTest, startTest } from '../support/camera';
import { exportPdf } from '../support/pdf';
import { stat } from '../support/result';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

const save = (page: Page) => page.getByRole('button', { name: 'Save', exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const trend = (page: Page, totals: string) =>
  page.getByRole('img', { name: `Total kicks, test by test: ${totals}` });

const earlierTest = (counts: number[]) =>
  aKickTest({ day: shiftDay(dayOf(Date.now()), -5), sets: counts.map((kicks) => aTestSet({ kicks })) });

test('a result outlives the app, and a kick rejected after Save changes every figure', async ({ page }) => {
  await replayKicks(page, [20, 18, 15]);
  await seed(page, { tests: [earlierTest([18, 16, 14])] });
  await buyPremium(page);
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await replayTest(page);
  await expect(page.getByRole('heading', { name: 'Personal best', exact: true })).toBeVisible();
  await expectSoundScreen(page);

  await page.reload();
  await expect(shown(page, 'The app closed before this result was saved')).toBeVisible();
  await save(page).click();
  await expect(button(page, 'Delete test')).toBeVisible();
  await expect(trend(page, '48, 53')).toBeVisible();

  await page.getByRole('img', { name: 'Every kick' }).click({ position: { x: 14, y: 160 }, force: true });
  await expect(shown(page, /^Kick 39.of 53 · Set 3/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^The kick, slowed/ })).toBeVisible();
  await button(page, 'Next kick').click();
  await radio(page, 'Does not count').click();
  await expect(shown(page, 'Total 52 · camera 53')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Use these corrections').click();
  await expect(stat(page, 'Total kicks: 52')).toBeVisible();

  await page.reload();
  await expect(stat(page, 'Fatigue index: 30.0%')).toBeVisible();
  await expect(shown(page, 'Camera: 53')).toBeVisible();
  await expect(trend(page, '48, 52')).toBeVisible();
  expect((await exportPdf(page)).text).toMatch(
    /Total kicks\s+52[^]*\+8\.3% against the baseline[^]*30\.0%[^]*Rejected/,
  );
});

test('an FSKT-mult gets its decrement and band, and leaves the retest date alone', async ({ page }) => {
  await replayKicks(page, [20, 19, 18, 17, 16], protocolOf('fskt-mult'));
  await seed(page, { tests: [earlierTest([60, 55, 50])] });
  await buyPremium(page);
  await openTab(page, 'Test');
  const retest = await shown(page, /^Next test:/).innerText();
  await button(page, /^FSKT-mult/).click();
  await startTest(page);
  await playTo(page, 21_000);
  await expect(shown(page, 'To beat: 20')).toBeVisible();
  await playTo(page, 91_000);
  await expectResult(page, 15_000);
  await expect(stat(page, 'Total kicks: 90')).toBeVisible();
  await expect(stat(page, 'Decrement: 10.0%')).toBeVisible();
  await expect(shown(page, 'Level: Regular')).toBeVisible();
  await save(page).click();
  await expect(shown(page, 'This test is the baseline.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /3×45.test · 165.kicks.*Baseline/)).toBeVisible();
  await expect(shown(page, /^Next test:/)).toHaveText(retest);
});

test('a result by hand is marked as such, joins the progress, and can be moved to an athlete', async ({
  page,
}) => {
  await seed(page, { tests: [earlierTest([60, 55, 50])], athletes: [anAthlete({ alias: 'A1' })] });
  await buyPremium(page);
  await openTab(page, 'Test');
  await button(page, /^Enter a result by hand/).click();
  await radio(page, 'Yesterday').click();
  await field(page, 'Set 1').fill('66');
  await field(page, 'Set 2').fill('600');
  await save(page).click();
  await expect(shown(page, 'Set 2 must be from 0 to 200.')).toBeVisible();
  await expect(shown(page, 'Set 3 is needed.')).toBeVisible();
  await field(page, 'Set 2').fill('60');
  await field(page, 'Set 3').fill('55');
  await save(page).click();
  await expect(shown(page, '+9.7% against the baseline (165)')).toBeVisible();

  await button(page, 'Back').click();
  await expect(trend(page, '165, 181')).toBeVisible();
  await radio(page, 'Fatigue index').click();
  await expect(page.getByRole('img', { name: 'Fatigue index, test by test: 16.7%, 16.7%' })).toBeVisible();
  await expectSoundScreen(page);
  expect((await exportPdf(page)).text).toMatch(/Personal bests[^]*181[^]*Counted by hand/);

  await button(page, /181.kicks.*Counted by hand/).click();
  await button(page, 'Move to another athlete').click();
  await radio(page, 'A1').click();
  await button(page, 'Move test').click();
  await expect(page.getByRole('heading', { name: 'A1' })).toBeVisible();
  await expect(shown(page, 'This test is the baseline.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /165.kicks.*Baseline/)).toBeVisible();
});
