import type { Page } from '@playwright/test';

import { aSession } from '../../src/test/records';
import { button, expect, field, openTab, shown, test } from '../support/app';
import { fakeStrap, pairStrap } from '../support/bluetooth';
import { allowLocation, runOutdoors } from '../support/location';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';
import { choice, effort, figure, finishWorkout, saveWorkout, startWorkout } from '../support/workout';

const NOW = Date.parse('2026-03-20T19:00+01:00');

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('check 2: a kyorugi session that is discarded leaves History empty', async ({ page }) => {
  await seed(page);
  await startWorkout(page, 'Kyorugi');
  await button(page, 'Start round 1').click();
  await button(page, 'Stop').click();
  await expect(figure(page, 'Rounds: 1')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Discard session?')).toBeVisible();
  await button(page, 'Discard').click();
  await openTab(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
});

for (const { bpm, sex, zone, trimp } of [
  { bpm: 150, sex: 'male', zone: 'Z2', trimp: 16.74 },
  { bpm: 151, sex: 'female', zone: 'Z3', trimp: 19.38 },
] as const) {
  test(`check 3: ten minutes of kibon at ${bpm} bpm are ${zone}, with the ${sex} TRIMP`, async ({ page }) => {
    await fakeStrap(page, { bpm });
    await seed(page, { profile: { sex } });
    await button(page, 'Start workout').click();
    await pairStrap(page);
    await expectSoundScreen(page);
    // From here only the test moves the clock, so that a slow machine cannot lengthen the session.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await button(page, /^Kibon/).click();
    for (let second = 0; second < 600; second += 10) await page.clock.fastForward(10_000);
    await expect(figure(page, `${bpm} bpm, ${zone}`)).toBeVisible();
    await button(page, 'Finish').click();
    await page.clock.resume();
    await saveWorkout(page);

    await expect(figure(page, new RegExp(`^${zone} .*10:00 · 100%`))).toBeVisible();
    const shownTrimp = /[\d.]+/.exec((await figure(page, /^TRIMP/).getAttribute('aria-label')) ?? '');
    expect(Math.abs(Number(shownTrimp) / trimp - 1)).toBeLessThan(0.01);
  });
}

test('a strap that drops out shows the banner, and the load falls back on the effort', async ({ page }) => {
  const strap = await fakeStrap(page);
  await seed(page);
  await button(page, 'Start workout').click();
  await pairStrap(page);
  await button(page, /^Kibon/).click();
  await expect(figure(page, '150 bpm')).toBeVisible();
  await strap.drop();
  await expect(page.getByRole('alert')).toBeVisible();
  await expectSoundScreen(page);
  await page.clock.fastForward('30:00');
  await strap.comeBack();
  await page.clock.runFor(6000);
  await expect(figure(page, '150 bpm')).toBeVisible();
  await finishWorkout(page);
  await expect(figure(page, /^Load: 18/)).toBeVisible();
});

test('check 12: an outdoor run in airplane mode gains distance and is saved', async ({
  page,
  context,
  faults,
}) => {
  const unreachable = new Set<string>();
  context.on(
    'console',
    (message) => message.type() === 'error' && unreachable.add(message.location().url.split('/').pop() ?? ''),
  );
  await seed(page);
  await allowLocation(page);
  await context.setOffline(true);
  await startWorkout(page, 'Outdoor run');
  await expect(shown(page, 'GPS ready')).toBeVisible();
  await runOutdoors(page, { metres: 1200, seconds: 300 });
  await expect(figure(page, /^Distance: 1\.1\d km/)).toBeVisible();
  await expect(figure(page, /^1 km: \d:\d\d/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your route so far' })).toBeVisible();
  await expectSoundScreen(page);
  await finishWorkout(page);
  await expect(figure(page, 'Distance: 1.20 km')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Outdoor run.*1\.20 km/)).toBeVisible();
  // The browser asks for its tab icon again at each new address. The app itself asked for nothing.
  unreachable.delete('favicon.ico');
  expect([...unreachable]).toEqual([]);
  faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes('ERR_INTERNET_DISCONNECTED')));
});

test('a refused location disables the outdoor run until it is allowed', async ({ page, context }) => {
  await context.grantPermissions([]);
  await seed(page);
  await button(page, 'Start workout').click();
  await expect(button(page, /^Outdoor run/)).toBeDisabled();
  await expect(shown(page, /access was refused/)).toBeVisible();
  await expectSoundScreen(page);
  await allowLocation(page);
  await button(page, 'Try again').click();
  await expect(button(page, /^Outdoor run/)).toBeEnabled();
});

test('three timed rounds run from one tap, and a double tap acts once', async ({ page }) => {
  await seed(page);
  await startWorkout(page, 'Kyorugi');
  await button(page, 'Start round 1').dblclick({ delay: 40 });
  await expect(shown(page, 'Round 1 of 3')).toBeVisible();
  await page.clock.fastForward('03:30');
  await expect(shown(page, 'Round 2 of 3')).toBeVisible();
  await page.clock.fastForward('06:00');
  await expect(figure(page, 'Work: 6:00')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Finish').click();
  await effort(page, 8).click();
  await button(page, 'Save session').dblclick({ delay: 100 });
  await expect(figure(page, 'Rounds: 3')).toBeVisible();
  await expect(shown(page, /rounds of 2:00, rests of 1:00/)).toBeVisible();
});

test('a class goes from part to part, survives a reload at its effort sheet, and reads as one', async ({
  page,
}) => {
  const nextPart = async (type: string) => {
    await page.clock.fastForward('30:00');
    await button(page, 'Next part').click();
    if (type === 'Kyorugi') await page.getByRole('checkbox', { name: /^Record heart rate/ }).click();
    await button(page, type).click();
  };
  await fakeStrap(page);
  await seed(page);
  await button(page, 'Start workout').click();
  await pairStrap(page);
  await button(page, /^Kibon/).click();
  await nextPart('Poomsae');
  await expect(figure(page, '150 bpm')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Koryo' }).click();
  await button(page, 'One more of Koryo').dblclick();
  await nextPart('Kyorugi');
  await page.clock.fastForward('30:00');
  await expect(shown(page, 'Class, part 3')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Finish').click();
  await expectSoundScreen(page);

  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  for (const [part, rpe] of [5, 4, 8].entries()) await effort(page, rpe).nth(part).click();
  await button(page, 'Save class').click();
  await expect(figure(page, /^Duration: 1:30:/)).toBeVisible();
  await expect(page.getByRole('row', { name: 'Koryo 3' })).toBeVisible();
  await button(page, 'Done').click();
  await openTab(page, 'History');
  await button(page, /^Kibon \+ Poomsae \+ Kyorugi.*1 h 30 min/).click();
  await button(page, /^Kyorugi.*RPE 8/).click();
  await expect(figure(page, 'Load: 24')).toBeVisible();
});

test('poomsae needs an effort, survives a reload, and Back from its report leads to Today', async ({
  page,
}) => {
  await seed(page);
  await startWorkout(page, 'Poomsae');
  await page.clock.fastForward('50:00');
  await expect(figure(page, /^Time: 50:/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Finish').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await button(page, 'Save session').click();
  await expect(shown(page, 'Effort (RPE): choose one.')).toBeInViewport();
  await field(page, 'Notes').fill('Koryo, 12 times');
  await expectSoundScreen(page);
  await page.clock.fastForward('20:00');
  await saveWorkout(page, 4);
  await expect(shown(page, 'Koryo, 12 times')).toBeVisible();

  await page.goBack();
  await expect(button(page, 'Start workout')).toBeVisible();
  await page.reload();
  await openTab(page, 'History');
  await expect(button(page, /^Poomsae.*50 min · RPE 4/)).toBeVisible();
});

test('the browser’s Back asks before discarding, also from the effort sheet', async ({ page }) => {
  await seed(page);
  await startWorkout(page, 'Kibon');
  await page.evaluate(() => history.back());
  await button(page, 'Keep session').click();
  await button(page, 'Finish').click();
  await effort(page, 7).click();
  await page.keyboard.press('Escape');
  await button(page, 'Keep session').click();
  await button(page, 'Resume').click();
  await button(page, 'Finish').click();
  await expect(effort(page, 7)).toBeChecked();
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(button(page, 'Start workout')).toBeVisible();
  await expect(button(page, /^Kibon/)).toBeHidden();
});

test('a session left running overnight asks how long it really was', async ({ page }) => {
  await seed(page);
  await startWorkout(page, 'Kibon');
  await page.clock.fastForward('14:00:00');
  await button(page, 'Finish').click();
  await effort(page, 6).click();
  await button(page, 'Save session').click();
  await expect(shown(page, 'Duration is needed.')).toBeVisible();
  await field(page, 'Duration').fill('60');
  await saveWorkout(page);
  await expect(figure(page, /^Load: 36/)).toBeVisible();
});

test('strength is prefilled from last time, and sets can be repeated, changed and removed', async ({
  page,
}) => {
  const strengthSets = [40, 60].map((kg) => ({ exercise: 'Front squat', reps: 8, kg }));
  await seed(page, { sessions: [aSession({ type: 'strength', day: '2026-03-17', strengthSets })] });
  await startWorkout(page, 'Strength');
  await button(page, 'Add exercise').click();
  await field(page, 'Exercise').fill('front SQUAT ');
  await expect(field(page, 'Load')).toHaveValue('60');
  await choice(page, 'Lunge').click();
  await expect(field(page, 'Reps')).toHaveValue('');
  await choice(page, 'Front squat').click();
  await field(page, 'Sets').fill('2');
  await expectSoundScreen(page);
  await button(page, /^Add$/).click();
  await button(page, 'Repeat set').click();
  await expect(figure(page, 'Volume: 1,440 kg')).toBeVisible();

  await button(page, /Set 3/).click();
  await field(page, 'Load').fill('7,2,5');
  await button(page, 'Done').click();
  await expect(shown(page, /^Load must be a number/)).toBeVisible();
  await field(page, 'Load').fill('1,000');
  await expect(shown(page, /do you mean 1 or 1000/)).toBeVisible();
  await field(page, 'Load').fill('72,5');
  await button(page, 'Done').click();
  await button(page, /Set 1/).click();
  await button(page, 'Remove set').click();
  await expect(shown(page, 'Last time: 8 × 40 kg · 8 × 60 kg')).toBeVisible();
  await expectSoundScreen(page);
  await finishWorkout(page);
  await expect(heading(page, 'Strength')).toBeVisible();
  await expect(figure(page, 'Volume: 1,060 kg')).toBeVisible();
  await button(page, /^Front squat/).click();
  await expect(shown(page, 'Best: 8 × 72.5 kg')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await startWorkout(page, 'Strength');
  await button(page, 'Repeat last session').click();
  await button(page, 'Log 8 × 60 kg').click();
  await expect(button(page, 'Log 8 × 72.5 kg')).toBeVisible();
  await expect(figure(page, 'Volume: 480 kg')).toBeVisible();
});

test('a treadmill run adds up its speeds, and a typed distance replaces them', async ({ page }) => {
  await seed(page);
  await startWorkout(page, 'Treadmill run');
  await choice(page, 'Other').click();
  await field(page, 'Speed').fill('11,5');
  await button(page, 'Done').click();
  await button(page, 'Faster').click();
  await page.clock.fastForward('10:00');
  await expect(figure(page, 'Pace: 5:00')).toBeVisible();
  await choice(page, '0.0').click();
  await expect(figure(page, /^Distance: 2\.0\d km/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Finish').click();
  await field(page, 'Distance').fill('52');
  await button(page, 'Save session').click();
  await expect(shown(page, /^Distance is too far/)).toBeInViewport();
  await field(page, 'Distance').fill('2,3');
  await saveWorkout(page);
  await expect(figure(page, 'Distance: 2.30 km')).toBeVisible();
});

test('yesterday’s class is logged in six taps, corrected in four, and not logged twice unasked', async ({
  page,
}) => {
  const logClass = async () => {
    const taps = [
      button(page, 'Log a past session'),
      ...['Kyorugi', 'Yesterday', '90'].map((name) => choice(page, name)),
    ];
    for (const control of [...taps, effort(page, 8), button(page, 'Save')]) await control.click();
  };
  await seed(page);
  await logClass();
  await expect(figure(page, /^Load: 72/)).toBeVisible();
  await expect(shown(page, /^Thu, Mar 19, 2026$/)).toBeVisible();
  await button(page, 'Done').click();

  await openTab(page, 'History');
  for (const control of [
    button(page, /^Kyorugi/),
    button(page, /^Edit$/),
    effort(page, 6),
    button(page, 'Save'),
  ])
    await control.click();
  await expect(figure(page, /^Load: 54/)).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await logClass();
  await expect(heading(page, 'Already in your log?')).toBeVisible();
  await button(page, 'Cancel').click();
  await choice(page, 'Today').click();
  await field(page, 'Start time').fill('1830');
  await button(page, 'Save').click();
  await expect(shown(page, /has not ended yet/)).toBeInViewport();
});

test('a free user reopens a session entered two months back, deletes it and undoes that', async ({
  page,
}) => {
  await seed(page);
  await button(page, 'Log a past session').click();
  await choice(page, 'Earlier').click();
  await button(page, 'Previous month').dblclick();
  await expectSoundScreen(page);
  await choice(page, 'Thu, Jan 15, 2026').click();
  await choice(page, '60').click();
  await effort(page, 5).click();
  await field(page, 'Notes').fill('Séance légère');
  await button(page, 'Save').click();
  await expect(shown(page, 'Workout: choose one.')).toBeInViewport();
  await choice(page, 'Kibon').click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();

  await openTab(page, 'History');
  await button(page, /^Kibon.*Jan 15/).click();
  await button(page, 'Delete session').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await button(page, 'Undo').click();
  await field(page, 'Search').fill('seance');
  await expect(button(page, /^Kibon.*Jan 15/)).toBeVisible();
});
