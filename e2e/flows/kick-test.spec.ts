import type { Page } from '@playwright/test';

import { dayOf, shiftDay } from '../../src/shared/domain/day';
import { aKickTest, anAthlete } from '../../src/test/records';
import { button, buyPremium, expect, field, openTab, shown, test } from '../support/app';
import { fakeStrap, pairStrap } from '../support/bluetooth';
import {
  expectResult,
  isCameraOn,
  playTo,
  replayKicks,
  replayTest,
  spoken,
  startTest,
  stepHeading,
  tableRow,
  timer,
  unplugCamera,
} from '../support/camera';
import { exportPdf } from '../support/pdf';
import { openDetails, stat } from '../support/result';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

const save = (page: Page) => page.getByRole('button', { name: 'Save', exact: true });
const back = (page: Page) => page.getByRole('button', { name: 'Back', exact: true });

async function openChecklist(page: Page, records = {}) {
  await replayKicks(page, [20, 18, 15]);
  await seed(page, records);
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
}

test('check 4: rest 3 has no skip control and runs 30 s', async ({ page }) => {
  await openChecklist(page);
  await expect(shown(page, 'Whole body in view')).toBeVisible();
  await expect(button(page, /^Start$/)).toBeDisabled();
  await button(page, 'Switch to the rear camera').click();
  await expect(button(page, 'Switch to the front camera')).toBeVisible();
  await expectSoundScreen(page);
  await startTest(page);

  await playTo(page, 195_000);
  await expect(stepHeading(page, 'Rest 3 of 3')).toBeVisible();
  await expect(timer(page)).toHaveAccessibleName('Seconds: 30');
  await expect(page.getByRole('button')).toHaveText(['Abort test']);
  await expectSoundScreen(page);

  await playTo(page, 224_900);
  await expect(timer(page)).toHaveAccessibleName('Seconds: 1');
  await playTo(page, 225_000);
  await expectResult(page, 15_000);
  expect(await isCameraOn(page)).toBe(false);
  expect((await spoken(page)).filter((cue) => /^(Go!|Stop|Test complete)/.test(cue))).toHaveLength(7);
});

test('check 5: sets of 20, 18 and 15 kicks give a fatigue index of 25.0%', async ({ page }) => {
  await openChecklist(page);
  await startTest(page);
  await playTo(page, 46_000);
  await expect(stat(page, 'Kicks: 20')).toBeVisible();
  await playTo(page, 225_000);
  await expect(stat(page, 'Fatigue index: 25.0%')).toBeVisible();
  await expect(shown(page, 'Heart-rate recovery, Estimated VO₂, Calories: no data.')).toBeVisible();
  await openDetails(page);
  expect(await tableRow(page, 'Kicks')).toEqual(['20', '18', '15', '53']);
  await expectSoundScreen(page);

  await test.step('a coach corrects a count, and the camera’s stays beside it', async () => {
    await button(page, 'Correct the count').click();
    await field(page, 'Set 3').fill('1,5');
    await button(page, 'Use these counts').click();
    await expect(shown(page, 'Set 3 must be a whole number.')).toBeVisible();
    await field(page, 'Set 3').fill('16');
    await button(page, 'Use these counts').click();
    await expect(stat(page, 'Fatigue index: 20.0%')).toBeVisible();
    expect(await tableRow(page, 'Camera’s count')).toEqual(['20', '18', '15', '53']);
  });

  await test.step('the result outlasts a purchase, and is then saved', async () => {
    await save(page).click();
    await button(page, 'Start Premium').click();
    await expect(page.getByText('This result is not stored')).toHaveCount(0);
    await save(page).click();
    await expect(button(page, 'Delete test')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'This test is the baseline.')).toBeVisible();
    await openDetails(page);
    expect(await tableRow(page, 'Kicks')).toEqual(['20', '18', '16', '54']);
    await expectSoundScreen(page);
  });
});

test('check 6: with the camera refused, Test explains, links to Settings and cannot start', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await seed(page);
  await openTab(page, 'Test');
  await expect(shown(page, 'The test needs the camera')).toBeVisible();
  await expect(button(page, 'Start test')).toBeDisabled();
  await expectSoundScreen(page);
  await button(page, 'Open Settings').click();
  await expect(shown(page, 'Allow the camera in this browser')).toBeVisible();

  await context.grantPermissions(['camera']);
  await button(page, 'Done').click();
  await expect(button(page, 'Start test')).toBeEnabled();
});

