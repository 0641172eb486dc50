import { readFileSync } from 'node:fs';

import { MAIN_PROTOCOL } from '../../src/shared/domain/protocol';
import { testMs } from '../../src/features/kick-test/domain/timetable';
import { generateHistory } from '../../src/test/history';
import { aKickTest, anAthlete } from '../../src/test/records';
import { rowsXml, workbook } from '../../src/test/workbook';
import { addAthlete, button, buyPremium, expect, field, onboard, openTab, shown, test } from '../support/app';
import { isCameraOn, playTo, replayKicks, replayTest, spoken, timer } from '../support/camera';
import { chooseFile, PASTED_ROSTER, pasteRoster } from '../support/club';
import { exportPdf } from '../support/pdf';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

test('a coach adds, edits and deletes athletes', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Club');
  await expect(shown(page, 'Club is part of Premium')).toBeVisible();
  await buyPremium(page);
  for (const alias of ['A10', 'A2']) {
    await addAthlete(page, alias);
    await button(page, 'Back').click();
  }
  await expect(button(page, /^A\d/)).toHaveText([/^A2/, /^A10/]);
  await expectSoundScreen(page);

  await button(page, /^A2/).click();
  await button(page, 'Edit athlete').click();
  await field(page, 'Name or alias').fill('x'.repeat(41));
  await button(page, 'Save').click();
  await expect(shown(page, 'Name or alias can have up to 40 characters. This has 41.')).toBeVisible();
  await expectSoundScreen(page);
  await field(page, 'Name or alias').fill(' A<1> & Đỗ ');
  await field(page, 'Weight').fill('54,5');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'A<1> & Đỗ' })).toBeVisible();
  await expect(shown(page, 'Male · 2004 · 54.5 kg · 175 cm')).toBeVisible();
  await expectSoundScreen(page);

  await button(page, 'Edit athlete').click();
  await button(page, 'Delete athlete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, /^A[\d<]/)).toHaveText([/^A10/]);
});

test('a testing night goes from a pasted roster to the squad PDF, and leaves the owner’s file alone', async ({
  page,
}) => {
  test.slow();
  await replayKicks(page, [20, 18, 15]);
  await seed(page, generateHistory({ years: 0.2, athletes: 0, tests: 2 }));
  await buyPremium(page);
  async function ownersFile() {
    const texts = [];
    for (const [tab, last] of [
      ['Today', 'ATL'],
      ['Status', 'VO₂'],
      ['Test', 'Personal bests'],
    ]) {
      await openTab(page, tab);
      await expect(page.getByRole('main')).toContainText(last);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      // Every figure and date. Today's words may differ, as it asks for a backup of the new athletes.
      texts.push((await page.getByRole('main').innerText()).match(/.*\d.*/g));
    }
    return texts;
  }
  const before = await ownersFile();

  await openTab(page, 'Club');
  await button(page, 'Import a roster').click();
  await pasteRoster(page, `${PASTED_ROSTER}\nB1\tF\t2010\t585\t160`);
  await expect(shown(page, 'Weight: “585” is out of range. The row is left out.')).toBeVisible();
  await button(page, 'Import 28 athletes').click();
  await expect(button(page, /^A1 .*Counted by hand.*Kicks: 45/)).toBeVisible();

  await button(page, 'Testing night').click();
  for (const alias of ['A1', 'A2', 'A3', 'A4'])
    await page
      .getByRole('checkbox', { name: `${alias} ` })
      .first()
      .click();
  await button(page, 'Continue with 4').click();
  await field(page, 'A1 (kg)').fill('66,5');
  await button(page, 'Open the camera').click();
  await page.getByRole('checkbox', { name: 'Warm-up done' }).click();

  // One tap leads from a result to the next countdown.
  async function testAthlete(alias: string) {
    await expect(page.getByRole('heading', { name: alias })).toBeVisible();
    await expect.poll(() => spoken(page)).toContain(`Next: ${alias}`);
    expect(await isCameraOn(page)).toBe(true);
    await button(page, /^Start$/).click();
    await expect(timer(page)).toBeVisible({ timeout: 90_000 });
    await playTo(page, testMs(MAIN_PROTOCOL));
  }
  await testAthlete('A1');
  await expect(shown(page, /^A1 · 53\skicks/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Redo').click();
  await testAthlete('A1');
  await testAthlete('A2');
  await expect(page.getByRole('heading', { name: 'A3' })).toBeVisible();
  await button(page, 'Skip').click();
  await testAthlete('A4');

  await expect(shown(page, '3 of 4 tested')).toBeVisible();
  await button(page, 'Export results').click();
  const squad = await exportPdf(page, 'Squad PDF');
  expect(squad.text).toMatch(/A1\s+53\s+\+17\.8%\s+25\.0%[^]*A2\s+53[^]*A4\s+53/);
  expect(squad.text).not.toContain('A3');
  const sheets = await exportPdf(page, 'Progress sheets');
  expect(sheets.pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  await button(page, 'Close').click();
  await button(page, 'Done').click();

  await button(page, /^A1 /).click();
  await expect(shown(page, '66.5 kg')).toBeVisible();
  await expect(button(page, /^3×45\stest · /)).toHaveCount(2);
  const { text } = await exportPdf(page, 'Progress sheet');
  expect(text).toMatch(/A1[^]*From 45 kicks to 53/);
  expect(text).not.toMatch(/A[2-9]/);
  await page.goto('/');
  expect(await ownersFile()).toEqual(before);
});

test('a workbook’s open questions are asked, and the exported table reads back as the same athletes', async ({
  page,
}) => {
  await seed(page, { athletes: [anAthlete({ alias: 'Ines', sex: 'female', birthYear: 2011 })] });
  await buyPremium(page);
  await page.goto('/roster');
  await chooseFile(page, /^Choose a CSV/, 'club.xlsx', workbook({ A: '' }).subarray(0, 200));
  await expect(shown(page, 'The file is damaged or cut off')).toBeVisible();
  const rows = [
    ['Nombre', 'Sexo', 'Nacimiento', 'Báscula', 'Altura'],
    ['Inés', 'M', 2011, 44, 1.56],
    ['Ana', 'M', 2008, 58.5, 1.72],
  ];
  await chooseFile(page, /^Choose a CSV/, 'club.xlsx', workbook({ Club: rowsXml(rows) }));
  await button(page, /Báscula/).click();
  await page.getByRole('radio', { name: 'Weight' }).click();
  await expect(button(page, 'Import 1 athlete')).toBeDisabled();
  await expectSoundScreen(page);
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: /^Ines/ }).click();
  await button(page, 'Import 2 athletes').click();

  await openTab(page, 'Club');
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page, /^Spreadsheet/).click();
  const csv = readFileSync(await (await download).path());
  expect(csv.toString()).toContain('Ines,female,2011,44,156');
  await page.goto('/roster');
  await chooseFile(page, /^Choose a CSV/, 'squad.csv', csv);
  await expect(shown(page, /^In Club$/)).toHaveCount(2);
});

