import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { writeServiceWorker } from '../web/writeServiceWorker';
import { expoExport } from './expoExport';

const INPUTS = [
  'src',
  'assets',
  'public/index.html',
  'public/manifest.webmanifest',
  'scripts/web',
  'scripts/assets',
  'app.config.ts',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
];

function fingerprint(): string {
  const hash = createHash('sha1');
  const add = (path: string): void => {
    if (/\.test\.|generated/.test(path)) return;
    if (statSync(path).isDirectory()) readdirSync(path).forEach((name) => add(join(path, name)));
    else hash.update(path).update(readFileSync(path));
  };
  INPUTS.forEach(add);
  return hash.digest('hex');
}

/** Writes the static web app, unless it is already built from these sources. Returns its folder. */
export function buildWeb({ demo = false } = {}): string {
  const folder = demo ? 'dist-demo' : 'dist';
  const stamp = `.cache/${folder}.sha1`;
  const sources = fingerprint();
  if (existsSync(`${folder}/404.html`) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources)
    return folder;

  console.error('Building the web app. The first build takes a minute or two.');
  rmSync(stamp, { force: true });
  expoExport('web', folder, { demo });
  // Most static hosts serve this page for an unknown path, which lets any screen be reloaded.
  copyFileSync(`${folder}/index.html`, `${folder}/404.html`);
  writeServiceWorker(folder);
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, sources);
  return folder;
}
