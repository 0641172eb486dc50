import type { Page } from '@playwright/test';

import { serveWeb } from '../../scripts/lib/webServer';
import { button, expect, onboard, openTab, shown, test } from '../support/app';
import { fakeCamera, startTest } from '../support/camera';

test.use({ launchOptions: fakeCamera() });

const poseWorkers = (page: Page) => page.workers().filter((worker) => worker.url().includes('/pose/'));

test('a plain static server runs the camera test, which loads late and lets go of everything', async ({
  browser,
}) => {
  test.setTimeout(240_000);
  const server = await serveWeb('dist', { isolated: false });
  const page = await browser.newPage({ baseURL: server.url });
  try {
    const fetched: string[] = [];
    page.on('request', (request) => request.url().includes('/pose/') && fetched.push(request.url()));
    await onboard(page);
    await openTab(page, 'Test');
    await expect(button(page, 'Start test')).toBeEnabled();
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
    expect(fetched).toEqual([]);

    await button(page, 'Start test').click();
    await startTest(page);
    await expect(page.locator('video ~ div path').first()).toHaveAttribute('d', /L/);
    const stream = await page.locator('video').evaluateHandle((video: HTMLVideoElement) => video.srcObject);

    await button(page, 'Abort test').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Abort test' }).click();
    await expect.poll(() => stream.evaluate((held) => (held as MediaStream).active)).toBe(false);
    await expect.poll(() => poseWorkers(page)).toEqual([]);
  } finally {
    await page.close();
    server.close();
  }
});

test('a damaged model gets a message, and the camera goes off', async ({ page, context }) => {
  await context.route('**/pose/people.tflite', (route) => route.fulfill({ body: 'not a model' }));
  await onboard(page);
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await expect(shown(page, 'Kick tracking did not load')).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => poseWorkers(page)).toEqual([]);
});
