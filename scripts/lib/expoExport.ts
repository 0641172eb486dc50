import { execFileSync } from 'node:child_process';

/** Bundles the app for one platform. Progress goes to stderr, which leaves stdout to the caller. */
export function expoExport(platform: string, folder: string, { demo = false } = {}): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TRACKER_DEMO: demo ? '1' : '' };
  const node = (...args: string[]): unknown =>
    execFileSync(process.execPath, args, { env, stdio: ['ignore', 2, 2] });
  node('scripts/assets/pose.mjs');
  node('node_modules/expo/bin/cli', 'export', '--platform', platform, '--output-dir', folder);
}
