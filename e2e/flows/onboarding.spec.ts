import { button, expect, field, onboard, shown, test } from '../support/app';
import { expectSoundScreen } from '../support/soundScreen';

test('onboarding names the field at fault, and resumes after a reload', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Get started')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Get started').click();

  await field(page, 'Weight').fill('7,2,5');
  await field(page, 'Height').fill('1,75');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([
    /^Sex: choose/,
    /^Birth year is needed/,
    /^Weight must be a number/,
    'Height must be from 80 to 240 cm.',
  ]);
  await expect(page.getByText('Sex: choose one.')).toBeInViewport();
  await expectSoundScreen(page);

  await page.getByRole('radio', { name: 'Female' }).click();
  await field(page, 'Birth year').fill('2001');
  await field(page, 'Weight').fill(' 72,5 ');
  await field(page, 'Height').fill('170');
  await field(page, 'Leg length').fill('45');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(/^Leg length should be 71 to 106 cm/);

  await page.reload();
  await expect(field(page, 'Weight')).toHaveValue(' 72,5 ');
  await field(page, 'Leg length').fill('');
  await button(page, 'Continue').click();
  await expect(field(page, 'Maximum heart rate')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Continue without').click();

  await button(page, 'Settings').click();
  await expect(shown(page, '2001 · 72.5 kg · 170 cm')).toBeVisible();
  await expectSoundScreen(page);
});

test('a coach lands on Club, after onboarding and at each launch', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Coach' }).click();
  await button(page, 'Get started').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await field(page, 'Birth year').fill('1980');
  await field(page, 'Weight').fill('60');
  await field(page, 'Height').fill('170');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Club', exact: true })).toBeVisible();
  await page.goto('/');
  await expect(page).toHaveURL(/\/club$/);
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(button(page, 'Start workout')).toBeVisible();
});

test('a changed profile is not lost without a question', async ({ page }) => {
  await onboard(page);
  await button(page, 'Settings').click();
  await button(page, /^Profile/).click();
  await field(page, 'Weight').fill('70');

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await expectSoundScreen(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(shown(page, '2000 · 70 kg · 175 cm')).toBeVisible();

  await button(page, /^Profile/).click();
  await field(page, 'Weight').fill('99');
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(shown(page, '2000 · 70 kg · 175 cm')).toBeVisible();
  await expect(page).toHaveURL(/\/settings$/);
});

test('the language switches live and holds after a reload', async ({ page }) => {
  await onboard(page);
  await page.goto('/settings/language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Hoy' })).toBeVisible();
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('onboarding starts in Korean', async ({ page }) => {
    await page.goto('/');
    await expect(button(page, '시작하기')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  });
});
