import { aKickTest, aSession } from '../../src/test/records';
import { button, buyPremium, expect, field, openTab, shown, test } from '../support/app';
import { download } from '../support/download';
import { chooseBackup, seed } from '../support/seed';

const radio = (page, name) => page.getByRole('radio', { name });

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('onboarding takes pounds, feet and inches, and Settings switches to metric', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Get started').click();
    await radio(page, /^Male/).click();
    await field(page, 'Birth year').fill('2000');
    await field(page, 'Weight (lb)').fill('150');
    await field(page, 'Height (ft)').fill('5.9');
    await button(page, 'Continue').click();
    await expect(shown(page, 'Height must be a whole number.')).toBeVisible();
    await field(page, 'Height (ft)').fill('5');
    await field(page, 'Inches').fill('9');
    await button(page, 'Continue').click();
    await expect(field(page, 'Maximum heart rate')).toBeVisible();
    await button(page, 'Continue').click();
    await button(page, 'Continue without').click();

    await button(page, 'Settings').click();
    await expect(shown(page, '2000 · 150 lb · 5 ft 9 in')).toBeVisible();
    await button(page, /^Language and units/).click();
    await radio(page, /^Metric/).click();
    await page.goto('/settings');
    await expect(shown(page, '2000 · 68.04 kg · 175.26 cm')).toBeVisible();
  });

  test('records show in miles and inches, while a saved form, the backup and the CSV stay metric', async ({
    page,
  }) => {
    const body = { weightKg: 72.53, heightCm: 175, legLengthCm: 92.5 };
    await seed(page, {
      profile: body,
      sessions: [aSession({ type: 'run_outdoor', distanceM: 5000 })],
      tests: [aKickTest({ id: 'own' })],
    });
    await openTab(page, 'History');
    await expect(shown(page, /3\.11\smi/)).toBeVisible();
    await page.goto('/result/own');
    await expect(shown(page, /17\.9/).first()).toBeVisible();
    await expect(shown(page, /\b(cm|m\/s)\b/)).toHaveCount(0);

    await page.goto('/settings/profile');
    await expect(field(page, 'Weight (lb)')).toHaveValue('159.9');
    await field(page, 'Birth year').fill('1999');
    await button(page, 'Save').click();
    await expect(field(page, 'Birth year')).toBeHidden();
    await page.goto('/settings/data');
    expect(await download(page, 'Export sessions')).toContain(',5000,');
    expect(JSON.parse(await download(page, /^Back up/)).profile).toMatchObject([
      { ...body, birthYear: 1999 },
    ]);
  });
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('the day comes before the month, and weights are in kilograms', async ({ page }) => {
    await seed(page, { tests: [aKickTest({ day: '2026-01-02' })] });
    await buyPremium(page);
    await openTab(page, 'History');
    await expect(shown(page, /2\sJan\s2026/)).toBeVisible();
    await page.goto('/settings');
    await expect(shown(page, '2000 · 68 kg · 175 cm')).toBeVisible();
  });
});

test('an error is logged without the data behind it, outlasts a reload, and goes with Delete all data', async ({
  page,
}) => {
  await seed(page);
  await page.goto('/restore');
  await chooseBackup(page, 'Minji Kim, 54 kg');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await page.goto('/settings');
  const log = await download(page, /^Share the error log/);
  expect(log).toMatch(/backup\.restore \(1×\) Error: notBackup/);
  expect(log).not.toMatch(/Minji|localhost/);

  await button(page, /^Your data/).click();
  await button(page, 'Delete all data').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(button(page, 'Get started')).toBeVisible();
  await seed(page);
  await page.goto('/settings');
  await expect(shown(page, 'No errors recorded')).toBeVisible();
});

test('the tab labels stay whole above a bottom safe area', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await seed(page);
  const label = await page.getByRole('tab', { name: 'History' }).getByText('History').boundingBox();
  expect(label.height).toBeGreaterThanOrEqual(16);
  expect(label.y + label.height).toBeLessThanOrEqual(page.viewportSize().height - 34);
});
