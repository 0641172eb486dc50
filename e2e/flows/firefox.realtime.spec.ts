// Playwright cannot drive an ordinary Firefox, so it only runs this flow, and Puppeteer works the browser.
import { expect, test } from '@playwright/test';
import { resolve } from 'node:path';
import { launch, type Page } from 'puppeteer-core';

import { findProgram } from '../../scripts/lib/findProgram';
import { hasFfmpeg, kickerFile } from '../../src/test/pose/videoFile';

const firefox = findProgram(
  process.env.FIREFOX_PATH,
  ['firefox-esr', 'firefox'],
  ['/Applications/Firefox.app/Contents/MacOS/firefox', 'C:\\Program Files\\Mozilla Firefox\\firefox.exe'],
);

test.skip(
  !process.env.CI && !(firefox && hasFfmpeg),
  'It needs Firefox, which FIREFOX_PATH can name, and ffmpeg.',
);

/** The visible element that matches, by its label or else by the start of its text. */
async function find(page: Page, selector: string, name: string, timeout = 30_000) {
  const found = await page.waitForFunction(
    (css, start) =>
      [...document.querySelectorAll(css)].find(
        (element) =>
          element.checkVisibility() &&
          element.getAttribute('aria-disabled') !== 'true' &&
          (element.ariaLabel ?? element.textContent).startsWith(start),
      ),
    { timeout, polling: 100 },
    selector,
    name,
  );
  return found.asElement();
}

async function tap(page: Page, name: string, timeout?: number) {
  const control = await find(page, 'button, [role=button], [role=radio], [role=tab]', name, timeout);
  // A second tap so soon after the last would count as a double tap.
  await new Promise((resume) => setTimeout(resume, 600));
  await control.click();
}

const type = async (page: Page, name: string, text: string) => (await find(page, 'input', name)).type(text);
const text = (page: Page) => page.evaluate(() => document.body.innerText);

test('in Firefox: onboarding, a workout that outlasts a reload, and a filmed test', async ({ baseURL }) => {
  test.setTimeout(400_000);
  const script = [{ stand: 2000 }, { kicks: 14, overMs: 10_000 }, { stand: 1000 }];
  const video = kickerFile({ script, fps: 15, camera: { width: 480, height: 360 } });
  const browser = await launch({ browser: 'firefox', executablePath: firefox });
  const page = await browser.newPage();
  const errors = [];
  try {
    page.on('pageerror', (error) => errors.push(error.message));
    await page.setViewport({ width: 500, height: 900 });
    await page.goto(baseURL);
    for (const name of ['Get started', 'Male', 'Metric']) await tap(page, name);
    await type(page, 'Birth year', '2000');
    await type(page, 'Weight', '68');
    await type(page, 'Height', '175');
    await tap(page, 'Continue');
    await find(page, 'input', 'Maximum heart rate');
    for (const name of [
      'Continue',
      'Continue without',
      'Start workout',
      'Poomsae',
      'Finish',
      '5',
      'Save session',
      'Done',
    ])
      await tap(page, name);
    await page.reload();
    await tap(page, 'History');
    await expect.poll(() => text(page)).toMatch(/Poomsae.*RPE\s5/s);

    await page.goto(`${baseURL}/test-video?protocol=fskt-10`);
    // Under remote control Firefox cancels its file dialog at once, so the app is kept from hearing that.
    await page.evaluate(() => document.addEventListener('cancel', (event) => event.stopPropagation(), true));
    await tap(page, 'Choose video');
    await (await page.waitForSelector('input[type=file]')).uploadFile(resolve(video));
    await tap(page, 'Analyse', 45_000);
    await tap(page, 'See the result', 240_000);
    await find(page, '[aria-label]', 'Total kicks: 14', 60_000);
    expect(errors).toEqual([]);
  } catch (error) {
    const log = await page.evaluate(() => localStorage.errorLog);
    throw new Error([await text(page), ...errors, log].join('\n'), { cause: error });
  } finally {
    await browser.close();
  }
});
