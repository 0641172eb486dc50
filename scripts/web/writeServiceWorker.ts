import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Adds `sw.js` to a built web app. It lists every file with its hash, so that it changes whenever one does. */
export function writeServiceWorker(folder: string): void {
  const appFiles = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(folder, path)).isFile() && path !== 'sw.js')
    .sort()
    .map((path) => ({
      url: `/${path.split(sep).join('/')}`,
      revision: createHash('sha1')
        .update(readFileSync(join(folder, path)))
        .digest('hex'),
    }));
  buildSync({
    entryPoints: ['scripts/web/serviceWorker.ts'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(appFiles), 'process.env.NODE_ENV': '"production"' },
  });
}
