import { button, expect, openTab, shown, test } from '../support/app';
import { expectSoundScreen } from '../support/soundScreen';

test('the demo opens on a labelled sample athlete with Premium, and Reset brings the sample back', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('banner')).toContainText('Demo');
  await expect(button(page, 'Start workout')).toBeVisible();
  await expectSoundScreen(page);

  await openTab(page, 'History');
  await expect(button(page, /Kyorugi.*Load/).first()).toBeVisible();
  await openTab(page, 'Club');
  await expect(button(page, /^A5/)).toBeVisible();

  await page.goto('/settings/data');
  await expect(page.getByRole('group', { name: 'Sessions: 160' })).toBeVisible();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  await button(page, 'Reset').click();
  await expect(shown(page, 'This week')).toBeVisible();
});
