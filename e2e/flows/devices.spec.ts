import { button, expect, shown, test } from '../support/app';
import { fakeStrap, pairStrap } from '../support/bluetooth';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';
import { choice, figure, startWorkout } from '../support/workout';

test('a strap is paired in Settings, used again after a reload, and forgotten', async ({ page }) => {
  const strap = await fakeStrap(page, { bpm: 72 });
  await seed(page);
  await page.goto('/settings/devices');

  await strap.setRadio('off');
  await button(page, 'Find a strap').click();
  await expect(page.getByRole('alert')).toContainText('Bluetooth is off');
  await expectSoundScreen(page);
  await strap.setRadio('refused');
  await button(page, 'Find a strap').click();
  await expect(page.getByRole('alert')).toContainText('not allowed to use Bluetooth');
  await strap.setRadio('on');
  await pairStrap(page);
  await expectSoundScreen(page);

  await page.goto('/workout');
  await expect(choice(page, 'Chest strap')).toBeChecked();
  await expect(shown(page, 'Connected · 72 bpm')).toBeVisible();
  await choice(page, 'Watch').click();
  await expect(shown(page, 'pair it as a chest strap')).toBeVisible();

  await page.goto('/settings/devices');
  await button(page, 'Forget this strap').click();
  await expect(button(page, 'Find a strap')).toBeVisible();
  await page.goto('/workout');
  await expect(choice(page, 'None')).toBeChecked();
});

test('a strap that drops or falls silent raises the banner, and is retried every 5 s', async ({ page }) => {
  const strap = await fakeStrap(page);
  await page.clock.install();
  await seed(page);
  await page.goto('/workout');
  await pairStrap(page);
  await button(page, 'Back').click();
  await startWorkout(page, 'Kibon');
  const banner = shown(page, 'Strap disconnected');
  const pulse = figure(page, /^Heart rate: 150 bpm, Z2/);
  await expect(pulse).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

  await strap.drop();
  await expect(banner).toBeVisible();
  await expect(pulse).toBeHidden();
  const before = await strap.attempts();
  await page.clock.runFor(16_000);
  expect((await strap.attempts()) - before).toBe(3);
  await strap.comeBack();
  await page.clock.runFor(5000);
  await expect(pulse).toBeVisible();

  await strap.goSilent();
  await page.clock.runFor(13_000);
  await expect(banner).toBeHidden();
  await page.clock.runFor(2000);
  await expect(banner).toBeVisible();
  await page.clock.resume();
  await expectSoundScreen(page);
});

test('with no Bluetooth and no health store, each screen says what to do instead', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'bluetooth', { value: undefined }));
  await seed(page);
  await page.goto('/settings/devices');
  await button(page, 'Find a strap').click();
  await expect(page.getByRole('alert')).toContainText('Bluetooth is not available here');

  await page.goto('/settings/health');
  await expect(shown(page, 'No health store here')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Morning check-in').click();
  await expect(page).toHaveURL(/check-in/);
});
