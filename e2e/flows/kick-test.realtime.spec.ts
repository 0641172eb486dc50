import { button, expect, onboard, openTab, test } from '../support/app';
import { expectResult, fakeCamera, startTest, tableRow } from '../support/camera';
import { openDetails } from '../support/result';

test.use({ launchOptions: fakeCamera() });

/** The video loops five times in a set, with six kicks each time. */
const TRUE_KICKS = 30;

test('the whole protocol in real time, from the camera through the real model', async ({ page }) => {
  test.setTimeout(420_000);
  await onboard(page);
  await openTab(page, 'Test');
  await button(page, 'Start test').click();
  await startTest(page);

  // Timed in the page, because the test's own polling is too coarse.
  const lastRestMs = await page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        let began: number | undefined;
        new MutationObserver(() => {
          if (document.body.textContent.includes('Rest 3 of 3')) began ??= Date.now();
          else if (began) resolve(Date.now() - began);
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
      }),
  );
  await expectResult(page);
  expect(Math.abs(lastRestMs - 30_000)).toBeLessThan(2000);

  await openDetails(page);
  const counts = (await tableRow(page, 'Kicks')).slice(0, 3).map(Number);
  const frameRates = await tableRow(page, 'Frames a second');
  console.log(`Counted ${counts.join(', ')} of ${TRUE_KICKS}, at ${frameRates.join(', ')} frames a second.`);
  expect(counts).toHaveLength(3);
  for (const count of counts) expect(Math.abs(count - TRUE_KICKS)).toBeLessThanOrEqual(2);
  await expect.poll(() => page.workers().filter((worker) => worker.url().includes('/pose/')).length).toBe(0);
});
