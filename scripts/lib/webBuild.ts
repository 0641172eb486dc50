import { execFileSync } from 'node:child_process';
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

const INPUTS = [
  'src',
  'assets',
  'public/index.html',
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
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TRACKER_DEMO: demo ? '1' : '' };
  // Progress goes to stderr, which leaves stdout to the caller.
  const node = (...args: string[]): unknown =>
    execFileSync(process.execPath, args, { env, stdio: ['ignore', 2, 2] });
  node('scripts/assets/pose.mjs');
  node('node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', folder);
  // Most static hosts serve this page for an unknown path, which lets any screen be reloaded.
  copyFileSync(`${folder}/index.html`, `${folder}/404.html`);
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, sources);
  return folder;
}
