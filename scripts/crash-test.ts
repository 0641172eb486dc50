/** `npm run test:crash [kills]`: kills Chromium in the middle of saves, and checks what is there afterwards. */
import { chromium, type BrowserContext } from '@playwright/test';
import { build } from 'esbuild';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { CrashWindow } from './crash/page';
import { chromiumOptions } from './lib/chromium';
import { serveWeb } from './lib/webServer';

const KILLS = Number(process.argv[2] ?? 50);
const LONGEST_RUN_MS = 300;
const PATIENCE_MS = 60_000;

async function buildPage(folder: string): Promise<void> {
  await build({
    entryPoints: { page: 'scripts/crash/page.ts', worker: 'node_modules/expo-sqlite/web/worker.ts' },
    outdir: folder,
    bundle: true,
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web', expo: 'expo-modules-core' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    loader: { '.wasm': 'file', '.js': 'jsx' },
    define: { __DEV__: 'false', global: 'globalThis' },
    banner: { js: 'var process = { env: { EXPO_OS: "web" } };' },
  });
  writeFileSync(join(folder, 'index.html'), '<script src="page.js"></script>');
}

/** SIGKILL for every process of the browser at once: Playwright starts them as a group of their own. */
async function killerOf(context: BrowserContext): Promise<() => Promise<unknown>> {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser')!;
  return () => {
    process.kill(-id, 'SIGKILL');
    return context.waitForEvent('close');
  };
}

async function crashTest(url: string, profile: string): Promise<string> {
  const confirmed = new Set<number>();
  let checkedTo = 0;
  let midTransaction = 0;

  for (let kills = 0; ; kills++) {
    const context = await chromium.launchPersistentContext(profile, chromiumOptions());
    const kill = await killerOf(context);
    // A page that hangs must fail the run, not stall it.
    const watchdog = setTimeout(() => void context.close(), PATIENCE_MS);
    try {
      const page = await context.newPage();
      // Metro rewrites the address that expo-sqlite gives its worker. Here a route does.
      await page.route('**/worker', (route) => route.continue({ url: `${url}/worker.js` }));
      await page.goto(url);
      const found = await page.evaluate(
        (from) => (globalThis as unknown as CrashWindow).crashPage.inspect(from),
        kills === KILLS ? 0 : checkedTo,
      );
      const stored = new Set(found.stored);
      const lost = [...confirmed].filter((n) => !stored.has(n));
      if (lost.length || found.partial.length || found.integrity !== 'ok') {
        throw new Error(
          `After kill ${kills}: lost [${lost}], partial [${found.partial}], integrity ${found.integrity}`,
        );
      }
      midTransaction += Number(found.interrupted);
      if (kills === KILLS) {
        return `${kills} kills, ${midTransaction} inside a transaction: ${confirmed.size} confirmed sessions, none lost, none partial.`;
      }

      checkedTo = stored.size;
      page.on('console', (message) => {
        const saved = /^saved (\d+)$/.exec(message.text());
        if (saved) confirmed.add(Number(saved[1]));
      });
      const saving = page.waitForEvent('console', (message) => message.text().startsWith('saved'));
      await page.evaluate(
        (first) => void (globalThis as unknown as CrashWindow).crashPage.saveFrom(first),
        checkedTo,
      );
      await saving;
      await sleep(Math.random() * LONGEST_RUN_MS);
    } finally {
      clearTimeout(watchdog);
      if (context.browser()?.isConnected()) await kill();
    }
  }
}

async function main(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-crash-'));
  await buildPage(join(folder, 'site'));
  const server = await serveWeb(join(folder, 'site'));
  try {
    console.log(await crashTest(server.url, join(folder, 'profile')));
  } finally {
    server.close();
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
