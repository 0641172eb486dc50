import type { Page } from '@playwright/test';

/** expo-sqlite puts a header of this length, with the file's name, before each database in the browser's storage. */
const HEADER = 4096;

/** Closes the app, which holds its files exclusively, and stays on its origin. */
const leaveApp = (page: Page) => page.goto('/metadata.json');

/** The bytes of every file in expo-sqlite's pool, as text, by the name in its header. */
export async function readDatabaseFiles(page: Page): Promise<Record<string, string>> {
  await leaveApp(page);
  return page.evaluate(async (header) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const contents: Record<string, string> = {};
    for await (const entry of pool.values()) {
      const text = new TextDecoder('latin1').decode(await (await entry.getFile()).arrayBuffer());
      contents[text.slice(0, text.indexOf('\0')) || entry.name] = text.slice(header);
    }
    return contents;
  }, HEADER);
}

/** Overwrites bytes of the database, as a failing disk or a later release would. */
export async function patchDatabase(page: Page, offset: number, bytes: number[]) {
  await leaveApp(page);
  await page.evaluate(
    async ({ position, data }) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const entry of pool.values()) {
        if (!(await (await entry.getFile()).text()).startsWith('/tracker.db\0')) continue;
        // The app's worker may take a moment to let go.
        let file;
        while (!(file = await entry.createWritable({ keepExistingData: true }).catch(() => null)));
        await file.write({ type: 'write', position, data: new Uint8Array(data) });
        await file.close();
      }
    },
    { position: HEADER + offset, data: bytes },
  );
}
