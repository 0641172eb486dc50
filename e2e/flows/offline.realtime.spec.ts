import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serveWeb } from '../../scripts/lib/webServer';
import { writeServiceWorker } from '../../scripts/web/writeServiceWorker';
import { button, expect, onboard, openTab, shown, test } from '../support/app';
import { fakeCamera, skipToResult, startTest } from '../support/camera';

let folder;
let server;

test.use({
  launchOptions: fakeCamera(),
  serviceWorkers: 'allow',
  baseURL: async ({ browserName: _browser }, run) => {
    folder = mkdtempSync(join(tmpdir(), 'tracker-site-'));
    cpSync('dist', folder, { recursive: true });
    server = await serveWeb(folder, { isolated: false });
    await run(server.url);
    server.close();
    rmSync(folder, { recursive: true });
  },
});

const untilKept = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

test('after one visit to a plain static host, a workout and a test run without it, on threads', async ({
  page,
}) => {
  test.setTimeout(240_000);
  await onboard(page);
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
  const devtools = await page.context().newCDPSession(page);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
  await untilKept(page);
  server.close();

  await page.goto('/workout');
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  await button(page, /^Poomsae/).click();
  await button(page, 'Finish').click();
  await page.getByRole('radio', { name: /^5/ }).click();
  await button(page, 'Save session').click();
  await button(page, /^Done$/).click();
  await expect(shown(page, /RPE\s5/).first()).toBeVisible();

  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await startTest(page);
  await skipToResult(page);
  await expect(button(page, /^Save/)).toBeVisible();
});

test('a new version waits while the app is open, and takes over at the next launch', async ({
  page,
  context,
}) => {
  await onboard(page);
  await untilKept(page);
  const version = (open) => open.evaluate(async () => (await (await fetch('/metadata.json')).json()).version);
  const first = await version(page);
  writeFileSync(join(folder, 'metadata.json'), '{"version":"next"}');
  writeServiceWorker(folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  expect(await version(page)).toBe(first);

  await page.close();
  await expect
    .poll(async () => {
      const launched = await context.newPage();
      await launched.goto('/manifest.webmanifest');
      return version(launched).finally(() => launched.close());
    })
    .toBe('next');
});
