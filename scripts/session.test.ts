import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { steadyHeartRate } from '@/test/records';
import { track } from '@/test/track';

const folder = mkdtempSync(join(tmpdir(), 'session-'));
afterAll(() => rmSync(folder, { recursive: true }));

function session(content, sex = 'female') {
  const file = join(folder, 'recording.json');
  writeFileSync(file, JSON.stringify(content));
  const options = ['--sex', sex, '--hr-rest', '60', '--hr-max', '190', '--json'];
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/session.ts', file, ...options], {
    encoding: 'utf8',
  });
}

it('replays a recording', () => {
  const { stdout } = session({ route: track(600, (s) => [3 * s]), hr: steadyHeartRate(150, 600) });
  expect(JSON.parse(stdout)).toEqual({ distanceM: 1800, zoneSec: [0, 600, 0, 0, 0], trimp: 18.92 });
});

it('names what is wrong with its input', () => {
  expect(session({ hr: [{ t: 0, bpm: 'high' }] })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('hr.0.bpm'),
  });
  expect(session({ hr: [] }, 'x').stderr).toContain('--sex must be male or female');
});
