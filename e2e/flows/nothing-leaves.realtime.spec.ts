import { serveWeb } from '../../scripts/lib/webServer';
import { button, buyPremium, expect, onboard, openTab, test } from '../support/app';
import { fakeCamera, skipToResult, startTest } from '../support/camera';
import { exportPdf } from '../support/pdf';

test.use({
  launchOptions: fakeCamera(),
  baseURL: async ({ browserName: _browser }, run) => {
    const server = await serveWeb('dist', { isolated: false });
    await run(server.url);
    server.close();
  },
});

test('from a plain static server, onboarding, a test, a session and the exports send nothing anywhere', async ({
  page,
  context,
  baseURL,
}) => {
  test.setTimeout(240_000);
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace('blob:', '')}`),
  );

  await onboard(page);
  await buyPremium(page);
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await startTest(page);
  await skipToResult(page);
  expect((await exportPdf(page)).text).toContain('Total kicks');
  await button(page, /^Save/).click();
  await expect(button(page, 'Delete test')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Today');
  await button(page, 'Start workout').click();
  await button(page, /^Poomsae/).click();
  await button(page, 'Finish').click();
  await page.getByRole('radio', { name: /^5/ }).click();
  await button(page, 'Save session').click();
  await button(page, /^Done$/).click();

  await button(page, 'Settings').click();
  await button(page, /^Your data/).click();
  const [backup] = await Promise.all([page.waitForEvent('download'), button(page, 'Back up now').click()]);
  expect(backup.suggestedFilename()).toMatch(/^taekwondo-backup-.*\.json$/);

  expect(requests.filter((request) => request.endsWith('.tflite'))).not.toEqual([]);
  expect(requests.filter((request) => !request.startsWith(`GET ${baseURL}/`))).toEqual([]);
});
