import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

export { expect };

/** Collects what must never happen: an error in the console, or a request that leaves loopback. */
function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
  context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    if (!/^(data:|about:|(blob:)?http:\/\/(localhost|127\.0\.0\.1):)/.test(request.url()))
      faults.push(`request: ${request.url()}`);
  });
  return faults;
}

/** Every flow fails on a fault. One that provokes an error on purpose takes it out of `faults`. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context }, run) => {
      const faults = watchForFaults(context);
      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name });

/** Screens under the front one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From a fresh install to Today, skipping health access. */
export async function onboard(
  page: Page,
  { hrMax = '190', hrRest = '60', sex = 'Male', birthYear = '2000', weight = '68', height = '175' } = {},
) {
  await page.goto('/');
  await button(page, 'Get started').click();
  await page.getByRole('radio', { name: sex, exact: true }).click();
  await field(page, 'Birth year').fill(birthYear);
  await field(page, 'Weight').fill(weight);
  await field(page, 'Height').fill(height);
  await button(page, 'Continue').click();
  await field(page, 'Maximum heart rate').fill(hrMax);
  await field(page, 'Resting heart rate').fill(hrRest);
  await button(page, 'Continue').click();
  await button(page, 'Continue without').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Buys Premium through the Club tab, and ends on that tab. */
export async function buyPremium(page: Page) {
  await openTab(page, 'Club');
  await button(page, 'See Premium').click();
  await button(page, 'Start Premium').click();
  await expect(button(page, 'Add athlete')).toBeVisible();
}

/** From the Club tab to the new athlete's own screen. */
export async function addAthlete(
  page: Page,
  alias: string,
  { birthYear = '2004', weight = '68', height = '175' } = {},
) {
  await button(page, 'Add athlete').click();
  await field(page, 'Name or alias').fill(alias);
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await field(page, 'Birth year').fill(birthYear);
  await field(page, 'Weight').fill(weight);
  await field(page, 'Height').fill(height);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: alias })).toBeVisible();
}
