import { chromium, type LaunchOptions } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { findProgram } from './findProgram';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const findBrowser = (): string | undefined =>
  findProgram(process.env.CHROME_PATH, COMMANDS, [...APPLICATIONS, chromium.executablePath()]);

function installBrowser(): string {
  const withApt = process.getuid?.() === 0 && existsSync('/etc/debian_version');
  const apt = withApt ? '(apt-get update -qq && apt-get install -y -qq chromium) || ' : '';
  execSync(`${apt}npx playwright install chromium`, { stdio: ['ignore', 2, 2] });
  const browser = findBrowser();
  if (!browser) throw new Error('No browser was found. Install Chrome or Chromium, or set CHROME_PATH.');
  return browser;
}

/** How tests and benchmarks launch Chrome or Chromium: the installed one, else one that is fetched now. */
export const chromiumOptions = (args: string[] = []): LaunchOptions => ({
  executablePath: findBrowser() ?? installBrowser(),
  args: ['--disable-quic', ...args],
});

/** A region that writes English as the United States does, and weighs in kilograms. */
export const METRIC_ENGLISH = 'en-PH';
