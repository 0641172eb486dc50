import { addAthlete, button, buyPremium, expect, field, onboard, openTab, shown, test } from '../support/app';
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

  await button(page, 'Delete athlete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, /^A[\d<]/)).toHaveText([/^A10/]);
});