test('a shared test goes to the athlete that the coach names, and counts once', async ({
  page,
  browser,
  baseURL,
}) => {
  const own = aKickTest({ notes: 'Sore knee' });
  await seed(page, { tests: [own] });
  await page.goto(`/result/${own.id}`);
  await button(page, 'Share with a coach').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share the file').click();
  const file = readFileSync(await (await download).path());

  const coach = await browser.newPage({ baseURL });
  await seed(coach, { athletes: [anAthlete({ alias: 'JK' }), anAthlete({ alias: 'JK', birthYear: 2011 })] });
  await buyPremium(coach);
  await button(coach, 'Import').click();
  await button(coach, 'Open a shared test').click();
  await chooseFile(coach, 'Choose files', 'test.json', file);
  await expect(coach.getByRole('heading', { name: 'Which athlete?' })).toBeVisible();
  await coach.getByRole('radio', { name: 'JK (2000)' }).click();
  await button(coach, 'Add the test').click();
  await chooseFile(coach, 'Choose files', 'again.json', file);
  await expect(shown(coach, 'It is among the tests of JK (2000), and counts once.')).toBeVisible();
  await button(coach, 'Back').click();
  await button(coach, /^JK \(2000\)/).click();
  await expect(button(coach, /^3×45\stest · /)).toHaveCount(1);
  await coach.close();
});

test('Back after Next athlete shows that athlete’s page, even for a namesake', async ({ page }) => {
  await replayKicks(page, [20, 18, 15]);
  await seed(page, { athletes: [anAthlete({ alias: 'JK' }), anAthlete({ alias: 'JK', birthYear: 2011 })] });
  await buyPremium(page);
  await button(page, /^JK \(2000\)/).click();
  await button(page, 'Start test').click();
  await replayTest(page);
  await button(page, /^Save$/).click();
  await button(page, 'Next athlete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'JK (2011)' }).click();
  await expect(page.getByRole('checkbox', { name: 'Warm-up done' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Start test')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'JK (2011)' })).toBeVisible();
});
