import { defineConfig } from '@playwright/test';

import { chromiumOptions, METRIC_ENGLISH } from './scripts/lib/chromium';

// Off the ports of `npm start` and `npm run demo`, so that tests run while those are open.
const port = Number(process.env.PORT ?? 8081) + 10_000;
const demoPort = port + 1000;

const server = (flag: string, onPort: number) => ({
  command: `npx tsx scripts/start.ts ${flag}`,
  env: { PORT: String(onPort) },
  port: onPort,
  timeout: 900_000,
});

// The demo is a second build, so a run of named files or projects makes it only if one of them needs it.
const named = process.argv.filter((argument) => /e2e\/|\.spec|--project/.test(argument));
const needsDemo = named.length === 0 || named.some((name) => name.includes('demo'));

export default defineConfig({
  testDir: 'e2e/flows',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 360, height: 740 },
    locale: METRIC_ENGLISH,
    timezoneId: 'Europe/Berlin',
    // Each new browser context would store the whole app again. The offline flows allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: /\.(demo|sweep|realtime)\.spec/ },
    { name: 'demo', testMatch: /\.demo\.spec/, use: { baseURL: `http://localhost:${demoPort}` } },
    { name: 'sweep', testMatch: /\.sweep\.spec/ },
    // These run the real model against the clock. They need the whole machine, so they are run by themselves.
    { name: 'realtime', testMatch: /\.realtime\.spec/, workers: 1 },
  ],
  webServer: [server('', port), ...(needsDemo ? [server('--demo', demoPort)] : [])],
});
