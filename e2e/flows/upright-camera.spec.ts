import { button, expect, onboard, openTab, test } from '../support/app';
import { fakeCamera } from '../support/camera';

test.use({ launchOptions: fakeCamera({ script: [{ stand: 500 }], camera: { width: 480, height: 640 } }) });

test('an upright camera keeps its whole picture', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await expect(page.locator('video ~ div svg')).toHaveAttribute('viewBox', '0 0 480 640', {
    timeout: 60_000,
  });
});
