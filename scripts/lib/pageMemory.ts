import type { Browser } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Resident memory of the busiest page's process, in MB: heaps, WebAssembly, threads and held frames. */
export async function pageMegabytes(browser: Browser): Promise<number> {
  const session = await browser.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  await session.detach();
  const [busiest] = processInfo
    .filter(({ type }) => type === 'renderer')
    .sort((a, b) => b.cpuTime - a.cpuTime);
  return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(busiest.id)]).toString()) / 1024;
}