test('check 7: a free user’s Save opens the Premium prompt, and the result leaves no record', async ({
  page,
}) => {
  await openChecklist(page);
  await replayTest(page);
  await save(page).click();
  await expect(button(page, 'Start Premium')).toBeVisible();
  await back(page).click();
  await expect(stat(page, 'Fatigue index: 25.0%')).toBeVisible();

  await back(page).click();
  await button(page, 'Discard').click();
  await buyPremium(page);
  await page.reload();
  await openTab(page, 'History');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(shown(page, /53 kicks/)).toHaveCount(0);
  await openTab(page, 'Test');
  await expect(shown(page, /first/i)).toBeVisible();
  await expect(shown(page, 'Last result')).toHaveCount(0);
});

test('check 8: testing A1 leaves the owner’s baseline and next test date, and the PDF lists only A1', async ({
  page,
}) => {
  const day = shiftDay(dayOf(Date.now()), -5);
  const [a1, b2] = [anAthlete({ alias: 'A1', weightKg: 54.5 }), anAthlete({ alias: 'B2' })];
  await replayKicks(page, [20, 18, 15]);
  await seed(page, { athletes: [a1, b2], tests: [aKickTest({ day }), aKickTest({ day, athleteId: b2.id })] });
  await buyPremium(page);
  async function ownersFile() {
    await openTab(page, 'Test');
    await expect(button(page, /192 kicks.*Baseline/)).toBeVisible();
    await expect(page.getByRole('main')).toContainText('Next test:');
    return page.getByRole('main').innerText();
  }
  const before = await ownersFile();
  await expectSoundScreen(page);

  await openTab(page, 'Club');
  await button(page, /^A1/).click();
  await button(page, 'Start test').click();
  await expect(shown(page, 'Club test')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'A1' })).toBeVisible();
  await replayTest(page);
  await save(page).click();
  await expect(button(page, 'Delete test')).toBeVisible();

  const { text } = await exportPdf(page);
  expect(text).toMatch(/A1[^]*53[^]*The mark to beat[^]*54\.5 kg/);
  expect(text).not.toMatch(/B2|\b192 kicks|Comparison/);

  await button(page, 'Next athlete').click();
  await button(page, 'B2').click();
  await expect(page.getByRole('heading', { name: 'B2' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Warm-up done' })).not.toBeChecked();

  await page.goto('/');
  expect(await ownersFile()).toBe(before);
});

test('a strap adds the recovery, and is not offered as chosen for a Club athlete', async ({ page }) => {
  const strap = await fakeStrap(page, { bpm: 120 });
  await openChecklist(page, { athletes: [anAthlete({ alias: 'A1' })] });
  await pairStrap(page);
  await startTest(page);
  for (const [ms, bpm] of [
    [194_000, 186],
    [224_000, 162],
  ]) {
    await strap.goSilent();
    await playTo(page, ms);
    await strap.setBpm(bpm);
    await strap.comeBack();
    await expect(shown(page, `${bpm} bpm`)).toBeVisible();
  }
  await playTo(page, 225_000);
  await expect(stat(page, 'Heart-rate recovery: 24 bpm 186 to 162 in 30 s')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Estimated VO₂: \d+ .*Rough estimate/ })).toBeVisible();

  await back(page).click();
  await button(page, 'Discard').click();
  await buyPremium(page);
  await button(page, /^A1/).click();
  await button(page, 'Start test').click();
  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('out of the picture, coaching pauses, the clock runs on and the test is flagged', async ({ page }) => {
  await openChecklist(page);
  await startTest(page);
  await playTo(page, 10_000);
  await playTo(page, 46_000, { away: true });
  expect((await spoken(page)).slice(-3)).toEqual(['Go!', 'Step into frame', 'Stop. Rest']);
  await expect(shown(page, 'Step into frame')).toHaveCount(0);
  await playTo(page, 78_100, { away: true });
  await expect(shown(page, 'Step into frame')).toBeVisible();
  await playTo(page, 225_000);
  await expect(shown(page, /cannot be the baseline/)).toBeVisible();
});

test('going back asks first, and the background or a lost camera aborts', async ({ page }) => {
  await openChecklist(page);
  await startTest(page);
  await page.evaluate(() => history.back());
  await button(page, 'Keep going').click();
  await unplugCamera(page);
  await expect(shown(page, 'The camera or the kick tracking stopped')).toBeVisible();
  await expectSoundScreen(page);

  await button(page, 'Start again').click();
  await startTest(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    Reflect.deleteProperty(document, 'visibilityState');
  });
  await expect(shown(page, 'The app left the screen')).toBeVisible();

  await button(page, 'Start again').click();
  await startTest(page);
  await button(page, 'Abort test').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Abort test' }).click();
  await expect(button(page, 'Start test')).toBeVisible();
  expect(await isCameraOn(page)).toBe(false);
});
